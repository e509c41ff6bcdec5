// Only one process can open the embedded database, so `karibu backup` asks the server that has it, over loopback.
// The port and its secret are in a file that only DATA_DIR's owner can read.
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, get } from 'node:http';
import { join } from 'node:path';
import { OperatorError } from '../operator-error.js';
import { newSecret, sha256 } from '../secrets.js';
import { dump } from './dump.js';

// The database's one connection is held for as long as the backup is being read.
const PATIENCE_MS = 10_000;

const accessFile = (dataDir) => join(dataDir, 'backup-access');

/** Hands backups of `db` to whoever can read `dataDir` → a function that stops it. */
export async function offerBackups(db, dataDir, log) {
  const secret = newSecret();
  const server = createServer(async (request, response) => {
    if (!sha256(request.headers.authorization ?? '').equals(sha256(secret))) return response.writeHead(401).end();
    try {
      await db.transaction((tx) => {
        response.setTimeout(PATIENCE_MS);
        return dump(tx, (contents) => response.writeHead(200, { contents }));
      });
    } catch (err) {
      log.error({ err }, 'A backup failed');
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  writeFileSync(accessFile(dataDir), JSON.stringify({ port: server.address().port, secret }), { mode: 0o600 });

  return () => {
    rmSync(accessFile(dataDir), { force: true });
    server.close();
    server.closeAllConnections();
  };
}

async function* bytesOf(response) {
  try {
    yield* response;
  } catch {
    throw new OperatorError('The running karibu stopped before the backup was whole. See its log, and try again.');
  }
}

/** The backup that the server on `dataDir` makes → `{contents, bytes}`, with `bytes` an async iterable. */
export async function askForBackup(dataDir) {
  if (!existsSync(accessFile(dataDir))) throw new OperatorError(`DATA_DIR ${dataDir} is busy. Try again in a moment.`);
  const { port, secret } = JSON.parse(readFileSync(accessFile(dataDir), 'utf8'));
  const request = get({ host: '127.0.0.1', port, headers: { authorization: secret }, agent: false });
  const [response] = await once(request, 'response').catch(() => []);
  if (response?.statusCode !== 200) throw new OperatorError('The running karibu made no backup. See its log.');
  return { contents: response.headers.contents, bytes: bytesOf(response) };
}
