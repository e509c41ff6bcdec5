// Stands in for locales/index.js, since only Metro has `require.context`.
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

function contextOf(folder) {
  const path = join(dirname(require.resolve('../../package.json')), folder);
  const files = readdirSync(path, { recursive: true }).filter((file) => file.endsWith('.json'));
  return Object.assign((file) => require(join(path, file)), { keys: () => files.map((file) => `./${file}`) });
}

export const FIRST_CATALOGUES = { screens: contextOf('mobile/locales'), rules: contextOf('rules/locales') };
