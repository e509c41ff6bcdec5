import { LIMITS } from '@karibu/rules/limits.js';
import { inParts, outcomeOf, rowOf } from './copying';

const guestsWith = (length, notes) =>
  Array.from({ length }, (_, at) => ({ id: at, name: `Guest ${at}`, phone: null, partySize: 1, notes }));

test('a list that fits one import is copied in one', () => {
  expect(inParts(guestsWith(LIMITS.importRows, 'Side: Bride'))).toHaveLength(1);
});

test.each([
  ['many guests', guestsWith(LIMITS.importRows + 1, '')],
  ['long notes of wide characters', guestsWith(600, '💐'.repeat(LIMITS.notes))],
])('%s are parted within the import’s limits, and none is lost', (_, guests) => {
  const parts = inParts(guests);
  expect(parts).toHaveLength(2);
  expect(parts.flat()).toEqual(guests);
  for (const part of parts) {
    expect(part.length).toBeLessThanOrEqual(LIMITS.importRows);
    const body = new TextEncoder().encode(JSON.stringify({ guests: part.map(rowOf) }));
    expect(body.length).toBeLessThanOrEqual(LIMITS.jsonBytes);
  }
});

test('a guest who is there already is told apart from one whose number another has', () => {
  const [asha, juma, neema] = ['Asha Mushi', 'Juma', 'Neema'].map((name, at) => ({ name, phone: `+25571200000${at}` }));
  const answers = [
    { added: 0, rejected: [{ line: 1, holder: { name: 'ASHA MUSHI' } }] },
    {
      added: 1,
      rejected: [
        { line: 1, holder: { name: 'Mama Juma' } },
        { line: 3, message: 'The list is full.' },
      ],
    },
  ];
  expect(outcomeOf([[asha], [juma, { name: 'Added' }, neema]], answers)).toMatchObject({
    added: 1,
    repeats: 1,
    taken: [{ guest: juma, holder: { name: 'Mama Juma' } }],
    refused: [{ guest: neema }],
  });
});
