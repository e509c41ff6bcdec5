import { useLayoutEffect } from 'react';
import { I18nextProvider, setI18n } from 'react-i18next';
import { useLanguage } from '@/hooks/language/useLanguage';
import { TRANSLATORS } from '@/lib/language/translators';

/** Has the whole app speak one language: its screens, and through `getI18n()` its requests. */
export const LanguageProvider = ({ children }) => {
  const language = useLanguage();
  useLayoutEffect(() => {
    setI18n(TRANSLATORS[language]);
    // A browser's screen reader takes its voice from this.
    globalThis.document?.documentElement.setAttribute('lang', language);
  }, [language]);
  return <I18nextProvider i18n={TRANSLATORS[language]}>{children}</I18nextProvider>;
};
