import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { isEmptyLine, splitLines } from './cells.js';
import { readPaste, readPastedList } from '../../test/support/paste.js';

const SEEDED = { seed: 255, numRuns: 400 };
const PHONE = '+255712000001';
const read = (text, options) => readPastedList(text, { country: 'TZ', ...options });
const rows = (text) => read(text).guests.map(({ name, phone, partySize }) => [name, phone, partySize]);

test('a title and a header are named as left out, and the guests under them have clean names', () => {
  const text = [
    'Harusi ya Neema na Baraka 2027',
    'Name\tPhone\tPeople',
    '1. Asha Mushi - 0712 000 001 - 2',
    '',
    'Juma;712000002',
    '\t\t',
    'Mama Neema\t0712000003\t4',
    '',
  ].join('\r\n');
  assert.deepEqual(read(text), {
    guests: [
      { line: 3, name: 'Asha Mushi', phone: PHONE, partySize: 2 },
      { line: 5, name: 'Juma', phone: '+255712000002', partySize: 1 },
      { line: 7, name: 'Mama Neema', phone: '+255712000003', partySize: 4 },
    ],
    rejected: [
      { line: 1, message: 'There is no phone number on this line.', notAGuest: true },
      { line: 2, message: 'These are column headings, not a guest.', notAGuest: true },
    ],
  });
});

describe('reads', () => {
  for (const [line, partySize, name = 'Asha'] of [
    ['Asha 0712 000 001 2', 2],
    ['Asha 2 0712 000 001', 2],
    ['Asha-0712-000-001-12', 12],
    ['Asha -0712000001 -2', 2],
    ['0712000001 Asha 3', 3],
    ['Asha0712000001', 1],
    ['Asha O712000001', 1],
    ['(0712) 000 001 Asha', 1],
    ['255 712 000 001 Asha', 1],
    ['Asha (0712000001)', 1],
    ['Asha ٠٧١٢٠٠٠٠٠١', 1],
    ['Asha，０７１２０００００１，２', 2],
    ['\ufeffAsha\u00a0\u202d+255 712 000 001\u202c', 1],
    ['Asha ...... 0712000001', 1],
    ['Asha……0712000001……2', 2],
    // List numbers
    ['3,Asha,0712000001', 1],
    ['3 Asha 0712000001 4', 4],
    ['2 0712000001 Asha', 1],
    ['12 +255712000001 Asha', 1],
    ['1.Asha 0712000001', 1],
    ['412) 0712000001 Asha 2', 2],
    ['2. Asha,3,0712000001', 3],
    ['1️⃣ Asha 0712000001', 1],
    // Chat apps
    ['[12/06/2027, 10:15] Mama Neema: Asha 0712000001', 1],
    ['12/06/2027, 10:15 pm - +255 754 000 009: Asha 0712000001', 1],
    ['*Asha* 0712000001 ✅', 1],
    ['• Asha: +255 (0)712 000 001', 1],
    ['Jina: Asha, Simu: 0712000001', 1],
    ['Asha (2) – 0712000001', 2],
    ['Asha 0712000001 x2', 2],
    ['Asha 0712000001 watu 2', 2],
    ['Asha, 0712000001, 2 people', 2],
    // Cards, as a committee writes them
    ['Mr & Mrs Kimaro 0712000001 DOUBLE', 2, 'Mr & Mrs Kimaro'],
    ['Rose Lyimo - 0712000001 (double)', 2, 'Rose Lyimo'],
    ['Eli Temu 0712000001 wawili', 2, 'Eli Temu'],
    ['Mama Kimaro Double 0712000001', 2, 'Mama Kimaro'],
    ['Asha - 0712000001 - Double', 2],
    ['Asha 0712000001 D', 2],
    ['Asha (S) 0712000001', 1],
    ['Asha 0712000001 watu wawili', 2],
    ['Asha 0712000001 Double (2)', 2],
    ['Zawadi Kweka 2 - 0712000001', 2, 'Zawadi Kweka'],
    ['Neema Urio 3, 0712000001', 3, 'Neema Urio'],
    ['Neema Urio 3,0712000001', 3, 'Neema Urio'],
    ['Anna Swai (2) 0712000001', 2, 'Anna Swai'],
    ['Zawadi Moshi +1 0712000001', 2, 'Zawadi Moshi'],
    ['Asha 0712000001 +1', 2],
    ['Asha +2, +255712000001', 3],
    ['1️⃣2️⃣ Salma Juma 0712000001', 1, 'Salma Juma'],
    ['🔟 Asha 0712000001 2️⃣', 2],
    // Spreadsheets
    ['"Asha","0712000001","2",,,', 2],
    ['"Asha" "0712000001" "2"', 2],
    ["'Asha','0712000001','2'", 2],
    ['Asha,="0712000001",2.0', 2],
    ["Asha\t'0712000001", 1],
    ['Asha,712000001.0', 1],
    ['Asha\t255,712,000,001', 1],
    ['| Asha | 0712000001 | 2 |', 2],
    // Names stay as they were written
    ['"Mushi, Asha",0712000001,2', 2, 'Mushi, Asha'],
    ['Mushi, Asha\t0712000001', 1, 'Mushi, Asha'],
    ['"Asha ""Mama J"" Mushi",0712000001', 1, 'Asha "Mama J" Mushi'],
    ['Mr. & Mrs. Juma Jr., 0712000001, 2', 2, 'Mr. & Mrs. Juma Jr.'],
    ['Mary-Jane Ng’ang’a – 0712000001 – 12', 12, 'Mary-Jane Ng’ang’a'],
    ['Asha (Arusha) 0712000001', 1, 'Asha (Arusha)'],
    ['Shangazi 2,0712000001', 1, 'Shangazi 2'],
    ['Shangazi 2, 0712000001, 3', 3, 'Shangazi 2'],
    ['Juma D 0712000001', 1, 'Juma D'],
    ['Single Mtambalike 0712000001 2', 2, 'Single Mtambalike'],
    ['Table 4 aunties, 0712000001', 1, 'Table 4 aunties'],
    ['<b>Asha</b> 🌹,0712000001', 1, '<b>Asha</b> 🌹'],
    ['{venue} $&,0712000001', 1, '{venue} $&'],
  ]) {
    test(JSON.stringify(line), () => assert.deepEqual(rows(line), [[name, PHONE, partySize]]));
  }
});

