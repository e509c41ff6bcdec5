import { Pill } from '@/components/ui/Pill';
import { standingOf } from '@/lib/messages/delivery';

/** In the order of a host's concern. */
export const STANDING_LOOKS = {
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'bad' },
  unknown: { label: 'May have arrived', icon: 'help-circle', tone: 'warn' },
  queued: { label: 'Queued', icon: 'time-outline', tone: 'warn' },
  sent: { label: 'Sent, no report yet', icon: 'checkmark', tone: 'info' },
  closed: { label: 'Dealt with', icon: 'checkmark-circle', tone: 'neutral' },
  stopped: { label: 'Stopped', icon: 'stop-circle', tone: 'neutral' },
  delivered: { label: 'Delivered', icon: 'checkmark-done', tone: 'good' },
  not_sent: { label: 'Not sent', icon: 'mail-outline', tone: 'neutral' },
};

/** Takes `status`, and perhaps `errorCode` and `closedBy`, which tell failures apart. */
export const DeliveryPill = (delivery) => <Pill {...STANDING_LOOKS[standingOf(delivery)]} />;
