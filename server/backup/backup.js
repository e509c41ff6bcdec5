import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { schemaVersion } from '../db/migrate.js';
import { OperatorError } from '../operator-error.js';
import { describeContents, FORMAT_VERSION, tablesInOrder } from './format.js';
import { withStoredDatabase } from './stored-database.js';

const ROWS_A_PIECE = 1_000;
const IMAGES_A_PIECE = 10;

async function* linesOf(tx, version) {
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

async function write(file, lines) {
  const draft = `${file}.part`;
  try {
    await pipeline(lines, createGzip(), createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw error.syscall ? new OperatorError(`${file} cannot be written (${error.code}).`) : error;
  }
}

/** Writes the database, as of one instant, to a new file → a line for the operator. */
export async function backUp(settings, log, file) {
  // Typing backup for restore must not cost the only copy.
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Give the backup a new name.`);
  return withStoredDatabase(settings, log, { mustExist: true }, async (tx) => {
    await tx.script('set transaction isolation level repeatable read, read only');
    const version = await schemaVersion(tx);
    if (version === 0) throw new OperatorError('This database holds nothing of Karibu to back up.');
    await write(file, linesOf(tx, version));
    return `Backed up ${await describeContents(tx)} to ${file}.`;
  });
}
