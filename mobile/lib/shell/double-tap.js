// A button that has just come under the finger ignores the second tap of a double tap.

/** Two taps this close in time may be one gesture. */
export const DOUBLE_TAP_MS = 500;

// How far, in points, a finger drifts between the two.
const DRIFT = 60;
// Keys and rows that stood side by side at the first tap are often tapped in quick turn, so there only the same spot
// counts. That still catches a row that slid up into the place of another.
const SAME_SPOT = 16;

let last = null;
let tapsTaken = 0;

/** Stands for a control from when it is drawn. Its owner sets `isGone` when it goes. */
export const newControl = ({ irreversible }) => ({ tapsBefore: tapsTaken, isGone: false, irreversible });

function isSlip(control, { x, y, at }) {
  if (!last || last.control === control || at - last.at >= DOUBLE_TAP_MS) return false;
  if (control.irreversible) return true;
  const stoodSideBySide = control.tapsBefore < tapsTaken && !last.control.isGone;
  return Math.hypot(x - last.x, y - last.y) < (stoodSideBySide ? SAME_SPOT : DRIFT);
}

/** Whether `control` should act on a tap at `{x, y, at}`. */
export function takesTap(control, tap) {
  if (isSlip(control, tap)) {
    // A third tap is a slip as much as the second.
    last.at = tap.at;
    return false;
  }
  last = { ...tap, control };
  tapsTaken += 1;
  return true;
}
