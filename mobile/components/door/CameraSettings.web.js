import { Button } from '@/components/ui/Button';

// A page cannot open the browser's settings, so it can only say where they are.
export const CAMERA_HELP = window.isSecureContext
  ? "Tap the icon beside the address, and allow the camera in this site's settings."
  : 'Browsers give the camera only to an https address. Ask the host for one.';

export const AllowCameraButton = ({ onAsk }) =>
  window.isSecureContext && <Button label="Allow camera" icon="camera-outline" onPress={onAsk} />;
