import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { isBeforeStart } from '@karibu/rules/planned.js';
import { dayName } from '@karibu/rules/spoken-time.js';
import { Section } from '@/components/ui/Section';
import { DAY_ICONS } from '@/constants/day-icons';
import { dueWords } from '@/lib/reminders/when';
import { languageOf } from '@/lib/words';
import { TimelineStop } from './Timeline';

/** The `planned` reminders in order, each drawn by `children(send)`, with the day's start among them while it is ahead. */
export const ComingUp = ({ event, day, planned, now, children }) => {
  const { t } = useTranslation();
  const stopsOf = (sends) => sends.map((send) => ({ key: send.id, mark: 'planned', children: children(send) }));
  const start = Date.parse(day.startsAt) > now && {
    key: 'start',
    mark: 'start',
    icon: DAY_ICONS[day.type],
    children: (
      <View className="min-h-11 justify-center">
        <Text className="text-sm font-semibold text-heading">
          {t('reminders.starts', { day: dayName(day, languageOf(t)) })} · {dueWords(day.startsAt, event, t)}
        </Text>
      </View>
    ),
  };
  const stops = [
    ...stopsOf(planned.filter(({ dueAt }) => isBeforeStart(dueAt, day))),
    ...(start ? [start] : []),
    ...stopsOf(planned.filter(({ dueAt }) => !isBeforeStart(dueAt, day))),
  ];
  return (
    <Section title={t('reminders.comingUp')} note={t('reminders.venueTimes')}>
      <View>
        {stops.map(({ key, ...stop }, index) => (
          <TimelineStop key={key} {...stop} isLast={index === stops.length - 1} />
        ))}
      </View>
    </Section>
  );
};
