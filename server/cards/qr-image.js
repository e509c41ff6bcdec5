// The library's own picture takes longer than all the rest of a card page. At 8 pixels to a module and one bit to a
// pixel, a module is one byte of a PNG's row, so there is next to nothing to draw.
import { crc32, deflateSync } from 'node:zlib';
import QRCode from 'qrcode';

const [SCALE, MARGIN] = [8, 4];
const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const ONE_BIT_GREY = Buffer.from([1, 0, 0, 0, 0]);
// A mask is there to break up patterns, and random ids have none, so trying all eight would gain nothing.
const OPTIONS = { maskPattern: 2 };

function uint32(number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(number);
  return bytes;
}

function chunk(type, ...parts) {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([uint32(body.length - type.length), body, uint32(crc32(body))]);
}

/** A QR code as a data URL. It has its own white margin, since forced dark modes recolour shapes and backgrounds. */
export function qrImage(text) {
  const { modules } = QRCode.create([{ data: text, mode: 'byte' }], OPTIONS);
  const across = modules.size + 2 * MARGIN;
  const rows = [];
  for (let y = -MARGIN; y < modules.size + MARGIN; y += 1) {
    // A row's first byte names its filter, and 0 is none.
    const row = Buffer.allocUnsafe(1 + across)
      .fill(0xff)
      .fill(0, 0, 1);
    const isInCode = y >= 0 && y < modules.size;
    for (let x = 0; isInCode && x < modules.size; x += 1) if (modules.get(y, x)) row[1 + MARGIN + x] = 0;
    rows.push(...Array(SCALE).fill(row));
  }
  const png = Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(across * SCALE), uint32(across * SCALE), ONE_BIT_GREY),
    chunk('IDAT', deflateSync(Buffer.concat(rows), { level: 1 })),
    chunk('IEND'),
  ]);
  return `data:image/png;base64,${png.toString('base64')}`;
}