describe('never guesses at', () => {
  for (const [line, reason] of [
    ['Asha Mushi', /no phone number/],
    ['0712000001, 2', /no name/],
    ['Asha 0712 000 00', /too short/],
    ['Asha 0712 000 00 2', /too short/],
    ['Asha 07120000 12', /too short/],
    ['Asha 6 71200000', /runs into another number/],
    ['254 712 000 001 Asha', /country code/],
    ['Asha 0712000001 0713000001', /more than one/],
    ['Asha, 0712000001, 0713000001', /more than one/],
    ['Asha 0712000001/2', /not a phone number/],
    ['Asha,0712000001,0', /party size/],
    ['Asha,0712000001,21', /party size/],
    ['Asha,0712000001,2.5', /party size/],
    ['Asha,0712000001,-2', /party size/],
    ['Asha,0712000001,2,5', /2 or 5/],
    ['Asha - Arusha - 0712000001', /"Asha" or "Arusha"/],
    ['Asha 0712000001 Mr & Mrs', /"Mr & Mrs" the party size/],
    ['Asha 0712000001 2 kreti', /2 the party size, or "kreti"/],
    ['Asha watu kumi na wawili 0712000001', /watu kumi/],
    ['Asha 0712000001 Double +1', /party size \+1 or Double/],
    ['Asha (3) 0712000001 double', /party size/],
    ['Double Asha 0712000001', /"Double" the party size/],
    ['Asha #5 0712000001', /5 the party size/],
    ['Asha kadi 12 0712000001', /12 the party size, or "kadi"/],
    ['Asha,2.55712E+11', /spreadsheet shortened/],
    ['Jos\ufffd,0712000001', /damaged/],
    ['Mushi"\t0712000001', /quote/],
    [`${'A'.repeat(101)},0712000001`, /at most 100/],
  ]) {
    test(JSON.stringify(line), () => {
      const { guests, rejected } = read(line);
      assert.deepEqual(guests, []);
      assert.match(rejected[0].message, reason);
    });
  }
});

describe('keeps in the notes', () => {
  for (const [line, notes, partySize = 1] of [
    ['John Massawe meza 5 0712000001', 'meza 5'],
    ['John Massawe meza ya 5 0712000001', 'meza ya 5'],
    ['John Massawe, 0712000001, Table No. 12, 2', 'Table No. 12', 2],
    ['John Massawe 0712000001 (card #7) double', 'card #7', 2],
    ['John Massawe 0712000001 ahadi 10,000/=', 'ahadi 10,000/='],
    ['John Massawe 0712000001 50000', '50000'],
    ['John Massawe 100000 0712 000 001 double', '100000', 2],
    ['John Massawe - 0712000001 - Double - Bibi harusi', 'Bibi harusi', 2],
    ['John Massawe - Bride - 0712000001', 'Bride'],
    ['John Massawe, 0712000001, Single, amelipa', 'amelipa'],
  ]) {
    test(JSON.stringify(line), () => {
      assert.deepEqual(read(line).guests, [{ line: 1, name: 'John Massawe', phone: PHONE, partySize, notes }]);
    });
  }
});

