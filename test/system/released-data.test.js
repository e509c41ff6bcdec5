// Each fixture was written by a release. Every later one must open it whole, so it is never made again.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { linesOf } from '../../server/backup/dump.js';
import { load } from '../../server/backup/load.js';
import { openDatabase } from '../../server/db/database.js';
import { migrate, migrationsOn } from '../../server/db/migrate.js';
import { createLog } from '../../server/log.js';
import { readSettings } from '../../server/settings.js';
import { LIVE, newPostgresDatabase, startInProcess } from '../support/in-process.js';
import { stopClock } from '../support/live.js';
import { scratchFolder } from '../support/machine.js';
import { needsPostgres } from '../support/postgres.js';
import { runKaribu } from '../support/server.js';
import { eventually } from '../support/waiting.js';

const OWNER = '+255688000001';
const RENAMED = { send_requests: 'idempotency_keys', reminder_places: 'daily_places' };
// What users typed or did, but for the columns that a migration has put in another form.
const RESHAPED = ['stopped_at'];
const KEPT_AS_STORED = `users events days members guests card_images contributions opt_outs replaced_cards door_log
  walk_ins sends`.split(/\s+/);

function readFixture(name) {
  const file = fileURLToPath(new URL(`../fixtures/${name}.karibu`, import.meta.url));
  const texts = gunzipSync(readFileSync(file)).toString().trim().split('\n');
  const [heading, ...lines] = texts.map((text) => ({ text, value: JSON.parse(text) }));
  return { file, lines, version: heading.value.schemaVersion };
}

async function withDatabase(env, work) {
  const db = await openDatabase(readSettings(env), createLog());
  return work(db).finally(db.close);
}

const WAYS_IN = {
  async restored({ file }, env) {
    const { code, output } = await runKaribu(['restore', file], env);
    assert.equal(code, 0, output);
  },
  'upgraded in place': ({ lines, version }, env) =>
    withDatabase(env, async (db) => {
      await db.transaction(async (tx) => {
        await (await migrationsOn(tx)).migrateTo(version);
        await load(tx, lines);
      });
      await migrate(db);
    }),
};

async function assertKeepsEveryRow(tx, { lines }) {
  const stored = {};
  for await (const text of linesOf(tx)) {
    const { table, rows } = JSON.parse(text);
    stored[table] = rows;
  }
  for (const { table, rows } of lines.map(({ value }) => value)) {
    const kept = stored[RENAMED[table] ?? table] ?? [];
    assert.ok(kept.length >= rows.length, `${table} has lost rows`);
    const columns =
      table === 'messages'
        ? ['id', 'guest_id', 'body']
        : Object.keys(rows[0]).filter((name) => !RESHAPED.includes(name));
    const valuesOf = (some) => some.map((row) => JSON.stringify(columns.map((column) => row[column]))).sort();
    if ([...KEPT_AS_STORED, 'messages'].includes(table)) assert.deepEqual(valuesOf(kept), valuesOf(rows), table);
  }
}

/** Brings `fixture` in, checks its rows, and serves it at the instant `now` → what its owner can ask. */
async function open(t, fixture, { way, env, now }) {
  await WAYS_IN[way](fixture, env);
  await withDatabase(env, async (db) => {
    await db.transaction((tx) => assertKeepsEveryRow(tx, fixture));
    await db.script(stopClock('0 seconds', new Date(now)));
  });
  const karibu = await startInProcess(env);
  t.after(karibu.stop);
  const owner = await karibu.signIn(OWNER);
  const [event] = await owner.ok.get('/events');
  const days = await owner.ok.get(`/events/${event.id}/days`);
  const read = (day, list) => owner.ok.get(`/days/${day.id}/${list}`);

  assert.equal((await owner.get(`/media/${event.cardImageKey}`)).headers['content-type'], 'image/jpeg');
  for (const day of days) {
    const guests = await read(day, 'guests');
    for (const { name, outdated } of guests) assert.deepEqual(outdated, [], `the upgrade made ${name} outdated`);
    assert.equal((await read(day, 'summary')).outdated, 0);
    for (const { cardUrl, doorCode } of guests) {
      assert.match(await owner.ok.get(new URL(cardUrl).pathname), new RegExp(doorCode));
    }
  }
  return { karibu, owner, days, read };
}

