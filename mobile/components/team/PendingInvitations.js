import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useAnswerInvitation, useTeamInvitations } from '@/hooks/team/useTeam';

const INVITED_TO = {
  editor: 'You are invited to help plan this event, as an editor.',
  scanner: 'You are invited to check guests in, as a door scanner.',
};

const Invitation = ({ invitation }) => {
  const accepting = useAnswerInvitation(invitation);
  const declining = useAnswerInvitation(invitation);
  return (
    <Card icon="mail-unread" title={invitation.eventTitle}>
      <Text className="text-base text-label">{INVITED_TO[invitation.role]}</Text>
      {accepting.error && <Notice tone="bad">{accepting.error.message}</Notice>}
      <View className="flex-row gap-2.5">
        <ConfirmButton
          label="Decline"
          variant="secondary"
          small
          className="flex-1"
          destructive
          title={`Decline ${invitation.eventTitle}?`}
          message="To join later, you will need a new invitation."
          onConfirm={() => declining.mutateAsync('decline')}
        />
        <Button
          label="Accept"
          small
          className="flex-1"
          busy={accepting.isPending}
          onPress={() => accepting.mutate('accept')}
        />
      </View>
    </Card>
  );
};

/** A card for each team that waits for the user's answer. With none, it draws nothing. */
export const PendingInvitations = () => {
  const { data: invitations = [] } = useTeamInvitations();
  return invitations.map((invitation) => <Invitation key={invitation.id} invitation={invitation} />);
};
