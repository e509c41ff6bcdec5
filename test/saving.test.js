import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { newPhone } from './support/client.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { addMember, createWedding } from './support/wedding.js';

const keyed = (key) => ({ 'idempotency-key': key });

onBothEngines('saving', (karibu) => {
  let owner, event, day, guests;
  beforeEach(async () => {
    owner = await karibu.signIn();
    ({ event, day, guests } = await createWedding(owner, { guests: 2 }));
  });

  it('adds each thing once for a key, even when the retry races its first try', async () => {
    const list = `/days/${day.id}/guests`;
    const additions = [
      ['/events', { title: 'Send-off', hostNames: 'Asha' }, { title: 'Another' }],
      [`/events/${event.id}/days`, { type: 'other' }, { venue: 'Hall' }],
      [`/events/${event.id}/members`, { phone: newPhone(), role: 'editor' }, { phone: newPhone() }],
      [`/days/${day.id}/contributions`, { kind: 'item', contributorName: 'Asha' }, { note: 'Pots' }],
      [list, { name: 'Asha', phone: newPhone() }, { name: 'Asha Mushi' }],
      [`${list}/import`, { text: `Juma ${newPhone()}\nNo number` }, { text: `Juma ${newPhone()}` }, list],
    ];
    for (const [path, body, difference, listPath = path] of additions) {
      const before = await owner.ok.get(listPath);
      const [first, ...retries] = await Promise.all([1, 2, 3].map(() => owner.ok.post(path, body, keyed(path))));
      assert.deepEqual(retries, [first, first], path);
      await assertRefused(owner.post(path, { ...body, ...difference }, keyed(path)), 422, 'key_reused');
      assert.equal((await owner.ok.get(listPath)).length, before.length + 1, path);
    }
  });

  it("leaves a key free after a refusal, and keeps one user's keys apart from another's", async () => {
    const editor = await addMember(karibu, owner, { event, role: 'editor' });
    const add = (client, phone) => client.post(`/days/${day.id}/guests`, { name: 'Asha', phone }, keyed('k'));
    await assertRefused(add(owner, '07'), 422, 'invalid');
    assert.deepEqual([(await add(owner, newPhone())).status, (await add(editor, newPhone())).status], [200, 200]);
    await assertRefused(owner.post(`/events/${event.id}/days`, { type: 'other' }, keyed('k')), 422, 'key_reused');
  });

  it('neither brings back nor remembers a guest who was deleted before the retry', async () => {
    const guest = { name: 'Asha', phone: newPhone() };
    const add = () => owner.post(`/days/${day.id}/guests`, guest, keyed('k'));
    await owner.ok.delete(`/guests/${(await add()).body.id}`);
    await assertRefused(add(), 404, 'not_found');
    assert.ok(!JSON.stringify(await karibu.db.rows('select answer from idempotency_keys')).includes(guest.phone));
  });

  it("changes a day's date and time apart, on the venue's clocks", async () => {
    const change = (fields) => owner.patch(`/days/${day.id}`, fields);
    const startAfter = async (fields) => (await change(fields)).body.startsAt;
    assert.equal(await startAfter({ date: '2027-04-10' }), '2027-04-10T13:00:00.000Z');
    assert.equal(await startAfter({ time: '01:30' }), '2027-04-09T22:30:00.000Z');
    assert.equal(await startAfter({ date: '2027-04-11' }), '2027-04-10T22:30:00.000Z');
    await assertRefused(change({ time: null }), 422, 'invalid', /time too/);
    await assertRefused(change({ date: '2027-02-30' }), 422, 'invalid', /date must be/);
    await assertRefused(change({ time: '10:00', startsAt: null }), 422, 'invalid', /either/);
    assert.equal(await startAfter({ date: null, time: null }), null);
    assert.equal((await assertRefused(change({ time: '10:00' }), 422, 'invalid', /date too/)).field, 'date');

    const added = await owner.ok.post(`/events/${event.id}/days`, { type: 'other', date: '2027-05-01', time: '18:00' });
    assert.equal(added.startsAt, '2027-05-01T15:00:00.000Z');
  });

  it('says who has a number that is taken', async () => {
    const [{ id, name, phone }, other] = guests;
    for (const attempt of [
      () => owner.post(`/days/${day.id}/guests`, { name: 'Asha', phone }),
      () => owner.patch(`/guests/${other.id}`, { phone }),
    ]) {
      const { holder } = await assertRefused(attempt(), 409, 'duplicate_phone', /^Already on this list$/);
      assert.deepEqual(holder, { id, name });
    }
    assert.equal((await owner.ok.patch(`/guests/${id}`, { phone })).cardUrl, guests[0].cardUrl);

    const again = owner.post(`/events/${event.id}/members`, { phone: owner.user.phone, role: 'editor' });
    assert.equal((await assertRefused(again, 409, 'duplicate_phone')).holder.name, owner.user.displayName);
  });
});
