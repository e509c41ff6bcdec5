import { doorCode } from '@karibu/rules/door-code.js';
import { dayName, spokenDate, spokenTime } from '@karibu/rules/spoken-time.js';

const COLUMNS = ['name', 'party', 'code', 'arrived'];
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

const row = (tag, cells) => `<tr>${cells.map((cell) => `<${tag}>${text(cell)}</${tag}>`).join('')}</tr>`;

/** A day's saved list as a page of HTML, in alphabetical order, with a box to tick for each guest. */
export function printableList(eventTitle, day, { t, language }) {
  const { counts, syncedAt, timeZone } = day;
  const title = `${eventTitle}: ${dayName(day, language)}`;
  const summary = t('doorHosts.print.summary', {
    cards: counts.guests,
    people: counts.expected,
    date: spokenDate(syncedAt, timeZone, language),
    time: spokenTime(syncedAt, timeZone, language),
  });
  const headings = COLUMNS.map((column) => t(`doorHosts.print.columns.${column}`));
  const cellsOf = ({ name, partySize, qrToken, checkedInCount: count }) => [
    name,
    partySize,
    doorCode(qrToken),
    count === 0 ? '☐' : t('doorHosts.print.inside', { count }),
  ];
  const collator = new Intl.Collator('en', { numeric: true });
  const guests = day.all().sort((a, b) => collator.compare(a.name, b.name));
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><title>${text(title)}</title><style>${STYLE}</style></head>
<body>
<h1>${text(title)}</h1>
<p>${text(summary)}</p>
<table>
<thead>${row('th', headings)}</thead>
<tbody>${guests.map((guest) => row('td', cellsOf(guest))).join('\n')}</tbody>
</table>
</body>
</html>`;
}
