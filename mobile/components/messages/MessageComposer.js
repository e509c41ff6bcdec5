import { Text, View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { smsRoom } from '@karibu/rules/sms-text.js';
import { TEMPLATE_IDS } from '@karibu/rules/templates.js';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { LANGUAGES } from '@/constants/languages';
import { TEMPLATE_NAMES } from '@/lib/messages/delivery';
import { costlyCharactersNote } from '@/lib/messages/wording';
import { countOf, formatCount } from '@/lib/words';
import { OwnWordsBox } from './OwnWordsBox';
import { SmsBubble } from './SmsBubble';

const Sample = ({ name, body, encoding, units, segments, fits }) => (
  <View className="gap-1.5">
    <Text numberOfLines={1} className="text-sm font-semibold text-label">
      As {name} will get it
    </Text>
    <SmsBubble>{body}</SmsBubble>
    <Text className={`text-sm ${fits ? 'text-label' : 'font-semibold text-bad'}`}>
      {formatCount(units)} of {smsRoom(encoding, Math.min(segments, LIMITS.smsSegments))} characters ·{' '}
      {countOf(segments, 'segment')}
    </Text>
    {encoding === 'ucs2' && <Notice tone="warn">{costlyCharactersNote(body)}</Notice>}
  </View>
);

/** The template or the host's own words, and the real SMS that they make. */
export const MessageComposer = ({ kind, draft, sample, problem, onChange }) => {
  const ownWords = draft.templateId === 'custom';
  return (
    <Card icon="chatbubble" title="Message">
      <ChoiceChips
        label="Text"
        options={TEMPLATE_IDS[kind].map((value) => ({ value, label: TEMPLATE_NAMES[value] ?? 'Own words' }))}
        value={draft.templateId}
        onChange={(templateId) => onChange({ templateId })}
      />
      <ChoiceChips
        label="Language"
        options={LANGUAGES}
        value={draft.language}
        onChange={(language) => onChange({ language })}
      />
      {ownWords && <OwnWordsBox text={draft.text} error={problem} onChange={(text) => onChange({ text })} />}
      <Sample {...sample} />
      {problem && !ownWords && <Notice tone="bad">{problem}</Notice>}
    </Card>
  );
};
