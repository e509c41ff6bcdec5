import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '@karibu/rules/amount.js';
import { CONTRIBUTION_KINDS, contributionSchema, needsAmount } from '@karibu/rules/contribution.js';
import { dayName } from '@karibu/rules/spoken-time.js';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/Chips';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { useSaveContribution } from '@/hooks/contributions/useContributions';
import { useGuests } from '@/hooks/guests/useGuests';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath, goBack } from '@/lib/shell/routes';
import { languageOf } from '@/lib/words';
import { ContributorField } from './ContributorField';
import { CurrencyField } from './CurrencyField';
import { DeleteContributionButton } from './DeleteContributionButton';
import { KIND_ICONS, kindInWords } from './kinds';
import { PledgeBalance } from './PledgeBalance';
import { PledgeField } from './PledgeField';

const typedValues = ({
  kind = 'cash',
  guestId = null,
  contributorName = '',
  amount,
  currency,
  note = '',
  pledgeId = null,
}) => ({
  kind,
  guestId,
  contributorName,
  amount: amount ? formatAmount(amount, currency) : '',
  currency,
  note,
  pledgeId,
});

/** The screen that edits `entry`, or else adds one with the values of `start`. `entries` are all of the day's. */
export const ContributionForm = ({ entry, start, entries }) => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const list = dayPath(day, 'contributions');
  const { mutateAsync } = useSaveContribution(day.id);
  const form = useSaveForm({
    schema: contributionSchema,
    [entry ? 'stored' : 'defaultValues']: typedValues(entry ?? { currency: event.currency, ...start }),
    save: (fields) => mutateAsync({ id: entry?.id, ...fields }),
    onSaved: () => {
      goBack(list);
      toast(t('contributions.form.saved'));
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const others = entries.filter(({ id }) => id !== entry?.id);

  return (
    <FormScreen
      form={form}
      saveLabel={t('common.save')}
      title={t(entry || form.savedId ? 'contributions.edit' : 'contributions.add')}
      subtitle={dayName(day, languageOf(t))}
      back={list}
    >
      {entry?.balance && (
        <Card>
          <PledgeBalance pledge={entry} day={day} />
        </Card>
      )}
      <ContributorField form={form} guests={useGuests(day.id).data} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('contributions.form.kind')}
        options={CONTRIBUTION_KINDS.map((value) => ({ value, label: kindInWords(value, t), icon: KIND_ICONS[value] }))}
      />
      <PledgeField control={control} entries={others} suggests={!entry && !start?.pledgeId} />
      <TextField
        control={control}
        name="amount"
        label={t(needsAmount(kind) ? 'contributions.form.amount' : 'contributions.form.optionalAmount')}
        inputMode="decimal"
      />
      <CurrencyField control={control} event={event} />
      <TextField
        control={control}
        name="note"
        label={t('contributions.form.note')}
        placeholder={kind === 'item' ? t('contributions.form.whatWasGiven') : undefined}
        multiline
      />
      {entry && <DeleteContributionButton entry={entry} />}
    </FormScreen>
  );
};
