import { FILTERS, hasNotOpened } from '@karibu/rules/audiences.js';
import { mayHaveArrived } from '@karibu/rules/delivery.js';
import { wordsOf } from '@karibu/rules/search-words.js';

const hasStatus = (status) => (guest) => guest.inviteStatus === status;
const isInDoubt = (guest) => FILTERS.invite.failed(guest) && mayHaveArrived({ errorCode: guest.inviteErrorCode });
const hasFailed = (guest) => FILTERS.invite.failed(guest) && !isInDoubt(guest);

const GUEST_FILTERS = [
  { value: 'all', label: 'All', icon: 'people-outline', matches: () => true },
  { value: 'not_sent', label: 'Not sent', icon: 'mail-outline', matches: FILTERS.invite.not_sent },
  { value: 'not_reached', label: 'Not reached', icon: 'warning-outline', matches: (guest) => guest.notReached },
  { value: 'not_opened', label: 'Card not opened', icon: 'eye-off-outline', matches: hasNotOpened },
  { value: 'not_coming', label: 'Cannot come', icon: 'close-circle-outline', matches: (guest) => guest.notComingAt },
  { value: 'failed', label: 'Failed', icon: 'alert-circle-outline', matches: hasFailed },
  { value: 'unknown', label: 'May have arrived', icon: 'help-circle-outline', matches: isInDoubt },
  { value: 'delivered', label: 'Delivered', icon: 'checkmark-done-outline', matches: hasStatus('delivered') },
  { value: 'sent', label: 'Sent', icon: 'checkmark-outline', matches: hasStatus('sent') },
  { value: 'queued', label: 'Queued', icon: 'time-outline', matches: hasStatus('queued') },
  { value: 'checked_in', label: 'Checked in', icon: 'enter-outline', matches: FILTERS.reminder.arrived },
  { value: 'not_arrived', label: 'Not arrived', icon: 'hourglass-outline', matches: FILTERS.reminder.not_arrived },
];

/** The filter of this name, or everyone. */
export const guestFilter = (name) => GUEST_FILTERS.find(({ value }) => value === name) ?? GUEST_FILTERS[0];

export const filtersWithCounts = (guests) =>
  GUEST_FILTERS.map(({ matches, ...filter }) => ({ ...filter, count: guests.filter(matches).length }));

/** From A to Z, whatever the case and accents. On Android a collator would cross into Java for every comparison. */
export const sortedByName = (guests) =>
  guests
    .map((guest) => ({ guest, key: wordsOf(guest.name).join(' ') }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ guest }) => guest);
