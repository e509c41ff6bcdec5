import './plural-rules';
import { setI18n } from 'react-i18next';
import { createTranslator, LANGUAGE_CODES } from '@karibu/rules/translator.js';
import { FIRST_CATALOGUES } from '@/locales';

/** An i18next instance for each language. What is written for guests or the committee takes the event's. */
export const TRANSLATORS = Object.fromEntries(LANGUAGE_CODES.map((code) => [code, createTranslator(code, {})]));

function add(files, nest) {
  for (const file of files.keys()) {
    const [, language, area] = file.split(/[/.]+/);
    TRANSLATORS[language].addResourceBundle(language, 'translation', nest({ [area]: files(file) }), true);
  }
}

/** Each is a `require.context` of files such as `./en/door.json`. */
export function addCatalogues({ screens, rules }) {
  add(screens, (words) => words);
  add(rules, (words) => ({ rules: words }));
}

addCatalogues(FIRST_CATALOGUES);
setI18n(TRANSLATORS.en);
