// What the door says, kept apart from how it is drawn.
import { formatLocal, localDate } from '@karibu/rules/local-time.js';
import { countOf } from '@/lib/words';

/** "17:42" at the venue, or "17:42 on Fri 11 Jun" when that is not today there. */
export function doorTime(instant, { timeZone, now }) {
  const isToday = localDate(instant, timeZone) === localDate(now, timeZone);
  return formatLocal(instant, timeZone, isToday ? 'HH:mm' : "HH:mm 'on' EEE d MMM");
}

export const partyLine = ({ partySize, checkedInCount }) =>
  checkedInCount > 0 && checkedInCount < partySize
    ? `Party of ${partySize}: ${checkedInCount} in, ${partySize - checkedInCount} still outside`
    : `Party of ${partySize}`;

const ADMITTED = {
  posting: { tone: 'go', icon: 'ellipsis-horizontal-circle', title: 'Checking in…' },
  synced: { tone: 'go', icon: 'checkmark-done-circle', title: 'Checked in' },
  queued: { tone: 'go', icon: 'checkmark-done-circle', title: 'Checked in, will sync' },
  unsaved: {
    tone: 'caution',
    icon: 'warning',
    title: 'Not saved on this phone',
    detail: 'Its storage is full. Let them in, and keep the app open until it syncs.',
  },
};

const REFUSALS = {
  card_replaced: 'This card has been replaced by a new one.',
  not_found: 'They are no longer on the list, or this day is no longer yours.',
  party_complete: 'The party had no room left for that many.',
  not_checked_in: 'Their first check-in was refused or undone.',
};
const reasonFor = ({ code, message }) => REFUSALS[code] ?? message;

const stop = (title, detail) => ({ tone: 'stop', icon: 'close-circle', title, detail });

const CARDS = {
  admit: () => ({ tone: 'go', icon: 'checkmark-circle', title: 'On the list' }),
  admitted: ({ stage }) => ADMITTED[stage],
  already_in: ({ guest }, place) => ({
    tone: 'caution',
    icon: 'warning',
    title: `Already checked in at ${doorTime(guest.checkedInAt, place)}`,
  }),
  other_day: ({ label }) => stop(`Invited to ${label}`, 'This card is for another day of the celebration.'),
  other_event: () => stop('Invalid code', 'This card is for another event.'),
  invalid: () => stop('Invalid code', 'This is not an invitation card. Ask for the door code in their SMS.'),
  unknown: ({ isListFresh }, place) =>
    isListFresh
      ? stop('Invalid code', "Not on this day's list. Search by name, or ask the host.")
      : stop('Not found', `Not on the list saved at ${doorTime(place.syncedAt, place)}. Ask the host.`),
  refused: ({ refusal }) => stop('Not checked in', `${reasonFor(refusal)} Ask the host.`),
  checking: () => ({ tone: 'neutral', icon: 'search', title: 'Checking the list…' }),
  no_roster: () => ({
    tone: 'neutral',
    icon: 'cloud-offline',
    title: 'Cannot check this card yet',
    detail: 'No guest list is saved on this phone. Find a signal once, or use the printed list.',
  }),
};

/** `{tone, icon, title, detail?}` for a card of the desk. `place` is `{timeZone, now, syncedAt}`. */
export const describeCard = (card, place) => CARDS[card.kind](card, place);

export function describeNotice({ refusal, checkedInAt, scannedAt, timeZone }, now) {
  const time = (instant) => doorTime(instant, { timeZone, now });
  return refusal.code === 'already_checked_in'
    ? `Already checked in at ${time(checkedInAt)} on another device. Yours was at ${time(scannedAt)}.`
    : `Your check-in at ${time(scannedAt)} was not recorded. ${reasonFor(refusal)}`;
}

// Polls come every 2 s, so this is a few of them in a row with no answer.
const OUT_OF_TOUCH_MS = 7_000;

function describeList({ phase, saveFailed, counts }) {
  if (phase === 'loading') return { tone: 'neutral', icon: 'cloud-download-outline', text: 'Getting the guest list…' };
  if (phase !== 'ready') return { tone: 'warn', icon: 'warning', text: 'No guest list saved on this phone' };
  if (saveFailed) return { tone: 'bad', icon: 'alert-circle', text: 'Storage full: list not saved' };
  return { tone: 'good', icon: 'checkmark-circle', text: `Ready offline, ${countOf(counts.guests, 'guest')}` };
}

function describeSync({ phase, isInTouch, syncedAt, timeZone }, now) {
  if (phase !== 'ready') return null;
  return isInTouch && Date.parse(now) - Date.parse(syncedAt) < OUT_OF_TOUCH_MS
    ? { tone: 'neutral', icon: 'cloud-done-outline', text: 'Synced just now' }
    : { tone: 'warn', icon: 'cloud-offline-outline', text: `Last synced ${doorTime(syncedAt, { timeZone, now })}` };
}

function describeBacklog({ waiting, unsaved }) {
  if (unsaved > 0) {
    const text = `${countOf(unsaved, 'check-in')} not saved: keep the app open`;
    return { tone: 'bad', icon: 'alert-circle', text };
  }
  return waiting > 0 && { tone: 'warn', icon: 'time-outline', text: `${countOf(waiting, 'check-in')} waiting` };
}

/** The parts of the status line, each `{tone, icon, text}` where there is something to say. */
export const describeStatus = (day, backlog, now) => ({
  list: describeList(day),
  sync: describeSync(day, now),
  backlog: describeBacklog(backlog),
});
