import { missingRole } from '@karibu/rules/paste/columns.js';
// What the host says of a pasted table's columns is `{shape, roles}`, with no role for a column that is still in doubt.
const PARTY_ROLES = ['partySize', 'plusOnes'];
const LONGEST_EXAMPLE = 30;
const HELD_BY_ONE = ['phone', 'partySize'];

export const ROLE_WORDS = {
  name: { label: 'Name', detail: 'Two such columns are joined' },
  phone: { label: 'Phone', detail: 'Where the SMS goes' },
  partySize: { label: 'Party size', detail: 'Everyone that the card admits, such as 2 or Double' },
  plusOnes: { label: 'Plus ones', detail: 'People besides the guest' },
  notes: { label: 'Notes', detail: 'Kept with the guest, and found by a search' },
  skip: { label: 'Left out', detail: 'Not saved' },
};

export const columnTitle = ({ heading, at }) => heading || `Column ${at + 1}`;

export const isFilled = ({ samples }) => samples.length > 0;

/** “1”, “2”, “4”. */
export const examplesOf = ({ samples }) => samples.map((cell) => `“${cell.slice(0, LONGEST_EXAMPLE)}”`).join(', ');

export const shapeOf = (table) => table?.headings.join(table.separator);

const choiceOf = (table, roleOf) => ({ shape: shapeOf(table), roles: table.columns.map(roleOf) });

/** The columns as they stand, with those in doubt kept as notes. */
export const settled = (table) => choiceOf(table, ({ role }) => role);

/** The columns once the one `at` is given `role`. */
export const withRole = (table, at, role) =>
  choiceOf(table, (column) => {
    if (column.at === at) return role;
    if (column.isUnsure && !PARTY_ROLES.includes(role)) return undefined;
    return column.role === role && HELD_BY_ONE.includes(role) ? 'notes' : column.role;
  });

/** `name` or `phone`, when a table has rows but no column is known to be that. */
export const roleToChoose = (table) =>
  table && !table.isPlainList && table.columns.some(isFilled) ? missingRole(settled(table).roles) : undefined;
