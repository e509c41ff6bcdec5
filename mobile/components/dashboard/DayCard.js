import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { formatLocal } from '@karibu/rules/local-time.js';
import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { DAY_ICONS } from '@/constants/day-icons';
import { useNow } from '@/hooks/ui/useNow';
import { countdown, daysUntil, nextStep } from '@/lib/days/day-progress';
import { dayPath } from '@/lib/shell/routes';

const NextStep = ({ day, message, label, icon, path }) => (
  <View className="gap-2.5 border-t border-hairline pt-3">
    <Text className="text-sm text-label">{message}</Text>
    <Button label={label} icon={icon} onPress={() => router.push(dayPath(day, path))} />
  </View>
);

/** When and where the day is, and what to do next once its `summary` is known. */
export const DayCard = ({ event, day, summary }) => {
  const daysLeft = daysUntil(day, event.timeZone, useNow());
  const edit = () => router.push(dayPath(day, 'edit'));
  return (
    <Card
      icon={DAY_ICONS[day.type]}
      title={day.label}
      action={<IconButton icon="create-outline" color="heading" label="Edit day" onPress={edit} className="-mr-2" />}
    >
      <View className="flex-row flex-wrap gap-3">
        <Fact
          className="grow"
          label={day.startsAt ? countdown(daysLeft) : 'When'}
          value={day.startsAt ? formatLocal(day.startsAt, event.timeZone, 'EEE d MMM yyyy, HH:mm') : 'No date yet'}
        />
        <Fact className="max-w-full grow" label="Where" value={day.venue || 'No venue yet'} />
      </View>
      {summary && <NextStep day={day} {...nextStep(day, summary, daysLeft)} />}
    </Card>
  );
};
