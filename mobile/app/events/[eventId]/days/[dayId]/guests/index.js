import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddGuestsBar, NoGuests } from '@/components/guests/AddGuests';
import { ChosenFilters, FilterButton, GuestTabs } from '@/components/guests/GuestFilters';
import { GuestList } from '@/components/guests/GuestList';
import { SelectionBar } from '@/components/guests/SelectionBar';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDoorReady } from '@/hooks/door-hosts/useDoorReady';
import { useDayName } from '@/hooks/days/useDayName';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useFoundGuests } from '@/hooks/guests/useFoundGuests';
import { useGuests } from '@/hooks/guests/useGuests';
import { useSelecting } from '@/hooks/guests/useGuestSelection';
import { viewOf } from '@/lib/guests/guest-filters';

const NOT_LOADED = [];

const GuestListScreen = () => {
  const { t } = useTranslation();
  const { day } = useWorkspace();
  const dayName = useDayName(day);
  const guests = useGuests(day.id);
  useDoorReady(day.id, guests.data);
  const { tab, narrowing: linked } = viewOf(useLocalSearchParams().filter);
  // Not in the address, since a line of the notes would then stay in the browser's history.
  const [narrowing, setNarrowing] = useState(linked);
  const [text, setText] = useState('');
  const [isByName, setByName] = useState(false);
  const all = guests.data ?? NOT_LOADED;
  const { tabs, ...found } = useFoundGuests(all, { text, narrowing, isByName });
  const shown = tabs[tab];
  const selection = useSelecting(day.id);

  const hasGuests = all.length > 0;
  const { action, bar } = selection.ids
    ? {
        action: { label: t('common.done'), onPress: selection.stop },
        bar: <SelectionBar guests={all} shown={shown} selection={selection} />,
      }
    : { action: { label: t('guests.select.start'), onPress: selection.start }, bar: <AddGuestsBar day={day} /> };

  return (
    <Screen
      title={t('guests.title')}
      subtitle={dayName}
      query={guests}
      scroll={!hasGuests}
      actions={hasGuests && <Button variant="quiet" {...action} />}
      footer={hasGuests && bar}
    >
      <QueryState query={guests} empty={<NoGuests day={day} />}>
        {() => (
          <>
            <View className="flex-row items-center gap-2 bg-surface px-gutter pb-1 pt-2.5">
              <View className="flex-1">
                <SearchBox
                  label={t('guests.search.label')}
                  placeholder={t('guests.search.placeholder')}
                  value={text}
                  onChangeText={setText}
                />
              </View>
              <FilterButton guests={all} count={shown.length} narrowing={narrowing} onChange={setNarrowing} />
            </View>
            <ChosenFilters narrowing={narrowing} onChange={setNarrowing} />
            <GuestTabs tabs={tabs} value={tab} onChange={(filter) => router.setParams({ filter })} />
            <GuestList {...found} {...{ shown, tab, narrowing, isByName, selection }} onSort={setByName} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default GuestListScreen;
