import { createInstance } from 'i18next';
import { inWords } from './phrase.js';

export const LANGUAGE_CODES = ['en', 'sw'];

/** `en` or `sw`. */
export const languageOf = (t) => t('rules.common.languageCode');

/** "Asha, Juma and Neema". Hermes has no `Intl.ListFormat`. */
export const listInWords = (items, t) =>
  items.length < 2
    ? items.join('')
    : t('rules.common.and', { first: items.slice(0, -1).join(', '), last: items.at(-1) });

// i18next would take a name such as "{{count}}" for part of the sentence. A NUL breaks it up until the sentence is whole.
const escape = (value) => value.replace(/[{$]/g, '$&\0');
const unescape = { type: 'postProcessor', name: 'unescape', process: (text) => text.replaceAll('\0', '') };

/** An i18next instance that speaks `language`. Its sentences may have `{{names, list}}` and `{{reason, phrase}}`. */
export function createTranslator(language, catalogues) {
  const translator = createInstance().use(unescape);
  translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: catalogues } },
    interpolation: { escape },
    postProcess: 'unescape',
  });
  translator.services.formatter.add('list', (items) => listInWords(items, translator.t));
  translator.services.formatter.add('phrase', (text) => inWords(text, translator.t));
  return translator;
}
