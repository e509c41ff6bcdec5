// A long JSON answer as its difference from an earlier one. The text is cut so that each row of any list in it is a
// piece. A diff lists new pieces as text, and runs of old ones as `[first, count]`.
const LONGEST_ROW = 4_000;

/** The name of this encoding, in the `A-IM` and `IM` headers of RFC 3229. */
export const DIFF_ENCODING = 'karibu-pieces';

const cutAfter = (seam, text) =>
  text.split(seam).map((part, index, { length }) => (index < length - 1 ? part + seam : part));

/** Cuts between objects, and what is still too long to be one row between strings, as in a list of ids. */
export const piecesOf = (text) =>
  cutAfter('},{', text).flatMap((piece) => (piece.length > LONGEST_ROW ? cutAfter('","', piece) : piece));

/** The diff that gives `pieces`. Each is known by its entry in `marks`, as each old piece is in `oldMarks`. */
export function diffOf(pieces, marks, oldMarks) {
  const oldPlaces = new Map(Array.from(oldMarks, (mark, place) => [mark, place]));
  const diff = [];
  let run = null;
  pieces.forEach((piece, index) => {
    const place = oldPlaces.get(marks[index]);
    if (run && oldMarks[run[0] + run[1]] === marks[index]) run[1] += 1;
    else {
      run = place === undefined ? null : [place, 1];
      diff.push(run ?? piece);
    }
  });
  return diff;
}

/** The text that `diff` makes of `oldText`. */
export function applyDiff(oldText, diff) {
  const old = piecesOf(oldText);
  return diff.flatMap((part) => (Array.isArray(part) ? old.slice(part[0], part[0] + part[1]) : part)).join('');
}
