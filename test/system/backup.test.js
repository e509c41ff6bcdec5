import assert from 'node:assert/strict';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { fullWedding } from '../support/cast.js';
import { LIVE, newPostgresDatabase, startInProcess } from '../support/in-process.js';
import { queueSend, sendToTheEnd } from '../support/live.js';
import { scratchFolder } from '../support/machine.js';
import { needsPostgres } from '../support/postgres.js';
import { runKaribu } from '../support/server.js';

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
    ...['guests', 'summary', 'sends', 'contributions', 'door-log'].map((list) => `/days/${day.id}/${list}`),
  ];
  const shown = await Promise.all(paths.map((path) => client.ok.get(path)));
  return [...shown, (await client.get(`/media/${cardImageKey}`)).bytes];
}

describe('backup and restore', () => {
  const [source, file] = [newEmbedded(), newFile()];
  let cast, shown, cursor, queuedId;

  before(async () => {
    const karibu = await startInProcess(source);
    cast = await fullWedding(karibu);
    await sendToTheEnd(cast.owner, cast.day, 'reminder', [cast.guests[0]]);
    await cast.owner.ok.patch(`/guests/${cast.guests[0].id}`, { notes: 'One\u2028two\nthree \\ "four"' });
    await karibu.outbox.finishSending();
    queuedId = await queueSend(cast.owner, cast.party, 'invite', 'not_sent');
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
    assert.equal((await owner.ok.get(`/sends/${queuedId}`)).guests[0].errorCode, 'unknown');
    assert.equal((await owner.ok.get(`/days/${cast.day.id}/scan-roster?since=${cursor}`)).full, true);
    assert.deepEqual(karibu.gateway.sent, []);

    const send = await sendToTheEnd(owner, cast.day, 'reminder', [cast.guests[0]]);
    assert.equal((await owner.ok.get(`/guests/${cast.guests[0].id}/messages`))[0].batchId, send.id);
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
    assert.equal((await sendToTheEnd(owner, cast.day, 'invite', 'not_sent')).counts.delivered, 3);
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
});
