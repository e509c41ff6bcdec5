import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { repeat } from '../repeat.js';
import { cancelOutdated, claim, failWaiting, sweep } from './queue.js';
import { createRecorder } from './recorder.js';
import { RESULTS, VALIDITY_MINUTES } from './results.js';

const MOST_AT_ONCE = 8;
const SWEEP_EVERY_MS = 2_000;
const RETRY_AFTER_MS = 500;

/**
 * Sends what waits in the messages table. A claim is committed before the gateway is called, and nothing claimed is
 * ever tried again: after a crash a message is `unknown`, and never sent twice.
 *
 * `openGateway(record)` gives `{send(sms), sendSignInCode(sms), close()}`. Both sends answer one of RESULTS, with
 * `timedOut` where that is the cause, and never throw.
 */
export function startOutbox({ db, log, openGateway, practice }) {
  const record = createRecorder(db);
  const gateway = openGateway(record, log);
  const underWay = new Set();
  let atOnce = MOST_AT_ONCE;
  let mayHaveWork = false;
  let isStopping = false;
  let claiming;

  // A message keeps its turn until its outcome is stored, which bounds what a crash can leave unknown.
  async function store(message, result) {
    for (;;) {
      try {
        await record(message, result);
        // Finding out one by one, a time-out each, would keep a large batch queued for minutes.
        if (result === RESULTS.unreachable) await failWaiting(db, message.claimedAt);
        return;
      } catch (err) {
        log.error({ err }, "A message's outcome could not be stored");
        if (isStopping) return;
        await pause(RETRY_AFTER_MS);
      }
    }
  }

  async function deliver(message) {
    const { id, secret, phone, body, kind } = message;
    const result = await gateway.send({ id, secret, to: phone, text: body, validityMinutes: VALIDITY_MINUTES[kind] });
    if (result.timedOut) atOnce = 1;
    else if (result.outcome !== 'unknown' && result.outcome !== 'unreachable') atOnce = MOST_AT_ONCE;
    await store(message, result);
  }

  function start(message) {
    const delivery = deliver(message).finally(() => {
      underWay.delete(delivery);
      claimMore();
    });
    underWay.add(delivery);
  }

  async function claimOnce(room) {
    mayHaveWork = false;
    const messages = await claim(db, room, practice);
    if (messages.length === room) mayHaveWork = true;
    messages.filter((message) => message.outcome === 'claimed').forEach(start);
  }

  function claimMore() {
    // Messages that are stored together end in the same tick; waiting it out lets one claim replace them all.
    claiming ??= nextTurn()
      .then(async () => {
        while (mayHaveWork && !isStopping && underWay.size < atOnce) await claimOnce(atOnce - underWay.size);
        claiming = undefined;
      })
      .catch((err) => {
        claiming = undefined;
        log.error({ err }, 'Messages could not be claimed, and stay queued');
      });
  }

  function wake() {
    mayHaveWork = true;
    claimMore();
  }

  const stopSweeping = repeat(SWEEP_EVERY_MS, log, () => sweep(db).then(wake));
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
      await Promise.all([stopSweeping(), claiming]);
      await Promise.all(underWay);
    },
    close: gateway.close,
  };
}
