import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { forgetChosenCamera, NextCameraButton, TorchButton, useChosenCamera } from './CameraButtons';
import { NoCamera } from './NoCamera';

const QR_ONLY = { barcodeTypes: ['qr'] };
const START_WAIT_MS = 6_000;

/** `{permission, ask}`. It asks once by itself, and looks again whenever the camera is wanted, as after Settings. */
function useCameraAccess(isWanted) {
  const [permission, ask, check] = useCameraPermissions({ get: false });
  const hasAsked = useRef(false);
  useEffect(() => {
    if (!isWanted) return;
    check().then(({ status }) => {
      if (status !== 'undetermined' || hasAsked.current) return;
      hasAsked.current = true;
      ask();
    });
  }, [isWanted, ask, check]);
  return { permission, ask };
}

const Lens = ({ isLit, onScan, onCameras, setFailed }) => {
  const camera = useChosenCamera();
  const [isReady, setReady] = useState(false);
  // While another app holds the camera, Android reports no error: it just never says that the camera is ready.
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => setFailed(true), START_WAIT_MS);
    return () => clearTimeout(timer);
  }, [isReady, setFailed]);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      selectedLens={camera ?? undefined}
      onAvailableLensesChanged={({ lenses }) => onCameras(lenses)}
      enableTorch={isLit}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onCameraReady={() => setReady(true)}
      onMountError={() => setFailed(true)}
    />
  );
};

/** The camera's picture under `children` while it `isOn`, or why there is none. `onScan` gets each code that it reads. */
export const QrCamera = ({ isOn, onScan, onSearch, children }) => {
  const { permission, ask } = useCameraAccess(isOn);
  const [hasFailed, setFailed] = useState(false);
  const [isLit, setLit] = useState(false);
  // Only iOS lists its lenses. On Android, expo-camera leaves the choice to the system.
  const [cameras, setCameras] = useState([]);
  // The volunteer may be away closing the other app.
  if (hasFailed && !isOn) setFailed(false);

  if (permission && !permission.granted) {
    const [problem, onMend] = permission.canAskAgain ? ['refused', ask] : ['blocked', () => Linking.openSettings()];
    return <NoCamera problem={problem} onMend={onMend} onSearch={onSearch} />;
  }
  function tryAgain() {
    forgetChosenCamera();
    setFailed(false);
  }

  if (hasFailed) return <NoCamera problem="failed" onMend={tryAgain} onSearch={onSearch} />;
  return (
    <>
      {permission && isOn && <Lens isLit={isLit} onScan={onScan} onCameras={setCameras} setFailed={setFailed} />}
      {children}
      <NextCameraButton cameras={cameras} />
      <TorchButton isLit={isLit} onChange={setLit} />
    </>
  );
};
