// The lines of a list that were never meant as guests. A guest who lacks a phone must not be taken for one.
import { LONGEST_ROW } from './cells.js';
import { kindOfHeading } from './headings.js';
import { hasLetter, NO_PHONE } from './text.js';
import { wordsOf } from '../search-words.js';

export const HEADINGS = 'These are column headings, not a guest.';
const TOTAL = 'This is a total, not a guest.';

const TOTAL_WORD = /^(?:jumla|totals?|subtotal|sum)$/;
const BESIDE_TOTAL =
  /^(?:\d+|grand|sub|kuu|ndogo|ya|of|all|wote|wageni|waalikwa|invited|guests|watu|people|kadi|cards|rows|ahadi|pledges|michango|single|double|tshs?|tzs|kshs?|kes|ugx)$/;
const OPENS_SECTION = /\b(?:upande|side|orodha|list|wageni|waalikwa|guests)\b/;
const OPENS_LIST =
  /\b(?:harusi|wedding|weds|send ?off|kitchen party|sherehe|kamati|committee|mialiko|invitations?|majina|jina|names?|hi|hello|habari|tafadhali|please|20\d\d)\b/;
const FILE_MARK = /^\W?(?:sep=|```)/;
const DIALLED = /(?:^|[^\d,])0\d\d|\+\d|\d{9}/;
const NUMBERED = /^\W*\d{1,4}\W/;

const isTotal = (words) =>
  words.some((word) => TOTAL_WORD.test(word)) &&
  words.every((word) => TOTAL_WORD.test(word) || BESIDE_TOTAL.test(word));

function isTitle(text, words, isAtTop) {
  if (!hasLetter(text) || FILE_MARK.test(text)) return true;
  if (NUMBERED.test(text)) return false;
  const isAlone = !/[^\t;|,\s] *[\t;|][\t;|\s]*[^\t;|\s]/.test(text);
  const spoken = words.join(' ');
  return isAlone && (/:[\s*,;]*$/.test(text) || OPENS_SECTION.test(spoken) || (isAtTop && OPENS_LIST.test(spoken)));
}

/**
 * For each of `rows`, the message to pass it over with should it not read as a guest, or null where that is a fault.
 * It yields after each row.
 */
export function* findAsides(rows) {
  const firstHeading = rows.findIndex((row) => row.isHeading);
  // Above the headings, a long number is more often a date or a budget.
  const phones = rows.map((row, at) => row.holdsPhone && (at > firstHeading || DIALLED.test(row.text)));
  const [firstPhone, lastPhone] = [phones.indexOf(true), phones.lastIndexOf(true)];
  const asides = [];
  let isAfterLastTotal = false;
  for (const [at, { text, isHeading }] of rows.entries()) {
    const words = text.length > LONGEST_ROW ? [] : wordsOf(text);
    const isAboveHeadings = at < firstHeading && (firstPhone < 0 || at <= firstPhone || firstPhone > firstHeading);
    const isAtTop = at < firstPhone || rows[at + 1]?.isHeading;
    if (isHeading) asides.push(HEADINGS);
    else if (isTotal(words)) asides.push(TOTAL);
    else if (phones[at]) asides.push(null);
    else asides.push(isAboveHeadings || isAfterLastTotal || isTitle(text, words, isAtTop) ? NO_PHONE : null);
    isAfterLastTotal ||= asides[at] === TOTAL && at >= lastPhone;
    yield;
  }
  return asides;
}

/**
 * Headings that lost their tabs on the way part no columns, but they still say that a number beside a guest may be
 * something else than the party size → the heading that does so, such as Meza, if `text` has one.
 */
export function otherNumberIn(text) {
  const words = text.match(/plus.?ones?|extra|\p{L}+/giu) ?? [];
  const kinds = words.map(kindOfHeading);
  if (!kinds.includes('name') || !(kinds.includes('phone') || kinds.includes('mobile'))) return undefined;
  return words.find((_, at) => kinds[at] === 'other' || kinds[at] === 'plusOnes');
}
