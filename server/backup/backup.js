import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { FolderInUse } from '../db/embedded.js';
import { OperatorError } from '../operator-error.js';
import { dump } from './dump.js';
import { askForBackup } from './running-server.js';
import { withStoredDatabase } from './stored-database.js';

async function writeBackup(settings, log, open) {
  try {
    return await withStoredDatabase(settings, log, { mustExist: true }, (tx) => dump(tx, open));
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    const { contents, bytes } = await askForBackup(settings.dataDir);
    await pipeline(bytes, open());
    return contents;
  }
}

/** Writes the database, as of one instant, to a new file → a line for the operator. */
export async function backUp(settings, log, file) {
  // Typing backup for restore must not cost the only copy.
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Give the backup a new name.`);
  const draft = `${file}.part`;
  try {
    const contents = await writeBackup(settings, log, () => createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
    return `Backed up ${contents} to ${file}.`;
  } catch (error) {
    if (existsSync(draft)) await rm(draft);
    throw error.syscall ? new OperatorError(`${file} cannot be written (${error.code}).`) : error;
  }
}
