import { RESULTS } from '../../server/sms/results.js';

/**
 * A gateway that keeps what it is given in `sent`, and delivers at once unless `answers` has a result, or a promise of
 * one, for the phone. While `line.isDown` it takes no connections.
 */
export function scriptedGateway() {
  const [sent, answers, line] = [[], new Map(), { isDown: false }];
  async function send(sms) {
    if (line.isDown) return RESULTS.unreachable;
    sent.push(sms);
    return answers.get(sms.to) ?? (sms.to.startsWith('+000') ? RESULTS.networkRefused : RESULTS.delivered);
  }
  async function sendSignInCode(sms) {
    const result = await send(sms);
    return result.error ? result : RESULTS.sent;
  }
  const open = () => ({ send, sendSignInCode, canConnect: async () => !line.isDown, close() {} });
  return { sent, answers, line, open };
}

/** Ways to take a scripted gateway from a running Karibu, and give it back. */
export const outagesOf = ({ line }, { db, outbox }) => ({
  /** The outbox knows at once, so that nothing is claimed from now on. */
  async goDown() {
    line.isDown = true;
    await db.run('update gateway_health set is_cut_off = true, down_since = clock(), next_try_at = clock()');
  },
  async comeBack() {
    line.isDown = false;
    await outbox.sweep();
  },
});
