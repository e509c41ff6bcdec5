import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pulse } from './Pulse';

/** A gray shape, sized by `className`. */
export const Bone = ({ className }) => <View className={`rounded-full bg-hairline ${className}`} />;

/** Pulses the bones inside it while a screen loads. */
export const Skeleton = ({ className = '', children }) => {
  const { t } = useTranslation();
  return (
    <Pulse role="progressbar" aria-label={t('common.loading')}>
      <View className={className}>{children}</View>
    </Pulse>
  );
};
