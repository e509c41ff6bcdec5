import { LIMITS } from '../../rules/limits.js';
import { phrase } from '../../rules/phrase.js';
import { Refusal } from '../refusal.js';
import { sha256 } from '../secrets.js';

export const CODE_MINUTES = 10;

const codeHash = (phone, code) => sha256(`${phone} ${code}`);

/** Gives `phone` a code, in place of the one that it had from this `address`. */
export const storeCode = (db, { phone, address, requestId }, code, isPracticeCode) =>
  db.transaction(async (tx) => {
    const phoneHash = sha256(phone);
    await tx.run("select pg_advisory_xact_lock(hashtextextended('codes of ' || $1, 0))", [phone]);
    await tx.run('delete from sign_in_codes where phone_hash = $1 and address = $2', [phoneHash, address]);
    await tx.run('update sign_in_codes set is_newest = false where phone_hash = $1', [phoneHash]);
    await tx.run(
      `insert into sign_in_codes (phone_hash, address, request_hash, code_hash, is_practice_code, expires_at)
       values ($1, $2, $3, $4, $5, clock() + make_interval(mins => $6))`,
      [phoneHash, address, sha256(requestId), codeHash(phone, code), isPracticeCode, CODE_MINUTES],
    );
  });

/**
 * Uses up the code of the request `requestId`, or else the phone's newest → null. It answers a refusal rather than
 * throwing it, since a wrong try must be committed.
 */
export async function spendCode(tx, { phone, code, requestId, mayUsePracticeCode }) {
  const live = await tx.row(
    `select * from sign_in_codes where phone_hash = $1 and expires_at > clock()
       and case when $2::bytea is null then is_newest else request_hash = $2 end
     for update`,
    [sha256(phone), requestId ? sha256(requestId) : null],
  );
  if (!live) return new Refusal(410, 'code_expired', 'server.accounts.expired');

  // Anyone can make a try that names no request, so those take nothing from whoever asked.
  const tries = live.namedTries + (requestId ? 0 : live.unnamedTries);
  if (tries >= LIMITS.codeTries) {
    return new Refusal(429, 'too_many_tries', phrase('server.accounts.tooManyTries', { tries: LIMITS.codeTries }));
  }
  const key = [live.phoneHash, live.address];
  if (live.codeHash.equals(codeHash(phone, code)) && (mayUsePracticeCode || !live.isPracticeCode)) {
    await tx.run('delete from sign_in_codes where phone_hash = $1 and address = $2', key);
    return null;
  }
  const counter = requestId ? 'named_tries' : 'unnamed_tries';
  await tx.run(`update sign_in_codes set ${counter} = ${counter} + 1 where phone_hash = $1 and address = $2`, key);
  return new Refusal(401, 'wrong_code', 'server.accounts.wrongCode', { triesLeft: LIMITS.codeTries - tries - 1 });
}
