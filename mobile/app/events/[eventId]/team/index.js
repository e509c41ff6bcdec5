import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InvitedActions } from '@/components/team/InvitedActions';
import { LeaveEventButton } from '@/components/team/LeaveEventButton';
import { MemberRow } from '@/components/team/MemberRow';
import { TeamNotices } from '@/components/team/TeamNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useMembers } from '@/hooks/team/useTeam';
import { useUser } from '@/hooks/account/useUser';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { eventPath } from '@/lib/shell/routes';

const Member = ({ member }) => {
  const { event, days } = useWorkspace();
  const userId = useUser()?.id;
  const isOwner = event.role === 'owner';
  const open = () => router.push(eventPath(event.id, 'team', member.id));
  return (
    <View>
      <MemberRow
        member={member}
        days={days}
        isUser={member.userId === userId}
        onPress={isOwner && member.role !== 'owner' ? open : undefined}
      />
      {member.status === 'pending' && (
        <InvitedActions event={event} member={member} canWithdraw={isOwner || member.invitedBy === userId} />
      )}
    </View>
  );
};

const Members = ({ members, ...section }) =>
  members.length > 0 && (
    <Section {...section}>
      <RowGroup>
        {members.map((member) => (
          <Member key={member.id} member={member} />
        ))}
      </RowGroup>
    </Section>
  );

const TeamScreen = () => {
  const { t } = useTranslation();
  const { event } = useWorkspace();
  const query = useMembers(event.id);
  const invite = () => router.push(eventPath(event.id, 'team', 'invite'));
  return (
    <Screen
      title={t('team.title')}
      subtitle={event.title}
      query={query}
      footer={<Button label={t('team.invite.title')} icon="person-add-outline" onPress={invite} />}
    >
      <TeamNotices eventId={event.id} />
      <QueryState query={query}>
        {(members) => (
          <>
            {/* The newest is on top, since whoever was just invited has still to be told. */}
            <Members
              title={t('team.invited.title')}
              note={t('team.invited.note')}
              members={members.filter(({ status }) => status === 'pending').reverse()}
            />
            <Members
              title={t('team.members')}
              note={event.role !== 'owner' && t('team.onlyOwner')}
              members={members.filter(({ status }) => status === 'active')}
            />
            {members.length === 1 && (
              <EmptyState icon="people-outline" title={t('team.alone.title')} message={t('team.alone.message')} />
            )}
            {event.role !== 'owner' && <LeaveEventButton event={event} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default TeamScreen;
