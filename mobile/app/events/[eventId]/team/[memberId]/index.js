import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RowGuard } from '@/components/shell/RowGuard';
import { MemberForm } from '@/components/team/MemberForm';
import { useMembers } from '@/hooks/team/useTeam';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { eventPath } from '@/lib/shell/routes';

const MemberScreen = () => {
  const { t } = useTranslation();
  const { event } = useWorkspace();
  const { memberId } = useLocalSearchParams();
  const query = useMembers(event.id);
  // After a hand-over the user may change nobody, which closes this screen.
  const changeable = query.data?.filter(({ role }) => event.role === 'owner' && role !== 'owner');
  return (
    <RowGuard
      query={{ ...query, data: changeable }}
      id={memberId}
      title={t('team.title')}
      list={eventPath(event.id, 'team')}
    >
      {(member) => <MemberForm member={member} />}
    </RowGuard>
  );
};

export default MemberScreen;
