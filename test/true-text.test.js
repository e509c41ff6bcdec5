import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { atAWedding, ownWords } from './support/sends.js';

onBothEngines('the text of a send', (karibu) => {
  let w, guests;
  const start = async (options) => ({ guests } = w = await atAWedding(karibu, options));
  const changeDay = (changes) => w.host.ok.patch(`/days/${w.day.id}`, changes);
  const saying = (pattern) => w.texts().filter((text) => pattern.test(text)).length;
  beforeEach(() => start({ guests: 2 }));
  afterEach(() => karibu.gateway.comeBack());

  it('has the old venue only where it was claimed before the change', async () => {
    await start({ guests: 60 });
    await w.invite();
    w.mendNetwork();
    let answer;
    w.failFor(guests, new Promise((resolve) => (answer = resolve)));
    const reminder = await w.queue('reminder', 'all');
    await w.atGateway(8);
    await changeDay({ venue: 'Mlimani Hall' });
    answer(RESULTS.delivered);
    await w.settled(reminder);
    assert.deepEqual([saying(/Msasani/), saying(/Mlimani/)], [8, 52]);
  });

  it("follows the date, the label, the hosts' names and the guest's own details", async () => {
    await karibu.gateway.goDown();
    const invitation = await w.queue('invite', 'not_sent');
    await changeDay({ startsAt: '2027-07-03T08:00:00Z', label: 'Nikah' });
    await w.host.ok.patch(`/events/${w.event.id}`, { hostNames: 'Asha and Juma' });
    await w.host.ok.patch(`/guests/${guests[0].id}`, { name: 'Mama Kimaro', partySize: 7 });
    await karibu.gateway.comeBack();
    await w.settled(invitation);
    assert.equal(saying(/Nikah \(Asha and Juma\), Sat 3 Jul at 11:00/), 2);
    assert.equal(saying(/^Dear Mama Kimaro, .* Admits 7\./), 1);
  });

  it('is cancelled, with the reason, when it can no longer be written, and stays open', async () => {
    await w.invite();
    for (const [wording, change, reason] of [
      [ownWords(`${'a'.repeat(200)} {venue}`), { venue: 'V'.repeat(200) }, /no longer fitted/],
      [ownWords('Meet at {venue}'), { venue: '' }, /was removed/],
      [{}, { startsAt: '2027-01-01T08:00:00Z' }, /into the past/],
    ]) {
      await karibu.gateway.goDown();
      const reminder = await w.queue('reminder', [guests[0]], wording);
      await changeDay(change);
      const [{ errorCode, error, open }] = (await w.read(reminder)).guests;
      assert.deepEqual([errorCode, open, (await w.guest(0)).remindersToday], ['cancelled', true, 0]);
      assert.match(error, reason);

      await changeDay({ venue: 'Hall', startsAt: w.day.startsAt });
      await karibu.gateway.comeBack();
      assert.equal((await w.resend(reminder)).queued, 1);
      await karibu.travelBy('1 day');
    }
  });

  it("says how much to take out for every guest's to fit", async () => {
    await start({ guests: ['Al', 'Mama Zawadi Kweka-Massawe'].map((name, n) => ({ name, phone: `071300000${n}` })) });
    const of = (length) => ownWords(`{name} ${'a'.repeat(length)}`);
    const { tooLongBy } = await assertRefused(w.trySend('invite', 'not_sent', of(290)), 422, 'too_long');
    const nearly = await w.preview('invite', 'not_sent', of(291 - tooLongBy));
    assert.deepEqual([nearly.guestIds, nearly.tooLongBy], [[guests[0].id], 1]);
    assert.equal((await w.invite('not_sent', of(290 - tooLongBy))).total, 2);
  });

  it('keeps emoji as typed', async () => {
    await w.invite([guests[0]], ownWords('Karibu 👰‍♀️ ❤️'));
    assert.equal(w.texts()[0].split('\n')[0], 'Karibu 👰‍♀️ ❤️');
  });

  it('is refused with a hole or a stray brace in it', async () => {
    await changeDay({ startsAt: null, venue: '' });
    const trying = (text) => w.trySend('invite', 'not_sent', ownWords(text));
    await assertRefused(trying('See you on {date} at {venue}'), 422, 'missing_detail', /no date/);
    await assertRefused(trying('See you at {venue}'), 422, 'missing_detail', /no venue/);
    await assertRefused(trying('Hi {name, welcome'), 422, 'unknown_placeholder', /\{name,/);
    await assertRefused(trying('Hi {{name}}'), 422, 'unknown_placeholder', /\{\{name\}\}/);
    assert.deepEqual([w.texts(), await w.get('sends')], [[], []]);
  });

  it("is only the host's own words once the day is over", async () => {
    await w.invite();
    w.failFor([guests[1]]);
    const failed = await w.remind([guests[1]]);
    await w.host.ok.post(`/guests/${guests[0].id}/checkin`);
    w.mendNetwork();
    await karibu.travelTo(Date.parse(w.day.startsAt) + 24 * 3_600_000 + 1_000);

    await assertRefused(w.trySend('reminder', 'all'), 422, 'day_over');
    await assertRefused(w.trySend('reminder', 'all', { templateId: 'update' }), 422, 'day_over');
    await assertRefused(w.tryResend(failed), 422, 'day_over');
    await w.remind('arrived', ownWords('Asante, {name}!'));
    assert.deepEqual(w.texts(), [`Asante, ${guests[0].name}!`]);
  });
});
