import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readPastedList } from '../../test/support/paste.js';

const PHONE = '+255712000001';
/** `→` is a tab. */
const read = (lines, columns) => readPastedList(lines.join('\n').replace(/→/g, '\t'), { country: 'TZ', columns });
const faultsOf = ({ rejected }) => rejected.filter(({ notAGuest }) => !notAGuest);
const sizesOf = ({ guests }) => guests.map(({ partySize }) => partySize);
const under = (heading, cells) => [`Name→Phone→${heading}`, ...cells.map((cell, at) => `Asha→071200000${at}→${cell}`)];

test("a committee's sheet is read, with its title, headings, empty rows and total passed over", () => {
  const { guests, rejected } = read([
    'HARUSI YA NEEMA NA BARAKA 12/06/2027→→→→',
    'Na.→JINA→SIMU→KADI→AHADI',
    '1→Asha Mushi→0712000001→Double→100,000',
    '2→Juma Said→712000002→single→',
    '3→→→→',
    '→JUMLA→→3→100,000',
    'Imeandaliwa na Katibu',
  ]);
  assert.deepEqual(guests, [
    { line: 3, name: 'Asha Mushi', phone: PHONE, partySize: 2, notes: 'AHADI: 100,000' },
    { line: 4, name: 'Juma Said', phone: '+255712000002', partySize: 1 },
  ]);
  assert.deepEqual(
    rejected.map(({ line, notAGuest }) => [line, notAGuest]),
    [1, 2, 5, 6, 7].map((line) => [line, true]),
  );
});

describe('the party size', () => {
  for (const [heading, cells, sizes] of [
    ['Plus ones', ['0', '1', '2'], [1, 2, 3]],
    ['Extra guests', ['', '+1', '-'], [1, 2, 1]],
    ['+1', ['Yes', 'No'], [2, 1]],
    ['Amount of guests', ['4'], [4]],
    ['Seat count', ['4'], [4]],
    ['Seat(s)', ['4'], [4]],
    ['Party', ['4', '2'], [4, 2]],
    ['No. of People', ['2.0', '3 people', 'x4', ''], [2, 3, 4, 1]],
    ['Idadi ya wageni', ['wawili', '3'], [2, 3]],
    ['AINA YA KADI', ['Couple'], [2]],
    ['Mpango', ['S', 'd', 'mmoja', 'Wawili', ''], [1, 2, 1, 2, 1]],
    ['Double', ['✓', '', '1'], [2, 1, 2]],
  ]) {
    test(`is read under ${heading}`, () => assert.deepEqual(sizesOf(read(under(heading, cells))), sizes));
  }

  for (const [heading, cell] of [
    ['Group', '12'],
    ['Card #', '12'],
    ['Bus', '12'],
    ['Meza', '5'],
    ['Seat no', '4'],
    ['Table', 'D'],
    ['Room', 'Double'],
    ['Initial', 'D'],
    ['Party', 'Bride'],
  ]) {
    test(`is never ${cell} under ${heading}`, () => {
      const [{ partySize, notes }] = read(under(heading, [cell])).guests;
      assert.deepEqual([partySize, notes], [1, `${heading}: ${cell}`]);
    });
  }

  test('under a heading that is not known is handed back, with that heading', () => {
    const list = read(under('Heads', ['3', '']));
    assert.deepEqual(sizesOf(list), [1]);
    assert.deepEqual(faultsOf(list), [{ line: 2, message: 'Is 3 the party size? Say what is in "Heads".' }]);
  });

  test('is asked about under a heading that could mean it, or could leave the guest out of it', () => {
    for (const heading of ['No. in group', 'Seats at table', 'Amount', 'Guests (excluding self)', 'KADI']) {
      assert.ok(faultsOf(read(under(heading, ['4'])))[0].message.includes(heading), heading);
    }
  });

  test('is not looked for elsewhere once a column has it', () => {
    assert.equal(read(under('Heads→Guests', ['3→2'])).guests[0].notes, 'Heads: 3');
  });

  test('takes in its plus ones where they agree with it, and is asked about where they do not', () => {
    assert.deepEqual(sizesOf(read(under('Guests→Plus ones', ['2→1', '1→0']))), [2, 1]);
    assert.match(faultsOf(read(under('Guests→Plus ones', ['2→2'])))[0].message, /"Plus ones"/);
  });

  test('that is no size is handed back, and the other rows are read', () => {
    const list = read(under('KADI', ['Double', 'Doble', '21']));
    assert.deepEqual(sizesOf(list), [2]);
    assert.match(faultsOf(list)[0].message, /"Doble" is not a party size/);
    assert.match(faultsOf(list)[1].message, /from 1 to 20/);
  });
});

