import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contributionSchema } from './contribution.js';

const parse = (entry) => contributionSchema.safeParse({ contributorName: 'Asha', currency: 'TZS', ...entry });
const refusedFields = (entry) => parse(entry).error?.issues.map((issue) => issue.path[0]);

test('money needs an amount above 0', () => {
  for (const kind of ['cash', 'mobile_money']) {
    assert.equal(parse({ kind, amount: '50,000/=' }).data.amount, '50000');
    for (const amount of [undefined, null, ' ', 0, '0.00', -1]) {
      assert.deepEqual(refusedFields({ kind, amount }), ['amount']);
    }
  }
});

test('an item or a pledge may have no amount', () => {
  for (const kind of ['item', 'pledge']) {
    for (const amount of [undefined, null, '']) assert.equal(parse({ kind, amount }).data.amount, null);
    assert.equal(parse({ kind, amount: 20000 }).data.amount, '20000');
  }
});

test('an entry has a guest or a name', () => {
  assert.deepEqual(refusedFields({ kind: 'cash', contributorName: ' ' }), ['amount', 'contributorName']);
  assert.ok(parse({ kind: 'item', contributorName: undefined, guestId: 'abc' }).success);
});

test("the amount is read in the entry's own currency", () => {
  assert.equal(parse({ kind: 'cash', amount: '$20.50', currency: 'usd' }).data.amount, '20.5');
  assert.deepEqual(refusedFields({ kind: 'cash', amount: '20.50', currency: 'UGX' }), ['amount']);
});

test('a parsed entry parses again to itself', () => {
  const { data } = parse({ kind: 'cash', amount: '1.250', currency: 'KWD', note: ' Envelope ' });
  assert.deepEqual(contributionSchema.parse(data), data);
});
