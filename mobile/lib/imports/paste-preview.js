import { ALREADY_LISTED } from '@karibu/rules/schemas.js';
import { wordsOf } from '@karibu/rules/search-words.js';

const isSameName = (one, other) => one === other || wordsOf(one).join() === wordsOf(other).join();

/**
 * Sorts the `rows` of a paste, for a list that has `listed` guests → `{faults, repeats, ready, passedOver}`.
 * `refusals` holds reasons that a row does not give by itself, by its text, so that they follow the row through edits.
 */
export function sortPaste(rows, listed, refusals) {
  const names = new Map(listed.map(({ phone, name }) => [phone, name]));
  const sorted = { faults: [], repeats: [], ready: [], passedOver: [] };
  for (const row of rows) {
    const { guest, text, notAGuest } = row;
    const holder = names.get(guest?.phone);
    if (!guest) sorted[notAGuest ? 'passedOver' : 'faults'].push(row);
    else if (holder === undefined && refusals.has(text)) sorted.faults.push({ ...row, error: refusals.get(text) });
    else if (holder === undefined) sorted.ready.push({ ...row, guest: { ...guest, partySize: guest.partySize ?? 1 } });
    else if (isSameName(holder, guest.name)) sorted.repeats.push(row);
    // Another name on the same number is someone who would otherwise go without a card, unnoticed.
    else sorted.faults.push({ ...row, error: `${ALREADY_LISTED}, as ${holder}. Each card needs its own number.` });
    if (guest && holder === undefined) names.set(guest.phone, guest.name);
  }
  return sorted;
}

/** The text of `rows`, under the titles and headings that they stood under. */
export const textOfRows = (rows) =>
  rows
    .flatMap((row, at) => {
      const above = ['titleRow', 'headingRow'].filter((key) => row[key] && row[key] !== rows[at - 1]?.[key]);
      return [...above.map((key) => row[key]), row.text];
    })
    .join('\n');
