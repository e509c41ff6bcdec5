import { memberSchema } from '@karibu/rules/schemas.js';
import { RoleFields } from '@/components/team/RoleFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { usePractice } from '@/hooks/remote/usePractice';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useInviteMember } from '@/hooks/team/useTeam';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { startingDayIds, withScannerDays } from '@/lib/team/members';
import { eventPath, goBack } from '@/lib/shell/routes';

const InviteMemberScreen = () => {
  const { event, days } = useWorkspace();
  const team = eventPath(event.id, 'team');
  const { mutateAsync } = useInviteMember(event.id);
  const form = useSaveForm({
    schema: memberSchema({ country: event.country, practice: usePractice() }),
    defaultValues: { phone: '', role: '', dayIds: startingDayIds(days) },
    save: (fields) => mutateAsync(withScannerDays(fields)),
    onSaved: () => {
      goBack(team);
      toast('Invited to the team');
    },
  });
  return (
    <FormScreen form={form} saveLabel="Invite" title="Invite a member" subtitle={event.title} back={team}>
      <TextField
        control={form.control}
        name="phone"
        label="Phone number"
        hint="The number that they will sign in with."
        inputMode="tel"
        autoComplete="off"
      />
      <RoleFields control={form.control} days={days} />
    </FormScreen>
  );
};

export default InviteMemberScreen;
