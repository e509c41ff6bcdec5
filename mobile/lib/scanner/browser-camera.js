import { decode } from '@/lib/qr/decoder';

const BETWEEN_PICTURES_MS = 200;
const MOST_BLANK_TURNS = 6_000 / BETWEEN_PICTURES_MS;
// Browsers give 640 by 480 unless asked for more. A larger picture would only be slower to read.
const LONGEST_SIDE = 800;

const pause = () => new Promise((resolve) => setTimeout(resolve, BETWEEN_PICTURES_MS));

function pictureOf(video, canvas) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(video.videoWidth, video.videoHeight));
  const [width, height] = [video.videoWidth, video.videoHeight].map((side) => Math.round(side * scale));
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  pen.drawImage(video, 0, 0, width, height);
  return pen.getImageData(0, 0, width, height);
}

/** Reads codes until the track ends → whether it ever gave a picture. It throws if the pictures stop coming. */
async function readCodes(video, track, onScan) {
  const canvas = document.createElement('canvas');
  let [hasFilmed, blankTurns] = [false, 0];
  while (track.readyState === 'live') {
    if (video.readyState >= video.HAVE_CURRENT_DATA && video.videoWidth > 0 && !video.paused && !track.muted) {
      [hasFilmed, blankTurns] = [true, 0];
      const text = await decode(pictureOf(video, canvas));
      if (text && track.readyState === 'live') onScan(text);
    } else if ((blankTurns += 1) > MOST_BLANK_TURNS) {
      throw new Error('The camera gives no picture.');
    }
    await pause();
  }
  return hasFilmed;
}

// Older browsers cannot say which way a camera faces, but Android's name it in English.
const facesUser = (device) => device.getCapabilities?.().facingMode?.includes('user') || /front/i.test(device.label);

/** The ids of the cameras that do not face the user. A browser lists them only once one is running. */
async function rearCameras() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter((device) => device.kind === 'videoinput' && device.deviceId && !facesUser(device))
    .map(({ deviceId }) => deviceId);
}

/** The stream of the chosen `camera`, or of the browser's own choice when there is none or it will not start. */
function openCamera(camera) {
  const open = (video) => navigator.mediaDevices.getUserMedia({ video });
  if (!camera) return open({ facingMode: 'environment' });
  return open({ deviceId: { exact: camera } }).catch((error) =>
    error.name === 'NotAllowedError' ? Promise.reject(error) : openCamera(),
  );
}

/**
 * Films into `video` and reads codes, until the function that it returns is called. It asks for the camera itself
 * each time, and never about the permission: Safari lets a grant lapse, and Safari 15 cannot be asked.
 */
export function runCamera(video, { camera, onRunning, onScan, onProblem }) {
  let isWanted = true;
  let track;

  async function run() {
    // A track that the browser ended is asked for again.
    while (isWanted) {
      const stream = await openCamera(camera);
      [track] = stream.getVideoTracks();
      if (!isWanted) return;
      video.srcObject = stream;
      video.play().catch(() => {});
      const cameras = await rearCameras();
      if (!isWanted) return;
      onRunning({ track, cameras });
      if (!(await readCodes(video, track, onScan))) throw new Error('The camera ended at once.');
    }
  }

  run()
    .catch(({ name }) => isWanted && onProblem(name === 'NotAllowedError' ? 'refusedInBrowser' : 'failed'))
    .finally(() => track?.stop());

  return () => {
    isWanted = false;
    track?.stop();
  };
}
