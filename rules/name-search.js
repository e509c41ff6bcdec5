import { isBlank, isOneSlipFrom, undoubled, wordsOf } from './search-words.js';

const SHORTEST_INNER_MATCH = 3;
const SHORTEST_SLIP = 4;
// Said at the door with a name, but seldom written with it on the list.
const COURTESIES = new Set(
  `mr mrs ms miss dr dkt prof rev eng bw bwana bi bibi mzee mama baba ndugu dada kaka mhe mch family familia ukoo
   the of and na ya wa la`.split(/\s+/),
);

/** `written` and `heard` have a space around each word. */
function indexText(text) {
  const written = ` ${wordsOf(text).join(' ')} `;
  return { written, heard: undoubled(written) };
}

function indexGuest(guest) {
  const name = indexText(guest.name);
  const words = name.heard.trim().split(' ');
  return { guest, name, words, joined: words.join(''), notes: guest.notes ? indexText(guest.notes) : null };
}

function termOf(word) {
  const heard = undoubled(word);
  return { word, heard, start: ` ${word}`, whole: ` ${heard} `, isNumber: /^\d+$/.test(word) };
}

// Doubled letters are forgiven in a whole word only, or Anna would find Anastasia.
const startsWordOf = ({ written, heard }, { start, whole }) =>
  written.includes(start) || heard.includes(start) || heard.includes(whole);

// Abdulrahman finds Abdul Rahman.
const joinsWordsOf = ({ words, joined }, { heard }) =>
  joined.includes(heard) && words.some((word, at) => word + words[at + 1] === heard);

const isInName = (entry, term) => startsWordOf(entry.name, term) || joinsWordsOf(entry, term);

// Table 1 is not table 12.
const isInNotes = ({ notes }, term) =>
  notes !== null && (term.isNumber ? notes.written.includes(term.whole) : startsWordOf(notes, term));

/** A test for E.164 numbers that hold these digits, or null when the query is no part of a number. */
function phoneTest(query) {
  const typed = query.normalize('NFKC').replace(/\(0\)|[\p{Cf}\p{Pd}\s().]/gu, '');
  if (!/^\+?\d+$/.test(typed)) return null;
  const international = typed.replace(/^00/, '+');
  const national = typed.startsWith('0') ? new RegExp(`^\\+\\d{1,3}${typed.slice(1)}`) : null;
  return (phone) => phone.includes(typed) || phone.startsWith(international) || Boolean(national?.test(phone));
}

function matches(index, terms, holdsDigits) {
  const [byName, otherwise] = [[], []];
  for (const entry of index) {
    const { guest } = entry;
    if (terms.every((term) => isInName(entry, term))) byName.push(guest);
    else if (guest.phone && holdsDigits?.(guest.phone)) otherwise.push(guest);
    else if (entry.notes && terms.every((term) => isInName(entry, term) || isInNotes(entry, term))) {
      otherwise.push(guest);
    }
  }
  return byName.concat(otherwise);
}

function nearness(entry, term) {
  const { heard, isNumber } = term;
  if (isInName(entry, term)) return 3;
  if (isNumber) return 0;
  if (heard.length >= SHORTEST_INNER_MATCH && entry.joined.includes(heard)) return 2;
  return heard.length >= SHORTEST_SLIP && entry.words.some((word) => isOneSlipFrom(word, heard)) ? 2 : 0;
}

function nearest(index, terms) {
  const telling = terms.filter(({ word }) => !COURTESIES.has(word));
  let [best, found] = [1, []];
  for (const entry of index) {
    const score = telling.reduce((sum, term) => sum + nearness(entry, term), 0);
    if (score > best) [best, found] = [score, []];
    if (score === best) found.push(entry.guest);
  }
  return found;
}

/**
 * Makes a search over `guests`: `(query) → {found, isNear}`. It looks for the starts of words, in any order, in
 * their names, and in the phones and notes of those that have them. Matches by name come first, in the list's order.
 * Only when nobody matches does it give the nearest names, with `isNear`, which a screen must then say.
 */
export function createNearSearch(guests) {
  let index;
  return (query) => {
    if (isBlank(query)) return { found: guests, isNear: false };

    const terms = wordsOf(query).map(termOf);
    // A name can be all emoji or signs, which leave no word to look for.
    if (terms.length === 0) {
      const found = guests.filter(({ name, phone }) => `${name} ${phone ?? ''}`.includes(query.trim()));
      return { found, isNear: false };
    }

    index ??= guests.map(indexGuest);
    const found = matches(index, terms, phoneTest(query));
    if (found.length > 0) return { found, isNear: false };
    const near = nearest(index, terms);
    return { found: near, isNear: near.length > 0 };
  };
}

/** The same search for a chooser, where a near name does no harm: `(query) → found`. */
export function createSearch(guests) {
  const search = createNearSearch(guests);
  return (query) => search(query).found;
}
