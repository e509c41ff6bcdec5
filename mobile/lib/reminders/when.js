import { formatLocal } from '@karibu/rules/local-time.js';
import { countOf } from '@/lib/words';

const EVENING = '17:00';
const NOON = '12:00';

/** "Fri 11 Jun, 18:00", by the clocks at the venue. */
export const dueWords = (instant, { timeZone }) => formatLocal(instant, timeZone, 'EEE d MMM, HH:mm');

function beforeTheDay({ daysBefore, time }) {
  if (daysBefore === 0) return time < NOON ? 'That morning' : 'On the day';
  if (daysBefore === 1) return time >= EVENING ? 'The evening before' : 'The day before';
  if (daysBefore % 7 > 0) return `${daysBefore} days before`;
  return daysBefore === 7 ? 'A week before' : `${daysBefore / 7} weeks before`;
}

function afterTheStart(minutes) {
  if (minutes === 0) return 'At the start';
  return `${minutes % 60 === 0 ? countOf(minutes / 60, 'hour') : countOf(minutes, 'minute')} after the start`;
}

/** How a planned send's `when` stands to its day: "The evening before". */
export function relationWords(when) {
  if (when.at) return 'At a set time';
  return when.time ? beforeTheDay(when) : afterTheStart(when.minutesAfterStart);
}

/** The whole of a `when`: "The evening before, 18:00". */
export function whenWords(when, event) {
  if (when.at) return dueWords(when.at, event);
  return when.time ? `${relationWords(when)}, ${when.time}` : relationWords(when);
}
