import { currencies } from 'countries-list/currencies';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { formatAmount } from '@karibu/rules/amount.js';
import { CONTRIBUTION_KINDS, contributionSchema, needsAmount } from '@karibu/rules/contribution.js';
import { ChoiceField } from '@/components/ui/Chips';
import { FormScreen } from '@/components/ui/FormScreen';
import { Picker } from '@/components/ui/Picker';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { useSaveContribution } from '@/hooks/contributions/useContributions';
import { useGuests } from '@/hooks/guests/useGuests';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath, goBack } from '@/lib/shell/routes';
import { ContributorField } from './ContributorField';
import { DeleteContributionButton } from './DeleteContributionButton';
import { KINDS } from './kinds';

const KIND_OPTIONS = CONTRIBUTION_KINDS.map((value) => ({ value, ...KINDS[value] }));
const OFTEN_GIVEN = ['TZS', 'KES', 'UGX', 'USD', 'EUR', 'GBP'];

const currencyOptions = (...own) =>
  [...new Set([...own, ...OFTEN_GIVEN, ...Object.keys(currencies)])].map((code) => ({
    value: code,
    label: currencies[code]?.name ?? code,
    detail: code,
  }));

const typedValues = ({ kind = 'cash', guestId = null, contributorName = '', amount, currency, note = '' }) => ({
  kind,
  guestId,
  contributorName,
  amount: amount ? formatAmount(amount, currency) : '',
  currency,
  note,
});

/** The screen that edits `entry`, or adds one when there is none. */
export const ContributionForm = ({ entry }) => {
  const { event, day } = useWorkspace();
  const list = dayPath(day, 'contributions');
  const { mutateAsync } = useSaveContribution(day.id);
  const form = useSaveForm({
    schema: contributionSchema,
    [entry ? 'stored' : 'defaultValues']: typedValues(entry ?? { currency: event.currency }),
    save: (fields) => mutateAsync({ ...fields, id: entry?.id }),
    onSaved: () => {
      goBack(list);
      toast('Contribution saved');
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { field: currency } = useController({ control, name: 'currency' });
  const currencyChoices = useMemo(() => currencyOptions(event.currency, currency.value), [event, currency.value]);

  return (
    <FormScreen
      form={form}
      saveLabel="Save"
      title={entry ? 'Edit contribution' : 'Add contribution'}
      subtitle={day.label}
      back={list}
    >
      <ContributorField form={form} guests={useGuests(day.id).data} />
      <ChoiceField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <TextField
        control={control}
        name="amount"
        label={needsAmount(kind) ? 'Amount' : 'Amount (optional)'}
        inputMode="decimal"
      />
      <Picker
        label="Currency"
        hint={currency.value !== event.currency && `Only amounts in ${event.currency} count towards the total.`}
        options={currencyChoices}
        describe={({ value, label }) => `${value} · ${label}`}
        value={currency.value}
        onChange={currency.onChange}
      />
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder={kind === 'item' ? 'What was given' : undefined}
        multiline
      />
      {entry && <DeleteContributionButton entry={entry} />}
    </FormScreen>
  );
};
