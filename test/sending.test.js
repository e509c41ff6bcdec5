import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { createWedding, order, sendAndSettle, settledBatch, WEDDING_YEAR } from './support/wedding.js';

const reasons = ({ skipped }) => skipped.map(({ reason }) => reason);

onBothEngines(
  'sending',
  (karibu) => {
    let owner, day, guests;
    const start = async (options) => ({ day, guests } = await createWedding(owner, options));
    const send = (body, key) => owner.post(`/days/${day.id}/messages`, body, key && { 'idempotency-key': key });
    const preview = (body) => owner.ok.post(`/days/${day.id}/messages/preview`, body);
    const listed = () => owner.ok.get(`/days/${day.id}/guests`);
    beforeEach(async () => {
      karibu.gateway.answers.clear();
      karibu.gateway.sent.length = 0;
      owner = await karibu.signIn();
      await start({ guests: 3 });
    });

    it('previews the count, the cost and the longest text, and sends nothing', async () => {
      await owner.ok.patch(`/days/${day.id}`, { venue: '' });
      const plan = await preview(order('invite', 'not_sent'));
      assert.deepEqual(
        plan.guestIds,
        guests.map(({ id }) => id),
      );
      assert.deepEqual([plan.missing, plan.sample.guestId], [['venue'], guests[1].id]);
      assert.deepEqual(plan.cost, { amount: String((plan.segments * 2250) / 100), currency: 'TZS' });
      for (const part of [guests[1].cardUrl, guests[1].doorCode]) assert.ok(plan.sample.body.includes(part));
      assert.deepEqual(await owner.ok.get(`/days/${day.id}/batches`), []);

      const nobody = await preview(order('reminder', 'all'));
      assert.deepEqual([nobody.sample, nobody.cost.amount, reasons(nobody)[0]], [null, '0', 'not_invited']);
    });

    it('skips those who cannot be sent to, and sends to the rest', async () => {
      await sendAndSettle(owner, day, 'invite', [guests[0]]);
      const { body } = await send(order('invite', [guests[0], guests[1], guests[1], { id: 'gone' }]));
      assert.deepEqual([body.queued, reasons(body)], [1, ['not_found', 'already_invited']]);
      await assertRefused(send(order('invite', [guests[0], guests[1], { id: 'gone' }])), 422, 'already_invited');
      await assertRefused(send(order('invite', 'failed')), 422, 'no_recipients');
      await assertRefused(send(order('reminder', [guests[2]])), 422, 'not_invited');
    });

    it('resends what failed, but what may have arrived only by name', async () => {
      karibu.gateway.answers.set(guests[0].phone, RESULTS.networkRefused).set(guests[1].phone, RESULTS.unknown);
      await sendAndSettle(owner, day, 'invite', 'not_sent');
      assert.deepEqual(
        (await listed()).map((guest) => [guest.inviteStatus, guest.inviteErrorCode]),
        [
          ['failed', 'rejected'],
          ['failed', 'unknown'],
          ['delivered', null],
        ],
      );
      assert.equal((await listed())[0].inviteError, 'The network refused this number.');

      karibu.gateway.answers.clear();
      const { body } = await send(order('invite', 'failed'));
      assert.deepEqual([body.queued, body.skipped], [1, [{ guestId: guests[1].id, reason: 'may_have_arrived' }]]);
      await settledBatch(owner, (await send(order('invite', [guests[1]]))).body.batchId);
      await settledBatch(owner, body.batchId);
      assert.equal((await owner.ok.get(`/days/${day.id}/summary`)).delivered, 3);
    });

    it('picks reminder audiences, and counts them', async () => {
      await sendAndSettle(owner, day, 'invite', 'not_sent');
      await karibu.stranger.ok.post(`${new URL(guests[0].cardUrl).pathname}/opened`);
      await owner.ok.post(`/guests/${guests[1].id}/checkin`);
      karibu.gateway.answers.set(guests[2].phone, RESULTS.undelivered);
      const batch = await sendAndSettle(owner, day, 'reminder', [guests[1], guests[2]]);

      const expected = { all: [0, 1, 2], not_opened: [1, 2], not_arrived: [0, 2], failed: [2] };
      const { reminder: counts } = await owner.ok.get(`/days/${day.id}/audiences`);
      for (const [filter, indexes] of Object.entries(expected)) {
        const plan = await preview(order('reminder', filter));
        assert.deepEqual([plan.guestIds, counts[filter]], [indexes.map((index) => guests[index].id), indexes.length]);
        assert.equal(plan.lastRemindedAt >= batch.createdAt, indexes.includes(1));
      }
      const failed = (await listed())[2];
      assert.deepEqual([failed.inviteStatus, failed.lastReminder.status], ['delivered', 'failed']);
    });

    it('lists who was not reached: failures first, then silence after an hour', async () => {
      karibu.gateway.answers.set(guests[0].phone, RESULTS.sent).set(guests[1].phone, RESULTS.networkRefused);
      await settledBatch(owner, (await send(order('invite', 'not_sent'))).body.batchId, ['queued']);
      karibu.gateway.answers.set(guests[2].phone, RESULTS.undelivered);
      await sendAndSettle(owner, day, 'reminder', [guests[2]]);
      const notReached = async () =>
        (await owner.ok.get(`/days/${day.id}/not-reached`)).map(({ guestId, kind, status }) => [guestId, kind, status]);

      const failures = [
        [guests[1].id, 'invite', 'failed'],
        [guests[2].id, 'reminder', 'failed'],
      ];
      assert.deepEqual(await notReached(), failures);
      await karibu.travelBy('61 minutes');
      assert.deepEqual(await notReached(), [...failures, [guests[0].id, 'invite', 'sent']]);
      await karibu.stranger.ok.post(`${new URL(guests[0].cardUrl).pathname}/opened`);
      assert.deepEqual(await notReached(), failures);
    });

    it('answers a repeated key as the first time, and queues once', async () => {
      await sendAndSettle(owner, day, 'invite', 'not_sent');
      const answers = await Promise.all([1, 2, 3].map(() => send(order('reminder', 'all'), 'tap')));
      assert.deepEqual(
        answers.map(({ body }) => body),
        Array(3).fill(answers[0].body),
      );
      await settledBatch(owner, answers[0].body.batchId);
      assert.equal(karibu.gateway.sent.length, 6);
      await assertRefused(send(order('reminder', 'not_opened'), 'tap'), 422, 'key_reused');
    });

    it('repeats a refusal too, rather than sending later what the host was told had not gone', async () => {
      await assertRefused(send(order('reminder', 'all'), 'early'), 422, 'not_invited');
      await sendAndSettle(owner, day, 'invite', 'not_sent');
      await assertRefused(send(order('reminder', 'all'), 'early'), 422, 'not_invited');
    });

    it('queues nothing for more than 500, but previews them', async () => {
      await start({ guests: 501 });
      await assertRefused(send(order('invite', 'not_sent')), 422, 'batch_too_large', /500/);
      assert.equal((await preview(order('invite', 'not_sent'))).guestIds.length, 501);
      assert.equal((await sendAndSettle(owner, day, 'invite', guests.slice(1))).counts.delivered, 500);
    });

    it("blocks the host's own words when they are too long, empty or have an unknown placeholder", async () => {
      const custom = (text) => send(order('invite', 'not_sent', { templateId: 'custom', text }));
      await assertRefused(custom(`${'a'.repeat(305)}€`), 422, 'too_long');
      await assertRefused(custom('a'.repeat(5000)), 422, 'too_long');
      await assertRefused(custom(`€${'{venue}'.repeat(142)}`), 422, 'too_long');
      await assertRefused(custom('Hello {nmae}'), 422, 'unknown_placeholder', /\{nmae\}/);
      await assertRefused(custom(' '), 422, 'invalid');
      await assertRefused(send(order('invite', 'all')), 422, 'invalid', /not_sent, failed/);
      assert.deepEqual(karibu.gateway.sent, []);
    });

    it('keeps the link apart from what follows it', async () => {
      const { sample } = await preview(
        order('invite', [guests[0]], { templateId: 'custom', text: '{code} {link}.Karibu' }),
      );
      assert.equal(sample.body, `${guests[0].doorCode} ${guests[0].cardUrl} .Karibu`);
    });

    it('folds names in the SMS only, and expands nothing that a guest is called', async () => {
      const names = ['Wanjirũ', 'Ng’ang’a', 'Mehr\u200cdad', '{venue} $&'];
      await start({ guests: names.map((name, index) => ({ name, phone: `071300000${index}` })) });
      await sendAndSettle(owner, day, 'invite', 'not_sent', {
        templateId: 'custom',
        text: `{name}: ${'a'.repeat(192)}`,
      });
      const messages = await Promise.all(
        guests.map(async ({ id }) => (await owner.ok.get(`/guests/${id}/messages`))[0]),
      );
      assert.deepEqual(
        messages.map(({ body, segments }) => [body.split(':')[0], segments]),
        ['Wanjiru', "Ng'ang'a", 'Mehrdad', '{venue} $&'].map((name) => [name, 2]),
      );
      assert.deepEqual(
        (await listed()).map(({ name }) => name),
        names,
      );
    });

    it("says 01:00 on the venue's date in the preview, the SMS and the card", async () => {
      await start({ guests: 1, day: { startsAt: `${WEDDING_YEAR}-06-11T22:00:00Z` } });
      const { sample } = await preview(order('invite', 'not_sent'));
      await sendAndSettle(owner, day, 'invite', 'not_sent');
      assert.match(sample.body, /Sat 12 Jun at 01:00/);
      assert.equal(karibu.gateway.sent[0].text, sample.body);
      assert.match(
        await karibu.stranger.ok.get(new URL(guests[0].cardUrl).pathname),
        new RegExp(`Saturday 12 June ${WEDDING_YEAR}, 01:00`),
      );
    });
  },
  { SMS_PRICE: '22.50 TZS' },
);
