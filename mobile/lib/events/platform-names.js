/**
 * → `nameOf(code)`, the platform's name in `language` for a `region` or a `currency`. It is undefined in English, where
 * the app has its own lists, and where the platform has no such name, as in Hermes.
 */
export function platformNames(type, language) {
  const isKnown = language !== 'en' && Intl.DisplayNames?.supportedLocalesOf(language).length > 0;
  const names = isKnown ? new Intl.DisplayNames(language, { type, fallback: 'none' }) : null;
  return (code) => names?.of(code);
}
