import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Takes the place of a screen that threw. */
export const CrashScreen = ({ error, retry }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-ground">
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message', { cause: error.message })}
      >
        <Button label={t('common.tryAgain')} icon="refresh" onPress={retry} />
      </EmptyState>
    </View>
  );
};
