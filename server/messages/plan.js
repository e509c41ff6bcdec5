import { createRenderer } from '../../rules/templates.js';
import { cardLinkBase } from '../guests/cards.js';
import { Refusal } from '../refusal.js';
import { everyoneOn, FILTERS, namedOn, reasonToSkip } from './audiences.js';

async function eventThatMaySend(tx, day, { smsOwners }) {
  const event = await tx.row(
    'select host_names, time_zone, language, may_send(e, $2) as may_send from events e where id = $1',
    [day.eventId, smsOwners],
  );
  if (event.maySend) return event;
  throw new Refusal(403, 'sms_not_enabled', 'SMS is not enabled for this event. Ask whoever runs this server.');
}

async function choose(tx, day, { kind, filter, guestIds }) {
  if (filter) return { chosen: (await everyoneOn(tx, day)).filter(FILTERS[kind][filter]), absentIds: [] };
  const chosen = await namedOn(tx, day, guestIds);
  const absent = new Set(guestIds);
  for (const guest of chosen) absent.delete(guest.id);
  return { chosen, absentIds: [...absent] };
}

/** Who would get what, and who would not. The preview shows this very plan, and a send queues it. */
export async function planSend(tx, day, order, settings) {
  const event = await eventThatMaySend(tx, day, settings);
  const language = order.language ?? event.language;
  const render = createRenderer({ templateId: order.templateId, text: order.text, language, event, day });
  const linkBase = cardLinkBase(settings);

  const { chosen, absentIds } = await choose(tx, day, order);
  const messages = [];
  const skipped = absentIds.map((guestId) => ({ guestId, reason: 'not_found' }));
  for (const guest of chosen) {
    const { id: guestId, phone, cardVersion } = guest;
    const reason = reasonToSkip(guest, order.kind, order.filter);
    const sms = reason ? null : render({ name: guest.name, link: linkBase + guest.cardKey, code: guest.doorCode });
    if (sms?.fits)
      messages.push({ guestId, phone, cardVersion, body: sms.body, segments: sms.segments, units: sms.units });
    else skipped.push({ guestId, reason: reason ?? 'too_long' });
  }
  return { messages, skipped, language };
}
