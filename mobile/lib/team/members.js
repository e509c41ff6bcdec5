import { formatPhone } from '@karibu/rules/phone.js';

/** Someone who has not joined is known by their number alone. */
export const memberName = ({ displayName, phone }) => displayName ?? formatPhone(phone);

/** The days to start a member's form with: their own, or the event's only one. */
export const startingDayIds = (days, dayIds = []) =>
  days.map(({ id }) => id).filter((id) => days.length === 1 || dayIds.includes(id));

/** A form's values as the server takes them. Only a scanner has days. */
export const withScannerDays = ({ dayIds, ...fields }) => (fields.role === 'scanner' ? { ...fields, dayIds } : fields);
