import { keysUnder, readItem } from './records.js';
import { createRoster } from './roster.js';
import { ROSTER_HEAD, rowsUnder } from './stored-formats.js';

// Android cannot read back a value over 2 MB. This many rows with the longest names stay under that.
const ROWS_PER_PIECE = 2_000;
const MOST_CHANGES = 300;

/**
 * A roster in storage: a snapshot in pieces, and a head that names them and holds the changes since.
 * The head is written last, so a kill at any moment leaves a whole roster, and most saves write nothing else.
 */
export function createSavedRoster({ storage, key, newId }) {
  const headKey = `${key}/head`;
  const changedIds = new Set();
  let pieceKeys = null;

  const readHead = async () => ROSTER_HEAD.read(await readItem(storage, headKey));

  async function removeAllBut(keptKeys) {
    const keys = await keysUnder(storage, key);
    await storage.multiRemove(keys.filter((found) => !keptKeys.includes(found)));
  }

  function cutIntoPieces(roster) {
    const rows = roster.all().map(roster.toRow);
    const snapshot = newId();
    return Array.from({ length: Math.ceil(rows.length / ROWS_PER_PIECE) }, (_, index) => [
      `${key}/${snapshot}-${index}`,
      JSON.stringify(rows.slice(index * ROWS_PER_PIECE, (index + 1) * ROWS_PER_PIECE)),
    ]);
  }

  async function writeSnapshot(details, roster) {
    const pieces = cutIntoPieces(roster);
    const size = roster.counts.guests;
    const keys = pieces.map(([pieceKey]) => pieceKey);
    pieceKeys = null;
    changedIds.clear();
    try {
      for (const [pieceKey, rows] of pieces) await storage.setItem(pieceKey, rows);
      await storage.setItem(headKey, ROSTER_HEAD.write({ details, size, pieceKeys: keys, rows: [], removedIds: [] }));
    } catch (error) {
      // Half a snapshot would take the room that check-ins need.
      await storage.multiRemove(keys);
      throw error;
    }
    pieceKeys = keys;
    await removeAllBut([headKey, ...keys]);
  }

  function writeChanges(details, roster) {
    const ids = [...changedIds];
    const rows = ids.map(roster.byId).filter(Boolean).map(roster.toRow);
    const removedIds = ids.filter((id) => !roster.byId(id));
    return storage.setItem(
      headKey,
      ROSTER_HEAD.write({ details, size: roster.counts.guests, pieceKeys, rows, removedIds }),
    );
  }

  return {
    /** `{details, roster}`, or null when none is saved. Rejects when it cannot be read whole. */
    async load() {
      const head = await readHead();
      const pieces = await Promise.all(head?.pieceKeys.map((pieceKey) => readItem(storage, pieceKey)) ?? []);
      if (!head || pieces.includes(null)) return null;

      const roster = createRoster([]);
      for (const piece of pieces) rowsUnder(head, JSON.parse(piece)).forEach(roster.putRow);
      head.removedIds.forEach(roster.remove);
      rowsUnder(head, head.rows).forEach(roster.putRow);
      // Changes would never bring back the guests that a damaged piece has lost.
      if ('size' in head && head.size !== roster.counts.guests) return null;
      for (const id of [...head.removedIds, ...head.rows.map(([id]) => id)]) changedIds.add(id);
      pieceKeys = head.pieceKeys;
      return { details: head.details, roster };
    },

    /** `ids` are the guests that changed since the last save, or null when the whole list is new. */
    async save(details, roster, ids) {
      if (!ids) return writeSnapshot(details, roster);
      for (const id of ids) changedIds.add(id);
      // Another tab may have put a snapshot of its own in the place of ours.
      const hasOurPieces = pieceKeys && pieceKeys.join() === (await readHead())?.pieceKeys.join();
      const write = hasOurPieces && changedIds.size <= MOST_CHANGES ? writeChanges : writeSnapshot;
      return write(details, roster);
    },

    remove: () => removeAllBut([]),
  };
}
