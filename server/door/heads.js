/** The names of what `countHeads` gives. */
export const HEAD_COUNTS = 'peopleExpected checkedIn peopleIn walkIns extraPeople';

/** How many are expected at a day's door, and how many have gone in. The gates read the same view. */
export const countHeads = (tx, dayId) =>
  tx.row('select people_expected, checked_in, people_in, walk_ins, extra_people from day_heads where day_id = $1', [
    dayId,
  ]);
