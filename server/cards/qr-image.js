// The library's own picture takes longer than all the rest of a card page. At 8 pixels to a module and one bit to a
// pixel, a module is one byte of a PNG's row, so there is next to nothing to draw.
import { crc32, deflateSync } from 'node:zlib';
import QRCode from 'qrcode';

const [SCALE, MARGIN] = [8, 4];
const [BLACK, WHITE] = [0x00, 0xff];
// PNG's Up filter stores a row as its difference from the one above, so a repeated row is all zeros.
const SAME_AS_ABOVE = 2;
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

const isDark = ({ size, data }, x, y) => x >= 0 && x < size && y >= 0 && y < size && data[y * size + x];

/** A QR code as a PNG. It has its own white margin, since forced dark modes recolour shapes and backgrounds. */
export function qrPng(text) {
  const { modules } = QRCode.create([{ data: text, mode: 'byte' }], OPTIONS);
  const across = modules.size + 2 * MARGIN;
  // Each row of pixels starts with a byte that names its filter, and 0 is none.
  const rowBytes = 1 + across;
  const pixels = Buffer.alloc(rowBytes * across * SCALE);
  for (let y = 0; y < across; y += 1) {
    const start = y * SCALE * rowBytes;
    for (let x = 0; x < across; x += 1) pixels[start + 1 + x] = isDark(modules, x - MARGIN, y - MARGIN) ? BLACK : WHITE;
    for (let row = 1; row < SCALE; row += 1) pixels[start + row * rowBytes] = SAME_AS_ABOVE;
  }
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(across * SCALE), uint32(across * SCALE), ONE_BIT_GREY),
    chunk('IDAT', deflateSync(pixels, { level: 2, memLevel: 5, chunkSize: 1_024 })),
    chunk('IEND'),
  ]);
}

/** The same, as a data URL. */
export const qrImage = (text) => `data:image/png;base64,${qrPng(text).toString('base64')}`;
