import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { schemaVersion } from '../db/migrate.js';
import { OperatorError } from '../operator-error.js';
import { describeContents, FORMAT_VERSION, tablesInOrder } from './format.js';

const ROWS_A_PIECE = 1_000;
const IMAGES_A_PIECE = 10;

/** A backup's lines, its heading first. */
export async function* linesOf(tx, version) {
  yield `${JSON.stringify({ karibuBackup: FORMAT_VERSION, schemaVersion: version, createdAt: new Date() })}\n`;
  for (const { name, sql } of await tablesInOrder(tx)) {
    await tx.script(
      `declare saved cursor for select row_to_json(t)::text as json from (select ${sql.columns} from ${sql.name}) t`,
    );
    for (;;) {
      const { rows } = await tx.script(`fetch ${name === 'card_images' ? IMAGES_A_PIECE : ROWS_A_PIECE} from saved`);
      if (rows.length === 0) break;
      yield `{"table":${JSON.stringify(name)},"rows":[${rows.map((row) => row.json).join(',')}]}\n`;
    }
    await tx.script('close saved');
  }
}

/** Writes the database, as of one instant, to the stream that `open(contents)` gives → those contents, in words. */
export async function dump(tx, open) {
  await tx.script('set transaction isolation level repeatable read, read only');
  const version = await schemaVersion(tx);
  if (version === 0) throw new OperatorError('This database holds nothing of Karibu to back up.');
  const contents = await describeContents(tx);
  await pipeline(linesOf(tx, version), createGzip(), open(contents));
  return contents;
}
