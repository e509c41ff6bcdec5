import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'exports');

/** Takes the last file off the phone. It cannot go sooner, since the app that receives it reads it in its own time. */
export async function eraseSavedFile() {
  if (folder().exists) folder().delete();
}

/** Offers a file to the phone's other apps, and to its own storage. */
export async function saveFile({ name, type, bytes }) {
  await eraseSavedFile();
  folder().create();
  const file = new File(folder(), name);
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: type });
}
