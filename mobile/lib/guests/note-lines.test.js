import { hasNoteLine, noteLines } from './note-lines';

test.each([
  ['Side: Bride', 'Table: 4\nSide: Bride', true],
  ['Side: Bride', ' SIDE :bride \r\nTable: 4', true],
  ['Side: Bride', 'Side: Bridegroom', false],
  ['Side: Bride', 'Side: Groom\nFriend of: Bride', false],
  ['Salio: 50,000', 'Ahadi: 50,000\nSalio: 0', false],
  ['Salio: 5,000', 'Salio: -5,000', false],
  ['UPANDE WA BIBI HARUSI', 'Upande wa bibi harusi', true],
  ['Bibi harusi', 'Rafiki wa bibi harusi', false],
])('%j is a line of %j: %s', (line, notes, isFound) => {
  expect(hasNoteLine(line)({ notes })).toBe(isFound);
});

test('lines are offered once each, the most shared first, and find as many guests as they count', () => {
  const guests = ['Table: 1\nSide: Bride', '', 'side: bride\n\nSide: Bride', 'Side: Groom'].map((notes) => ({ notes }));
  const lines = noteLines(guests);
  expect(lines.map(({ name }) => name)).toEqual(['Side: Bride', 'Table: 1', 'Side: Groom']);
  for (const { name, count } of lines) expect(guests.filter(hasNoteLine(name))).toHaveLength(count);
});
