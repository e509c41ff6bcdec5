import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Cover } from '@/components/events/Cover';
import { WholeImageButton } from '@/components/events/WholeImageButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { DAY_ICONS } from '@/constants/day-icons';
import { useDayName } from '@/hooks/days/useDayName';
import { countdown, startWords } from '@/lib/days/day-progress';
import { dayPath } from '@/lib/shell/routes';
import { languageOf } from '@/lib/words';

const DayFact = ({ icon, children }) => (
  <View className="flex-row gap-2">
    <Icon name={icon} size={18} color="label" />
    <Text numberOfLines={2} className="flex-1 text-sm text-ink">
      {children}
    </Text>
  </View>
);

/** The picture, from edge to edge, under a card that says when and where the day is and goes on with `children`. */
export const DayHeader = ({ event, day, daysLeft, missedCount, children }) => {
  const { t } = useTranslation();
  const name = useDayName(day);
  return (
    <View className="-mx-gutter -mt-gutter">
      <Cover
        event={event}
        icon={DAY_ICONS[day.type]}
        className="aspect-[21/10] w-full flex-row flex-wrap gap-2 px-gutter py-3"
      >
        <WholeImageButton event={event} />
        {day.startsAt && <Pill label={countdown(daysLeft, t)} tone="brand" />}
        {/* On a small phone the reminder itself is below the fold. */}
        {missedCount > 0 && (
          <Pill label={t('dashboard.missed.pill', { count: missedCount })} icon="warning" tone="warn" />
        )}
      </Cover>
      <View className="mx-gutter -mt-7 gap-3 rounded-xl border border-line bg-surface p-gutter">
        <View className="flex-row">
          <View className="flex-1 gap-1">
            <Text role="heading" aria-level={2} numberOfLines={2} className="text-xl font-semibold text-heading">
              {name}
            </Text>
            <DayFact icon="calendar-outline">
              {day.startsAt ? startWords(day, event.timeZone, languageOf(t)) : t('dashboard.noDate')}
            </DayFact>
            <DayFact icon="location-outline">{day.venue || t('dashboard.noVenue')}</DayFact>
          </View>
          <IconButton
            icon="create-outline"
            color="heading"
            label={t('dashboard.editDay')}
            className="-mr-2 -mt-2"
            onPress={() => router.push(dayPath(day, 'edit'))}
          />
        </View>
        {children}
      </View>
    </View>
  );
};
