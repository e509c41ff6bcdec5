import assert from 'node:assert/strict';
import { RESULTS } from '../../server/sms/results.js';
import { eventually } from './waiting.js';
import { createWedding, order } from './wedding.js';

/** The part of an order that says `text`. */
export const ownWords = (text, language) => ({ templateId: 'custom', text, language });

/** Makes a send (see `order`) → the Send. */
export const send = (client, day, kind, to, extra) => client.ok.post(`/days/${day.id}/sends`, order(kind, to, extra));

/** Waits until none of a send's messages is queued → the Send. */
export const settledSend = (client, id) =>
  eventually(async () => {
    const batches = await client.ok.get(`/days/${(await client.ok.get(`/sends/${id}`)).dayId}/batches`);
    assert.ok(!batches.some(({ sendId, counts }) => sendId === id && counts.queued > 0), 'messages still queued');
    return client.ok.get(`/sends/${id}`);
  });

export const sendAndWait = async (client, ...rest) => settledSend(client, (await send(client, ...rest)).id);

export const reasons = ({ skipped }) => skipped.map(({ reason }) => reason);

/** A new host's wedding on an in-process server, some weeks before the day, with what tests of sending do there. */
export async function atAWedding(karibu, { now = '2027-05-01T06:00:00Z', host: given, ...wedding }) {
  const { gateway } = karibu;
  await karibu.travelTo(now);
  const host = given ?? (await karibu.signIn());
  const { event, day, guests } = await createWedding(host, {
    ...wedding,
    day: { startsAt: '2027-06-12T13:00:00Z', ...wedding.day },
  });
  const get = (list) => host.ok.get(`/days/${day.id}/${list}`);
  const naming = (some) => ({ guestIds: some?.map((guest) => guest.id) });
  const indexOf = (guestId) => guests.findIndex(({ id }) => id === guestId);

  /** From here on every SMS is delivered, and `texts()` starts afresh. */
  function mendNetwork() {
    gateway.answers.clear();
    gateway.sent.length = 0;
  }
  mendNetwork();

  return {
    host,
    event,
    day,
    guests,
    get,
    mendNetwork,
    failFor: (some, result = RESULTS.networkRefused) => some.forEach(({ phone }) => gateway.answers.set(phone, result)),
    texts: () => gateway.sent.map((sms) => sms.text),
    atGateway: (count) => eventually(() => assert.equal(gateway.sent.length, count)),
    guest: (index) => host.ok.get(`/guests/${guests[index].id}`),
    onCard: (index, action) => karibu.stranger.post(`${new URL(guests[index].cardUrl).pathname}/${action}`),
    preview: (...rest) => host.ok.post(`/days/${day.id}/sends/preview`, order(...rest)),
    trySend: (...rest) => host.post(`/days/${day.id}/sends`, order(...rest)),
    queue: (...rest) => send(host, day, ...rest),
    invite: (to = 'not_sent', extra) => sendAndWait(host, day, 'invite', to, extra),
    remind: (to, extra) => sendAndWait(host, day, 'reminder', to, extra),
    read: ({ id }) => host.ok.get(`/sends/${id}`),
    settled: ({ id }) => settledSend(host, id),
    previewResend: ({ id }, some) => host.ok.post(`/sends/${id}/resend/preview`, naming(some)),
    tryResend: ({ id }, some) => host.post(`/sends/${id}/resend`, naming(some)),
    async resend({ id }, some) {
      const answer = await host.ok.post(`/sends/${id}/resend`, naming(some));
      await settledSend(host, id);
      return answer;
    },
    /** → `[[send's id, [[guest's index, trouble]]]]`. */
    failures: async () =>
      (await get('failures')).map((group) => [
        group.send?.id,
        group.guests.map(({ guestId, trouble }) => [indexOf(guestId), trouble]),
      ]),
  };
}
