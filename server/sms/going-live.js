import { OperatorError } from '../operator-error.js';

// A stop that a host entered is a guest's own wish, passed on by word, so it stays.
const FORGET_PRACTICE = `
  update sms_mode set has_had_gateway = true;
  delete from sessions;
  delete from sign_in_codes;
  delete from code_requests;
  delete from messages;
  delete from digests;
  delete from undigested;
  delete from sends where state <> 'planned';
  update sends set state = 'cancelled';
  delete from idempotency_keys;
  delete from daily_places;
  delete from sms_spending;
  delete from opt_outs where not by_host;
  update guests set card_opened_at = null, marked_at = null, marked_card_version = null, tellings = '{}'
  where card_opened_at is not null or marked_at is not null or tellings <> '{}';`;

/** The answer holds until `tx` ends. The lock is no row's, so a database with a full disk can be asked too. */
export async function hasHadGateway(tx) {
  await tx.run("select pg_advisory_xact_lock(hashtextextended('karibu sms mode', 0))");
  return tx.value('select has_had_gateway from sms_mode');
}

/** Clears what practice made up, the first time only. There is no way back. */
export async function goLive(tx) {
  if (!(await hasHadGateway(tx))) await tx.script(FORGET_PRACTICE);
}

export const settleSmsMode = (db, { practice }) =>
  db.transaction(async (tx) => {
    if (!practice) return goLive(tx);
    if (!(await hasHadGateway(tx))) return;
    throw new OperatorError(
      'KANNEL_URL is needed: this database has sent real SMS, and practice mode would report false deliveries.',
    );
  });
