import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import caution from '@/assets/sounds/caution.wav';
import done from '@/assets/sounds/done.wav';
import go from '@/assets/sounds/go.wav';
import stop from '@/assets/sounds/stop.wav';

let players;

/** Loads the sounds, so that the first is not late. They play in silent mode too, as phones are at a wedding. */
export function prepareSounds() {
  if (players) return;
  players = Object.fromEntries(
    Object.entries({ go, done, caution, stop }).map(([tone, file]) => [tone, createAudioPlayer(file)]),
  );
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(() => {});
}

/** iOS refuses to play during a call, and the door must go on. */
export function playSound(tone) {
  prepareSounds();
  // A player stays at the end of what it last played.
  players[tone]
    .seekTo(0)
    .then(() => players[tone].play())
    .catch(() => {});
}
