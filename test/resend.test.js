import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { atAWedding, ownWords, reasons } from './support/sends.js';
import { addMember } from './support/wedding.js';

const UPDATE = { templateId: 'update' };

onBothEngines('resending', (karibu) => {
  let w, guests;
  beforeEach(async () => ({ guests } = w = await atAWedding(karibu, { guests: 3 })));

  it('resends each send by itself, in its own words and language', async () => {
    await w.invite();
    w.failFor(guests);
    const change = await w.remind('all', UPDATE);
    const pledge = await w.remind([guests[0]], ownWords('Ahadi yako, {name}', 'sw'));
    assert.deepEqual(await w.failures(), [
      [pledge.id, [[0, 'failed']]],
      [change.id, [0, 1, 2].map((index) => [index, 'failed'])],
    ]);
    assert.equal((await w.get('not-reached')).length, 3);

    w.mendNetwork();
    await w.host.ok.patch(`/days/${w.day.id}`, { venue: 'Mlimani Hall' });
    assert.deepEqual(await w.resend(change), { queued: 3, skipped: [] });
    assert.equal(w.texts().filter((text) => /^Change of plan.*Mlimani Hall/.test(text)).length, 3);
    await w.resend(pledge);
    assert.deepEqual(w.texts().slice(3), [
      `Ahadi yako, ${guests[0].name}\nNamba ya mlangoni ${guests[0].doorCode} ${guests[0].cardUrl}`,
    ]);

    const { counts, total, guests: standing } = await w.read(change);
    assert.deepEqual([counts.delivered, counts.failed, total, standing.length], [3, 0, 3, 3]);
    assert.deepEqual([await w.failures(), (await w.get('sends')).length], [[], 3]);
  });

  it('keeps a correction open, and warns of it before the older text is resent', async () => {
    await w.invite();
    w.failFor([guests[0], guests[1]]);
    const older = await w.remind('all', ownWords('Bus at 14:00'));
    const correction = await w.remind([guests[0]], ownWords('Correction: 12:00'));
    w.mendNetwork();

    const preview = await w.previewResend(older);
    assert.deepEqual([preview.guestIds.length, preview.newer, w.texts()], [2, 1, []]);
    assert.match(preview.sample.body, /^Bus at 14:00/);
    await w.resend(older);
    assert.deepEqual(await w.failures(), [[correction.id, [[0, 'failed']]]]);
    assert.equal((await w.previewResend(correction)).newer, 0);
  });

  it('closes a failure only with a later message that says as much', async () => {
    const [bus, other] = [ownWords('Bus at 14:00'), ownWords('Bring a hat')];
    await w.invite();
    for (const [first, later, isReplaced] of [
      [{}, {}, true],
      [{}, UPDATE, true],
      [{}, bus, false],
      [UPDATE, {}, false],
      [UPDATE, UPDATE, true],
      [bus, {}, false],
      [bus, other, false],
      [bus, bus, true],
    ]) {
      await karibu.travelBy('1 day');
      w.failFor([guests[0]]);
      const failed = await w.remind([guests[0]], first);
      w.mendNetwork();
      await w.remind([guests[0]], later);
      const [{ open, closedBy }] = (await w.read(failed)).guests;
      assert.deepEqual(
        [open, closedBy],
        isReplaced ? [false, 'replaced'] : [true, null],
        JSON.stringify([first, later]),
      );
      if (isReplaced) await assertRefused(w.tryResend(failed, [guests[0]]), 422, 'replaced');
    }
  });

  it('sends one SMS when two hosts resend at once, or one host retries', async () => {
    const editor = await addMember(karibu, w.host, { event: w.event, role: 'editor' });
    w.failFor([guests[0]]);
    const { id } = await w.invite();
    w.mendNetwork();
    const resendAs = (host) => host.post(`/sends/${id}/resend`, {}, { 'idempotency-key': 'tap' });
    const answers = await Promise.all([w.host, editor, w.host, editor].map(resendAs));
    assert.deepEqual(answers.map(({ body }) => body.code ?? body.queued).sort(), [
      1,
      1,
      'already_resent',
      'already_resent',
    ]);
    await w.settled({ id });
    assert.equal(w.texts().length, 1);
    await assertRefused(
      editor.post(`/sends/${id}/resend`, { guestIds: [] }, { 'idempotency-key': 'tap' }),
      422,
      'key_reused',
    );
  });

  it('leaves an invitation in doubt when its resend certainly fails', async () => {
    w.failFor([guests[0]], RESULTS.unknown);
    const invitation = await w.invite();
    await assertRefused(w.tryResend(invitation), 422, 'may_have_arrived');
    assert.equal((await w.previewResend(invitation, [guests[0]])).inDoubt, 1);
    w.failFor([guests[0]], RESULTS.gatewayRefused);
    await w.resend(invitation, [guests[0]]);

    const { counts, open, guests: standing } = await w.read(invitation);
    assert.deepEqual([counts.failed, counts.unknown, open], [0, 1, { failed: 0, unknown: 1 }]);
    assert.deepEqual([standing[0].errorCode, (await w.guest(0)).inviteErrorCode], ['unknown', 'unknown']);
    await assertRefused(w.tryResend(invitation), 422, 'may_have_arrived');
    await assertRefused(w.trySend('invite', 'failed'), 422, 'may_have_arrived');
    await assertRefused(w.trySend('invite', [guests[0]]), 422, 'may_have_arrived');
  });

  it('repeats a reminder with no report only by name, and only after an hour', async () => {
    w.failFor([guests[1]], RESULTS.sent);
    const invitation = await w.invite();
    w.failFor([guests[0]], RESULTS.sent);
    const reminder = await w.remind([guests[0], guests[2]]);
    await assertRefused(w.tryResend(reminder, [guests[0]]), 422, 'already_resent');

    await karibu.travelBy('61 minutes');
    const remedies = (await w.get('not-reached')).map(({ trouble, remedy }) => [trouble, remedy]);
    assert.deepEqual(remedies, [
      ['no_report', 'resend'],
      ['no_report', 'remind'],
    ]);
    await assertRefused(w.tryResend(reminder), 422, 'no_recipients');
    await assertRefused(w.tryResend(invitation, [guests[1]]), 422, 'already_resent');
    const answer = await w.resend(reminder, guests);
    assert.deepEqual([answer.queued, reasons(answer)], [1, ['not_found', 'already_resent']]);
    await assertRefused(w.tryResend(reminder, [guests[0]]), 422, 'already_resent');
  });

  it('lifts no other reason to skip for a guest who is named', async () => {
    await w.invite();
    w.failFor(guests);
    const reminder = await w.remind('all', ownWords('Bus at 14:00'));
    w.mendNetwork();
    await w.onCard(0, 'stop');
    await w.host.ok.post(`/guests/${guests[1].id}/reached`);
    for (let count = 0; count < 3; count += 1) await w.remind([guests[2]]);

    const refusal = await assertRefused(w.tryResend(reminder, guests), 422, 'reminder_limit');
    assert.deepEqual(reasons(refusal), ['opted_out', 'already_reached', 'reminder_limit']);
    assert.deepEqual(
      (await w.read(reminder)).guests.map(({ closedBy }) => closedBy),
      ['opted_out', 'marked', null],
    );
  });

  it('resends an invitation to the corrected number, with the new card', async () => {
    w.failFor([guests[0]]);
    const invitation = await w.invite('not_sent', ownWords('Karibu {name}', 'sw'));
    const fixed = await w.host.ok.patch(`/guests/${guests[0].id}`, { phone: '0713999001' });
    const [row] = await w.get('not-reached');
    assert.deepEqual([row.status, row.sendId, row.hasNewCard, row.remedy], ['not_sent', invitation.id, true, 'resend']);
    assert.deepEqual(await w.failures(), [[invitation.id, [[0, 'failed']]]]);

    await w.resend(invitation);
    const { to, text } = karibu.gateway.sent.at(-1);
    assert.deepEqual(
      [to, text],
      [fixed.phone, `Karibu ${fixed.name}\nNamba ya mlangoni ${fixed.doorCode} ${fixed.cardUrl}`],
    );
    assert.deepEqual([(await w.guest(0)).inviteStatus, await w.get('not-reached')], ['delivered', []]);
  });

  it('does not warn of a double when the invitation in doubt went to a number since corrected', async () => {
    w.failFor([guests[0]], RESULTS.unknown);
    const invitation = await w.invite();
    await w.host.ok.patch(`/guests/${guests[0].id}`, { phone: '0713999001' });
    const { guestIds, inDoubt } = await w.previewResend(invitation, [guests[0]]);
    assert.deepEqual([guestIds, inDoubt], [[guests[0].id], 0]);
  });

  it('does not resend "not yet arrived" to one whose earlier check-in synced late', async () => {
    await w.invite();
    w.failFor([guests[0]]);
    const scannedAt = new Date(await karibu.db.value('select clock()')).toISOString();
    const reminder = await w.remind('not_arrived');
    await w.host.ok.post(`/guests/${guests[0].id}/checkin`, { scannedAt });
    await assertRefused(w.tryResend(reminder), 422, 'already_reached');
  });
});
