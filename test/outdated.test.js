import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { onBothEngines } from './support/in-process.js';
import { planningAWedding } from './support/planned.js';
import { assertRefused } from './support/refusals.js';
import { ownWords, reasons } from './support/sends.js';

const UPDATE = { templateId: 'update' };
const MORNING = '2027-05-02T05:00:00.000Z';

onBothEngines('who knows what', (karibu) => {
  let w, guests;
  const start = async (options) => ({ guests } = w = await planningAWedding(karibu, options));
  const changeDay = (changes) => w.host.ok.patch(`/days/${w.day.id}`, changes);
  const changeGuest = (index, changes) => w.host.ok.patch(`/guests/${guests[index].id}`, changes);
  const lacks = async () => (await w.get('guests')).map(({ outdated }) => outdated.join());
  const rows = async () => (await w.get('failures')).flatMap((group) => group.guests);
  const remedies = async () => (await rows()).map(({ trouble, remedy, blockedBy }) => [trouble, remedy ?? blockedBy]);
  const told = (body) => w.host.ok.post(`/days/${w.day.id}/told`, body);
  beforeEach(() => start({ guests: 4 }));
  afterEach(() => karibu.gateway.comeBack());

  it('tells some of a new venue now and those at the limit in the morning, and lists the one who cannot be texted', async () => {
    for (let count = 0; count < 3; count += 1) await w.remind(guests.slice(0, 2));
    await w.onCard(3, 'stop');
    await changeDay({ venue: 'Mlimani Hall' });
    const { outdated, notReached, openOutdated, lacking } = await w.get('summary');
    assert.deepEqual([outdated, notReached, openOutdated, lacking.venue, lacking.date], [4, 4, 4, 4, 0]);
    assert.deepEqual(
      (await remedies()).map(([, remedy]) => remedy),
      ['reminder_limit', 'reminder_limit', 'update', 'opted_out'],
    );

    w.mendNetwork();
    const { guestIds, skipped, morningAt } = await w.preview('reminder', 'outdated', UPDATE);
    const inTheMorning = skipped.filter(({ reason }) => reason === 'reminder_limit').map(({ guestId }) => guestId);
    const now = await w.remind('outdated', { ...UPDATE, guestIds, skipped, inTheMorning });
    assert.deepEqual([morningAt, now.total, await lacks()], [MORNING, 1, ['venue', 'venue', '', 'venue']]);

    await w.onCard(1, 'opened');
    await w.reach(MORNING);
    const morning = await w.settled({ id: now.morningSendId });
    assert.deepEqual([morning.total, await lacks()], [1, ['', '', '', 'venue']]);
    assert.equal(w.texts().filter((text) => /^Change of plan.*Mlimani/.test(text)).length, 2);
    await w.host.ok.post(`/days/${w.day.id}/reached`, { guestIds: [guests[3].id] });
    assert.deepEqual(await rows(), []);
  });

  it('does not tell a guest in the morning who has been told since midnight', async () => {
    for (let count = 0; count < 3; count += 1) await w.remind(guests.slice(0, 2));
    await changeDay({ venue: 'Mlimani Hall' });
    const [guestIds, inTheMorning] = [guests.slice(2), guests.slice(0, 2)].map((some) => some.map(({ id }) => id));
    const { morningSendId } = await w.remind('all', { ...UPDATE, guestIds, inTheMorning });
    await karibu.travelTo('2027-05-02T03:30:00Z');
    await w.remind([guests[0]], UPDATE);
    await w.reach(MORNING);
    assert.deepEqual(
      (await w.settled({ id: morningSendId })).guests.map(({ guestId }) => guestId),
      [guests[1].id],
    );
  });

  it('has the next reminder carry the news when the one that did is cancelled', async () => {
    await changeDay({ venue: 'Mlimani Hall' });
    await karibu.gateway.goDown();
    await w.queue('reminder', 'no_answer', { templateId: 'ask', guestIds: [guests[0].id] });
    const reminder = await w.queue('reminder', [guests[0]]);
    await changeGuest(0, { coming: true });
    await karibu.gateway.comeBack();
    await w.settled(reminder);
    assert.match(w.texts().join(), /^Change of plan[^,]*,[^,]*,[^,]*$/);
  });

  it('waits an hour for a report from when the text left, for news in any words and to anyone', async () => {
    await changeGuest(0, { notComing: true });
    await changeDay({ date: '2027-06-19' });
    await karibu.gateway.goDown();
    const sends = [
      await w.queue('reminder', [guests[0]]),
      await w.queue('reminder', 'outdated', ownWords('Now on the 19th')),
    ];
    await karibu.travelBy('2 hours');
    await karibu.db.run('update gateway_health set down_since = clock()');
    w.failFor(guests.slice(0, 2), RESULTS.sent);
    await karibu.gateway.comeBack();
    for (const send of sends) await w.settled(send);
    assert.deepEqual(await rows(), []);

    w.mendNetwork();
    await w.remind('all', ownWords('Bring a hat'));
    await karibu.travelBy('61 minutes');
    assert.deepEqual(await w.failures(), [
      [sends[1].id, [[1, 'no_report']]],
      [sends[0].id, [[0, 'no_report']]],
    ]);
  });

  it('does not resend an invitation to one who says that they cannot come while it waits', async () => {
    await start({ guests: 1, isInvited: false });
    w.failFor(guests);
    const invitation = await w.invite();
    w.mendNetwork();
    await karibu.gateway.goDown();
    await w.tryResend(invitation);
    await changeGuest(0, { notComing: true });
    await karibu.gateway.comeBack();
    assert.deepEqual([(await w.settled(invitation)).guests[0].closedBy, w.texts()], ['not_coming', []]);
  });

  it('only plans it when all are at the limit, once for two taps, and not for after the start', async () => {
    for (let count = 0; count < 3; count += 1) await w.remind('all');
    await changeDay({ venue: 'Mlimani Hall' });
    const order = { ...UPDATE, guestIds: [], inTheMorning: guests.map(({ id }) => id) };
    const [first, second] = [
      await w.queue('reminder', 'outdated', order),
      await w.queue('reminder', 'outdated', order),
    ];
    assert.deepEqual(
      [first.state, first.dueAt, first.morningSendId, second.id],
      ['planned', MORNING, first.id, first.id],
    );

    await changeDay({ startsAt: '2027-05-01T15:00:00Z' });
    assert.equal((await w.preview('reminder', 'outdated', UPDATE)).morningAt, null);
    await assertRefused(w.trySend('reminder', 'outdated', order), 422, 'too_late');
  });

  it('has a planned reminder carry the news, also to one who cannot come and lacks the date', async () => {
    const planned = await w.plan({ at: MORNING });
    await changeGuest(0, { notComing: true });
    await changeGuest(1, { coming: true });
    await changeDay({ venue: 'Mlimani Hall' });
    assert.deepEqual(await lacks(), ['', 'venue', 'venue', 'venue']);
    await changeDay({ date: '2027-06-19' });
    await w.onCard(3, 'opened');
    await w.reach(MORNING);
    await w.settled(planned);
    assert.deepEqual(
      w.texts().map((text) => text.split(':')[0]),
      [...Array(3).fill('Change of plan'), 'Reminder'],
    );
    assert.deepEqual([await lacks(), (await w.get('summary')).coming], [['', '', '', ''], 1]);
  });

  it('says "Change of plan" once, to a guest with two reminders waiting', async () => {
    await karibu.gateway.goDown();
    const sends = [await w.queue('reminder', [guests[0]]), await w.queue('reminder', [guests[0]])];
    await changeDay({ venue: 'Mlimani Hall' });
    assert.equal((await lacks())[0], '');
    await karibu.gateway.comeBack();
    for (const send of sends) await w.settled(send);
    assert.deepEqual(
      w.texts().map((text) => text.split(':')[0]),
      ['Change of plan', 'Reminder'],
    );
  });

  it('warns before own words with an old date are resent or reused, and lists their guests afterwards', async () => {
    await start({ guests: 3, isInvited: false });
    const words = ownWords('Karibu, 12 June at {venue}');
    w.failFor([guests[0]]);
    const invitation = await w.invite(guests.slice(0, 1), words);
    await changeDay({ date: '2027-06-19', venue: 'Mlimani Hall' });
    w.mendNetwork();
    assert.deepEqual((await w.previewResend(invitation)).staleDetails, ['date']);
    await w.resend(invitation);
    await w.invite([guests[1]], words);
    await w.invite([guests[2]], ownWords('Karibu, 19 June'));
    assert.deepEqual(await lacks(), ['date', 'date', '']);
    await w.remind('outdated', ownWords('It is now on 19 June'));
    assert.deepEqual(await lacks(), ['', '', '']);
  });

  it('tells a guest whose party has grown how many the card admits', async () => {
    await changeGuest(0, { partySize: 7 });
    assert.deepEqual(await lacks(), ['partySize', '', '', '']);
    await w.remind('outdated', UPDATE);
    assert.match(w.texts().join(), /^Change of plan: .* Admits 7\. Door code \d+ \S+$/);
    // The first may yet turn out not to have arrived, so the next says it again.
    await changeDay({ venue: 'Mlimani Hall' });
    await w.remind('outdated', UPDATE);
    assert.deepEqual(
      w.texts().map((text) => text.includes('Admits')),
      [true, true, false, false, false],
    );
    assert.deepEqual(await rows(), []);
  });

  it('clears a corrected spelling in one call, which closes no failure', async () => {
    w.failFor([guests[0]]);
    const reminder = await w.remind([guests[0]]);
    await changeDay({ venue: 'MSASANI beach-hall' });
    assert.deepEqual(await told(), { told: 0 });
    await changeDay({ venue: 'Msasani Beech Hall' });
    await assertRefused(w.host.post(`/days/${w.day.id}/told`, { guestIds: 'all' }), 422, 'invalid');
    assert.deepEqual([await told({ guestIds: [guests[1].id] }), await told({})], [{ told: 1 }, { told: 3 }]);
    assert.deepEqual(await w.failures(), [[reminder.id, [[0, 'failed']]]]);
  });

  it('takes back what a mark told, and follows the clocks when the zone changes', async () => {
    await w.host.ok.patch(`/events/${w.event.id}`, { timeZone: 'Africa/Kigali' });
    assert.deepEqual((await w.host.ok.post(`/guests/${guests[0].id}/reached`)).outdated, []);
    assert.deepEqual((await w.host.ok.delete(`/guests/${guests[0].id}/reached`)).outdated, ['time']);
    await changeDay({ startsAt: null });
    await w.remind([guests[0]], UPDATE);
    assert.match(w.texts()[0], /date to be announced/);
  });

  it('lists a failed change of plan once, until its guest opens the card again', async () => {
    await w.onCard(0, 'opened');
    await changeDay({ venue: 'Mlimani Hall' });
    w.failFor([guests[0]]);
    const change = await w.remind('all', UPDATE);
    assert.deepEqual([await w.failures(), (await w.read(change)).outdated], [[[change.id, [[0, 'failed']]]], 1]);
    await w.onCard(0, 'opened');
    assert.deepEqual([(await w.read(change)).guests[0].closedBy, await rows()], ['reached', []]);
  });

  it('keeps a change of plan with no report listed until the same is delivered', async () => {
    await changeDay({ venue: 'Mlimani Hall' });
    w.failFor([guests[0]], RESULTS.sent);
    const change = await w.remind('all', UPDATE);
    await karibu.travelBy('1 day');
    w.mendNetwork();
    await w.remind([guests[0]], ownWords('Bring a hat'));
    w.failFor([guests[0]]);
    await w.remind([guests[0]]);
    assert.deepEqual((await w.failures()).at(-1), [change.id, [[0, 'no_report']]]);
    w.mendNetwork();
    await w.remind([guests[0]]);
    assert.deepEqual(await rows(), []);
  });

  it('keeps the first text as the sample, and says how many of a send are outdated', async () => {
    w.failFor([guests[0]]);
    const reminder = await w.remind('all');
    await changeDay({ date: '2027-06-19' });
    w.mendNetwork();
    await w.resend(reminder);
    const { sample, outdated } = await w.read(reminder);
    assert.deepEqual([/12 Jun/.test(sample), outdated], [true, 3]);
  });

  it('closes a failure when its guest cannot come or the day is over, but not one of thanks', async () => {
    w.failFor(guests);
    const [reminder, bus] = [await w.remind(guests.slice(0, 2)), await w.remind([guests[0]], ownWords('Bus at 12'))];
    await changeGuest(0, { notComing: true });
    const closings = async (send) => (await w.read(send)).guests.map(({ closedBy }) => closedBy);
    assert.deepEqual([await closings(reminder), await closings(bus)], [['not_coming', null], [null]]);

    await karibu.travelTo('2027-06-12T20:00:00Z');
    const thanks = await w.remind([guests[2]], { templateId: 'thanks' });
    await karibu.travelTo('2027-06-13T03:00:01Z');
    assert.deepEqual([await closings(reminder), await closings(bus)], [['not_coming', 'day_over'], ['day_over']]);
    assert.deepEqual(await w.failures(), [[thanks.id, [[2, 'failed']]]]);
  });

  it('finds under `failed` only failures that are open', async () => {
    w.failFor(guests.slice(0, 3));
    await w.remind('all');
    await w.host.ok.post(`/guests/${guests[0].id}/reached`);
    await w.host.ok.post(`/guests/${guests[1].id}/checkin`);
    assert.deepEqual((await w.preview('reminder', 'failed')).guestIds, [guests[2].id]);
  });

  it('resends only to those who were confirmed, and keeps a doubt that the host was not shown', async () => {
    w.failFor(guests);
    w.failFor([guests[1]], RESULTS.unknown);
    const reminder = await w.remind('all');
    const guestIds = guests.slice(0, 2).map(({ id }) => id);
    const answer = await w.host.ok.post(`/sends/${reminder.id}/resend`, { guestIds, acceptsDoubt: false });
    assert.deepEqual([answer.queued, reasons(answer)], [1, ['may_have_arrived']]);
    await w.settled(reminder);
  });

  it('writes a text to share with one guest, with their own card', async () => {
    const { body } = await w.host.ok.post(`/guests/${guests[1].id}/text`, ownWords('Bus at 12, {name}'));
    assert.equal(body, `Bus at 12, ${guests[1].name}\nDoor code ${guests[1].doorCode} ${guests[1].cardUrl}`);
  });

  it('lists a guest with no phone until they are reached, and keeps their card when they get one', async () => {
    const add = (phone) => w.host.post(`/days/${w.day.id}/guests`, { name: 'Mzee Kimaro', phone });
    for (const phone of ['', undefined]) await assertRefused(add(phone), 422, 'invalid');
    const [elder, other] = [(await add(null)).body, (await add(null)).body];
    const { noPhone, toInvite, notSent } = await w.get('summary');
    assert.deepEqual([noPhone, toInvite, notSent], [2, 0, 2]);
    assert.deepEqual(await remedies(), Array(2).fill(['no_phone', 'no_phone']));
    await assertRefused(w.trySend('invite', 'not_sent'), 422, 'no_phone');
    await assertRefused(w.host.patch(`/guests/${elder.id}`, { optedOut: true }), 422, 'invalid');

    await w.host.ok.post(`/guests/${other.id}/reached`);
    const given = await w.host.ok.patch(`/guests/${elder.id}`, { phone: '0713999001' });
    assert.deepEqual([given.qrToken, await rows()], [elder.qrToken, []]);
    assert.notEqual((await w.host.ok.patch(`/guests/${elder.id}`, { phone: null })).qrToken, elder.qrToken);
  });
});
