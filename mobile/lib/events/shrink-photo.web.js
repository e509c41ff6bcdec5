/** The library's web version first copies the whole photo to a canvas, which Safari refuses past 16 megapixels. */
export async function shrinkPhoto({ uri }, { longestSide, quality }) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map((side) => Math.ceil(side * scale));

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  const file = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
  return { uri: URL.createObjectURL(file), file };
}
