import { Pill } from '@/components/ui/Pill';
import { mayHaveArrived } from '@/lib/messages/delivery';

const STATUS_LOOKS = {
  not_sent: { label: 'Not sent', icon: 'mail-outline', tone: 'neutral' },
  queued: { label: 'Queued', icon: 'time-outline', tone: 'warn' },
  sent: { label: 'Sent, no report yet', icon: 'checkmark', tone: 'info' },
  delivered: { label: 'Delivered', icon: 'checkmark-done', tone: 'good' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'bad' },
};

const IN_DOUBT = { label: 'May have arrived', icon: 'help-circle', tone: 'warn' };

/** With `errorCode`, a failure whose outcome is unknown is told apart. */
export const DeliveryPill = ({ status, errorCode }) => (
  <Pill {...(mayHaveArrived({ status, errorCode }) ? IN_DOUBT : STATUS_LOOKS[status])} />
);
