// One free line, as in a chat: cut it into cells, then find one phone, one name and at most one party size.
import { LIMITS } from '../limits.js';
import { readPastedNumber } from './number.js';
import { agreedSize, cardWordIn, NUMBER_AFTER_NAME, partyOf, sizeOfWord, takePartyMarks } from './party.js';
import {
  damage,
  DIGIT_RUN,
  hasLetter,
  hasOpenQuote,
  mayBePhone,
  NO_NAME,
  NO_PHONE,
  OPEN_QUOTE,
  tidy,
  unlisted,
  unpadded,
} from './text.js';

const LABEL = /\b(?:name|jina|phone|tel|mobile|simu|namba)(?: no| number)? ?:|\b(?:idadi|party size) ?:|\btel\./giu;
const NUMBER_IN_THOUSANDS = /(?:^|[\t";])\d{3}(?:,\d{3}){2,3}(?=$|[\t";])/g;
const QUOTED_NUMBER = /=?["“]([+(\d][\d ().-]*)["”](?!")/g;
const CELL = /\s*=?["“”]((?:[^"“”]|"")*)["“”] *(?=$|[\t,;|:\p{Pd}]|[+(\d])|((?:(?! \p{Pd}|\p{Pd} )[^\t,;|:])+)/gu;
const NUMBER_SIGN = '(?:no\\.?|na\\.|namba|number|ya|#)';
const NUMBERED = `(?:(?:meza|table|tbl|group|kundi|kikundi|bus|basi|seat|kiti|room|chumba|gate|geti|zone|row|age|umri) ?${NUMBER_SIGN}?|(?:card|kadi) ?${NUMBER_SIGN}):? ?[1-9]\\d{0,2}`;
const MONEY =
  '(?:(?:ahadi|mchango|pledge|paid):? )?(?:(?:tshs?|tzs|kshs?|kes|ugx)\\.? ?)?[1-9]\\d{0,2}(?:,\\d{3})?,[05]00(?! [1-9]\\d\\d)(?:/[=-])?';
const SHORT_MONEY = '(?:elfu|laki|milioni) [1-9]\\d{0,2}(?![.,]\\d)|[1-9]\\d{0,2}(?:\\.\\d)?[km]';
const NOTE = new RegExp(`([\\s,;|])\\(?(${NUMBERED}|${MONEY}|${SHORT_MONEY})\\)?(?!\\d|,\\d{3}\\b|\\p{L})`, 'giu');
const NAMES_A_NUMBER = / (kadi|cards?|no\.?|namba|number|#)$/i;
// After a name in capitals, a word without one may be what the number counts: `Deo Kessy kreti 5`, `Balozi wa nyumba 10`.
const THING_AFTER_NAME = /\p{Lu}\S* (?:\p{Lu}\S*|wa|ya|la|cha) (\p{Ll}+)$/u;
// WhatsApp's way to cross out. One ~ alone comes before a sender's name.
const STRUCK_OUT = /~[^~\s][^~]*[^~\s]~/;

function problemOf(line) {
  if (damage(line)) return damage(line);
  if (hasOpenQuote(line)) return OPEN_QUOTE;
  if (STRUCK_OUT.test(line)) return 'This guest is struck out. Delete the line, or take off the ~ marks to add them.';
  return /[\t,;] ?-\d\d?(?![\d -]*\d)/.test(line) ? 'A party size cannot be negative.' : null;
}

/**
 * → `[{text, isFenced}]`. A number that ends a fenced cell is a part of the name, as in `Shangazi 2,0712…`.
 * Where tabs or semicolons part the columns, a comma between words is the name's own.
 */
function cellsOf(line) {
  const cells = [];
  const hasColumns = /[\t;|]/.test(line.replace(/"[^"]*"/g, ''));
  for (const match of line.matchAll(CELL)) {
    const text = (match[1]?.replace(/""/g, '"') ?? match[2]).trim().replace(/^'(.*)'$/, '$1');
    if (!/[\p{L}\p{N}]/u.test(text)) continue;
    const [last, end] = [cells[cells.length - 1], match.index + match[0].length];
    const gap = last && line.slice(last.end, match.index);
    const continuesName = hasColumns && last && !/[\t;|]/.test(gap) && !/\d/.test(last.text + text);
    const isFenced =
      match[1] !== undefined || line.includes('\t') || (/^,\S/.test(line.slice(end)) && !/ .* /.test(text));
    if (continuesName) Object.assign(last, { text: line.slice(last.start, end).trim(), end });
    else cells.push({ text, start: match.index, end, isFenced });
  }
  return cells;
}

/** Sorts a piece of a cell into `found`: `phones` as written, `names`, and other `numbers`. */
function sortPiece(text, found, startsLine) {
  // Away from the phone, digits beside words belong to the name, as in "Table 4 aunties".
  if (!text.match(DIGIT_RUN)?.some(mayBePhone) && hasLetter(text)) {
    found.names.push(startsLine ? text.replace(/^\d{1,5}[ \p{Pd}]/u, '') : text);
    return;
  }
  let from = 0;
  for (const { 0: match, index } of text.matchAll(DIGIT_RUN)) {
    const before = text.slice(from, index);
    const endOfWord = /\p{L}$/u.test(before) ? (/^\d{1,2}(?= |$)/.exec(match)?.[0] ?? '') : '';
    const run = match.slice(endOfWord.length).trim();
    if (hasLetter(before)) found.names.push(before + endOfWord);
    const isFirst = startsLine && from === 0 && !hasLetter(before);
    if (mayBePhone(run)) found.phones.push({ run, isFirst });
    else if (run && !(isFirst && /^\d+$/.test(run))) found.numbers.push(run.replace(/^\((.*)\)$/, '$1'));
    from = index + match.length;
  }
  if (hasLetter(text.slice(from))) found.names.push(text.slice(from));
}

/** → `{phones, names, numbers, parties, notes, isNameFenced}`, where `parties` are the sizes that say what they are. */
function sortLine(line) {
  const found = { phones: [], names: [], numbers: [], parties: [], notes: [], isNameFenced: false };
  const takeNote = (_, before, note) => {
    found.notes.push(note);
    return `${before},`;
  };
  const { body, wasNumbered } = unlisted(line);
  const bare = body
    .trim()
    .replace(NUMBER_IN_THOUSANDS, (number) => number.replace(/,/g, ''))
    .replace(NOTE, takeNote)
    .replace(LABEL, ',')
    .replace(QUOTED_NUMBER, ',$1,')
    .replace(/\bO(?=\d{3})/g, '0');
  cellsOf(bare).forEach(({ text, isFenced }, cellAt) => {
    const { parties, pieces } = takePartyMarks(text);
    const namesBefore = found.names.length;
    found.parties.push(...parties);
    pieces.forEach((piece, at) => sortPiece(piece, found, !wasNumbered && cellAt === 0 && at === 0));
    if (found.names.length > namesBefore) found.isNameFenced ||= isFenced;
  });

  const names = found.names.map(unpadded);
  const words = names.length > 1 ? names.filter(sizeOfWord) : [];
  return {
    ...found,
    names: names.filter((name) => !words.includes(name)),
    parties: [...found.parties, ...words.map(partyOf)],
  };
}

/**
 * → `{fields: {name, phone, partySize, notes}}` or `{error}`. `readPhone(text)` reads a number.
 * `otherNumber` is a heading above, such as Meza, that a bare number on this line may belong to.
 */
export function readGuestLine(content, readPhone, otherNumber) {
  const line = tidy(content).replace(/([\t,;])[\t,; ]{2,}/g, '$1 ');
  const problem = problemOf(line);
  if (problem) return { error: problem };

  const { phones, names, numbers, parties, notes, isNameFenced } = sortLine(line);
  if (phones.length === 0) return { error: NO_PHONE };
  if (phones.length > 1) return { error: 'There is more than one long number on this line. Keep one phone.' };
  const { phone, size: besidePhone, error } = readPastedNumber(phones[0], readPhone);
  if (error) return { error };
  if (names.length === 0) return { error: NO_NAME };
  if (names.length > 1) {
    return { error: `Is the name "${names[0]}" or "${names[1]}"? Keep one name, the phone and the party size.` };
  }

  let [name] = names;
  if (besidePhone) numbers.push(besidePhone);
  const [, shorter, afterName] = NUMBER_AFTER_NAME.exec(name) ?? [];
  if (numbers.length + parties.length === 0 && afterName <= LIMITS.partySize && !isNameFenced) {
    name = shorter;
    numbers.push(afterName);
  }
  const doubt = doubtOf(name, numbers, parties, otherNumber);
  const { size, error: conflict } = agreedSize([...parties, ...numbers.map(partyOf)]);
  return doubt || conflict ? { error: doubt ?? conflict } : { fields: { name, phone, partySize: size, notes } };
}

function doubtOf(name, numbers, parties, otherNumber) {
  if (numbers.length > 1) return `Is the party size ${numbers[0]} or ${numbers[1]}? Keep only that number.`;
  const meaning = otherNumber ?? (NAMES_A_NUMBER.exec(name) ?? THING_AFTER_NAME.exec(name))?.[1];
  if (numbers.length > 0 && meaning) {
    return `Is ${numbers[0]} the party size, or "${meaning}"? Write a party size as x${numbers[0]}, or take the number out.`;
  }
  const word = numbers.length + parties.length === 0 && cardWordIn(name);
  return word ? `Is "${word}" a part of the name? Put the party size after the phone.` : null;
}
