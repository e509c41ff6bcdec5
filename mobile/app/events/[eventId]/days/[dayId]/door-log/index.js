import { router } from 'expo-router';
import { useState } from 'react';
import { Text } from 'react-native';
import { DoorLogRow } from '@/components/door-hosts/DoorLogRow';
import { PrintListButton } from '@/components/door/PrintListButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterStrip } from '@/components/ui/FilterStrip';
import { List } from '@/components/ui/List';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDoorLog } from '@/hooks/door-hosts/useDoorLog';
import { useNow } from '@/hooks/ui/useNow';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';

const FILTERS = [
  { value: 'all', label: 'All', icon: 'list-outline' },
  {
    value: 'duplicate',
    label: 'Duplicates',
    icon: 'copy-outline',
    note: 'A duplicate is a card that was shown again. It may have been forwarded: open the guest to replace it.',
  },
  {
    value: 'refused',
    label: 'Refused',
    icon: 'close-circle-outline',
    note: 'A refused check-in was not counted: its card had been replaced, or its party was already complete.',
  },
];

const Entries = ({ log }) => {
  const { event, day } = useWorkspace();
  const [filter, setFilter] = useState('all');
  const place = { timeZone: event.timeZone, now: useNow() };
  const entriesOf = (value) => (value === 'all' ? log : log.filter(({ action }) => action === value));
  const options = FILTERS.map((option) => ({ ...option, count: entriesOf(option.value).length }));
  const { note } = FILTERS.find(({ value }) => value === filter);
  return (
    <>
      <FilterStrip label="Show" options={options} value={filter} onChange={setFilter} />
      <List
        key={filter}
        data={entriesOf(filter)}
        ListHeaderComponent={note && <Text className="p-gutter text-sm text-label">{note}</Text>}
        empty="None so far."
        renderItem={({ item }) => (
          <DoorLogRow entry={item} place={place} onPress={() => router.push(dayPath(day, 'guests', item.guestId))} />
        )}
      />
    </>
  );
};

const DoorLogScreen = () => {
  const { event, day } = useWorkspace();
  const query = useDoorLog(day.id);
  const empty = (
    <EmptyState
      icon="qr-code-outline"
      title="Nobody has arrived yet"
      message="Check-ins from every gate show here. Print the list beforehand, for when every battery is flat."
    >
      <Button label="Open the scanner" icon="qr-code" onPress={() => router.dismissTo(dayPath(day, 'door'))} />
    </EmptyState>
  );
  return (
    <Screen
      title="Door log"
      subtitle={day.label}
      query={query}
      scroll={false}
      footer={<PrintListButton {...{ event, day }} />}
    >
      <QueryState query={query} empty={empty}>
        {(log) => <Entries log={log} />}
      </QueryState>
    </Screen>
  );
};

export default DoorLogScreen;
