#!/usr/bin/env -S node --heap-growing-percent=20
// Without that flag, V8 lets the garbage of long lists grow to four times the live heap where memory is plentiful.
import dotenv from 'dotenv';
import { createLog } from '../server/log.js';
import { OperatorError } from '../server/operator-error.js';
import { readSettings } from '../server/settings.js';
import { version } from '../server/version.js';

const HELP = `Karibu: invitations, reminders and door check-in for weddings.

Usage:
  karibu                Migrate the database, then serve the API, the card pages and the web app
  karibu demo           Serve a made-up wedding from memory
  karibu backup FILE    Write everything, images too, to a new file
  karibu restore FILE   Load a backup into an empty database
  karibu --help         Show this
  karibu --version      Show the version

Settings, from the environment or from .env in this folder:
  PORT, HOST            Where to listen (4000, 127.0.0.1)
  PUBLIC_URL            The address in card links and delivery reports
  DATA_DIR              The embedded database's folder (./karibu-data), or :memory:
  DATABASE_URL          A PostgreSQL server in place of the embedded database
  KANNEL_URL            Kannel's sendsms address; without it, no SMS is sent
  SMS_OWNERS            The phones whose events may send, comma-separated, or *
  SMS_PRICE             The price of one segment, such as 22 TZS
  SMS_DAILY_LIMIT       The most segments that one creator's events may queue in 24 hours (30000)
  SMS_PER_SECOND        Kannel's throughput, in segments a second (10)
  TRUST_PROXY           The reverse proxy's address, such as 127.0.0.1`;

dotenv.config({ quiet: true });
const log = createLog();
const settings = () => readSettings(process.env);

// Each command loads only what it needs, so that --help answers at once.
const COMMANDS = {
  serve: async () => (await import('../server/serve.js')).serve(settings(), log),
  demo: async () => (await import('../server/demo/demo.js')).serveDemo(process.env, log),
  backup: async (file) => console.log(await (await import('../server/backup/backup.js')).backUp(settings(), log, file)),
  restore: async (file) =>
    console.log(await (await import('../server/backup/restore.js')).restore(settings(), log, file)),
};

async function main(words) {
  if (words.includes('--help') || words.includes('-h')) return console.log(HELP);
  if (words.includes('--version')) return console.log(version);

  const [name = 'serve', ...args] = words;
  if (!Object.hasOwn(COMMANDS, name)) throw new OperatorError(`${name} is not a command. See karibu --help.`);
  const command = COMMANDS[name];
  if (args.length !== command.length) throw new OperatorError(`Usage: karibu ${name}${' FILE'.repeat(command.length)}`);
  return command(...args);
}

try {
  await main(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error.stack);
  process.exit(1);
}
