import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { runCamera } from '@/lib/scanner/browser-camera';
import { forgetChosenCamera, NextCameraButton, TorchButton, useChosenCamera } from './CameraButtons';
import { NoCamera } from './NoCamera';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const Lens = ({ isLit, setLit, onScan, onProblem, children }) => {
  const video = useRef();
  const camera = useChosenCamera();
  const [{ track, cameras }, setRunning] = useState({ cameras: [] });
  const report = useEffectEvent((text) => onScan(text));
  useEffect(
    () => runCamera(video.current, { camera, onRunning: setRunning, onScan: (text) => report(text), onProblem }),
    [camera, onProblem],
  );

  // Older Firefox cannot say what a camera can do.
  const hasTorch = track?.getCapabilities?.().torch;
  useEffect(() => {
    if (hasTorch) track.applyConstraints({ advanced: [{ torch: isLit }] }).catch(() => {});
  }, [track, hasTorch, isLit]);

  return (
    <>
      <video ref={video} aria-hidden muted playsInline style={FILL} />
      {children}
      <NextCameraButton cameras={cameras} inUse={track?.getSettings().deviceId} />
      {hasTorch && <TorchButton isLit={isLit} onChange={setLit} />}
    </>
  );
};

/** In a browser expo-camera would bring a decoder ten times the size of ours, and run it on the screen's own thread. */
export const QrCamera = ({ isOn, onSearch, ...lens }) => {
  const [problem, setProblem] = useState(null);
  const [isLit, setLit] = useState(false);
  if (problem && !isOn) setProblem(null);

  function tryAgain() {
    if (problem === 'failed') forgetChosenCamera();
    setProblem(null);
  }

  if (!window.isSecureContext) return <NoCamera problem="insecure" onSearch={onSearch} />;
  if (problem) return <NoCamera problem={problem} onMend={tryAgain} onSearch={onSearch} />;
  return isOn && <Lens {...lens} isLit={isLit} setLit={setLit} onProblem={setProblem} />;
};
