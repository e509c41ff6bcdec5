import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useRemoveMember } from '@/hooks/team/useTeam';
import { shareText } from '@/lib/messages/share-text';
import { invitationText } from '@/lib/team/invitation-text';
import { memberName } from '@/lib/team/members';

async function share(event, member) {
  try {
    if ((await shareText(invitationText(event, member))) === 'copied') toast('Message copied. Paste it into a chat.');
  } catch {
    toast('The message could not be shared. Tell them the address of this page.', 'bad');
  }
}

/** What a host can do about `member`'s invitation while it waits. */
export const InvitedActions = ({ event, member, canWithdraw }) => {
  const { mutateAsync } = useRemoveMember(member);
  return (
    <View role="group" aria-label={memberName(member)} className="flex-row gap-2.5 px-gutter pb-3">
      <Button
        label="Share the link"
        icon="share-social-outline"
        small
        className="grow"
        onPress={() => share(event, member)}
      />
      {canWithdraw && (
        <ConfirmButton
          label="Withdraw"
          variant="secondary"
          small
          destructive
          title={`Withdraw the invitation to ${memberName(member)}?`}
          message={`They will not be able to join ${event.title}, unless they are invited again.`}
          onConfirm={() => mutateAsync().then(() => toast('Invitation withdrawn'))}
        />
      )}
    </View>
  );
};
