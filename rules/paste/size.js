// A party size is never guessed: a word for a card or a party that the reading has not used is a question for the host.
import { LIMITS } from '../limits.js';
import { phrase } from '../phrase.js';
import { COMPANY, COUPLE, isSize, LONGEST_SIZE, partyOf, partyWordsIn, sizeOfWord } from './party.js';
import { quoted, unpadded } from './text.js';

// Single Mtambalike, Juma Mmoja and John Singo are names.
const SURNAME = /^(?:S[a-z]+|Mmoja)$/;
const IS_COMPANY = new RegExp(COMPANY, 'iu');
const IS_COUPLE = new RegExp(`\\b(?:${COUPLE})\\b`, 'i');
const IS_SEVERAL = /[\p{L}.] ?[&+] ?\p{L}|[ (](?:and|na|with) \p{L}|\bfamil(?:y|ia)\b/iu;

function without(name, word) {
  const at = name.lastIndexOf(word);
  return (name.slice(0, at) + name.slice(at + word.length)).replace(/[([] *[)\]]/, '');
}

/**
 * A question, with the `sizes` that are likely. Rows that raise the same one share its `key`, and so its answer.
 * A `note` is what the guest's notes keep if it turns out to be no size.
 */
export function ask(code, values, sizes, note) {
  const message = phrase(`rules.paste.ask.${code}`, values);
  return { key: message, message, sizes: sizes.filter(isSize), note };
}

// What a word means for a guest with no size says nothing of one whose row gives another, so `own` is in the key.
const askAboutWord = ({ written, size, heading }, own) =>
  ask(heading ? 'wordUnder' : 'word', { word: quoted(written), heading, own }, [size, own]);

/** The question about a name for more than one person, if it is one. All couples share an answer, and families do not. */
function askAboutName(name) {
  const isCouple = IS_COUPLE.test(name);
  if (!isCouple && !IS_SEVERAL.test(name)) return null;
  return { ...ask('several', { name: quoted(name) }, []), ...(isCouple && { key: 'couples' }) };
}

/** The one size that `parties` give → `{size}`, or `{doubt}`. */
function agreedSize(parties) {
  const odd = parties.find(({ size }) => !isSize(size));
  if (odd) {
    const [word, sizes] = [
      quoted(odd.written) || odd.written.slice(0, LONGEST_SIZE),
      partyWordsIn(odd.written).map(({ size }) => size),
    ];
    return { doubt: ask('notASize', { word, most: LIMITS.partySize }, sizes, odd.note ?? word) };
  }
  const [first, ...others] = parties;
  // Double +1 may be two people or three, and Double x2 two or four.
  const isTimes = parties.some(({ written }) => /^[x×]/i.test(written));
  const adds = ({ isPlus, written }) => isPlus || (isTimes && sizeOfWord(written) > 1);
  const other = others.find((next) => next.size !== first.size || adds(first) || adds(next));
  if (!other) return { size: first?.size };
  return { doubt: ask('twoSizes', { one: first.written, other: other.written }, [first.size, other.size]) };
}

/**
 * Sizes a guest from the `parties` and `plusOnes` that were read, the `unread` words of their row, the reading's own
 * `doubt`, and their `part` of the list → `{name, notes, partySize, question}`. With a question, or nothing said, there
 * is no size. The host may have `set` this guest's size, and has `answers` by key: a size, or null for "that is none".
 */
export function sizeGuest({ name, notes, parties, plusOnes = [], unread, doubt, letter }, part, { set, answers }) {
  const agreed = agreedSize(parties);
  const total = plusOnes.reduce((sum, count) => sum + count, agreed.size ?? 1);
  const own = agreed.doubt || plusOnes.length === 0 ? agreed : agreedSize([partyOf(String(total))]);
  const inName = [...partyWordsIn(name), ...(letter ? [partyOf(letter)] : [])];
  const words = [...inName.filter(({ written }) => !(own.size && SURNAME.test(written))), ...unread];
  // Words for company, such as na mkewe, agree with any size but 1.
  const agrees = ({ written, size }) => own.size && (size === own.size || (own.size > 1 && IS_COMPANY.test(written)));
  const questions = [
    own.doubt,
    ...words.filter((word) => !agrees(word)).map((word) => askAboutWord(word, own.size)),
    doubt,
    !own.size && part?.question,
    !own.size && !part?.size && inName.length === 0 && askAboutName(name),
  ].filter(Boolean);

  const question = questions.find(({ key }) => answers.get(key) !== null);
  const partySize = set ?? (question ? answers.get(question.key) : (own.size ?? part?.size));
  if (question && !partySize) return { name, notes, question };
  const used = inName.find(({ written, size }) => size === partySize && !SURNAME.test(written));
  const unused = questions.filter(({ note, sizes }) => note && !sizes.includes(partySize));
  return {
    name: (used && unpadded(without(name, used.written))) || name,
    notes: [...notes, ...unused.map(({ note }) => note)],
    partySize,
  };
}
