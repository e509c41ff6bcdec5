import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { AddGuestsBar, NoGuests } from '@/components/guests/AddGuests';
import { GuestList } from '@/components/guests/GuestList';
import { SelectionBar } from '@/components/guests/SelectionBar';
import { Button } from '@/components/ui/Button';
import { FilterStrip } from '@/components/ui/FilterStrip';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDoorReady } from '@/hooks/door-hosts/useDoorReady';
import { useFoundGuests } from '@/hooks/guests/useFoundGuests';
import { useGuests } from '@/hooks/guests/useGuests';
import { useSelecting } from '@/hooks/guests/useGuestSelection';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { guestFilter } from '@/lib/guests/guest-filters';

const NOT_LOADED = [];

const GuestListScreen = () => {
  const { day } = useWorkspace();
  const guests = useGuests(day.id);
  useDoorReady(day.id, guests.data);
  const filter = guestFilter(useLocalSearchParams().filter);
  const [text, setText] = useState('');
  const [isByName, setByName] = useState(false);
  const all = guests.data ?? NOT_LOADED;
  const { filters, ...found } = useFoundGuests(all, { text, filter, isByName });
  const selection = useSelecting(day.id);

  const hasGuests = guests.data?.length > 0;
  const { action, bar } = selection.ids
    ? {
        action: { label: 'Done', onPress: selection.stop },
        bar: <SelectionBar guests={all} shown={found.shown} selection={selection} />,
      }
    : { action: { label: 'Select', onPress: selection.start }, bar: <AddGuestsBar day={day} /> };

  return (
    <Screen
      title="Guests"
      subtitle={day.label}
      query={guests}
      scroll={!hasGuests}
      actions={hasGuests && <Button variant="quiet" {...action} />}
      footer={hasGuests && bar}
    >
      <QueryState query={guests} empty={<NoGuests day={day} />}>
        {() => (
          <>
            <View className="bg-surface px-gutter pb-1 pt-2.5">
              <SearchBox label="Search guests" placeholder="Name, phone or notes" value={text} onChangeText={setText} />
            </View>
            <FilterStrip
              label="Status"
              options={filters}
              value={filter.value}
              onChange={(name) => router.setParams({ filter: name })}
            />
            <GuestList {...found} filter={filter} isByName={isByName} onSort={setByName} selection={selection} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default GuestListScreen;
