// Runs every test, or with `quick` those that need no build, browser or second engine.
import { readdirSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { run as runTests } from 'node:test';
import { spec } from 'node:test/reporters';
import { installIfMissing } from './install.js';
import { root, run, succeeds } from './run.js';

const isQuick = process.argv[2] === 'quick';

/** The longest first, so that no core is left waiting at the end. */
const testsIn = (folder) =>
  readdirSync(join(root, folder))
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(root, folder, file))
    .sort((a, b) => statSync(b).size - statSync(a).size);

async function nodeTestsPass(files) {
  let allPassed = true;
  const tests = runTests({ files, concurrency: availableParallelism(), timeout: 900_000 });
  tests.on('test:fail', () => (allPassed = false));
  await pipeline(tests, new spec(), process.stdout, { end: false });
  return allPassed;
}

/** Starting a server for each file would be a third of the quick tests' time. */
async function sharePostgres() {
  const { needsPostgres, startPostgres } = await import('../test/support/postgres.js');
  if (needsPostgres.skip) return;
  const { adminUrl, createDatabase } = await startPostgres();
  // The first migration makes a role for the whole server, which two cannot do at once.
  const { startInProcess } = await import('../test/support/in-process.js');
  await (await startInProcess({ DATABASE_URL: await createDatabase() })).stop();
  process.env.TEST_POSTGRES = adminUrl;
}

installIfMissing();
if (isQuick) {
  process.env.TEST_TIER = 'quick';
  await sharePostgres();
} else run(process.execPath, ['scripts/build.js']);

const jest = [join(root, 'node_modules/jest/bin/jest.js'), ...(isQuick ? ['mobile/lib/'] : [])];
const results = [
  succeeds(process.execPath, jest, { cwd: join(root, 'mobile') }),
  await nodeTestsPass([...(isQuick ? [] : ['test/system']), 'test', 'rules', 'rules/paste'].flatMap(testsIn)),
];
process.exitCode = results.every(Boolean) ? 0 : 1;
