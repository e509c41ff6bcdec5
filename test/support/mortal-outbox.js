import { setImmediate } from 'node:timers/promises';
import { startOutbox } from '../../server/sms/outbox.js';

const SILENT_LOG = { error() {} };

/**
 * An outbox that can be killed, or lose its database for a statement. Each SMS goes to `onSend(sms)`, and stays
 * in `unanswered` until the test answers it.
 */
export function startMortalOutbox(db, onSend) {
  const unanswered = [];
  let [statements, isDead, fault] = [0, false, undefined];

  const fallible = (method) => async (text, values) => {
    const when = isDead ? 'before' : fault;
    fault = undefined;
    if (when === 'before') throw new Error('The database is out of reach');
    statements += 1;
    const answer = await db[method](text, values).finally(() => (statements -= 1));
    if (when === 'after' || isDead) throw new Error('The answer was lost after the commit');
    return answer;
  };

  function send(sms) {
    onSend(sms);
    return new Promise((answer) => unanswered.push({ sms, answer }));
  }

  const outbox = startOutbox({
    db: { run: fallible('run'), rows: fallible('rows') },
    log: SILENT_LOG,
    openGateway: () => ({ send }),
    practice: true,
  });

  /** Resolves once the outbox has done all that it can without an answer. */
  async function rest() {
    for (let quietTicks = 0; quietTicks < 3; quietTicks = statements ? 0 : quietTicks + 1) await setImmediate();
  }

  return {
    unanswered,
    wake: outbox.wake,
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
