import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';
import { THANKS, usualPlan } from '../rules/planned.js';
import { onBothEngines } from './support/in-process.js';
import { planningAWedding } from './support/planned.js';
import { assertRefused } from './support/refusals.js';
import { ownWords, reasons } from './support/sends.js';

const BALANCE = ownWords('Salio: {balance}');

onBothEngines('the right text to the right guests', (karibu) => {
  let w, guests;
  const change = (index, body) => w.host.patch(`/guests/${guests[index].id}`, body);
  const give = (index, kind, amount, more) =>
    w.host.ok.post(`/days/${w.day.id}/contributions`, { guestId: guests[index].id, kind, amount, ...more });
  const found = async (...order) =>
    (await w.preview('reminder', ...order)).guestIds.map((id) => guests.findIndex((guest) => guest.id === id));
  beforeEach(async () => {
    const list = [3, 2, 2, 1].map((partySize, n) => ({ name: `Guest ${n}`, phone: `071300000${n}`, partySize }));
    ({ guests } = w = await planningAWedding(karibu, { guests: list }));
  });
  afterEach(() => karibu.gateway.comeBack());

  it('counts answers in cards and in people, and lets each answer clear the other', async () => {
    await change(0, { coming: true, comingCount: 2 });
    await change(1, { coming: true });
    const { comingAt, comingCount } = (await change(1, { notComing: true })).body;
    await w.host.ok.post(`/guests/${guests[3].id}/checkin`);
    const { coming, peopleComing, peopleNotComing, noAnswer, peopleNoAnswer, peopleExpected } = await w.get('summary');
    assert.deepEqual(
      [comingAt, comingCount, coming, peopleComing, peopleNotComing, noAnswer, peopleNoAnswer, peopleExpected],
      [null, null, 1, 2, 2, 1, 2, 5],
    );
    assert.deepEqual([await found('no_answer'), await found('expected', ownWords('Hi'))], [[2], [0, 2, 3]]);

    assert.equal((await change(0, { name: 'Asha' })).body.comingCount, 2);
    assert.equal((await change(0, { partySize: 1 })).body.comingCount, 1);
    assert.equal((await change(0, { coming: false })).body.comingAt, null);
  });

  it('refuses an answer that cannot be, and then changes nothing', async () => {
    for (const body of [
      { coming: true, comingCount: 4 },
      { coming: true, comingCount: 0 },
      { coming: true, notComing: true },
      { coming: false, comingCount: 1 },
    ]) {
      await assertRefused(change(0, { ...body, name: 'Changed' }), 422, 'invalid');
    }
    assert.deepEqual([(await w.guest(0)).name, (await w.guest(0)).comingAt], ['Guest 0', null]);
  });

  it("lets a host stop texts and undo that, but not undo a guest's own stop", async () => {
    assert.equal((await change(0, { optedOut: true })).body.optedOutByHost, true);
    await w.onCard(1, 'stop');
    assert.equal((await change(1, { optedOut: true })).body.optedOutByHost, false);
    assert.deepEqual(await found('all'), [2, 3]);
    await assertRefused(change(1, { optedOut: false }), 403, 'forbidden');
    await change(0, { optedOut: false });
    await w.host.ok.post(`/days/${w.day.id}/reached`, { guestIds: [guests[2].id], optOut: [guests[2].id] });
    assert.deepEqual(await found('all'), [0, 3]);
  });

  it('reminds those who owe of their own balance', async () => {
    const pledge = await give(0, 'pledge', 100_000);
    await give(0, 'cash', 65_000, { pledgeId: pledge.id });
    await give(1, 'pledge', 50, { currency: 'USD' });
    await give(2, 'cash', 10_000);
    assert.deepEqual([await found('owing'), (await w.get('audiences')).reminder.owing], [[0], 1]);
    assert.deepEqual(reasons(await w.remind('all', BALANCE)), Array(3).fill('owes_nothing'));
    assert.match(w.texts()[0], /^Salio: TZS 35,000\n/);
  });

  it('judges an audience again when a message leaves, and closes the failure of one who no longer fits', async () => {
    const pledges = [await give(0, 'pledge', 100_000), await give(3, 'pledge', 100_000)];
    await karibu.gateway.goDown();
    const sends = [
      await w.queue('reminder', 'owing', BALANCE),
      await w.queue('reminder', 'no_answer', { templateId: 'ask' }),
      await w.queue('reminder', 'not_arrived'),
    ];
    await give(0, 'cash', 100_000, { pledgeId: pledges[0].id });
    await give(3, 'cash', 1_000, { pledgeId: pledges[1].id });
    await change(0, { coming: true });
    await change(1, { notComing: true });
    await w.host.ok.post(`/guests/${guests[2].id}/checkin`);
    await karibu.gateway.comeBack();

    const ends = [];
    for (const send of sends)
      ends.push((await w.settled(send)).guests.map(({ status, closedBy }) => closedBy ?? status));
    assert.deepEqual(ends, [
      ['no_longer_fits', 'delivered'],
      ['no_longer_fits', 'not_coming', 'checked_in', 'delivered'],
      ['delivered', 'not_coming', 'checked_in', 'delivered'],
    ]);
    assert.deepEqual([await w.failures(), /99,000/.test(w.texts()[0])], [[], true]);
  });

  it('has the usual plan ask, then say tomorrow, then today', async () => {
    const sends = usualPlan({ ...w.day, timeZone: w.event.timeZone }, '2027-05-01');
    await change(0, { coming: true });
    const firsts = [];
    for (const send of await w.host.ok.post(`/days/${w.day.id}/plan`, { sends })) {
      w.mendNetwork();
      await w.reach(send.dueAt);
      firsts.push([(await w.settled(send)).total, /Are you coming|tomorrow|today/.exec(w.texts()[0])[0]]);
    }
    assert.deepEqual(firsts, [
      [3, 'Are you coming'],
      [4, 'tomorrow'],
      [4, 'today'],
    ]);
  });

  it('sends thanks only from the start on, and has planned ones follow the day', async () => {
    const thanks = { templateId: 'thanks' };
    await assertRefused(w.trySend('reminder', 'all', thanks), 422, 'not_started');
    await assertRefused(w.tryPlan({ daysBefore: 1, time: '10:00' }, thanks), 422, 'not_started');
    const [following, fixed] = [
      await w.plan(THANKS.when, thanks),
      await w.plan({ at: '2027-06-13T07:00:00Z' }, thanks),
    ];
    await change(1, { notComing: true });
    for (const startsAt of ['2027-07-03T13:00:00Z', w.day.startsAt]) await w.moveTo(startsAt);
    assert.equal((await w.read(fixed)).state, 'planned');
    await w.moveTo('2027-07-03T13:00:00Z');
    await w.reach(fixed.dueAt);
    assert.deepEqual(await w.stateOf(fixed), ['missed', 'not_started']);

    await w.reach('2027-07-04T07:00:00Z');
    assert.deepEqual(reasons(await w.settled(following)), ['not_coming']);
    await w.remind([guests[1]], { ...thanks, text: 'Asante, {name}' });
    assert.deepEqual([w.texts().filter((text) => /\d{6}|http/.test(text)), w.texts()[3]], [[], 'Asante, Guest 1']);
  });

  it('misses a reminder that a move leaves due after the start, until it is moved back', async () => {
    const planned = await w.plan({ daysBefore: 0, time: '08:00' });
    await w.moveTo('2027-06-12T04:00:00Z');
    assert.deepEqual(await w.stateOf(planned), ['missed', 'day_moved']);
    await w.moveTo('2027-06-13T04:00:00Z');
    assert.deepEqual(await w.stateOf(planned), ['missed', 'day_moved']);
    await w.moveTo(w.day.startsAt);
    assert.deepEqual(await w.stateOf(planned), ['planned', null]);
  });

  it('never has more than 20 planned, when a move brings back missed ones', async () => {
    for (let daysBefore = 10; daysBefore < 30; daysBefore += 1) await w.plan({ daysBefore, time: '10:00' });
    await w.moveTo('2027-05-05T13:00:00Z');
    for (let minute = 10; minute < 28; minute += 1) await w.plan({ daysBefore: 1, time: `10:${minute}` });
    await w.moveTo(w.day.startsAt);
    const states = (await w.get('planned')).map(({ state }) => state);
    assert.deepEqual([states.filter((state) => state === 'planned').length, states.length], [20, 38]);
  });

  it('warns of the night, and tells a send that nobody needed from one that somebody missed', async () => {
    const when = { daysBefore: 1, time: '03:00' };
    assert.deepEqual(
      [(await w.preview('reminder', 'all', { when })).atNight, (await w.preview('reminder', 'all')).atNight],
      [true, false],
    );
    const needless = await w.queue('reminder', 'arrived', { when });
    const stranger = await w.host.ok.post(`/days/${w.day.id}/guests`, { name: 'Late', phone: '0713999001' });
    const needed = await w.queue('reminder', [stranger], { when });
    assert.ok((await w.get('planned/forecasts')).every(({ atNight }) => atNight));
    await w.reach(needless.dueAt);
    assert.deepEqual([(await w.read(needless)).missedFor, (await w.read(needed)).missedFor], [null, 'not_invited']);
  });

  it("reads an event's contact number as typed, and names it in the invitation", async () => {
    const set = (contactPhone) => w.host.patch(`/events/${w.event.id}`, { contactPhone });
    assert.equal((await assertRefused(set('0754'), 422, 'invalid')).field, 'contactPhone');
    assert.equal((await set('0754 000 001')).body.contactPhone, '+255754000001');
    const { body } = await w.host.ok.post(`/guests/${guests[0].id}/text`, { templateId: 'invite' });
    assert.match(body, /Questions: \+255754000001\. Door code/);
    assert.equal((await set('')).body.contactPhone, null);
  });

  it('moves the place of a reminder that waits past midnight, so that no phone gets four on one date', async () => {
    await karibu.travelTo('2027-06-11T20:50:00Z');
    await karibu.gateway.goDown();
    const sends = [];
    for (let count = 0; count < 3; count += 1) sends.push(await w.queue('reminder', [guests[0]]));
    await karibu.travelTo('2027-06-11T21:00:10Z');
    await karibu.db.run('update gateway_health set down_since = clock()');
    for (let count = 0; count < 2; count += 1)
      sends.push(await w.queue('reminder', [guests[0]], ownWords(`News ${count}`)));
    await karibu.gateway.comeBack();
    const failures = [];
    for (const send of sends) failures.push((await w.settled(send)).guests[0].failure);
    assert.deepEqual(failures, [null, 'reminder_limit', 'reminder_limit', null, null]);
    assert.deepEqual([/today/.test(w.texts()[0]), (await w.guest(0)).remindersToday], [true, 3]);
    assert.deepEqual(
      await w.failures(),
      [
        [sends[1].id, [[0, 'failed']]],
        [sends[2].id, [[0, 'failed']]],
      ].reverse(),
    );
  });
});
