import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createSearch } from '@karibu/rules/name-search.js';
import { List } from '@/components/ui/List';
import { SearchBox } from '@/components/ui/SearchBox';
import { ContactRow } from './ContactRow';
import { ContactSheet } from './ContactSheet';

/** Searches and ticks `choices`. `chosen` maps a contact's id to its guest, and `onChange` gets the next such map. */
export const ContactList = ({ choices, chosen, onChange }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [asking, setAsking] = useState(null);
  const search = useMemo(() => createSearch(choices), [choices]);
  const choose = (id, { name, phone }) => onChange(new Map(chosen).set(id, { name, phone }));

  function toggle(choice) {
    if (chosen.has(choice.id)) onChange(new Map([...chosen].filter(([id]) => id !== choice.id)));
    else if (choice.isComplete) choose(choice.id, choice);
    else setAsking(choice);
  }

  return (
    <>
      <View className="border-b border-hairline bg-surface px-gutter py-2">
        <SearchBox label={t('contacts.search')} value={query} onChangeText={setQuery} />
      </View>
      <List
        data={query.trim() ? search(query) : choices}
        extraData={chosen}
        empty={t('contacts.noMatch')}
        renderItem={({ item }) => (
          <ContactRow choice={item} chosen={chosen.get(item.id)} onChange={() => toggle(item)} />
        )}
      />
      {asking && (
        <ContactSheet choice={asking} onChoose={(guest) => choose(asking.id, guest)} onClose={() => setAsking(null)} />
      )}
    </>
  );
};
