import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBacklog, useDoorSync } from '@/hooks/door/useDoor';
import { useUser } from '@/hooks/account/useUser';
import { DoorNotices } from './DoorNotices';

const SignedInSync = () => {
  const { t } = useTranslation();
  useDoorSync();
  const { notices } = useBacklog();
  const { bottom } = useSafeAreaInsets();
  const isAtDoor = usePathname().endsWith('/door');
  if (isAtDoor || notices.length === 0) return null;
  return (
    <View
      role="region"
      aria-label={t('door.notices.region')}
      className="bg-warn-soft"
      style={{ paddingBottom: bottom }}
    >
      <DoorNotices />
    </View>
  );
};

/** Syncs the user's check-ins under every screen, and shows their notices where Scanner home is not there to. */
export const DoorSync = () => (useUser() ? <SignedInSync /> : null);