describe('reads Asha Mushi', () => {
  for (const [what, lines, partySize = 1, notes] of [
    [
      'with other columns as notes',
      ['S/N,Name,Side,Phone,Guests,Notes', '7,Asha Mushi,Bride,0712000001,2,"a, b"'],
      2,
      'Side: Bride\nNotes: a, b',
    ],
    ['from a name and a surname', ['Name→Surname→Phone', 'Asha→Mushi→0712000001']],
    ['with the surname first', ['Surname;First name;Mobile', 'Mushi;Asha;0712000001']],
    ['from a whole name beside its parts', ['Name,Given Name,Family Name,Phone', 'Asha Mushi,Asha,Mushi,0712000001']],
    ['past a row and a card number', ['Namba,Jina,Card no,Simu', '3,Asha Mushi,4,0712000001'], 1, 'Card no: 4'],
    ['with the party size first', ['Party size,Name,Phone', '3,Asha Mushi,0712000001'], 3],
    ['with the party size in the name', ['Name→Phone→Side', '1. Asha Mushi (Double)→0712000001→'], 2],
    ['under a title with a long number', ['Bajeti 15000000', 'Jina→Simu', 'Asha Mushi→0712000001']],
    [
      'under headings over a title',
      ['JINA LA MCHANGIAJI→NAMBA YA SIMU', 'A: NDUGU→', 'Asha Mushi→0712000001'],
      1,
      'A: NDUGU',
    ],
    ['under Guests and Number', ['Guests→Number', 'Asha Mushi→0712000001']],
    ['under headings in another language', ['Nom→Portable→Table', 'Asha Mushi→0712000001→5'], 1, 'Table: 5'],
    ['under headings between dashes', ['Jina - Simu - Meza', 'Asha Mushi - 0712000001 - 5'], 1, 'Meza: 5'],
    ['from a table in a chat', ['| Name | Phone | Pax |', '|---|---|---|', '| Asha Mushi | 0712000001 | 2 |'], 2],
    ['without headings', ['1→Asha Mushi→0712000001→Double→100,000'], 2, '100,000'],
    ['from a file that names its separator', ['\ufeffsep=;', 'Asha Mushi;0712000001;2'], 2],
    ['with a line break in a heading and in the name', ['Jina→"Namba ya', 'simu"', '"Asha', 'Mushi"→0712000001']],
    ['with a line break and no headings', ['"Asha', 'Mushi",0712000001,2'], 2],
    [
      'from a contacts export',
      [
        'First Name,Last Name,Phonetic First Name,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value',
        'Asha,Mushi,,Mobile,+255 712 000 001,,0713000001',
      ],
      1,
      'Phone 1 - Label: Mobile\nPhone 2 - Value: 0713000001',
    ],
  ]) {
    test(what, () => {
      const list = read(lines);
      assert.deepEqual(faultsOf(list), []);
      assert.deepEqual(
        list.guests.map((guest) => [guest.name, guest.phone, guest.partySize, guest.notes]),
        [['Asha Mushi', PHONE, partySize, notes]],
      );
    });
  }
});

test('a quoted cell holds separators and line breaks, and a row has the line that it starts on', () => {
  const { guests } = read(['Name,Phone,Notes', 'Asha,0712000001,"By bus,', '', 'with 0713000009"', 'Juma,0712000002,']);
  assert.deepEqual(guests, [
    { line: 2, name: 'Asha', phone: PHONE, partySize: 1, notes: 'Notes: By bus,\n\nwith 0713000009' },
    { line: 5, name: 'Juma', phone: '+255712000002', partySize: 1 },
  ]);
});

test('a stray quote costs its own row only', () => {
  const list = read(['Name→Phone→Side', '"Asha→0712000001→Bride', '"Mama J" Mushi→0712000002→', 'Juma→0712000003→']);
  assert.deepEqual(
    list.guests.map(({ name }) => name),
    ['"Mama J" Mushi', 'Juma'],
  );
  assert.match(faultsOf(list)[0].message, /quote/);
});

describe('hands back', () => {
  for (const [what, lines, reason] of [
    ['a guest without a phone', ['Name→Phone→Side', 'Asha→→Bride', 'Juma→0712000002→Groom'], /no phone/],
    [
      'a row that lacks a cell',
      ['Name,Side,Phone,Table', 'Asha,0712000001,5', 'Juma,Groom,0712000002,6'],
      /does not line up/,
    ],
    ['a row with a comma too many', ['Name,Phone,Pledge,Guests', 'Asha,0712000001,10,000,2'], /does not line up/],
    ['two guests side by side', ['Name→Phone→Name→Phone', 'Asha→0712000001→Juma→0712000002'], /two guests/],
    ['two phones in a cell', ['Name→Phone→Side', 'Asha→0712000001/0713000001→Bride'], /more than one/],
    ['a phone that a spreadsheet shortened', ['Name→Phone→Side', 'Asha→2.55712E+11→Bride'], /shortened/],
    ['a typed line whose number may be the table', ['Name→Phone→Table', 'Asha 0712000001 5'], /or "Table"/],
    ['a typed name that ends in a number', ['Jina - Simu - Meza', 'Asha 2 - 0712000001 - 5'], /Is "2" the party/],
    ['a sheet with no column of names', ['Phone→Side', '0712000001→Bride', '0712000002→Bride'], /holds the name/],
    [
      'a sheet whose only words are its sides',
      ['Phone,Party size,Side', '0712000001,2,Bride', '0712000002,1,Groom'],
      /holds the name/,
    ],
    ['a name in two columns without headings', ['Asha→Mushi→0712000001'], /which column holds the name/],
    ['a number among other columns without headings', ['Asha Mushi→0712000001→Bride→5'], /column 4/],
  ]) {
    test(what, () => assert.match(faultsOf(read(lines))[0].message, reason));
  }
});

