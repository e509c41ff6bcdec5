import { getLocales } from 'expo-localization';
import { usePathname } from 'expo-router';
import { LANGUAGE_CODES } from '@karibu/rules/translator.js';
import { usePreferences } from '@/lib/shell/preferences';

const IS_KISWAHILI_PHONE =
  getLocales().find(({ languageCode }) => LANGUAGE_CODES.includes(languageCode))?.languageCode === 'sw';

/** The user's choice, or else Kiswahili on a Kiswahili phone. Otherwise the door has its event's, and the rest English. */
export function useLanguage() {
  const { chosenLanguage, doorLanguage } = usePreferences();
  const isAtDoor = /\/door(-menu)?$/.test(usePathname());
  return chosenLanguage ?? (IS_KISWAHILI_PHONE ? 'sw' : ((isAtDoor ? doorLanguage : null) ?? 'en'));
}
