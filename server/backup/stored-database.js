import { openDatabase } from '../db/database.js';
import { embeddedExists } from '../db/embedded.js';
import { IN_MEMORY } from '../db/in-memory.js';
import { DatabaseUnavailable } from '../db/queries.js';
import { OperatorError } from '../operator-error.js';

/** Runs `work` in one transaction on the database that the settings name, without serving it. */
export async function withStoredDatabase(settings, log, { mustExist }, work) {
  const { databaseUrl, dataDir } = settings;
  if (!databaseUrl && dataDir === IN_MEMORY) throw new OperatorError(`DATA_DIR is ${IN_MEMORY}, which keeps nothing.`);
  if (!databaseUrl && mustExist && !embeddedExists(dataDir)) {
    throw new OperatorError(`DATA_DIR ${dataDir} holds no database.`);
  }
  const db = await openDatabase(settings, log);
  try {
    return await db.longTransaction(work);
  } catch (error) {
    throw error instanceof DatabaseUnavailable ? new OperatorError(error.message) : error;
  } finally {
    await db.close();
  }
}
