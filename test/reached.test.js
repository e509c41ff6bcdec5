import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { atAWedding, ownWords, reasons } from './support/sends.js';

onBothEngines('who is reached', (karibu) => {
  let w, guests;
  const mark = (index) => w.host.ok.post(`/guests/${guests[index].id}/reached`);
  const checkIn = (index) => w.host.ok.post(`/guests/${guests[index].id}/checkin`);
  const ways = async () => (await w.get('guests')).map(({ reached }) => reached?.by);
  beforeEach(async () => ({ guests } = w = await atAWedding(karibu, { guests: 5 })));
  afterEach(() => karibu.gateway.comeBack());

  it('counts a card that was opened, a guest inside and a mark, and reminds them', async () => {
    w.failFor(guests.slice(0, 4));
    w.failFor([guests[1]], RESULTS.unknown);
    const invitation = await w.invite();
    w.mendNetwork();
    await w.onCard(0, 'opened');
    await checkIn(1);
    await mark(2);

    assert.deepEqual(await ways(), ['opened', 'door', 'hand', undefined, 'sms']);
    assert.deepEqual(await w.failures(), [[invitation.id, [[3, 'failed']]]]);
    const { reached, failed, unknown, failedButReached, notReached } = await w.get('summary');
    assert.deepEqual([reached, failed, unknown, failedButReached, notReached], [4, 4, 1, 3, 1]);
    assert.deepEqual(reasons(await w.preview('invite', 'failed')), Array(3).fill('already_reached'));
    const change = await w.remind('all', { templateId: 'update' });
    assert.deepEqual([change.counts.delivered, reasons(change)], [4, ['not_invited']]);
  });

  it('still invites a guest whose link was opened, since a host may have done that', async () => {
    await w.onCard(0, 'opened');
    await mark(1);
    const { notSent, toInvite } = await w.get('summary');
    assert.deepEqual([notSent, toInvite], [5, 4]);
    assert.deepEqual((await w.invite()).skipped, [{ guestId: guests[1].id, reason: 'already_reached' }]);
  });

  it('lets a mark close what was sent before it, for that card, until it is taken back', async () => {
    await w.invite();
    w.failFor([guests[0]]);
    const before = await w.remind([guests[0]], ownWords('Bus at 14:00'));
    assert.equal((await mark(0)).reached.by, 'hand');
    const after = await w.remind([guests[0]], ownWords('Bring a hat'));
    assert.deepEqual(await w.failures(), [[after.id, [[0, 'failed']]]]);

    const unmarked = await w.host.ok.delete(`/guests/${guests[0].id}/reached`);
    assert.deepEqual([unmarked.reached.by, unmarked.notReached], ['sms', 'failed']);
    const history = await w.host.ok.get(`/guests/${guests[0].id}/messages`);
    assert.deepEqual(
      history.slice(0, 2).map(({ sendId, open }) => [sendId, open]),
      [after, before].map(({ id }) => [id, true]),
    );

    await mark(0);
    const renewed = await w.host.ok.post(`/guests/${guests[0].id}/card`);
    assert.deepEqual([renewed.reached, await w.failures()], [null, [[undefined, [[0, 'needs_invitation']]]]]);
  });

  it('lists a guest whose number was fixed until they are invited, though an invitation is stopped', async () => {
    const invitation = await w.invite(guests.slice(0, 2));
    for (const index of [0, 4]) await w.host.ok.patch(`/guests/${guests[index].id}`, { phone: `071399900${index}` });
    await karibu.gateway.goDown();
    const second = await w.queue('invite', [guests[0]]);
    assert.deepEqual(await w.get('not-reached'), []);
    await w.host.ok.delete(`/sends/${second.id}`);

    assert.deepEqual(
      (await w.get('not-reached')).map(({ guestId, status, sendId, remedy }) => [guestId, status, sendId, remedy]),
      [[guests[0].id, 'not_sent', invitation.id, 'invite']],
    );
    await karibu.gateway.comeBack();
    await w.invite([guests[0]]);
    assert.deepEqual(await w.get('not-reached'), []);
  });

  it('gives the same counts everywhere, and can be brought to empty', async () => {
    w.failFor([guests[0]], RESULTS.unknown);
    w.failFor([guests[1]], RESULTS.sent);
    const invitation = await w.invite();
    w.failFor([guests[2]]);
    const reminder = await w.remind([guests[2]]);
    await w.host.ok.post(`/guests/${guests[3].id}/card`);
    await karibu.travelBy('61 minutes');

    const troubles = ['unknown', 'no_report', 'failed', 'needs_invitation'];
    assert.deepEqual(
      (await w.get('guests')).map(({ notReached }) => notReached),
      [...troubles, null],
    );
    assert.deepEqual(await w.failures(), [
      [reminder.id, [[2, 'failed']]],
      [invitation.id, [0, 1].map((index) => [index, troubles[index]])],
      [undefined, [[3, 'needs_invitation']]],
    ]);
    const { notReached, openFailed, openUnknown, noReport, needInvitation, missedReminder } = await w.get('summary');
    assert.deepEqual(
      [notReached, openFailed, openUnknown, noReport, needInvitation, missedReminder],
      [4, 1, 1, 1, 1, 1],
    );
    assert.deepEqual(
      (await w.get('sends')).map(({ counts, open }) => [counts.failed, counts.unknown, open]),
      [
        [1, 0, { failed: 1, unknown: 0 }],
        [0, 1, { failed: 0, unknown: 1 }],
      ],
    );

    for (const { guestId } of await w.get('not-reached')) await w.host.ok.post(`/guests/${guestId}/reached`);
    assert.deepEqual([await w.failures(), (await w.get('summary')).notReached], [[], 0]);
  });

  it('spares a guest who cannot come the reminders, but not a change of plan or own words', async () => {
    await w.invite();
    const set = (notComing) => w.host.ok.patch(`/guests/${guests[1].id}`, { notComing });
    const { notComingAt } = await set(true);
    assert.equal((await set(true)).notComingAt, notComingAt);
    const { notComing, people, peopleExpected } = await w.get('summary');
    assert.deepEqual([notComing, people - peopleExpected], [1, guests[1].partySize]);

    for (const [filter, wording, skipped] of [
      ['all', {}, ['not_coming']],
      ['not_arrived', ownWords('Where are you?'), ['not_coming']],
      ['all', { templateId: 'update' }, []],
      ['all', ownWords('Asante'), []],
    ]) {
      assert.deepEqual(reasons(await w.preview('reminder', filter, wording)), skipped);
    }
    await assertRefused(w.trySend('reminder', [guests[1]]), 422, 'not_coming');
    const audience = async (query) => (await w.get(`audiences${query}`)).reminder.all;
    assert.deepEqual([await audience(''), await audience('?templateId=update')], [4, 5]);

    assert.equal((await set(false)).notComingAt, null);
    await set(true);
    await checkIn(1);
    assert.equal((await w.guest(1)).notComingAt, null);
  });
});
