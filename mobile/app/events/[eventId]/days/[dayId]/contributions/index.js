import { router } from 'expo-router';
import { View } from 'react-native';
import { ContributionRow } from '@/components/contributions/ContributionRow';
import { ContributionTotals } from '@/components/contributions/ContributionTotals';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Divider } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useContributions } from '@/hooks/contributions/useContributions';
import { useSummary } from '@/hooks/days/useDays';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';

const ContributionsScreen = () => {
  const { event, day } = useWorkspace();
  const query = useContributions(day.id);
  const totals = useSummary(day.id).data?.contributions;
  const open = (page) => router.push(dayPath(day, 'contributions', page));
  const add = <Button label="Add contribution" icon="add" onPress={() => open('new')} />;
  const empty = (
    <EmptyState
      icon="gift-outline"
      title="No contributions yet"
      message="Record cash, mobile money, items and pledges as they come in."
    >
      {add}
    </EmptyState>
  );

  return (
    <Screen
      title="Contributions"
      subtitle={day.label}
      query={query}
      scroll={!query.data?.length}
      footer={query.data?.length > 0 && add}
    >
      <QueryState query={query} empty={empty}>
        {(entries) => (
          <List
            data={entries}
            ListHeaderComponent={
              <View className="border-b border-hairline p-gutter">
                <ContributionTotals totals={totals} entries={entries} />
              </View>
            }
            ListFooterComponent={Divider}
            renderItem={({ item }) => (
              <ContributionRow entry={item} timeZone={event.timeZone} onPress={() => open(item.id)} />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default ContributionsScreen;
