import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { dayPath } from '@/lib/shell/routes';
import { cardsAndPeople } from '@/lib/words';
import { GuestRow } from './GuestRow';

const openGuest = (guest) => router.push(dayPath({ id: guest.dayId, eventId: guest.eventId }, 'guests', guest.id));

const Heading = ({ shown, isNear, isByName, onSort }) => {
  const { t } = useTranslation();
  return (
    <View className="border-b border-hairline">
      {isNear && (
        <View className="px-gutter pt-2.5">
          <Notice tone="warn">{t('guests.search.near')}</Notice>
        </View>
      )}
      <View className="flex-row items-center pl-gutter pr-1">
        <Text className="flex-1 text-sm font-semibold text-label">{cardsAndPeople(shown, t)}</Text>
        <Button
          small
          variant="quiet"
          icon="swap-vertical"
          label={isByName ? t('guests.sort.asAdded') : t('guests.sort.byName')}
          onPress={() => onSort(!isByName)}
        />
      </View>
    </View>
  );
};

/** The guests `shown` for a `query`, a `tab` and a `narrowing`, under their totals. A new view of them starts at the top. */
export const GuestList = ({ query, tab, narrowing, selection: { ids, toggle }, ...view }) => {
  const { t } = useTranslation();
  const { shown, isByName } = view;
  const list = useRef(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, tab, narrowing, isByName]);

  if (shown.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="search"
          title={t('guests.search.nobody')}
          message={query === '' ? t('guests.search.tryFilter') : t('guests.search.tryLetters')}
        />
      </ScrollBody>
    );
  }
  return (
    <List
      ItemSeparatorComponent={null}
      ListHeaderComponent={<Heading {...view} />}
      ref={list}
      data={shown}
      renderItem={({ item }) => (
        <GuestRow
          guest={item}
          selected={ids?.has(item.id)}
          showsNotes={query !== '' || 'notes' in narrowing}
          onPress={ids ? toggle : openGuest}
        />
      )}
    />
  );
};
