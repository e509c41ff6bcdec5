import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { dayName } from '@karibu/rules/spoken-time.js';
import { ContributionList } from '@/components/contributions/ContributionList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useContributions } from '@/hooks/contributions/useContributions';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';
import { languageOf } from '@/lib/words';

const ContributionsScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const query = useContributions(day.id);
  const add = (
    <Button
      label={t('contributions.add')}
      icon="add"
      onPress={() => router.push(dayPath(day, 'contributions', 'new'))}
    />
  );
  const empty = (
    <EmptyState icon="gift-outline" title={t('contributions.none.title')} message={t('contributions.none.message')}>
      {add}
    </EmptyState>
  );

  return (
    <Screen
      title={t('contributions.title')}
      subtitle={dayName(day, languageOf(t))}
      query={query}
      scroll={!query.data?.length}
      footer={query.data?.length > 0 && add}
    >
      <QueryState query={query} empty={empty}>
        {(entries) => <ContributionList event={event} day={day} entries={entries} />}
      </QueryState>
    </Screen>
  );
};

export default ContributionsScreen;
