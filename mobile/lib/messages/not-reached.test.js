import { TRANSLATORS } from '@/lib/language/translators';
import { bestActionOf, listToChase, mostAlike, withMorningPlanned } from './not-reached';
import { sendTitle } from './send-words';

const event = { title: 'Our wedding', hostNames: 'Neema and Baraka', timeZone: 'Africa/Dar_es_Salaam' };
const day = { type: 'wedding', startsAt: '2027-06-12T13:00:00Z', venue: 'Mlimani Hall' };
const text = '{name}, the bus leaves {venue} at {time}.';
const send = { kind: 'reminder', templateId: 'custom', language: 'en', text, firstWords: text };
const guest = { guestId: 'asha', name: 'Asha', phone: '+255712000001', doorCode: '123456', partySize: 1 };

test('own words are read without their braces, and the list for callers fills in what all guests share', () => {
  expect(sendTitle(send, TRANSLATORS.sw.t)).toBe('“[jina], the bus leaves [mahali] at [saa].”');
  expect(listToChase([{ ...guest, send }], { event, day }, TRANSLATORS.en.t)).toContain(
    '“[name], the bus leaves Mlimani Hall at 16:00.”',
  );
});

test('a guest at the limit is offered the morning only until it is planned for them', () => {
  const atLimit = (guestId) => ({ ...guest, guestId, trouble: 'outdated', remedy: null, blockedBy: 'reminder_limit' });
  const change = (state, guestIds) => ({ state, filter: 'outdated', guestIds });
  const rows = withMorningPlanned(['asha', 'juma'].map(atLimit), [
    change('planned', ['asha']),
    change('cancelled', ['juma']),
  ]);
  expect(rows.map(bestActionOf)).toEqual(['call', 'update']);
  expect(mostAlike(rows)).toEqual([rows[1]]);
});
