import assert from 'node:assert/strict';
import { it } from 'node:test';
import { LATECOMERS, usualPlan } from '../rules/planned.js';
import { onBothEngines } from './support/in-process.js';
import { EVENING_BEFORE, planningAWedding, THAT_EVENING } from './support/planned.js';
import { assertRefused } from './support/refusals.js';
import { ownWords } from './support/sends.js';
import { order } from './support/wedding.js';

const onTheDayAt = (time) => ({ daysBefore: 0, time });
const THAT_MORNING = '2027-06-12T04:00:00Z';

onBothEngines(
  'planning reminders',
  (karibu) => {
    it('stores an order with its time and no messages, before anyone is invited', async () => {
      const at = await planningAWedding(karibu, { isInvited: false });
      const { state, when, dueAt, queued, guests, byName, queuedAt } = await at.plan();
      assert.deepEqual(
        { state, when, dueAt, queued, guests, byName, queuedAt },
        {
          state: 'planned',
          when: EVENING_BEFORE,
          dueAt: THAT_EVENING,
          queued: 0,
          guests: [],
          byName: 'Neema Host',
          queuedAt: null,
        },
      );
      assert.equal((await at.plan({ minutesAfterStart: 30 })).dueAt, '2027-06-12T13:30:00.000Z');
      assert.equal((await at.plan({ at: '2027-06-01T09:00:00+03:00' })).dueAt, '2027-06-01T06:00:00.000Z');
      assert.deepEqual(
        (await at.get('planned')).map((send) => send.dueAt.slice(5, 10)),
        ['06-01', '06-11', '06-12'],
      );
      assert.deepEqual(await at.get('batches'), []);
    });

    it('refuses a time that has gone, a start that is missing, an invitation, and a twenty-first', async () => {
      const at = await planningAWedding(karibu);
      await assertRefused(at.tryPlan({ daysBefore: 60, time: '10:00' }), 422, 'already_past');
      await assertRefused(at.tryPlan({ daysBefore: 61, time: '10:00' }), 422, 'invalid', /0 to 60/);
      await assertRefused(at.trySend('invite', 'not_sent', { when: EVENING_BEFORE }), 422, 'invalid', /reminder/);
      const asBatch = at.host.post(`/days/${at.day.id}/messages`, order('reminder', 'all', { when: EVENING_BEFORE }));
      await assertRefused(asBatch, 422, 'invalid', /\/sends/);

      const sends = [];
      for (let count = 0; count < 20; count += 1) sends.push(await at.plan());
      await assertRefused(at.tryPlan(EVENING_BEFORE), 422, 'limit_reached');
      await at.host.ok.delete(`/sends/${sends[0].id}`);
      await at.plan();

      await at.moveTo(null);
      await assertRefused(at.tryPlan(EVENING_BEFORE), 422, 'missing_detail');
      await assertRefused(at.tryPlan({ at: THAT_EVENING }, ownWords('At {time}')), 422, 'missing_detail');
      assert.deepEqual(at.texts(), []);
    });

    it('changes only what is given, and fires as it was changed', async () => {
      const at = await planningAWedding(karibu);
      const { id } = await at.plan(EVENING_BEFORE, ownWords('Bus at 14:00', 'sw'));
      const change = (changes) => at.host.patch(`/sends/${id}`, changes);
      const { body } = await change({ text: 'Bus at 12:00', filter: null, guestIds: [at.guests[1].id] });
      assert.deepEqual(
        [body.text, body.language, body.filter, body.guestIds, body.dueAt],
        ['Bus at 12:00', 'sw', null, [at.guests[1].id], THAT_EVENING],
      );
      await assertRefused(change({ when: { at: '2027-01-01T00:00:00Z' } }), 422, 'already_past');
      await assertRefused(change({ guestIds: null }), 422, 'invalid');
      await assertRefused(change({ text: 'Hi {nmae}' }), 422, 'unknown_placeholder');
      await change({ when: onTheDayAt('07:00') });

      await at.reach(THAT_EVENING);
      assert.deepEqual(await at.stateOf({ id }), ['planned', null]);
      await at.reach(THAT_MORNING);
      await at.settled({ id });
      assert.deepEqual(
        karibu.gateway.sent.map(({ to, text }) => [to, text.split('\n')[0]]),
        [[at.guests[1].phone, 'Bus at 12:00']],
      );
      await assertRefused(change({ text: 'Too late' }), 409, 'already_sent');
    });

    it('sends one now as the same send, once, and leaves it planned if that is refused', async () => {
      const at = await planningAWedding(karibu, { isInvited: false });
      const { id } = await at.plan();
      const fire = (key) => at.host.post(`/sends/${id}/fire`, undefined, key && { 'idempotency-key': key });
      await assertRefused(fire(), 422, 'not_invited');
      await at.invite();
      at.mendNetwork();

      for (const { body } of [await fire('tap'), await fire('tap')]) {
        assert.deepEqual([body.id, body.state, body.queued, body.when], [id, 'queued', 3, EVENING_BEFORE]);
      }
      await assertRefused(fire(), 409, 'already_sent');
      await at.settled({ id });
      await at.reach(THAT_EVENING);
      await at.settled({ id });
      assert.equal(at.texts().length, 3);
    });

    it('cancels one for good', async () => {
      const at = await planningAWedding(karibu);
      const send = await at.plan();
      assert.equal((await at.host.ok.delete(`/sends/${send.id}`)).state, 'cancelled');
      await at.moveTo('2027-06-13T13:00:00Z');
      await at.reach('2027-06-12T15:00:00Z');
      await assertRefused(at.host.post(`/sends/${send.id}/fire`), 409, 'already_sent', /cancelled/);
      assert.deepEqual([at.texts(), await at.get('planned')], [[], []]);
    });

    it('makes the usual plan whole or not at all, and once for two hosts', async () => {
      const at = await planningAWedding(karibu);
      const post = (body) => at.host.post(`/days/${at.day.id}/plan`, body);
      await assertRefused(post(at.planBody(EVENING_BEFORE, { daysBefore: 60, time: '10:00' })), 422, 'already_past');
      assert.deepEqual(await at.get('planned'), []);

      const sends = [...usualPlan({ ...at.day, timeZone: at.event.timeZone }, '2027-05-01'), LATECOMERS];
      const answers = await Promise.all([post({ sends }), post({ sends })]);
      const ids = (await at.get('planned')).map((send) => send.id);
      assert.equal(ids.length, 4);
      for (const { body } of answers) {
        assert.deepEqual(
          body.map((send) => send.id),
          ids,
        );
      }
    });

    it('prices a plan for the list as it is, and as it will be once all are invited', async () => {
      const at = await planningAWedding(karibu, { isInvited: false });
      await at.invite([at.guests[0]]);
      const body = at.planBody(EVENING_BEFORE, onTheDayAt('08:00'));
      const { sends, ...whole } = await at.host.ok.post(`/days/${at.day.id}/plan/preview`, body);
      const charge = (segments) => ({ segments, cost: { amount: String(segments * 22), currency: 'TZS' } });
      assert.deepEqual(whole, { ...charge(2), onceInvited: charge(6) });
      assert.deepEqual([sends[0].dueAt, sends[0].guests, sends[0].onceInvited.guests], [THAT_EVENING, 1, 3]);
      assert.deepEqual(await at.get('planned'), []);
    });

    it('forecasts each planned send for its own date, after those before it, and warns of what will be refused', async () => {
      const at = await planningAWedding(karibu, { now: THAT_EVENING });
      for (let count = 0; count < 3; count += 1) await at.remind([at.guests[0]]);
      const planned = [await at.plan({ daysBefore: 1, time: '21:00' })];
      for (const time of ['07:00', '08:00', '09:00', '10:00']) planned.push(await at.plan(onTheDayAt(time)));
      planned.push(await at.plan({ at: '2027-06-14T08:00:00Z' }, ownWords('At {venue}')));
      await at.host.ok.patch(`/days/${at.day.id}`, { venue: '' });

      const forecasts = await at.get('planned/forecasts');
      assert.deepEqual(
        forecasts.map(({ sendId, guests, problem }) => [sendId, guests, problem?.code]),
        [[2], [3], [3], [3], [0], [0, 'missing_detail']].map(([guests, code], index) => [
          planned[index].id,
          guests,
          code,
        ]),
      );
    });

    it("previews a planned send without today's limit", async () => {
      const at = await planningAWedding(karibu);
      for (let count = 0; count < 3; count += 1) await at.remind('all');
      assert.equal((await at.preview('reminder', 'all')).refusal.code, 'reminder_limit');
      const { guestIds, dueAt, refusal } = await at.preview('reminder', 'all', { when: EVENING_BEFORE });
      assert.deepEqual([guestIds.length, dueAt, refusal], [3, THAT_EVENING, null]);
      const afterwards = order('reminder', 'all', { when: { at: '2027-06-14T08:00:00Z' } });
      for (const route of ['sends/preview', 'sends']) {
        await assertRefused(at.host.post(`/days/${at.day.id}/${route}`, afterwards), 422, 'day_over');
      }
    });

    it('says which planned sends a send by hand would crowd out, and is right', async () => {
      const at = await planningAWedding(karibu, { now: THAT_MORNING });
      await at.remind(at.guests.slice(0, 2));
      const [first, last] = [await at.plan(onTheDayAt('08:00')), await at.plan(onTheDayAt('12:00'))];
      await at.plan({ at: '2027-06-13T05:00:00Z' }, ownWords('Asante'));
      const crowdsOut = async (...asked) => (await at.preview('reminder', ...asked)).crowdsOut;

      assert.deepEqual(await crowdsOut('all'), [{ sendId: last.id, dueAt: last.dueAt, guests: 2 }]);
      assert.deepEqual(await crowdsOut([at.guests[2]]), []);
      assert.deepEqual(await crowdsOut('all', { sendId: first.id }), []);
      assert.equal((await crowdsOut('all', { when: onTheDayAt('10:00') }))[0].guests, 2);
      assert.equal((await at.preview('reminder', 'all', { when: onTheDayAt('13:00') })).guestIds.length, 1);

      await at.remind('all');
      await at.reach(first.dueAt);
      await at.reach(last.dueAt);
      assert.deepEqual([(await at.read(first)).total, (await at.read(last)).total], [3, 1]);
    });
  },
  { SMS_PRICE: '22 TZS' },
);
