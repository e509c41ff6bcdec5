import { changesBetween, completed, correctionOf, draftAt, draftOf, morningAfter, orderOf } from './draft';

const EVENT = { language: 'sw', timeZone: 'Africa/Dar_es_Salaam' };
const SCENE = { event: EVENT, day: { startsAt: '2027-06-12T16:00:00+03:00' }, now: Date.parse('2027-06-01') };
const orderAt = (params, scene) => orderOf(completed(draftAt({ kind: 'reminder', ...params }, { ...SCENE, ...scene })));

test.each([
  [{}, 'reminder', 'all'],
  [{ template: 'ask' }, 'ask', 'no_answer'],
  [{ template: 'update' }, 'update', 'outdated'],
  [{ template: 'custom' }, 'custom', 'expected'],
  [{ template: 'thanks', audience: 'expected' }, 'thanks', 'expected'],
  [{ template: 'nonsense', audience: 'left_out', when: '{' }, 'reminder', 'all'],
  [{ kind: 'invite', template: 'thanks' }, 'invite', 'not_sent'],
])('the form at %j starts on %s to %s', (params, templateId, filter) => {
  expect(orderAt(params)).toMatchObject({ templateId, filter, language: 'sw' });
});

test('it starts on thanks the morning after, and on a balance for those who owe', () => {
  expect(orderAt({}, { now: Date.parse('2027-06-13T09:00:00+03:00') }).templateId).toBe('thanks');
  expect(orderAt({ audience: 'owing' }).text).toMatch(/^Mpendwa {name}.*{balance}/);
});

const STORED = { id: 's1', kind: 'reminder', templateId: 'custom', text: 'Basi', language: 'sw', filter: 'outdated' };

test('a stored send for named guests keeps its filter until another audience is chosen', () => {
  const draft = draftOf({ ...STORED, guestIds: ['a'] });
  expect(orderOf(draft)).toMatchObject({ filter: 'outdated', guestIds: ['a'] });
  expect(changesBetween(orderOf(draft), orderOf({ ...draft, audience: 'all' }))).toEqual({
    filter: 'all',
    guestIds: null,
  });
});

test('a correction goes at once, in the same words, to those who got nothing', () => {
  const { id, ...wording } = STORED;
  const correction = correctionOf({ ...STORED, guestIds: ['a'], when: { daysBefore: 1, time: '18:00' } });
  expect(orderOf(correction)).toEqual({ ...wording, filter: 'left_out', replaces: id });
});

test.each([
  [{ daysBefore: 1, time: '03:00' }, '06-11T03:00', { daysBefore: 1, time: '08:00' }],
  [{ daysBefore: 1, time: '22:00' }, '06-11T22:00', { daysBefore: 0, time: '08:00' }],
  [{ daysAfter: 1, time: '22:00' }, '06-13T22:00', { daysAfter: 2, time: '08:00' }],
  [{ daysAfter: 14, time: '22:00' }, '06-26T22:00', { at: '2027-06-27T05:00:00.000Z' }],
  [null, '06-01T23:30', { at: '2027-06-02T05:00:00.000Z' }],
  [null, '06-02T06:30', { at: '2027-06-02T05:00:00.000Z' }],
])('the morning after %j, at %s, is %j', (when, due, morning) => {
  expect(morningAfter(when, `2027-${due}:00+03:00`, EVENT.timeZone)).toEqual(morning);
});
