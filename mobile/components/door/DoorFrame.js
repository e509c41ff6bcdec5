import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';

/** The top bar over the door. `params` are the address's: the event, and the day once known. */
export const DoorFrame = ({ title, params, gate, children }) => {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      subtitle={gate.event?.title}
      back={gate.isHost}
      banners={false}
      scroll={false}
      actions={
        <IconButton
          icon="menu"
          label={t('door.menu.title')}
          onPress={() => router.push({ pathname: '/events/door-menu', params })}
        />
      }
    >
      {children}
    </Screen>
  );
};