test('+1 before an American number is its country code', () => {
  assert.deepEqual(rows('Asha +1 202 555 0143\nJuma +1 (202) 555-0144 +1'), [
    ['Asha', '+12025550143', 1],
    ['Juma', '+12025550144', 2],
  ]);
});

test('a greeting that asks for names and phones is no row of headings', () => {
  for (const greeting of ['Hi all, send me names, phone numbers', 'Hi all, names, phone numbers']) {
    const { guests, rejected } = read(`${greeting}\nAsha Temba, 0712000001, 2`);
    assert.deepEqual(guests, [{ line: 2, name: 'Asha Temba', phone: PHONE, partySize: 2 }]);
    assert.equal(rejected[0].notAGuest, true);
  }
});

test('a guest without a phone is a fault wherever they stand, and a title or a total is not', () => {
  const lines = ['Juma Said', 'UPANDE WA BIBI HARUSI', 'Asha 0712000001', '2. Mama wa Bwana Harusi', 'Jumla 1500000'];
  assert.deepEqual(
    read(lines.join('\n')).rejected.map(({ line, notAGuest }) => [line, Boolean(notAGuest)]),
    [
      [1, false],
      [2, true],
      [4, false],
      [5, true],
    ],
  );
});

test('a name with no phone is not taken for a title by its place or by a word beside it', () => {
  for (const [lines, name] of [
    [['Mzee Juma (Kamati)', 'Asha 0712000001'], 'Mzee Juma (Kamati)'],
    [['Juma Said - Kamati ya harusi', 'Asha 0712000001'], 'Juma Said'],
    [['Mama wa Bibi harusi', 'Jina→Simu', 'Asha→0712000001'], 'Mama wa Bibi harusi'],
    [['Orodha Kuu', 'Juma Said', 'Jina→Simu', 'Asha→0712000001'], 'Juma Said'],
    [['Wedding Date→12 June', 'Rose Lyimo→→Double', 'Jina→Simu→Kadi', 'Asha→0712000001→Single'], 'Rose Lyimo'],
    [['Juma Said:', 'Asha: 0712000001'], 'Juma Said'],
    [['Jina→Simu→Kadi', 'Asha→0712000001→Single', 'JUMLA→→1', 'Mzee Kimaro→→Double'], 'Mzee Kimaro'],
    [['Asha 0712000001', 'Jumla 1', 'Juma Said (hana simu)'], 'Juma Said'],
  ]) {
    const text = lines.join('\n');
    const phoneless = readPaste(text).rows.filter(({ guest }) => guest?.phone === null);
    assert.deepEqual(
      phoneless.map(({ guest }) => guest.name),
      [name],
    );
    assert.equal(read(text).rejected.filter(({ notAGuest }) => !notAGuest).length, 1);
  }
});

test('a name over its phone is not a guest with no phone', () => {
  assert.match(read('Asha Mushi\n0712000001').rejected[0].message, /on the next line/);
});

test("a side's title is a line of its guests' notes, until the next one", () => {
  const lines = [
    'Orodha ya wageni:',
    '*UPANDE WA BIBI HARUSI*',
    'Asha 0712000001 meza 5',
    'Bwana harusi',
    'Wa kazini:',
    'Juma 0712000002',
  ];
  assert.deepEqual(
    read(lines.join('\n')).guests.map(({ notes }) => notes),
    ['meza 5\nUPANDE WA BIBI HARUSI', 'Bwana harusi\nWa kazini'],
  );
});

test('under headings that lost their tabs, a bare number that may be the table is handed back', () => {
  const { guests, rejected } = read('JINA SIMU MEZA\nAsha 0712000001 5\nJuma 0712000002 x2');
  assert.deepEqual(guests, [{ line: 3, name: 'Juma', phone: '+255712000002', partySize: 2 }]);
  assert.match(rejected[1].message, /Is 5 the party size, or "MEZA"/);
});

test('a +000 number is a guest in practice mode only', () => {
  assert.equal(read('Asha, +000123', { practice: true }).guests[0].phone, '+000123');
  assert.equal(read('Asha, +000123').guests.length, 0);
});

