import { doorCode } from '@karibu/rules/door-code.js';
import { createNearSearch } from '@karibu/rules/name-search.js';

const FIELDS = ['id', 'name', 'partySize', 'qrToken', 'checkedInAt', 'checkedInCount', 'checkedInByName'];

/** Adds a guest to `counts`, or with a `sign` of -1 takes them out. */
export function tally(counts, guest, sign) {
  counts.guests += sign;
  counts.people += sign * guest.partySize;
  counts.guestsIn += guest.checkedInAt ? sign : 0;
  counts.peopleIn += sign * guest.checkedInCount;
}

/** One day's guests as the server last told them, indexed so that no lookup or change walks the list. */
export function createRoster(guests) {
  const [byId, byToken, byCode] = [new Map(), new Map(), new Map()];
  const [oldTokensById, replacedByToken, replacedByCode] = [new Map(), new Map(), new Map()];
  const counts = { guests: 0, people: 0, guestsIn: 0, peopleIn: 0 };
  let searchNames = null;
  let lastSearch = null;

  function unindex(guest) {
    const code = doorCode(guest.qrToken);
    // Within one set of changes, a code that this guest gave up may already be someone else's.
    if (byCode.get(code) === guest) byCode.delete(code);
    byToken.delete(guest.qrToken);
    tally(counts, guest, -1);
  }

  /** Whether anything changed. */
  function put(guest) {
    const old = byId.get(guest.id);
    if (old && FIELDS.every((field) => old[field] === guest[field])) return false;
    if (old) unindex(old);
    if (old?.name !== guest.name) searchNames = null;
    byId.set(guest.id, guest);
    byToken.set(guest.qrToken, guest);
    byCode.set(doorCode(guest.qrToken), guest);
    tally(counts, guest, 1);
    return true;
  }

  /** Whether the guest was there. */
  function remove(id) {
    if (!byId.has(id)) return false;
    unindex(byId.get(id));
    searchNames = null;
    return byId.delete(id);
  }

  /** Notes a card that was replaced → its guest's id. */
  function retire({ qrToken, guestId }) {
    if (replacedByToken.has(qrToken)) return guestId;
    oldTokensById.set(guestId, [...(oldTokensById.get(guestId) ?? []), qrToken]);
    replacedByToken.set(qrToken, { qrToken, guestId });
    replacedByCode.set(doorCode(qrToken), { qrToken, guestId });
    return guestId;
  }

  /** A guest as they are stored: their `FIELDS`, and then the tokens of their replaced cards. */
  const toRow = (guest) => [...FIELDS.map((field) => guest[field]), ...(oldTokensById.get(guest.id) ?? [])];

  function putRow([id, name, partySize, qrToken, checkedInAt, checkedInCount, checkedInByName, ...oldTokens]) {
    put({ id, name, partySize, qrToken, checkedInAt, checkedInCount, checkedInByName });
    for (const oldToken of oldTokens) retire({ qrToken: oldToken, guestId: id });
  }

  guests.forEach(put);

  return {
    counts,
    put,
    remove,
    retire,
    toRow,
    putRow,
    all: () => [...byId.values()],
    byId: (id) => byId.get(id),
    byToken: (qrToken) => byToken.get(qrToken),
    byCode: (code) => byCode.get(code),
    replacedByToken: (qrToken) => replacedByToken.get(qrToken),
    replacedByCode: (code) => replacedByCode.get(code),
    /** `{ids, isNear}` of the guests that `query` finds. Check-ins leave the name index, and the last answer, standing. */
    search(query) {
      if (searchNames && lastSearch.query === query) return lastSearch.answer;
      searchNames ??= createNearSearch([...byId.values()].map(({ id, name }) => ({ id, name })));
      const { found, isNear } = searchNames(query);
      lastSearch = { query, answer: { ids: found.map(({ id }) => id), isNear } };
      return lastSearch.answer;
    },
  };
}
