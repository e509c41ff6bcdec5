import { detailsToTell, hasInvitationsOut } from './change-of-plan';

const DAY = { startsAt: '2027-06-12T13:00:00.000Z' };
const BEFORE = Date.parse('2027-06-01T00:00:00Z');

test('only a new date, time or venue of a day that is not over is news', () => {
  expect(detailsToTell({ time: '14:00', venue: 'Mlimani', label: 'Harusi' }, DAY, BEFORE)).toEqual(['time', 'venue']);
  expect(detailsToTell({ cardMessage: 'Karibu', venue: '' }, DAY, BEFORE)).toEqual([]);
  expect(detailsToTell({ venue: 'Mlimani' }, DAY, Date.parse('2027-06-14T00:00:00Z'))).toEqual([]);
});

test('invitations are out once one may have reached a guest', () => {
  const none = { notSent: 3, failed: 2, queued: 0, sent: 0, delivered: 0, unknown: 0, reached: 0 };
  expect(hasInvitationsOut(none)).toBe(false);
  expect(hasInvitationsOut({ ...none, unknown: 1 })).toBe(true);
  expect(hasInvitationsOut({ ...none, reached: 1 })).toBe(true);
});
