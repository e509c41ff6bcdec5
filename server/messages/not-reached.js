// Guests' troubles as the rows of Not reached.
import { TROUBLES } from '../../rules/delivery.js';
import { remedyFor } from '../../rules/remedies.js';
import { cardLinkOf } from '../card-link.js';
import { countLeftOut } from './corrections.js';
import { deliveryOf } from './delivery.js';
import { listSends } from './sends.js';

const NOT_SENT = { status: 'not_sent', error: null, errorCode: null, failure: null };

const kindOf = ({ trouble, message }) => message?.send.kind ?? (trouble === 'outdated' ? 'reminder' : 'invite');
const isSilence = ({ trouble }) => Number(trouble === 'no_report');

const byPrecedence = (a, b) =>
  isSilence(a) - isSilence(b) ||
  kindOf(a).localeCompare(kindOf(b)) ||
  TROUBLES.indexOf(a.trouble) - TROUBLES.indexOf(b.trouble) ||
  b.message.position - a.message.position;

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

/** Each guest who is not reached, by their first trouble. An invitation for a card that has ended reads as not sent. */
export function listNotReached({ scene, guests }, settings, t) {
  const rows = guests
    .filter(({ troubles }) => troubles.length > 0)
    .map((guest) => rowOf(guest.troubles.toSorted(byPrecedence)[0], guest, { scene, settings, t }))
    .map((row) => (row.kind === 'invite' && row.hasNewCard ? { ...row, ...NOT_SENT } : row));
  return silencesLast(rows);
}

/** Every trouble under its send, the newest first, and last those that no send is the cause of. */
export async function listFailures(tx, standings, settings, t) {
  const { scene, guests } = standings;
  const groups = new Map();
  for (const guest of guests) {
    for (const open of guest.troubles) {
      const sendId = open.message?.send.id;
      if (!groups.has(sendId)) groups.set(sendId, []);
      groups.get(sendId).push(rowOf(open, guest, { scene, settings, t }));
    }
  }
  const sends = await listSends(tx, scene.day.id, settings, { ids: [...groups.keys()].filter(Boolean), standings });
  const withLeftOut = ({ skipped, ...send }) =>
    send.wasStopped ? { ...send, leftOut: countLeftOut(scene.sends.get(send.id), skipped, guests) } : send;
  return [...sends.map(withLeftOut), null]
    .filter((send) => groups.has(send?.id))
    .map((send) => ({ send, guests: silencesLast(groups.get(send?.id)) }));
}
