import { router } from 'expo-router';
import { Text } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { sendPath } from '@/lib/shell/routes';
import { countOf, formatCount } from '@/lib/words';
import { DeliveryBar, DeliveryLegend } from './DeliveryBar';

/** Where the day's invitations stand, and the way into each kind of send. The likelier next step is the bold one. */
export const StartSendCards = ({ day, summary }) => {
  const remindable = summary.sent + summary.delivered;
  return (
    <>
      <Card icon="mail" title="Invitations">
        <Text className="text-base text-label">
          <Text className="text-2xl font-bold text-ink">{formatCount(summary.delivered)}</Text> of{' '}
          {countOf(summary.invited, 'guest')} reached
        </Text>
        <DeliveryBar counts={summary} />
        <DeliveryLegend counts={summary} />
        {summary.notSent + summary.failed > 0 && (
          <Button
            label={summary.notSent > 0 ? 'Send invitations' : 'Resend failed'}
            icon="send"
            variant={summary.notSent > 0 ? 'primary' : 'secondary'}
            onPress={() => router.push(sendPath(day, 'invite') + (summary.notSent > 0 ? '' : '&audience=failed'))}
          />
        )}
      </Card>
      <Card icon="notifications" title="Reminders">
        <Text className="text-base text-label">
          {remindable > 0
            ? `Remind guests, or tell them of a new time or place. Each can get ${LIMITS.remindersPerDay} a day.`
            : 'Reminders can go once invitations are sent.'}
        </Text>
        <Button
          label="Send a reminder"
          icon="notifications-outline"
          variant={remindable > 0 && summary.notSent === 0 ? 'primary' : 'secondary'}
          disabled={remindable === 0}
          onPress={() => router.push(sendPath(day, 'reminder'))}
        />
      </Card>
    </>
  );
};
