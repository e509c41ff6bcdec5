import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { LIMITS } from '@karibu/rules/limits.js';

const MEGABYTE = 1024 * 1024;

/**
 * Opens the system's picker, which needs no permission → `{uri, file}`, or null when it is closed.
 * `file` is what `FormData` takes on this platform. Throws for a photo that the server would refuse as too large.
 */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // The server reads no HEIC. Android converts it when it compresses, and iOS when asked for a compatible copy.
    quality: 0.8,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (canceled) return null;

  const [{ uri, file, fileName, mimeType, fileSize }] = assets;
  if (fileSize > LIMITS.imageBytes) {
    throw new Error(`This photo is larger than ${LIMITS.imageBytes / MEGABYTE} MB. Choose a smaller one.`);
  }
  return { uri, file: file ?? { uri, name: fileName ?? 'card.jpg', type: mimeType ?? 'image/jpeg' } };
}
