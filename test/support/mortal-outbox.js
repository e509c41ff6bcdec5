import { setImmediate } from 'node:timers/promises';
import { startOutbox } from '../../server/sms/outbox.js';

const SILENT_LOG = { error() {} };

/**
 * An outbox that can be killed, or lose its database for a statement. Each SMS goes to `onSend(sms)`, and stays
 * in `unanswered` until the test answers it. While `line.isDown`, looking for the gateway finds nothing.
 */
export function startMortalOutbox(db, onSend, settings) {
  const [unanswered, line] = [[], { isDown: false }];
  let [statements, isDead, fault] = [0, false, undefined];

  const fallible =
    (method) =>
    async (...args) => {
      const when = isDead ? 'before' : fault;
      fault = undefined;
      if (when === 'before') throw new Error('The database is out of reach');
      statements += 1;
      const answer = await db[method](...args).finally(() => (statements -= 1));
      if (when === 'after' || isDead) throw new Error('The answer was lost after the commit');
      return answer;
    };

  function send(sms) {
    onSend(sms);
    return new Promise((answer) => unanswered.push({ sms, answer }));
  }

  const outbox = startOutbox({
    db: Object.fromEntries(['run', 'row', 'rows', 'value', 'transaction'].map((method) => [method, fallible(method)])),
    log: SILENT_LOG,
    openGateway: () => ({ send, canConnect: async () => !line.isDown }),
    settings,
  });

  /** Resolves once the outbox has done all that it can without an answer. */
  async function rest() {
    for (let quietTicks = 0; quietTicks < 3; quietTicks = statements ? 0 : quietTicks + 1) await setImmediate();
  }

  return {
    unanswered,
    line,
    wake: outbox.wake,
    sweep: () => outbox.sweep().catch(() => {}),
    rest,
    /** The next statement fails `before` or `after` its commit. */
    failNext: (when) => (fault = when),
    async kill() {
      isDead = true;
      for (const { answer } of unanswered.splice(0)) answer({});
      await outbox.finishSending();
    },
  };
}
