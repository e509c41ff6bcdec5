// A database that cannot write its log stops dead, so writes are refused while there is still room for it.
import { statfsSync } from 'node:fs';

// Two 16 MB pieces of the log, and as much again for the largest single write.
const RESERVE_MB = 64;

const freeMegabytes = (folder) => {
  const { bavail, bsize } = statfsSync(folder);
  return Math.floor((bavail * bsize) / 2 ** 20);
};

/** The one-connection `pool`, read-only whenever the disk of `dataDir` is nearly full. */
export function readOnlyWhenFull(pool, dataDir, log) {
  let wasFull = false;

  async function followRoom(client) {
    const free = freeMegabytes(dataDir);
    const isFull = free < RESERVE_MB;
    if (isFull === wasFull) return;
    await client.query(`set default_transaction_read_only = ${isFull}`);
    wasFull = isFull;
    if (isFull) log.error(`The disk of DATA_DIR has ${free} MB free. Writes are refused until it has ${RESERVE_MB}.`);
    else log.warn('The disk of DATA_DIR has room again. Writes are accepted.');
  }

  return {
    async connect() {
      const client = await pool.connect();
      await followRoom(client).catch((error) => {
        client.release();
        throw error;
      });
      return client;
    },
    isFull: () => freeMegabytes(dataDir) < RESERVE_MB,
  };
}
