// A spreadsheet often has more columns than a guest needs. Its headings tell which ones matter.
const LONGEST_ROW = 5_000;
const SEPARATORS = ['\t', ';', '|', ','];

// The first match decides, so "Table number" is no phone and "Number of guests" no name.
const ROLES = [
  ['unused', /\b(table|meza|age|umri|room|seat|amount|kiasi|notes?|e-?mail|by|id|card (no|number)|namba ya kadi)\b/i],
  ['nameFirst', /\b(first|given) ?name\b|jina la kwanza/i],
  ['nameMiddle', /\bmiddle ?name\b|jina la kati/i],
  ['nameLast', /\b(last|family|sur) ?name\b|jina la (mwisho|ukoo)/i],
  ['name', /\b(names?|jina|majina)\b|^(guest|mgeni)$/i],
  ['size', /\b(size|people|persons|pax|seats|guests|count|qty|idadi|watu|wageni)\b|^party ?(size)?$/i],
  ['phone', /phone|\b(tel|mobile|simu|contacts?|whatsapp|number|namba)\b/i],
];
const ROW_NUMBER = /^\d{1,5}\.?$/;
const MAY_BE_SIZE = /^(\d\d?|single|double)$/i;

const unquoted = (cell) => cell.trim().replace(/^"(.*)"$/, '$1');

function splitRow(row, separator) {
  const cells = [];
  let isQuoted = false;
  for (const piece of row.split(separator)) {
    cells.push(isQuoted ? cells.pop() + separator + piece : piece);
    if (piece.split('"').length % 2 === 0) isQuoted = !isQuoted;
  }
  return cells;
}

/** A line of headings → `{separator, roles}`. Any other line → null. */
export function readHeadings(line) {
  const separator = SEPARATORS.find((candidate) => line.includes(candidate));
  if (!separator || line.length > LONGEST_ROW || /\d{3}/.test(line)) return null;
  const roles = splitRow(line.replace(/_/g, ' '), separator).map(
    (heading) => ROLES.find(([, pattern]) => pattern.test(unquoted(heading)))?.[0] ?? 'unknown',
  );
  return roles.includes('phone') && roles.some((role) => role.startsWith('name')) ? { separator, roles } : null;
}

/** A row under `headings`, cut down to its name, phone and party size. A row of another shape stays as it is. */
export function guestColumns(row, { separator, roles }) {
  if (row.length > LONGEST_ROW || !row.includes(separator) || row.split('"').length % 2 === 0) return row;
  const cells = splitRow(row, separator);
  if (cells.slice(roles.length).some((cell) => cell.trim())) return row;

  // "Number" or "Namba" over the first column counts the rows.
  if (roles[0] !== 'size' && ROW_NUMBER.test(unquoted(cells[0]))) cells[0] = '';

  const under = (role) => cells.filter((cell, index) => roles[index] === role && cell.trim());
  // A small number under a heading that we do not know may be the party size.
  const unknownSizes = under('unknown').filter((cell) => MAY_BE_SIZE.test(unquoted(cell)));
  return [
    `"${['nameFirst', 'nameMiddle', 'nameLast'].flatMap(under).map(unquoted).join(' ')}"`,
    ...under('name'),
    ...under('phone'),
    ...(roles.includes('size') ? under('size') : unknownSizes),
  ]
    .filter((cell) => cell !== '""')
    .join('\t');
}
