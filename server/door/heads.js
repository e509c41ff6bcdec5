import { walkInHeads } from './walk-ins.js';

const HEADS = `
  select count(checked_in_at)::int as checked_in, coalesce(sum(checked_in_count), 0)::int as people_in,
    coalesce(sum(coalesce(coming_count, party_size)) filter (where not_coming_at is null), 0)::int as people_expected,
    ${walkInHeads('$1')} as walk_ins
  from guests where day_id = $1`;

/** The names of what `countHeads` gives. */
export const HEAD_COUNTS = 'peopleExpected checkedIn peopleIn walkIns';

/** How many are expected at a day's door, and how many have gone in. */
export const countHeads = (tx, dayId) => tx.row(HEADS, [dayId]);
