import { Pill } from '@/components/ui/Pill';
import { standingOf } from '@/lib/messages/delivery';

/** Where a guest can stand, from the best news to the worst: as a pill or a filter, and as the `fill` of a bar. */
export const STANDINGS = {
  delivered: { label: 'Delivered', icon: 'checkmark-done', tone: 'good', fill: 'bg-good' },
  closed: { label: 'Dealt with', icon: 'checkmark-circle', tone: 'neutral', fill: 'bg-muted' },
  stopped: { label: 'Stopped', icon: 'stop-circle', tone: 'neutral', fill: 'bg-line' },
  sent: { label: 'Sent, no report yet', icon: 'checkmark', tone: 'info', fill: 'bg-info/40' },
  queued: { label: 'Queued', icon: 'time-outline', tone: 'warn', fill: 'bg-warn/30' },
  unknown: { label: 'May have arrived', icon: 'help-circle', tone: 'warn', fill: 'bg-caution' },
  failed: { label: 'Failed', icon: 'alert-circle', tone: 'bad', fill: 'bg-bad' },
  notSent: { label: 'Not sent', icon: 'mail-outline', tone: 'neutral', fill: 'bg-hairline' },
};

/** Takes `status`, and perhaps `errorCode` and `closedBy`, which tell failures apart. */
export const DeliveryPill = (delivery) => <Pill {...STANDINGS[standingOf(delivery)]} />;
