import { useLocalSearchParams } from 'expo-router';
import { ContributionForm } from '@/components/contributions/ContributionForm';
import { RowGuard } from '@/components/shell/RowGuard';
import { useContributions } from '@/hooks/contributions/useContributions';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';

const EditContributionScreen = () => {
  const { day } = useWorkspace();
  const { contributionId } = useLocalSearchParams();
  const query = useContributions(day.id);
  return (
    <RowGuard query={query} id={contributionId} title="Edit contribution" list={dayPath(day, 'contributions')}>
      {(entry) => <ContributionForm entry={entry} />}
    </RowGuard>
  );
};

export default EditContributionScreen;
