import { useTranslation } from 'react-i18next';
import { formatMoney } from '@karibu/rules/amount.js';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useDeleteContribution } from '@/hooks/contributions/useContributions';
import { kindInWords } from './kinds';

export const DeleteContributionButton = ({ entry }) => {
  const { t } = useTranslation();
  const { mutateAsync } = useDeleteContribution(entry);
  const { kind, amount, currency, contributorName, paid } = entry;
  return (
    <ConfirmButton
      label={t('contributions.delete.label')}
      icon="trash-outline"
      destructive
      title={t('contributions.delete.title')}
      subtitle={[contributorName, kindInWords(kind, t), amount && formatMoney(amount, currency)]
        .filter(Boolean)
        .join(' · ')}
      message={t('contributions.delete.message')}
      onConfirm={() => mutateAsync().then(() => toast(t('contributions.delete.done')))}
    >
      {Number(paid) > 0 && (
        <Notice tone="info">{t('contributions.delete.paymentsStay', { amount: formatMoney(paid, currency) })}</Notice>
      )}
    </ConfirmButton>
  );
};
