import { existsSync, mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { create } from 'tar';
import { EMPTY_DATABASE, initDatabase } from '../server/db/empty-database.js';

const draft = join(dirname(EMPTY_DATABASE), 'draft');

if (!existsSync(EMPTY_DATABASE)) {
  rmSync(draft, { recursive: true, force: true });
  mkdirSync(draft, { recursive: true });
  const [folder, file] = [join(draft, 'database'), join(draft, 'database.tar.gz')];
  await initDatabase(folder);
  await create({ file, cwd: folder, gzip: true, portable: true }, readdirSync(folder));
  renameSync(file, EMPTY_DATABASE);
  rmSync(draft, { recursive: true });
}
