import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { shrinkPhoto } from './shrink-photo';

// As large as a card ever shows it. A camera's own photo is some twenty times the data.
const SMALL = { longestSide: 1_400, quality: 0.85 };

/**
 * Opens the system's picker, which needs no permission → a small copy of the photo as `{uri, file}`, or null when
 * it is closed. `file` is what `FormData` takes on this platform. Throws for a file that is no photo.
 */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (canceled) return null;
  return shrinkPhoto(assets[0], SMALL).catch((cause) => {
    throw new Error('eventForm.image.notAPhoto', { cause });
  });
}
