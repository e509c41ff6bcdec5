import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort, scratchFolder } from './machine.js';
import { requirement } from './requirement.js';

const DEBIAN_HOME = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).map((v) => join(DEBIAN_HOME, v, 'bin')) : [];
const programs = [...debianFolders.reverse(), ...process.env.PATH.split(delimiter)].find((folder) =>
  existsSync(join(folder, 'initdb')),
);

/** The `node:test` options of a test that needs a PostgreSQL server. */
export const needsPostgres = requirement('PostgreSQL', Boolean(programs), 'apt-get install postgresql');

// PostgreSQL refuses to run as root.
const NOBODY = 65534;
const account = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};

/** Runs one statement as the user in `url` → its rows. */
export async function queryOnce(url, text, values) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** → the DATABASE_URL of a new, empty database on a server from `startPostgres`. */
export async function createDatabaseOn(adminUrl) {
  const name = `karibu_${randomBytes(6).toString('hex')}`;
  await queryOnce(adminUrl, `create database ${name} owner karibu`);
  return Object.assign(new URL(name, adminUrl), { username: 'karibu' }).href;
}

/** A PostgreSQL server of this process's own, with default settings but for `fsync`. Its databases' owner is no superuser. */
export async function startPostgres({ fsync = false } = {}) {
  const [folder, port] = [scratchFolder(), await freePort()];
  if (account.uid) chownSync(folder, NOBODY, NOBODY);
  const options = { ...account, cwd: folder, env: { LC_ALL: 'C' } };
  const run = (program, ...args) => promisify(execFile)(join(programs, program), ['-D', 'data', ...args], options);

  let isRunning = false;
  async function start() {
    await run('pg_ctl', 'start', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=${fsync}`);
    isRunning = true;
  }
  async function stop(mode = 'fast') {
    isRunning = false;
    await run('pg_ctl', 'stop', '-m', mode);
  }
  process.prependListener('exit', () => {
    if (isRunning) execFileSync(join(programs, 'pg_ctl'), ['-D', 'data', 'stop', '-m', 'immediate'], options);
  });

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await start();
  const adminUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  await queryOnce(adminUrl, 'create role karibu login createrole');

  return { adminUrl, start, stop, createDatabase: () => createDatabaseOn(adminUrl) };
}
