import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useContributions } from '@/hooks/contributions/useContributions';
import { dayPath } from '@/lib/shell/routes';
import { ContributionRow } from './ContributionRow';

/** What `guest` has given and pledged, and the way to record more. */
export const GuestContributions = ({ guest, event }) => {
  const { t } = useTranslation();
  const { data: entries } = useContributions(guest.dayId);
  if (!entries) return null;
  const form = dayPath({ id: guest.dayId, eventId: event.id }, 'contributions', `new?guest=${guest.id}`);
  return (
    <Section title={t('contributions.title')}>
      <RowGroup>
        {entries
          .filter(({ guestId }) => guestId === guest.id)
          .map((entry) => (
            <ContributionRow key={entry.id} entry={entry} event={event} />
          ))}
        <ListRow icon="add" title={t('contributions.add')} onPress={() => router.push(form)} />
      </RowGroup>
    </Section>
  );
};
