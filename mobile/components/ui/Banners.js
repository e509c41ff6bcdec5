import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { usePractice } from '@/hooks/remote/usePractice';
import { useNow } from '@/hooks/ui/useNow';
import { useOnline } from '@/hooks/remote/useOnline';
import { ago } from '@/lib/words';
import { Icon } from './Icon';
import { TONES } from './tones';

const Banner = ({ tone, icon, children }) => (
  <View className={`flex-row items-center justify-center gap-1.5 px-gutter py-1 ${TONES[tone].ground}`}>
    <Icon name={icon} size={15} color={TONES[tone].color} />
    <Text className={`shrink text-xs font-medium ${TONES[tone].text}`}>{children}</Text>
  </View>
);

export const PracticeBanner = () => {
  const { t } = useTranslation();
  return (
    usePractice() && (
      <Banner tone="info" icon="flask-outline">
        {t('common.practice')}
      </Banner>
    )
  );
};

const StaleBanner = ({ online, updatedAt }) => {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Banner tone="warn" icon="cloud-offline-outline">
      {t(online ? 'common.stale.failed' : 'common.stale.offline')}{' '}
      {updatedAt ? t('common.stale.updated', { ago: ago(updatedAt, now, t) }) : t('common.stale.needsConnection')}
    </Banner>
  );
};

/** Says when the server is out of reach, and then how old `query`'s data is. */
export const OfflineBanner = ({ query }) => {
  const online = useOnline();
  return (
    <View aria-live="polite">
      {(!online || query?.isRefetchError) && <StaleBanner online={online} updatedAt={query?.dataUpdatedAt} />}
    </View>
  );
};
