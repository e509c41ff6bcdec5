// Builds what the server needs beside its source. Each part has a process of its own, which gives its memory back.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { root } from './run.js';

const SIGN_OF_LIFE_S = 10;

let seconds = 0;
setInterval(() => console.error(`Still building… ${(seconds += SIGN_OF_LIFE_S)} s`), SIGN_OF_LIFE_S * 1000).unref();

for (const part of ['empty-database', 'web']) {
  const [code] = await once(
    spawn(process.execPath, [`scripts/build-${part}.js`], { cwd: root, stdio: 'inherit' }),
    'exit',
  );
  if (code !== 0) process.exit(1);
}
