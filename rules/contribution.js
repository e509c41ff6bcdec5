import { z } from 'zod';
import { readAmount } from './amount.js';
import { id, line, paragraph } from './fields.js';
import { LIMITS } from './limits.js';
import { phrase } from './phrase.js';
import { currencyCode } from './schemas.js';

export const CONTRIBUTION_KINDS = ['cash', 'mobile_money', 'item', 'pledge'];

const NOT_AN_AMOUNT = 'rules.money.notNumberOrText';

/** Money that has come in has an amount; an item or a pledge may have none. */
export const needsAmount = (kind) => kind === 'cash' || kind === 'mobile_money';

/** An entry whose amount is still as given, since reading it takes the currency. */
export const typedContributionSchema = z.object({
  kind: z.enum(CONTRIBUTION_KINDS, phrase('rules.money.kind', { kinds: CONTRIBUTION_KINDS.join(', ') })),
  guestId: id.nullish(),
  contributorName: line('rules.fields.names.name', LIMITS.name).optional(),
  amount: z.union([z.number(NOT_AN_AMOUNT), z.string(NOT_AN_AMOUNT)], NOT_AN_AMOUNT).nullish(),
  currency: currencyCode.optional(),
  note: paragraph('rules.money.note', LIMITS.notes).optional(),
  pledgeId: id.nullish(),
});

function amountOf({ kind, amount, currency }) {
  if (String(amount ?? '').trim() === '') return needsAmount(kind) ? { error: 'rules.money.needed' } : { amount: null };
  const read = readAmount(amount, currency);
  if (read.amount !== '0') return read;
  return { error: needsAmount(kind) ? 'rules.money.zero' : 'rules.money.zeroOrEmpty' };
}

/** A whole entry with its currency → the same, with the amount as an exact decimal string or null. */
export const contributionSchema = typedContributionSchema
  .extend({ currency: currencyCode })
  .transform((entry, context) => {
    const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
    const { amount, error } = amountOf(entry);
    if (error) refuse('amount', error);
    if (!entry.guestId && !entry.contributorName) refuse('contributorName', 'rules.money.noGiver');
    return { ...entry, amount };
  });
