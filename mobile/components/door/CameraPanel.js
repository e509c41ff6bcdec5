import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useCameraAccess, useDecoder } from '@/hooks/door/useCamera';
import { AllowCameraButton, CAMERA_HELP } from './CameraSettings';

const QR_ONLY = { barcodeTypes: ['qr'] };
const CORNERS = [
  'left-0 top-0 rounded-tl-3xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-3xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4',
];

const Viewfinder = ({ hint }) => (
  <View className="flex-1 items-center justify-center gap-5 px-gutter">
    <View aria-hidden className="h-52 w-52">
      {CORNERS.map((corner) => (
        <View key={corner} className={`absolute h-12 w-12 border-surface ${corner}`} />
      ))}
    </View>
    <View className="rounded-full bg-ink px-4 py-2">
      <Text className="text-center text-sm font-medium text-surface">{hint}</Text>
    </View>
  </View>
);

const NoCamera = ({ title, help, onSearch, children }) => (
  <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-gutter">
    <Icon name="videocam-off-outline" size={40} color="petal" />
    <Text role="heading" aria-level={2} className="text-center text-xl font-semibold text-surface">
      {title}
    </Text>
    <Text className="max-w-80 text-center text-base text-line">{help} Door codes and names work without it.</Text>
    <View className="mt-2 w-full max-w-72 gap-2.5">
      {children}
      <Button label="Search by name" icon="search" variant="secondary" onPress={onSearch} />
    </View>
  </ScrollView>
);

/** The running camera. It is let go when not `isOn`, but never while it starts: a browser would leave that one on. */
const Camera = ({ isOn, onScan, onFailure, ...props }) => {
  const [phase, setPhase] = useState('off');
  if (isOn && phase === 'off') setPhase('starting');
  if (!isOn && phase === 'running') setPhase('off');
  return (
    phase !== 'off' && (
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={isOn && onScan ? ({ data }) => onScan(data) : undefined}
        onCameraReady={() => setPhase('running')}
        onMountError={onFailure}
        {...props}
      />
    )
  );
};

export const CameraPanel = ({ isShown, isOn, isDimmed, onScan, onSearch }) => {
  const canDecode = useDecoder();
  const { permission, ask } = useCameraAccess(isOn);
  const [hasFailed, setFailed] = useState(false);
  const [hasTorch, setTorch] = useState(false);
  const frame = isShown ? 'flex-1 bg-ink' : 'hidden';

  if (permission && !permission.granted) {
    return (
      <View className={frame}>
        <NoCamera title="The camera is not allowed" help={CAMERA_HELP} onSearch={onSearch}>
          <AllowCameraButton permission={permission} onAsk={ask} />
        </NoCamera>
      </View>
    );
  }
  if (hasFailed) {
    return (
      <View className={frame}>
        <NoCamera title="The camera did not start" help="Close other apps that use it." onSearch={onSearch}>
          <Button label="Try again" icon="refresh" onPress={() => setFailed(false)} />
        </NoCamera>
      </View>
    );
  }
  return (
    <View className={frame}>
      {permission && (
        <Camera isOn={isOn} enableTorch={hasTorch} onScan={canDecode && onScan} onFailure={() => setFailed(true)} />
      )}
      {isDimmed ? (
        <View className="flex-1 bg-black/50" />
      ) : (
        <Viewfinder hint={canDecode ? "Point at the guest's QR code" : 'Getting the scanner ready…'} />
      )}
      <IconButton
        role="switch"
        label="Torch"
        aria-checked={hasTorch}
        icon={hasTorch ? 'flashlight' : 'flashlight-outline'}
        color={hasTorch ? 'ink' : 'surface'}
        onPress={() => setTorch(!hasTorch)}
        className={`absolute right-gutter top-gutter border border-surface ${hasTorch ? 'bg-surface' : 'bg-ink'}`}
      />
    </View>
  );
};
