import TUNES from './tunes.json';

const LOUDNESS = 0.25;
let audio;

/** A browser plays nothing until the page is touched, and Safari stops again after a call or a locked screen. */
export function prepareSounds() {
  if (audio) return;
  audio = new AudioContext();
  for (const gesture of ['click', 'keydown']) document.addEventListener(gesture, wake, { capture: true });
}

const wake = () => audio.resume().catch(() => {});

/** Plays the tone's notes, each `[hertz, milliseconds]`. One that cannot sound now is dropped, not played late. */
export function playSound(tone) {
  prepareSounds();
  if (audio.state !== 'running') return void wake();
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
