import { certainlyFailed, mayHaveArrived } from './delivery';

// `resendKind` marks the groups that can be resent all at once, since none of their messages arrived.
const GROUPS = [
  { title: 'Invitation failed', resendKind: 'invite', holds: (row) => certainlyFailed(row) && row.kind === 'invite' },
  { title: 'Reminder failed', resendKind: 'reminder', holds: (row) => certainlyFailed(row) && row.kind === 'reminder' },
  { title: 'May have arrived', holds: mayHaveArrived },
  { title: 'No report after an hour', holds: (row) => row.status !== 'failed' },
];

/** The server's not-reached rows in groups that call for the same remedy, leaving out empty ones. */
export const groupNotReached = (rows) =>
  GROUPS.map(({ holds, ...group }) => ({ ...group, rows: rows.filter(holds) })).filter(
    (group) => group.rows.length > 0,
  );

const SILENCES = {
  sent: 'Sent, but the phone has not confirmed. It may be off or out of range.',
  queued: 'Still waiting at the SMS gateway. It goes by itself when the link is back.',
};

/** Why this row's guest has not been reached. */
export const reasonFor = (row) => row.error ?? SILENCES[row.status];

/**
 * The send that would reach this row's guest, or null while their message is still waiting to go.
 * An invitation that was sent cannot be repeated, but a reminder carries the same link and code.
 */
export function remedyFor({ guestId, name, kind, status }) {
  if (status === 'queued') return null;
  const resend = status === 'failed' || kind === 'reminder';
  return { kind: resend ? kind : 'reminder', guestIds: [guestId], name, resend };
}
