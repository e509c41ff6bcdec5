import { normalizeIP } from '@fastify/rate-limit';
import { z } from 'zod';
import { id, phone } from '../../rules/fields.js';
import { profileSchema, signInCode } from '../../rules/schemas.js';
import { described, sendNothing } from '../http/route.js';
import { speakerFor } from '../language.js';
import { notFound, Refusal } from '../refusal.js';
import { allowsPracticeCode } from './practice-code.js';
import { closeSession } from './sessions.js';
import { sendCode, verifyCode } from './sign-in.js';
import { User, USER_COLUMNS } from './user.js';

export async function signInRoutes(app) {
  const byPhone = z.object({ phone: phone({ practice: app.settings.practice }) });
  const attemptOf = (request) => ({
    ...request.body,
    // One IPv6 customer has a whole /64 to choose from.
    address: normalizeIP(request.ip, 64),
    t: speakerFor(request),
    mayUsePracticeCode: allowsPracticeCode(app.settings, request),
  });

  app.post(
    '/auth/code',
    described('Send a sign-in code', { body: byPhone, answer: z.object({ phone: z.string(), requestId: z.string() }) }),
    async (request) => ({ phone: request.body.phone, requestId: await sendCode(app, attemptOf(request)) }),
  );

  app.post(
    '/auth/verify',
    described('Trade a code for a token', {
      body: byPhone.extend({ code: signInCode, requestId: id.nullish() }),
      answer: z.object({ token: z.string(), user: User, isNew: z.boolean() }),
    }),
    (request) => verifyCode(app.db, attemptOf(request)),
  );
}

const readMe = (tx) => tx.row(`select ${USER_COLUMNS} from users where id = my_id()`);

export async function accountRoutes(app) {
  app.delete('/auth/token', described('Sign out'), async (request, reply) => {
    await closeSession(app.db, request);
    return sendNothing(reply);
  });

  app.get('/me', described('Read my account', { answer: User }), (request) => request.asUser(readMe));

  app.patch(
    '/me',
    described('Change my name or default event', {
      body: profileSchema.extend({ lastEventId: id.nullable() }).partial(),
      answer: User,
    }),
    (request) =>
      request.asUser(async (tx) => {
        const { displayName, lastEventId } = request.body;
        if (lastEventId && !(await tx.row('select from my_events where id = $1', [lastEventId]))) {
          throw notFound('event');
        }
        await tx.run(
          `update users set display_name = coalesce($1, display_name),
             last_event_id = case when $2 then $3 else last_event_id end
           where id = my_id()`,
          [displayName, lastEventId !== undefined, lastEventId],
        );
        return readMe(tx);
      }),
  );

  app.delete('/me', described('Delete my account'), async (request, reply) => {
    if (await request.asUser((tx) => tx.value('select delete_my_account()'))) return sendNothing(reply);
    throw new Refusal(422, 'sole_owner', 'server.accounts.soleOwner');
  });
}
