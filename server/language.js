import { readdirSync, readFileSync } from 'node:fs';
import { createTranslator, LANGUAGE_CODES } from '../rules/translator.js';

function cataloguesIn(folder) {
  const url = new URL(folder, import.meta.url);
  const entry = (file) => [file.replace('.json', ''), JSON.parse(readFileSync(new URL(file, url), 'utf8'))];
  return Object.fromEntries(readdirSync(url).map(entry));
}

function speakerOf(language) {
  const [rules, server] = [`../rules/locales/${language}/`, `./locales/${language}/`].map(cataloguesIn);
  return createTranslator(language, { rules, server }).t;
}

/** A `t` for each language. */
export const SPEAKERS = Object.fromEntries(LANGUAGE_CODES.map((language) => [language, speakerOf(language)]));

export const english = SPEAKERS.en;

/** The `t` for an answer: Kiswahili when the request's Accept-Language names it first, and otherwise English. */
export const speakerFor = ({ headers }) => (/^sw\b/i.test(headers['accept-language']) ? SPEAKERS.sw : english);
