// The database refuses the same things. These checks say which field is at fault, and why.
import { needsAmount } from '../../rules/contribution.js';
import { phrase } from '../../rules/phrase.js';
import { invalid } from '../refusal.js';

/** Refuses an `entry` that names a `pledgeId` which it cannot pay. */
export async function checkPaysPledge(tx, { id, dayId, kind, currency, pledgeId }) {
  if (!pledgeId) return;
  if (!needsAmount(kind)) throw invalid('server.contributions.onlyMoneyPays', 'pledgeId');
  const pledge = await tx.row(
    "select amount, currency from contributions where id = $1 and day_id = $2 and kind = 'pledge'",
    [pledgeId, dayId],
  );
  if (!pledge || pledgeId === id) throw invalid('server.contributions.noSuchPledge', 'pledgeId');
  if (pledge.amount === null) throw invalid('server.contributions.pledgeHasNoAmount', 'pledgeId');
  if (pledge.currency !== currency) {
    throw invalid(phrase('server.contributions.otherCurrency', { currency: pledge.currency }), 'pledgeId');
  }
}

/** Refuses a change that would leave the payments of `stored` on something that cannot be paid. */
export function checkKeepsPayments(stored, changed) {
  if (!Number(stored.paid)) return;
  if (changed.kind !== 'pledge') throw invalid('server.contributions.paid.kind', 'kind');
  if (changed.amount === null) throw invalid('server.contributions.paid.amount', 'amount');
  if (changed.currency !== stored.currency) throw invalid('server.contributions.paid.currency', 'currency');
}
