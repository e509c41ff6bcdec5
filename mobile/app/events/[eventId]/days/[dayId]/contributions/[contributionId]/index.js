import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ContributionForm } from '@/components/contributions/ContributionForm';
import { RowGuard } from '@/components/shell/RowGuard';
import { useContributions } from '@/hooks/contributions/useContributions';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';

const EditContributionScreen = () => {
  const { t } = useTranslation();
  const { day } = useWorkspace();
  const { contributionId } = useLocalSearchParams();
  const query = useContributions(day.id);
  return (
    <RowGuard query={query} id={contributionId} title={t('contributions.edit')} list={dayPath(day, 'contributions')}>
      {(entry) => <ContributionForm entry={entry} entries={query.data} />}
    </RowGuard>
  );
};

export default EditContributionScreen;
