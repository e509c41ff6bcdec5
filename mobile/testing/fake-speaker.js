/** The files that were played from their start, in order. Like expo-audio's, a player stays at the end of its sound. */
export const played = [];

export const setAudioModeAsync = async () => {};

export function createAudioPlayer(file) {
  let isAtStart = true;
  return {
    seekTo: async (seconds) => void (isAtStart = seconds === 0),
    play() {
      if (isAtStart) played.push(file);
      isAtStart = false;
    },
  };
}
