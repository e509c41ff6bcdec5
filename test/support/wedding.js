import assert from 'node:assert/strict';
import { LIMITS } from '../../rules/limits.js';
import { madeUpGuests } from '../../server/demo/guests.js';
import { newPhone } from './client.js';
import { eventually } from './waiting.js';

/** The next year in which 12 June is a Saturday, since ready-made texts are refused for a day that is over. */
export const WEDDING_YEAR = [2027, 2032, 2038, 2049].find((year) => Date.UTC(year, 5, 1) > Date.now());

/** Adds `guests`, a list of them or how many to make up → the day's whole list. */
export async function addGuests(client, day, guests) {
  const rows = Array.isArray(guests) ? guests : madeUpGuests(guests);
  for (let start = 0; start < rows.length; start += LIMITS.importRows) {
    const { rejected } = await client.ok.post(`/days/${day.id}/guests/import`, {
      guests: rows.slice(start, start + LIMITS.importRows),
    });
    assert.deepEqual(rejected, []);
  }
  return client.ok.get(`/days/${day.id}/guests`);
}

/** An event whose wedding day has a date, a venue and `guests` (see `addGuests`) → `{event, day, guests}`. */
export async function createWedding(client, { guests = 0, event: eventFields, day: dayFields } = {}) {
  const event = await client.ok.post('/events', {
    title: 'Neema & Baraka',
    hostNames: 'Neema and Baraka',
    ...eventFields,
  });
  const [first] = await client.ok.get(`/events/${event.id}/days`);
  const day = await client.ok.patch(`/days/${first.id}`, {
    startsAt: `${WEDDING_YEAR}-06-12T13:00:00Z`,
    venue: 'Msasani Beach Hall',
    ...dayFields,
  });
  return { event, day, guests: await addGuests(client, day, guests) };
}

/** Invites a new phone to the team and signs it in on `server` → its client, with `member`. */
export async function addMember(server, owner, { event, role, dayIds, phone = newPhone(), name = `Zawadi ${role}` }) {
  const member = await owner.ok.post(`/events/${event.id}/members`, { phone, role, dayIds });
  return { ...(await server.signIn(phone, name)), member };
}

/** Waits until nothing in a batch has one of the `open` statuses → the batch. */
export const settledBatch = (client, batchId, open = ['queued', 'sent']) =>
  eventually(async () => {
    const batch = await client.ok.get(`/batches/${batchId}`);
    for (const status of open) assert.equal(batch.counts[status], 0, `messages still ${status}`);
    return batch;
  });

/** The body of a send from the built-in template; `to` is a filter or a list of guests. */
export const order = (kind, to, extra) => ({
  kind,
  templateId: kind,
  ...(Array.isArray(to) ? { guestIds: to.map((guest) => guest.id) } : { filter: to }),
  ...extra,
});

/** Waits until every message of a send has been delivered or has failed → the Send. */
export const finishedSend = (client, id) =>
  eventually(async () => {
    const send = await client.ok.get(`/sends/${id}`);
    assert.equal(send.counts.queued + send.counts.sent, 0, 'messages still on their way');
    return send;
  });

/** Sends (see `order`) and waits for every outcome → the Send. */
export async function sendAndSettle(client, day, kind, to, extra) {
  const { id } = await client.ok.post(`/days/${day.id}/sends`, order(kind, to, extra));
  return finishedSend(client, id);
}
