// What a cheap camera sees of a guest's card at a gate, drawn from a seed so that every decoder gets the same pictures.
import QRCode from 'qrcode';
import sharp from 'sharp';
import { qrPayload } from '../../rules/qr-payload.js';

export const [WIDTH, HEIGHT] = [640, 480];
const SIGNS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const QUIET_ZONE = 4;
const SAMPLES = [0.25, 0.75];

const FAIR = {
  side: [190, 320],
  tilt: [0, 12],
  white: [190, 240],
  black: [0.08, 0.2],
  noise: [1, 3],
  blur: [0.5, 0.9],
};

/** Ranges for each kind of picture. `side` and `blur` are in pixels, `tilt` in degrees, and `black` is a share of `white`. */
export const CONDITIONS = {
  fair: {},
  tilted: { tilt: [25, 60] },
  dim: { white: [18, 60], black: [0.2, 0.45], noise: [3, 7] },
  blurred: { blur: [2, 4.2] },
  shaken: { shake: [7, 17] },
  far: { side: [60, 115] },
  'too bright': { white: [350, 600], black: [0.1, 0.3], blur: [1.2, 2.4] },
  'under a lamp': { glare: [130, 260] },
  'tilted, dim and blurred': { tilt: [20, 45], white: [40, 100], black: [0.15, 0.35], noise: [3, 6], blur: [1.4, 2.6] },
};

function seeded(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    const mixed = Math.imul(state ^ (state >>> 15), state | 1);
    return ((mixed ^ (mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61))) >>> 0) / 2 ** 32;
  };
}

const turned = (x, y, angle) => [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];

/** How much light the card page gives at a place, in modules from the middle of its code: 1 is white. */
function pageOf(text) {
  const { size, data } = QRCode.create(text).modules;
  const edge = size / 2 + QUIET_ZONE;
  const lightAt = (x, y) => {
    if (Math.abs(x) > edge + 4 || Math.abs(y) > 2 * edge) return 0.1;
    // Lines of text stand above and below the code.
    if (Math.abs(y) > edge) return Math.abs(y) % 5 > 3 && Math.sin(x * 3) + Math.sin(x * y) > 0 ? 0 : 1;
    const [column, row] = [Math.floor(x + size / 2), Math.floor(y + size / 2)];
    return column >= 0 && column < size && row >= 0 && row < size && data[row * size + column] ? 0 : 1;
  };
  return { size, lightAt };
}

/** The page through a pinhole: leaning back by `tilt` about a random axis, and turned at random. */
function project({ size, lightAt }, { side, tilt }, random) {
  const [axis, turn] = [random() * Math.PI, (random() - 0.5) * 1.2];
  const [middleX, middleY] = [WIDTH / 2 + (random() - 0.5) * 120, HEIGHT / 2 + (random() - 0.5) * 50];
  const [sin, cos] = [Math.sin((tilt * Math.PI) / 180), Math.cos((tilt * Math.PI) / 180)];
  const [[ax, ay], [bx, by]] = [turned(1, 0, axis), turned(size / side, 0, turn - axis)];
  const light = Buffer.alloc(WIDTH * HEIGHT);
  for (let at = 0; at < light.length; at += 1) {
    let sum = 0;
    for (const down of SAMPLES) {
      for (const across of SAMPLES) {
        const [x, y] = [(at % WIDTH) + across - middleX, Math.floor(at / WIDTH) + down - middleY];
        const [along, away] = [x * ax - y * ay, x * ay + y * ax];
        const depth = 1 / Math.max(0.01, cos - (away * sin) / WIDTH);
        const [u, v] = [along * cos * depth, away * depth];
        sum += lightAt(u * bx - v * by, u * by + v * bx);
      }
    }
    light[at] = (255 * sum) / SAMPLES.length ** 2;
  }
  return light;
}

function smear(length, angle) {
  const size = 2 * Math.ceil(length / 2) + 1;
  const kernel = Array.from({ length: size * size }, (_, at) => {
    const [along, aside] = turned((at % size) - (size - 1) / 2, Math.floor(at / size) - (size - 1) / 2, angle);
    return Math.abs(along) <= length / 2 ? Math.max(0, 1 - Math.abs(aside)) : 0;
  });
  return { width: size, height: size, kernel };
}

/** A picture of a new card in one of the `CONDITIONS` → `{text, picture}`, the picture as a canvas's `ImageData`. */
export async function pictureOfCard(condition, seed) {
  const random = seeded(seed);
  const word = (length) => Array.from({ length }, () => SIGNS[Math.floor(random() * SIGNS.length)]).join('');
  const text = qrPayload({ eventId: word(12), dayId: word(12), qrToken: word(22) });
  const ranges = Object.entries({ ...FAIR, ...CONDITIONS[condition] });
  const scene = Object.fromEntries(ranges.map(([name, [least, most]]) => [name, least + random() * (most - least)]));
  const { white, black, noise, blur, shake, glare = 0 } = scene;

  const lens = sharp(project(pageOf(text), scene, random), { raw: { width: WIDTH, height: HEIGHT, channels: 1 } });
  if (shake) lens.convolve(smear(shake, random() * Math.PI));
  const light = await lens.blur({ sigma: blur, minAmplitude: 0.02 }).extractChannel(0).raw().toBuffer();

  const [lampX, lampY] = [WIDTH / 2 + (random() - 0.5) * 200, HEIGHT / 2 + (random() - 0.5) * 200];
  const data = new Uint8ClampedArray(4 * light.length).fill(255);
  for (let at = 0; at < light.length; at += 1) {
    const lamp = glare && glare * Math.exp(-(((at % WIDTH) - lampX) ** 2 + (at / WIDTH - lampY) ** 2) / 70 ** 2);
    const grain = 2 * noise * (random() + random() + random() - 1.5);
    data[4 * at] =
      data[4 * at + 1] =
      data[4 * at + 2] =
        white * (black + ((1 - black) * light[at]) / 255) + lamp + grain;
  }
  return { text, picture: { width: WIDTH, height: HEIGHT, data } };
}
