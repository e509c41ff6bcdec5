import { formatPhone } from '@karibu/rules/phone.js';
import { memberSchema } from '@karibu/rules/schemas.js';
import { useWatch } from 'react-hook-form';
import { UnsentCheckInsWarning } from '@/components/door-hosts/UnsentCheckInsWarning';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { toast } from '@/components/ui/Toast';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useChangeMember, useRemoveMember } from '@/hooks/team/useTeam';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { memberName, startingDayIds, withScannerDays } from '@/lib/team/members';
import { eventPath, goBack } from '@/lib/shell/routes';
import { RoleFields } from './RoleFields';

const HandOverButton = ({ event, member }) => {
  const { mutateAsync } = useChangeMember(member);
  return (
    <ConfirmButton
      label="Make owner"
      icon="key-outline"
      title={`Hand the event over to ${memberName(member)}?`}
      message={`You become an editor of ${event.title}. Only they can then change the team, delete the event or hand it back.`}
      confirmLabel="Hand over"
      onConfirm={() => mutateAsync({ role: 'owner' }).then(() => toast('You are now an editor'))}
    />
  );
};

/** For the days that the form, as it stands, takes away from this member. */
const MoveWarning = ({ control, days, member }) => {
  const [role, dayIds] = useWatch({ control, name: ['role', 'dayIds'] });
  const lost = role === 'scanner' ? days.filter(({ id }) => !dayIds.includes(id)) : [];
  const remedy = 'They are counted only while that day is theirs.';
  return <UnsentCheckInsWarning days={lost} userId={member.userId} remedy={remedy} />;
};

const RemoveButton = ({ event, days, member }) => {
  const { mutateAsync } = useRemoveMember(member);
  const loss =
    member.status === 'pending'
      ? `Their invitation to ${event.title} is withdrawn.`
      : `They lose access to ${event.title} at once. What they recorded stays.`;
  return (
    <ConfirmButton
      label="Remove from team"
      icon="person-remove-outline"
      destructive
      title={`Remove ${memberName(member)}?`}
      message={loss}
      onConfirm={() => mutateAsync().then(() => toast('Removed from the team'))}
    >
      {member.status === 'active' && (
        <UnsentCheckInsWarning
          days={days}
          userId={member.userId}
          remedy="They are counted only if you invite them again."
        />
      )}
    </ConfirmButton>
  );
};

/** The owner's screen for one member: their role and days, handing over, and removing them. */
export const MemberForm = ({ member }) => {
  const { event, days } = useWorkspace();
  const team = eventPath(event.id, 'team');
  const { mutateAsync } = useChangeMember(member);
  const form = useSaveForm({
    schema: memberSchema({ practice: true }),
    stored: {
      phone: member.phone,
      role: member.role,
      dayIds: member.role === 'scanner' ? member.dayIds : startingDayIds(days),
    },
    // A new scanner's days go with the role, even when the only day was ticked for them.
    save: (changes) =>
      mutateAsync(changes.role ? withScannerDays({ ...changes, dayIds: form.getValues('dayIds') }) : changes),
    onSaved: () => {
      goBack(team);
      toast('Role saved');
    },
  });
  return (
    <FormScreen
      form={form}
      saveLabel="Save"
      title={memberName(member)}
      subtitle={member.status === 'pending' ? 'Invited, not joined yet' : formatPhone(member.phone)}
      back={team}
    >
      <RoleFields control={form.control} days={days} />
      {member.status === 'active' && <MoveWarning control={form.control} days={days} member={member} />}
      {member.status === 'active' && <HandOverButton event={event} member={member} />}
      <RemoveButton event={event} days={days} member={member} />
    </FormScreen>
  );
};
