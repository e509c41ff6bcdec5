// Redraws the app's icons, splash mark and favicon from mobile/assets/mark.svg.
import { join } from 'node:path';
import sharp from 'sharp';
import { root } from './run.js';

const BRAND = '#e11d48';
const asset = (name) => join(root, 'mobile', 'assets', name);
const mark = () => sharp(asset('mark.svg'));
const icon = (size, margin) =>
  mark()
    .extract({ left: margin, top: margin, width: 1024 - 2 * margin, height: 1024 - 2 * margin })
    .resize(size)
    .flatten({ background: BRAND });

await mark().png({ colours: 16 }).toFile(asset('mark.png'));
await icon(1024, 128).toFile(asset('icon.png'));
await icon(64, 208).toFile(asset('favicon.png'));
for (const size of [192, 512]) {
  await icon(size, 64)
    .png({ colours: 16 })
    .toFile(join(root, 'mobile', 'public', `icon-${size}.png`));
}
