import './plural-rules';
import { createInstance } from 'i18next';
import { setI18n } from 'react-i18next';
import { CATALOGUES } from '@/locales';

function translatorFor(language) {
  const translator = createInstance();
  translator.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: CATALOGUES[language] } },
    // React draws every value as text already.
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** An i18next instance for each language, since a host's screen in English can lie under a door in Kiswahili. */
export const TRANSLATORS = Object.fromEntries(Object.keys(CATALOGUES).map((code) => [code, translatorFor(code)]));

// What shared parts speak on a screen that is not `translated`.
setI18n(TRANSLATORS.en);
