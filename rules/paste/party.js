// The ways in which people write how many a card admits. A party is `{written, size}`.
import { LIMITS } from '../limits.js';

const CARD_WORDS = ['single|sgl|mmoja', 'double|dbl|couple|wawili', 'triple|watatu', 'wanne', 'watano'];
// These mean a party only when they stand alone or after `watu`: Juma S is a name, and so is Tatu.
const LONE_WORDS = ['s|moja', 'd|mbili', 'tatu', 'nne', 'tano', 'sita', 'saba', 'nane', 'tisa'];
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
// These are never read, only asked about: Singo is a surname too.
const NEAR_WORDS = [
  'sing(?:le|o|[eo]?l[ei]?)s?|sigle|sngl?|sg',
  'd(?:ou|au|[oua])bb?(?:le|[eou]?l[eiou]?|o)s?|db|couples|wanandoa',
  'tripp?les?',
];
const sizeIn = (...tables) => {
  const patterns = tables.flatMap((table) => table.map((words, at) => [new RegExp(`^(?:${words})$`, 'i'), at + 1]));
  return (word) => patterns.find(([pattern]) => pattern.test(word))?.[1];
};
const [sizeOfKnown, sizeOfNear] = [sizeIn(CARD_WORDS, LONE_WORDS, NUMBER_WORDS), sizeIn(NEAR_WORDS)];
const [CARD_WORD, NUMBER_WORD, NEAR_WORD] = [CARD_WORDS, NUMBER_WORDS, NEAR_WORDS].map((table) => table.join('|'));
const LONE_WORD = [...LONE_WORDS, NUMBER_WORD].join('|');

const PEOPLE = '(?:people|persons?|pax|guests?|seats?|watu|mtu)';
const COUNTED = `[x×] ?\\d+|(?:watu|mtu|party of|admits?)(?: ?\\d+| (?:${LONE_WORD}))|(?:\\d+ ?|(?:${NUMBER_WORD}) )${PEOPLE}`;
const WORDED = `(?:(?:watu|mtu|kadi(?: ya)?) )?(?:${CARD_WORD})(?: card)?`;
// +1 and +7 are country codes too, before any other digit than 0.
const PLUS = '\\+ ?[2-689](?!\\d)|\\+ ?[17](?!\\d|[ ().\\p{Pd}]*[1-9])|plus (?:one|[1-9](?!\\d))';
const MARKS = [
  `(^|\\s)[(\\[]?(${COUNTED.replaceAll('\\d+', '\\d\\d?')})[)\\]]?(?=$|\\s)`,
  `(^|[\\s\\p{L}])[(\\[]?(${PLUS})[)\\]]?`,
  `(\\p{L}\\.? ?|^\\s*(?=\\S+$)|\\d ?(?=\\S+$))[(\\[]([1-9]\\d?)[)\\]]`,
  `()[(\\[] ?(${WORDED}|${LONE_WORD}) ?[)\\]]`,
  `( \\p{Pd} ?)([sd])$`,
  // A card's word ends the name, or stands beside the phone.
  `(^|[\\s\\d*_=/\\p{Pd}])(${WORDED})[.*_]*(?=$|[^\\p{L}]*$|[\\s\\p{Pd}]*[+(\\d\\0])`,
].map((mark) => new RegExp(mark, 'giu'));
export const COUPLE = '(?:mr|bw|bwana|baba|dr|dkt|prof)\\.? ?(?:[&/+]|and|na?) ?(?:mrs|bi|bibi|mama)|mr\\.? ?mrs|m/m';
export const COMPANY = `(?:na|and|with|plus|&|\\+) ?(?:(?:mke|mume)(?:we)?|mwenza|wenzake|watoto|famil(?:y|ia)|wife|husband)|^\\P{L}*(?:${COUPLE}|spouse|mwenza)\\P{L}*$`;
const UNCOUNTED = `${COMPANY}|watu (?:kumi|ishirini|wengi)|kadi (?:mbili|tatu|nne|[2-4](?!\\d))|watakuja \\d+|\\d+ ?(?:x|kadi|cards?|ppl|adults|kids|children)|\\p{L}*double(?:cards?)?`;
const ANY_WORD = new RegExp(
  `(?:^|[^\\p{L}])(${COUNTED}|${PLUS}|${CARD_WORD}|${NEAR_WORD}|${UNCOUNTED})(?!\\p{L})|^[^\\p{L}\\d]*([sd])[^\\p{L}\\d]*$`,
  'giu',
);
export const NUMBER_AFTER_NAME = /^(.*\p{L}\.?)[ \p{Pd}]+([1-9]\d?)$/u;

