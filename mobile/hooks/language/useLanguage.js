import { getLocales } from 'expo-localization';
import { useSession } from '@/lib/account/session';
import { usePreferences } from '@/lib/shell/preferences';
import { CATALOGUES } from '@/locales';

const PHONE_LANGUAGE = getLocales().find(({ languageCode }) => languageCode in CATALOGUES)?.languageCode ?? 'en';

/** A volunteer's language: the one that they chose, or else their event's, or else their phone's. */
export function useLanguage() {
  const { chosenLanguage, doorLanguage } = usePreferences();
  const isSignedIn = useSession(({ user }) => Boolean(user));
  return chosenLanguage ?? (isSignedIn ? doorLanguage : null) ?? PHONE_LANGUAGE;
}
