// Guests' troubles as the rows of Not reached.
import { TROUBLES } from '../../rules/delivery.js';
import { remedyFor } from '../../rules/remedies.js';
import { cardLinkOf } from '../card-link.js';
import { joinAsJsonArray } from '../db/queries.js';
import { mapInTurns } from '../in-turns.js';
import { WAS_CORRECTED } from '../standing/scene.js';
import { fetchStandings } from '../standing/standings.js';
import { countLeftOut } from './corrections.js';
import { deliveryOf } from './delivery.js';
import { fetchSends } from './sends.js';

const NOT_SENT = { status: 'not_sent', error: null, errorCode: null, failure: null };

const kindOf = ({ trouble, message }) => message?.send.kind ?? (trouble === 'outdated' ? 'reminder' : 'invite');
const isSilence = ({ trouble }) => Number(trouble === 'no_report');

const rankOf = ({ trouble }) => TROUBLES.indexOf(trouble);
const mostPressingFirst = (a, b) =>
  rankOf(a) - rankOf(b) || kindOf(a).localeCompare(kindOf(b)) || b.message.position - a.message.position;

function rowOf(open, guest, { scene, settings, t }) {
  const { trouble, message } = open;
  const source = message ?? (trouble === 'needs_invitation' ? guest.lastInvitation : undefined);
  return {
    guestId: guest.id,
    name: guest.name,
    phone: guest.phone,
    notes: guest.notes,
    cardUrl: cardLinkOf(guest, settings),
    doorCode: guest.doorCode,
    partySize: guest.partySize,
    optedOutAt: guest.optedOutAt,
    hasNewCard: guest.hasNewCard,
    outdated: guest.outdated,
    invitationSendId: guest.lastInvitation?.send.id ?? null,
    trouble,
    kind: kindOf(open),
    sendId: source?.send.id ?? null,
    at: source ? new Date(source.at).toISOString() : null,
    ...(message ? deliveryOf(message, t) : NOT_SENT),
    ...remedyFor(open, guest, scene),
  };
}

const silencesLast = (rows) => rows.sort((a, b) => isSilence(a) - isSilence(b));

/** Each guest who is not reached, by their most pressing trouble. An invitation for a card that has ended reads as not sent. */
export function listNotReached({ scene, guests }, settings, t) {
  const rows = guests
    .filter(({ troubles }) => troubles.length > 0)
    .map((guest) => rowOf(guest.troubles.toSorted(mostPressingFirst)[0], guest, { scene, settings, t }))
    .map((row) => (row.kind === 'invite' && row.hasNewCard ? { ...row, ...NOT_SENT } : row));
  return silencesLast(rows);
}

/** Reads a day's troubles, or one guest's → a function that gives them as the bytes of JSON, with no database. */
export async function fetchFailures(tx, dayId, settings, t, guestId) {
  const { scene, judge } = await fetchStandings(tx, dayId, settings, {
    guestIds: guestId && [guestId],
    columns: 'all',
  });
  const sends = await fetchSends(tx, dayId, settings, {
    skippedOf: `s.state = 'cancelled' or ${WAS_CORRECTED}`,
  });

  return async () => {
    const guests = await judge();
    const groups = new Map();
    for (const guest of guests) {
      for (const open of guest.troubles) {
        const sendId = open.message?.send.id;
        if (!groups.has(sendId)) groups.set(sendId, []);
        groups.get(sendId).push({ trouble: open.trouble, open, guest });
      }
    }
    const withLeftOut = ({ skipped, ...send }) =>
      send.wasStopped || send.wasCorrected
        ? { ...send, leftOut: countLeftOut(scene.sends.get(send.id), skipped, guests) }
        : send;
    const asJson = ({ open, guest }) => [JSON.stringify(rowOf(open, guest, { scene, settings, t }))];

    // Under its send, the newest first, and last those troubles that no send is the cause of.
    const parts = [];
    for (const send of [...sends.present(guests), null].filter((each) => groups.has(each?.id))) {
      const rows = joinAsJsonArray(await mapInTurns(silencesLast(groups.get(send?.id)), asJson));
      parts.push(
        `${parts.length > 0 ? ',' : ''}{"send":${JSON.stringify(send && withLeftOut(send))},"guests":`,
        rows,
        '}',
      );
    }
    return Buffer.concat(['[', ...parts, ']'].map((part) => Buffer.from(part)));
  };
}
