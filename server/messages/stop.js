/** Cancels what was planned to say the same as these sends in the morning, since the host has withdrawn those words. */
export const cancelFollowers = (tx, sendIds) =>
  tx.run("update sends set state = 'cancelled' where follows = any ($1) and state in ('planned', 'missed')", [sendIds]);

const NOTE_STOPPED = `
  update sends s set state = 'cancelled'
  where id = any ($1) and state = 'queued'
    and exists (select from messages where send_id = s.id and error = 'stopped' and not is_resend)
  returning id`;

/** Marks as stopped those of these sends that did not wholly leave. Stopping a resend does not make its send one. */
export async function noteStopped(tx, sendIds) {
  const stopped = await tx.tuples(NOTE_STOPPED, [sendIds]);
  if (stopped.length > 0) await cancelFollowers(tx, stopped.flat());
}

// A message that the outbox has in hand is passed over. If it comes back, `stopped_through` cancels it.
const STOP_MESSAGES = `
  update messages set outcome = 'cancelled', error = 'stopped'
  where id = any (array(select id from messages where send_id = $1 and outcome = 'waiting' for no key update skip locked))
  returning is_resend`;

/** Cancels what has not left of a send, which for a planned or missed one is all of it. Needs the event's lock. */
export async function stopSend(tx, send) {
  await tx.run(
    `update sends set stopped_through = (select max(position) from messages where send_id = $1),
       state = case when state in ('planned', 'missed') then 'cancelled' else state end
     where id = $1`,
    [send.id],
  );
  const stopped = await tx.rows(STOP_MESSAGES, [send.id]);
  if (!stopped.some(({ isResend }) => isResend)) await cancelFollowers(tx, [send.id]);
  await noteStopped(tx, [send.id]);
}
