// A cursor holds the database snapshot that the last answer was read under. Whatever that snapshot could not see is
// sent next time, whichever order the writes committed in; a time or a sequence number would miss a slow commit.
import { createHmac } from 'node:crypto';

/** SQL that is true of a row whose `changed_in` the snapshot in `parameter` could not see. */
export const unseenBy = (parameter) =>
  `changed_in >= (select pg_snapshot_xmin(${parameter})) and not pg_visible_in_snapshot(changed_in, ${parameter})`;

const nextTransaction = (snapshot) => BigInt(snapshot.split(':')[1]);

/** Whether the database was put back to an earlier state, and so has lost changes that a device still holds. */
export const wentBack = (seen, snapshot) => nextTransaction(seen) > nextTransaction(snapshot);

/** → `write(scope, text)` and `read(scope, cursor)`. A cursor of another scope or another database reads as null. */
export async function signedCursors(db) {
  const key = await db.value('select key from cursor_key');

  function write(scope, text) {
    const signature = createHmac('sha256', key).update(`${scope} ${text}`).digest('hex').slice(0, 16);
    return `${signature}.${Buffer.from(text).toString('base64url')}`;
  }

  function read(scope, cursor = '') {
    const text = Buffer.from(cursor.split('.')[1] ?? '', 'base64url').toString();
    return write(scope, text) === cursor ? text : null;
  }
  return { write, read };
}
