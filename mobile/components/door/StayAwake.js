import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on for as long as it is drawn. */
export const StayAwake = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};
