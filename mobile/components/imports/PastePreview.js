import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { countOf, formatCount, onOneLine, peopleOf } from '@/lib/words';

const LONGEST_SHOWN = 200;

const shownText = ({ text }) => onOneLine(text.slice(0, LONGEST_SHOWN));

const ITEMS = {
  heading: ({ title, note }) => (
    <View className="px-gutter pb-2 pt-4">
      <Section title={title} note={note} />
    </View>
  ),
  fault: (row) => (
    <ListRow title={shownText(row)}>
      <Text className="text-sm text-warn">
        Line {row.line}: {row.error}
      </Text>
    </ListRow>
  ),
  guest: ({ guest: { name, phone, partySize, notes } }) => (
    <ListRow title={name} subtitle={`${formatPhone(phone)} · ${peopleOf(partySize)}`}>
      {Boolean(notes) && (
        <Text numberOfLines={2} className="text-xs text-label">
          {onOneLine(notes)}
        </Text>
      )}
    </ListRow>
  ),
  aside: (row) => (
    <Text numberOfLines={1} className="bg-surface px-gutter py-2.5 text-sm text-label">
      Line {row.line}: {shownText(row)}
    </Text>
  ),
};

const section = (id, rows, type, title, note) =>
  rows.length === 0
    ? []
    : [{ id, type: 'heading', title, note }, ...(type ? rows.map((row) => ({ ...row, id: row.line, type })) : [])];

const itemsOf = ({ faults, repeats, ready, passedOver }) => [
  ...section(
    'faults',
    faults,
    'fault',
    `${countOf(faults.length, 'line')} to fix`,
    ready.length > 0 && 'You can add the others first. These will stay in the box.',
  ),
  ...section('repeats', repeats, null, `${formatCount(repeats.length)} already on this list`, 'They stay as they are.'),
  ...section('ready', ready, 'guest', `${countOf(ready.length, 'guest')} ready`),
  ...section('passed', passedOver, 'aside', 'Passed over', 'Titles, headings and totals.'),
];

/** Every row of a paste as it was read, faults first, under `children`. They wait while the reading `isOpen`. */
export const PastePreview = ({ paste: { faults, repeats, ready, passedOver }, isOpen, children }) => {
  const items = useMemo(
    () => (isOpen ? [] : itemsOf({ faults, repeats, ready, passedOver })),
    [isOpen, faults, repeats, ready, passedOver],
  );
  return (
    <List
      tabIndex={0}
      data={items}
      getItemType={({ type }) => type}
      renderItem={({ item }) => ITEMS[item.type](item)}
      ListHeaderComponent={<View className="gap-gutter p-gutter pb-1">{children}</View>}
    />
  );
};
