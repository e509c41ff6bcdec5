// The ways in which people write how many a card admits.
const CARD_WORDS = {
  single: 1,
  sgl: 1,
  mmoja: 1,
  double: 2,
  dbl: 2,
  couple: 2,
  wawili: 2,
  triple: 3,
  watatu: 3,
  wanne: 4,
  watano: 5,
};
// These mean a party only when they stand alone: Juma S is a name.
const LONE_WORDS = { s: 1, d: 2, one: 1, two: 2, three: 3, four: 4, moja: 1, mbili: 2, tatu: 3, nne: 4 };
const WORDS = new Map(Object.entries({ ...CARD_WORDS, ...LONE_WORDS }));
const CARD_WORD = Object.keys(CARD_WORDS).join('|');

const PEOPLE = '(?:people|persons?|pax|guests?|seats?|watu|mtu)';
const COUNTED = `[x×] ?\\d\\d?|(?:watu|mtu|party of|admits?) \\d\\d?|\\d\\d? ?${PEOPLE}`;
const WORDED = `(?:(?:watu|mtu|kadi(?: ya)?) )?(?:${CARD_WORD})(?: card)?`;
// +1 and +7 are country codes too, before any other digit than 0.
const PLUS = '\\+ ?[2-689](?!\\d)|\\+ ?[17](?!\\d|[ ().\\p{Pd}]*[1-9])|plus (?:one|[1-9](?!\\d))';
const MARKS = [
  `(^|\\s)[(\\[]?(${COUNTED})[)\\]]?(?=$|\\s)`,
  `(^|[\\s\\p{L}])[(\\[]?(${PLUS})[)\\]]?`,
  `(\\p{L}\\.? ?|^\\s*(?=\\S+$)|\\d ?(?=\\S+$))[(\\[]([1-9]\\d?)[)\\]]`,
  `()[(\\[] ?(${WORDED}|${Object.keys(LONE_WORDS).join('|')}) ?[)\\]]`,
  `( \\p{Pd} ?)([sd])$`,
  // A card's word ends the name, or stands beside the phone.
  `(^|[\\s\\d*_=/\\p{Pd}])(${WORDED})[.*_]*(?=$|[^\\p{L}]*$|[\\s\\p{Pd}]*[+(\\d\\0])`,
].map((mark) => new RegExp(mark, 'giu'));
const CARD_WORD_INSIDE = new RegExp(`(?:^|[^\\p{L}])(${CARD_WORD})(?!\\p{L})`, 'iu');

export const NUMBER_AFTER_NAME = /^(.*\p{L}\.?) ([1-9]\d?)$/u;
const WHOLE_NUMBER = /^(\d+)(?:[.,]0{1,2})?$/;
const NOTHING = /^(?:\p{Pd}*|n\/?a)$/iu;
const TICK_AFTER = /(\S) ?[✓✔✅☑]\ufe0f?$/u;
const YES = /^(?:yes|y|true|ndiyo|ndio|x|[✓✔✅☑√]\ufe0f?)$/iu;
const NO = /^(?:no|n|none|false|hapana|0)$/i;

/** The size that `text` names if it is all one word, such as Double, D or wawili. */
export const sizeOfWord = (text) => WORDS.get(text.toLowerCase().replace(/^[\s(*]+|[\s).*]+$/g, ''));

/** A word such as Double that stands where it may be a part of the name, if there is one. */
export const cardWordIn = (name) => CARD_WORD_INSIDE.exec(name)?.[1];

function partyOfMark(written) {
  const count = /\d+/.exec(written)?.[0] ?? written.split(' ').map(sizeOfWord).find(Boolean);
  const isPlus = /^(?:\+|plus)/i.test(written);
  return { written, size: Number(count) + (isPlus ? 1 : 0), isPlus };
}

/** Takes marks such as `x2`, `(2)`, `+1` and `Double` out of `text` → `{parties, pieces}`, the text between them. */
export function takePartyMarks(text) {
  const parties = [];
  const take = (_, before, written) => {
    parties.push(partyOfMark(written));
    return `${before}\0`;
  };
  const marked = MARKS.reduce((rest, mark) => rest.replace(mark, take), text);
  return { parties, pieces: marked.split('\0').map((piece) => piece.trim()) };
}

/** A number or a word as a party: `{written, size}`. A size that is no number stays text, for the schema to refuse. */
export const partyOf = (written) => ({
  written,
  size: sizeOfWord(written) ?? (WHOLE_NUMBER.test(written) ? Number(WHOLE_NUMBER.exec(written)[1]) : written),
});

/** The one size that all of `parties` give → `{size}`, with none for no parties, or `{error}`. */
export function agreedSize([first, ...others]) {
  // Double +1 may be two people or three, and Double x2 two or four.
  const multiplies = (word, times) => sizeOfWord(word.written) > 1 && /^[x×]/i.test(times.written);
  const other = others.find(
    (next) =>
      next.size !== first.size || next.isPlus || first.isPlus || multiplies(first, next) || multiplies(next, first),
  );
  if (!other) return { size: first?.size };
  return { error: `Is the party size ${first.written} or ${other.written}? Keep only that number.` };
}

/** The parties that a cell of party sizes gives. Under a `heading` such as Double, a tick stands for the heading. */
export function partiesInCell(cell, heading) {
  if (NOTHING.test(cell)) return [];
  if (sizeOfWord(heading) && (NO.test(cell) || YES.test(cell) || cell === '1')) {
    return NO.test(cell) ? [] : [partyOf(heading)];
  }
  const written = cell.replace(TICK_AFTER, '$1');
  const { parties, pieces } = takePartyMarks(written);
  return parties.length > 0 && !pieces.some(Boolean) ? parties : [partyOf(written)];
}

/** How many a cell of plus ones adds, or nothing if it does not say. */
export function plusOnesInCell(cell) {
  if (NOTHING.test(cell) || NO.test(cell)) return 0;
  if (YES.test(cell)) return 1;
  const digits = WHOLE_NUMBER.exec(cell.replace(/^\+ ?/, ''))?.[1];
  return digits && Number(digits);
}
