// Guests' troubles as the rows of Not reached.
import { TROUBLES } from '../../rules/delivery.js';
import { remedyFor } from '../../rules/remedies.js';
import { cardLinkOf } from '../card-link.js';
import { joinAsJsonArray } from '../db/queries.js';
import { forEachInTurns } from '../in-turns.js';
import { WAS_CORRECTED } from '../standing/scene.js';
import { fetchStandings } from '../standing/standings.js';
import { leftOutTest } from './corrections.js';
import { deliveryOf } from './delivery.js';
import { countOpen, fetchSends } from './sends.js';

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

/** Each guest who is not reached, by their most pressing trouble. An invitation for a card that has ended reads as not sent. */
export function listNotReached({ scene, guests }, settings, t) {
  const rows = guests
    .filter(({ troubles }) => troubles.length > 0)
    .map((guest) => rowOf(guest.troubles.toSorted(mostPressingFirst)[0], guest, { scene, settings, t }))
    .map((row) => (row.kind === 'invite' && row.hasNewCard ? { ...row, ...NOT_SENT } : row));
  return rows.sort((a, b) => isSilence(a) - isSilence(b));
}

/** Reads a day's troubles, or one guest's → a function that gives them as the bytes of JSON, with no database. */
export async function fetchFailures(tx, dayId, settings, t, guestId) {
  const asked = { guestIds: guestId && [guestId], columns: 'all' };
  const { scene, forEachGuest } = await fetchStandings(tx, dayId, settings, asked);
  const skippedOf = `s.state = 'cancelled' or ${WAS_CORRECTED}`;
  const sends = await fetchSends(tx, dayId, settings, { ids: [...scene.sends.keys()], skippedOf });

  return async () => {
    const withdrawn = sends
      .present()
      .filter(({ wasStopped, wasCorrected }) => wasStopped || wasCorrected)
      .map(({ id, skipped }) => ({ id, isLeftOut: leftOutTest(scene.sends.get(id), skipped), leftOut: 0 }));
    const [open, groups] = [new Map(), new Map()];
    await forEachGuest((guest) => {
      countOpen(open, guest);
      for (const send of withdrawn) send.leftOut += send.isLeftOut(guest);
      for (const trouble of guest.troubles) {
        const sendId = trouble.message?.send.id;
        if (!groups.has(sendId)) groups.set(sendId, [[], []]);
        groups.get(sendId)[isSilence(trouble)].push([JSON.stringify(rowOf(trouble, guest, { scene, settings, t }))]);
      }
    });

    // Under its send, the newest first, and last those troubles that no send is the cause of.
    const parts = [];
    const listed = [...sends.present(open), null].filter((send) => groups.has(send?.id));
    await forEachInTurns(listed, (send) => {
      const heading = send && {
        ...send,
        skipped: undefined,
        leftOut: withdrawn.find(({ id }) => id === send.id)?.leftOut,
      };
      const opening = `${parts.length > 0 ? ',' : ''}{"send":${JSON.stringify(heading)},"guests":`;
      parts.push(Buffer.from(opening), joinAsJsonArray(groups.get(send?.id).flat()), Buffer.from('}'));
    });
    return Buffer.concat([Buffer.from('['), ...parts, Buffer.from(']')]);
  };
}
