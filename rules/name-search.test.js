import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createNearSearch, createSearch } from './name-search.js';

const SEED = { seed: 4 };
const GUESTS = [
  { name: 'Natasha Kimaro', phone: '+255688712000' },
  { name: 'Asha Binti Said Mushi', phone: '+255712000001' },
  { name: 'Ng’ang’a', phone: '+254110000002' },
  { name: 'Wanjirũ', phone: '+254722111222' },
  { name: 'José', phone: '+351912345678' },
  { name: 'Mohammed Abdul Rahman', phone: '+255754333444' },
  { name: 'Mary-Jane O’Brien', phone: '+447400123456' },
  { name: 'Søren Weiß', phone: '+4520123456' },
  { name: 'محمد علي', phone: '+971501234567' },
  { name: '👰 💐', phone: '+255755555666' },
];
const namesFor = (query, guests = GUESTS) => createSearch(guests)(query).map(({ name }) => name);

const FOUND_BY = {
  'Asha Binti Said Mushi': [
    ...['Asha Binti Said Mushi', 'asha mushi', 'mushi asha', 'mus ash', 'Mushi, Asha'],
    ...['0712 000', '712000001', '+255 712', '00255712', '+255 (0)712 000 001', '\u202d0712-000-001\u202c'],
  ],
  'Ng’ang’a': ["ng'ang'a", 'nganga', 'Ng’ang’a', 'ng`ang´a'],
  Wanjirũ: ['wanjiru', 'Wanjiru\u0303'],
  José: ['JOSE', 'josé'],
  'Mohammed Abdul Rahman': ['mohamed', 'abdulrahman'],
  'Mary-Jane O’Brien': ['jane', 'maryjane', 'obrien', 'brien'],
  'Søren Weiß': ['soren weiss'],
  'محمد علي': ['علي'],
  '👰 💐': ['💐'],
};

for (const [name, queries] of Object.entries(FOUND_BY)) {
  test(`${name} is the one guest found by each way of asking`, () => {
    for (const query of queries) assert.deepEqual(namesFor(query), [name], query);
  });
}

const LIST = [
  { name: 'Hassan Ally', notes: 'Side: Groom\nMeza: 12' },
  { name: 'Anna Lyimo', notes: 'Side: Bride\nMeza: 1\nAHADI: 100,000' },
  { name: 'Anna Ally', notes: '' },
  { name: 'Anastasia Ally', notes: '' },
  { name: 'Bridget Kimaro', notes: '' },
  { name: 'Juma Said', notes: '' },
  { name: 'Mr Yahaya Mushi', notes: '' },
  { name: 'Natasha Kimaro', notes: '' },
];

for (const [query, names, isNear] of [
  ['anna ally', ['Anna Ally'], false],
  ['ana aly', ['Anna Ally', 'Anastasia Ally'], false],
  ['bride', ['Anna Lyimo'], false],
  ['brid', ['Bridget Kimaro', 'Anna Lyimo'], false],
  ['ally groom', ['Hassan Ally'], false],
  ['meza 1', ['Anna Lyimo'], false],
  ['100000', ['Anna Lyimo'], false],
  ['Mr Juma', ['Juma Said'], true],
  ['familia ya kimaro', ['Bridget Kimaro', 'Natasha Kimaro'], true],
  ['Juma Athumani Said', ['Juma Said'], true],
  ['asha', ['Natasha Kimaro'], true],
  ['Natasha Kimarp', ['Natasha Kimaro'], true],
  ['Lymio', ['Anna Lyimo'], true],
  ['Mr Zawadi', [], false],
]) {
  test(`"${query}" finds ${names.join(' and ') || 'nobody'}${isNear ? ', marked as near' : ''}`, () => {
    const answer = createNearSearch(LIST)(query);
    assert.deepEqual([answer.found.map(({ name }) => name), answer.isNear], [names, isNear]);
  });
}

test('a name that only holds the query is left out while another starts with it', () => {
  assert.deepEqual(namesFor('Asha '), ['Asha Binti Said Mushi']);
});

test('a list without phones, as at the door, is searched by name alone', () => {
  const roster = GUESTS.map(({ name }) => ({ name }));
  assert.deepEqual(namesFor('0712 000', roster), []);
  assert.deepEqual(namesFor('mus ash', roster), ['Asha Binti Said Mushi']);
});

test('an empty query keeps everyone, and signs are not patterns', () => {
  assert.equal(namesFor(' \u200b').length, GUESTS.length);
  for (const query of ['.*', '(', '\\', 'zawadi']) assert.deepEqual(namesFor(query), [], query);
});

test('any guest is found by their own name', () => {
  const name = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(name, (name) => namesFor(name, [...GUESTS, { name }]).includes(name)),
    { ...SEED, numRuns: 500 },
  );
});

test('the starts of any of its words, in any order and case, find a name', () => {
  const word = fc.string({ unit: fc.constantFrom(..."aabdeilmnsuéũñ'’"), minLength: 1, maxLength: 9 });
  const asked = fc
    .array(word, { minLength: 1, maxLength: 5 })
    .chain((words) =>
      fc.tuple(fc.constant(words.join(' ')), fc.shuffledSubarray(words), fc.integer({ min: 1, max: 9 })),
    );
  fc.assert(
    fc.property(asked, ([name, words, length]) => {
      const query = words.map((word) => word.slice(0, length).toUpperCase()).join('  ');
      return namesFor(query, [...GUESTS, { name }]).includes(name);
    }),
    SEED,
  );
});

test('any query gives guests of the list, each once', () => {
  const search = createSearch(GUESTS);
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[+0-9a-z ]{0,4}$/)), (query) => {
      const found = search(query);
      return new Set(found).size === found.length && found.every((guest) => GUESTS.includes(guest));
    }),
    SEED,
  );
});
