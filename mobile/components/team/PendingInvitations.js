import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useAnswerInvitation, useTeamInvitations } from '@/hooks/team/useTeam';
import { explain } from '@/lib/language/explain';

const Invitation = ({ invitation }) => {
  const { t } = useTranslation();
  const accepting = useAnswerInvitation(invitation);
  const declining = useAnswerInvitation(invitation);
  return (
    <Card icon="mail-unread" title={invitation.eventTitle}>
      <Text className="text-base text-label">{t(`events.invitation.${invitation.role}`)}</Text>
      {accepting.error && <Notice tone="bad">{explain(accepting.error, t)}</Notice>}
      <View className="flex-row gap-2.5">
        <ConfirmButton
          label={t('events.invitation.decline')}
          variant="secondary"
          small
          className="flex-1"
          destructive
          title={t('events.invitation.declineTitle', { title: invitation.eventTitle })}
          message={t('events.invitation.declineMessage')}
          onConfirm={() => declining.mutateAsync('decline')}
        />
        <Button
          label={t('events.invitation.accept')}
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
