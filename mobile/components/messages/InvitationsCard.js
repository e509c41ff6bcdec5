import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useSends } from '@/hooks/messages/useSends';
import { countsOfSummary } from '@/lib/messages/delivery';
import { isWithdrawn } from '@/lib/messages/wording';
import { dayPath, progressPath, sendPath } from '@/lib/shell/routes';
import { DeliveryBar, DeliveryLegend } from './DeliveryBar';
import { ResendSheet } from './ResendSheet';

/** Where the day's invitations stand, and what is left to send. */
export const InvitationsCard = ({ day, summary }) => {
  const { t } = useTranslation();
  const [resending, setResending] = useState(null);
  const { data: sends = [] } = useSends(day.id);
  const failing = sends.filter((send) => send.kind === 'invite' && send.open.failed > 0 && !isWithdrawn(send));
  // Each send is resent in its own words, so several are left to the screen that shows them.
  const resend = () => (failing.length > 1 ? router.push(dayPath(day, 'not-reached')) : setResending(failing[0]));
  return (
    <Card>
      <Text className="text-xl font-bold text-ink">
        {t('invitations.haveCard', { reached: summary.reached, count: summary.invited })}
      </Text>
      <DeliveryBar counts={countsOfSummary(summary)} />
      <DeliveryLegend counts={countsOfSummary(summary)} />
      {summary.toInvite > 0 && (
        <Button label={t('send.titles.invite')} icon="send" onPress={() => router.push(sendPath(day, 'invite'))} />
      )}
      {failing.length > 0 && (
        <Button label={t('invitations.resendFailed')} icon="refresh" variant="secondary" onPress={resend} />
      )}
      {resending && (
        <ResendSheet
          day={day}
          send={resending}
          onSent={() => router.push(progressPath(day, resending.id))}
          onClose={() => setResending(null)}
        />
      )}
    </Card>
  );
};
