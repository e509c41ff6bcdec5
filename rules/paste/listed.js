// Whether a guest of an import is on the day's list already. The server and the preview both ask here.
import { wordsOf } from '../search-words.js';

/** The same for one name, however its capitals, accents and signs are written. */
export const nameKey = (name) => `name ${wordsOf(name).join(' ') || name}`;
const keyOf = ({ phone, name }) => phone ?? nameKey(name);

/**
 * Makes `match(guest)`, to be given an import's guests in turn, for a list that has `listed` → `{verdict, holder}`.
 * `holder` has their phone or, where they have none, their name and no phone either. The verdict is `new`; `shared`,
 * where the holder is someone else; `same`; `differs`, where the party size does; or `twice`, where an earlier row
 * gave this guest another size. With `findsNamesakes`, it is `namesake` for a new phone under the name of a listed
 * guest who has none.
 */
export function matchWithList(listed, { findsNamesakes } = {}) {
  const holders = new Map(listed.map((guest) => [keyOf(guest), guest]));
  const phoneless = new Set(listed.filter(({ phone }) => findsNamesakes && !phone).map(keyOf));
  const sizesGiven = new Map();

  return function match(guest) {
    const [key, { name, partySize }] = [keyOf(guest), guest];
    const holder = holders.get(key);
    if (!holder && phoneless.size > 0 && phoneless.has(nameKey(name))) return { verdict: 'namesake' };
    if (!holder) {
      holders.set(key, guest);
      sizesGiven.set(key, partySize ?? 1);
      return { verdict: 'new' };
    }
    if (holder.name !== name && nameKey(holder.name) !== nameKey(name)) return { verdict: 'shared', holder };
    if (partySize === undefined) return { verdict: 'same', holder };
    if (sizesGiven.has(key)) return { verdict: sizesGiven.get(key) === partySize ? 'same' : 'twice', holder };
    sizesGiven.set(key, partySize);
    return { verdict: partySize === holder.partySize ? 'same' : 'differs', holder };
  };
}
