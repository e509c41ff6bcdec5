import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createSearch } from '@karibu/rules/name-search.js';
import { Button } from '@/components/ui/Button';
import { Chip, ChoiceChips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { FilterStrip } from '@/components/ui/FilterStrip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { GROUPS, TABS, toggled } from '@/lib/guests/guest-filters';
import { noteLines } from '@/lib/guests/note-lines';

const MOST_LINES = 6;

const nameOf = (filter, t) => t(`guests.filters.names.${filter}`);

/** `tabs` holds the guests under each. */
export const GuestTabs = ({ tabs, ...strip }) => {
  const { t } = useTranslation();
  const options = Object.entries(TABS).map(([value, icon]) => ({
    value,
    icon,
    label: nameOf(value, t),
    count: tabs[value].length,
  }));
  return <FilterStrip label={t('guests.filters.tabs')} options={options} {...strip} />;
};

/** The lines of the notes that most guests share, and a search for the others. */
const NoteChoices = ({ guests, value, onChange }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const lines = useMemo(() => noteLines(guests), [guests]);
  const search = useMemo(() => createSearch(lines), [lines]);
  if (lines.length === 0) return null;
  const found = search(text).slice(0, MOST_LINES);
  const names = found.map(({ name }) => name);
  const offered = value && !names.includes(value) ? [value, ...names] : names;
  return (
    <Field label={t('guests.filters.groups.notes')} hint={found.length === 0 && t('common.nothingMatches')}>
      {lines.length > MOST_LINES && (
        <SearchBox label={t('guests.filters.searchNotes')} value={text} onChangeText={setText} />
      )}
      <ChoiceChips options={offered.map((line) => ({ value: line, label: line }))} value={value} onChange={onChange} />
    </Field>
  );
};

/** Opens the sheet that narrows the day's `guests`. `count` is how many the list now shows. */
export const FilterButton = ({ guests, count, narrowing, onChange }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choiceIn = (group) => ({
    value: narrowing[group],
    onChange: (choice) => onChange(toggled(narrowing, group, choice)),
  });
  return (
    <>
      <IconButton
        icon="options-outline"
        color="heading"
        label={t('guests.filters.title')}
        className="border border-line"
        onPress={() => setOpen(true)}
      />
      <Sheet tall open={open} title={t('guests.filters.title')} onClose={() => setOpen(false)}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4">
          <NoteChoices guests={guests} {...choiceIn('notes')} />
          {Object.entries(GROUPS).map(([group, filters]) => (
            <ChoiceChips
              key={group}
              label={t(`guests.filters.groups.${group}`)}
              options={filters.map((value) => ({ value, label: nameOf(value, t) }))}
              {...choiceIn(group)}
            />
          ))}
        </ScrollView>
        <View className="-mt-4 flex-row gap-2.5 border-t border-hairline py-2.5">
          <Button label={t('guests.filters.clear')} variant="quiet" onPress={() => onChange({})} />
          <Button label={t('guests.filters.show', { count })} className="flex-1" onPress={() => setOpen(false)} />
        </View>
      </Sheet>
    </>
  );
};

/** What the list is narrowed to, each part of it removed by a tap. */
export const ChosenFilters = ({ narrowing, onChange }) => {
  const { t } = useTranslation();
  const chosen = Object.entries(narrowing);
  if (chosen.length === 0) return null;
  return (
    <View className="bg-surface py-1">
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 px-gutter">
        {chosen.map(([group, choice]) => {
          const name = group === 'notes' ? choice : nameOf(choice, t);
          return (
            <Chip
              key={group}
              selected
              icon="close"
              label={name}
              aria-label={t('guests.filters.remove', { name })}
              onPress={() => onChange(toggled(narrowing, group, choice))}
            />
          );
        })}
      </ScrollView>
    </View>
  );
};
