import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { VERSION_TABLE } from '../server/db/migrate.js';
import { digestAll } from '../server/standing/digesting.js';
import { fullWedding } from './support/cast.js';
import { onBothEngines } from './support/in-process.js';
import { createWedding } from './support/wedding.js';

const DENIED = '42501';
const RELATIONS = `
  select relname::text as name, relkind::text as kind, relrowsecurity as is_secured,
    exists (select from pg_policy where polrelid = c.oid) as has_policy,
    array(select attname::text from pg_attribute where attrelid = c.oid and attnum > 0 and not attisdropped) as columns
  from pg_class c where relnamespace = 'public'::regnamespace and relkind in ('r', 'v') and relname <> $1`;

onBothEngines('row-level security', (karibu) => {
  let cast, relations, tables;
  before(async () => {
    cast = await fullWedding(karibu);
    await karibu.stranger.ok.post('/auth/code', { phone: cast.owner.user.phone }, { via: '1.1 proxy' });
    relations = await karibu.db.rows(RELATIONS, [VERSION_TABLE]);
    tables = relations.filter(({ kind }) => kind === 'r');
  });

  /** What plain SQL gives this person; a refusal counts as no rows. */
  const rowsFor = (client, sql, values) =>
    karibu.db
      .asUser(client.user.id, (tx) => tx.rows(sql, values))
      .catch((error) => (error.code === DENIED ? [] : Promise.reject(error)));

  async function everythingSeenBy(client) {
    const seen = {};
    for (const { name } of relations) {
      const rows = await rowsFor(client, `select * from ${name}`);
      if (rows.length > 0) seen[name] = rows;
    }
    return seen;
  }

  it('covers every table with a policy, and every table has rows to hide here', async () => {
    await karibu.stopDigesting();
    await digestAll(karibu.db);
    await karibu.db.run('update messages set error = error');
    for (const { name, isSecured, hasPolicy } of tables) {
      assert.ok(isSecured && hasPolicy, `${name} needs row-level security and a policy`);
      assert.ok(await karibu.db.row(`select from ${name} limit 1`), `fullWedding() must put a row in ${name}`);
    }
  });

  it('shows an outsider and a removed member only their own account', async () => {
    for (const client of [cast.outsider, cast.removed]) {
      const { users, ...rest } = await everythingSeenBy(client);
      assert.deepEqual([users.map(({ id }) => id), rest], [[client.user.id], {}]);
    }
  });

  it('shows someone who is only invited no more than the invitation', async () => {
    assert.deepEqual(Object.keys(await everythingSeenBy(cast.invited)).sort(), ['my_invitations', 'users']);
  });

  it("shows a scanner their day's roster, and no phone, note, card key, message, contribution or member", async () => {
    const { users, ...seen } = await everythingSeenBy(cast.scanner);
    assert.deepEqual(
      users.map(({ id }) => id),
      [cast.scanner.user.id],
    );
    assert.deepEqual(Object.keys(seen).sort(), [
      'day_heads',
      'door_day_details',
      'door_guests',
      'door_lines',
      'my_days',
      'my_events',
      'removed_guests',
    ]);
    assert.deepEqual([...new Set(seen.door_guests.map(({ dayId }) => dayId))], [cast.day.id]);
    const text = JSON.stringify(seen);
    for (const secret of ['+255', 'Aunt', 'Msasani', cast.guests[0].cardUrl.slice(-12)])
      assert.ok(!text.includes(secret));
  });

  it('lets neither a scanner nor an outsider change or delete any row', async () => {
    for (const client of [cast.scanner, cast.outsider]) {
      for (const { name, columns } of tables) {
        assert.deepEqual(await rowsFor(client, `delete from ${name} returning 1`), [], name);
        const others = name === 'users' ? 'where id <> my_id()' : '';
        for (const column of columns) {
          const changed = await rowsFor(client, `update ${name} set "${column}" = "${column}" ${others} returning 1`);
          assert.deepEqual(changed, [], `${name}.${column}`);
        }
      }
    }
  });

  it('lets nobody raise their own role, and only the owner delete the event', async () => {
    const join = "insert into members (id, event_id, phone, role, invited_by) values ('x', $1, $2, $3, my_id())";
    for (const [client, role] of [
      [cast.outsider, 'editor'],
      [cast.scanner, 'editor'],
      [cast.editor, 'owner'],
    ]) {
      const attempt = karibu.db.asUser(client.user.id, (tx) => tx.run(join, [cast.event.id, '+255799000001', role]));
      await assert.rejects(attempt, { code: DENIED });
    }
    assert.deepEqual(await rowsFor(cast.editor, "update members set role = 'editor' returning 1"), []);
    assert.deepEqual(await rowsFor(cast.editor, 'update events set deleted_at = now() returning 1'), []);
    await assert.rejects(rowsFor(cast.editor, 'select hand_over($1)', [cast.editor.member.id]), /no rows/);
    await rowsFor(cast.editor, 'select delete_event($1)', [cast.event.id]);
    assert.deepEqual(
      await rowsFor(cast.outsider, 'select * from answer_invitation($1, true)', [cast.invitation.id]),
      [],
    );
    assert.deepEqual(
      (await cast.owner.ok.get('/events')).map(({ role }) => role),
      ['owner'],
    );
  });

  it("keeps a scanner from checking in another day's guest", async () => {
    const admit = "select * from admit($1, 'first', null, null, null, null)";
    assert.deepEqual(await rowsFor(cast.scanner, admit, [cast.partyGuest.id]), []);
    assert.equal((await rowsFor(cast.editor, admit, [cast.partyGuest.id])).length, 1);
  });

  it('leaves no user or role on the connection after a check-in', async () => {
    await cast.scanner.ok.post(`/guests/${cast.guests[0].id}/checkin`);
    const left = await karibu.db.row("select my_id() as user_id, current_user = 'karibu_app' as is_app_role");
    assert.deepEqual(left, { userId: null, isAppRole: false });
  });

  it("refuses a message that names another event's guest, or a batch of another send", async () => {
    const { guests } = await createWedding(cast.owner, { guests: 1 });
    for (const [guestId, batchId] of [[guests[0].id], [null, cast.failedSend.id]]) {
      const insert = karibu.db.asUser(cast.owner.user.id, (tx) =>
        tx.run(
          `insert into messages (id, event_id, day_id, guest_id, send_id, batch_id, kind, phone, card_version, body, segments)
           select 'stray', event_id, day_id, coalesce($1, guest_id), send_id, coalesce($2, batch_id), kind, phone, 1, body, 1
           from messages where send_id = $3 limit 1`,
          [guestId, batchId, cast.send.id],
        ),
      );
      await assert.rejects(insert, { code: '23503' });
    }
  });

  it('refuses a fourth reminder that is written straight into the table', async () => {
    const copy = (id) =>
      rowsFor(
        cast.owner,
        `insert into messages (id, event_id, day_id, guest_id, send_id, batch_id, kind, phone, card_version, body, segments)
         select $1, event_id, day_id, guest_id, send_id, batch_id, kind, phone, card_version, body, segments
         from messages where kind = 'reminder' limit 1`,
        [id],
      );
    await copy('second');
    await copy('third');
    await assert.rejects(copy('fourth'), { constraint: 'three_reminders_a_day' });
    assert.deepEqual(await rowsFor(cast.owner, 'delete from daily_places returning 1'), []);
  });
});
