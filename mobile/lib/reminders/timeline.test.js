import { isDoubled, notPlannedYet, offersFor, timelineOf } from './timeline';

const DAY_START = { startsAt: '2027-06-12T13:00:00.000Z', timeZone: 'Africa/Dar_es_Salaam' };
const reminder = (id, state, fields) => ({
  id,
  kind: 'reminder',
  filter: 'all',
  templateId: 'reminder',
  state,
  ...fields,
});

test('the timeline holds what is missed, planned and sent, and no plan that was cancelled', () => {
  const timeline = timelineOf([
    reminder('morning', 'planned', { dueAt: '2027-06-12T05:00:00Z' }),
    reminder('evening', 'planned', { dueAt: '2027-06-11T15:00:00Z' }),
    reminder('week', 'missed', { dueAt: '2027-06-05T07:00:00Z' }),
    reminder('cancelled', 'cancelled', { dueAt: '2027-06-06T07:00:00Z' }),
    reminder('sent early', 'queued', { dueAt: '2027-06-10T07:00:00Z', queuedAt: '2027-06-01T07:00:00Z' }),
    reminder('stopped', 'cancelled', { queuedAt: '2027-06-02T07:00:00Z' }),
    { id: 'invitation', kind: 'invite', state: 'queued', queuedAt: '2027-05-01T07:00:00Z' },
  ]);
  const ids = (part) => timeline[part].map(({ id }) => id);
  expect([ids('missed'), ids('planned'), ids('sent')]).toEqual([
    ['week'],
    ['evening', 'morning'],
    ['stopped', 'sent early'],
  ]);
});

const LATE = reminder('late', 'planned', { filter: 'not_arrived', dueAt: '2027-06-12T13:45:00Z' });
const EVENING = reminder('evening', 'planned', { dueAt: '2027-06-11T15:00:00Z' });

test.each([
  ['nothing is planned', [], '2027-05-01T00:00:00Z', [3, 2]],
  ['the week before has passed', [], '2027-06-08T00:00:00Z', [2, 2]],
  ['only latecomers are planned for', [LATE], '2027-05-01T00:00:00Z', [3, 1]],
  ['the evening before is planned', [EVENING], '2027-05-01T00:00:00Z', [2, 2]],
  ['that was moved by an hour', [{ ...EVENING, dueAt: '2027-06-11T16:00:00Z' }], '2027-05-01T00:00:00Z', [2, 2]],
  ['that is about a bus', [{ ...EVENING, templateId: 'custom' }], '2027-05-01T00:00:00Z', [3, 2]],
  ['thanks are planned', [{ ...LATE, templateId: 'thanks', filter: 'arrived' }], '2027-05-01T00:00:00Z', [3, 1]],
  ['the doors have just opened', [], '2027-06-12T13:10:00Z', [0, 2]],
  ['they have long been open', [], '2027-06-12T13:31:00Z', [0, 1]],
])('when %s, only what is of use is offered', (_, sends, now, counts) => {
  const { usual, extras } = offersFor(timelineOf(sends), DAY_START, Date.parse(now));
  expect([usual.length, extras.length]).toEqual(counts);
});

test('a day without a start is offered nothing', () => {
  expect(offersFor(timelineOf([]), { ...DAY_START, startsAt: null }, 0)).toEqual({ usual: [], extras: [] });
});

test.each([
  [true, {}, {}],
  [true, {}, { filter: 'not_opened' }],
  [true, {}, { filter: null, guestIds: ['a'] }],
  [true, { filter: null, guestIds: ['a', 'b'] }, { filter: null, guestIds: ['b'] }],
  [false, { filter: null, guestIds: ['a'] }, { filter: null, guestIds: ['b'] }],
  [false, { filter: 'arrived' }, { filter: 'not_arrived' }],
  [false, {}, { dueAt: '2027-06-12T05:00:00Z' }],
  [false, {}, { templateId: 'custom', text: 'Bus at 14:00' }],
])('planned twice is %s of %j beside %j', (expected, one, other) => {
  const planned = [one, { id: 'other', ...other }].map((fields) => ({ ...EVENING, ...fields }));
  expect(planned.map((send) => isDoubled(send, planned))).toEqual([expected, expected]);
});

test('guests who are planned the same for the same time are not planned it again', () => {
  const wanted = { ...EVENING, id: undefined, guestIds: ['a', 'b'] };
  expect(notPlannedYet(wanted, [{ ...EVENING, guestIds: ['b', 'c'] }])).toEqual(['a']);
  expect(notPlannedYet(wanted, [EVENING])).toEqual([]);
  expect(notPlannedYet(wanted, [{ ...EVENING, templateId: 'update' }])).toEqual(['a', 'b']);
});
