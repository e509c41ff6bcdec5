// A request whose answer was lost is sent again with the same Idempotency-Key, and must not do its work twice.
import { keyReused } from './refusal.js';
import { sha256 } from './secrets.js';

/**
 * Runs `work` → its `{status, answer}`, unless the caller has used `key` before: then they get the first answer again.
 * It may give a shorter answer to be `kept`. A refusal that `work` returns is kept too; one that it throws leaves the key unused. `asked` is all that makes two
 * requests the same, and the key goes with the event `eventId`, which `work` may create.
 */
export async function answerOnce(tx, { key, eventId, asked }, work) {
  if (!key) return work();

  // A retry can overtake its first try, and a new event has no lock of its own yet.
  await tx.run("select pg_advisory_xact_lock(hashtextextended(my_id() || ' ' || $1, 0))", [key]);
  const requestHash = sha256(JSON.stringify(asked));
  const first = await tx.row('select * from idempotency_keys where user_id = my_id() and key = $1', [key]);
  if (first && !first.requestHash.equals(requestHash)) {
    // With the id of what the key added, a form whose answer was lost can correct that and not add another.
    const refusal = keyReused();
    if (typeof first.answer === 'string') refusal.body.id = first.answer;
    throw refusal;
  }
  if (first) return { status: first.status, answer: first.answer };

  const { status, answer, kept = answer } = await work();
  await tx.run(
    'insert into idempotency_keys (user_id, key, event_id, request_hash, status, answer) values (my_id(), $1, $2, $3, $4, $5)',
    [key, eventId, requestHash, status, JSON.stringify(kept)],
  );
  return { status, answer };
}

/**
 * `answerOnce` for a route that adds something → what `add` gave at the first try. That should be an id and not a
 * row, so that no phone number outlives its guest or member here.
 */
export async function addOnce(tx, { headers, routeOptions, params, body }, eventId, add) {
  const request = { key: headers['idempotency-key'], eventId, asked: [routeOptions.url, params.id, body] };
  return (await answerOnce(tx, request, async () => ({ status: 200, answer: await add() }))).answer;
}
