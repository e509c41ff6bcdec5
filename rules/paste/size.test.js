import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { readPaste, readPastedList } from '../../test/support/paste.js';

const oneOf = (...values) => fc.constantFrom(...values);

/** Each `@` becomes a phone of its own. */
const pasted = (lines) =>
  lines.map((line, at) => line.replace('@', `07120000${String(at).padStart(2, '0')}`)).join('\n');
const guestsOf = (lines, options) => readPaste(pasted(lines), options).rows.filter(({ guest }) => guest);
/** Each guest's party size, or `?` where there is a question. */
const sizesOf = (lines, options) =>
  guestsOf(lines, options).map(({ guest, question }) => (question ? '?' : guest.partySize));
const keysOf = (lines) => [...new Set(guestsOf(lines).flatMap(({ question }) => question?.key ?? []))];
const answering = (lines, ...answers) => ({ sizes: new Map(keysOf(lines).map((key, at) => [key, answers[at]])) });

const WORD = oneOf(
  ...['Double', 'DOUBLE', 'double', 'Doubles', 'doble', 'Dabo', 'DABO', 'dbl', 'couple', 'wawili'].map((word) => [
    word,
    2,
  ]),
  ['watu sita', 6],
  ['watu 3', 3],
  ['Triple', 3],
);
const CLEAN_LIST = fc.record({
  names: fc.shuffledSubarray(['Asha Mushi', 'Mzee Juma', 'Dkt. Rose Lyimo', 'Eli', 'Mama Neema'], { minLength: 2 }),
  separator: oneOf('\t', ',', ';', ' ', ' - ', ', '),
  hasHeadings: fc.boolean(),
  isNumbered: fc.boolean(),
  extra: oneOf([], ['Upande', 'Bibi harusi'], ['Maelezo', 'amelipa'], ['AHADI', '50k']),
  title: oneOf([], ['Harusi ya Neema']),
});
const IN_CELL = oneOf('# *', '* #', '* (#)', '#', '* - #', '*/#', '* # sana');
const ON_LINE = oneOf(
  '#',
  '*#*',
  '#:',
  'A. #',
  '# (20)',
  'KADI ZA # (100,000)',
  '# 100000',
  'Waliopewa kadi za #:',
  'Wote ni #',
  'Marafiki - #',
  '(#)',
  'JUMLA YA # 12',
  'Hawa wa chini wapewe # tafadhali 12/06/2027',
);

/** Writes a clean list with `word` put somewhere → its `lines`, and the names of the guests whom it `concerns`. */
function withWord(list, word, { place, at, cellAt, inCell, onLine }) {
  const { names, separator, hasHeadings, isNumbered, extra, title } = list;
  const rows = names.map((name, row) => [...(isNumbered ? [`${row + 1}.`] : []), name, '@', ...extra.slice(1)]);
  const headings = [...(isNumbered ? ['Na.'] : []), 'JINA', 'SIMU', ...extra.slice(0, 1)];
  const put = (cells, pattern) => {
    const column = cellAt % cells.length;
    // A word in place of a name, a phone or their headings would leave no guest to speak of.
    const shown = pattern.includes('*') || column > headings.indexOf('SIMU') ? pattern : '* #';
    cells[column] = shown.replace('*', cells[column]).replace('#', word);
  };
  if (place === 'row') put(rows[at % rows.length], inCell);
  if (place === 'heading') put(headings, inCell.includes('*') ? inCell : '* #');
  const lines = rows.map((cells) => cells.join(separator));
  const lineAt = at % (names.length + 1);
  if (place === 'line') lines.splice(lineAt, 0, onLine.replace('#', word));
  const top = hasHeadings || place === 'heading' ? [headings.join(separator)] : [];
  const concerns = { row: [names[at % names.length]], heading: names, line: names.slice(lineAt % names.length) }[place];
  return { lines: [...title, ...top, ...lines], concerns };
}

