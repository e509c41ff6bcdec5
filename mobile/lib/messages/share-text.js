import { Share } from 'react-native';

/** Offers `text` to the phone's other apps → how it was passed on. */
export async function shareText(text) {
  await Share.share({ message: text });
  return 'shared';
}
