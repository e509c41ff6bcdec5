import { TROUBLES } from '@karibu/rules/delivery.js';
import { readyMade } from './wording';

export const TROUBLE_NAMES = {
  failed: 'Failed',
  unknown: 'May have arrived',
  needs_invitation: 'Needs an invitation',
  no_report: 'No report after an hour',
};

export const REMEDY_NAMES = { resend: 'Resend', invite: 'Invite', remind: 'Remind' };

const REASONS = {
  not_sent: 'Their number or card has changed, and the new card has not been sent.',
  sent: 'Sent, but the phone has not confirmed. It may be off or out of range.',
  queued: 'Still waiting at the SMS gateway. It goes by itself when the link is back.',
};

export const reasonFor = ({ status, error, hasNewCard }) =>
  error ? `${error} ${hasNewCard ? REASONS.not_sent : ''}`.trim() : REASONS[status];

/** The server's failures as one list: each send, and under it a heading and the guests of each trouble. */
export const linesOf = (failures) =>
  failures.flatMap(({ send, guests }) => [
    ...(send ? [{ type: 'send', id: send.id, send }] : []),
    ...TROUBLES.flatMap((trouble) => {
      const rows = guests.filter((row) => row.trouble === trouble);
      const lines = rows.map((row) => ({ type: 'guest', id: `${row.sendId} ${row.guestId}`, row }));
      return rows.length > 0 ? [{ type: 'trouble', id: `${send?.id} ${trouble}`, send, rows }, ...lines] : [];
    }),
  ]);

/** The `SendSheet` request for the remedy that the server gave a row. */
export function requestFor({ remedy, sendId, kind }, guestIds, event) {
  if (remedy === 'resend') return { resend: { id: sendId, kind }, guestIds };
  return { order: readyMade(remedy === 'invite' ? 'invite' : 'reminder', event, guestIds) };
}