test('a word for a card, anywhere in a clean list, leaves no guest whom it could concern with a guessed size', () => {
  const where = fc.record({
    place: oneOf('row', 'heading', 'line'),
    at: fc.nat(),
    cellAt: fc.nat(),
    inCell: IN_CELL,
    onLine: ON_LINE,
  });
  fc.assert(
    fc.property(CLEAN_LIST, WORD, where, (list, [word, size], place) => {
      // A total of 3 people is no party of 3.
      fc.pre(!(place.onLine.startsWith('JUMLA') && /\d/.test(word)));
      const { lines, concerns } = withWord(list, word, place);
      const text = pasted(lines);
      const { guests, rejected } = readPastedList(text);
      for (const name of concerns) {
        const line = lines.findIndex((each) => each.includes(name) && each.includes('@')) + 1;
        const [guest, fault] = [guests, rejected].map((rows) => rows.find((row) => row.line === line));
        assert.ok(guest ? guest.partySize === size : !fault.notAGuest, `${name} in\n${text}`);
      }
    }),
    { seed: 19, numRuns: 1_000 },
  );
});

describe('columns of singles and doubles', () => {
  const rows = ['Asha→@→1→', 'Juma→@→→✓', 'Rose→@→hapana→x', 'Eli→@→0→-', 'Both→@→✓→✓', 'Many→@→→2'];
  for (const headings of [
    ['JINA→SIMU→AINA YA KADI→', '→→SINGLE→DOUBLE'],
    ['JINA→SIMU→KADI YA SINGLE→KADI YA DOUBLE'],
    ['JINA→SIMU→S→D'],
    ['JINA→SIMU→Idadi (Single)→Idadi (Double)'],
  ]) {
    test(`are read under ${headings}`, () =>
      assert.deepEqual(sizesOf([...headings, ...rows]), [1, 2, 2, undefined, '?', '?']));
  }

  test('are read by their roles where no heading says so', () => {
    const options = { columns: ['name', 'phone', 'single', 'double'] };
    assert.deepEqual(readPastedList(pasted(rows.slice(0, 1).concat('Juma→@→→1'))).guests, []);
    assert.deepEqual(sizesOf(rows, options), [1, 2, 2, undefined, '?', '?']);
  });
});

test('ticks under a heading that may be a size or its price are a question, and the roles settle it', () => {
  for (const headings of [
    ['JINA→SIMU→1→2'],
    ['JINA→SIMU→IDADI YA WATU→', '→→1→2'],
    ['JINA→SIMU→MOJA→MBILI'],
    ['JINA→SIMU→50,000→100,000'],
  ]) {
    const lines = [...headings, 'Asha→@→✓→', 'Juma→@→→x'];
    assert.deepEqual(readPastedList(pasted(lines)).guests, [], String(headings));
    assert.deepEqual(sizesOf(lines, { columns: ['name', 'phone', 'single', 'double'] }), [1, 2]);
  }
  assert.deepEqual(sizesOf(['JINA→SIMU→1→2→Amelipa', 'Asha→@→50,000→20,000→✓']), [undefined]);
});

test('a column or a title for a spouse or a couple is a question', () => {
  for (const lines of [
    ['Name→Phone→Spouse', 'Asha→@→Yes'],
    ['Jina→Simu→Mwenza', 'Asha→@→Juma'],
    ['Title→Name→Phone', 'Mr & Mrs→John Mushi→@'],
    ['MR & MRS', 'John Mushi @'],
    ['Wanandoa:', 'John Mushi @'],
  ]) {
    assert.deepEqual(readPastedList(pasted(lines)).guests, [], String(lines));
  }
  assert.deepEqual(sizesOf(['Harusi ya Mr & Mrs Kimaro', 'Asha @']), [undefined]);
});

