import { createNearSearch } from '@karibu/rules/name-search.js';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FilterStrip } from '@/components/ui/FilterStrip';
import { List } from '@/components/ui/List';
import { SearchBox } from '@/components/ui/SearchBox';
import { toast } from '@/components/ui/Toast';
import { useSummary } from '@/hooks/days/useDays';
import { useUndoWalkIn } from '@/hooks/door-hosts/useDoorLog';
import { useVenueWording } from '@/hooks/door-hosts/useVenueWording';
import { LOG_FILTERS, peopleUnder, readLog } from '@/lib/door-hosts/door-log';
import { dayPath } from '@/lib/shell/routes';
import { DoorLogRow } from './DoorLogRow';
import { GateAlarmsRow } from './GateAlarms';
import { GatesCard } from './GatesCard';
import { HeadCounts } from './HeadCounts';

/** The lines whose name `query` finds, in the log's order → `{lines, isNear}`. */
function useFoundLines(log, query) {
  const all = useMemo(() => readLog(log), [log]);
  const search = useMemo(() => createNearSearch(all), [all]);
  return useMemo(() => {
    const { found, isNear } = search(query);
    const isFound = new Set(found);
    return { lines: all.filter((line) => isFound.has(line)), isNear };
  }, [all, search, query]);
}

const UndoWalkInSheet = ({ day, line, onClose }) => {
  const { t } = useTranslation();
  const undo = useUndoWalkIn(day.id);
  return (
    <ConfirmSheet
      open
      title={t('doorHosts.log.undo.title')}
      message={t('doorHosts.log.undo.message', { name: line.name, count: line.count })}
      confirmLabel={t('doorHosts.log.undo.confirm')}
      onConfirm={() => undo.mutateAsync(line.walkInId).then(() => toast(t('doorHosts.log.undo.done')))}
      onClose={onClose}
    />
  );
};

const Totals = ({ day }) => {
  const summary = useSummary(day.id).data;
  return (
    <View className="gap-2 px-gutter py-2.5">
      {summary && <HeadCounts summary={summary} />}
      <GateAlarmsRow day={day} />
    </View>
  );
};

/** The door log with its search and tabs. Unnarrowed, it has the totals and any alarm above it, and the gates below. */
export const DoorLogEntries = ({ day, log }) => {
  const wording = useVenueWording();
  const { t } = wording;
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(LOG_FILTERS[0]);
  const [toUndo, setToUndo] = useState(null);
  const query = useDeferredValue(text.trim());
  const { lines, isNear } = useFoundLines(log, query);

  function pressOf(line) {
    if (line.guestId) return () => router.push(dayPath(day, 'guests', line.guestId));
    return line.isUndone || line.action === 'undone' ? undefined : () => setToUndo(line);
  }

  const isWhole = !query && filter.value === 'all';
  const note = isNear ? t('door.name.nearest') : filter.value !== 'all' && t(`doorHosts.log.notes.${filter.value}`);
  const header = note ? <Text className="p-gutter text-sm text-label">{note}</Text> : null;
  const gates = (
    <View className="p-gutter">
      <GatesCard day={day} />
    </View>
  );
  return (
    <>
      <View className="bg-surface px-gutter pb-1 pt-2.5">
        <SearchBox
          label={t('doorHosts.log.search')}
          placeholder={t('door.name.search')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <FilterStrip
        label={t('doorHosts.log.show')}
        options={LOG_FILTERS.map((option) => ({
          ...option,
          label: t(`doorHosts.log.tabs.${option.value}`),
          count: peopleUnder(option, lines),
        }))}
        value={filter.value}
        onChange={(chosen) => setFilter(LOG_FILTERS.find(({ value }) => value === chosen))}
      />
      <List
        key={`${filter.value} ${query}`}
        data={lines.filter(filter.fits)}
        ListHeaderComponent={isWhole ? <Totals day={day} /> : header}
        ListFooterComponent={isWhole ? gates : null}
        empty={query ? t('doorHosts.log.noName', { name: query }) : t('doorHosts.log.none')}
        renderItem={({ item }) => <DoorLogRow line={item} wording={wording} onPress={pressOf(item)} />}
      />
      {toUndo && <UndoWalkInSheet day={day} line={toUndo} onClose={() => setToUndo(null)} />}
    </>
  );
};
