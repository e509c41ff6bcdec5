import { useState } from 'react';
import { Keyboard, ScrollView, Text, View } from 'react-native';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { SearchBox } from '@/components/ui/SearchBox';
import { formatCount } from '@/lib/words';

// Nobody scrolls far with a queue waiting; another letter is quicker.
const MOST_ROWS = 15;

const Hint = ({ children }) => <Text className="py-4 text-center text-base text-label">{children}</Text>;

const Arrival = ({ checkedInCount, partySize }) =>
  checkedInCount < partySize ? (
    <Pill tone="warn" icon="people" label={`${checkedInCount} of ${partySize} in`} />
  ) : (
    <Pill tone="good" icon="checkmark" label="In" />
  );

const Matches = ({ day, query, onPick }) => {
  if (day.phase !== 'ready') return <Hint>Names can be searched once the guest list is on this phone.</Hint>;
  if (day.counts.guests === 0) return <Hint>This day has no guests yet. Ask the host to add them.</Hint>;
  if (query.trim() === '') return <Hint>Type the start of any of their names, in any order.</Hint>;

  const { ids } = day.search(query);
  if (ids.length === 0)
    return <Hint>Nobody by that name on this list. Try fewer letters, or another of their names.</Hint>;
  const guests = ids.slice(0, MOST_ROWS).map(day.byId);
  return (
    <>
      <RowGroup>
        {guests.map((guest) => (
          <ListRow
            key={guest.id}
            title={guest.name}
            subtitle={`Party of ${guest.partySize}`}
            right={guest.checkedInAt && <Arrival {...guest} />}
            onPress={() => onPick(guest.id)}
          />
        ))}
      </RowGroup>
      {ids.length > MOST_ROWS && <Hint>{formatCount(ids.length - MOST_ROWS)} more. Type more of the name.</Hint>}
    </>
  );
};

export const NamePanel = ({ day, onPick, onStart }) => {
  const [query, setQuery] = useState('');

  function change(text) {
    setQuery(text);
    onStart();
  }

  function pick(guestId) {
    Keyboard.dismiss();
    onPick(guestId);
  }

  return (
    <>
      <View className="border-b border-hairline bg-surface px-gutter py-2.5">
        <SearchBox
          label="Search by name"
          value={query}
          onChangeText={change}
          onFocus={onStart}
          autoFocus
          selectTextOnFocus
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-gutter">
        <Matches day={day} query={query} onPick={pick} />
      </ScrollView>
    </>
  );
};
