import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { onBothEngines } from './support/in-process.js';
import { planningAWedding } from './support/planned.js';
import { assertRefused } from './support/refusals.js';
import { ownWords, reasons } from './support/sends.js';

const [TYPO, RIGHT] = [ownWords('Bus at 21'), ownWords('Bus at 12')];

onBothEngines('stopping and correcting a send', (karibu) => {
  let w, guests;
  const stop = ({ id }) => w.host.ok.delete(`/sends/${id}`);
  const correct = ({ id }, words = RIGHT) => w.remind('left_out', { ...words, replaces: id });
  beforeEach(async () => ({ guests } = w = await planningAWedding(karibu, { guests: 12 })));
  afterEach(() => karibu.gateway.comeBack());

  /** Stops a send while its first 8 are at the gateway, of which 2 then fail and 1 may have arrived. */
  async function stopMidway(filter, more) {
    const results = [RESULTS.networkRefused, RESULTS.undelivered, RESULTS.unknown];
    let answer;
    const answered = new Promise((resolve) => (answer = resolve));
    for (const [index, guest] of guests.entries()) {
      w.failFor(
        [guest],
        answered.then(() => results[index] ?? RESULTS.delivered),
      );
    }
    const send = await w.queue('reminder', filter, { ...TYPO, ...more });
    await w.atGateway(8);
    await stop(send);
    answer();
    const stopped = await w.settled(send);
    w.mendNetwork();
    return stopped;
  }

  it('sends the right words to all who got nothing, once, and never the typo again', async () => {
    for (let count = 0; count < 3; count += 1) await w.remind([guests[11]]);
    w.mendNetwork();
    const typo = await stopMidway('all');
    assert.deepEqual([typo.wasStopped, typo.stopped, typo.leftOut], [true, 3, 6]);
    const [{ send, guests: rows }] = await w.get('failures');
    assert.deepEqual(
      [send.leftOut, rows.map(({ remedy, blockedBy }) => remedy ?? blockedBy)],
      [6, ['correct', 'correct', 'stopped']],
    );
    await assertRefused(w.tryResend(typo, guests.slice(0, 3)), 422, 'stopped');

    const correction = await correct(typo);
    assert.deepEqual([correction.total, reasons(correction), correction.replaces], [5, ['reminder_limit'], typo.id]);
    assert.ok(w.texts().every((text) => text.startsWith(RIGHT.text)));
    assert.deepEqual(
      (await w.read(typo)).guests.slice(0, 3).map(({ closedBy }) => closedBy),
      ['replaced', 'replaced', null],
    );
    await karibu.travelBy('1 day');
    assert.equal((await correct(correction)).total, 1);
    await assertRefused(w.trySend('reminder', 'left_out', { ...RIGHT, replaces: typo.id }), 422, 'no_recipients');
  });

  it('keeps to the audience of the send that it corrects', async () => {
    const typo = await stopMidway('not_arrived');
    await w.host.ok.post(`/guests/${guests[11].id}/checkin`);
    const correction = await correct(typo);
    assert.deepEqual([correction.total, reasons(correction)], [5, ['no_longer_fits']]);
  });

  it('withdraws what was planned for the morning with the same words', async () => {
    const guestIds = guests.slice(0, 11).map(({ id }) => id);
    const typo = await stopMidway('all', { guestIds, inTheMorning: [guests[11].id] });
    assert.deepEqual([typo.morningSendId, await w.get('planned')], [null, []]);
  });

  it('withdraws the morning part at a stop that comes too late, and at any correction, now or planned', async () => {
    const withMorning = () => w.remind([guests[0]], { ...TYPO, inTheMorning: [guests[1].id] });
    const followers = async () => (await w.get('planned')).filter(({ text }) => text === TYPO.text);
    for (const withdraw of [
      stop,
      ({ id }) => w.remind([guests[2]], { ...RIGHT, replaces: id }),
      ({ id }) => w.plan(undefined, { ...RIGHT, replaces: id }),
    ]) {
      const typo = await withMorning();
      assert.equal((await followers()).length, 1);
      await withdraw(typo);
      assert.deepEqual(await followers(), []);
    }
  });

  it('cancels the typo for those whose correction is queued while it still waits', async () => {
    await karibu.gateway.goDown();
    const typo = await w.queue('reminder', guests.slice(0, 2), TYPO);
    const correction = await w.queue('reminder', [guests[0]], { ...RIGHT, replaces: typo.id });
    await karibu.gateway.comeBack();
    await w.settled(correction);
    const ends = (await w.settled(typo)).guests.map(({ status, closedBy }) => closedBy ?? status);
    assert.deepEqual([ends, w.texts().length], [['replaced', 'delivered'], 2]);
  });

  it('offers the correction, and not the typo, for a failure that is reported after it', async () => {
    w.failFor([guests[0]]);
    const typo = await w.remind('all', TYPO);
    const late = karibu.gateway.sent.find(({ to }) => to === guests[1].phone);
    w.mendNetwork();
    await correct(typo);
    await karibu.outbox.record(late, RESULTS.undelivered);
    assert.deepEqual(
      (await w.get('not-reached')).map(({ remedy }) => remedy),
      ['correct'],
    );
  });

  it('leaves nobody out of a stopped send who has been told the same since', async () => {
    await w.host.ok.patch(`/days/${w.day.id}`, { venue: 'Mlimani Hall' });
    const change = await stopMidway('outdated', { templateId: 'update' });
    await w.onCard(11, 'opened');
    await w.remind('outdated', { templateId: 'update' });
    assert.deepEqual([change.leftOut, (await w.read(change)).leftOut], [6, 0]);
  });

  it('refuses to correct what is not an earlier send of that kind and day', async () => {
    const [invitation] = await w.get('sends');
    const [planned, other] = [await w.plan(), await planningAWedding(karibu, { host: w.host })];
    const elsewhere = await other.remind('all');
    for (const replaces of [undefined, invitation.id, planned.id, elsewhere.id, 'nothing']) {
      await assertRefused(w.trySend('reminder', 'left_out', { replaces }), 422, 'invalid');
    }
    assert.equal((await w.get('sends')).length, 2);
  });

  it('does not call a send stopped when only its resend was, though the clock then steps back', async () => {
    w.failFor(guests.slice(0, 3));
    const reminder = await w.remind('all');
    w.mendNetwork();
    await karibu.gateway.goDown();
    await w.tryResend(reminder);
    assert.equal((await stop(reminder)).state, 'queued');
    await karibu.travelBy('-60 seconds');
    await karibu.gateway.comeBack();
    assert.equal((await w.resend(reminder)).queued, 3);
    const { counts, wasStopped } = await w.read(reminder);
    assert.deepEqual([counts.delivered, wasStopped, w.texts().length], [12, false, 3]);
  });

  it('fires a planned send now only to those who were confirmed', async () => {
    const planned = await w.plan();
    const { queued } = await w.host.ok.post(`/sends/${planned.id}/fire`, { guestIds: [guests[0].id] });
    assert.equal(queued, 1);
    await w.settled(planned);
  });
});
