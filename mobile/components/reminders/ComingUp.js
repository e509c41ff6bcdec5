import { Text, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { DAY_ICONS } from '@/constants/day-icons';
import { isBeforeStart } from '@/lib/reminders/timeline';
import { dueWords } from '@/lib/reminders/when';
import { TimelineStop } from './Timeline';

/** The `planned` reminders in order, each drawn by `children(send)`, with the day's start among them while it is ahead. */
export const ComingUp = ({ event, day, planned, now, children }) => {
  const stopsOf = (sends) => sends.map((send) => ({ key: send.id, mark: 'planned', children: children(send) }));
  const start = Date.parse(day.startsAt) > now && {
    key: 'start',
    mark: 'start',
    icon: DAY_ICONS[day.type],
    children: (
      <View className="min-h-11 justify-center">
        <Text className="text-sm font-semibold text-heading">
          {day.label} starts · {dueWords(day.startsAt, event)}
        </Text>
      </View>
    ),
  };
  const stops = [
    ...stopsOf(planned.filter((send) => isBeforeStart(send, day))),
    ...(start ? [start] : []),
    ...stopsOf(planned.filter((send) => !isBeforeStart(send, day))),
  ];
  return (
    <Section title="Coming up" note="Times are at the venue.">
      <View>
        {stops.map(({ key, ...stop }, index) => (
          <TimelineStop key={key} {...stop} isLast={index === stops.length - 1} />
        ))}
      </View>
    </Section>
  );
};
