// A guest's details, and which of them they lack.
import { overAt } from './day-hours.js';
import { splitStart } from './day-start.js';
import { plainSms } from './sms-text.js';
import { ownWordsOf, usesPlaceholder } from './templates.js';

const DAY_DETAILS = ['date', 'time', 'venue'];
export const DETAILS = [...DAY_DETAILS, 'partySize'];
const PLACEHOLDER_OF = { date: '{date}', time: '{time}', venue: '{venue}', partySize: '{admits}' };

const NOTHING = Object.freeze([]);

const comparable = (version) => ({
  ...splitStart(version.startsAt, version.timeZone),
  venue: plainSms(version.venue)
    .toLowerCase()
    .replace(/[\p{P}\s]/gu, ''),
  overAt: overAt(version, version.timeZone),
});

/** What all of a day's guests are judged against. `day` has its `revision` and `pastDetails`. */
export function sceneOf({ day, event, now, maySend = true }) {
  const versions = [...day.pastDetails, { ...day, timeZone: event.timeZone }];
  const known = [];
  const dayAt = (revision) => (known[revision] ??= comparable(versions[revision]));
  const present = dayAt(day.revision);
  return { day, event, now: new Date(now), maySend, dayAt, present, isOver: new Date(now) >= present.overAt };
}

/** The filter that a send's words were meant for. A correction takes over that of the send which it corrects. */
export const purposeOf = ({ filter, correctedFilter }) => (filter === 'left_out' ? correctedFilter : filter);

/**
 * The details that a wording tells → `{named, implied}`. Named ones are filled in whenever the text is written.
 * Implied ones are taken to be typed into own words, so they stay as they were when those were first written.
 */
export function detailsToldBy(wording) {
  const { kind, templateId } = wording;
  if (templateId === 'thanks') return { named: NOTHING, implied: NOTHING };
  if (!ownWordsOf(wording)) {
    return { named: kind === 'invite' || templateId === 'update' ? DETAILS : DAY_DETAILS, implied: NOTHING };
  }
  const named = DETAILS.filter((detail) => usesPlaceholder(wording, PLACEHOLDER_OF[detail]));
  const tellsAll = kind === 'invite' || purposeOf(wording) === 'outdated';
  return { named, implied: tellsAll ? DETAILS.filter((detail) => !named.includes(detail)) : NOTHING };
}

/** The details of the day that have changed since own words were first written, and that they cannot fill in. */
export function staleDetailsOf(send, { dayAt, present }) {
  if (!ownWordsOf(send) || send.templateId === 'thanks') return NOTHING;
  const then = dayAt(send.wordsRevision);
  return DAY_DETAILS.filter((detail) => !send.tells.named.includes(detail) && then[detail] !== present[detail]);
}

/** Whether a send is meant to tell of a change, in ready-made words or the host's own. */
export const announcesChange = (send) =>
  send.templateId === 'update' || (send.templateId === 'custom' && purposeOf(send) === 'outdated');

/** Whether a message is a change of plan. A reminder is one if it has `news`: details that its guest lacked. */
export const isChangeOfPlan = ({ send, news }) => news.length > 0 || announcesChange(send);

export function tells({ result, send, news }, detail) {
  if (result !== 'delivered' && result !== 'sent' && result !== 'queued') return false;
  return news.length > 0 || send.tells.named.includes(detail) || send.tells.implied.includes(detail);
}

// Order never rests on the clock. The day's revision and the guest's only rise, so their sum rises with every change of
// a detail. Between two changes, `position` gives the order.
const isLater = (one, other) =>
  !other ||
  (one.revision + one.guestRevision - other.revision - other.guestRevision || one.position - other.position) > 0;

/** The message that told `detail` last, or undefined. */
export function lastToTell(messages, detail) {
  let last;
  for (const message of messages) if (tells(message, detail) && isLater(message, last)) last = message;
  return last;
}

function lacks(guest, messages, detail, { dayAt, present }) {
  let last = lastToTell(messages, detail);
  for (const way in guest.tellings) if (!last || !isLater(last, guest.tellings[way])) last = guest.tellings[way];
  if (!last) return true;
  if (detail === 'partySize') return last.partySize !== guest.partySize;
  const revision = last.send?.tells.implied.includes(detail) ? last.send.wordsRevision : last.revision;
  return dayAt(revision)[detail] !== present[detail];
}

/**
 * The details that differ from what an invited guest was last told, by `messages` or by one of their `tellings`:
 * `{opened, marked, told}`, each with the `position` of the last message before it.
 */
export function outdatedDetails(guest, messages, scene) {
  if (guest.checkedInAt || scene.isOver || scene.day.revision + guest.revision === 0) return NOTHING;
  return (guest.notComingAt ? ['date'] : DETAILS).filter((detail) => lacks(guest, messages, detail, scene));
}
