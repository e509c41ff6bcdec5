import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';

const NOT_ALLOWED = { title: 'door.camera.notAllowed', action: 'door.camera.allow', icon: 'camera-outline' };
const PROBLEMS = {
  refused: { ...NOT_ALLOWED, help: 'door.camera.allowInSettings' },
  blocked: {
    ...NOT_ALLOWED,
    help: 'door.camera.allowInSettings',
    action: 'door.camera.settings',
    icon: 'settings-outline',
  },
  // A page cannot open the browser's settings, so it can only say where they are.
  refusedInBrowser: { ...NOT_ALLOWED, help: 'door.camera.allowInBrowser' },
  insecure: { title: 'door.camera.notAllowed', help: 'door.camera.needsHttps' },
  failed: { title: 'door.camera.failed', help: 'door.camera.closeOthers', action: 'common.tryAgain', icon: 'refresh' },
};

/** Says why there is no picture. `problem` is a key of `PROBLEMS`, and `onMend` does what its button says. */
export const NoCamera = ({ problem, onMend, onSearch }) => {
  const { t } = useTranslation();
  const { title, help, action, icon } = PROBLEMS[problem];
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-gutter">
      <Icon name="videocam-off-outline" size={40} color="petal" />
      <Text role="heading" aria-level={2} className="text-center text-xl font-semibold text-surface">
        {t(title)}
      </Text>
      <Text className="max-w-80 text-center text-base text-line">
        {t(help)} {t('door.camera.otherWays')}
      </Text>
      <View className="mt-2 w-full max-w-72 gap-2.5">
        {action && <Button label={t(action)} icon={icon} onPress={onMend} />}
        <Button label={t('door.name.search')} icon="search" variant="secondary" onPress={onSearch} />
      </View>
    </ScrollView>
  );
};
