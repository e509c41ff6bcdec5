export const DAY_ICONS = { wedding: 'heart', kitchen_party: 'restaurant', send_off: 'rose', other: 'sparkles' };
