import { unlessDiskFull } from '../db/queries.js';
import { Refusal } from '../refusal.js';
import { newSecret, sha256 } from '../secrets.js';

export const SESSION_IS_LIVE = "last_used_at > clock() - interval '90 days'";

// Use is written down at most once a minute, so that a busy gate does not write for every request.
const IS_DUE = "last_used_at < clock() - interval '1 minute'";
const FIND_SESSION = `
  select user_id, ${IS_DUE} as is_due from sessions
  where token_hash = $1 and ${SESSION_IS_LIVE}`;
const NOTE_USE = 'update sessions set last_used_at = clock() where token_hash = $1';
// Nothing longer is read before its sender is known.
const UNKNOWN_BODY_BYTES = 1_024;

export const tokenHashOf = (request) => sha256(/^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1] ?? '');

export async function openSession(tx, userId) {
  const token = newSecret();
  await tx.run('insert into sessions (token_hash, user_id) values ($1, $2)', [sha256(token), userId]);
  return token;
}

export const closeSession = (db, request) =>
  db.run('delete from sessions where token_hash = $1', [tokenHashOf(request)]);

async function identify(request) {
  const [{ db }, tokenHash] = [request.server, tokenHashOf(request)];
  const session = await db.row(FIND_SESSION, [tokenHash]);
  if (!session) throw new Refusal(401, 'not_signed_in', 'server.accounts.notSignedIn');
  if (session.isDue) await db.run(NOTE_USE, [tokenHash]).catch(unlessDiskFull);
  request.userId = session.userId;
}

/** Options for a route that reaches the database only through `rowForUser`, which then checks the token. */
export const inOneTrip = {
  config: { isInOneTrip: true },
  // A stranger is told to sign in, whatever else is wrong with the request.
  async errorHandler(error, request) {
    if (!request.userId && error.status !== 401) await identify(request);
    throw error;
  },
};

/**
 * The `columns` of `call`, a database function that is given `user_id` and has `values` from $2 on.
 * While the session is in steady use, one statement both finds it and makes the call.
 */
export async function rowForUser(request, columns, call, values) {
  const rowWhile = (condition) =>
    request.server.db.row(`select ${columns} from sessions, ${call} where token_hash = $1 and ${condition}`, [
      tokenHashOf(request),
      ...values,
    ]);
  return (await rowWhile(`not (${IS_DUE})`)) ?? identify(request).then(() => rowWhile(SESSION_IS_LIVE));
}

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
    const canWait = request.routeOptions.config.isInOneTrip && request.headers['content-length'] <= UNKNOWN_BODY_BYTES;
    if (!canWait) await identify(request);
  });
}
