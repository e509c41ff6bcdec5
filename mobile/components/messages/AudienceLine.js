import { useTranslation } from 'react-i18next';
import { audiencesOf } from '@karibu/rules/audiences.js';
import { useAudiences } from '@/hooks/messages/useMessages';
import { audienceWords } from '@/lib/messages/send-words';
import { ChoiceLine } from './ChoiceLine';

/** Who gets a draft, with the size of each audience once that has loaded. `corrected` is the send that it replaces. */
export const AudienceLine = ({ day, corrected, draft, change }) => {
  const { t } = useTranslation();
  const { kind, guestIds, replaces } = draft;
  const counts = useAudiences(day.id, kind === 'reminder' ? draft.templateId : 'reminder').data;
  const sizeOf = (filter) => counts && counts[kind][filter] + (kind === 'reminder' ? counts.atLimit[filter] : 0);
  const options = [
    ...(guestIds ? [['selected', guestIds.length]] : []),
    ...(replaces && !guestIds ? [['left_out', corrected?.leftOut]] : []),
    ...audiencesOf(kind).map((filter) => [filter, sizeOf(filter)]),
  ].map(([filter, count]) => ({
    value: filter,
    label: audienceWords({ filter }, t),
    detail: count >= 0 && t('common.count.guests', { count }),
  }));
  return (
    <ChoiceLine
      label={t('send.to')}
      title={t('send.whoGetsIt')}
      options={options}
      value={draft.audience}
      onChange={(audience) => change({ audience })}
    />
  );
};
