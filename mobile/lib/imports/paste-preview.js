import { splitLines } from '@karibu/rules/paste/cells.js';
import { matchWithList, nameKey } from '@karibu/rules/paste/listed.js';
import { formatPhone } from '@karibu/rules/phone.js';
import { phrase } from '@karibu/rules/phrase.js';

// The number that they share is kept, so that a host can still ring them.
const withoutPhone = ({ phone, notes, ...guest }) => ({
  ...guest,
  phone: null,
  notes: [notes, phone && formatPhone(phone)].filter(Boolean).join('\n'),
});

/** Where a row belongs once `match` has given its guest a verdict → `[section, error?]`. */
function sectionOf({ guest, question }, { verdict, holder }) {
  if (question) return ['faults', question.message];
  if (verdict === 'new') return ['ready'];
  if (verdict === 'namesake') return ['faults', 'rules.paste.listedWithNoPhone'];
  if (verdict === 'twice') return ['faults', 'paste.faults.twoSizes'];
  if (!guest.phone && !holder.id) return ['faults', 'paste.faults.sameName'];
  if (verdict === 'same') return ['repeats'];
  const isTooSmall = guest.partySize < holder.checkedInCount;
  return isTooSmall ? ['faults', phrase('paste.faults.belowInside', { count: holder.checkedInCount })] : ['differing'];
}

/**
 * Sorts the `rows` of a paste, for a list that has `listed` guests → `{faults, phoneless, differing, ready, repeats,
 * passedOver}`. `corrections` maps a row's text to `{noPhone, isLeftOut}`, and `refusals` to the server's reason.
 * A row that `lacksPhone` has none, or one that is another guest's, and is added only if the host says `noPhone`.
 */
export function sortPaste(rows, listed, corrections, refusals) {
  const match = matchWithList(listed, { findsNamesakes: true });
  const withPhones = new Set(listed.filter(({ phone }) => phone).map(({ name }) => nameKey(name)));
  const sorted = { faults: [], phoneless: [], differing: [], ready: [], repeats: [], passedOver: [] };

  function judge(row, { noPhone }) {
    const own = row.guest.phone && match(row.guest);
    if (own && own.verdict !== 'shared') return [sectionOf(row, own), { holder: own.holder }];
    const guest = withoutPhone(row.guest);
    const matched = match(guest);
    const more = { guest, holder: matched.holder, lacksPhone: matched.verdict === 'new' };
    if (noPhone || !more.lacksPhone) return [sectionOf({ ...row, guest }, matched), more];
    if (withPhones.has(nameKey(guest.name))) return [['faults', 'paste.faults.listedWithPhone'], more];
    return [
      ['phoneless', own ? phrase('paste.faults.shared', { name: own.holder.name }) : 'rules.paste.noPhone'],
      more,
    ];
  }

  for (const row of rows) {
    const correction = corrections.get(row.text) ?? {};
    if (row.notAGuest || correction.isLeftOut) sorted.passedOver.push(row);
    else if (!row.guest) sorted.faults.push(row);
    else {
      const [[section, error], more] = judge(row, correction);
      const refusal = section !== 'repeats' && refusals.get(row.text);
      sorted[refusal ? 'faults' : section].push({ ...row, ...more, error: refusal || error });
    }
  }
  return sorted;
}

/** The first question about a size that `faults` wait for, with the `rows` that its answer is for, or null. */
export function sizeQuestionOf(faults) {
  const asked = faults.filter(({ question, error }) => question && question.message === error);
  const question = asked[0]?.question;
  return question ? { ...question, rows: asked.filter((row) => row.question.key === question.key) } : null;
}

/** The paste `text`, with `rewritten` in place of one `row`. */
export function withRow(text, row, rewritten) {
  const lines = splitLines(text);
  lines.splice(row.line - 1, splitLines(row.text).length, rewritten);
  return lines.join('\n');
}
