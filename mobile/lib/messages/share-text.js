import { Share } from 'react-native';

/** Offers `text` to the phone's other apps → `shared` or `dismissed`. */
export async function shareText(text) {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
