import { setImmediate } from 'node:timers/promises';
import { WAIT_HOURS } from '../../rules/limits.js';
import { repeat } from '../repeat.js';
import { noteSigns, readHealth, signOf } from './gateway-health.js';
import { isAnyWaiting } from './queue.js';
import { createRecorder } from './recorder.js';
import { sweep } from './sweep.js';
import { takeTurn } from './turn.js';
import { WAITS } from './waits.js';

// A crash leaves this many unknown.
const MOST_AT_ONCE = 8;

/**
 * Sends what waits in the messages table. A claim is committed before the gateway is called, and a message is tried
 * again only if no connection was made for it: after a crash it is `unknown`, and never sent twice.
 *
 * `openGateway(record, log, waits)` gives `{send(sms), sendSignInCode(sms), canConnect(), close()}`, and may add
 * `mostAtOnce`. Both sends answer one of RESULTS and never throw. The result adds `isOurOwn` when the gateway was not
 * asked, and `isBusy` when it refuses everything for now.
 */
export function startOutbox({ db, log, openGateway, settings }) {
  const waits = { ...WAITS };
  const record = createRecorder(db, noteLinkUp);
  const gateway = openGateway(record, log, waits);
  const atGateway = new Set();
  const unstored = [];
  const mostAtOnce = gateway.mostAtOnce ?? MOST_AT_ONCE;
  let atOnce = mostAtOnce;
  let afterEventId;
  let isDue = false;
  let isStopping = false;
  let working;
  let paceTimer;

  function send({ id, secret, phone, body, kind }) {
    const sms = { id, secret, kind, to: phone, text: body, validityMinutes: WAIT_HOURS[kind] * 60 };
    const call = gateway.send(sms).then((result) => {
      // A busy gateway would fail the whole queue in seconds, so it gets one message after each sweep.
      atOnce = result.isBusy ? 0 : mostAtOnce;
      atGateway.delete(call);
      unstored.push({ id, secret, ...result });
      wake();
    });
    atGateway.add(call);
  }

  // The commit that stores a message's outcome is the one that claims the next, which bounds what a crash leaves unknown.
  async function storeAndSend() {
    const results = [...unstored];
    const room = isStopping ? 0 : Math.max(0, atOnce - atGateway.size);
    if (results.length === 0 && (room === 0 || !(await isAnyWaiting(db)))) return;

    const turn = await db.transaction((tx) => takeTurn(tx, { results, room, afterEventId, settings, waits }));
    unstored.splice(0, results.length);
    turn.messages.forEach(send);
    afterEventId = turn.lastEventId ?? afterEventId;

    clearTimeout(paceTimer);
    if (turn.restMs > 0) paceTimer = setTimeout(wake, turn.restMs);
    // An event may have had fewer messages than its share, or some that were cancelled.
    else if (turn.lastEventId && atGateway.size < atOnce) isDue = true;
  }

  async function work() {
    while (isDue) {
      // Answers that come together then share a turn.
      await setImmediate();
      isDue = false;
      await storeAndSend().catch((err) => log.error({ err }, 'The outbox failed, and goes on after the next sweep'));
    }
    working = undefined;
  }

  function wake() {
    isDue = true;
    working ??= work();
  }

  // No message is spent on this, so all of them stay free to be stopped or written again.
  async function lookForGateway() {
    if (!(await readHealth(db)).isCutOff) return;
    const sign = (await gateway.canConnect()) ? 'connected' : 'cutOff';
    await db.transaction((tx) => noteSigns(tx, [sign], waits));
  }

  // A failure here loses nothing: the next message to try the link finds it up.
  async function noteLinkUp() {
    try {
      if (!(await readHealth(db)).isLinkDown) return;
      await db.transaction((tx) => noteSigns(tx, ['linkUp'], waits));
      wake();
    } catch (err) {
      log.error({ err }, "The return of the gateway's link could not be stored");
    }
  }

  const sweepNow = () =>
    lookForGateway()
      .then(() => sweep(db, waits))
      .finally(() => {
        atOnce ||= 1;
        wake();
      });
  const stopSweeping = repeat(waits.sweep, log, sweepNow);
  wake();

  return {
    /** Read at each use, so that a test can shorten them. */
    waits,
    wake,
    sweep: sweepNow,
    record,
    /** Goes at once, ahead of the queue and whatever the pace. */
    async sendSignInCode(sms) {
      const result = await gateway.sendSignInCode(sms);
      if (signOf(result) === 'accepted') await noteLinkUp();
      return result;
    },
    async finishSending() {
      isStopping = true;
      await Promise.all([stopSweeping(), working]);
      await Promise.all(atGateway);
      wake();
      await working;
      clearTimeout(paceTimer);
    },
    close: gateway.close,
  };
}
