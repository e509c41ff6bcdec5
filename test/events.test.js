import assert from 'node:assert/strict';
import { it } from 'node:test';
import { purge } from '../server/purge.js';
import { fullWedding } from './support/cast.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { createWedding, order } from './support/wedding.js';

onBothEngines('events and days', (karibu) => {
  it('starts an event with one wedding day, Tanzanian defaults and no counts', async () => {
    const owner = await karibu.signIn();
    const event = await owner.ok.post('/events', { title: ' Neema \n Baraka ', hostNames: 'Neema and Baraka' });
    const { title, role, timeZone, country, currency, language } = event;
    assert.deepEqual(
      [title, role, timeZone, country, currency, language],
      ['Neema Baraka', 'owner', 'Africa/Dar_es_Salaam', 'TZ', 'TZS', 'en'],
    );
    const days = await owner.ok.get(`/events/${event.id}/days`);
    assert.deepEqual(
      days.map(({ type, label }) => [type, label]),
      [['wedding', 'Wedding']],
    );
    const { contributions, lacking, ...counts } = await owner.ok.get(`/days/${days[0].id}/summary`);
    assert.deepEqual(new Set(Object.values({ ...counts, ...lacking })), new Set([0]));
    assert.deepEqual(contributions, {
      currency: 'TZS',
      total: '0',
      received: '0',
      money: '0',
      items: '0',
      pledged: '0',
    });
  });

  it('changes only the fields given, and a default label follows the type', async () => {
    const owner = await karibu.signIn();
    const { event, day } = await createWedding(owner, { event: { language: 'sw' } });
    assert.deepEqual(await owner.ok.patch(`/events/${event.id}`, { title: 'Harusi' }), { ...event, title: 'Harusi' });
    const changed = await owner.ok.patch(`/days/${day.id}`, { type: 'send_off' });
    assert.deepEqual(changed, { ...day, type: 'send_off', label: 'Send-off' });
    await owner.ok.patch(`/days/${day.id}`, { label: 'Kwaheri', startsAt: null });
    const { label, startsAt } = await owner.ok.patch(`/days/${day.id}`, { type: 'other' });
    assert.deepEqual([label, startsAt], ['Kwaheri', null]);
    await assertRefused(owner.patch(`/days/${day.id}`, { cardMessage: 'x'.repeat(301) }), 422, 'invalid', /300/);
    await assertRefused(owner.patch(`/events/${event.id}`, { timeZone: 'EAT' }), 422, 'invalid', /time zone/);
  });

  it('lists each event with its own dated days, earliest first', async () => {
    const owner = await karibu.signIn();
    const { event, day } = await createWedding(owner);
    const startsAt = new Date(Date.parse(day.startsAt) - 86_400_000).toISOString();
    await owner.ok.post(`/events/${event.id}/days`, { type: 'send_off', startsAt });
    await owner.ok.post(`/events/${event.id}/days`, { type: 'other' });
    const undated = await createWedding(owner, { day: { startsAt: null } });
    const dates = new Map((await owner.ok.get('/events')).map(({ id, dates }) => [id, dates]));
    assert.deepEqual(dates.get(event.id), [
      { type: 'send_off', label: 'Send-off', startsAt },
      { type: 'wedding', label: 'Wedding', startsAt: day.startsAt },
    ]);
    assert.deepEqual(dates.get(undated.event.id), []);
  });

  it('holds an event to 20 days, even when they are added at once', async () => {
    const owner = await karibu.signIn();
    const { event } = await createWedding(owner);
    const add = () => owner.post(`/events/${event.id}/days`, { type: 'other' });
    await Promise.all(Array.from({ length: 25 }, add));
    const days = await owner.ok.get(`/events/${event.id}/days`);
    assert.deepEqual(
      days.map((day) => day.order),
      [...Array(20).keys()],
    );
    await assertRefused(add(), 422, 'limit_reached', /20 days/);
  });

  it('deletes only an empty day that is not the last, and takes it from its scanners', async () => {
    const { owner, event, day, emptyDay, scanner } = await fullWedding(karibu);
    await owner.ok.patch(`/events/${event.id}/members/${scanner.member.id}`, { dayIds: [day.id, emptyDay.id] });
    await assertRefused(owner.delete(`/days/${day.id}`), 422, 'day_not_empty');
    await owner.ok.delete(`/days/${emptyDay.id}`);
    const team = await owner.ok.get(`/events/${event.id}/members`);
    assert.deepEqual(team.find(({ role }) => role === 'scanner').dayIds, [day.id]);
    await assertRefused(owner.delete(`/days/${(await createWedding(owner)).day.id}`), 422, 'last_day');
  });

  it('gives a scanner the title, and their own days without venue or message', async () => {
    const { scanner, event, day } = await fullWedding(karibu);
    assert.deepEqual(await scanner.ok.get('/events'), [{ id: event.id, title: event.title, role: 'scanner' }]);
    const { id, eventId, type, label, startsAt } = day;
    assert.deepEqual(await scanner.ok.get(`/events/${event.id}/days`), [
      { id, eventId, type, label, startsAt, order: 0 },
    ]);
  });

  it('hides a deleted event from everyone, and restores it whole', async () => {
    const { owner, editor, scanner, event, day, guests, cardImageKey } = await fullWedding(karibu);
    const doorLog = await owner.ok.get(`/days/${day.id}/door-log`);
    await owner.ok.delete(`/events/${event.id}`);

    for (const client of [owner, editor, scanner]) assert.deepEqual(await client.ok.get('/events'), []);
    for (const refused of [
      owner.post(`/days/${day.id}/messages`, order('reminder', 'all')),
      owner.patch(`/events/${event.id}`, { title: 'x' }),
      editor.post(`/events/${event.id}/restore`),
      scanner.get(`/days/${day.id}/scan-roster`),
      karibu.stranger.get(new URL(guests[0].cardUrl).pathname),
      karibu.stranger.get(`/media/${cardImageKey}`),
    ]) {
      await assertRefused(refused, 404, 'not_found');
    }
    assert.deepEqual(await editor.ok.get('/events?deleted=true'), []);
    assert.deepEqual(
      (await owner.ok.get('/events?deleted=true')).map(({ id }) => id),
      [event.id],
    );

    await karibu.travelBy('29 days');
    await purge(karibu.db);
    assert.equal((await owner.ok.post(`/events/${event.id}/restore`)).deletedAt, null);
    assert.deepEqual(await editor.ok.get(`/days/${day.id}/door-log`), doorLog);
  });

  it('gives an account 200 events at most, whether they are made, restored or handed to it', async () => {
    const [collector, giver] = [await karibu.signIn(), await karibu.signIn()];
    const create = () => collector.post('/events', { title: 'Harusi', hostNames: 'Neema' });
    const { body: deleted } = await create();
    await collector.ok.delete(`/events/${deleted.id}`);
    await karibu.db.run(
      `insert into events (id, title, host_names, time_zone, country, currency, language, owner_id, creator_mark)
       select 'copy' || n, title, host_names, time_zone, country, currency, language, owner_id, creator_mark
       from events, generate_series(1, 198) n where id = $1`,
      [deleted.id],
    );
    const answers = await Promise.all(Array.from({ length: 5 }, create));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 422, 422, 422]);
    await assertRefused(collector.post(`/events/${deleted.id}/restore`), 422, 'limit_reached', /200 events/);

    const { event: gift } = await createWedding(giver);
    const member = await giver.ok.post(`/events/${gift.id}/members`, { phone: collector.user.phone, role: 'editor' });
    await collector.ok.post(`/members/${member.id}/accept`);
    const handOver = () => giver.patch(`/events/${gift.id}/members/${member.id}`, { role: 'owner' });
    await assertRefused(handOver(), 422, 'limit_reached');
    await collector.ok.delete(`/events/${answers.find(({ status }) => status === 200).body.id}`);
    assert.equal((await handOver()).status, 200);
  });

  it('purges every row of an event 30 days after its deletion', async () => {
    const { owner, event } = await fullWedding(karibu);
    await owner.ok.patch('/me', { lastEventId: event.id });
    await owner.ok.delete(`/events/${event.id}`);
    await karibu.travelBy('30 days 1 minute');
    await assertRefused(owner.post(`/events/${event.id}/restore`), 404, 'not_found');
    await purge(karibu.db);

    const tables = await karibu.db.rows("select tablename from pg_tables where schemaname = 'public'");
    for (const { tablename } of tables) {
      const left = await karibu.db.rows(`select from ${tablename} t where strpos(t::text, $1) > 0`, [event.id]);
      assert.deepEqual(left, [], tablename);
    }
  });
});
