import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { fullWedding } from '../support/cast.js';
import { LIVE, newPostgresDatabase, startInProcess } from '../support/in-process.js';
import { scratchFolder } from '../support/machine.js';
import { needsPostgres } from '../support/postgres.js';
import { runKaribu } from '../support/server.js';
import { order, sendAndSettle } from '../support/wedding.js';

// Written by release 0.1.0. Every later release must restore it, so it is never made again.
const RELEASED = fileURLToPath(new URL('../fixtures/backup-0.1.0.karibu', import.meta.url));

const newEmbedded = () => ({ DATA_DIR: join(scratchFolder(), 'data') });
const newFile = () => join(scratchFolder(), 'wedding.karibu');

async function expectRun(args, env, code, message) {
  const result = await runKaribu(args, env);
  assert.equal(result.code, code, result.output);
  assert.match(result.output, message);
}

async function everythingShown(karibu, { owner, event, day, guests, cardImageKey }) {
  const client = karibu.clientFor(owner);
  const paths = [
    ...[
      '/me',
      '/events',
      `/events/${event.id}/days`,
      `/events/${event.id}/members`,
      `/guests/${guests[0].id}/messages`,
    ],
    ...['guests', 'summary', 'batches', 'contributions', 'door-log'].map((list) => `/days/${day.id}/${list}`),
  ];
  const shown = await Promise.all(paths.map((path) => client.ok.get(path)));
  return [...shown, (await client.get(`/media/${cardImageKey}`)).bytes];
}

describe('backup and restore', () => {
  const [source, file] = [newEmbedded(), newFile()];
  let cast, shown, cursor, queuedBatch;

  before(async () => {
    const karibu = await startInProcess(source);
    cast = await fullWedding(karibu);
    await sendAndSettle(cast.owner, cast.day, 'reminder', [cast.guests[0]]);
    await cast.owner.ok.patch(`/guests/${cast.guests[0].id}`, { notes: 'One\u2028two\nthree \\ "four"' });
    await karibu.outbox.finishSending();
    queuedBatch = (await cast.owner.ok.post(`/days/${cast.party.id}/messages`, order('invite', 'not_sent'))).batchId;
    shown = await everythingShown(karibu, cast);
    ({ cursor } = await cast.scanner.ok.get(`/days/${cast.day.id}/scan-roster`));
    await karibu.stop();
    await expectRun(['backup', file], source, 0, /^Backed up 1 event and 4 guests/);
  });

  async function assertRestores(t, from, target) {
    await expectRun(['restore', from], target, 0, /^Restored 1 event and 4 guests/);
    const karibu = await startInProcess(target);
    t.after(karibu.stop);
    assert.deepEqual(await everythingShown(karibu, cast), shown);

    const owner = karibu.clientFor(cast.owner);
    assert.equal((await owner.ok.get(`/batches/${queuedBatch}`)).messages[0].errorCode, 'unknown');
    assert.equal((await owner.ok.get(`/days/${cast.day.id}/scan-roster?since=${cursor}`)).full, true);
    assert.deepEqual(karibu.gateway.sent, []);

    const batch = await sendAndSettle(owner, cast.day, 'reminder', [cast.guests[0]]);
    assert.equal((await owner.ok.get(`/guests/${cast.guests[0].id}/messages`))[0].batchId, batch.id);
    await owner.ok.post(`/guests/${cast.guests[0].id}/checkin`);
  }

  it('restores everything into a new folder, and sends nothing that was queued', (t) =>
    assertRestores(t, file, newEmbedded()));

  it('moves the embedded database into PostgreSQL, and from there back', needsPostgres, async (t) => {
    const [server, second] = [await newPostgresDatabase(), newFile()];
    await expectRun(['restore', file], server, 0, /\(1\) now show as unknown/);
    await expectRun(['backup', second], server, 0, /^Backed up/);
    await assertRestores(t, second, newEmbedded());
    await assertRestores(t, file, await newPostgresDatabase());
  });

  it('clears practice from a backup that is restored under a live server', needsPostgres, async (t) => {
    const target = await newPostgresDatabase();
    const karibu = await startInProcess({ ...target, ...LIVE });
    t.after(karibu.stop);
    await expectRun(['restore', file], target, 0, /^Restored/);
    assert.equal((await karibu.clientFor(cast.owner).get('/me')).status, 401);
    const owner = await karibu.signIn(cast.owner.user.phone);
    assert.equal((await sendAndSettle(owner, cast.day, 'invite', 'not_sent')).counts.delivered, 3);
  });

  it('overwrites neither a file nor a database, and keeps the file private', async () => {
    await expectRun(['backup', file], source, 1, /exists already/);
    await expectRun(['restore', file], source, 1, /already has data/);
    await expectRun(['backup', newFile()], newEmbedded(), 1, /holds no database/);
    assert.equal(statSync(file).mode & 0o077, 0);
  });

  it('restores nothing from a file that is cut short, missing or something else', async () => {
    const [target, broken] = [newEmbedded(), newFile()];
    await expectRun(['restore', broken], target, 1, /^\S+ cannot be read as a Karibu backup.*\n$/);
    for (const bytes of ['guests.csv', readFileSync(file).subarray(0, -4)]) {
      writeFileSync(broken, bytes);
      await expectRun(['restore', broken], target, 1, /^\S+ cannot be read as a Karibu backup.*\n$/);
    }
    await expectRun(['restore', file], target, 0, /^Restored 1 event/);
  });

  it('restores the backup of release 0.1.0 with every row', async (t) => {
    const target = newEmbedded();
    await expectRun(['restore', RELEASED], target, 0, /^Restored 1 event and 4 guests/);
    const again = newFile();
    await expectRun(['backup', again], target, 0, /^Backed up/);
    const rowCounts = (backup) =>
      gunzipSync(readFileSync(backup))
        .toString()
        .trim()
        .split('\n')
        .slice(1)
        .map(JSON.parse)
        .map(({ table, rows }) => [table, rows.length]);
    const renamed = { send_requests: 'idempotency_keys' };
    const kept = Object.fromEntries(rowCounts(again));
    for (const [table, count] of rowCounts(RELEASED)) {
      // The upgrade gives the invitations of the last two days their places too.
      if (table === 'reminder_places') assert.ok(kept.daily_places >= count);
      else assert.equal(kept[renamed[table] ?? table], count, table);
    }
    assert.equal(kept.sends, kept.batches);

    const karibu = await startInProcess(target);
    t.after(karibu.stop);
    const owner = await karibu.signIn('+255688000001');
    const [event] = await owner.ok.get('/events');
    const [day] = await owner.ok.get(`/events/${event.id}/days`);
    const guests = await owner.ok.get(`/days/${day.id}/guests`);
    assert.deepEqual(
      guests.map((guest) => [guest.name, guest.inviteStatus, guest.checkedInCount, Boolean(guest.optedOutAt)]),
      [
        ['Asha Mushi', 'delivered', 0, false],
        ['Juma Mwakalinga', 'delivered', 1, false],
        ['Rehema Kimaro', 'delivered', 0, true],
      ],
    );
    assert.equal((await owner.ok.get(`/days/${day.id}/contributions`))[0].amount, '99999999999999.99');
    assert.equal((await owner.get(`/media/${event.cardImageKey}`)).headers['content-type'], 'image/jpeg');
    assert.match(await owner.ok.get(new URL(guests[0].cardUrl).pathname), new RegExp(guests[0].doorCode));
  });
});
