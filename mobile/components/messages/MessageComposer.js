import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { smsRoom } from '@karibu/rules/sms-text.js';
import { takesOwnWords } from '@karibu/rules/templates.js';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { costlyCharactersNote, shorteningAdvice } from '@/lib/messages/wording';
import { OwnWordsBox } from './OwnWordsBox';
import { SmsBubble } from './SmsBubble';

const Sample = ({ name, body, encoding, units, segments, fits }) => {
  const { t } = useTranslation();
  const room = smsRoom(encoding, Math.min(segments, LIMITS.smsSegments));
  return (
    <View className="gap-1.5">
      <Text numberOfLines={2} className="text-sm font-semibold text-label">
        {name ? t('send.sampleFor', { name }) : t('send.sample')}
      </Text>
      <SmsBubble>{body}</SmsBubble>
      <Text className={`text-sm ${fits ? 'text-label' : 'font-semibold text-bad'}`}>
        {t('send.length', { units, room })} · {t('common.count.sms', { count: segments })}
      </Text>
      {encoding === 'ucs2' && <Notice tone="warn">{costlyCharactersNote(body, t)}</Notice>}
    </View>
  );
};

/** The host's own words, where the message takes them, and the real SMS. Takes what `useSendDraft` gives. */
export const MessageComposer = ({ draft, order, sample, problem, preview, change }) => {
  const { t } = useTranslation();
  const isTyped = order.text !== undefined;
  return (
    <Card>
      {takesOwnWords(draft) && (
        <OwnWordsBox
          isThanks={draft.templateId === 'thanks'}
          text={draft.text}
          error={isTyped && problem}
          // With its template, or a teammate's switch to ready-made words would take the typing away.
          onChange={(text) => change({ text, templateId: draft.templateId })}
        />
      )}
      {problem && !isTyped && <Notice tone="bad">{problem}</Notice>}
      {!problem && preview?.tooLongBy > 0 && (
        <Notice tone="warn">{`${t('send.tooLongForSome')} ${shorteningAdvice(order, preview.tooLongBy, t)}`}</Notice>
      )}
      <Sample {...sample} />
    </Card>
  );
};
