import { router } from 'expo-router';
import { Text } from 'react-native';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useDays, useDeleteDay } from '@/hooks/days/useDays';
import { useMembers } from '@/hooks/team/useTeam';
import { eventPath } from '@/lib/shell/routes';
import { memberName } from '@/lib/team/members';

const LeftWithNoDay = ({ day, members }) => {
  const names = members.filter(({ dayIds }) => dayIds.length === 1 && dayIds[0] === day.id).map(memberName);
  if (names.length === 0) return null;
  return (
    <Notice tone="warn">
      This is the only day at the door for {names.join(', ')}. They cannot scan until the owner gives them another.
    </Notice>
  );
};

export const DeleteDayButton = ({ day }) => {
  const { data: days } = useDays(day.eventId);
  const { data: members = [] } = useMembers(day.eventId);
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
      message="Its date, venue, card message and door log go for good. Only a day with no guests and no contributions can be deleted."
      onConfirm={remove}
    >
      <LeftWithNoDay day={day} members={members} />
    </ConfirmButton>
  );
};
