// Karibu out of practice mode. A `gateway` is a Kannel or its stand-in: `{url, textsTo(phone)}`.
import assert from 'node:assert/strict';
import { createClient, overHttp, signInOver } from './client.js';
import { startInProcess } from './in-process.js';
import { freePort } from './machine.js';
import { startServer } from './server.js';
import { eventually } from './waiting.js';
import { order } from './wedding.js';

async function liveEnv(gateway, env) {
  const port = env?.PORT ?? String(await freePort());
  return { PORT: port, PUBLIC_URL: `http://127.0.0.1:${port}`, KANNEL_URL: gateway.url, SMS_OWNERS: '*', ...env };
}

/** Waits for a new phone's sign-in code. */
const codeSentBy = (gateway) => (phone) => eventually(() => /^\d{6}/.exec(gateway.textsTo(phone)[0])[0]);

/** The real command (see `startServer`), with the `env` that starts it again on the same port. */
export async function startLiveServer(gateway, moreEnv) {
  const env = await liveEnv(gateway, moreEnv);
  return { ...(await startServer({ env, codeFor: codeSentBy(gateway) })), env };
}

/** Karibu inside this process (see `startInProcess`), listening, with the `env` that starts it again. */
export async function startLiveKaribu(gateway, moreEnv) {
  const env = await liveEnv(gateway, { DATA_DIR: ':memory:', ...moreEnv });
  const karibu = await startInProcess(env, { isScripted: false });
  await karibu.app.listen({ host: '127.0.0.1', port: Number(env.PORT) });
  const transport = overHttp(`http://127.0.0.1:${env.PORT}`);
  const signIn = () => signInOver(transport, { codeFor: codeSentBy(gateway) });
  return { ...karibu, env, stranger: createClient(transport), signIn };
}

/** 09:00 tomorrow in Dar es Salaam: hours from midnight, so that no test sees the reminder limit lift by chance. */
const MORNING = new Date(new Date().setUTCHours(24 + 6, 0, 0, 0));

/** SQL that stops a database's clock an interval, such as `6 hours`, after `instant`. */
export const stopClock = (interval = '0 seconds', instant = MORNING) =>
  `create or replace function clock() returns timestamptz language sql stable
   return timestamptz '${instant.toISOString()}' + interval '${interval}'`;

/** Queues a batch (see `order`) → its id. */
export const queueBatch = async (client, day, ...what) =>
  (await client.ok.post(`/days/${day.id}/messages`, order(...what))).batchId;

/** A message's `errorCode` where it failed, and otherwise its `status`. */
export const outcomeOf = (message) => message.errorCode ?? message.status;

/** Waits until a batch's messages have these outcomes (see `outcomeOf`) → the messages. */
export const untilOutcomes = (client, batchId, outcomes, options) =>
  eventually(async () => {
    const { messages } = await client.ok.get(`/batches/${batchId}`);
    assert.deepEqual(messages.map(outcomeOf), outcomes);
    return messages;
  }, options);
