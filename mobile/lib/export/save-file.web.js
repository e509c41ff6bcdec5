// Safari reads the address only after its user has agreed to the download.
const KEPT_MS = 60_000;

/** A download is the browser's, and out of the app's reach. */
export async function eraseSavedFile() {}

/** Downloads a file. */
export async function saveFile({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
