import { setTimeout } from 'node:timers/promises';
import { Refusal } from '../refusal.js';
import { newId, newSecret, newSignInCode } from '../secrets.js';
import { admitCodeRequest, forgiveCodeRequest } from './code-requests.js';
import { CODE_MINUTES, spendCode, storeCode } from './codes.js';
import { PRACTICE_CODE } from './practice-code.js';
import { openSession } from './sessions.js';
import { USER_COLUMNS } from './user.js';

// The call goes on after the wait, so the code may still arrive.
const textCode = (outbox, phone, code, t) =>
  Promise.race([
    outbox.sendSignInCode({
      to: phone,
      text: t('server.accounts.codeText', { code, minutes: CODE_MINUTES }),
      validityMinutes: CODE_MINUTES,
    }),
    setTimeout(outbox.waits.signInCode, { outcome: 'unknown' }, { ref: false }),
  ]);

/** Sends `phone` a new code, in the language of `t` → the id of this request, which only its asker knows. */
export async function sendCode({ db, settings, outbox }, { phone, address, mayUsePracticeCode, t }) {
  const requestId = newSecret();
  const request = { phone, address, requestId };
  if (mayUsePracticeCode) {
    await storeCode(db, request, PRACTICE_CODE, true);
    return requestId;
  }

  const counted = await admitCodeRequest(db, settings, request);
  const code = newSignInCode();
  const { outcome } = await textCode(outbox, phone, code, t);
  // A code that certainly never left must not replace one that arrived.
  if (!['sent', 'held', 'unknown'].includes(outcome)) {
    await forgiveCodeRequest(db, counted);
    throw new Refusal(503, 'sms_failed', 'server.accounts.notSent');
  }
  await storeCode(db, request, code, false);
  if (outcome !== 'unknown') return requestId;
  throw new Refusal(503, 'sms_failed', 'server.accounts.mayArrive', { requestId });
}

/** Signs a phone in, making its account on the first time → `{token, user, isNew}`. */
export async function signIn(tx, phone) {
  const added = await tx.run('insert into users (id, phone) values ($1, $2) on conflict (phone) do nothing', [
    newId(),
    phone,
  ]);
  const user = await tx.row(`select ${USER_COLUMNS} from users where phone = $1`, [phone]);
  await tx.run("update members set status = 'active', user_id = $1 where phone = $2 and status = 'pending'", [
    user.id,
    phone,
  ]);
  return { token: await openSession(tx, user.id), user, isNew: added === 1 };
}

export async function verifyCode(db, attempt) {
  const result = await db.transaction(async (tx) => (await spendCode(tx, attempt)) ?? signIn(tx, attempt.phone));
  if (result instanceof Refusal) throw result;
  return result;
}
