// One line of a pasted list: tidy it, cut it into cells, then find one phone, one name and at most one party size.
import { readPastedNumber } from './pasted-number.js';
import { plainDigits } from './phone.js';
import { typedGuestSchema } from './schemas.js';

// The patterns below never see more than this, which keeps the time linear in the size of a paste.
const LONGEST_LINE = 400;

const CHAT_STAMP = /^(?:\[[^\]]*\d[:.]\d\d[^\]]*\]|\d+[/.-]\d+[/.-]\d+,? \d+[:.]\d\d(?: ?[ap]m)? -) [^:]+: ?/i;
const LABEL = /\b(?:name|jina|phone|tel|mobile|simu|namba)(?: no| number)? ?:|\btel\./giu;
const BULLET = /^(?:[\s|•·▪◦*>\p{Pd}\p{Extended_Pictographic}]|\ufe0f)+/u;
const LIST_NUMBER = /^(?:[#(]?\d{1,5}(?:[.)]+(?=\s*[^\d\s]|\s*0\d{8})|\ufe0f?\u20e3)|[1-9]\d{0,4}[.)]+\s|[a-z]\))/u;
const NUMBER_IN_THOUSANDS = /(?:^|[\t";])\d{3}(?:,\d{3}){2,3}(?=$|[\t";])/g;
const QUOTED_NUMBER = /=?["“]([+(\d][\d ().-]*)["”](?!")/g;
const CELL = /\s*=?["“”]((?:[^"“”]|"")*)["“”] *(?=$|[\t,;|:\p{Pd}]|[+(\d])|((?:(?! \p{Pd}|\p{Pd} )[^\t,;|:])+)/gu;
const DIGIT_RUN = /[+(]{0,2}\d(?:[\d ()./\p{Pd}]*\d)?\)?/gu;
const PEOPLE = '(?:people|persons?|pax|guests?|seats?|watu|mtu)';
const MARKED_SIZE = new RegExp(
  `(?:^|\\s)[(\\[]?(?:[x×] ?(\\d\\d?)|(?:watu|mtu|party of) (\\d\\d?)|(\\d\\d?) ?${PEOPLE})[)\\]]?(?=$|\\s)|\\((\\d\\d?)\\)$`,
  'iu',
);
const NAME_PADDING = /^[\s*_~=/.)\p{Pd}]+|(?:[\s*_~=/(✅✔✓☑\p{Pd}]|\ufe0f)+$/gu;

const hasLetter = (text) => /\p{L}/u.test(text);
const digitCount = (text) => text.replace(/\D/g, '').length;
const mayBePhone = (run) => digitCount(run) >= (run.startsWith('+') ? 4 : 6);
const count = (text, pattern) => text.match(pattern)?.length ?? 0;

/** The line without what keyboards, chat apps and empty columns added. */
const tidy = (line) =>
  plainDigits(line)
    .replace(/(?![\u200c\u200d])\p{Cf}/gu, '')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\u2212/g, '-')
    .replace(/\*\*/g, '')
    .replace(/[^\S\t]+/g, ' ')
    .replace(/([\t,;])[\t,; ]{2,}/g, '$1 ')
    .trim();

/** Why this line cannot be trusted at all, if so. */
function damage(line) {
  if (line.length > LONGEST_LINE) return 'This line is too long. Put each guest on a line of their own.';
  if (/\d[.,]?\d*E\+\d/i.test(line)) {
    return 'The spreadsheet shortened this phone number. Set its column to Text there, then copy it again.';
  }
  if (/(?!\t)[\p{Cc}\ufffd]/u.test(line)) return 'This line was damaged when it was copied. Type it again.';
  if (count(line, /["“”]/g) % 2) return 'A quote on this line is not closed. Put the whole guest on one line.';
  if (/[\t,;] ?-\d\d?(?![\d -]*\d)/.test(line)) return 'A party size cannot be negative.';
  return null;
}

/** → `[{text, start, end}]`. Where tabs or semicolons part the columns, a comma between words is the name's own. */
function cellsOf(line) {
  const cells = [];
  const hasColumns = /[\t;|]/.test(line);
  for (const match of line.matchAll(CELL)) {
    const text = (match[1]?.replace(/""/g, '"') ?? match[2]).trim().replace(/^'(.*)'$/, '$1');
    if (!/[\p{L}\p{N}]/u.test(text)) continue;
    const [last, end] = [cells.at(-1), match.index + match[0].length];
    const gap = last && line.slice(last.end, match.index);
    const continuesName = hasColumns && last && !/[\t;|]/.test(gap) && !/\d/.test(last.text + text);
    if (continuesName) Object.assign(last, { text: line.slice(last.start, end).trim(), end });
    else cells.push({ text, start: match.index, end });
  }
  return cells.map((cell) => cell.text);
}

/** Sorts what one cell holds into `found`: `phones` as written, `names`, and other `numbers`. */
function sortCell(cell, found, startsLine) {
  const marked = MARKED_SIZE.exec(cell);
  if (marked) found.numbers.push(marked.slice(1).find(Boolean));
  const text = marked ? cell.replace(marked[0], ' ').trim() : cell;

  // Away from the phone, digits beside words belong to the name, as in "Table 4 aunties".
  const holdsPhone = text.match(DIGIT_RUN)?.some(mayBePhone);
  if (!holdsPhone && hasLetter(text)) {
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
    else if (run && !(isFirst && /^\d+$/.test(run))) found.numbers.push(run);
    from = index + match.length;
  }
  if (hasLetter(text.slice(from))) found.names.push(text.slice(from));
}

/** → `{guest: {name, phone, partySize}}` or `{error}`. */
export function readGuestLine(content, phoneOptions) {
  const line = tidy(content);
  const problem = damage(line);
  if (problem) return { error: problem };

  const unlisted = line.replace(CHAT_STAMP, '').replace(BULLET, '');
  const body = unlisted
    .replace(LIST_NUMBER, '')
    .replace(LABEL, ',')
    .replace(NUMBER_IN_THOUSANDS, (number) => number.replace(/,/g, ''))
    .replace(QUOTED_NUMBER, ',$1,')
    .replace(/\bO(?=\d{3})/g, '0');
  const mayStartWithListNumber = !LIST_NUMBER.test(unlisted);
  const found = { phones: [], names: [], numbers: [] };
  cellsOf(body).forEach((cell, index) => sortCell(cell, found, mayStartWithListNumber && index === 0));

  if (found.phones.length === 0) return { error: 'There is no phone number on this line.' };
  if (found.phones.length > 1) return { error: 'There is more than one long number on this line. Keep one phone.' };
  const { phone, size, error } = readPastedNumber(found.phones[0], phoneOptions);
  if (error) return { error };

  const names = found.names.map((name) => name.replace(NAME_PADDING, '').replace(/^["“]([^"“”]*)["”]$/, '$1'));
  const numbers = size ? [...found.numbers, size] : found.numbers;
  if (names.length === 0) return { error: 'There is no name on this line.' };
  if (names.length > 1) {
    return { error: `Is the name "${names[0]}" or "${names[1]}"? Keep one name, the phone and the party size.` };
  }
  if (numbers.length > 1) return { error: `Is the party size ${numbers[0]} or ${numbers[1]}? Keep only that number.` };
  return checked({ name: names[0], phone, partySize: numbers[0]?.replace(/^\((.*)\)$|\.0+$/, '$1') ?? 1 });
}

function checked(guest) {
  const { data, error } = typedGuestSchema.safeParse(guest);
  return data ? { guest: data } : { error: error.issues[0].message };
}
