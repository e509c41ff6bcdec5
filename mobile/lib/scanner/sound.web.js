import TUNES from './tunes.json';

const LOUDNESS = 0.25;
const LATEST_MS = 500;
let audio;

/** A browser plays nothing until the page is touched, and Safari stops again after a call or a locked screen. */
export function prepareSounds() {
  if (audio) return;
  // On an iPhone, Web Audio obeys the mute switch unless the page says that it plays media.
  if (navigator.audioSession) navigator.audioSession.type = 'playback';
  audio = new AudioContext();
  for (const gesture of ['click', 'keydown']) document.addEventListener(gesture, wake, { capture: true });
}

const wake = () => audio.resume().catch(() => {});

/** Plays the tone's notes, each `[hertz, milliseconds]`. One that cannot sound now is dropped, not played late. */
export async function playSound(tone) {
  prepareSounds();
  const askedAt = performance.now();
  if (audio.state !== 'running') await wake();
  if (performance.now() - askedAt > LATEST_MS) return;
  const voice = new OscillatorNode(audio, { type: 'square' });
  voice.connect(new GainNode(audio, { gain: LOUDNESS })).connect(audio.destination);
  let at = audio.currentTime;
  for (const [hertz, milliseconds] of TUNES[tone]) {
    voice.frequency.setValueAtTime(hertz, at);
    at += milliseconds / 1000;
  }
  voice.start();
  voice.stop(at);
}
