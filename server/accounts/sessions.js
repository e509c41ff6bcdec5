import { unlessDiskFull } from '../db/queries.js';
import { Refusal } from '../refusal.js';
import { newSecret, sha256 } from '../secrets.js';

export const SESSION_IS_LIVE = "last_used_at > clock() - interval '90 days'";

// Use is written down at most once a minute, so that a busy gate does not write for every request.
const FIND_SESSION = `
  select user_id, last_used_at < clock() - interval '1 minute' as is_due from sessions
  where token_hash = $1 and ${SESSION_IS_LIVE}`;
const NOTE_USE = 'update sessions set last_used_at = clock() where token_hash = $1';

const tokenHashOf = (request) => sha256(/^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '');

export async function openSession(tx, userId) {
  const token = newSecret();
  await tx.run('insert into sessions (token_hash, user_id) values ($1, $2)', [sha256(token), userId]);
  return token;
}

export const closeSession = (db, request) =>
  db.run('delete from sessions where token_hash = $1', [tokenHashOf(request)]);

/** Has every route of `app` need a token, and gives its requests `userId` and `asUser(work)`. */
export function requireSignIn(app) {
  app.decorateRequest('userId', null);
  app.decorateRequest('asUser', function (work) {
    return app.db.asUser(this.userId, work);
  });
  app.addHook('onRoute', ({ schema }) => {
    schema.security = [{ token: [] }];
  });
  app.addHook('onRequest', async (request) => {
    const tokenHash = tokenHashOf(request);
    const session = await app.db.row(FIND_SESSION, [tokenHash]);
    if (!session) throw new Refusal(401, 'not_signed_in', 'Sign in to continue.');
    if (session.isDue) await app.db.run(NOTE_USE, [tokenHash]).catch(unlessDiskFull);
    request.userId = session.userId;
  });
}
