import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createSearch } from '@karibu/rules/name-search.js';
import { List } from '@/components/ui/List';
import { Divider } from '@/components/ui/ListRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { ContributionRow } from './ContributionRow';
import { ContributionTotals } from './ContributionTotals';
import { kindInWords } from './kinds';

const searchable = (entry, t) => ({
  entry,
  name: entry.contributorName,
  notes: `${kindInWords(entry.kind, t)} ${entry.note}`,
});

/** The day's `entries` under their totals, or those that a search by name, kind or note finds. */
export const ContributionList = ({ event, day, entries }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useMemo(() => createSearch(entries.map((entry) => searchable(entry, t))), [entries, t]);
  const isSearching = query.trim() !== '';
  return (
    <>
      <View className="border-b border-hairline bg-surface px-gutter py-2">
        <SearchBox label={t('contributions.search')} value={query} onChangeText={setQuery} />
      </View>
      <List
        data={isSearching ? search(query).map(({ entry }) => entry) : entries}
        empty={t('common.nothingMatches')}
        ListHeaderComponent={
          isSearching ? null : (
            <View className="border-b border-hairline p-gutter">
              <ContributionTotals day={day} entries={entries} />
            </View>
          )
        }
        ListFooterComponent={Divider}
        renderItem={({ item }) => <ContributionRow entry={item} event={event} />}
      />
    </>
  );
};
