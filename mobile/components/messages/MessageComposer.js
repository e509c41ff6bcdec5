import { Pressable, Text, View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { smsRoom } from '@karibu/rules/sms-text.js';
import { TEMPLATE_IDS } from '@karibu/rules/templates.js';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { TEMPLATE_NAMES } from '@/lib/messages/send-words';
import { costlyCharactersNote, shorteningAdvice } from '@/lib/messages/wording';
import { formatCount } from '@/lib/words';
import { OwnWordsBox } from './OwnWordsBox';
import { SmsBubble } from './SmsBubble';

// Chips would take a second line, and push the SMS out of view.
const TemplateTabs = ({ draft, onChange }) => (
  <View role="radiogroup" aria-label="Message" className="flex-row rounded-xl bg-neutral-soft">
    {TEMPLATE_IDS[draft.kind].map((id) => {
      const chosen = id === draft.templateId;
      return (
        <Pressable
          key={id}
          role="radio"
          aria-checked={chosen}
          onPress={() => onChange(id)}
          className={`min-h-11 grow justify-center rounded-xl border px-1.5 active:opacity-60 ${id === draft.kind ? '' : 'shrink'} ${chosen ? 'border-brand bg-blush' : 'border-transparent'}`}
        >
          <Text className={`text-center text-sm font-semibold ${chosen ? 'text-heading' : 'text-label'}`}>
            {TEMPLATE_NAMES[id]}
          </Text>
        </Pressable>
      );
    })}
  </View>
);

const Sample = ({ name, body, encoding, units, segments, fits }) => (
  <View className="gap-1.5">
    <Text numberOfLines={1} className="text-sm font-semibold text-label">
      As {name} will get it
    </Text>
    <SmsBubble>{body}</SmsBubble>
    <Text className={`text-sm ${fits ? 'text-label' : 'font-semibold text-bad'}`}>
      {formatCount(units)} of {smsRoom(encoding, Math.min(segments, LIMITS.smsSegments))} characters · {segments} SMS
    </Text>
    {encoding === 'ucs2' && <Notice tone="warn">{costlyCharactersNote(body)}</Notice>}
  </View>
);

/** The template or the host's own words, and the real SMS that they make. Takes what `useSendDraft` gives. */
export const MessageComposer = ({ draft, sample, problem, preview, change }) => {
  const ownWords = draft.templateId === 'custom';
  return (
    <Card>
      <TemplateTabs draft={draft} onChange={(templateId) => change({ templateId })} />
      {ownWords && <OwnWordsBox text={draft.text} error={problem} onChange={(text) => change({ text })} />}
      {problem && !ownWords && <Notice tone="bad">{problem}</Notice>}
      {!problem && preview?.tooLongBy > 0 && (
        <Notice tone="warn">Too long with some names in it. {shorteningAdvice(draft, preview.tooLongBy)}</Notice>
      )}
      <Sample {...sample} />
    </Card>
  );
};
