import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const { mutateAsync } = useChangeMember(member);
  return (
    <ConfirmButton
      label={t('team.handOver.label')}
      icon="key-outline"
      title={t('team.handOver.title', { name: memberName(member) })}
      message={t('team.handOver.message', { title: event.title })}
      confirmLabel={t('team.handOver.confirm')}
      onConfirm={() => mutateAsync({ role: 'owner' }).then(() => toast(t('team.handOver.done')))}
    />
  );
};

/** For the days that the form, as it stands, takes away from this member. */
const MoveWarning = ({ control, days, member }) => {
  const { t } = useTranslation();
  const [role, dayIds] = useWatch({ control, name: ['role', 'dayIds'] });
  const lost = role === 'scanner' ? days.filter(({ id }) => !dayIds.includes(id)) : [];
  return <UnsentCheckInsWarning days={lost} userId={member.userId} remedy={t('team.unsentCheckIns.moved')} />;
};

const RemoveButton = ({ event, days, member }) => {
  const { t } = useTranslation();
  const { mutateAsync } = useRemoveMember(member);
  return (
    <ConfirmButton
      label={t('team.remove.label')}
      icon="person-remove-outline"
      destructive
      title={t('team.remove.title', { name: memberName(member) })}
      message={t(member.status === 'pending' ? 'team.withdraw.message' : 'team.remove.message', { title: event.title })}
      onConfirm={() => mutateAsync().then(() => toast(t('team.remove.done')))}
    >
      {member.status === 'active' && (
        <UnsentCheckInsWarning days={days} userId={member.userId} remedy={t('team.unsentCheckIns.removed')} />
      )}
    </ConfirmButton>
  );
};

/** The owner's screen for one member: their role and days, handing over, and removing them. */
export const MemberForm = ({ member }) => {
  const { t } = useTranslation();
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
      toast(t('team.roleSaved'));
    },
  });
  return (
    <FormScreen
      form={form}
      saveLabel={t('common.save')}
      title={memberName(member)}
      subtitle={member.status === 'pending' ? t('team.notJoined') : formatPhone(member.phone)}
      back={team}
    >
      <RoleFields control={form.control} days={days} />
      {member.status === 'active' && <MoveWarning control={form.control} days={days} member={member} />}
      {member.status === 'active' && <HandOverButton event={event} member={member} />}
      <RemoveButton event={event} days={days} member={member} />
    </FormScreen>
  );
};
