import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ContributionForm } from '@/components/contributions/ContributionForm';
import { WaitingScreen } from '@/components/shell/WaitingScreen';
import { useContributions } from '@/hooks/contributions/useContributions';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useGuests } from '@/hooks/guests/useGuests';
import { dayPath } from '@/lib/shell/routes';

const paymentOf = ({ id, guestId, contributorName, balance, currency }) => ({
  pledgeId: id,
  guestId,
  contributorName,
  amount: balance,
  currency,
});

/** With `?pledge=` it starts as a payment of all that is owed on it, and with `?guest=` as that guest's. */
const NewContributionScreen = () => {
  const { t } = useTranslation();
  const { day } = useWorkspace();
  const params = useLocalSearchParams();
  const [entries, guests] = [useContributions(day.id), useGuests(day.id)];
  // Without the entries, money from someone who has pledged would be counted on top of their pledge.
  const awaited = [entries, params.guest && guests].find((query) => query && !query.data);
  if (awaited)
    return <WaitingScreen query={awaited} title={t('contributions.add')} back={dayPath(day, 'contributions')} />;

  const pledge = entries.data.find(({ id }) => id === params.pledge);
  const guest = guests.data?.find(({ id }) => id === params.guest);
  const start = pledge ? paymentOf(pledge) : { guestId: guest?.id, contributorName: guest?.name };
  return <ContributionForm start={start} entries={entries.data} />;
};

export default NewContributionScreen;
