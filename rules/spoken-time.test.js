import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayName, shortDate, spokenDate, spokenTime } from './spoken-time.js';

const DAR = 'Africa/Dar_es_Salaam';
const at = (time) => `2027-06-12T${time}:00+03:00`;

for (const [time, swahili] of [
  ['00:00', 'saa 6:00 usiku'],
  ['03:59', 'saa 9:59 usiku'],
  ['04:00', 'saa 10:00 asubuhi'],
  ['06:05', 'saa 12:05 asubuhi'],
  ['07:00', 'saa 1:00 asubuhi'],
  ['12:00', 'saa 6:00 mchana'],
  ['16:30', 'saa 10:30 jioni'],
  ['18:59', 'saa 12:59 jioni'],
  ['19:00', 'saa 1:00 usiku'],
]) {
  test(`${time} is ${swahili}`, () => {
    assert.equal(spokenTime(at(time), DAR, 'sw'), swahili);
    assert.equal(spokenTime(at(time), DAR, 'en'), time);
  });
}

test("a date is the event's own, when UTC is still on the day before", () => {
  assert.equal(spokenDate(at('01:00'), DAR, 'en'), 'Saturday 12 June 2027');
  assert.equal(spokenDate(at('01:00'), DAR, 'sw'), 'Jumamosi 12 Juni 2027');
  assert.equal(shortDate(at('01:00'), DAR, 'en'), 'Sat 12 Jun');
  assert.equal(shortDate(at('01:00'), DAR, 'sw'), 'Jumamosi 12 Jun');
});

test("a default label is translated, and the host's own is kept", () => {
  assert.equal(dayName({ type: 'wedding', label: 'Wedding' }, 'sw'), 'Harusi');
  assert.equal(dayName({ type: 'wedding', label: 'Wedding' }, 'en'), 'Wedding');
  assert.equal(dayName({ type: 'other', label: 'Other' }, 'en'), 'Celebration');
  assert.equal(dayName({ type: 'other', label: 'Henna night' }, 'sw'), 'Henna night');
});
