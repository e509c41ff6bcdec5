import { mayHaveArrived } from '@karibu/rules/delivery.js';

/** A day's summary as the parts of a bar, in which `failed` leaves out what may have arrived. */
export const countsOfSummary = (summary) => ({ ...summary, failed: summary.failed - summary.unknown });

/** A send's counts as the parts of a bar. Only open failures are `failed` or `unknown`, as on Not reached. */
export const countsOfSend = ({ counts, open, stopped }) => ({
  ...counts,
  ...open,
  stopped,
  closed: counts.failed + counts.unknown - open.failed - open.unknown - stopped,
});

/** The part of `countsOfSend` that a send's guest belongs to. A bare `{status, errorCode}` is never closed. */
export function standingOf({ status, errorCode, closedBy }) {
  if (status !== 'failed') return status === 'not_sent' ? 'notSent' : status;
  if (closedBy) return closedBy === 'stopped' ? 'stopped' : 'closed';
  return mayHaveArrived({ errorCode }) ? 'unknown' : 'failed';
}
