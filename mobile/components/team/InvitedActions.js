import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useRemoveMember } from '@/hooks/team/useTeam';
import { shareText } from '@/lib/messages/share-text';
import { invitationText } from '@/lib/team/invitation-text';
import { memberName } from '@/lib/team/members';

async function share(event, member, t) {
  try {
    if ((await shareText(invitationText(event, member))) === 'copied') toast(t('team.invited.copied'));
  } catch {
    toast(t('team.invited.notShared'), 'bad');
  }
}

/** What a host can do about `member`'s invitation while it waits. */
export const InvitedActions = ({ event, member, canWithdraw }) => {
  const { t } = useTranslation();
  const { mutateAsync } = useRemoveMember(member);
  return (
    <View role="group" aria-label={memberName(member)} className="flex-row gap-2.5 px-gutter pb-3">
      <Button
        label={t('team.invited.share')}
        icon="share-social-outline"
        small
        className="flex-1"
        onPress={() => share(event, member, t)}
      />
      {canWithdraw && (
        <ConfirmButton
          label={t('team.withdraw.label')}
          variant="secondary"
          small
          destructive
          title={t('team.withdraw.title', { name: memberName(member) })}
          message={t('team.withdraw.message', { title: event.title })}
          onConfirm={() => mutateAsync().then(() => toast(t('team.withdraw.done')))}
        />
      )}
    </View>
  );
};
