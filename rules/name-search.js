const PLAIN = /^[ -~]*$/;
// Marks and apostrophes join the letters around them: Ng’ang’a is one word.
const SILENT = /[\p{M}\p{Cf}'`‘’‛′ʹʻʼ]/gu;
const SEPARATORS = /[^\p{L}\p{N}]+/u;
const OWN_LETTERS = { ß: 's', ς: 'σ', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ŋ: 'ng', ɛ: 'e', ɔ: 'o' };
const OWN_LETTER = new RegExp(`[${Object.keys(OWN_LETTERS).join('')}]`, 'g');
const SHORTEST_INNER_MATCH = 3;

const decomposed = (text) =>
  text
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OWN_LETTER, (letter) => OWN_LETTERS[letter]);

// A name is heard at the door, not read, so Mohamed must find Mohammed.
const undoubled = (text) => text.replace(/([a-z])\1+/g, '$1');

function wordsOf(text) {
  const lower = PLAIN.test(text) ? text.toLowerCase() : decomposed(text);
  return undoubled(lower.replace(SILENT, '')).split(SEPARATORS).filter(Boolean);
}

function indexEntry(guest) {
  const words = wordsOf(guest.name);
  return { guest, spaced: ` ${words.join(' ')}`, joined: words.join('') };
}

/** A test for E.164 numbers that hold these digits, or null when the query is no part of a number. */
function phoneTest(query) {
  const typed = query.normalize('NFKC').replace(/\(0\)|[\p{Cf}\p{Pd}\s().]/gu, '');
  if (!/^\+?\d+$/.test(typed)) return null;
  const international = typed.replace(/^00/, '+');
  const national = typed.startsWith('0') ? new RegExp(`^\\+\\d{1,3}${typed.slice(1)}`) : null;
  return (phone) => phone.includes(typed) || phone.startsWith(international) || Boolean(national?.test(phone));
}

/**
 * Makes a search over `guests`, by name in any word order, and by phone for those that have one.
 * Guests whose words start with the query's come first, then looser matches; each group keeps the list's order.
 */
export function createSearch(guests) {
  let index;
  return (query) => {
    if (!query.replace(SILENT, '').trim()) return guests;
    index ??= guests.map(indexEntry);

    const terms = wordsOf(query);
    // A name can be all emoji or signs, which leave no word to look for.
    if (terms.length === 0) return guests.filter(({ name, phone }) => `${name} ${phone ?? ''}`.includes(query.trim()));

    const starts = terms.map((term) => ` ${term}`);
    const holdsDigits = phoneTest(query);
    const [close, loose] = [[], []];
    for (const { guest, spaced, joined } of index) {
      const isInside = (term, at) =>
        term.length < SHORTEST_INNER_MATCH ? spaced.includes(starts[at]) : joined.includes(term);
      if (starts.every((start) => spaced.includes(start))) close.push(guest);
      else if (terms.every(isInside) || (guest.phone && holdsDigits?.(guest.phone))) loose.push(guest);
    }
    return close.concat(loose);
  };
}
