import { createPasteReader, faultOf, runSteps } from '../../rules/paste/list.js';
import { inWords } from '../../rules/phrase.js';
import { english } from '../../server/language.js';

/** A paste as the reader gives it. `→` is a tab, and `columns` are roles for the first table. */
export function readPaste(text, { columns, sizes, ...phoneOptions } = {}) {
  const read = createPasteReader({ country: 'TZ', ...phoneOptions });
  const answers = { sizes, rolesOf: (_, index) => (index === 0 ? columns : undefined) };
  return runSteps(read(text.replace(/→/g, '\t'), answers), Infinity).value;
}

/** What an import of that paste would save and reject → `{guests, rejected}`, in English. */
export function readPastedList(text, options) {
  const [guests, rejected] = [[], []];
  for (const row of readPaste(text, options).rows) {
    const { line, guest, notAGuest } = row;
    if (faultOf(row)) rejected.push({ line, message: inWords(faultOf(row), english), ...(notAGuest && { notAGuest }) });
    else guests.push({ line, partySize: 1, ...guest });
  }
  return { guests, rejected };
}
