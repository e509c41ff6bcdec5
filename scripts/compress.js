import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

/** Puts a Brotli copy beside each file that gains from one. At its best, Brotli is too slow to run for each request. */
export const addBrotliCopies = (folder) =>
  Promise.all(
    readdirSync(folder, { recursive: true })
      .filter((name) => /\.(js|css|ttf|wasm|ico)$/.test(name))
      .map((name) => join(folder, name))
      .map(async (file) => writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file)))),
  );
