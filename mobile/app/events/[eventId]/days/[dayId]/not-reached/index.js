import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createNearSearch } from '@karibu/rules/name-search.js';
import { NotReachedList } from '@/components/messages/NotReachedList';
import { TickedTroubles } from '@/components/messages/TickedTroubles';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { useDayName } from '@/hooks/days/useDayName';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useSelecting } from '@/hooks/guests/useGuestSelection';
import { useTroubles } from '@/hooks/messages/useMessages';
import { useTroubleActions } from '@/hooks/messages/useTroubleActions';
import { dayPath } from '@/lib/shell/routes';

const NOT_LOADED = [];

// All who are shown can be marked or texted at once, so a name that is only near is not shown.
function useFound(troubles, text) {
  const search = useMemo(() => createNearSearch(troubles), [troubles]);
  const query = useDeferredValue(text);
  return useMemo(() => {
    const { found, isNear } = search(query);
    const matches = new Set(isNear ? [] : found);
    return troubles.filter((row) => matches.has(row));
  }, [troubles, search, query]);
}

const NotReachedScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const query = useTroubles(day.id);
  const troubles = query.data ?? NOT_LOADED;
  const [text, setText] = useState('');
  const shown = useFound(troubles, text);
  // Apart from the guest list's ticks, which may be waiting under this screen.
  const ticks = useSelecting(`${day.id}/not-reached`);
  const actions = useTroubleActions(day, troubles);
  const common = { event, day, ticks, actions };

  const hasAny = troubles.length > 0;
  const select = ticks.ids
    ? { label: t('common.done'), onPress: ticks.stop }
    : { label: t('notReached.select'), onPress: ticks.start };
  const empty = (
    <EmptyState icon="checkmark-done" title={t('notReached.empty.title')} message={t('notReached.empty.message')}>
      <Button
        label={t('notReached.empty.invitations')}
        variant="secondary"
        onPress={() => router.dismissTo(dayPath(day, 'invitations'))}
      />
    </EmptyState>
  );
  return (
    <Screen
      title={t('notReached.title')}
      subtitle={useDayName(day)}
      query={query}
      scroll={!hasAny}
      actions={hasAny && <Button variant="quiet" {...select} />}
      footer={hasAny && ticks.ids && <TickedTroubles {...common} troubles={troubles} shown={shown} />}
    >
      <QueryState query={query} empty={empty}>
        {() => (
          <>
            <View className="border-b border-hairline bg-surface px-gutter py-2.5">
              <SearchBox
                label={t('common.search')}
                placeholder={t('notReached.searchHint')}
                value={text}
                onChangeText={setText}
              />
            </View>
            <NotReachedList {...common} troubles={shown} />
          </>
        )}
      </QueryState>
      {actions.sheet}
    </Screen>
  );
};

export default NotReachedScreen;
