import assert from 'node:assert/strict';
import { it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { LIVE, onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { atAWedding, ownWords } from './support/sends.js';
import { addGuests, addMember, order } from './support/wedding.js';

const SHORT = ownWords('Karibu');

onBothEngines(
  'the ceilings',
  (karibu) => {
    const spent = async (w) => (await w.preview('invite', 'not_sent', SHORT)).refusal.used;

    it('give a phone three invitations a day, whatever happens to its card', async () => {
      const w = await atAWedding(karibu, { guests: 1 });
      const inviteAgain = async () => {
        await w.host.ok.post(`/guests/${w.guests[0].id}/card`);
        await w.invite('not_sent', SHORT);
      };
      for (const result of [RESULTS.networkRefused, RESULTS.unknown, RESULTS.delivered, RESULTS.delivered]) {
        w.failFor(w.guests, result);
        await inviteAgain();
      }
      await assert.rejects(inviteAgain(), /invite_limit/);
      await w.host.ok.delete(`/guests/${w.guests[0].id}`);
      await addGuests(w.host, w.day, 1);
      await assertRefused(w.trySend('invite', 'not_sent'), 422, 'invite_limit', /3 invitations/);
      await karibu.travelTo('2027-05-01T21:00:01Z');
      assert.equal((await w.invite()).total, 1);
    });

    it("refuse whole a send that would pass its creator's budget, and the preview says so first", async () => {
      const first = await atAWedding(karibu, { guests: 6 });
      const second = await atAWedding(karibu, { guests: 5, host: first.host });
      await first.invite('not_sent', SHORT);

      const { refusal } = await second.preview('invite', 'not_sent', SHORT);
      const refused = await assertRefused(second.trySend('invite', 'not_sent', SHORT), 422, 'sms_budget', /5 SMS.* 4 /);
      assert.deepEqual([refusal, refused.limit, refused.used, refused.needed], [refused, 10, 6, 5]);
      assert.deepEqual(await second.get('sends'), []);

      await (await atAWedding(karibu, { guests: 10 })).invite('not_sent', SHORT);
      await karibu.travelBy('23 hours');
      await assertRefused(second.trySend('invite', 'not_sent', SHORT), 422, 'sms_budget');
      await karibu.travelBy('61 minutes');
      assert.equal((await second.invite('not_sent', SHORT)).total, 5);
    });

    it('give back what certainly failed or was stopped, and nothing for a deleted guest or a hand-over', async () => {
      const w = await atAWedding(karibu, { guests: 20 });
      w.failFor(w.guests.slice(0, 2));
      w.failFor([w.guests[2]], RESULTS.unknown);
      await w.invite(w.guests.slice(0, 6), SHORT);
      await w.host.ok.delete(`/guests/${w.guests[5].id}`);
      assert.equal(await spent(w), 4);

      await karibu.gateway.goDown();
      const { id } = await w.queue('invite', w.guests.slice(6, 8), ownWords('{venue}'));
      await w.host.ok.patch(`/days/${w.day.id}`, { venue: 'V'.repeat(150) });
      assert.equal(await spent(w), 8);
      await w.host.ok.delete(`/sends/${id}`);
      await karibu.gateway.comeBack();

      const heir = await addMember(karibu, w.host, { event: w.event, role: 'editor' });
      await w.host.ok.patch(`/events/${w.event.id}/members/${heir.member.id}`, { role: 'owner' });
      assert.equal(await spent(w), 4);
    });

    it('keep what was undelivered, since it is billed, though its guest gets their place back', async () => {
      const w = await atAWedding(karibu, { guests: 20 });
      w.failFor(w.guests, RESULTS.undelivered);
      await w.invite(w.guests.slice(0, 6), SHORT);
      assert.deepEqual([await spent(w), (await w.guest(0)).invitesToday, (await w.get('summary')).smsUsed], [6, 0, 6]);
    });

    it('cancel the queued texts that a longer venue takes past the budget, and leave those open', async () => {
      const w = await atAWedding(karibu, { guests: 10 });
      await karibu.gateway.goDown();
      const invitation = await w.queue('invite', 'not_sent', ownWords('{venue}'));
      await w.host.ok.patch(`/days/${w.day.id}`, { venue: 'V'.repeat(150) });
      await karibu.gateway.comeBack();
      const { counts, open } = await w.settled(invitation);
      assert.deepEqual([counts.delivered, open.failed, (await w.get('summary')).smsUsed], [5, 5, 10]);
    });

    it('keep only the reason of a refusal that skipped many, and repeat that', async () => {
      const w = await atAWedding(karibu, { guests: 200 });
      const ask = () => w.host.post(`/days/${w.day.id}/sends`, order('reminder', 'all'), { 'idempotency-key': 'many' });
      const [first, again] = [await ask(), await ask()];
      assert.deepEqual([first.body.skipped.length, again.status, again.body.message], [200, 422, first.body.message]);
      assert.ok((await karibu.db.value("select length(answer::text) from idempotency_keys where key = 'many'")) < 200);
    });

    it("let only one of a creator's events have what is left, when they send at once", async () => {
      const weddings = [await atAWedding(karibu, { guests: 6 })];
      while (weddings.length < 5) weddings.push(await atAWedding(karibu, { guests: 6, host: weddings[0].host }));
      const answers = await Promise.all(weddings.map((w) => w.trySend('invite', 'not_sent', SHORT)));
      assert.deepEqual(answers.map(({ body }) => body.code ?? body.queued).sort(), [6, ...Array(4).fill('sms_budget')]);
    });
  },
  { ...LIVE, SMS_DAILY_LIMIT: '10' },
);
