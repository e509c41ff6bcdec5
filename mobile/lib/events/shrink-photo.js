import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A copy of a picked photo with no side over `longestSide` → `{uri, file}`. */
export async function shrinkPhoto({ uri: source, mimeType }, { longestSide, quality }) {
  // The picker's own width and height may be those from before the photo is turned upright.
  const editing = ImageManipulator.manipulate(source);
  const original = await editing.renderAsync();
  const [side, length] = original.width > original.height ? ['width', original.width] : ['height', original.height];
  const small = await editing.resize({ [side]: Math.min(length, longestSide) }).renderAsync();

  // In a JPEG, what was transparent would turn black.
  const format = /png|webp|gif/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await small.saveAsync({ format, compress: quality });
  for (const held of [editing, original, small]) held.release();
  return { uri, file: { uri, name: `card.${format}`, type: `image/${format}` } };
}
