// Text as a search compares it: no case, accents or signs.
const PLAIN = /^[ -~]*$/;
// Marks and apostrophes join the letters around them: Ng’ang’a is one word.
const SILENT = /[\p{M}\p{Cf}'`‘’‛′ʹʻʼ]/gu;
const THOUSANDS_MARK = /(\d),(?=\d{3})/g;
const SEPARATORS = /[^\p{L}\p{N}]+/u;
const OWN_LETTERS = { ß: 's', ς: 'σ', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ŋ: 'ng', ɛ: 'e', ɔ: 'o' };
const OWN_LETTER = new RegExp(`[${Object.keys(OWN_LETTERS).join('')}]`, 'g');

const decomposed = (text) =>
  text
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OWN_LETTER, (letter) => OWN_LETTERS[letter]);

export const isBlank = (text) => !text.replace(SILENT, '').trim();

/** The words of `text`, in small letters without accents. */
export function wordsOf(text) {
  const lower = PLAIN.test(text) ? text.toLowerCase() : decomposed(text);
  return lower.replace(SILENT, '').replace(THOUSANDS_MARK, '$1').split(SEPARATORS).filter(Boolean);
}

/** A name is heard at the door, not read, so Mohamed must find Mohammed. */
export const undoubled = (text) => text.replace(/([a-z])\1+/g, '$1');

/** Whether one word becomes the other by adding, dropping or changing a letter, or by swapping two. */
export function isOneSlipFrom(one, other) {
  if (Math.abs(one.length - other.length) > 1) return false;
  let at = 0;
  while (at < one.length && one[at] === other[at]) at += 1;
  const goOnAlike = (skip, otherSkip) => one.slice(at + skip) === other.slice(at + otherSkip);
  const isSwap = one[at] === other[at + 1] && one[at + 1] === other[at] && goOnAlike(2, 2);
  return goOnAlike(1, 1) || goOnAlike(1, 0) || goOnAlike(0, 1) || isSwap;
}
