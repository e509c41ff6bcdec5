import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const { event, days } = useWorkspace();
  const team = eventPath(event.id, 'team');
  const { mutateAsync } = useInviteMember(event.id);
  const form = useSaveForm({
    schema: memberSchema({ country: event.country, practice: usePractice() }),
    defaultValues: { phone: '', role: '', dayIds: startingDayIds(days) },
    save: (fields) => mutateAsync(withScannerDays(fields)),
    onSaved: () => {
      goBack(team);
      toast(t('team.invite.done'));
    },
  });
  return (
    <FormScreen
      form={form}
      saveLabel={t('team.invite.button')}
      title={t('team.invite.title')}
      subtitle={event.title}
      back={team}
    >
      <TextField
        control={form.control}
        name="phone"
        label={t('account.phone.number')}
        hint={t('team.invite.phoneHint')}
        inputMode="tel"
        autoComplete="off"
      />
      <RoleFields control={form.control} days={days} />
    </FormScreen>
  );
};

export default InviteMemberScreen;
