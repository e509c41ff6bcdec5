import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { standingOf } from '@/lib/messages/delivery';

/** Where a message can stand, from the best news to the worst: as a pill or a filter, and as the `fill` of a bar. */
export const STANDINGS = {
  delivered: { icon: 'checkmark-done', tone: 'good', fill: 'bg-good' },
  closed: { icon: 'checkmark-circle', tone: 'neutral', fill: 'bg-muted' },
  stopped: { icon: 'stop-circle', tone: 'neutral', fill: 'bg-line' },
  sent: { icon: 'checkmark', tone: 'info', fill: 'bg-info/40' },
  queued: { icon: 'time-outline', tone: 'warn', fill: 'bg-warn/30' },
  unknown: { icon: 'help-circle', tone: 'warn', fill: 'bg-caution' },
  failed: { icon: 'alert-circle', tone: 'bad', fill: 'bg-bad' },
  notSent: { icon: 'mail-outline', tone: 'neutral', fill: 'bg-hairline' },
};

/** Takes `status`, and perhaps `errorCode` and `closedBy`, which tell failures apart. */
export const DeliveryPill = (delivery) => {
  const { t } = useTranslation();
  const standing = standingOf(delivery);
  return <Pill {...STANDINGS[standing]} label={t(`messages.standings.${standing}`)} />;
};
