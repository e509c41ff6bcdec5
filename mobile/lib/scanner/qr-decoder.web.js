import { prepareZXingModule, purgeZXingModule } from 'barcode-detector';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Loads our own copy of the decoder. Left alone, expo-camera would fetch one from a CDN at the first scan. */
export async function loadDecoder() {
  // A failed download is remembered otherwise, and no later try could succeed.
  purgeZXingModule();
  await prepareZXingModule({ overrides: { locateFile: () => wasm }, fireImmediately: true });
  return true;
}
