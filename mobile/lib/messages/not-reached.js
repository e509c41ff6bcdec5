// A trouble is one row of the server's failures, with the `send` that it stands under, if any.
import { TROUBLES } from '@karibu/rules/delivery.js';
import { formatPhone } from '@karibu/rules/phone.js';
import { dayName } from '@karibu/rules/spoken-time.js';
import { sharedValues } from '@karibu/rules/templates.js';
import { lackedWords } from '@/lib/guests/lacking';
import { dueWords } from '@/lib/reminders/when';
import { languageOf } from '@/lib/words';
import { failureWords, readableWords, sendTitle, skipWords } from './send-words';
import { isWithdrawn, readyMade, wordingOf, wordingToRepeat } from './wording';

export const troublesOf = (failures) =>
  failures.flatMap(({ send, guests }) =>
    guests.map((row) => ({ ...row, send, id: [send?.id, row.trouble, row.guestId].join(' ') })),
  );

function groupsOf(troubles, keyOf) {
  const groups = new Map(troubles.map((row) => [keyOf(row), []]));
  for (const row of troubles) groups.get(keyOf(row)).push(row);
  return [...groups.values()];
}

export const oneRowAGuest = (troubles) => groupsOf(troubles, ({ guestId }) => guestId).map(([row]) => row);

/** Troubles as one list: each send, and under it a heading and the guests of each kind of trouble. */
export const linesOf = (troubles) =>
  groupsOf(troubles, ({ send }) => send?.id).flatMap((group) => {
    const [{ send }] = group;
    const under = TROUBLES.flatMap((trouble) => {
      const rows = group.filter((row) => row.trouble === trouble);
      const lines = rows.map((row) => ({ type: 'guest', id: row.id, row }));
      return rows.length > 0 ? [{ type: 'trouble', id: `${send?.id} ${trouble}`, rows }, ...lines] : [];
    });
    return send ? [{ type: 'send', id: send.id, send }, ...under] : under;
  });

const waitsForMorning = ({ trouble, blockedBy }) => trouble === 'outdated' && blockedBy === 'reminder_limit';

/** What can be sent for a trouble. A change of plan that meets the day's limit can still be confirmed, for the morning. */
export const remedyOf = (row) => row.remedy ?? (waitsForMorning(row) ? 'update' : null);

export const isPlannedChange = ({ state, filter }) => state === 'planned' && filter === 'outdated';

/** Once a guest's change of plan is planned for the morning, the limit is no news, and there is nothing left to send. */
export function withMorningPlanned(troubles, sends) {
  const planned = new Set(sends.filter(isPlannedChange).flatMap(({ guestIds }) => guestIds ?? []));
  return troubles.map((row) => (waitsForMorning(row) && planned.has(row.guestId) ? { ...row, blockedBy: null } : row));
}

/** The largest part of `rows` that one confirmation puts right. */
export const mostAlike = (rows) =>
  groupsOf(rows.filter(remedyOf), (row) => (row.remedy === 'invite' ? row.invitationSendId : remedyOf(row))).sort(
    (a, b) => b.length - a.length,
  )[0] ?? [];

/** The one action that a row shows: its remedy, `fix`, `call` or `mark`. */
export function bestActionOf(row) {
  if (!row.phone) return 'mark';
  if (row.failure === 'number_refused' && !row.hasNewCard && row.remedy !== 'correct') return 'fix';
  return remedyOf(row) ?? 'call';
}

/** What went wrong, and why no SMS can put it right where none can. */
export function reasonFor(row, day, t) {
  const { trouble, status, failure, hasNewCard, blockedBy, outdated } = row;
  const what = failure
    ? failureWords(failure, t)
    : t(`notReached.reasons.${status === 'queued' ? 'queued' : trouble}`, { what: lackedWords(outdated, t, day) });
  const isNewCardUnsent = failure && hasNewCard;
  const isBlocked = blockedBy && trouble !== 'no_phone' && status !== 'queued';
  return [what, isNewCardUnsent && t('notReached.reasons.needs_invitation'), isBlocked && skipWords(blockedBy, t)]
    .filter(Boolean)
    .join(' ');
}

/** The wording that tells this guest what they missed. */
export const missedWording = ({ send, trouble }, event) =>
  send ? wordingToRepeat(send) : wordingOf(readyMade(trouble === 'outdated' ? 'update' : 'invite', event));

/** What a mark says that these troubles' guests have: their card, and each thing that they missed. */
export function missedThings(troubles, day, t) {
  const things = troubles.flatMap(({ send, outdated }) => [
    ...(send?.kind === 'reminder' ? [sendTitle(send, t)] : []),
    ...(outdated.length > 0 ? [t('notReached.mark.news', { what: lackedWords(outdated, t, day) })] : []),
  ]);
  return [t('notReached.mark.card'), ...new Set(things)];
}

/**
 * A list for whoever will ring these guests. It has no card links: a relative who opened one would have that guest
 * count as reached.
 */
export function listToChase(troubles, { event, day }, t) {
  const facts = [
    event.title,
    dayName(day, languageOf(t)),
    day.startsAt && dueWords(day.startsAt, event, t),
    day.venue,
  ].filter(Boolean);
  const lineOf = ({ name, phone, doorCode, partySize }) =>
    [
      name,
      phone && formatPhone(phone),
      t('notReached.doorCode', { code: doorCode }),
      t('common.count.people', { count: partySize }),
    ]
      .filter(Boolean)
      .join(' · ');
  const textOf = ({ send }) =>
    send?.kind === 'reminder' && !isWithdrawn(send) && send.text
      ? readableWords(send.text, t, sharedValues(event, day, send.language))
      : '';
  const parts = groupsOf(troubles, textOf).map((rows) => {
    const heading = textOf(rows[0])
      ? t('notReached.list.tell', { text: textOf(rows[0]) })
      : t('notReached.list.tellDetails');
    return [heading, ...oneRowAGuest(rows).map(lineOf)].join('\n');
  });
  return [facts.join(' · '), ...parts].join('\n\n');
}
