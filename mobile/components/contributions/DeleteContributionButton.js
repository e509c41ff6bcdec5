import { formatMoney } from '@karibu/rules/amount.js';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useDeleteContribution } from '@/hooks/contributions/useContributions';
import { KINDS } from './kinds';

export const DeleteContributionButton = ({ entry }) => {
  const { mutateAsync } = useDeleteContribution(entry);
  const { kind, amount, currency, contributorName } = entry;
  const worth = amount ? ` of ${formatMoney(amount, currency)}` : '';
  return (
    <ConfirmButton
      label="Delete contribution"
      icon="trash-outline"
      destructive
      title="Delete this contribution?"
      message={`${KINDS[kind].label}${worth} from ${contributorName} is deleted for good.`}
      onConfirm={() => mutateAsync().then(() => toast('Contribution deleted'))}
    />
  );
};
