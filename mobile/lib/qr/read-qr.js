import { binarize, BitMatrix, Decoder, Detector, grayscale } from '@nuintun/qrcode';

/** Each pixel as the mean of those within `reach` of it in its row, written out turned, so that twice does both ways. */
function meanAlongRows(pixels, width, height, reach) {
  const turned = new Float32Array(pixels.length);
  for (let y = 0; y < height; y += 1) {
    const row = y * width;
    let [sum, count] = [0, 0];
    for (let x = -reach; x < width; x += 1) {
      if (x + reach < width) {
        sum += pixels[row + x + reach];
        count += 1;
      }
      if (x - reach > 0) {
        sum -= pixels[row + x - reach - 1];
        count -= 1;
      }
      if (x >= 0) turned[x * height + y] = sum / count;
    }
  }
  return turned;
}

/** The picture in black and white, in three ways. Most cards are read from the first, and the rest is never worked out. */
function* blackAndWhite(light, width, height) {
  yield binarize(light, width, height);

  const blurred = (reach) => meanAlongRows(meanAlongRows(light, width, height, reach), height, width, reach);
  function darkWhere(isDark) {
    const matrix = new BitMatrix(width, height);
    for (let y = 0; y < height; y += 1) for (let x = 0; x < width; x += 1) if (isDark(y * width + x)) matrix.set(x, y);
    return matrix;
  }

  // Sharpened, for a card that is out of focus or shaken.
  const [fine, coarse, around] = [blurred(1), blurred(5), blurred(22)];
  yield darkWhere((at) => 3 * fine[at] - 2 * coarse[at] < 0.97 * around[at]);

  // Smoothed, for the grain of a dark gate.
  const smooth = blurred(2);
  yield darkWhere((at) => smooth[at] < 0.97 * around[at]);
}

function textIn(matrix) {
  for (const candidate of new Detector().detect(matrix)) {
    try {
      return new Decoder().decode(candidate.matrix).content;
    } catch {
      // Three corners that only looked like a code's.
    }
  }
  return null;
}

/** The text of the QR code in a picture, given as a canvas's `ImageData`, or null. */
export function readQr(picture) {
  for (const matrix of blackAndWhite(grayscale(picture), picture.width, picture.height)) {
    const text = textIn(matrix);
    if (text) return text;
  }
  return null;
}
