import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { installIfMissing } from './install.js';
import { root, run, succeeds } from './run.js';

const testsIn = (folder) =>
  readdirSync(join(root, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file))
    .sort();

installIfMissing();
run(process.execPath, ['scripts/build.js']);

// A test file keeps a server and often a browser busy, so each gets two cores.
const filesAtOnce = Math.max(1, Math.floor(availableParallelism() / 2));
const nodeTest = ['--test', '--test-reporter=spec', `--test-concurrency=${filesAtOnce}`, '--test-timeout=900000'];
const results = [
  succeeds(process.execPath, [join(root, 'node_modules/jest/bin/jest.js')], { cwd: join(root, 'mobile') }),
  succeeds(process.execPath, [...nodeTest, ...testsIn('rules'), ...testsIn('test')]),
];
process.exit(results.every(Boolean) ? 0 : 1);
