import assert from 'node:assert/strict';
import { test } from 'node:test';
import { migrate, migrationsOn } from '../server/db/migrate.js';
import { listGates } from '../server/door/gates.js';
import { listDoorLog } from '../server/door/log.js';
import { needsPostgres } from './support/postgres.js';
import { releasedDatabase } from './support/released-database.js';

const WEDDING = `
  insert into users (id, phone, display_name) values ('neema', '+255712000100', 'Neema');
  set local karibu.user_id = 'neema';
  select create_event('event', 'member', '{"title": "A", "hostNames": "B", "timeZone": "UTC", "country": "TZ",
    "currency": "TZS", "language": "sw"}');
  insert into days (id, event_id, type, label, position) values ('day', 'event', 'wedding', 'Wedding', 0);
  insert into guests (id, event_id, day_id, name, phone, party_size, notes, qr_token, door_code, card_key)
  values ('asha', 'event', 'day', 'Asha', '+255712000001', 3, '', 'token', '123456', 'key');
  select admit('asha', 'first', 'in', 1, '2020-06-12T14:00:00Z', 'token');
  select admit('asha', 'more', 'more', 1, '2020-06-12T14:10:00Z', null);
  select admit('asha', 'first', 'twice', 1, '2020-06-12T13:00:00Z', 'token');
  select admit('asha', 'first', 'old-card', 3, '2020-06-12T14:20:00Z', 'older');`;

test('a door log of release 0.1.0 is kept whole, and its opIds still change nothing', needsPostgres, async (t) => {
  const { db } = await releasedDatabase(WEDDING);
  t.after(db.close);
  await migrate(db);

  const replay = (opId) =>
    db.row("select * from admit_as('neema', 'asha', 'first', $1, 1, null, 'token', true)", [opId]);
  const [accepted, duplicate] = [await replay('in'), await replay('twice')];
  assert.deepEqual([accepted.refusal, duplicate.refusal, duplicate.counted], [null, 'already_checked_in', 0]);
  assert.equal(duplicate.checkedInCount, 2);

  const log = JSON.parse(await db.asUser('neema', (tx) => listDoorLog(tx, 'day')));
  const hour = (instant) => instant.slice(11, 16);
  assert.deepEqual(
    log.map((line) => [line.action, line.reason, line.count, line.counted, hour(line.at), hour(line.recordedAt)]),
    [
      ['refused', 'card_replaced', 3, 0, '14:20', '14:20'],
      ['duplicate', null, 1, 0, '13:00', '14:10'],
      ['more', null, 1, 1, '14:10', '14:10'],
      ['checked_in', null, 1, 1, '14:00', '14:00'],
    ],
  );
  assert.ok(log.every(({ name, byName, extra }) => name === 'Asha' && byName === 'Neema' && extra === 0));
});

test("a gate of migration 13 becomes its user's latest phone, and a replay adds no extra", needsPostgres, async (t) => {
  const { db } = await releasedDatabase(WEDDING);
  t.after(db.close);
  await db.transaction(async (tx) => {
    await (await migrationsOn(tx)).migrateTo(13);
    await tx.script(`
      insert into sessions values ('old', 'neema', '2020-01-01'), ('new', 'neema', '2020-06-12');
      insert into gates values ('event', 'day', 'neema', '2020-06-12T14:20:00Z');
      set local karibu.user_id = 'neema';
      select admit('asha', 'more', 'too-many', 3, null, null, true);`);
  });
  await migrate(db);

  const gates = await db.asUser('neema', (tx) => listGates(tx, { id: 'day', eventId: 'event' }));
  assert.deepEqual(
    gates.map(({ name, lastSeenAt }) => [name, lastSeenAt]),
    [['Neema', '2020-06-12T14:20:00.000Z']],
  );
  assert.equal(await db.value("select token_hash = 'new' from gates"), true);
  const replay = await db.row("select * from admit_as('neema', 'asha', 'more', 'too-many', 3, null, null, true)");
  assert.deepEqual([replay.counted, replay.extra], [1, 0]);
});

test('a check-in does not wait for a transaction whose new rows refer to the guest', needsPostgres, async (t) => {
  const { db } = await releasedDatabase(WEDDING);
  t.after(db.close);
  await migrate(db);
  await db.transaction(async (send) => {
    await send.run('select from guests for key share');
    const admission = await db.transaction(async (gate) => {
      await gate.run("set local lock_timeout = '1s'");
      return gate.row("select * from admit_as('neema', 'asha', 'more', 'last', 2, null, null, true)");
    });
    assert.deepEqual([admission.counted, admission.extra], [1, 1]);
  });
});
