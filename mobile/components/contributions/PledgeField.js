import { useEffect, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@karibu/rules/amount.js';
import { needsAmount } from '@karibu/rules/contribution.js';
import { ChoiceChips } from '@/components/ui/Chips';
import { openPledgesOf } from '@/lib/contributions/pledges';

const NO_PLEDGE = '';

/**
 * Whether this money pays one of the pledges in `entries`. It draws nothing when the giver has none. With `suggests`,
 * it takes the giver's oldest open pledge until the user chooses for themselves.
 */
export const PledgeField = ({ control, entries, suggests }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'pledgeId' });
  const { kind, guestId, contributorName, currency } = useWatch({ control });
  const [firstId] = useState(field.value);
  const [hasChosen, setHasChosen] = useState(!suggests);

  const payable = needsAmount(kind) ? entries.filter((entry) => entry.balance && entry.currency === currency) : [];
  const open = openPledgesOf(payable, { guestId, contributorName, currency });
  const pledges = [...new Set([...open, ...payable.filter(({ id }) => id === field.value || id === firstId)])];

  // A suggestion follows what is typed, and not the list: a save whose answer was lost may have paid the pledge off.
  const typed = JSON.stringify([needsAmount(kind), guestId, contributorName, currency]);
  const suggestedFor = useRef(null);
  useEffect(() => {
    const isNewGiver = !hasChosen && suggestedFor.current !== typed;
    suggestedFor.current = typed;
    const { id = null } = (isNewGiver ? open[0] : pledges.find((pledge) => pledge.id === field.value)) ?? {};
    if (id !== field.value) field.onChange(id);
  });
  if (pledges.length === 0) return null;

  const chosen = pledges.find(({ id }) => id === field.value);
  const choose = (id) => {
    setHasChosen(true);
    field.onChange(id || null);
  };
  return (
    <ChoiceChips
      label={t('contributions.form.towards')}
      options={[
        ...pledges.map(({ id, amount }) => ({
          value: id,
          label: t('contributions.form.pledgeOf', { amount: formatMoney(amount, currency) }),
        })),
        { value: NO_PLEDGE, label: t('contributions.form.noPledge') },
      ]}
      value={field.value ?? NO_PLEDGE}
      onChange={choose}
      hint={
        chosen &&
        t('contributions.form.owes', { name: chosen.contributorName, amount: formatMoney(chosen.balance, currency) })
      }
      error={fieldState.error?.message}
    />
  );
};
