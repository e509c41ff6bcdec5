import { FILTERS } from '@karibu/rules/audiences.js';
import { useAudiences } from '@/hooks/messages/useMessages';
import { audienceWords } from '@/lib/messages/send-words';
import { formatCount } from '@/lib/words';
import { ChoiceLine } from './ChoiceLine';

function sizeWords(free, atLimit, { when }) {
  const size = formatCount(free + atLimit);
  if (when || !atLimit) return size;
  return free > 0 ? `${size} (${formatCount(atLimit)} at today's limit)` : `${size}, all at today's limit`;
}

/** Who gets a draft, with the size of each audience once that has loaded. */
export const AudienceLine = ({ day, draft, change }) => {
  const { kind, guestIds } = draft;
  const counts = useAudiences(day.id, kind === 'reminder' ? draft.templateId : 'reminder').data;
  const options = Object.keys(FILTERS[kind]).map((filter) => ({
    value: filter,
    label: audienceWords({ filter }),
    detail: counts && sizeWords(counts[kind][filter], kind === 'reminder' ? counts.atLimit[filter] : 0, draft),
  }));
  if (guestIds) options.unshift({ value: 'selected', label: audienceWords({}), detail: formatCount(guestIds.length) });
  return (
    <ChoiceLine
      label="To"
      title="Who gets it"
      options={options}
      value={draft.audience}
      onChange={(audience) => change({ audience })}
    />
  );
};
