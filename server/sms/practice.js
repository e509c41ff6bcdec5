import { setTimeout as pause } from 'node:timers/promises';
import { isPracticeNumber } from '../../rules/phone.js';
import { RESULTS } from './results.js';

const DELIVERED_AFTER_MS = 1_000;

/** A gateway from which no SMS leaves. Numbers that start with +000 fail, and the rest are delivered. */
export function practiceGateway(record, log) {
  const reports = new Set();

  // The messages of one turn share a timer, and so their reports share a write.
  let delivery;
  function nextDelivery() {
    if (!delivery) queueMicrotask(() => (delivery = undefined));
    return (delivery ??= pause(DELIVERED_AFTER_MS));
  }

  return {
    // Nothing is at stake in a crash, and larger turns get through a long list sooner.
    mostAtOnce: 40,
    async send(sms) {
      if (isPracticeNumber(sms.to)) return RESULTS.networkRefused;
      const report = nextDelivery()
        .then(() => record(sms, RESULTS.delivered))
        .catch((err) => log.error({ err }, 'A practice report could not be stored'))
        .finally(() => reports.delete(report));
      reports.add(report);
      return RESULTS.sent;
    },
    async sendSignInCode({ to, text }) {
      console.log(`Practice mode, for the phone ending ${to.slice(-3)}: ${text}`);
      return RESULTS.sent;
    },
    canConnect: async () => true,
    close: () => Promise.all(reports),
  };
}
