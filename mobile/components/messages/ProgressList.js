import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { FilterStrip } from '@/components/ui/FilterStrip';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { countsOfSend, standingOf } from '@/lib/messages/delivery';
import { failureWords } from '@/lib/messages/send-words';
import { dayPath } from '@/lib/shell/routes';
import { DeliveryPill, STANDINGS } from './DeliveryPill';
import { ProgressSummary } from './ProgressSummary';

const WORST_FIRST = Object.keys(STANDINGS).reverse();

const Row = ({ day, guest: { guestId, name, failure, open, ...delivery } }) => {
  const { t } = useTranslation();
  const { closedBy } = delivery;
  return (
    <ListRow
      title={name}
      right={<DeliveryPill {...delivery} />}
      onPress={() => router.push(dayPath(day, 'guests', guestId))}
    >
      {failure && closedBy !== 'stopped' && (
        <Text className={`text-sm ${open ? 'text-bad' : 'text-label'}`}>
          {closedBy ? t(`progress.closedBy.${closedBy}`) : failureWords(failure, t)}
        </Text>
      )}
    </ListRow>
  );
};

/** A send's bar and text over each guest's status, failures first. */
export const ProgressList = ({ event, day, send }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const counts = countsOfSend(send);
  const standings = WORST_FIRST.filter((value) => counts[value] > 0 || value === filter);
  const filters = [
    { value: 'all', label: t('progress.all'), icon: 'people-outline', count: send.guests.length },
    ...standings.map((value) => ({
      value,
      label: t(`messages.standings.${value}`),
      icon: STANDINGS[value].icon,
      count: counts[value],
    })),
  ];
  const guestsOf = (standing) => send.guests.filter((guest) => standingOf(guest) === standing);
  return (
    <List
      data={(filter === 'all' ? standings : [filter]).flatMap(guestsOf)}
      keyExtractor={({ guestId }) => guestId}
      ListHeaderComponent={
        <>
          <ProgressSummary event={event} day={day} send={send} counts={counts} />
          <FilterStrip label={t('progress.status')} options={filters} value={filter} onChange={setFilter} />
        </>
      }
      empty={t('progress.nobodyHere')}
      renderItem={({ item }) => <Row day={day} guest={item} />}
    />
  );
};
