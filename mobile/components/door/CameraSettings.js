import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';

export const CAMERA_HELP = 'Allow the camera for Karibu in Settings.';

export const AllowCameraButton = ({ permission, onAsk }) =>
  permission.canAskAgain ? (
    <Button label="Allow camera" icon="camera-outline" onPress={onAsk} />
  ) : (
    <Button label="Open settings" icon="settings-outline" onPress={() => Linking.openSettings()} />
  );
