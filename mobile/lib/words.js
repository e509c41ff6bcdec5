import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const numbers = new Intl.NumberFormat('en-US');

export const formatCount = (count) => numbers.format(count);

/** `countOf(1200, 'guest')` → "1,200 guests". */
export const countOf = (count, one, many = `${one}s`) => `${formatCount(count)} ${count === 1 ? one : many}`;

export const peopleOf = (count) => countOf(count, 'person', 'people');

/** "587 cards · 987 people". */
export const cardsAndPeople = (guests) =>
  `${countOf(guests.length, 'card')} · ${peopleOf(guests.reduce((sum, { partySize }) => sum + partySize, 0))}`;

/** "5 minutes ago". */
export const ago = (instant, now) =>
  now - new Date(instant) < 60_000 ? 'less than a minute ago' : `${formatDistanceStrict(instant, now)} ago`;

/** Lines or cells side by side, for a row of a list. */
export const onOneLine = (text) => text.trim().replace(/\s*[\t\n]\s*/g, ' · ');
