import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { dayName, spokenDate } from '@karibu/rules/spoken-time.js';
import { RolePill } from '@/components/team/RolePill';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Pressable } from '@/components/ui/Pressable';
import { useDays } from '@/hooks/days/useDays';
import { useNow } from '@/hooks/ui/useNow';
import { countdown, currentDay, daysUntil, startWords } from '@/lib/days/day-progress';
import { Cover } from './Cover';

// A scanner is told neither the event's dates nor its zone, but may read their own days.
// Without the zone, the hour could mislead.
function useNextDate(event) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const { data: ownDays } = useDays(event.id, { enabled: !event.dates });
  const days = event.dates ?? ownDays;
  if (!days) return {};
  const day = currentDay(days, event.timeZone, now);
  if (!day?.startsAt) return { date: t('events.noDate') };
  const { language } = i18n;
  const start = event.timeZone
    ? startWords(day, event.timeZone, language)
    : spokenDate(day.startsAt, undefined, language);
  return {
    date: `${dayName(day, language)} · ${start}`,
    left: countdown(daysUntil(day, event.timeZone, now), t),
  };
}

export const EventCard = ({ event, current, onPress }) => {
  const { t } = useTranslation();
  const { date, left } = useNextDate(event);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`flex-col-reverse overflow-hidden rounded-xl border bg-surface active:opacity-70 ${current ? 'border-brand' : 'border-line'}`}
    >
      <View className="gap-1 p-gutter pt-3">
        <Text numberOfLines={3} className="text-lg font-semibold text-heading">
          {event.title}
        </Text>
        {event.hostNames && (
          <Text numberOfLines={2} className="text-sm text-label">
            {event.hostNames}
          </Text>
        )}
        {date && (
          <View className="flex-row gap-1.5">
            <Icon name="calendar-outline" size={17} color="label" />
            <Text numberOfLines={2} className="flex-1 text-sm font-medium text-ink">
              {date}
            </Text>
          </View>
        )}
        <View className="mt-1.5 flex-row flex-wrap gap-2">
          <RolePill role={event.role} />
          {current && <Pill label={t('events.current')} icon="checkmark" />}
        </View>
      </View>
      {/* Last, in a reversed column, so that a screen reader starts with the title. */}
      <Cover event={event} icon={event.role === 'scanner' ? 'qr-code' : 'heart'} className="h-44 p-3">
        {left && <Pill label={left} tone="brand" />}
      </Cover>
    </Pressable>
  );
};
