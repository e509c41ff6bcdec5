import { createNearSearch } from '@karibu/rules/name-search.js';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { Text, View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FilterStrip } from '@/components/ui/FilterStrip';
import { List } from '@/components/ui/List';
import { SearchBox } from '@/components/ui/SearchBox';
import { toast } from '@/components/ui/Toast';
import { useUndoWalkIn } from '@/hooks/door-hosts/useDoorLog';
import { usePlace } from '@/hooks/door-hosts/usePlace';
import { dayPath } from '@/lib/shell/routes';
import { peopleOf } from '@/lib/words';
import { DoorLogRow } from './DoorLogRow';
import { DoorTotals } from './DoorTotals';
import { GatesCard } from './GatesCard';

const FILTERS = [
  { value: 'all', label: 'All', icon: 'list-outline', fits: () => true },
  {
    value: 'duplicate',
    label: 'Duplicates',
    icon: 'copy-outline',
    fits: ({ action }) => action === 'duplicate',
    note: 'A duplicate is a card that was shown again. It may have been forwarded: open the guest to replace it.',
  },
  {
    value: 'refused',
    label: 'Refused',
    icon: 'close-circle-outline',
    fits: ({ action }) => action === 'refused',
    note: 'Nobody was counted for these. If they did go in, open the guest and check them in.',
  },
  {
    value: 'walk_in',
    label: 'No card',
    icon: 'walk-outline',
    fits: ({ walkInId }) => Boolean(walkInId),
    note: 'People whom a host admitted without a card. Tap a line to undo it.',
  },
];

/** The lines whose name `query` finds, in the log's order → `{entries, isNear}`. */
function useFoundEntries(log, query) {
  const search = useMemo(() => createNearSearch(log), [log]);
  return useMemo(() => {
    const { found, isNear } = search(query);
    const isFound = new Set(found);
    return { entries: log.filter((entry) => isFound.has(entry)), isNear };
  }, [log, search, query]);
}

const UndoWalkInSheet = ({ day, entry, onClose }) => {
  const undo = useUndoWalkIn(day.id);
  return (
    <ConfirmSheet
      open
      title="Undo this admission?"
      message={`${entry.name} (${peopleOf(entry.count)}) will no longer count as inside.`}
      confirmLabel="Undo admission"
      onConfirm={() => undo.mutateAsync(entry.walkInId).then(() => toast('Admission undone'))}
      onClose={onClose}
    />
  );
};

/** The door log with its search and filters. Unnarrowed, it is headed by the totals and the gates. */
export const DoorLogEntries = ({ day, log }) => {
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(FILTERS[0]);
  const [toUndo, setToUndo] = useState(null);
  const query = useDeferredValue(text.trim());
  const { entries, isNear } = useFoundEntries(log, query);
  const place = usePlace();

  function pressOf(entry) {
    if (entry.guestId) return () => router.push(dayPath(day, 'guests', entry.guestId));
    const isUndone = log.some(({ walkInId, action }) => walkInId === entry.walkInId && action === 'undone');
    return isUndone ? undefined : () => setToUndo(entry);
  }

  const note = isNear ? 'No exact match. The nearest names:' : filter.note;
  const overview = !query && (
    <View className="gap-gutter p-gutter">
      <DoorTotals day={day} />
      <GatesCard day={day} />
    </View>
  );
  return (
    <>
      <View className="bg-surface px-gutter pb-1 pt-2.5">
        <SearchBox label="Search the door log" placeholder="Search by name" value={text} onChangeText={setText} />
      </View>
      <FilterStrip
        label="Show"
        options={FILTERS.map((option) => ({ ...option, count: entries.filter(option.fits).length }))}
        value={filter.value}
        onChange={(chosen) => setFilter(FILTERS.find(({ value }) => value === chosen))}
      />
      <List
        key={`${filter.value} ${query}`}
        data={entries.filter(filter.fits)}
        ListHeaderComponent={note ? <Text className="p-gutter text-sm text-label">{note}</Text> : overview || null}
        empty={query ? `No line here has the name “${query}”.` : 'None so far.'}
        renderItem={({ item }) => <DoorLogRow entry={item} place={place} onPress={pressOf(item)} />}
      />
      {toUndo && <UndoWalkInSheet day={day} entry={toUndo} onClose={() => setToUndo(null)} />}
    </>
  );
};
