// What a guest has said, on their card or to a host.
import { phrase } from '../../rules/phrase.js';
import { forbidden, invalid } from '../refusal.js';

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

/** The answer that a host's `{coming?, comingCount?, notComing?}` leaves a guest with, for `setAnswer`. */
export function answerAfter(guest, { coming, comingCount, notComing }) {
  const isComing = coming ?? (!notComing && (Boolean(comingCount) || guest.comingCount !== null));
  if (isComing && notComing) throw invalid('server.guests.twoAnswers', 'coming');
  if (!isComing && comingCount) throw invalid('server.guests.countWithoutComing', 'comingCount');
  if (comingCount > guest.partySize) {
    throw invalid(phrase('server.guests.countAboveParty', { count: guest.partySize }), 'comingCount');
  }
  if (isComing) return { comingCount: comingCount ?? (coming ? guest.partySize : guest.comingCount) };
  return { notComing: notComing ?? guest.notComingAt !== null };
}

const STOP_BY_HOST = `
  insert into opt_outs (event_id, day_id, phone, by_host)
  select event_id, day_id, phone, true from guests where day_id = $1 and id = any ($2) and phone is not null
  on conflict do nothing`;

/** Stops reminders to these guests' numbers. A guest's own stop stays theirs → how many were not stopped before. */
export const stopByHost = (tx, dayId, guestIds) => tx.run(STOP_BY_HOST, [dayId, guestIds]);

/** A host's stop for one guest, or the undoing of it. */
export async function setOptedOut(tx, { id, dayId, phone }, optedOut) {
  if (!phone) throw invalid('server.guests.noPhoneToStop', 'optedOut');
  if (optedOut) return stopByHost(tx, dayId, [id]);
  await tx.run('delete from opt_outs where day_id = $1 and phone = $2 and by_host', [dayId, phone]);
  if (await tx.row('select from opt_outs where day_id = $1 and phone = $2', [dayId, phone])) {
    throw forbidden('server.guests.theirOwnStop');
  }
}