test('one line as large as a whole request is refused', () => {
  for (const filler of ['1 ', 'a ', '"a', '(', '-', '1,', '[1:']) {
    const { guests, rejected } = read(`Name,Phone\n${filler.repeat(2 ** 21 / filler.length)}x`);
    assert.deepEqual(guests, []);
    assert.match(rejected[1].message, /too long/);
  }
});

const name = fc
  .array(fc.constantFrom('Asha', 'Ng’ang’a', 'Wanjirũ', 'Dkt.', 'Mary-Jane', 'José', 'محمد'), {
    minLength: 1,
    maxLength: 4,
  })
  .map((words) => words.join(' '));
const nationalDigits = fc.integer({ min: 710_000_000, max: 719_999_999 }).map(String);
const spelling = fc.record({
  prefix: fc.constantFrom('0', '+255', '255', '00255', '+255 '),
  gap: fc.constantFrom('', ' ', '-'),
});
const separator = fc.constantFrom(',', ', ', ';', '\t', ' - ', ' – ', '-', ' ');
const spell = (digits, { prefix, gap }) => prefix + digits.match(/.{1,3}/g).join(gap);

test('any order of columns, separator and spelling gives the same guest', () => {
  const order = fc.constantFrom([0, 1, 2], [0, 2, 1], [1, 0, 2], [1, 2, 0]);
  const size = fc.integer({ min: 1, max: 20 });
  const listNumber = fc.constantFrom('', '7. ', '128) ', '- ');
  fc.assert(
    fc.property(name, nationalDigits, spelling, size, order, separator, listNumber, (...drawn) => {
      const [who, digits, how, partySize, columns, between, start] = drawn;
      const cells = [who, spell(digits, how), partySize];
      const line = start + columns.map((column) => cells[column]).join(between);
      assert.deepEqual(rows(line), [[who, `+255${digits}`, partySize]], line);
    }),
    SEEDED,
  );
});

test('a party size never makes up for a missing digit', () => {
  fc.assert(
    fc.property(name, nationalDigits, spelling, fc.integer({ min: 1, max: 20 }), separator, (...drawn) => {
      const [who, digits, how, partySize, between] = drawn;
      const line = [who, spell(digits.slice(0, -1), how), partySize].join(between);
      assert.deepEqual(rows(line), [], line);
    }),
    SEEDED,
  );
});

test('every line that is not empty is in one row', () => {
  const piece = fc.constantFrom('Asha', '0712000001', '2', 'Name', 'Phone', ...'\n\r\t ,;"-+(.|\0');
  fc.assert(
    fc.property(fc.array(fc.oneof(piece, fc.string({ unit: 'binary' })), { maxLength: 40 }), (pieces) => {
      const text = pieces.join('');
      const lines = splitLines(text);
      const starts = Object.values(read(text)).flatMap((found) => found.map(({ line }) => line));
      const filled = lines.flatMap((line, index) => (isEmptyLine(line) ? [] : [index + 1]));
      // Only a quoted cell carries a row on into the next lines.
      const rowAbove = (line) => lines[Math.max(...starts.filter((start) => start < line)) - 1];
      assert.deepEqual(
        starts.sort((a, b) => a - b),
        filled.filter((line) => starts.includes(line) || !rowAbove(line).includes('"')),
      );
    }),
    SEEDED,
  );
});

test('what a guest pledged is never their party size', () => {
  for (const notes of ['laki 2', 'elfu 15', '100k', '1.5M']) {
    for (const line of [`Deo Kessy ${notes} 0712000001`, `Deo Kessy 0712000001 ${notes}`]) {
      assert.deepEqual(read(line).guests, [{ line: 1, name: 'Deo Kessy', phone: PHONE, partySize: 1, notes }]);
    }
  }
  assert.match(read('Deo Kessy kreti 5 0712000001').rejected[0].message, /Is 5 the party size, or "kreti"/);
  assert.match(read('Balozi wa nyumba 10 0712000001').rejected[0].message, /Is 10 the party size, or "nyumba"/);
});

test('a guest who is struck out in a chat is handed back', () => {
  const { guests, rejected } = read('~1. Asha 0712000001~\n2. ~Juma Said~ 0712000002\n~ Rose 0712000003');
  assert.deepEqual([guests.map(({ name }) => name), rejected.map(({ line }) => line)], [['Rose'], [1, 2]]);
  assert.match(rejected[0].message, /struck out/);
});
