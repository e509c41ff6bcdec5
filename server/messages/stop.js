/**
 * Cancels what has not left of a send, which for a planned or missed one is all of it. One that had wholly left stays
 * as it is. Needs the event's lock.
 */
export async function stopSend(tx, send) {
  // A claimed message counts too: if no connection can be made it comes back, and `stopped_at` then cancels it.
  await tx.run(
    `update sends set state = 'cancelled', stopped_at = clock()
     where id = $1
       and (state in ('planned', 'missed') or exists (select from messages where send_id = $1 and outcome <= 'claimed'))`,
    [send.id],
  );
  await tx.run(
    "update messages set outcome = 'cancelled', error = 'stopped' where send_id = $1 and outcome = 'waiting'",
    [send.id],
  );
}
