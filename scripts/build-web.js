// Exports the app's web build to web/, unless the one there was made from these very files.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { addBrotliCopies } from './compress.js';
import { root, run } from './run.js';

const NOT_INPUT = /^(node_modules|dist|android|ios|testing|\..*)$|\.test\.js$/;
const mobile = join(root, 'mobile');
const icons = join(mobile, 'dist', 'icons');
const web = join(root, 'web');
const STAMP = '.inputs-hash';

const filesUnder = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_INPUT.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name)));

function hashOfInputs() {
  const sources = ['mobile', 'rules', 'scripts'].flatMap((folder) => filesUnder(join(root, folder)));
  const hash = createHash('sha256');
  for (const file of [join(root, 'package-lock.json'), ...sources.sort()]) {
    hash.update(`${relative(root, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function build(inputsHash) {
  // Built aside and moved in whole, so that a failed build leaves the last good one.
  const draft = join(mobile, 'dist', 'web');
  // These take a second to load, which a start with nothing to build should not pay.
  const { cutIconFont } = await import('./cut-icon-font.js');
  const { writeServiceWorkers } = await import('./service-worker.js');
  await cutIconFont(
    filesUnder(mobile).filter((file) => file.endsWith('.js')),
    icons,
  );
  const expo = createRequire(join(mobile, 'package.json')).resolve('expo/bin/cli');
  run(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', draft], {
    cwd: mobile,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', KARIBU_ICON_FONT: icons },
    // `npm pack` prints the tarball's name on stdout, and scripts read it there.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await writeServiceWorkers(draft);
  await addBrotliCopies(draft);
  writeFileSync(join(draft, STAMP), inputsHash);
  rmSync(web, { recursive: true, force: true });
  renameSync(draft, web);
}

const wanted = hashOfInputs();
const built = existsSync(join(web, STAMP)) && readFileSync(join(web, STAMP), 'utf8');
if (built !== wanted) {
  console.error(built ? 'The app has changed. Building it again.' : 'Building the web app. This takes a minute, once.');
  await build(wanted);
  console.error('The web app is built.');
}
