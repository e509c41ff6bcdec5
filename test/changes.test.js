import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import pg from 'pg';
import { applyDiff, DIFF_ENCODING } from '../rules/text-diff.js';
import { purge } from '../server/purge.js';
import { newPhone } from './support/client.js';
import { newPostgresDatabase, onBothEngines, startInProcess } from './support/in-process.js';
import { picture, upload } from './support/photos.js';
import { needsPostgres } from './support/postgres.js';
import { addMember, createWedding, order, sendAndSettle } from './support/wedding.js';

const NOTHING = { everything: false, eventIds: [], dayIds: [], doorOnlyDayIds: [], access: null };

/** → a function that answers what has changed for `client` since it was last called. */
async function follow(client) {
  let since = '';
  async function poll() {
    const { cursor, ...changes } = await client.ok.get(`/changes?since=${since}`);
    since = cursor;
    return { ...changes, dayIds: changes.dayIds.sort() };
  }
  await poll();
  return poll;
}

onBothEngines('what has changed', (karibu) => {
  let owner, editor, event, day, party, guests;
  beforeEach(async () => {
    owner = await karibu.signIn();
    ({ event, day, guests } = await createWedding(owner, { guests: 100 }));
    party = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
    editor = await addMember(karibu, owner, { event, role: 'editor' });
  });

  it('names the day of each write once, and to its hosts only', async () => {
    const scanner = await addMember(karibu, owner, { event, role: 'scanner', dayIds: [day.id] });
    const [poll, ...others] = await Promise.all([editor, scanner, await karibu.signIn()].map(follow));
    const [guest, dayPath] = [`/guests/${guests[0].id}`, `/days/${day.id}`];
    const card = new URL(guests[1].cardUrl).pathname;
    let walkIn;
    for (const write of [
      () => owner.ok.post(`${dayPath}/guests`, { name: 'Asha', phone: newPhone() }),
      () => owner.ok.patch(guest, { notes: 'Aunt', partySize: 3 }),
      () => sendAndSettle(owner, day, 'invite', 'not_sent'),
      () => karibu.db.run("update messages set outcome = 'undelivered' where guest_id = $1", [guests[2].id]),
      () => karibu.stranger.post(`${card}/opened`),
      () => karibu.stranger.post(`${card}/stop`),
      () => karibu.stranger.post(`${card}/resume`),
      () => scanner.ok.post(`${guest}/checkin`, { count: 1 }),
      () => scanner.ok.post(`${guest}/checkin/more`, { count: 1 }),
      () => scanner.post(`${guest}/checkin`, { repeat: true }),
      () => owner.ok.delete(`${guest}/checkin`),
      async () => (walkIn = await owner.ok.post(`${dayPath}/walk-ins`, { opId: 'band', name: 'The band', count: 4 })),
      () => owner.ok.delete(`/walk-ins/${walkIn.id}`),
      () => owner.ok.post(`${dayPath}/contributions`, { kind: 'item', contributorName: 'Asha' }),
      () => owner.ok.delete(guest),
    ]) {
      await write();
      const doorOnlyDayIds = String(write).startsWith('() => scanner') ? [day.id] : [];
      const told = { ...NOTHING, dayIds: [day.id], doorOnlyDayIds };
      assert.deepEqual([await poll(), await poll()], [told, NOTHING], String(write));
    }
    for (const other of others) assert.deepEqual(await other(), NOTHING);
  });

  it('does not call a day door-only when more than a check-in has changed', async () => {
    const poll = await follow(editor);
    await owner.ok.post(`/guests/${guests[0].id}/checkin`);
    await owner.ok.post(`/days/${day.id}/contributions`, { kind: 'item', contributorName: 'Asha' });
    assert.deepEqual(await poll(), { ...NOTHING, dayIds: [day.id] });
  });

  it('names the event, with all its days, for what they share', async () => {
    const poll = await follow(editor);
    const png = await picture().png().toBuffer();
    for (const write of [
      () => owner.ok.patch(`/events/${event.id}`, { hostNames: 'Neema' }),
      () => owner.ok.patch(`/days/${day.id}`, { venue: 'Diamond Jubilee Hall' }),
      () => owner.ok.post(`/events/${event.id}/card-image`, upload(png)),
      () => owner.ok.post(`/events/${event.id}/members`, { phone: newPhone(), role: 'editor' }),
      () => owner.ok.patch('/me', { displayName: 'Neema Mushi' }),
    ]) {
      await write();
      assert.deepEqual(await poll(), { ...NOTHING, eventIds: [event.id], dayIds: [day.id, party.id].sort() });
    }
  });

  it('tells each change of access, a loss too', async () => {
    const poll = await follow(editor);
    const member = `/events/${event.id}/members/${editor.member.id}`;
    const accessAfter = async (write) => write.then(poll).then(({ access }) => access);
    const asScanner = [{ eventId: event.id, role: 'scanner', dayIds: [party.id] }];

    assert.deepEqual(await accessAfter(owner.ok.patch(member, { role: 'scanner', dayIds: [party.id] })), asScanner);
    assert.deepEqual(await accessAfter(owner.ok.patch(`/days/${party.id}`, { label: 'Party' })), asScanner);
    assert.deepEqual(await accessAfter(owner.ok.delete(`/events/${event.id}`)), []);
    assert.deepEqual(await accessAfter(owner.ok.post(`/events/${event.id}/restore`)), asScanner);
    assert.deepEqual(await accessAfter(owner.ok.delete(member)), []);
    const invitation = { phone: editor.user.phone, role: 'editor' };
    assert.deepEqual(await accessAfter(owner.ok.post(`/events/${event.id}/members`, invitation)), []);
    assert.deepEqual(await poll(), NOTHING);
  });

  it('writes no note for a check-in or a roster, and one for a statement of many rows', async () => {
    const notesFrom = async (write) => {
      const count = () => karibu.db.value('select count(*)::int from changes where event_id = $1', [event.id]);
      const before = await count();
      await write();
      return (await count()) - before;
    };
    await owner.ok.get(`/days/${day.id}/scan-roster`);
    assert.equal(await notesFrom(() => owner.ok.post(`/guests/${guests[0].id}/checkin`)), 0);
    await karibu.travelBy('1 minute');
    assert.equal(await notesFrom(() => owner.ok.get(`/days/${day.id}/scan-roster`)), 0);
    assert.equal(await notesFrom(() => owner.ok.post(`/days/${party.id}/guests/import`, { guests })), 1);
  });

  it('follows every table of an event, but those that need not be', async () => {
    const unfollowed = await karibu.db.value(`
      select array(
        select relname::text from pg_class c join pg_attribute on attrelid = c.oid and attname = 'event_id'
        where relkind = 'r' and not exists (select from pg_trigger where tgrelid = c.oid and tgname = 'note_update')
        order by 1
      )`);
    assert.deepEqual(unfollowed, [
      'changes',
      'daily_places',
      'digests',
      'gates',
      'idempotency_keys',
      'removed_guests',
      'replaced_cards',
      'send_totals',
      'undigested',
    ]);
  });

  it("says `everything` to a cursor that is missing, someone else's, or older than the notes", async () => {
    const { cursor, ...first } = await owner.ok.get('/changes');
    const access = [{ eventId: event.id, role: 'owner', dayIds: [day.id, party.id] }];
    assert.deepEqual(first, { ...NOTHING, everything: true, access });
    assert.equal((await editor.ok.get(`/changes?since=${cursor}`)).everything, true);
    assert.equal((await owner.ok.get('/changes?since=a.%00')).everything, true);

    await karibu.travelBy('61 minutes');
    await purge(karibu.db);
    assert.equal(await karibu.db.value('select count(*)::int from changes'), 0);
    assert.equal((await owner.ok.get(`/changes?since=${cursor}`)).everything, true);
  });

  it('answers 304 for a list or summary that is as it was, to those who may read it', async () => {
    const lists = ['guests', 'summary', 'contributions', 'door-log'].map((name) => `/days/${day.id}/${name}`);
    for (const path of ['/events', `/events/${event.id}/members`, `/guests/${guests[0].id}`, ...lists]) {
      const { etag } = (await owner.get(path)).headers;
      const again = await owner.get(path, undefined, {
        'if-none-match': `"other", ${etag}`,
        'accept-encoding': 'gzip',
      });
      assert.deepEqual([again.status, again.body, again.headers.etag], [304, '', etag], path);
    }

    const known = { 'if-none-match': (await owner.get(lists[0])).headers.etag };
    assert.equal((await (await karibu.signIn()).get(lists[0], undefined, known)).status, 404);
    const changed = await owner.ok.patch(`/guests/${guests[0].id}`, { notes: 'Aunt' });
    assert.deepEqual(await owner.ok.get(lists[0], undefined, known), [changed, ...guests.slice(1)]);
    assert.deepEqual(await owner.ok.get(`/guests/${changed.id}`), changed);
  });

  it('gives the changed rows alone to a caller who asks for a diff', async () => {
    const read = (etag) =>
      owner.get(`/days/${day.id}/guests`, undefined, { 'a-im': DIFF_ENCODING, 'if-none-match': etag });
    const first = await read('"forgotten"');
    assert.deepEqual([first.status, first.body], [200, guests]);

    const changed = await owner.ok.patch(`/guests/${guests[7].id}`, { notes: 'Aunt' });
    const { status, body: diff } = await read(first.headers.etag);
    assert.deepEqual([status, diff.length], [226, 3]);
    assert.deepEqual(JSON.parse(applyDiff(first.bytes.toString(), diff)), guests.with(7, changed));
  });

  it('gives a preview as a diff too, and never as 304', async () => {
    const preview = (headers) =>
      owner.post(`/days/${day.id}/sends/preview`, order('invite', 'not_sent'), { 'a-im': DIFF_ENCODING, ...headers });
    const first = await preview();
    const again = await preview({ 'if-none-match': first.headers.etag });
    assert.deepEqual([again.status, JSON.parse(applyDiff(first.bytes.toString(), again.body))], [226, first.body]);
  });

  it("leaves a page's headers off the answers that need a token, and nowhere else", async () => {
    const rulesOn = async (client, path) => {
      const { headers } = await client.get(path);
      return ['x-content-type-options', 'strict-transport-security', 'content-security-policy'].map(
        (name) => name in headers,
      );
    };
    assert.deepEqual(await rulesOn(owner, '/changes'), [true, true, false]);
    for (const path of [new URL(guests[0].cardUrl).pathname, '/nowhere']) {
      assert.deepEqual(await rulesOn(karibu.stranger, path), [true, true, true]);
    }
  });
});

describe('what has changed, under writers that overlap', needsPostgres, () => {
  it('holds up no writer, and tells of a write that commits after a later one', async (t) => {
    const env = await newPostgresDatabase();
    const [karibu, slow] = [await startInProcess(env), new pg.Client(env.DATABASE_URL)];
    t.after(() => slow.end().then(karibu.stop));
    const owner = await karibu.signIn();
    const { day, guests } = await createWedding(owner, { guests: 2 });
    const poll = await follow(owner);

    await slow.connect();
    await slow.query('begin');
    await slow.query("update guests set notes = 'Slow' where id = $1", [guests[0].id]);
    await owner.ok.patch(`/guests/${guests[1].id}`, { notes: 'Quick' });
    assert.deepEqual([(await poll()).dayIds, await poll()], [[day.id], NOTHING]);
    await slow.query('commit');
    assert.deepEqual([(await poll()).dayIds, await poll()], [[day.id], NOTHING]);
  });
});
