// Stands in for locales/index.js, since only Metro has `require.context`.
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

const root = dirname(require.resolve('../../package.json'));

export const catalogueFilesIn = (folder) =>
  readdirSync(join(root, folder, 'locales'), { recursive: true })
    .filter((file) => file.endsWith('.json'))
    .map((file) => ({ folder, file: `./${file}`, words: require(join(root, folder, 'locales', file)) }));

export const CATALOGUE_FILES = ['mobile', 'rules'].flatMap(catalogueFilesIn);
