// The limit of reminders a day, shown before it bites. A preview's `places` counts its audience by reminders had.
import { Text, View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { formatLocal } from '@karibu/rules/local-time.js';
import { nextMorning } from '@karibu/rules/planned.js';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/ui/useNow';
import { countOf, formatCount } from '@/lib/words';

const MOST = LIMITS.remindersPerDay;

/** Today's places, of which `used` are taken: by the guest who has had most, if `varies`. */
export const Places = ({ used, varies, isLast, className = '' }) => (
  <View className={`flex-row items-center gap-3 ${className}`}>
    <Text className="flex-1 text-sm text-label">
      {varies && 'Up to '}
      {used} of {MOST} reminders today
      {isLast && <Text className="font-semibold text-warn">, one&nbsp;left</Text>}
    </Text>
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: MOST }, (_, place) => (
        <View key={place} className={`h-2.5 w-5 rounded-full ${place < used ? 'bg-brand' : 'bg-hairline'}`} />
      ))}
    </View>
  </View>
);

/** It holds its line until `places` has loaded, so that nothing moves under a thumb. */
export const AudiencePlaces = ({ places }) => {
  if (!places) return <View className="min-h-10" />;
  const had = places.flatMap((guests, used) => (guests > 0 ? used : []));
  const used = Math.max(0, ...had);
  return (
    <Places used={used} varies={had.length > 1} isLast={used === MOST - 1} className="min-h-10 px-gutter py-1.5" />
  );
};

/** Says who is at the limit, and offers `onPlan(when)` unless a ready-made text would by then come too late. */
export const AtLimitNotice = ({ event, day, draft, preview: { places, guestIds }, onPlan }) => {
  const morning = nextMorning(useNow(), event.timeZone);
  if (places[MOST] === 0) return null;
  const inTime = draft.templateId === 'custom' || !day.startsAt || new Date(morning.at) < new Date(day.startsAt);
  const who =
    guestIds.length > 0 ? countOf(places[MOST], 'guest is', 'guests are') : `${formatCount(places[MOST])}, all`;
  return (
    <View className="rounded-xl bg-warn-soft">
      <Notice tone="warn">{`${who} at today's limit of ${MOST} reminders. It lifts at midnight at the venue.`}</Notice>
      {inTime && (
        <Button
          small
          variant="secondary"
          icon="alarm-outline"
          className="mx-3 mb-3"
          label={`Plan it for ${formatLocal(morning.at, event.timeZone, 'HH:mm')} tomorrow`}
          onPress={() => onPlan(morning)}
        />
      )}
    </View>
  );
};

/** What this send would use up: a guest's last place today, and the place of a reminder that is planned. */
export const LimitWarnings = ({ event, preview: { places, crowdsOut = [], dueAt } }) => {
  const last = dueAt ? 0 : places?.[MOST - 1];
  const warnings = [
    last > 0 &&
      `This is the last of today's ${MOST} reminders for ${countOf(last, 'guest')}. Even a change of plan could not reach them until midnight.`,
    ...crowdsOut.map(
      (planned) =>
        `The reminder planned for ${formatLocal(planned.dueAt, event.timeZone, 'HH:mm')} would then miss ${countOf(planned.guests, 'guest')}.`,
    ),
  ].filter(Boolean);
  return warnings.length > 0 && <Notice tone="warn">{warnings.join(' ')}</Notice>;
};
