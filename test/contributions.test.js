import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { linesOf } from '../server/backup/dump.js';
import { load } from '../server/backup/load.js';
import { owedByGuest } from '../server/contributions/totals.js';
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

  const pledge = (entry) => owner.ok.post(list, { kind: 'pledge', amount: 100_000, guestId: guests[0].id, ...entry });
  const pay = ({ id }, amount, entry) => owner.post(list, { kind: 'cash', amount, pledgeId: id, ...entry });
  const read = async ({ id }) => (await owner.ok.get(list)).find((entry) => entry.id === id);
  async function totals() {
    const { total, received, pledged } = (await owner.ok.get(`/days/${day.id}/summary`)).contributions;
    return [total, received, pledged];
  }

  it('counts each shilling of a pledge once, however it is paid', async () => {
    const promised = await pledge();
    assert.deepEqual([promised.paid, promised.balance], ['0', '100000']);
    const { body: payment } = await pay(promised, '60,000');
    assert.deepEqual(
      [payment.pledgeId, payment.guestId, payment.paid, payment.balance],
      [promised.id, guests[0].id, null, null],
    );
    assert.deepEqual(await read(promised), { ...promised, paid: '60000', balance: '40000' });
    assert.deepEqual(await totals(), ['100000', '60000', '40000']);

    await pay(promised, 50_000, { kind: 'mobile_money', contributorName: 'Her son' });
    assert.deepEqual(await read(promised), { ...promised, paid: '110000', balance: '0' });
    assert.deepEqual(await totals(), ['110000', '110000', '0']);

    await owner.ok.patch(`/contributions/${payment.id}`, { pledgeId: null });
    assert.deepEqual(await totals(), ['160000', '110000', '50000']);
  });

  it("says what each guest owes on their own pledges, in the event's currency", async () => {
    await pay(await pledge(), 150_000);
    await pay(await pledge({ amount: 50_000 }), 15_000, { guestId: guests[1].id });
    await pledge({ guestId: guests[1].id, currency: 'USD' });
    await pledge({ guestId: guests[1].id, amount: null });
    await pledge({ guestId: null, contributorName: guests[1].name });
    assert.deepEqual(await owedByGuest(karibu.db, day), new Map([[guests[0].id, '35000']]));
  });

  it('keeps the payments of a deleted pledge, and deletes both with their day', async () => {
    const promised = await pledge();
    const { body: payment } = await pay(promised, 60_000);
    await owner.ok.delete(`/contributions/${promised.id}`);
    assert.deepEqual(await owner.ok.get(list), [{ ...payment, pledgeId: null }]);

    await pay(await pledge(), 1);
    await owner.ok.post(`/events/${day.eventId}/days`, { type: 'other' });
    await karibu.db.run('delete from days where id = $1', [day.id]);
    assert.equal(await karibu.db.value('select count(*)::int from contributions where day_id = $1', [day.id]), 0);
  });

  it('takes only money towards a pledge with an amount, of the same day and currency', async () => {
    const party = await owner.ok.post(`/events/${day.eventId}/days`, { type: 'kitchen_party' });
    const elsewhere = { kind: 'pledge', amount: 5, contributorName: 'Juma' };
    for (const [target, entry] of [
      [{ id: 'nothing' }],
      [await owner.ok.post(`/days/${party.id}/contributions`, elsewhere), { contributorName: 'Juma' }],
      [await pledge({ kind: 'cash' })],
      [await pledge({ amount: null })],
      [await pledge({ currency: 'USD' })],
      [await pledge(), { kind: 'item' }],
      [await pledge(), { kind: 'pledge' }],
    ]) {
      assert.equal((await assertRefused(pay(target, 5, entry), 422, 'invalid')).field, 'pledgeId');
    }
  });

  it('refuses a change that would leave a payment on anything else, in the database too', async () => {
    const [promised, unpaid] = [await pledge(), await pledge()];
    const { body: payment } = await pay(promised, 60_000);
    const inColumns = { kind: 'kind', amount: 'amount', currency: 'currency', pledgeId: 'pledge_id' };
    for (const [{ id }, changes] of [
      [promised, { kind: 'cash' }],
      [promised, { amount: null }],
      [promised, { currency: 'USD' }],
      [payment, { kind: 'item' }],
      [payment, { currency: 'USD' }],
      [payment, { pledgeId: payment.id }],
      [unpaid, { kind: 'cash', pledgeId: unpaid.id }],
    ]) {
      await assertRefused(owner.patch(`/contributions/${id}`, changes), 422, 'invalid');
      const settings = Object.keys(changes).map((name, index) => `${inColumns[name]} = $${index + 2}`);
      const write = (tx) =>
        tx.run(`update contributions set ${settings} where id = $1`, [id, ...Object.values(changes)]);
      await assert.rejects(karibu.db.asUser(owner.user.id, write), { code: /^235/ }, JSON.stringify(changes));
    }
    assert.equal((await owner.ok.patch(`/contributions/${promised.id}`, { amount: 50_000 })).balance, '0');
  });

  it('restores a backup in which a payment comes before its pledge', async () => {
    await pay(await pledge(), 60_000);
    const before = await owner.ok.get(list);
    await karibu.db.transaction(async (tx) => {
      const lines = [];
      for await (const text of linesOf(tx, 0)) lines.push(JSON.parse(text));
      const inPieces = ({ table, rows }) =>
        table === 'contributions'
          ? rows.toSorted((a, b) => !a.pledge_id - !b.pledge_id).map((row) => ({ table, rows: [row] }))
          : { table, rows };
      const pieces = lines.slice(1).flatMap(inPieces);
      await load(
        tx,
        pieces.map((value) => ({ text: JSON.stringify(value), value })),
      );
    });
    assert.deepEqual(await owner.ok.get(list), before);
  });

  it("needs a name or a guest of this day's list", async () => {
    const [foreign] = (await createWedding(owner, { guests: 1 })).guests;
    await assertRefused(owner.post(list, { kind: 'item' }), 422, 'invalid', /name/);
    await assertRefused(add({ kind: 'item', guestId: foreign.id }), 422, 'invalid', /not on this day/);
  });
});
