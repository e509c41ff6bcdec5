// The limit of reminders a day, shown before it bites. A preview's `places` counts its audience by reminders had.
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { Notice } from '@/components/ui/Notice';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { clockWords } from '@/lib/reminders/when';

const most = LIMITS.remindersPerDay;

/** A sentence beside a guest's places of today, of which `used` are taken. */
export const Places = ({ used, className = '', children }) => (
  <View className={`flex-row items-center gap-3 ${className}`}>
    <Text className={`flex-1 text-sm ${used >= most ? 'font-medium text-warn' : 'text-label'}`}>{children}</Text>
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: most }, (_, place) => (
        <View key={place} className={`h-2.5 w-4 rounded-full ${place < used ? 'bg-brand' : 'bg-hairline'}`} />
      ))}
    </View>
  </View>
);

/** Speaks of the guests who have had most. It holds its line until `places` has loaded, so nothing moves under a thumb. */
export const AudiencePlaces = ({ places }) => {
  const { t } = useTranslation();
  if (!places) return <View className="min-h-10" />;
  const used = Math.max(0, ...places.map((guests, had) => (guests > 0 ? had : 0)));
  const sentence = { 0: 'messages.limit.rule', [most]: 'messages.limit.hadAll' }[used] ?? 'messages.limit.hadSome';
  return (
    <Places used={used} className="min-h-10 px-gutter py-1.5">
      {t(sentence, { count: places[used], used, most })}
    </Places>
  );
};

/** What this send would use up: a guest's last place today, and the place of a reminder that is planned. */
export const LimitWarnings = ({ preview: { places, crowdsOut = [], dueAt } }) => {
  const { t } = useTranslation();
  const { event } = useWorkspace();
  const last = dueAt ? 0 : places?.[most - 1];
  const warnings = [
    last > 0 && t('messages.limit.last', { count: last, most }),
    ...crowdsOut.map((planned) =>
      t('messages.limit.crowdsOut', { count: planned.guests, time: clockWords(planned.dueAt, event, t) }),
    ),
  ].filter(Boolean);
  return warnings.length > 0 && <Notice tone="warn">{warnings.join(' ')}</Notice>;
};
