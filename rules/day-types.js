/** The label that each type of day gets when the host gives none. */
export const DAY_LABELS = Object.freeze({
  wedding: 'Wedding',
  kitchen_party: 'Kitchen party',
  send_off: 'Send-off',
  other: 'Other',
});

export const DAY_TYPES = Object.keys(DAY_LABELS);
