// What a host should know before an SMS goes.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { missingDetails } from '@karibu/rules/templates.js';
import { SilentGatesWarning } from '@/components/door-hosts/SilentGatesWarning';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/ui/useNow';
import { lackedWords } from '@/lib/guests/lacking';
import { dayPath } from '@/lib/shell/routes';
import { ago } from '@/lib/words';

const RECENT_MS = 60 * 60_000;

/** A warning over the one button that answers it. */
export const Warning = ({ icon, button, children }) => (
  <View className="rounded-xl bg-warn-soft">
    <Notice tone="warn" icon={icon}>
      {children}
    </Notice>
    {button && <Button small variant="secondary" className="mx-3 mb-3" {...button} />}
  </View>
);

export const NightWarning = ({ button }) => {
  const { t } = useTranslation();
  return (
    <Warning icon="moon" button={button}>
      {t('messages.atNight')}
    </Warning>
  );
};

/** Why this may be a bad moment to send to the audience `filter`. */
export const MomentWarnings = ({ day, filter, atNight }) => (
  <>
    {filter === 'not_arrived' && <SilentGatesWarning day={day} />}
    {atNight && <NightWarning />}
  </>
);

/** Warns of own words that were written before `details` changed, and have no placeholder for them. */
export const StaleWords = ({ day, details }) => {
  const { t } = useTranslation();
  return (
    details.length > 0 && (
      <Notice tone="warn">{t('messages.staleWords', { what: lackedWords(details, t, day) })}</Notice>
    )
  );
};

export const LastReminded = ({ at }) => {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Notice tone={now - Date.parse(at) < RECENT_MS ? 'warn' : 'neutral'} icon="time-outline">
      {t('messages.lastReminded', { ago: ago(at, now, t) })}
    </Notice>
  );
};

export const MissingDetails = ({ day }) => {
  const { t } = useTranslation();
  const missing = missingDetails(day).join('_');
  if (!missing) return null;
  const add = { label: t(`send.add.${missing}`), onPress: () => router.push(dayPath(day, 'edit')) };
  return <Warning button={add}>{t(`send.missing.${missing}`)}</Warning>;
};
