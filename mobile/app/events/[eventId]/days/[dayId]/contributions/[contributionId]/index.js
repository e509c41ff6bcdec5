import { useLocalSearchParams } from 'expo-router';
import { ContributionForm } from '@/components/contributions/ContributionForm';
import { RowGate } from '@/components/shell/RowGate';
import { useContributions } from '@/hooks/useContributions';
import { useWorkspace } from '@/hooks/useWorkspace';
import { dayPath } from '@/lib/routes';

const EditContributionScreen = () => {
  const { day } = useWorkspace();
  const { contributionId } = useLocalSearchParams();
  const query = useContributions(day.id);
  return (
    <RowGate query={query} id={contributionId} title="Edit contribution" list={dayPath(day, 'contributions')}>
      {(entry) => <ContributionForm entry={entry} />}
    </RowGate>
  );
};

export default EditContributionScreen;
