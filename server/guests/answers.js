// What a guest has said, on their card or to a host.

const SET_ANSWER = `
  update guests set coming_count = $2,
    coming_at = case when $2::int is not null then coalesce(coming_at, clock()) end,
    not_coming_at = case when $3 then coalesce(not_coming_at, clock()) end
  where id = $1 and (coming_count, not_coming_at is not null) is distinct from ($2, $3)`;

/**
 * Gives a guest one answer in place of any other: `{comingCount}`, `{notComing: true}`, or `{}` for none.
 * Saying the same twice keeps the first time → whether anything changed.
 */
export const setAnswer = async (db, guest, { comingCount = null, notComing = false }) =>
  (await db.run(SET_ANSWER, [guest.id, comingCount, notComing])) > 0;