describe('a name for more than one person', () => {
  for (const name of [
    ...['Mr & Mrs Kimaro', 'Bw. na Bi. Lema', 'Mr.&Mrs.Kessy', 'Mr/Mrs Temu', 'Mr Mrs Urio', 'M/M Swai'],
    ...['Baba na Mama Neema', 'Juma and guest', 'Rose (na mwanae)', 'Familia ya Mushi', 'The Mushi family'],
  ]) {
    test(`is a question only where nothing gives ${name} a size, and stays whole`, () => {
      assert.deepEqual(sizesOf([`${name} @`, `${name} @ Single`, `${name} @ x3`]), ['?', 1, 3]);
      assert.deepEqual(sizesOf(['KADI ZA DOUBLE', `${name} @`]), [2]);
      const lines = ['Jina→Simu→Kadi', `${name}→@→`];
      const [{ guest }] = guestsOf(lines, answering(lines, 2));
      assert.deepEqual([guest.name, guest.partySize], [name, 2]);
    });
  }

  test('is answered once for all couples, or with its part, and each family by itself', () => {
    const lines = ['Mr & Mrs Kimaro @', 'Bw. na Bi. Lema @', 'Familia ya Mushi @', 'Familia ya Temu @'];
    assert.deepEqual(sizesOf(lines, answering(lines, 2, 5)), [2, 2, 5, '?']);
    const part = ['A. DOUBLE', 'Mr & Mrs Kimaro @', 'Asha @'];
    assert.deepEqual(sizesOf(part, answering(part, 2)), [2, 2]);
  });
});

test('a count that is spelled out or run together is never left in a name unasked', () => {
  assert.deepEqual(sizesOf(['Juma five people @', 'Juma party of six @', 'Juma watu2 @']), [5, 6, 2]);
});

test('other ways to count people, in a name or in the notes, are a question', () => {
  const names = ['2 kadi', '(2 cards)', '2x', '2 ppl', '3 adults', 'plus wife', 'DoubleCard'];
  for (const words of names) assert.deepEqual(sizesOf([`Kessy ${words} @`]), ['?'], words);
  for (const note of ['watakuja 3', 'kadi 2', 'bringing 2 kids']) {
    assert.deepEqual(sizesOf(['Jina→Simu→Maelezo', `Asha→@→${note}`, 'Juma→@→laki mbili']), ['?', undefined], note);
  }
  assert.deepEqual(sizesOf(['Anna Swai-D-@', 'Rose Urio/S/@']), ['?', '?']);
});

test('a mark in a column of sizes is named in its question', () => {
  assert.match(readPastedList(pasted(['Jina→Simu→Idadi', 'Asha→@→✅'])).rejected[1].message, /"✅" is not/);
});

test('the cards of two days are a question, and the answer settles it', () => {
  for (const headings of ['SEND OFF→HARUSI', 'KADI (SEND OFF)→KADI (HARUSI)']) {
    const lines = [`JINA→SIMU→${headings}`, 'Asha→@→Single→Double', 'Juma→@→Double→'];
    assert.deepEqual(readPastedList(pasted(lines)).guests, []);
    assert.deepEqual(sizesOf(lines, { columns: ['name', 'phone', 'notes', 'partySize'] }), [2, undefined]);
  }
});

test('a title that is not plainly a size is named, and answered once for its part', () => {
  for (const title of ['Waliopewa kadi za double', 'KADI ZA DOUBLE (100,000)', 'A. DOUBLE']) {
    const lines = [title, 'Asha @', 'Juma @', 'Rose @ x3', 'Singo (20)', 'Eli @'];
    assert.deepEqual(sizesOf(lines), ['?', '?', 3, '?']);
    assert.ok(readPastedList(pasted(lines)).rejected[1].message.includes(title));
    assert.deepEqual(sizesOf(lines, answering(lines, 2, 1)), [2, 2, 3, 1]);
    assert.deepEqual(sizesOf(lines, answering(lines, null)), [undefined, undefined, 3, '?']);
  }
  assert.deepEqual(sizesOf(['DOUBLE', 'Asha @', 'Singo (20)', 'Eli @']), [2, '?']);
});

