import { formatMoney } from '@karibu/rules/amount.js';
import { formatLocal } from '@karibu/rules/local-time.js';
import { countOf } from '@/lib/words';

/** In the order of a host's concern. */
export const STATUSES = ['failed', 'queued', 'sent', 'delivered'];

export const KIND_NAMES = { invite: 'invitation', reminder: 'reminder' };

export const TEMPLATE_NAMES = { invite: 'Invitation', reminder: 'Reminder', update: 'Change of plan' };

/** A failure after which the SMS may still have reached the phone. */
export const mayHaveArrived = ({ status, errorCode }) => status === 'failed' && errorCode === 'unknown';

/** A failure that can be sent again without a guest getting it twice. */
export const certainlyFailed = (message) => message.status === 'failed' && !mayHaveArrived(message);

export const batchName = ({ kind, templateId }) => TEMPLATE_NAMES[templateId] ?? TEMPLATE_NAMES[kind];

export const totalOf = (counts) => STATUSES.reduce((total, status) => total + counts[status], counts.unknown ?? 0);

/** A day's summary as a send's counts, in which `failed` leaves out what may have arrived. */
export const countsOfSummary = (summary) => ({ ...summary, failed: summary.failed - (summary.unknown ?? 0) });

/** "12 Jun, 16:30", by the clocks at the venue. */
export const momentAt = (instant, { timeZone }) => formatLocal(instant, timeZone, 'd MMM, HH:mm');

/** "300 segments · TZS 6,600", from a preview. */
export const costLine = ({ segments, cost }) =>
  [countOf(segments, 'segment'), cost && formatMoney(String(cost.amount), cost.currency)].filter(Boolean).join(' · ');

/**
 * Joins the batches of one send → `{counts, messages, resendIds}`, with failures first. A failure is `open` while
 * `notReached` still lists it: once it has been resent or the number fixed, resending it here would pay twice.
 */
export function joinBatches(batches, notReached) {
  const [{ kind }] = batches;
  const failing = new Map(
    notReached.filter((row) => row.kind === kind && row.status === 'failed').map((row) => [row.guestId, row]),
  );
  const all = batches.flatMap(({ messages }) => messages);
  const withStatus = (status) => all.filter((message) => message.status === status);
  return {
    counts: Object.fromEntries(STATUSES.map((status) => [status, withStatus(status).length])),
    messages: STATUSES.flatMap(withStatus).map((message) => ({
      ...message,
      open: message.status === 'failed' && failing.has(message.guestId),
    })),
    resendIds: all
      .filter((message) => certainlyFailed(message) && certainlyFailed(failing.get(message.guestId) ?? {}))
      .map(({ guestId }) => guestId),
  };
}