const pluck = (list, ...fields) => list.map((item) => fields.map((field) => item[field]).join(' '));

for (const [engine, options, newDatabase] of [
  ['embedded', {}, () => ({ DATA_DIR: join(scratchFolder(), 'data') })],
  ['PostgreSQL', needsPostgres, newPostgresDatabase],
]) {
  for (const way of Object.keys(WAYS_IN)) {
    describe(`a release's data, ${way} (${engine})`, options, () => {
      it('opens whole from migration 5', async (t) => {
        const env = await newDatabase();
        const { days, read } = await open(t, readFixture('backup-0.1.0'), { way, env, now: '2027-05-01T06:00:00Z' });
        assert.deepEqual(
          (await read(days[0], 'guests')).map((g) => [g.name, g.inviteStatus, g.checkedInCount, Boolean(g.optedOutAt)]),
          [
            ['Asha Mushi', 'delivered', 0, false],
            ['Juma Mwakalinga', 'delivered', 1, false],
            ['Rehema Kimaro', 'delivered', 0, true],
          ],
        );
        assert.equal((await read(days[0], 'sends')).length, (await read(days[0], 'batches')).length);
        assert.equal((await read(days[0], 'contributions'))[0].amount, '99999999999999.99');
      });

      // Its wedding has another date and venue than its invitations told, and Asha a larger party.
      it('opens whole from migration 13, and goes on from there', async (t) => {
        const env = { ...LIVE, ...(await newDatabase()) };
        const now = '2027-05-10T06:01:00Z';
        const { karibu, owner, days, read } = await open(t, readFixture('backup-migration-13'), { way, env, now });
        const [wedding, sendOff] = ['wedding', 'send_off'].map((type) => days.find((day) => day.type === type));

        assert.equal(
          pluck(await read(wedding, 'guests'), 'inviteStatus').join(' '),
          'delivered failed failed delivered failed failed sent delivered delivered delivered not_sent not_sent',
        );
        const sends = await read(wedding, 'sends');
        assert.deepEqual(pluck(sends, 'templateId', 'state', 'total', 'stopped'), [
          'custom queued 2 0',
          'custom cancelled 6 6',
          'custom queued 1 0',
          'update queued 1 0',
          'reminder queued 5 0',
          'reminder planned 0 0',
          'reminder cancelled 0 0',
          'custom missed 0 0',
          'invite queued 11 0',
        ]);
        assert.deepEqual(sends.at(-1).counts, { queued: 0, sent: 1, delivered: 6, failed: 3, unknown: 1 });
        const listed = pluck(
          (await read(wedding, 'failures')).flatMap((group) => group.guests),
          'name',
          'trouble',
        );
        for (const row of [
          'Emmanuel Mbwambo failed',
          'Juma Mwakalinga failed',
          'Rehema Kimaro failed',
          'Godfrey Mrema unknown',
          'Halima Hassan needs_invitation',
        ]) {
          assert.ok(listed.includes(row), `${row} is not among ${listed}`);
        }

        const { total, received, pledged } = (await read(wedding, 'summary')).contributions;
        assert.deepEqual([total, received, pledged], ['210000', '110000', '100000']);
        const { checkedIn, peopleIn, walkIns, extraPeople } = await read(sendOff, 'summary');
        assert.deepEqual([checkedIn, peopleIn, walkIns, extraPeople], [2, 5, 2, 0]);
        assert.equal(
          pluck(await read(sendOff, 'door-log'), 'action').join(' '),
          'walk_in undone checked_in duplicate checked_in more checked_in',
        );

        // Two messages were still queued, which a backup cannot vouch for.
        const { counts } = await eventually(async () => {
          const send = await owner.ok.get(`/sends/${sends[0].id}`);
          assert.equal(send.counts.queued, 0);
          return send;
        });
        assert.deepEqual([counts.unknown, karibu.gateway.sent.length], way === 'restored' ? [2, 0] : [0, 2]);

        await owner.ok.patch(`/days/${wedding.id}`, { venue: 'Karimjee Hall' });
        assert.deepEqual((await read(wedding, 'guests'))[0].outdated, ['venue']);
      });
    });
  }
}
