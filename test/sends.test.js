import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { atAWedding, ownWords, reasons, send } from './support/sends.js';
import { addMember, order } from './support/wedding.js';

const total = (counts) => Object.values(counts).reduce((sum, count) => sum + count);

onBothEngines('a send', (karibu) => {
  let w, guests;
  const start = async (options) => ({ guests } = w = await atAWedding(karibu, options));
  const stop = ({ id }) => w.host.ok.delete(`/sends/${id}`);
  beforeEach(() => start({ guests: 3 }));
  afterEach(() => karibu.gateway.comeBack());

  it('is one row with its words, audience and sender, however many batches it takes', async () => {
    await start({ guests: 700 });
    const editor = await addMember(karibu, w.host, { event: w.event, role: 'editor', name: 'Zawadi' });
    for (const { id } of guests.slice(0, 2)) await w.host.ok.post(`/guests/${id}/reached`);
    await karibu.gateway.goDown();
    const invitation = await w.queue('invite', guests);
    const notice = await send(editor, w.day, 'reminder', 'all', ownWords(`Bus at 14:00.\n${'Be on time. '.repeat(9)}`));
    const reminder = await w.queue('reminder', 'not_opened');
    assert.deepEqual([invitation.queued, invitation.guests.length, invitation.state], [700, 700, 'queued']);

    const sends = await w.get('sends');
    assert.deepEqual(
      sends.map((row) => [row.id, row.filter, row.byName, row.total, row.skipped.length, row.guests]),
      [
        [reminder.id, 'not_opened', 'Neema Host', 2, 698, undefined],
        [notice.id, 'all', 'Zawadi', 2, 698, undefined],
        [invitation.id, null, 'Neema Host', 700, 0, undefined],
      ],
    );
    assert.match(sends[0].firstWords, /^Reminder: Wedding of Neema and Baraka/);
    assert.match(sends[1].firstWords, /^Bus at 14:00\. Be on time\..{40,60}\w\.?…$/);
    assert.ok((await w.get('sends?brief=true')).every((row) => !row.skipped && row.skippedCount >= 0));
    assert.deepEqual(
      (await w.get('batches')).map(({ counts }) => total(counts)),
      [2, 2, 200, 500],
    );
    for (const each of sends) await stop(each);
  });

  it('is what a batch becomes, and still says how many it went to once a guest is deleted', async () => {
    const { batchId } = await w.host.ok.post(`/days/${w.day.id}/messages`, order('invite', 'not_sent'));
    await w.settled({ id: batchId });
    await w.host.ok.delete(`/guests/${guests[0].id}`);
    const sent = await w.read({ id: batchId });
    assert.deepEqual([sent.total, total(sent.counts), sent.filter], [3, 2, 'not_sent']);
    assert.deepEqual(
      sent.guests.map(({ name }) => name),
      [guests[1].name, guests[2].name],
    );
  });

  it('is made once for a key, and a refusal is repeated too', async () => {
    const post = (body, key) => w.host.post(`/days/${w.day.id}/sends`, body, { 'idempotency-key': key });
    await assertRefused(post(order('reminder', 'all'), 'early'), 422, 'not_invited');
    const answers = await Promise.all([1, 2, 3].map(() => post(order('invite', 'not_sent'), 'tap')));
    const { id } = await w.settled(answers[0].body);
    assert.deepEqual(
      answers.map(({ body }) => [body.id, body.queued]),
      Array(3).fill([id, 3]),
    );
    await assertRefused(post(order('reminder', 'all'), 'early'), 422, 'not_invited');
    await assertRefused(post(order('reminder', 'all'), 'tap'), 422, 'key_reused');
    assert.deepEqual([w.texts().length, (await w.get('sends')).length], [3, 1]);
  });

  it('goes to the confirmed guests who still fit its filter, and remembers whom the preview skipped', async () => {
    await start({ guests: 4 });
    await w.invite(guests.slice(0, 2));
    const { guestIds, skipped } = await w.preview('reminder', 'not_arrived');
    await w.invite([guests[2]]);
    await w.host.ok.post(`/guests/${guests[0].id}/checkin`);

    const confirmed = { filter: 'not_arrived', guestIds };
    const again = await w.host.ok.post(`/days/${w.day.id}/messages/preview`, order('reminder', 'all', confirmed));
    assert.deepEqual([again.guestIds, reasons(again)], [[guests[1].id], ['no_longer_fits']]);
    const sent = await w.remind('not_arrived', { ...confirmed, skipped });
    assert.deepEqual(
      [sent.guests.map(({ guestId }) => guestId), reasons(sent)],
      [[guests[1].id], ['no_longer_fits', 'not_invited', 'not_invited']],
    );
    assert.equal(sent.skippedNames[guests[3].id], guests[3].name);
  });

  it("does not repeat a teammate's invitation that ended in doubt", async () => {
    w.failFor(guests, RESULTS.unknown);
    await w.invite();
    const guestIds = guests.map(({ id }) => id);
    await assertRefused(w.trySend('invite', 'not_sent', { guestIds }), 422, 'no_longer_fits');
    await assertRefused(w.trySend('invite', guests), 422, 'may_have_arrived');
    assert.equal((await w.preview('invite', guests)).refusal.code, 'may_have_arrived');
    assert.equal(w.texts().length, 3);
  });

  it('can be stopped, which leaves its guests as they were and gives their places back', async () => {
    w.failFor([guests[0]]);
    const failed = await w.invite([guests[0], guests[1]]);
    await karibu.gateway.goDown();
    const [invitation, reminder] = [await w.queue('invite', guests), await w.queue('reminder', 'all')];
    assert.deepEqual([invitation.stoppable, (await w.guest(1)).remindersToday], [2, 1]);
    await stop(reminder);
    const stopped = await stop(invitation);
    w.mendNetwork();
    await karibu.gateway.comeBack();

    assert.deepEqual([stopped.state, stopped.stopped, stopped.stoppable], ['cancelled', 2, 0]);
    for (const { errorCode, open, closedBy } of stopped.guests) {
      assert.deepEqual([errorCode, open, closedBy], ['cancelled', false, 'stopped']);
    }
    assert.deepEqual(
      (await w.get('guests')).map((guest) => [guest.inviteStatus, guest.remindersToday, guest.lastReminder]),
      ['failed', 'delivered', 'not_sent'].map((status) => [status, 0, null]),
    );
    assert.deepEqual(await w.failures(), [[failed.id, [[0, 'failed']]]]);
    assert.equal((await w.previewResend(failed)).newer, 0);
    await assertRefused(w.tryResend(invitation, guests), 422, 'stopped');
    assert.deepEqual([(await w.invite()).total, w.texts().length], [1, 1]);
  });

  it('stops only what has not been claimed, and nothing once all has left', async () => {
    await start({ guests: 10 });
    let answer;
    w.failFor(guests, new Promise((resolve) => (answer = resolve)));
    const invitation = await w.queue('invite', 'not_sent');
    await w.atGateway(8);
    await stop(invitation);
    answer(RESULTS.networkRefused);
    const { stopped, open } = await w.settled(invitation);
    assert.deepEqual([stopped, open.failed, w.texts().length], [2, 8, 8]);

    w.mendNetwork();
    assert.deepEqual(reasons(await assertRefused(w.tryResend(invitation), 422, 'stopped')), Array(10).fill('stopped'));
    assert.deepEqual([(await w.invite('left_out', { replaces: invitation.id })).total, w.texts().length], [10, 10]);
    assert.equal((await stop(await w.remind('all'))).state, 'queued');
  });

  it('shows the limit before it bites', async () => {
    await w.invite();
    for (const some of [guests, guests.slice(1), guests.slice(2)]) await w.remind(some);
    assert.deepEqual((await w.preview('reminder', 'all')).places, [0, 1, 1, 1]);
    for (let count = 0; count < 2; count += 1) await w.remind('all');
    const { reminder, atLimit } = await w.get('audiences');
    const { places, refusal } = await w.preview('reminder', 'all');
    assert.deepEqual([reminder.all, atLimit.all, places, refusal.code], [0, 3, [0, 0, 0, 3], 'reminder_limit']);
  });
});
