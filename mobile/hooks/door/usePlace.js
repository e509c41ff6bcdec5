import { useTranslation } from 'react-i18next';
import { useDoor } from './useDoor';

/** What the door's words depend on: the language, the time, and the zone and age of `day`'s list. */
export function usePlace(day) {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language, now: useDoor().now(), timeZone: day?.timeZone, syncedAt: day?.syncedAt };
}
