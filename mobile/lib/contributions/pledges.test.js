import { openPledgesOf } from './pledges';

const pledge = (id, fields) => ({
  id,
  guestId: 'g1',
  contributorName: 'Asha Mushi',
  currency: 'TZS',
  balance: '5',
  ...fields,
});
const entries = [
  pledge('newer'),
  pledge('paid', { balance: '0' }),
  pledge('cash', { balance: null }),
  pledge('dollars', { currency: 'USD' }),
  pledge('namesake', { guestId: 'g2' }),
  pledge('unlisted', { guestId: null, contributorName: 'Mjomba Ali' }),
  pledge('older'),
];
const found = (giver) => openPledgesOf(entries, { currency: 'TZS', ...giver }).map(({ id }) => id);

test("a guest's money can pay their own open pledges in its currency, the oldest first", () => {
  expect(found({ guestId: 'g1', contributorName: 'Asha Mushi' })).toEqual(['older', 'newer']);
});

test('a typed name finds its pledge however it is spaced, and part of a name finds none', () => {
  expect(found({ contributorName: ' mjomba  ALI' })).toEqual(['unlisted']);
  for (const contributorName of ['Mjomba', '']) expect(found({ contributorName })).toEqual([]);
});
