import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const SOURCE = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Writes Ionicons' font and names into `folder`, with only the icons that these source files name in quotes, and their outlines. */
export async function cutIconFont(sources, folder) {
  const quoted = new Set(sources.flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g)));
  const glyphs = Object.entries(require(`${SOURCE}/glyphmaps/Ionicons.json`)).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
  );
  const font = readFileSync(require.resolve(`${SOURCE}/Fonts/Ionicons.ttf`));
  const characters = String.fromCodePoint(...glyphs.map(([, code]) => code));
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'Ionicons.ttf'), await subsetFont(font, characters));
  writeFileSync(join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(glyphs)));
}
