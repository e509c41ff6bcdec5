import { missingRole } from '@karibu/rules/paste/columns.js';

const LONGEST_EXAMPLE = 30;
const HELD_BY_ONE = ['phone', 'partySize', 'single', 'double'];
const SAYS_WHOLE_SIZE = ['partySize', 'plusOnes'];

export const columnTitle = ({ heading, at }, t) => heading || t('paste.columns.numbered', { number: at + 1 });

export const isFilled = ({ samples }) => samples.length > 0;

/** “1”, “2”, “4”. */
export const examplesOf = ({ samples }) => samples.map((cell) => `“${cell.slice(0, LONGEST_EXAMPLE)}”`).join(', ');

/**
 * The host's roles for a table's columns, once those in `given`, `{at: role}`, are added. Notes and phones that the host
 * has not spoken of get none, so that what is in doubt there is still asked about.
 */
export function withRoles({ columns }, given) {
  const roles = Object.values(given);
  return columns.map(({ at, role, isChosen, isUnsure }) => {
    if (given[at]) return given[at];
    if (isUnsure) return roles.some((each) => SAYS_WHOLE_SIZE.includes(each)) ? 'notes' : undefined;
    if (HELD_BY_ONE.includes(role) && roles.includes(role)) return 'notes';
    return isChosen || !['notes', 'phone'].includes(role) ? role : undefined;
  });
}

/** What only the host can say of the first table that needs it → `{table, missing}` or `{table, unsure}`. */
export function columnQuestionOf(tables) {
  for (const table of tables.filter(({ isPlainList, columns }) => !isPlainList && columns.some(isFilled))) {
    const missing = missingRole(table.columns.map(({ role }) => role));
    const unsure = table.columns.filter(({ isUnsure }) => isUnsure);
    if (missing) return { table, missing };
    if (unsure.length > 0) return { table, unsure };
  }
  return null;
}
