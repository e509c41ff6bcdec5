import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { createWedding } from './support/wedding.js';

onBothEngines('contributions', (karibu) => {
  let owner, day, guests, list;
  beforeEach(async () => {
    owner = await karibu.signIn();
    ({ day, guests } = await createWedding(owner, { guests: 2 }));
    list = `/days/${day.id}/contributions`;
  });
  const add = (entry) => owner.post(list, { contributorName: 'Mama Neema', ...entry });
  const names = async () => (await owner.ok.get(list)).map(({ contributorName }) => contributorName);

  it("totals the event's currency exactly, with items and pledges apart", async () => {
    await add({ kind: 'cash', amount: '50,000' });
    await add({ kind: 'mobile_money', amount: 0.1 });
    await add({ kind: 'mobile_money', amount: '0.20' });
    await add({ kind: 'pledge', amount: '20 000' });
    await add({ kind: 'item' });
    await add({ kind: 'item', amount: '800,000' });
    await add({ kind: 'cash', amount: 100, currency: 'usd' });
    assert.deepEqual((await owner.ok.get(`/days/${day.id}/summary`)).contributions, {
      currency: 'TZS',
      total: '870000.3',
      received: '850000.3',
      money: '50000.3',
      items: '800000',
      pledged: '20000',
    });
  });

  it('counts a gift once when it is saved again after a lost answer', async () => {
    const save = (amount) =>
      owner.post(list, { kind: 'cash', amount, contributorName: 'Juma' }, { 'idempotency-key': 'k' });
    const [first, second] = await Promise.all([save('50,000'), save(50_000)]);
    await assertRefused(save('60,000'), 422, 'key_reused');
    assert.deepEqual([second.body, await owner.ok.get(list)], [first.body, [first.body]]);
  });

  it('knows the key of an entry that version 0.1 recorded, which stored none', async () => {
    const save = () => owner.ok.post(list, { kind: 'item', contributorName: 'Juma' }, { 'idempotency-key': 'old' });
    const first = await save();
    assert.equal(first.id, createHash('sha256').update(`${day.id} old`).digest('hex').slice(0, 16));
    await karibu.db.run('delete from idempotency_keys where user_id = $1', [owner.user.id]);
    assert.deepEqual([await save(), await owner.ok.get(list)], [first, [first]]);
  });

  it('needs an amount above 0 for money, after a change of kind too', async () => {
    for (const amount of [undefined, 0, -5, '50.000']) {
      assert.equal((await assertRefused(add({ kind: 'cash', amount }), 422, 'invalid')).field, 'amount');
    }
    const { body: item } = await add({ kind: 'item', note: 'Pots' });
    await assertRefused(owner.patch(`/contributions/${item.id}`, { kind: 'cash' }), 422, 'invalid');
    const changed = await owner.ok.patch(`/contributions/${item.id}`, { kind: 'cash', amount: '1500' });
    assert.deepEqual(changed, { ...item, kind: 'cash', amount: '1500' });
  });

  it("follows a linked guest's name, and keeps it when the guest is deleted", async () => {
    const entry = await owner.ok.post(list, { kind: 'item', guestId: guests[0].id });
    await owner.ok.patch(`/contributions/${entry.id}`, { guestId: guests[1].id });
    assert.deepEqual(await names(), [guests[1].name]);
    await owner.ok.patch(`/guests/${guests[1].id}`, { name: 'Juma M.' });
    await owner.ok.delete(`/guests/${guests[1].id}`);
    assert.deepEqual(await owner.ok.get(list), [{ ...entry, guestId: null, contributorName: 'Juma M.' }]);
  });

  it("needs a name or a guest of this day's list", async () => {
    const [foreign] = (await createWedding(owner, { guests: 1 })).guests;
    await assertRefused(owner.post(list, { kind: 'item' }), 422, 'invalid', /name/);
    await assertRefused(add({ kind: 'item', guestId: foreign.id }), 422, 'invalid', /not on this day/);
  });
});