test('titles with no guests between them are a key, and give no size', () => {
  assert.deepEqual(sizesOf(['Single - 1', 'Double - 2', 'Asha @', 'Juma @ Double']), ['?', 2]);
});

test('a word is answered once wherever it stands, and then leaves the name unless it may be one', () => {
  const lines = [
    'Mary Lema doble @',
    'Eli (doble) @',
    'Juma Mmoja @',
    'Mzee Shayo na mkewe @',
    'Peter Lema watu sita @',
  ];
  assert.deepEqual(sizesOf(lines), ['?', '?', '?', '?', 6]);
  assert.deepEqual(
    guestsOf(lines, answering(lines, 2, 1, 2)).map(({ guest }) => [guest.name, guest.partySize]),
    [
      ['Mary Lema', 2],
      ['Eli', 2],
      ['Juma Mmoja', 1],
      ['Mzee Shayo na mkewe', 2],
      ['Peter Lema', 6],
    ],
  );
});

test("a word's answer does not override a row that gives another size", () => {
  const lines = ['Asha dabo @', 'Juma dabo @ x4'];
  assert.deepEqual(sizesOf(lines, answering(lines, 2)), [2, '?']);
});

test('company is a question unless the card has room for it', () => {
  const lines = ['Mussa na familia @', 'Mussa na familia @ x4', 'Eli & wife @ Single', 'Rose two people @'];
  assert.deepEqual(sizesOf(lines), ['?', 4, '?', 2]);
});

test('the card of a row with a faulty phone is its own', () => {
  assert.deepEqual(sizesOf(['Jina→Simu→Kadi', 'Asha→@→', 'Peter→0→Double Card', 'Rose→@→Single Card']), [undefined, 1]);
});

test('a letter after a name is an initial, unless many names have one', () => {
  assert.deepEqual(sizesOf(['Asha D @', 'Juma Said @']), [undefined, undefined]);
  const lines = ['Dora Mushi D @', 'Juma S @', 'Rose D @'];
  assert.deepEqual(
    guestsOf(lines, answering(lines, 2, 1)).map(({ guest }) => `${guest.name} ${guest.partySize}`),
    ['Dora Mushi 2', 'Juma 1', 'Rose 2'],
  );
});

test('a word in the notes that disagrees with the size is a question, and one that agrees is not', () => {
  const lines = ['Jina→Simu→Kadi→Maelezo', 'Asha→@→Single→anataka double', 'Juma→@→Double→amelipia double'];
  assert.deepEqual(sizesOf(lines), ['?', 2]);
  assert.deepEqual(sizesOf(lines, answering(lines, null)), [1, 2]);
});

test('a cell that is no size goes into the notes once it is answered for', () => {
  const lines = ['Jina→Simu→Kadi', 'Asha→@→Single', 'Juma→@→VIP'];
  const { partySize, notes } = guestsOf(lines, answering(lines, 4))[1].guest;
  assert.deepEqual([partySize, notes], [4, 'Kadi: VIP']);
});

test("a row's own size overrides its reading and its question", () => {
  const lines = ['A. DOUBLE', 'Asha @', 'Juma @ Single', 'Rose @'];
  const [, asha, juma] = pasted(lines).split('\n');
  assert.deepEqual(
    sizesOf(lines, {
      sizes: new Map([
        [asha, 5],
        [juma, 3],
      ]),
    }),
    [5, 3, '?'],
  );
});

test("the card of a guest with no phone is their own, and not a title's", () => {
  assert.deepEqual(sizesOf(['1. Asha @', '2. Eli Temu Double', 'Mzee Kimaro - Double', '3. Juma @']), [
    undefined,
    2,
    2,
    undefined,
  ]);
});
