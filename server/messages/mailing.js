// A mailing is an order worked out: who would get which text, and who would not. A preview shows it, and a send queues it.
import { FILTERS, reasonToSkip } from '../../rules/audiences.js';
import { mayHaveArrived } from '../../rules/delivery.js';
import { LIMITS } from '../../rules/limits.js';
import { charactersOver, newsIn } from '../../rules/templates.js';
import { readStandings } from '../standing/standings.js';
import { withCorrected } from './corrections.js';
import { requireMaySend, requireSayable, writerFor } from './writer.js';

/**
 * The mailing of `order` to `guests`. `guestIds`, where given, are all who were asked for. It asks nothing of the
 * database, so one reading of the guests can serve several.
 */
export function mailingFor({ scene, order, guests, guestIds = [], settings, whySkip = reasonToSkip }) {
  requireMaySend(scene);
  requireSayable(order, scene);
  const write = writerFor(order, scene, settings);
  const absent = new Set(guestIds);
  for (const guest of guests) absent.delete(guest.id);

  const mailing = {
    scene,
    order: { ...order, language: order.language ?? scene.event.language },
    messages: [],
    skipped: [...absent].map((guestId) => ({ guestId, reason: 'not_found' })),
    segments: 0,
    tooLongBy: 0,
    inDoubt: 0,
    places: order.kind === 'reminder' ? Array(LIMITS.remindersPerDay + 1).fill(0) : null,
  };
  for (const guest of guests) {
    const reason = whySkip(guest, order);
    if (mailing.places && (!reason || reason === 'reminder_limit')) mailing.places[guest.remindersToday] += 1;
    const sms = reason ? null : write(guest);
    if (!sms?.fits) {
      mailing.skipped.push({ guestId: guest.id, reason: reason ?? 'too_long' });
      if (sms) mailing.tooLongBy = Math.max(mailing.tooLongBy, charactersOver(sms));
      continue;
    }
    mailing.messages.push({ guest, sms, news: newsIn(order, guest.outdated) });
    mailing.segments += sms.segments;
    if (order.kind === 'invite' && mayHaveArrived({ errorCode: guest.inviteErrorCode })) mailing.inDoubt += 1;
  }
  return mailing;
}

/** Those of a day's `guests` whom the order asks for. One who is named and does not fit the filter is skipped later. */
export function chosenBy(order, guests) {
  if (!order.guestIds) return guests.filter((guest) => FILTERS[order.kind][order.filter](guest, order));
  const named = new Set(order.guestIds);
  return guests.filter((guest) => named.has(guest.id));
}

/** The mailing of an order as things stand now. */
export async function readMailing(tx, dayId, given, settings, whySkip) {
  const { guestIds } = given;
  const { scene, guests } = await readStandings(tx, dayId, settings, { guestIds });
  const order = await withCorrected(tx, given, { scene, guests });
  return mailingFor({ scene, order, guests: chosenBy(order, guests), guestIds, settings, whySkip });
}
