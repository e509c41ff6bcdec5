import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyDiff, diffOf, piecesOf } from './text-diff.js';

const between = (oldText, text) => diffOf(piecesOf(text), piecesOf(text), piecesOf(oldText));

test('a diff gives the new text exactly, whatever the rows hold and however they moved', () => {
  const note = fc.oneof(fc.constantFrom('},{', '"},{"', 'x'.repeat(4_000), '', '👰‍♀️'), fc.string());
  const list = fc.array(fc.record({ id: fc.nat(6), note }), { maxLength: 30 }).map(JSON.stringify);
  fc.assert(
    fc.property(list, list, (oldText, text) => assert.equal(applyDiff(oldText, between(oldText, text)), text)),
    { seed: 1 },
  );
});

test('a changed, an added and a deleted row cost only themselves, in a nested list too', () => {
  const guests = Array.from({ length: 1_000 }, (_, id) => ({ id }));
  const changed = [...guests.slice(0, 10), { id: 'new' }, ...guests.slice(10, 500), ...guests.slice(501)];
  assert.deepEqual(between(JSON.stringify({ sent: 1, guests }), JSON.stringify({ sent: 2, guests: changed })), [
    '{"sent":2,"guests":[{"id":0},{',
    [1, 9],
    '"id":"new"},{',
    [10, 490],
    [501, 499],
  ]);
});

test('so does an id that joins a long list of ids', () => {
  const ids = Array.from({ length: 2_000 }, (_, id) => `guest${id}`);
  const longer = [...ids.slice(0, 7), 'new', ...ids.slice(7)];
  assert.deepEqual(between(JSON.stringify(ids), JSON.stringify(longer)), [[0, 7], 'new","', [7, 1_993]]);
});
