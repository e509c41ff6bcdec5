// The lines of a list that were never meant as guests. A guest who lacks a phone must not be taken for one.
import { wordsOf } from '../search-words.js';
import { kindOfHeading, soleCardWord } from './headings.js';
import { partyWordsIn } from './party.js';
import { hasLetter, LONGEST_LINE, quoted, tidy, unlisted } from './text.js';

const TOTAL = /^(?:\d+ )?(?:grand |sub ?)?(?:jumla|totals?|sum)(?: kuu| ndogo)?(?:$| .*\d| (?:ya|of) )/;
const GROUP = '(?:wageni|ndugu|familia|marafiki|majirani|wafanyakazi|kamati|family|friends|relatives|colleagues)';
const COUPLE = '(?:(?:bibi|bi|bwana|bw) h?arusi|(?:bride|groom|bridegroom)s?)';
const SIDE = new RegExp(
  `^(?:\\w )?(?:upande .*|\\w+ side|${GROUP}|(?:${GROUP} )?(?:[wyz]a |kwa )?${COUPLE}(?: ${GROUP})?)(?: single| double)?(?: \\d+)?$`,
);
const PERSON =
  /^(?:mzee|mama|baba|bibi|babu|bi|bw|bwana|mr|mrs|ms|miss|dr|dkt|prof|mch|mchungaji|mwl|mhe|eng|shangazi|mjomba|kaka|dada|shee?i?k?he?|padri|askofu) /;
const TITLE = /\b(?:orodha|list|wageni|waalikwa|guests|imeandaliwa|prepared by|sahihi|asanteni|karibuni)\b|^nb /;
const OPENS_LIST =
  /\b(?:harusi|wedding|weds|send ?off|kitchen party|sherehe|mialiko|invitations?|majina|jina|names?|hi|hello|habari|tafadhali|please|20\d\d)\b|^(?:kamati|committee)/;
const PLAIN_NAME = /^\p{Lu}[\p{Ll}'’]+(?: \p{Lu}[\p{Ll}'’]+){1,2} *(?:$|[\t,;|])/u;
const OF_MANY = /\b(?:za|wenye|wote|zote|all|walio\w+|wafuatao|hawa|following|cards)\b/;
const DIALLED = /(?:^|[^\d,.])0\d\d|\+\d|\d{9}|\d{3}[ -]\d{3}[ -]\d\d/;

const spoken = (text) => wordsOf(text).join(' ');

/** Whether `text` names a side of the family, as `Bibi harusi` does and `Mama wa Bibi harusi` does not. */
export const isSide = (text) => SIDE.test(spoken(text));

/** The number that a line of a list starts with, if any. */
export const listNumberOf = (text) => Number(/^\W*(\d{1,4})\W/.exec(text)?.[1]) || undefined;

/** Whether a line starts as a person's name does: with Mzee, Mama, Dr and the like. */
export const isPerson = (text) => PERSON.test(spoken(unlisted(tidy(text)).body));

function isTitle(text, next, { isAtTop, isAboveHeadings }) {
  if (!hasLetter(text) || /^\W?(?:sep=|```)/.test(text)) return true;
  const { body } = unlisted(tidy(text));
  // What stands in brackets or after a dash describes a guest: Juma Said (Kamati).
  const [words, opening] = [body.replace(/\([^)]*\)/g, ''), body.replace(/(?:\(| \p{Pd} ).*/u, '')].map(spoken);
  const isAlone = !/[^\t;|,\s] *[\t;|][\t;|\s]*[^\t;|\s]/.test(text);
  if (soleCardWord(body.replace(/^[a-z][.)]/i, '')) || (isAlone && isSide(words))) return true;
  if (PERSON.test(words) && !/\bweds\b|\d{4}/.test(words)) return false;
  if (partyWordsIn(body).length > (OF_MANY.test(words) ? 0 : isAtTop ? 1 : Infinity)) return true;
  if (listNumberOf(text)) return false;
  // Among lines like `Asha: 0712…`, one that ends in a colon lacks its phone.
  const introduces = /:[\s*,;]*$/.test(text) && !/^[^\d:]+: *[+0]/.test(next.replace(/^\W*\d+\W/, ''));
  const saysSo = introduces || TITLE.test(words) || (isAtTop && OPENS_LIST.test(opening));
  return isAboveHeadings ? saysSo || !PLAIN_NAME.test(body) : isAlone && saysSo;
}

/** Whether a title is that of some guests, such as a side of the family, and not that of the list or of a card. */
function namesGroup(text, isAboveGuests) {
  const words = spoken(quoted(text));
  if (isSide(words) || /\b(?:upande|side)\b/.test(words)) return true;
  const isOfList = isAboveGuests && (!/:\W*$/.test(text) || TITLE.test(words) || OPENS_LIST.test(words));
  return hasLetter(words) && !isOfList && partyWordsIn(words).length === 0;
}

/**
 * Gives each of `rows` an `aside` where it is plainly `headings`, a `total` or a `title`, which may name a `group`; and
 * `isDialled` where it has a phone, right or faulty, and not just a date or an amount. It yields after each row.
 */
export function* findAsides(rows) {
  for (const row of rows) row.isDialled = row.holdsPhone && DIALLED.test(row.text.replace(/\d\d?[/.]\d\d?[/.]\d+/, ''));
  const [firstHeading, firstPhone] = ['isHeading', 'isDialled'].map((is) => rows.findIndex((row) => row[is]));
  for (const [at, row] of rows.entries()) {
    const [{ text }, next] = [row, rows[at + 1]];
    const isAboveGuests = firstPhone < 0 || at < firstPhone;
    const place = { isAtTop: isAboveGuests || next?.isHeading, isAboveHeadings: isAboveGuests && at < firstHeading };
    if (row.isHeading) row.aside = 'headings';
    else if (text.length > LONGEST_LINE) continue;
    else if (!/\b0\d{3}|\+\d/.test(text) && TOTAL.test(spoken(text))) row.aside = 'total';
    else if (!row.isDialled && isTitle(text, next?.text ?? '', place)) row.aside = 'title';
    if (row.aside === 'title' && namesGroup(text, isAboveGuests)) row.group = quoted(text);
    yield;
  }
}

/**
 * Headings that lost their tabs on the way part no columns, but they still say that a number beside a guest may be
 * something else than the party size → the heading that does so, such as Meza, if `text` has one.
 */
export function otherNumberIn(text) {
  const words = (!/\d{2}/.test(text) && text.match(/plus.?ones?|extra|\p{L}+/giu)) || [];
  const kinds = words.map(kindOfHeading);
  const has = (...wanted) => wanted.every((kind) => kinds.includes(kind));
  if (!has('name', 'phone') && !has('name', 'mobile') && !has('single', 'double')) return undefined;
  return words.find((_, at) => ['other', 'plusOnes', 'double'].includes(kinds[at]));
}
