import { SESSION_IS_LIVE } from './accounts/sessions.js';
import { PURGE_CHANGES } from './changes/changes.js';

export const PURGE_EVERY_MS = 3_600_000;

const STATEMENTS = [
  'delete from events where deleted_at is not null and not can_be_restored(deleted_at)',
  `delete from sessions where not (${SESSION_IS_LIVE})`,
  'delete from sign_in_codes where expires_at < clock()',
  "delete from code_requests where at < clock() - interval '1 day'",
  'delete from daily_places where local_date < clock()::date - 3',
  "delete from sms_spending where at < clock() - interval '24 hours'",
  'delete from undigested where not exists (select from events where id = event_id)',
  PURGE_CHANGES,
];

/** Erases what has outlived its use. Any number of processes may run it at once. */
export async function purge(db) {
  for (const statement of STATEMENTS) await db.run(statement);
}
