import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { LIMITS } from '../rules/limits.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { addGuests, createWedding } from './support/wedding.js';

onBothEngines('printing cards', (karibu) => {
  let owner, day, guests;
  beforeEach(async () => {
    owner = await karibu.signIn();
    ({ day, guests } = await createWedding(owner, { guests: 3, event: { language: 'sw' } }));
  });
  const print = (some) => owner.post(`/days/${day.id}/cards/print`, { guestIds: some.map(({ id }) => id) });

  it("has each chosen guest once, in the order given and the event's language, and marks nothing", async () => {
    const { html } = (await print([guests[2], guests[0], guests[2]])).body;
    assert.deepEqual(html.match(/(?<="code">)\d+/g), [guests[2].doorCode, guests[0].doorCode]);
    assert.match(html, /Harusi[^]*Jumamosi 12 Juni[^]*saa 10:00 jioni[^]*Msasani[^]*Namba ya mlangoni/);
    const listed = await owner.ok.get(`/days/${day.id}/guests`);
    assert.ok(listed.every(({ cardOpenedAt, reached }) => cardOpenedAt === null && reached === null));
  });

  it('keeps what was typed as text, shows nothing private, and loads nothing', async () => {
    const text = '</title><script src="x">';
    await owner.ok.patch(`/events/${day.eventId}`, { title: text, hostNames: `${text}!` });
    await owner.ok.patch(`/days/${day.id}`, { label: text, venue: text, cardMessage: text });
    await owner.ok.patch(`/guests/${guests[0].id}`, { name: text, notes: 'Owes us money' });
    const { html } = (await print([guests[0]])).body;
    assert.doesNotMatch(html, /<script|Owes us|(src|href)="(?!data:|#)/);
    assert.ok(!html.includes(guests[0].phone.slice(-9)));
  });

  it("refuses nobody, and another day's guest", async () => {
    await assertRefused(print([]), 422, 'invalid', /Choose the guests/);
    const elsewhere = await createWedding(owner, { guests: 1 });
    await assertRefused(print([guests[0], elsewhere.guests[0]]), 404, 'not_found', /no longer on this day's list/);
  });

  it('prints as many as its limit, and no more', async () => {
    ({ day } = await createWedding(owner));
    const all = await addGuests(owner, day, LIMITS.printedCards + 1);
    await assertRefused(print(all), 422, 'invalid', /At most 200 cards/);
    assert.equal((await print(all.slice(1))).body.html.match(/<article/g).length, LIMITS.printedCards);
  });
});
