import sharp from 'sharp';

/** A plain picture, as a sharp pipeline. */
export const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: '#e11d48' } });

/** The body of a card image upload. */
export function upload(bytes, field = 'file') {
  const form = new FormData();
  form.set(field, new Blob([bytes]), 'photo.jpg');
  return form;
}
