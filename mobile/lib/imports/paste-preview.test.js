import { createPasteReader, runSteps } from '@karibu/rules/paste/list.js';
import { sortPaste, withRow } from './paste-preview';

const LISTED = [
  { id: 'a', name: 'Asha Mushi', phone: '+255712000001', partySize: 2, checkedInCount: 2 },
  { id: 'b', name: 'Mama Asha', phone: null, partySize: 1, checkedInCount: 0 },
];

const rowsOf = (text) => runSteps(createPasteReader({ country: 'TZ' })(text), Infinity).value.rows;

/** The section of each line. */
function sectionsOf(lines, corrections = []) {
  const sorted = sortPaste(rowsOf(lines.join('\n')), LISTED, new Map(corrections), new Map());
  return lines.map((_, at) => Object.keys(sorted).find((name) => sorted[name].some(({ line }) => line === at + 1)));
}

test.each([
  ['ASHA MUSHI 0712000001', 'repeats'],
  ['Asha Mushi 0712000001 x3', 'differing'],
  ['Asha Mushi 0712000001 Single', 'faults'],
  ['Juma Said 0712000001', 'phoneless'],
  ['Mama Asha', 'repeats'],
  ['Mama Asha 0712000001', 'repeats'],
  ['Mama Asha 0712000001 Double', 'differing'],
  ['Asha Mushi', 'faults'],
  ['Mama Asha 0712000009', 'faults'],
])('beside the list, %s is among the %s', (line, section) => expect(sectionsOf([line])).toEqual([section]));

test('a guest who is in a paste twice is a fault unless the lines are surely of one guest and agree', () => {
  const lines = ['Eli 0712000002', 'Eli 0712000002', 'Eli 0712000002 Double', 'Mzee Juma', 'Mzee Juma'];
  expect(sectionsOf(lines)).toEqual(['ready', 'repeats', 'faults', 'phoneless', 'faults']);
});

test('a line that is left out gives up its number', () => {
  const lines = ['Eli 0712000002', 'Rose 0712000002'];
  expect(sectionsOf(lines, [[lines[0], { isLeftOut: true }]])).toEqual(['passedOver', 'ready']);
});

test('a row that runs over two lines is rewritten whole', () => {
  const text = 'Jina,Simu\r\n"Asha\r\nMushi",07120\r\nJuma,0712000002';
  expect(withRow(text, rowsOf(text)[1], 'Asha,0712000001')).toBe('Jina,Simu\nAsha,0712000001\nJuma,0712000002');
});
