// The library's own picture takes longer than all the rest of a card page. At 8 pixels to a module and one bit to a
// pixel, a module is one byte of a PNG's row, so there is next to nothing to draw.
import { crc32, deflateSync } from 'node:zlib';
import QRCode from 'qrcode';

const [SCALE, MARGIN] = [8, 4];
const [BLACK, WHITE] = [0x00, 0xff];
const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const ONE_BIT_GREY = Buffer.from([1, 0, 0, 0, 0]);
// A mask is there to break up patterns, and random ids have none, so trying all eight would gain nothing.
const OPTIONS = { errorCorrectionLevel: 'M', maskPattern: 2 };

function uint32(number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(number);
  return bytes;
}

function chunk(type, ...parts) {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([uint32(body.length - type.length), body, uint32(crc32(body))]);
}

/** A QR code as a PNG. It has its own white margin, since forced dark modes recolour shapes and backgrounds. */
export function qrPng(text) {
  const { modules } = QRCode.create([{ data: text, mode: 'byte' }], OPTIONS);
  const across = modules.size + 2 * MARGIN;
  // Each row of pixels starts with a byte that names its filter, and 0 is none.
  const rowBytes = 1 + across;
  const pixels = Buffer.alloc(rowBytes * across * SCALE, WHITE);
  for (let row = 0; row < across * SCALE; row += 1) pixels[row * rowBytes] = 0;
  modules.data.forEach((isDark, index) => {
    if (!isDark) return;
    const [x, y] = [MARGIN + (index % modules.size), MARGIN + Math.floor(index / modules.size)];
    for (let row = y * SCALE; row < (y + 1) * SCALE; row += 1) pixels[row * rowBytes + 1 + x] = BLACK;
  });
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(across * SCALE), uint32(across * SCALE), ONE_BIT_GREY),
    chunk('IDAT', deflateSync(pixels, { level: 1, chunkSize: 2_048 })),
    chunk('IEND'),
  ]);
}

/** The same, as a data URL. */
export const qrImage = (text) => `data:image/png;base64,${qrPng(text).toString('base64')}`;
