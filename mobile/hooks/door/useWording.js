import { useTranslation } from 'react-i18next';
import { useDoor } from './useDoor';

/** What the door's sentences depend on: `{t, now, timeZone}`. `now` is the server's time, as this phone knows it. */
export const useWording = (timeZone) => ({ t: useTranslation().t, now: useDoor().now(), timeZone });
