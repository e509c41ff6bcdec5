// Made-up guests are written out in many shapes, and read back.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readPastedList } from '../../test/support/paste.js';

const SEEDED = { seed: 12, numRuns: 400 };
const oneOf = (...values) => fc.constantFrom(...values);

const GUESTS = fc.uniqueArray(
  fc.record({
    first: oneOf('Asha', 'Mr & Mrs', 'Ng’ang’a', 'Dkt. Wanjirũ', 'Mary-Jane', 'José', 'Mama', 'Baraka'),
    last: oneOf('Mushi', 'Kimaro', 'O’Brien', 'wa Juma', 'علي', 'Simu', 'Lyimo'),
    digits: fc.integer({ min: 710_000_000, max: 719_999_999 }).map(String),
    size: fc.oneof(fc.integer({ min: 1, max: 2 }), fc.integer({ min: 1, max: 9 })),
    table: fc.integer({ min: 1, max: 30 }),
    side: oneOf('Bride', 'Groom', ''),
    remark: oneOf('', 'By bus; late', 'Says "yes", twice', 'Two lines\nof it', 'Call 0754000000'),
  }),
  { minLength: 1, maxLength: 8, selector: ({ digits }) => digits },
);
const nameOf = ({ first, last }) => `${first} ${last}`;

const PHONE_SPELLING = oneOf(
  (digits) => `0${digits}`,
  (digits) => digits,
  (digits) => `+255${digits}`,
  (digits) => `255${digits}`,
  (digits) => `0${digits.match(/.../g).join(' ')}`,
  (digits) => `+255 ${digits.match(/.../g).join('-')}`,
);
const cardWord = (size, words = ['Single', 'Double']) => words[size - 1] ?? String(size);

/** A column under one of `headings`. */
const column = (headings, write, more) => oneOf(...headings).map((heading) => [{ heading, write, ...more }]);
const perhaps = (columns) => fc.oneof(fc.constant([]), columns);

const NAME_COLUMNS = fc.oneof(
  column(['Name', 'JINA', 'Full name', 'Guest Name', 'Majina', 'Jina la mgeni', 'name_of_guest'], nameOf),
  fc
    .tuple(
      column(['First name', 'Name'], ({ first }) => first),
      column(['Surname', 'LastName'], ({ last }) => last),
    )
    .map((both) => both.flat()),
);
const KNOWN_PARTY = fc.oneof(
  column(['Guests', 'Party size', 'IDADI', 'No. of people', 'Seat count', 'Pax'], ({ size }) => size),
  column(['Watu', 'Amount of guests'], ({ size }) => cardWord(size, ['mmoja', 'WAWILI'])),
  column(['Plus ones', 'Extra guests'], ({ size }) => size - 1),
);
const UNKNOWN_PARTY = column(['Heads', 'KADI', 'Nafasi', 'Remarks'], ({ size }) =>
  cardWord(size, size % 3 ? [] : undefined),
);
const OTHER_COLUMNS = fc.tuple(
  perhaps(column(['Table', 'Meza', 'Group', 'Card #', 'Bus', 'Age'], ({ table }) => table)),
  perhaps(column(['Side', 'Upande'], ({ side }) => side, { isNoted: true })),
  perhaps(column(['Notes', 'Maelezo'], ({ remark }) => remark, { isNoted: true })),
  perhaps(column(['AHADI', 'Pledge'], ({ table }) => `${table}0,000`, { isNoted: true })),
);

function sheets(party) {
  const phone = PHONE_SPELLING.chain((spell) =>
    column(['Phone', 'SIMU', 'Namba ya simu', 'Mobile No.', 'Contact', 'WhatsApp'], ({ digits }) => spell(digits)),
  );
  const shuffled = fc
    .tuple(NAME_COLUMNS, phone, party, OTHER_COLUMNS)
    .map((columns) => columns.flat(2))
    .chain((columns) => fc.shuffledSubarray(columns, { minLength: columns.length }));
  return fc.record({
    columns: fc.tuple(perhaps(column(['Na.', 'S/N', '#', ''], (_, at) => at + 1)), shuffled).map((both) => both.flat()),
    title: oneOf([], [['Harusi ya Neema na Baraka, 12/06/2027']], [['Neema & Baraka'], []]),
    total: oneOf([], [['JUMLA', '1,250,000']], [[], ['', 'Total', '14']]),
    format: fc.record({ delimiter: oneOf('\t', ',', ';'), newline: oneOf('\n', '\r\n'), quotes: fc.boolean() }),
  });
}

