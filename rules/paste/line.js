// One free line, as in a chat: cut it into cells, then find one phone, one name and at most one party size.
import { phrase } from '../phrase.js';
import { isSide } from './asides.js';
import { readPastedNumber } from './number.js';
import { isSize, NUMBER_AFTER_NAME, partyOf, partyWordsIn, sizeOfWord, takePartyMarks } from './party.js';
import { ask } from './size.js';
import { damage, DIGIT_RUN, hasLetter, hasOpenQuote, mayBePhone, quoted, tidy, unlisted, unpadded } from './text.js';

const LABEL =
  /\b(?:name|jina|phone|tel|mobile|simu|namba)(?: no| number)? ?:|\b(?:idadi|party size) ?:|\btel\.|\(?\b(?:hana simu|no phone)\b\)?/giu;
const NUMBER_IN_THOUSANDS = /(?:^|[\t";])\d{3}(?:,\d{3}){2,3}(?=$|[\t";])/g;
const QUOTED_NUMBER = /=?["“]([+(\d][\d ().-]*)["”](?!")/g;
const CELL = /\s*=?["“”]((?:[^"“”]|"")*)["“”] *(?=$|[\t,;|:\p{Pd}]|[+(\d])|((?:(?! \p{Pd}|\p{Pd} )[^\t,;|:])+)/gu;
const NUMBER_SIGN = '(?:no\\.?|na\\.|namba|number|ya|#)';
const NUMBERED = `(?:(?:meza|table|tbl|group|kundi|kikundi|bus|basi|seat|kiti|room|chumba|gate|geti|zone|row|age|umri) ?${NUMBER_SIGN}?|(?:card|kadi) ?${NUMBER_SIGN}):? ?[1-9]\\d{0,2}`;
const MONEY =
  '(?:(?:ahadi|mchango|pledge|paid):? )?(?:(?:tshs?|tzs|kshs?|kes|ugx)\\.? ?)?(?:[1-9]\\d{0,2}(?:,\\d{3})?,[05]00(?! [1-9]\\d\\d)|[1-9]\\d{1,3}000)(?:/[=-])?';
const SHORT_MONEY = '(?:elfu|laki|milioni) [1-9]\\d{0,2}(?![.,]\\d)|[1-9]\\d{0,2}(?:\\.\\d)?[km]';
const NOTE = new RegExp(`([\\s,;|])\\(?(${NUMBERED}|${MONEY}|${SHORT_MONEY})\\)?(?!\\d|,\\d{3}\\b|\\p{L})`, 'giu');
// A number may count the word before it: `Asha kadi 12`, `Deo Kessy kreti 5`, `Balozi wa nyumba 10`.
const COUNTED_THING = / ([Kk]adi|KADI|[Cc]ards?|[Nn]o\.?|[Nn]amba|#)$|\p{Lu}\S* (?:\p{Lu}\S*|wa|ya|la|cha) (\p{Ll}+)$/u;
// WhatsApp's way to cross out. One ~ alone comes before a sender's name.
const STRUCK_OUT = /~[^~\s][^~]*[^~\s]~/;

const isKnown = (text) => isSide(text) || sizeOfWord(text) || partyWordsIn(text).length > 0;

function problemOf(line) {
  if (damage(line)) return damage(line);
  if (hasOpenQuote(line)) return 'rules.paste.openQuote';
  if (STRUCK_OUT.test(line)) return 'rules.paste.struckOut';
  return /[\t,;] ?-\d\d?(?![\d -]*\d)/.test(line) ? 'rules.paste.negative' : null;
}

/**
 * A line's cells → `[{text, isFenced}]`. A cell is fenced when a spreadsheet wrote its bounds, and not a person. A
 * number at its end is then a part of the name, as in `Shangazi 2,0712…`.
 * Where tabs or semicolons part the columns, a comma between words is the name's own.
 */
function cutLine(line) {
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

/** Sorts a piece of a cell into `found`: `phones` as written, `texts`, and other `numbers`. */
function sortPiece(text, found, { startsLine, isFenced }) {
  const match = [...text.matchAll(DIGIT_RUN)].find(([run]) => mayBePhone(run));
  if (match) {
    const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
    const endOfWord = /\p{L}$/u.test(before) ? (/^\d{1,2}(?= |$)/.exec(match[0])?.[0] ?? '') : '';
    sortPiece(before + endOfWord, found, { startsLine, isFenced });
    const run = match[0].slice(endOfWord.length).trim();
    found.phones.push({ run, isFirst: startsLine && !hasLetter(before), after });
    sortPiece(after, found, {});
  } else if (hasLetter(text)) {
    // Away from the phone, digits beside words belong to the name, as in "Table 4 aunties".
    const written = unpadded(startsLine ? text.replace(/^\d{1,5}[ \p{Pd}]/u, '') : text);
    found.texts.push({ written, isFenced, isAfterPhone: found.phones.length > 0 });
  } else if (!(startsLine && /^\d+$/.test(text.trim()))) {
    found.numbers.push(...(text.match(DIGIT_RUN) ?? []).map((run) => run.replace(/^\((.*)\)$/, '$1')));
  }
}

/** → `{phones, texts, numbers, parties, notes}`, where `parties` are the sizes that say what they are. */
function sortLine(line) {
  const found = { phones: [], texts: [], numbers: [], parties: [], notes: [] };
  const takeNote = (whole, before, note, at, all) => {
    // Bare digits are a part of the phone, unless it is whole without them.
    const beside = /[\d ()-]{0,20}$/.exec(all.slice(0, at + 1)) + /^[\d ()-]*/.exec(all.slice(at + whole.length));
    if (/^\d+$/.test(note) && /^\d{1,8}$/.test(beside.replace(/\D/g, ''))) return whole;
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
  cutLine(bare).forEach(({ text, isFenced }, cellAt) => {
    const { parties, pieces } = takePartyMarks(text);
    found.parties.push(...parties);
    pieces.forEach((piece, at) => sortPiece(piece, found, { startsLine: !wasNumbered && cellAt + at === 0, isFenced }));
  });
  return found;
}

/**
 * → `{fields}`, as `sizeGuest` takes them and with a `phone` or null, or `{error}`. `readPhone(text)` reads a number.
 * `otherNumber` is a heading above, such as Meza, that a bare number on this line may belong to.
 */
export function readGuestLine(content, readPhone, otherNumber) {
  const line = tidy(content).replace(/([\t,;])[\t,; ]{2,}/g, '$1 ');
  if (problemOf(line)) return { error: problemOf(line) };
  const { phones, texts, numbers, parties, notes } = sortLine(line);
  if (phones.length > 1) return { error: 'rules.paste.twoPhones' };
  const { phone = null, size: besidePhone, error } = phones[0] ? readPastedNumber(phones[0], readPhone) : {};
  if (error) return { error };
  if (texts.length === 0) return { error: phone ? 'rules.paste.noName' : 'rules.paste.noPhone' };

  const named = texts.find(({ written }) => !isSide(written) && !sizeOfWord(written)) ?? texts[0];
  const others = texts.filter((text) => text !== named);
  const strange = others.filter(({ written }) => phone && !isKnown(written));
  const rival = strange.find(({ isAfterPhone }) => !isAfterPhone);
  if (rival) return { error: phrase('rules.paste.twoNames', { one: named.written, other: rival.written }) };
  const unread = [];
  for (const { written } of others) {
    if (sizeOfWord(written)) parties.push(partyOf(written));
    else notes.push(written);
    unread.push(...partyWordsIn(written));
  }

  if (besidePhone) numbers.push(besidePhone);
  const [, shorter, afterName] = NUMBER_AFTER_NAME.exec(named.written) ?? [];
  const endsInSize = numbers.length + parties.length === 0 && isSize(Number(afterName)) && !named.isFenced;
  const name = endsInSize ? shorter : named.written;
  if (endsInSize) numbers.push(afterName);
  // Words that stand where the size would, and that we do not know, may be another way to say it.
  if (numbers.length + parties.length + unread.length === 0) unread.push(...strange);

  const counted = strange.find(({ written }) => besidePhone && phones[0].after.trim() === written);
  const thing = otherNumber ?? counted?.written ?? COUNTED_THING.exec(name)?.slice(1).find(Boolean);
  const number = thing && numbers.length === 1 && numbers.pop();
  const doubt = number && ask('number', { number, thing: quoted(thing) }, [Number(number)], `${thing} ${number}`);
  return { fields: { name, phone, notes, parties: [...parties, ...numbers.map(partyOf)], unread, doubt } };
}
