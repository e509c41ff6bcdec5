import { linesOf } from '../../server/backup/dump.js';
import { load } from '../../server/backup/load.js';

/** Notes all that `db` holds now → a function that puts it back so. */
export async function markForRewind(db) {
  const lines = [];
  await db.transaction(async (tx) => {
    for await (const text of linesOf(tx)) lines.push({ text, value: JSON.parse(text) });
  });
  return () => db.transaction((tx) => load(tx, lines.slice(1)));
}
