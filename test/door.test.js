import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { rosterReader } from '../server/door/roster.js';
import { sha256 } from '../server/secrets.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { addMember, createWedding, sendAndSettle } from './support/wedding.js';

const PARTIES = [1, 2, 4].map((partySize) => ({
  name: `Party of ${partySize}`,
  phone: `071200000${partySize}`,
  partySize,
}));
const EARLIER = new Date(Date.now() - 3_600_000).toISOString();

onBothEngines('the door', (karibu) => {
  let owner, scanner, event, day, guests, one, two, four;
  beforeEach(async () => {
    owner = await karibu.signIn();
    ({ event, day, guests } = await createWedding(owner, { guests: PARTIES }));
    [one, two, four] = guests;
    scanner = await addMember(karibu, owner, { event, role: 'scanner', dayIds: [day.id], name: 'Zawadi' });
  });
  const checkIn = (guest, body, client = scanner) => client.post(`/guests/${guest.id}/checkin`, body);
  const more = (guest, body) => scanner.post(`/guests/${guest.id}/checkin/more`, body);
  const roster = (since = '') => scanner.ok.get(`/days/${day.id}/scan-roster?since=${since}`);
  const actions = async () => (await owner.ok.get(`/days/${day.id}/door-log`)).map(({ action }) => action);

  it('admits the whole party at its door time, and answers with the roster guest alone', async () => {
    const { id, name, partySize, qrToken } = four;
    const arrived = {
      checkedInAt: EARLIER,
      checkedInBy: scanner.user.id,
      checkedInByName: 'Zawadi',
      checkedInCount: 4,
    };
    assert.deepEqual((await checkIn(four, { scannedAt: EARLIER })).body, { id, name, partySize, qrToken, ...arrived });
    const [{ by, byName, count, at }] = await owner.ok.get(`/days/${day.id}/door-log`);
    assert.deepEqual([by, byName, count, at], [scanner.user.id, 'Zawadi', 4, EARLIER]);
    assert.ok(
      new Date((await checkIn(one, { scannedAt: '2099-01-01T00:00:00Z' })).body.checkedInAt) <= Date.now() + 1000,
    );
  });

  it('counts 3 guests and 7 people when two doors both take the middle party', async () => {
    const answers = await Promise.all([checkIn(one), checkIn(two), checkIn(two, {}, owner), checkIn(four)]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 409]);
    const { invited, checkedIn, people, peopleIn } = await owner.ok.get(`/days/${day.id}/summary`);
    assert.deepEqual([invited, checkedIn, people, peopleIn], [3, 3, 7, 7]);
  });

  it('keeps the stored time on a second scan, and logs it', async () => {
    const { checkedInAt } = (await checkIn(one)).body;
    const refusal = await assertRefused(checkIn(one, { scannedAt: EARLIER }), 409, 'already_checked_in');
    assert.equal(refusal.checkedInAt, checkedInAt);
    assert.deepEqual(await actions(), ['duplicate', 'checked_in']);
  });

  it('logs a used card that the door turned away, and never admits on it', async () => {
    await checkIn(one);
    await assertRefused(checkIn(one, { repeat: true }), 409, 'already_checked_in');
    await owner.ok.delete(`/guests/${one.id}/checkin`);
    await assertRefused(checkIn(one, { repeat: true }), 409, 'not_checked_in');
    assert.deepEqual(await actions(), ['refused', 'undone', 'duplicate', 'checked_in']);
    assert.deepEqual(await owner.ok.get(`/days/${day.id}/guests`), guests);
  });

  it('admits a party in parts, and never more than its size', async () => {
    await assertRefused(more(four, { count: 1 }), 409, 'not_checked_in');
    await assertRefused(checkIn(four, { opId: 'a', count: 5 }), 422, 'count_above_party');
    assert.equal((await checkIn(four, { opId: 'a', count: 1 })).body.checkedInCount, 1);
    assert.equal((await more(four, { count: 2 })).body.checkedInCount, 3);
    await assertRefused(more(four, { count: 2 }), 409, 'party_complete');
    await assertRefused(owner.patch(`/guests/${four.id}`, { partySize: 2 }), 422, 'invalid', /already checked in/);
    assert.deepEqual(await actions(), ['refused', 'more', 'checked_in', 'refused']);
  });

  it('gives a repeated opId its first status and changes nothing, after an undo too', async () => {
    const replay = async () => [
      (await checkIn(four, { opId: 'in', count: 1 })).status,
      (await more(four, { opId: 'more', count: 1 })).status,
      (await checkIn(four, { opId: 'again' })).status,
    ];
    assert.deepEqual([await replay(), await replay()], Array(2).fill([200, 200, 409]));
    await owner.ok.delete(`/guests/${four.id}/checkin`);
    assert.deepEqual(await replay(), [200, 200, 409]);
    assert.deepEqual(await owner.ok.get(`/days/${day.id}/guests`), guests);
    assert.deepEqual(await actions(), ['undone', 'duplicate', 'more', 'checked_in']);
  });

  it('checks the token of a check-in as every route does, whatever else is wrong with it', async () => {
    const idleFor = (interval) =>
      karibu.db.run('update sessions set last_used_at = clock() - $2::interval where user_id = $1', [
        scanner.user.id,
        interval,
      ]);
    await idleFor('89 days');
    assert.equal((await checkIn(one)).body.checkedInBy, scanner.user.id);
    const isRenewed = "select last_used_at > clock() - interval '1 hour' from sessions where user_id = $1";
    assert.equal(await karibu.db.value(isRenewed, [scanner.user.id]), true);

    await idleFor('91 days');
    for (const client of [scanner, karibu.stranger]) {
      for (const body of [{}, { count: 0 }, [], { opId: 'x'.repeat(5_000) }]) {
        await assertRefused(checkIn(two, body, client), 401, 'not_signed_in');
      }
    }
    assert.deepEqual(await actions(), ['checked_in']);
  });

  it('gives a gate its list while nothing can be written', async () => {
    const read = await rosterReader(karibu.db);
    const json = await karibu.db.asUser(scanner.user.id, async (tx) => {
      await tx.run('set local transaction_read_only = on');
      return read(tx, day.id, { phone: sha256(scanner.token), isAtDoor: true });
    });
    assert.equal(JSON.parse(json).guests.length, 3);
  });

  it('refuses a card that was replaced', async () => {
    const { qrToken } = await owner.ok.post(`/guests/${one.id}/card`);
    await assertRefused(checkIn(one, { qrToken: one.qrToken }), 422, 'card_replaced');
    assert.equal((await checkIn(one, { qrToken })).status, 200);
  });

  it('sends only what changed at the door since a cursor', async () => {
    const party = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
    const whole = await roster();
    assert.deepEqual(
      [whole.full, whole.guests.length, whole.otherDays],
      [true, 3, [{ id: party.id, label: 'Kitchen party', type: 'kitchen_party' }]],
    );
    await sendAndSettle(owner, day, 'invite', 'not_sent');
    const idle = await roster(whole.cursor);
    assert.deepEqual([idle.full, idle.guests, idle.removedIds], [false, [], []]);

    await checkIn(one);
    await owner.ok.delete(`/guests/${two.id}`);
    const changes = await roster(idle.cursor);
    assert.deepEqual([changes.guests.map(({ id }) => id), changes.removedIds], [[one.id], [two.id]]);
  });

  it('keeps a roster back for the wait that was asked, unless it has news', async () => {
    const { cursor } = await roster();
    const askedAt = performance.now();
    assert.deepEqual((await roster(`${cursor}&wait=0.2`)).guests, []);
    assert.ok(performance.now() - askedAt > 190);

    const waiting = roster(`${cursor}&wait=10`);
    await checkIn(one);
    assert.deepEqual(
      (await waiting).guests.map(({ id }) => id),
      [one.id],
    );
    assert.equal((await roster('nonsense&wait=10')).full, true);
    await assertRefused(scanner.get(`/days/${day.id}/scan-roster?wait=11`), 422, 'invalid', /0 to 10 seconds/);
  });

  it("sends the whole list for a cursor that is not this day's", async () => {
    const other = await createWedding(owner);
    const { cursor } = await owner.ok.get(`/days/${other.day.id}/scan-roster`);
    for (const since of [cursor, 'nonsense', `${(await roster()).cursor}A`]) {
      const answer = await roster(since);
      assert.deepEqual([answer.full, answer.guests.length], [true, 3]);
    }
  });
});