export const LONGEST_SIZE = 40;
export const isSize = (size) => Number.isInteger(size) && size >= 1 && size <= LIMITS.partySize;

/** The size that `text` names if it is all one word, such as Double, D or wawili. */
export const sizeOfWord = (text) => sizeOfKnown(text.replace(/^[\s(*]+|[\s).*]+$/g, ''));

/** A number or one word as a party. It has no size if it is neither. */
export const partyOf = (written) => ({
  written,
  size: sizeOfWord(written) ?? (/^\d+(?:[.,]0{1,2})?$/.test(written) ? parseInt(written) : undefined),
});

function partyOfMark(written) {
  const count = Number(/\d+/.exec(written)?.[0]) || written.split(' ').map(sizeOfWord).find(Boolean);
  const isPlus = Boolean(count) && /^(?:\+|plus)/i.test(written);
  return { written, size: isPlus ? count + 1 : (count ?? sizeOfNear(written)), isPlus };
}

/** Takes marks such as `x2`, `(2)`, `+1` and `Double` out of `text` → `{parties, pieces}`, the text between them. */
export function takePartyMarks(text) {
  const parties = [];
  const take = (whole, before, written, at, all) => {
    // After a name, Mmoja may be the surname, so it is left to be asked about.
    if (/^ mmoja/i.test(whole) && /\p{L}/u.test(all[at - 1] ?? '')) return whole;
    parties.push(partyOfMark(written));
    return `${before}\0`;
  };
  const marked = MARKS.reduce((rest, mark) => rest.replace(mark, take), text);
  return { parties, pieces: marked.split('\0').map((piece) => piece.trim()) };
}

/** Every word in `text` that may speak of a card or a party, wherever it stands and however it is spelled. */
export const partyWordsIn = (text) =>
  (text.search(ANY_WORD) < 0 ? [] : [...text.matchAll(ANY_WORD)])
    .map(([, word, letter]) => partyOfMark(word ?? letter))
    .filter(({ size }) => !(size > LIMITS.partySize));

/** The parties that a cell of party sizes gives. */
export function partiesInCell(cell) {
  const written = cell.replace(/(\S) ?[✓✔✅☑]\ufe0f?$/u, '$1');
  const whole = partyOf(written);
  const { parties, pieces } = whole.size ? { parties: [] } : takePartyMarks(written);
  return parties.length > 0 && !pieces.some(Boolean) ? parties : [whole];
}

/** Whether a cell would pass for a party size. */
export const isSizeCell = (cell) => cell.length <= LONGEST_SIZE && isSize(partiesInCell(cell)[0].size);

/** How many a cell that is ticked or counted stands for: 0 for a no, 1 for a yes, and nothing if it does not say. */
export function countInCell(cell) {
  if (/^(?:\p{Pd}*|n\/?a|no|n|none|false|hapana|[✗✘❌☐])$/iu.test(cell)) return 0;
  if (/^(?:yes|y|true|ndiyo|ndio|x|v|[✓✔✅☑√]\ufe0f?)$/iu.test(cell)) return 1;
  return /^\+? ?\d+(?:[.,]0{1,2})?$/.test(cell) ? parseInt(cell.replace('+', '')) : undefined;
}
