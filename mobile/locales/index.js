// Metro finds the catalogues, so a feature's words are added by adding its two files.
const screens = require.context('.', true, /\.json$/);
const rules = require.context('../../rules/locales', true, /\.json$/);

/** Each catalogue as `{folder, file, words}`, where `file` is like `./en/door.json`. */
export const CATALOGUE_FILES = [
  ...screens.keys().map((file) => ({ folder: 'mobile', file, words: screens(file) })),
  ...rules.keys().map((file) => ({ folder: 'rules', file, words: rules(file) })),
];
