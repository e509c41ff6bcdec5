import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useSends } from '@/hooks/messages/useSends';
import { countsOfSummary } from '@/lib/messages/delivery';
import { dayPath, progressPath, sendPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';
import { DeliveryBar, DeliveryLegend, ReachedAnyway } from './DeliveryBar';
import { NotReachedStrip } from './NotReachedStrip';
import { SendSheet } from './SendSheet';

/** Where the day's invitations stand, and what is left to send. */
export const InvitationsCard = ({ event, day, summary }) => {
  const [request, setRequest] = useState(null);
  const failing = useSends(day.id).data?.filter(({ kind, open }) => kind === 'invite' && open.failed > 0) ?? [];
  // Each send is resent in its own words, so several are left to the screen that shows them.
  const resend = () =>
    failing.length > 1 ? router.push(dayPath(day, 'not-reached')) : setRequest({ resend: failing[0] });
  return (
    <Card className="overflow-hidden">
      <NotReachedStrip day={day} summary={summary} />
      <Text className="text-base text-label">
        <Text className="text-2xl font-bold text-ink">{formatCount(summary.reached)}</Text> of{' '}
        {countOf(summary.invited, 'guest')} reached
      </Text>
      <DeliveryBar counts={countsOfSummary(summary)} />
      <DeliveryLegend counts={countsOfSummary(summary)} />
      <ReachedAnyway summary={summary} />
      {summary.toInvite > 0 && (
        <Button label="Send invitations" icon="send" onPress={() => router.push(sendPath(day, 'invite'))} />
      )}
      {failing.length > 0 && <Button label="Resend failed" icon="refresh" variant="secondary" onPress={resend} />}
      <SendSheet
        {...{ event, day, request }}
        onSent={() => router.push(progressPath(day, request.resend.id))}
        onClose={() => setRequest(null)}
      />
    </Card>
  );
};
