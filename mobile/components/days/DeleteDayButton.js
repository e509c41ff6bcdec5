import { router } from 'expo-router';
import { Text } from 'react-native';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useDays, useDeleteDay } from '@/hooks/days/useDays';
import { eventPath } from '@/lib/shell/routes';

export const DeleteDayButton = ({ day }) => {
  const { data: days } = useDays(day.eventId);
  const { mutateAsync } = useDeleteDay(day);
  if (days?.length === 1) {
    return <Text className="text-center text-sm text-label">An event&apos;s only day cannot be deleted.</Text>;
  }

  async function remove() {
    await mutateAsync();
    router.dismissTo(eventPath(day.eventId));
    toast('Day deleted');
  }
  return (
    <ConfirmButton
      label="Delete day"
      icon="trash-outline"
      destructive
      title={`Delete ${day.label}?`}
      message="Its date, venue and card message go for good. Only a day with no guests and no contributions can be deleted."
      onConfirm={remove}
    />
  );
};
