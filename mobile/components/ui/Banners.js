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

export const PracticeBanner = () =>
  usePractice() && (
    <Banner tone="info" icon="flask-outline">
      Practice mode: no SMS is sent
    </Banner>
  );

const StaleBanner = ({ online, updatedAt }) => {
  const now = useNow();
  const cause = online ? 'Could not refresh.' : 'Offline.';
  return (
    <Banner tone="warn" icon="cloud-offline-outline">
      {cause} {updatedAt ? `Updated ${ago(updatedAt, now)}.` : 'Saving and sending need a connection.'}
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
