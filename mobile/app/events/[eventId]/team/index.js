import { router } from 'expo-router';
import { MemberRow } from '@/components/team/MemberRow';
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

const Members = ({ members, ...section }) => {
  const { event, days } = useWorkspace();
  const user = useUser();
  const opener = ({ id, role }) =>
    event.role === 'owner' && role !== 'owner' ? () => router.push(eventPath(event.id, 'team', id)) : undefined;
  if (members.length === 0) return null;
  return (
    <Section {...section}>
      <RowGroup>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            days={days}
            isUser={member.userId === user?.id}
            onPress={opener(member)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

const TeamScreen = () => {
  const { event } = useWorkspace();
  const query = useMembers(event.id);
  const invite = () => router.push(eventPath(event.id, 'team', 'invite'));
  return (
    <Screen
      title="Team"
      subtitle={event.title}
      query={query}
      footer={<Button label="Invite a member" icon="person-add-outline" onPress={invite} />}
    >
      <QueryState query={query}>
        {(members) => (
          <>
            <Members
              title="Members"
              note={event.role !== 'owner' && 'Only the owner can change a role or remove someone.'}
              members={members.filter(({ status }) => status === 'active')}
            />
            <Members
              title="Invited"
              note="Karibu does not text them. Ask them to sign in with this number, or to accept under their events."
              members={members.filter(({ status }) => status === 'pending')}
            />
            {members.length === 1 && (
              <EmptyState
                icon="people-outline"
                title="Only you so far"
                message="Invite editors to share the planning, and scanners for the door."
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default TeamScreen;
