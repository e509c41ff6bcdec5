import { setImmediate } from 'node:timers/promises';
import { repeat } from '../repeat.js';
import { cancelOutdated, failWaiting, recordAndClaim, sweep } from './queue.js';
import { createRecorder } from './recorder.js';
import { VALIDITY_MINUTES } from './results.js';

const MOST_AT_ONCE = 8;
const SWEEP_EVERY_MS = 2_000;

/**
 * Sends what waits in the messages table. A claim is committed before the gateway is called, and nothing claimed is
 * ever tried again: after a crash a message is `unknown`, and never sent twice.
 *
 * `openGateway(record, log)` gives `{send(sms), sendSignInCode(sms), close()}`. Both sends answer one of RESULTS and
 * never throw. The result adds `timedOut` when the gateway kept silent, and `answered` when it spoke.
 */
export function startOutbox({ db, log, openGateway, practice }) {
  const record = createRecorder(db);
  const gateway = openGateway(record, log);
  const atGateway = new Set();
  const unstored = [];
  let atOnce = MOST_AT_ONCE;
  let isDue = false;
  let isStopping = false;
  let working;

  function send({ id, secret, phone, body, kind, claimedAt }) {
    const sms = { id, secret, to: phone, text: body, validityMinutes: VALIDITY_MINUTES[kind] };
    const call = gateway.send(sms).then(({ outcome, error, timedOut, answered }) => {
      if (timedOut) atOnce = 1;
      if (answered) atOnce = MOST_AT_ONCE;
      atGateway.delete(call);
      unstored.push({ id, secret, outcome, error, claimedAt });
      wake();
    });
    atGateway.add(call);
  }

  // The commit that stores a message's outcome is the one that claims the next, which bounds what a crash leaves unknown.
  async function takeTurn() {
    const results = [...unstored];
    const room = isStopping ? 0 : Math.max(0, atOnce - atGateway.size);
    if (results.length + room === 0) return;

    // Finding out one by one, a time-out each, would keep a large batch queued for minutes.
    const unreachable = results.findLast(({ outcome }) => outcome === 'unreachable');
    if (unreachable) await failWaiting(db, unreachable.claimedAt);

    const messages = await recordAndClaim(db, { results, room, practice });
    unstored.splice(0, results.length);
    for (const message of messages) {
      if (message.outcome === 'claimed') send(message);
      else isDue = true;
    }
  }

  async function work() {
    while (isDue) {
      // Answers that come together then share a turn.
      await setImmediate();
      isDue = false;
      await takeTurn().catch((err) => log.error({ err }, 'The outbox failed, and goes on after the next sweep'));
    }
    working = undefined;
  }

  function wake() {
    isDue = true;
    working ??= work();
  }

  const stopSweeping = repeat(SWEEP_EVERY_MS, log, () => sweep(db).finally(wake));
  wake();

  return {
    wake,
    record,
    sendSignInCode: gateway.sendSignInCode,
    /** Shows at once what a change has cancelled. The claim checks again, so a failure here loses nothing. */
    cancelOutdated: (eventId) =>
      cancelOutdated(db, eventId).catch((err) => log.error({ err }, 'Outdated messages could not be cancelled yet')),
    async finishSending() {
      isStopping = true;
      await Promise.all([stopSweeping(), working]);
      await Promise.all(atGateway);
      wake();
      await working;
    },
    close: gateway.close,
  };
}
