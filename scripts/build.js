// Builds what the server needs beside its source. Each part has a process of its own, which gives its memory back.
import { run } from './run.js';

for (const part of ['empty-database', 'web']) run(process.execPath, [`scripts/build-${part}.js`]);
