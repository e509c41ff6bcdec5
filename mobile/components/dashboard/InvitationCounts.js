import { useTranslation } from 'react-i18next';
import { DeliveryBar } from '@/components/messages/DeliveryBar';
import { Card } from '@/components/ui/Card';
import { countsOfSummary } from '@/lib/messages/delivery';
import { dayPath } from '@/lib/shell/routes';
import { CountColumn, CountGroup } from './Count';

/** How far the day's invitations have come, in cards. */
export const InvitationCounts = ({ day, summary }) => {
  const { t } = useTranslation();
  const counts = countsOfSummary(summary);
  const { invited, notSent, delivered, failed } = counts;
  const guests = (filter) => dayPath(day, `guests?filter=${filter}`);
  const people = t('common.count.people', { count: summary.people });
  const hasBegun = notSent < invited;
  return (
    <Card>
      <CountGroup
        title={t('dashboard.links.invitations')}
        unit={`${t('common.count.cards', { count: invited })} · ${people}`}
      >
        <CountColumn
          label={hasBegun || invited === 0 ? t('dashboard.counts.invited') : t('dashboard.counts.listed')}
          count={invited}
          detail={people}
          href={guests('all')}
        />
        <CountColumn
          label={t('dashboard.counts.delivered')}
          dot="bg-good"
          count={delivered}
          href={guests('delivered')}
        />
        <CountColumn label={t('dashboard.counts.failed')} dot="bg-bad" count={failed} href={guests('failed')} />
      </CountGroup>
      {hasBegun && <DeliveryBar counts={counts} />}
    </Card>
  );
};
