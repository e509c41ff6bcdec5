import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { doorCode } from '../rules/door-code.js';
import { madeUpGuests } from '../server/demo/guests.js';
import { drawCards } from '../server/guests/cards.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { addGuests, createWedding, sendAndSettle } from './support/wedding.js';

const pathOf = (guest) => new URL(guest.cardUrl).pathname;

onBothEngines('guests', (karibu) => {
  let owner, event, day, guests, list;
  beforeEach(async () => {
    owner = await karibu.signIn();
    ({ event, day, guests } = await createWedding(owner, { guests: 2 }));
    list = `/days/${day.id}/guests`;
  });
  const reread = async (guest) => (await owner.ok.get(list)).find(({ id }) => id === guest.id);

  it('refuses a number that is on the list, however it is written, but not on another day', async () => {
    for (const phone of [
      '0712 000 001',
      '712000001',
      '255712000001',
      '00255712000001',
      '\u202d+255 (0)712 000 001\u202c',
    ]) {
      await assertRefused(owner.post(list, { name: 'Again', phone }), 409, 'duplicate_phone', /^Already on this list$/);
    }
    await assertRefused(owner.patch(`/guests/${guests[1].id}`, { phone: '0712000001' }), 409, 'duplicate_phone');
    const party = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
    await owner.ok.post(`/days/${party.id}/guests`, { name: 'Asha', phone: '0712000001' });
    assert.deepEqual(await owner.ok.get(list), guests);
  });

  it("reads numbers in the event's country, and names the field of a bad one", async () => {
    const kenyan = await createWedding(owner, {
      event: { country: 'KE' },
      guests: [{ name: 'Wanjirũ', phone: '0712000001' }],
    });
    assert.deepEqual([kenyan.guests[0].name, kenyan.guests[0].phone], ['Wanjirũ', '+254712000001']);
    const { field } = await assertRefused(
      owner.post(list, { name: 'A', phone: '0712 000 00' }),
      422,
      'invalid',
      /too short/,
    );
    assert.equal(field, 'phone');
  });

  it('keeps the card when the name or party size is corrected', async () => {
    const changes = { name: 'Asha M.', partySize: 3 };
    const changed = await owner.ok.patch(`/guests/${guests[0].id}`, { ...changes, phone: '0712 000 001' });
    assert.deepEqual(changed, { ...guests[0], ...changes });
  });

  it("gives a new number a new card, and leaves the old number's history behind", async () => {
    const [guest] = guests;
    await sendAndSettle(owner, day, 'invite', [guest]);
    await sendAndSettle(owner, day, 'reminder', [guest]);
    for (const action of ['opened', 'stop']) await karibu.stranger.post(`${pathOf(guest)}/${action}`);

    const moved = await owner.ok.patch(`/guests/${guest.id}`, { phone: '0765000001' });
    for (const field of ['qrToken', 'doorCode', 'cardUrl']) assert.notEqual(moved[field], guest[field]);
    assert.deepEqual(
      [moved.inviteStatus, moved.cardOpenedAt, moved.optedOutAt, moved.lastReminder, moved.remindersToday],
      ['not_sent', null, null, null, 0],
    );
    assert.equal((await karibu.stranger.get(pathOf(guest))).status, 404);
    assert.equal((await owner.ok.get(`/guests/${guest.id}/messages`)).length, 2);
  });

  it("replaces a card, and keeps the same number's reminders and opt-out", async () => {
    const [guest] = guests;
    await sendAndSettle(owner, day, 'invite', [guest]);
    await sendAndSettle(owner, day, 'reminder', [guest]);
    await karibu.stranger.post(`${pathOf(guest)}/stop`);
    const replaced = await owner.ok.post(`/guests/${guest.id}/card`);
    assert.deepEqual([replaced.inviteStatus, replaced.remindersToday], ['not_sent', 1]);
    assert.ok(replaced.optedOutAt);
    assert.equal(replaced.doorCode, doorCode(replaced.qrToken));
    assert.deepEqual(await reread(guest), replaced);
  });

  it('draws another token when a door code is taken, on the list or among the new cards', async () => {
    const tokens = ['a'.repeat(22), 'a'.repeat(22), guests[0].qrToken, 'b'.repeat(22)];
    const cards = await drawCards(karibu.db, day.id, 2, () => tokens.shift());
    assert.deepEqual(
      cards.map((card) => card.qrToken[21] + card.qrToken[0]),
      ['aa', 'bb'],
    );
  });

  it("deletes a guest's messages with them", async () => {
    const send = await sendAndSettle(owner, day, 'invite', 'not_sent');
    await owner.ok.delete(`/guests/${guests[0].id}`);
    const { messages } = await owner.ok.get(`/batches/${send.id}`);
    assert.deepEqual(
      messages.map(({ guestId }) => guestId),
      [guests[1].id],
    );
  });

  it('stops an import at 5,000 rows and a list at 10,000 guests, each with its own door code', async () => {
    const many = madeUpGuests(10_001);
    await assertRefused(owner.post(`${list}/import`, { guests: many.slice(0, 5001) }), 422, 'invalid', /5,000/);
    await assertRefused(
      owner.post(`${list}/import`, { text: 'A 0713000001\n'.repeat(5001) }),
      422,
      'limit_reached',
      /5,000/,
    );

    const saved = await addGuests(owner, day, many.slice(2, 9999));
    assert.equal(new Set(saved.map((guest) => doorCode(guest.qrToken))).size, 9999);
    const { added, rejected } = await owner.ok.post(`${list}/import`, { guests: many.slice(9999) });
    assert.deepEqual([added, rejected], [1, [{ line: 2, message: "A day's list holds at most 10,000 guests." }]]);
    await assertRefused(owner.post(list, many.at(-1)), 422, 'limit_reached', /10,000/);
  });
});
