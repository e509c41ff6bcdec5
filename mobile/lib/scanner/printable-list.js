import { countOf, peopleOf } from '@/lib/words';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const text = (value) => String(value).replace(/[&<>"]/g, (sign) => ENTITIES[sign]);

const STYLE = `
  @page { margin: 14mm }
  body { font: 11pt system-ui, sans-serif; color: #000 }
  h1 { font-size: 16pt; margin: 0; overflow-wrap: anywhere }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 5pt 6pt; border-bottom: 0.5pt solid #888; text-align: left; white-space: nowrap }
  th { border-bottom: 1.5pt solid #000 }
  td:first-child { width: 100%; white-space: normal; overflow-wrap: anywhere }
  td:nth-child(3) { font-family: monospace; font-size: 12pt }`;

function row({ name, partySize, doorCode, checkedInCount }) {
  const mark = checkedInCount === 0 ? '☐' : `${checkedInCount} in`;
  return `<tr>${[name, partySize, doorCode, mark].map((cell) => `<td>${text(cell)}</td>`).join('')}</tr>`;
}

/** The day's guests as a page of HTML, in alphabetical order, with a box to tick for each. */
export function printableList({ title, guests, asOf }) {
  const collator = new Intl.Collator('en', { numeric: true });
  const sorted = [...guests].sort((a, b) => collator.compare(a.name, b.name));
  const people = guests.reduce((sum, { partySize }) => sum + partySize, 0);
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${text(title)}</title><style>${STYLE}</style></head>
<body>
<h1>${text(title)}</h1>
<p>${countOf(guests.length, 'guest')}, ${peopleOf(people)}. As the list stood on ${text(asOf)}.</p>
<table>
<thead><tr><th>Name</th><th>Party</th><th>Door code</th><th>Arrived</th></tr></thead>
<tbody>${sorted.map(row).join('\n')}</tbody>
</table>
</body>
</html>`;
}
