import { formatPhone } from '@karibu/rules/phone.js';

/** Someone who has not joined is known by their number alone. */
export const memberName = ({ displayName, phone }) => displayName ?? formatPhone(phone);

/** The days that a new scanner's form starts with: none, unless the event has only one. */
export const startingDayIds = (days) => (days.length === 1 ? [days[0].id] : []);

/** A form's values as the server takes them. Only a scanner has days. */
export const withScannerDays = ({ dayIds, ...fields }) => (fields.role === 'scanner' ? { ...fields, dayIds } : fields);
