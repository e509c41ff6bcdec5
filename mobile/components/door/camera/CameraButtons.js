import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/Toast';
import { prefer, usePreferences } from '@/lib/shell/preferences';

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

/** The id of the rear camera that was chosen on this phone, if any. */
export const useChosenCamera = () => usePreferences(({ camera }) => camera);

export const forgetChosenCamera = () => prefer('camera', null);

/** Steps through `cameras`, the ids of the rear ones, since the one that a phone gives first may not focus up close. */
export const NextCameraButton = ({ cameras, inUse }) => {
  const { t } = useTranslation();
  const chosen = useChosenCamera();
  if (cameras.length < 2) return null;

  function step() {
    // From the chosen one, even if it would not start, so that the cameras after it can be reached.
    const at = (cameras.indexOf(cameras.includes(chosen) ? chosen : inUse) + 1) % cameras.length;
    prefer('camera', cameras[at]);
    toast(t('door.camera.number', { number: at + 1, total: cameras.length }), 'info');
  }

  return (
    <IconButton
      label={t('door.camera.next')}
      icon="camera-reverse-outline"
      color="surface"
      onPress={step}
      className="absolute left-gutter top-gutter border border-surface bg-ink"
    />
  );
};
