import assert from 'node:assert/strict';
import { after, before, describe } from 'node:test';
import { signIn } from '../../server/accounts/sign-in.js';
import { startKaribu } from '../../server/karibu.js';
import { createLog } from '../../server/log.js';
import { readSettings } from '../../server/settings.js';
import { createClient, newPhone } from './client.js';
import { createDatabaseOn, needsPostgres, startPostgres } from './postgres.js';
import { outagesOf, scriptedGateway } from './scripted-gateway.js';

const throughInject =
  (app, remoteAddress) =>
  async ({ method, path, headers, payload }) => {
    const response = await app.inject({ method, url: path, headers, payload, remoteAddress });
    return { status: response.statusCode, headers: response.headers, text: response.body, bytes: response.rawPayload };
  };

// The server does not check its own answers, so every test does: nothing missing, and nothing that is not described.
function holdToSchemas(app, mismatches) {
  app.addHook('onSend', async (request, reply, payload) => {
    const schema = request.routeOptions.schema?.response?.[reply.statusCode];
    if (reply.statusCode !== 200 || !schema || request.method === 'HEAD') return;
    try {
      assert.deepEqual(schema.parse(JSON.parse(payload)), JSON.parse(payload));
    } catch (error) {
      mismatches.push(`${request.method} ${request.routeOptions.url}: ${error.message}`);
    }
  });
}

/**
 * Karibu in this process, called through `inject`, over a scripted gateway unless `isScripted` is false. It does not
 * pause after calls that end unknown; a test may change that, and the other `waits`, while it runs.
 */
export async function startInProcess(env, { isScripted = true } = {}) {
  const gateway = scriptedGateway();
  const [logged, mismatches] = [[], []];
  const log = createLog({ write: (line) => logged.push(line) });
  const openGateway = isScripted ? gateway.open : undefined;
  const { app, db, outbox, timer, stopDigesting, stop } = await startKaribu({
    settings: readSettings(env),
    log,
    openGateway,
  });
  outbox.waits.firstPause = 0;
  holdToSchemas(app, mismatches);
  const transport = throughInject(app);

  return {
    app,
    db,
    outbox,
    timer,
    stopDigesting,
    gateway: { ...gateway, ...outagesOf(gateway, { db, outbox }) },
    waits: outbox.waits,
    logged,
    stranger: createClient(transport),
    strangerAt: (address) => createClient(throughInject(app, address)),
    clientFor: (session) => createClient(transport, session),
    async signIn(phone = newPhone(), displayName = 'Neema Host') {
      const { token } = await db.transaction((tx) => signIn(tx, phone));
      const user = await createClient(transport, { token }).ok.patch('/me', { displayName });
      return createClient(transport, { token, user });
    },
    /** Sets the database's clock to `instant`, from where it runs on. */
    travelTo: (instant) =>
      db.script(`create or replace function clock() returns timestamptz language sql stable
        return statement_timestamp() + make_interval(secs => ${(new Date(instant) - Date.now()) / 1000})`),
    async travelBy(interval) {
      await this.travelTo(await db.value('select clock() + $1::interval', [interval]));
    },
    /** Moves the clock past the time that a send by hand waits for a gateway that is down. */
    async outlastOutage() {
      await this.travelBy('61 seconds');
      await outbox.sweep();
    },
    async stop() {
      await stop();
      assert.deepEqual(mismatches, []);
    },
  };
}

let postgres;

/** The settings of a new, empty database on a PostgreSQL server that this process shares, or the whole run. */
export const newPostgresDatabase = async () => ({
  DATABASE_URL: await createDatabaseOn(process.env.TEST_POSTGRES ?? (await (postgres ??= startPostgres())).adminUrl),
});

const ENGINES = [
  ['embedded', {}, () => ({ DATA_DIR: ':memory:' })],
  ['PostgreSQL', needsPostgres, newPostgresDatabase],
];

// The quick tier takes one engine: PostgreSQL, which starts faster, where it is installed.
const enginesToTest = process.env.TEST_TIER === 'quick' ? [ENGINES[needsPostgres.skip ? 0 : 1]] : ENGINES;

/** Runs the tests that `define(karibu)` declares on each engine. `karibu` is filled in before the first of them. */
export function onBothEngines(title, define, env) {
  for (const [engine, options, database] of enginesToTest) {
    describe(`${title} (${engine})`, options, () => {
      const karibu = {};
      before(async () => Object.assign(karibu, await startInProcess({ ...env, ...(await database()) })));
      after(() => karibu.stop());
      define(karibu);
    });
  }
}

/** For tests that are not about the pace, and need not wait for it. */
export const FAST_LINK = { SMS_PER_SECOND: '100000' };

/** Settings under which the server is live, for use with the scripted gateway. */
export const LIVE = {
  KANNEL_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms?username=karibu&password=secret&from=Karibu',
  PUBLIC_URL: 'https://karibu.example',
  SMS_OWNERS: '*',
  ...FAST_LINK,
};
