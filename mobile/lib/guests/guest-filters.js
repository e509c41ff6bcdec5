import { FILTERS, hasNotOpened, isInvited } from '@karibu/rules/audiences.js';
import { mayHaveArrived } from '@karibu/rules/delivery.js';
import { wordsOf } from '@karibu/rules/search-words.js';
import { hasNoteLine } from './note-lines';

const hasStatus = (status) => (guest) => guest.inviteStatus === status;
const isInDoubt = (guest) => FILTERS.invite.failed(guest) && mayHaveArrived({ errorCode: guest.inviteErrorCode });

const MATCHES = {
  all: () => true,
  not_reached: (guest) => guest.notReached,
  single: (guest) => guest.partySize === 1,
  double: (guest) => guest.partySize === 2,
  larger: (guest) => guest.partySize > 2,
  coming: (guest) => guest.comingAt,
  not_coming: (guest) => guest.notComingAt,
  no_answer: (guest) => isInvited(guest) && FILTERS.reminder.no_answer(guest),
  not_sent: hasStatus('not_sent'),
  queued: hasStatus('queued'),
  sent: hasStatus('sent'),
  delivered: hasStatus('delivered'),
  failed: (guest) => FILTERS.invite.failed(guest) && !isInDoubt(guest),
  unknown: isInDoubt,
  checked_in: FILTERS.reminder.arrived,
  not_arrived: FILTERS.reminder.not_arrived,
  outdated: (guest) => guest.outdated.length > 0,
  no_phone: (guest) => guest.phone === null,
  not_opened: hasNotOpened,
  opted_out: (guest) => guest.optedOutAt,
};

/** The filters that are always in view, each with its icon. */
export const TABS = {
  all: 'people-outline',
  not_sent: 'mail-outline',
  not_reached: 'warning-outline',
  no_answer: 'help-circle-outline',
  checked_in: 'enter-outline',
};

/** The filter sheet's groups. A `narrowing` holds at most one filter of each, and perhaps a line of the `notes`. */
export const GROUPS = {
  size: ['single', 'double', 'larger'],
  answer: ['coming', 'not_coming', 'no_answer'],
  invitation: ['not_sent', 'queued', 'sent', 'delivered', 'failed', 'unknown'],
  door: ['checked_in', 'not_arrived'],
  other: ['outdated', 'no_phone', 'not_opened', 'opted_out'],
};

/** The `{tab, narrowing}` that a link to the filter `name` opens. An unknown name shows everyone. */
export function viewOf(name) {
  if (Object.hasOwn(TABS, name)) return { tab: name, narrowing: {} };
  const group = Object.keys(GROUPS).find((key) => GROUPS[key].includes(name));
  return { tab: 'all', narrowing: group ? { [group]: name } : {} };
}

/** The narrowing with `choice` for its `group`, or without it if it was chosen already. */
export function toggled(narrowing, group, choice) {
  const { [group]: chosen, ...others } = narrowing;
  return chosen === choice ? others : { ...others, [group]: choice };
}

/** The guests who fit every part of a narrowing. */
export function narrowed(guests, { notes, ...filters }) {
  const tests = [...Object.values(filters).map((name) => MATCHES[name]), ...(notes ? [hasNoteLine(notes)] : [])];
  return guests.filter((guest) => tests.every((matches) => matches(guest)));
}

/** The guests under each of the tabs. */
export const byTab = (guests) => Object.fromEntries(Object.keys(TABS).map((tab) => [tab, guests.filter(MATCHES[tab])]));

/** From A to Z, whatever the case and accents. On Android a collator would cross into Java for every comparison. */
export const sortedByName = (guests) =>
  guests
    .map((guest) => ({ guest, key: wordsOf(guest.name).join(' ') }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ guest }) => guest);
