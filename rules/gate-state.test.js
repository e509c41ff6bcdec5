import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isDayOver } from './day-hours.js';
import { GATE_STATES, gateState } from './gate-state.js';
import { HOUR_MS } from './local-time.js';

const DAY = { startsAt: '2027-06-12T13:00:00Z', timeZone: 'Africa/Dar_es_Salaam' };
const at = (hours) => Date.parse(DAY.startsAt) + hours * HOUR_MS;
const stateOf = (heard, now, isAtDoor, day = DAY) =>
  gateState({ lastSeenAt: new Date(at(heard)).toISOString(), isAtDoor }, day, at(now));

test('a phone is silent only after working the door in its hours, and not leaving it', () => {
  assert.equal(stateOf(1, 1.01, true), 'at_door');
  assert.equal(stateOf(1, 1.02, true), 'silent');
  assert.equal(stateOf(1, 1.02, false), 'away');
  assert.equal(stateOf(-5, -4, true), 'ready');
  assert.equal(stateOf(-5, 1, true), 'away');
  assert.equal(stateOf(1, 240, true), 'away');
});

test('a list that has not been opened for 7 days is no longer taken as ready', () => {
  assert.equal(stateOf(-200, -33, false), 'ready');
  assert.equal(stateOf(-200, -31, false), 'lapsed');
  assert.equal(gateState({ lastSeenAt: null }, DAY, at(0)), 'never_opened');
});

test('on a day with no start, an alarm ends by itself', () => {
  const undated = { ...DAY, startsAt: null };
  assert.deepEqual(
    [0.01, 5, 7].map((now) => stateOf(0, now, true, undated)),
    ['at_door', 'silent', 'ready'],
  );
});

test('whatever the times, a phone that left, or a day that is far off or over, raises no alarm', () => {
  const minutes = (min, max) => fc.integer({ min: 60 * min, max: 60 * max }).map((count) => count / 60);
  const property = fc.property(minutes(-30, 30), minutes(0, 200), fc.boolean(), (heard, since, isAtDoor) => {
    const state = stateOf(heard, heard + since, isAtDoor);
    assert.ok(GATE_STATES.includes(state));
    if (!isAtDoor || heard < -3 || isDayOver(DAY, DAY.timeZone, at(heard + since))) assert.notEqual(state, 'silent');
    else assert.ok(['at_door', 'silent'].includes(state));
  });
  fc.assert(property, { seed: 18, numRuns: 300 });
});
