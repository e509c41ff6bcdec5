// A list may be in parts, under titles such as KADI ZA DOUBLE or UPANDE WA BIBI HARUSI, which speak for their guests.
import { isPerson, listNumberOf } from './asides.js';
import { soleCardWord } from './headings.js';
import { partyWordsIn, sizeOfWord } from './party.js';
import { unreadIn } from './row.js';
import { ask } from './size.js';
import { quoted, tidy } from './text.js';

const HOW_MANY_AFTER = /[(:\p{Pd}] ?\d{1,4}\)?\W*$/u;

/** The size of a title that says nothing else, and is spelled as we know it. */
function sizeInTitle(text) {
  const title = quoted(text).replace(HOW_MANY_AFTER, '');
  const word = !/\d/.test(title) && soleCardWord(title)?.written;
  return word?.length > 1 ? sizeOfWord(word.replace(/s$/, '')) : undefined;
}

/** The words for a party on a line that may be a title. A guest's own words are asked about with that guest. */
function wordsOfTitle({ text, aside, isDialled, hasSizeCell, fields, columns }, next) {
  if (aside === 'headings') return columns.flatMap((column) => unreadIn(column.heading, column));
  const isInTurn = listNumberOf(text) && listNumberOf(next?.text ?? '') !== 1;
  const isGuest = !aside && (hasSizeCell || (fields?.parties.length > 0 && (isInTurn || isPerson(text))));
  if (isDialled || isGuest || fields?.phone) return [];
  return partyWordsIn(tidy(text)).filter(({ written }) => aside !== 'total' || !/\d/.test(written));
}

/** A part whose guests may or may not be meant by the `word` of a `title`. It starts at the line `from`. */
function doubtedPart({ title, word }, from) {
  const shown = [word.heading ?? quoted(title.text), word.written].find((text) => text.includes(word.written));
  const question = ask('part', { word: shown, line: title.line }, [word.size]);
  return { title, word, question: { ...question, key: `${from} ${question.key}` } };
}

/**
 * Gives each of `rows` that reads as a guest its `part`, `{size}` or `{question}`, and adds the titles that it stands
 * under to its notes. It yields after each row.
 */
export function* followParts(rows) {
  let [part, guests, titles, isAfterGuest] = [null, [], [], false];
  // Where a guest comes first, a line that says Double may as well belong to the guests above it.
  let opensWithTitle = true;
  for (const [at, row] of rows.entries()) {
    const { text, line, aside, group, fields } = row;
    const [word] = wordsOfTitle(row, rows[at + 1]).sort((a, b) => b.size - a.size);
    row.part = part;
    if (word) {
      const above = doubtedPart({ title: row, word }, 0);
      const pointsDown = aside === 'headings' || (/:\W*$/.test(text) && at + 1 < rows.length);
      if (!part && !pointsDown) for (const guest of guests) guest.part = above;
      opensWithTitle &&= Boolean(part) || guests.length === 0;
      // Titles with no guests between them are a key or a count: Single - 20, Double - 30.
      const size = opensWithTitle && !(part && guests.length === 0) && sizeInTitle(text);
      part = size ? { title: row, word, size } : doubtedPart(above, line);
      guests = [];
    } else if (part && guests.length > 0 && aside !== 'headings') {
      // A total may have ended the part, and a name with no phone may be a title that we do not know.
      const mayBeTitle =
        !row.holdsPhone && !listNumberOf(text) && !(row.cells?.filter(Boolean).length > 1) && !isPerson(text);
      if (aside || (part.size && mayBeTitle)) part = doubtedPart(part, line);
    }

    if (group) titles = [...(isAfterGuest ? [] : titles.slice(-1)), group];
    if (group || (fields && !aside)) isAfterGuest = !group;
    if (fields?.phone || (fields && !aside && !word)) guests.push(row);
    fields?.notes.push(...titles);
    yield;
  }
}
