import assert from 'node:assert/strict';
import { it } from 'node:test';
import { LATECOMERS } from '../rules/planned.js';
import { LIVE, onBothEngines } from './support/in-process.js';
import { EVENING_BEFORE, planningAWedding, THAT_EVENING } from './support/planned.js';
import { ownWords, reasons } from './support/sends.js';
import { addMember } from './support/wedding.js';

const [PLANNED, QUEUED] = ['planned', 'queued'].map((state) => [state, null]);
const missed = (reason) => ['missed', reason];

onBothEngines(
  'a planned reminder',
  (karibu) => {
    async function planOne(options) {
      const at = await planningAWedding(karibu, options);
      return { at, send: await at.plan() };
    }

    it('fires at the new time only, and names it, when the day moves a month later or two hours earlier', async () => {
      const { at, send } = await planOne();
      const latecomers = await at.plan(LATECOMERS.when);
      await at.moveTo('2027-07-12T13:00:00Z');
      await at.reach(THAT_EVENING);
      assert.deepEqual(await at.stateOf(send), PLANNED);

      await at.moveTo('2027-07-12T11:00:00Z');
      await at.reach('2027-07-11T15:00:00Z');
      assert.deepEqual([await at.stateOf(send), await at.stateOf(latecomers)], [QUEUED, PLANNED]);
      await at.reach('2027-07-12T11:30:00Z');
      assert.deepEqual(await at.stateOf(latecomers), QUEUED);
      assert.deepEqual(
        at.texts().map((text) => text.includes('Mon 12 Jul at 14:00')),
        Array(6).fill(true),
      );
    });

    it("follows the event's time zone, while one for an instant stays where it is", async () => {
      const { at, send } = await planOne();
      const fixed = await at.plan({ at: THAT_EVENING });
      await at.host.ok.patch(`/events/${at.event.id}`, { timeZone: 'Europe/London' });
      await at.moveTo('2027-06-19T13:00:00Z');
      assert.deepEqual(
        [(await at.read(send)).dueAt, (await at.read(fixed)).dueAt],
        ['2027-06-18T17:00:00.000Z', THAT_EVENING],
      );
    });

    it("goes at 18:00 by the venue's clock on a day when clocks change", async () => {
      const [event, day] = [{ timeZone: 'Europe/London' }, { startsAt: '2027-11-01T13:00:00Z' }];
      const { at, send } = await planOne({ event, day, now: '2027-10-01T06:00:00Z' });
      await at.reach('2027-10-31T17:59:00Z');
      assert.deepEqual(await at.stateOf(send), PLANNED);
      await at.reach('2027-10-31T18:00:00Z');
      assert.deepEqual(await at.stateOf(send), QUEUED);
    });

    for (const [what, startsAt] of [
      ['so that its time has passed', '2027-05-01T13:00:00Z'],
      ['into the past', '2027-04-01T13:00:00Z'],
      ['to no date at all', null],
    ]) {
      it(`is missed and shown when the day is moved ${what}, and planned again by a move back`, async () => {
        const { at, send } = await planOne();
        const dismissed = await at.plan();
        await at.moveTo(startsAt);
        await karibu.timer.look();
        assert.deepEqual([await at.stateOf(send), at.texts()], [missed('day_moved'), []]);
        await at.host.ok.delete(`/sends/${dismissed.id}`);
        assert.deepEqual(
          [...(await at.get('planned')), ...(await at.get('planned/forecasts'))].map((row) => row.id ?? row.sendId),
          [send.id, send.id],
        );

        await at.moveTo(at.day.startsAt);
        assert.deepEqual([await at.stateOf(send), await at.stateOf(dismissed)], [PLANNED, ['cancelled', 'day_moved']]);
      });
    }

    it('is not sent again when the day is moved after it has fired', async () => {
      const { at, send } = await planOne();
      await at.reach(THAT_EVENING);
      await at.settled(send);
      await at.moveTo('2027-06-19T13:00:00Z');
      await at.reach('2027-06-18T15:00:00Z');
      assert.deepEqual([(await at.settled(send)).dueAt, at.texts().length], [THAT_EVENING, 3]);
    });

    it('still goes when the venue is changed just as it comes due', async () => {
      const { at, send } = await planOne();
      await karibu.travelTo('2027-06-11T15:00:01Z');
      await at.host.ok.patch(`/days/${at.day.id}`, { venue: 'Mlimani Hall' });
      await karibu.timer.look();
      assert.deepEqual(await at.stateOf(send), QUEUED);
    });

    for (const [what, when, backAt, state] of [
      ['ten minutes', EVENING_BEFORE, '2027-06-11T15:09:00Z', QUEUED],
      ['over two hours', EVENING_BEFORE, '2027-06-11T17:01:00Z', missed('too_late')],
      ['a day', EVENING_BEFORE, '2027-06-12T15:00:00Z', missed('too_late')],
      ['until the start', { daysBefore: 0, time: '15:30' }, '2027-06-12T13:00:00Z', missed('too_late')],
      ['an hour, after the start', { minutesAfterStart: 0 }, '2027-06-12T14:00:00Z', QUEUED],
    ]) {
      it(`is ${state[0]} when the server was down across its time: ${what}`, async () => {
        const at = await planningAWedding(karibu);
        const send = await at.plan(when);
        await at.reach(backAt);
        await karibu.timer.look();
        assert.deepEqual([await at.stateOf(send), at.texts().length], [state, state === QUEUED ? 3 : 0]);
      });
    }

    it('can be sent by hand once it is missed', async () => {
      const { at, send } = await planOne();
      await at.reach('2027-06-11T19:00:00Z');
      await at.host.ok.post(`/sends/${send.id}/fire`);
      assert.deepEqual([await at.stateOf(send), at.texts().length, await at.get('planned')], [QUEUED, 3, []]);
    });

    it('is not stopped or cancelled by a dismissal from a phone that still shows it as missed', async (t) => {
      const { at, send } = await planOne();
      const [plannedAgain, stillMissed] = [await at.plan(), await at.plan({ daysBefore: 30, time: '10:00' })];
      await at.moveTo('2027-05-01T13:00:00Z');
      await karibu.gateway.goDown();
      t.after(() => karibu.gateway.comeBack());
      await at.host.ok.post(`/sends/${send.id}/fire`);
      await at.moveTo('2027-05-10T13:00:00Z');

      const dismiss = async ({ id }) => (await at.host.ok.delete(`/sends/${id}?only=missed`)).state;
      assert.deepEqual(await Promise.all([send, plannedAgain, stillMissed].map(dismiss)), [
        'queued',
        'planned',
        'cancelled',
      ]);
      await karibu.gateway.comeBack();
      assert.equal((await at.settled(send)).counts.delivered, 3);
    });

    it("speaks the event's language of that moment, unless it was given one", async () => {
      const { at, send } = await planOne();
      const english = await at.plan(EVENING_BEFORE, { language: 'en' });
      const languages = () => Promise.all([send, english].map(async (one) => (await at.read(one)).language));
      await at.host.ok.patch(`/sends/${send.id}`, { filter: 'not_opened' });
      await at.host.ok.patch(`/events/${at.event.id}`, { language: 'sw' });
      assert.deepEqual(await languages(), ['sw', 'en']);

      await at.reach(THAT_EVENING);
      for (const one of [send, english]) await at.settled(one);
      await at.host.ok.patch(`/events/${at.event.id}`, { language: 'en' });
      assert.deepEqual(await languages(), ['sw', 'en']);
      assert.deepEqual(
        at.texts().map((text) => text.split(':')[0]),
        [...Array(3).fill('Kumbusho'), ...Array(3).fill('Reminder')],
      );
    });

    it('finds its guests when it fires, and says who was left out', async () => {
      const { at, send } = await planOne();
      const added = await at.host.ok.post(`/days/${at.day.id}/guests`, { name: 'Zawadi', phone: '0714000001' });
      await at.invite();
      await at.onCard(0, 'stop');
      await at.onCard(1, 'not-coming');
      await karibu.travelTo('2027-06-11T08:00:00Z');
      for (let count = 0; count < 3; count += 1) await at.remind([at.guests[2]]);

      await at.reach(THAT_EVENING);
      const fired = await at.settled(send);
      assert.deepEqual(reasons(fired), ['opted_out', 'not_coming', 'reminder_limit']);
      assert.deepEqual(
        fired.guests.map(({ guestId, status }) => [guestId, status]),
        [[added.id, 'delivered']],
      );
    });

    it('is missed, with why, when nobody is left or its words can no longer be said', async () => {
      const { at, send } = await planOne({ isInvited: false });
      const withVenue = await at.plan(EVENING_BEFORE, ownWords('See you at {venue}'));
      await at.moveTo('2027-06-14T12:00:00Z');
      const afterwards = await at.plan({ at: '2027-06-14T13:00:00Z' });
      await at.moveTo(at.day.startsAt);
      const thanks = await at.plan({ at: '2027-06-14T13:00:00Z' }, ownWords('Asante sana'));
      await at.host.ok.patch(`/days/${at.day.id}`, { venue: '' });
      await at.reach(THAT_EVENING);
      assert.deepEqual(await at.stateOf(send), missed('no_recipients'));
      assert.deepEqual(reasons(await at.read(send)), Array(3).fill('not_invited'));
      assert.deepEqual(await at.stateOf(withVenue), missed('missing_detail'));

      await at.invite();
      at.mendNetwork();
      await at.reach('2027-06-14T13:00:00Z');
      assert.deepEqual([await at.stateOf(afterwards), await at.stateOf(thanks)], [missed('day_over'), QUEUED]);
      assert.deepEqual(at.texts(), Array(3).fill('Asante sana'));
    });

    it('is missed whole when it would pass the budget', async () => {
      const { at, send } = await planOne({ guests: 10 });
      await karibu.travelTo('2027-06-11T08:00:00Z');
      await at.remind('all');
      await at.remind('all');
      await at.reach(THAT_EVENING);
      assert.deepEqual([await at.stateOf(send), at.texts().length], [missed('sms_budget'), 20]);
    });

    it("outlives its author's membership", async () => {
      const at = await planningAWedding(karibu);
      const editor = await addMember(karibu, at.host, { event: at.event, role: 'editor' });
      const [send] = await editor.ok.post(`/days/${at.day.id}/plan`, at.planBody(EVENING_BEFORE));
      await editor.ok.delete('/me');
      await at.reach(THAT_EVENING);
      assert.deepEqual(await at.stateOf(send), QUEUED);
    });

    for (const [what, isSeen] of [
      ['the timer has seen it', true],
      ['the timer has not yet looked', false],
    ]) {
      it(`is missed if it came due while its event was deleted, when ${what}`, async () => {
        const { at, send } = await planOne({ now: '2027-06-01T06:00:00Z' });
        const later = await at.plan(LATECOMERS.when);
        await at.host.ok.delete(`/events/${at.event.id}`);
        await karibu.travelTo('2027-06-11T15:01:00Z');
        if (isSeen) await karibu.timer.look();
        await at.host.ok.post(`/events/${at.event.id}/restore`);
        await karibu.timer.look();
        assert.deepEqual([await at.stateOf(send), await at.stateOf(later)], [missed('event_deleted'), PLANNED]);
        assert.deepEqual(at.texts(), []);
      });
    }

    it('waits 30 minutes for the gateway, where a send by hand waits one, and says that it is waiting', async (t) => {
      const { at, send } = await planOne();
      await karibu.travelTo('2027-06-11T14:59:00Z');
      await karibu.gateway.goDown();
      t.after(() => karibu.gateway.comeBack());
      await at.reach(THAT_EVENING);
      const byHand = await at.queue('reminder', 'all');
      const waiting = () => Promise.all([send, byHand].map(async (one) => (await at.read(one)).waitingForGateway));
      assert.deepEqual(await waiting(), [true, true]);

      await karibu.travelBy('27 minutes');
      await karibu.outlastOutage();
      assert.deepEqual(await waiting(), [true, false]);
      await karibu.travelBy('1 minute');
      await karibu.outlastOutage();
      assert.deepEqual(
        (await at.read(send)).guests.map((guest) => guest.errorCode),
        Array(3).fill('unreachable'),
      );
    });
  },
  { ...LIVE, SMS_DAILY_LIMIT: '25' },
);
