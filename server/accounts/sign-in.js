import { LIMITS } from '../../rules/limits.js';
import { Refusal } from '../refusal.js';
import { newId, newSignInCode, sha256 } from '../secrets.js';
import { admitCodeRequest, forgiveCodeRequest } from './code-requests.js';
import { PRACTICE_CODE } from './practice-code.js';
import { openSession } from './sessions.js';
import { USER_COLUMNS } from './user.js';

const CODE_MINUTES = 10;

const codeHash = (phone, code) => sha256(`${phone} ${code}`);

const storeCode = (db, phone, code, isPracticeCode) =>
  db.run(
    `insert into sign_in_codes (phone_hash, code_hash, is_practice_code, expires_at)
     values ($1, $2, $3, clock() + make_interval(mins => $4))
     on conflict (phone_hash) do update set code_hash = excluded.code_hash, wrong_tries = 0,
       is_practice_code = excluded.is_practice_code, expires_at = excluded.expires_at`,
    [sha256(phone), codeHash(phone, code), isPracticeCode, CODE_MINUTES],
  );

/** Gives `phone` a new code in place of any that it had. */
export async function sendCode({ db, settings, outbox }, { phone, address, mayUsePracticeCode }) {
  if (mayUsePracticeCode) return storeCode(db, phone, PRACTICE_CODE, true);

  const requestId = await admitCodeRequest(db, settings, { phone, address });
  const code = newSignInCode();
  const { outcome } = await outbox.sendSignInCode({
    to: phone,
    text: `${code} is your Karibu code. It works for ${CODE_MINUTES} minutes. Do not share it.`,
    validityMinutes: CODE_MINUTES,
  });
  const wasAccepted = outcome === 'sent' || outcome === 'held';
  // A code that certainly never left must not replace one that arrived.
  if (wasAccepted || outcome === 'unknown') await storeCode(db, phone, code, false);
  else await forgiveCodeRequest(db, requestId);
  if (wasAccepted) return;
  throw new Refusal(503, 'sms_failed', 'The code could not be sent just now. Try again in a minute.');
}

// Answers the refusal rather than throwing it, since a wrong try must be committed.
async function spendCode(tx, { phone, code, mayUsePracticeCode }) {
  const key = [sha256(phone)];
  const live = await tx.row(
    'select * from sign_in_codes where phone_hash = $1 and expires_at > clock() for update',
    key,
  );
  if (!live) return new Refusal(410, 'code_expired', 'This code has expired. Ask for a new one.');
  if (live.wrongTries >= LIMITS.codeTries) {
    return new Refusal(429, 'too_many_tries', `That was ${LIMITS.codeTries} wrong tries. Ask for a new code.`);
  }
  if (live.codeHash.equals(codeHash(phone, code)) && (mayUsePracticeCode || !live.isPracticeCode)) {
    await tx.run('delete from sign_in_codes where phone_hash = $1', key);
    return null;
  }
  await tx.run('update sign_in_codes set wrong_tries = wrong_tries + 1 where phone_hash = $1', key);
  return new Refusal(401, 'wrong_code', 'That code is wrong.', { triesLeft: LIMITS.codeTries - live.wrongTries - 1 });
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
