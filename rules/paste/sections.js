// A list may be in parts, under titles such as KADI ZA DOUBLE, with no party size beside each guest.
import { cardWordIn, sizeOfWord } from './party.js';
import { LONGEST_LINE } from './text.js';
import { wordsOf } from '../search-words.js';

const BESIDE_CARD_WORD = /^(?:kadi|cards?|za|ya|wa|wenye|watu|mtu|wageni|waalikwa|guests|list|orodha|of|for)$/;
const HOW_MANY_AFTER = /[(:\p{Pd}] ?\d{1,4}\)?\W*$/u;

function sizeInTitle(text) {
  if (text.length > LONGEST_LINE) return undefined;
  const [word, ...others] = wordsOf(text.replace(HOW_MANY_AFTER, '')).filter((each) => !BESIDE_CARD_WORD.test(each));
  return word?.length > 1 && others.length === 0 ? sizeOfWord(word.replace(/s$/, '')) : undefined;
}

/**
 * Makes `inSection(row, read, isAside)`, to be given each row in turn with how it read → the same, with its
 * section's party size where it names none. A row in a section gains `titleRow`; a title, `isTitle`; and a guest
 * whom the title may not be meant for, `dependsOnPlace`.
 */
export function followSections() {
  let section = null;
  // Where a guest comes first, a line that says Double may as well belong to the guest above it.
  let opensWithTitle;

  return function inSection({ text, isHeading, holdsPhone }, read, isAside) {
    const size = read.fields ? undefined : sizeInTitle(text);
    if (size || read.fields) opensWithTitle ??= Boolean(size);
    if (size) {
      section = { size, titleRow: text, isSure: opensWithTitle, hasGuests: false };
      return { ...read, isTitle: opensWithTitle };
    }
    if (!section) return read;
    // A total may have ended the section, or a title that we do not know. A numbered line is a guest with no phone.
    const mayBeTitle = isAside || (!holdsPhone && (!/\d/.test(text) || cardWordIn(text)));
    if (mayBeTitle && !isHeading && !read.fields && section.hasGuests) section.isSure = false;
    const { titleRow } = section;
    if (!read.fields) return { ...read, titleRow };
    section.hasGuests = true;
    if (read.fields.partySize !== undefined || section.size === 1) return { ...read, titleRow };
    if (section.isSure) return { fields: { ...read.fields, partySize: section.size }, titleRow };
    const title = titleRow.replace(/[\s,;|*]+/g, ' ').trim();
    const error = `Is "${title}", above, meant for this guest? Write the party size beside them.`;
    return { error, titleRow, dependsOnPlace: true };
  };
}