function writeSheet(guests, { columns, title, total, format }, hasHeadings = true) {
  const headings = hasHeadings ? [columns.map(({ heading }) => heading)] : [];
  const rows = guests.map((guest, at) => columns.map(({ write }) => write(guest, at)));
  return Papa.unparse([...title, ...headings, ...rows, ...total], format);
}

/** Asserts that nobody is misread or passed over → `{guests, faults}`. */
function readBack(text, written) {
  const { guests, rejected } = readPastedList(text, { country: 'TZ' });
  const faults = rejected.filter(({ notAGuest }) => !notAGuest);
  for (const { name, phone, partySize } of guests) {
    const guest = written.find(({ digits }) => phone === `+255${digits}`);
    assert.deepEqual([name, partySize], guest && [nameOf(guest), guest.size], text);
  }
  assert.ok(guests.length + faults.length >= written.length, text);
  return { guests, faults };
}

test('a sheet under known headings is read whole, with its other columns in the notes', () => {
  fc.assert(
    fc.property(GUESTS, sheets(KNOWN_PARTY), (written, sheet) => {
      const text = writeSheet(written, sheet);
      const { guests, faults } = readBack(text, written);
      assert.deepEqual(faults, [], text);
      for (const { heading, write } of sheet.columns.filter(({ isNoted }) => isNoted)) {
        written.forEach((guest, at) =>
          assert.ok(!write(guest) || guests[at].notes.includes(`${heading}: ${write(guest)}`), text),
        );
      }
    }),
    SEEDED,
  );
});

test('a sheet with its party sizes under an unknown heading is right or handed back', () => {
  fc.assert(
    fc.property(GUESTS, sheets(UNKNOWN_PARTY), (written, sheet) => void readBack(writeSheet(written, sheet), written)),
    SEEDED,
  );
});

test('a sheet without its headings is right or handed back', () => {
  const sizeColumn = oneOf([], ['Single', 'Double']).chain((words) =>
    column(['Size'], ({ size }) => cardWord(size, words)),
  );
  // Only a heading can say that a column of words is a surname, or that a number before the name is no list number.
  function saysAll({ columns }) {
    const nameAt = columns.findIndex(({ write }) => write === nameOf);
    return nameAt >= 0 && columns.findIndex(({ heading }) => heading === 'Size') > nameAt;
  }
  fc.assert(
    fc.property(GUESTS, sheets(sizeColumn).filter(saysAll), (written, sheet) => {
      readBack(writeSheet(written, { ...sheet, title: [] }, false), written);
    }),
    SEEDED,
  );
});

const CHAT_LINE = fc.record({
  start: oneOf('', '7. ', '12) ', '• ', '1️⃣2️⃣ ', '[12/06/2027, 10:15] Mama Neema: '),
  spell: PHONE_SPELLING,
  party: oneOf(
    String,
    (size) => (size === 1 ? '' : `+${size - 1}`),
    (size) => `(${size})`,
    (size) => `x${size}`,
    (size) => `watu ${size}`,
    (size) => `${size} people`,
    (size) => cardWord(size, ['single', 'DOUBLE']),
    (size) => `(${cardWord(size, ['mmoja', 'couple'])})`,
  ),
  hasTable: fc.boolean(),
  order: oneOf('name phone party table', 'name party phone table', 'name table phone party', 'phone name party table'),
  between: oneOf(' ', ', ', ' - ', ' – ', '; '),
  end: oneOf('', ' ✅', ' '),
});

function writeLine(guest, { start, spell, party, hasTable, order, between, end }) {
  const parts = {
    name: nameOf(guest),
    phone: spell(guest.digits),
    party: party(guest.size),
    table: hasTable && `meza ${guest.table}`,
  };
  return (
    start +
    order
      .split(' ')
      .map((part) => parts[part])
      .filter(Boolean)
      .join(between) +
    end
  );
}

test('lines from a chat, each in a shape of its own or all in one, are right or handed back, and mostly right', () => {
  const counts = { written: 0, read: 0 };
  fc.assert(
    fc.property(GUESTS, fc.array(CHAT_LINE, { minLength: 1, maxLength: 8 }), (written, shapes) => {
      const text = written.map((guest, at) => writeLine(guest, shapes[at % shapes.length])).join('\n');
      counts.written += written.length;
      counts.read += readBack(text, written).guests.length;
    }),
    SEEDED,
  );
  assert.ok(counts.read > 0.9 * counts.written, JSON.stringify(counts));
});