test('each table of a paste is read by its own headings', () => {
  const list = read([...under('Guests', ['2']), "Groom's side", 'Table→Phone→Name', '7→0712000009→Juma']);
  assert.deepEqual([sizesOf(list), faultsOf(list)], [[2, 1], []]);
});

test('columns override the reading, with headings or without', () => {
  const sheet = under('Heads→Side', ['3→Bride']);
  const guest = (lines, ...columns) =>
    read(lines, columns).guests.map(({ name, partySize, notes }) => [name, partySize, notes])[0];
  assert.deepEqual(guest(sheet, 'name', 'phone', 'partySize', 'skip'), ['Asha', 3, undefined]);
  assert.deepEqual(guest(sheet, 'name', 'phone', 'plusOnes', 'name'), ['Asha Bride', 4, undefined]);
  assert.deepEqual(guest(sheet, 'name', 'phone', 'notes', 'notes'), ['Asha', 1, 'Heads: 3\nSide: Bride']);
  assert.deepEqual(guest(['Asha, 0712000001, 12'], 'name', 'phone', 'notes'), ['Asha', 1, '12']);
});

describe('a list in parts', () => {
  const [asha, juma, rose] = ['Asha', 'Juma', 'Rose'].map((name, at) => `${name}→071200000${at}`);

  test('takes the party size from the title of each, unless a guest has their own', () => {
    for (const lines of [
      ['DOUBLE (2)', asha, `${juma}→3`, 'SINGLE - 1', rose],
      ['*DOUBLE*', asha, `${juma}→3`, 'Singles:', rose],
      ['KADI ZA DOUBLE', 'Jina→Simu→Idadi', asha, `${juma}→3`, 'KADI ZA SINGLE→→', 'Jina→Simu→Idadi', rose],
    ]) {
      assert.deepEqual([sizesOf(read(lines)), faultsOf(read(lines))], [[2, 3, 1], []]);
    }
  });

  test('hands back those whom the title may not be meant for', () => {
    for (const lines of [
      ['Double', asha, 'Upande wa bibi harusi', juma],
      ['Double', asha, 'VIP', juma],
      ['Double', asha, '2. Single za vijana', juma],
      [asha, 'Double', juma],
    ]) {
      assert.match(faultsOf(read(lines)).pop().message, /Does ".*(Double|Single).*" on line \d give the party size/);
      assert.deepEqual(sizesOf(read(lines)), lines[0] === asha ? [] : [2]);
    }
  });
});

test("the phone of whoever invited a guest is never taken for the guest's", () => {
  const row = 'Mama Neema→0754000001→Asha Mushi→0712000001';
  for (const headings of [
    'Mwalikaji→Simu ya mwalikaji→Mgeni→Simu ya mgeni',
    'Mjumbe→Simu ya mjumbe→Jina→Namba ya simu ya mwalikwa',
    "Inviter name→Inviter's phone→Guest→Phone",
  ]) {
    const [{ name, phone }] = read([headings, row]).guests;
    assert.deepEqual([name, phone], ['Asha Mushi', PHONE]);
  }
  const unclear = ['Mjumbe→Simu ya mjumbe→Jina→Simu yake', row];
  assert.match(faultsOf(read(unclear))[0].message, /"Simu ya mjumbe" or "Simu yake"/);
  assert.equal(read(unclear, ['notes', 'notes', 'name', 'phone']).guests[0].phone, PHONE);
});

test('two double cards are not one', () => {
  const rows = ['Asha→0712000001→1→Double', 'Juma→0712000002→2→Double', 'Rose→0712000003→→Double x2'];
  const list = read(['Jina→Simu→Idadi ya kadi→Aina', ...rows]);
  assert.deepEqual([sizesOf(list), faultsOf(list).map(({ line }) => line)], [[2], [3, 4]]);
});

test("a card's short word is not left in the name", () => {
  const { guests } = read(['Jina→Simu', ...['Asha - D', 'Asha Dbl', 'Asha (mbili)'].map((name) => `${name}→${PHONE}`)]);
  assert.deepEqual(
    guests.map(({ name, partySize }) => [name, partySize]),
    Array(3).fill(['Asha', 2]),
  );
});
