import { createPasteReader, runSteps } from '@karibu/rules/paste/list.js';
import { sortPaste, textOfRows } from './paste-preview';

test('a faulty row stays under the title that gives its party size', () => {
  const lines = ['DOUBLE', 'Jina\tSimu', 'Asha\t0712000001', 'Juma\t071200', 'SINGLE', 'Rose\t071201'];
  const { rows } = runSteps(createPasteReader({ country: 'TZ' })(lines.join('\n')), Infinity).value;
  expect(textOfRows(sortPaste(rows, [], new Map()).faults).split('\n')).toEqual(
    lines.filter((line) => !line.startsWith('Asha')),
  );
});
