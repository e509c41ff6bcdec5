const byInvitation = (status, label, icon) => ({
  value: status,
  label,
  icon,
  matches: (guest) => guest.inviteStatus === status,
});

const GUEST_FILTERS = [
  { value: 'all', label: 'All', icon: 'people-outline', matches: () => true },
  byInvitation('not_sent', 'Not sent', 'mail-outline'),
  byInvitation('failed', 'Failed', 'alert-circle-outline'),
  byInvitation('delivered', 'Delivered', 'checkmark-done-outline'),
  byInvitation('sent', 'Sent', 'checkmark-outline'),
  byInvitation('queued', 'Queued', 'time-outline'),
  { value: 'checked_in', label: 'Checked in', icon: 'enter-outline', matches: (guest) => Boolean(guest.checkedInAt) },
  { value: 'not_arrived', label: 'Not arrived', icon: 'hourglass-outline', matches: (guest) => !guest.checkedInAt },
];

/** The filter of this name, or everyone. */
export const guestFilter = (name) => GUEST_FILTERS.find(({ value }) => value === name) ?? GUEST_FILTERS[0];

export const filtersWithCounts = (guests) =>
  GUEST_FILTERS.map(({ matches, ...filter }) => ({ ...filter, count: guests.filter(matches).length }));
