import './plural-rules';
import { setI18n } from 'react-i18next';
import { createTranslator, LANGUAGE_CODES } from '@karibu/rules/translator.js';
import { CATALOGUE_FILES } from '@/locales';

/** An i18next instance for each language. What is written for guests or the committee takes the event's. */
export const TRANSLATORS = Object.fromEntries(LANGUAGE_CODES.map((code) => [code, createTranslator(code, {})]));

for (const { folder, file, words } of CATALOGUE_FILES) {
  const [, language, area] = file.split(/[/.]+/);
  const catalogue = folder === 'rules' ? { rules: { [area]: words } } : { [area]: words };
  TRANSLATORS[language].addResourceBundle(language, 'translation', catalogue, true);
}

setI18n(TRANSLATORS.en);
