import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export const TorchButton = ({ isLit, onChange }) => {
  const { t } = useTranslation();
  return (
    <IconButton
      role="switch"
      label={t('door.camera.torch')}
      aria-checked={isLit}
      icon={isLit ? 'flashlight' : 'flashlight-outline'}
      color={isLit ? 'ink' : 'surface'}
      onPress={() => onChange(!isLit)}
      className={`absolute right-gutter top-gutter border border-surface ${isLit ? 'bg-surface' : 'bg-ink'}`}
    />
  );
};
