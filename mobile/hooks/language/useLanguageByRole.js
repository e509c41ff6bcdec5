export { useLanguage as useLanguageByRole } from './useLanguage';
