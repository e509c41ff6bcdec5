import { useLocalSearchParams } from 'expo-router';
import { RowGate } from '@/components/shell/RowGate';
import { MemberForm } from '@/components/team/MemberForm';
import { useMembers } from '@/hooks/useTeam';
import { useWorkspace } from '@/hooks/useWorkspace';
import { eventPath } from '@/lib/routes';

const MemberScreen = () => {
  const { event } = useWorkspace();
  const { memberId } = useLocalSearchParams();
  const query = useMembers(event.id);
  // After a hand-over the user may change nobody, which closes this screen.
  const changeable = query.data?.filter(({ role }) => event.role === 'owner' && role !== 'owner');
  return (
    <RowGate query={{ ...query, data: changeable }} id={memberId} title="Team" list={eventPath(event.id, 'team')}>
      {(member) => <MemberForm member={member} />}
    </RowGate>
  );
};

export default MemberScreen;
