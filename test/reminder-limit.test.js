import assert from 'node:assert/strict';
import { it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { addGuests, createWedding, order, sendAndSettle } from './support/wedding.js';

onBothEngines('three reminders a day', (karibu) => {
  async function invitedGuest(at, timeZone) {
    await karibu.travelTo(at);
    const owner = await karibu.signIn();
    const { event, day, guests } = await createWedding(owner, {
      guests: 1,
      event: { timeZone },
      day: { startsAt: null },
    });
    await sendAndSettle(owner, day, 'invite', 'not_sent');
    return {
      owner,
      event,
      day,
      guest: guests[0],
      async remind(times) {
        for (let count = 0; count < times; count += 1) await sendAndSettle(owner, day, 'reminder', 'all');
      },
      tryReminder: () => owner.post(`/days/${day.id}/sends`, order('reminder', 'all')),
      today: async () => (await owner.ok.get(`/days/${day.id}/guests`))[0].remindersToday,
    };
  }

  for (const [title, timeZone, start, midnight] of [
    ['in Dar es Salaam', 'Africa/Dar_es_Salaam', '2027-06-11T21:01:00Z', '2027-06-12T21:00:00Z'],
    ['on a day of 23 hours', 'Europe/London', '2027-03-28T00:01:00Z', '2027-03-28T23:00:00Z'],
    ['on a day of 25 hours', 'Europe/London', '2027-10-30T23:01:00Z', '2027-11-01T00:00:00Z'],
  ]) {
    it(`refuses the fourth until midnight at the venue, ${title}`, async () => {
      const { remind, tryReminder, today } = await invitedGuest(start, timeZone);
      await remind(3);
      await karibu.travelTo(Date.parse(midnight) - 60_000);
      await assertRefused(tryReminder(), 422, 'reminder_limit', /3 reminders/);
      assert.equal(await today(), 3);
      await karibu.travelTo(Date.parse(midnight) + 1_000);
      assert.equal(await today(), 0);
      await remind(3);
    });
  }

  const NOON = '2027-06-12T09:00:00Z';

  it('counts a resend, gives a failed place back, and keeps an unknown one', async () => {
    const { guest, remind, today } = await invitedGuest(NOON);
    for (const [result, expected] of [
      [RESULTS.networkRefused, 0],
      [RESULTS.unknown, 1],
      [RESULTS.undelivered, 1],
      [RESULTS.delivered, 2],
    ]) {
      karibu.gateway.answers.set(guest.phone, result);
      await remind(1);
      assert.equal(await today(), expected, result.outcome);
    }
  });

  it('keeps the count and the opt-out when a guest is deleted and added again', async () => {
    const { owner, day, guest, remind, tryReminder } = await invitedGuest(NOON);
    await remind(3);
    await karibu.stranger.post(`${new URL(guest.cardUrl).pathname}/stop`);
    await owner.ok.delete(`/guests/${guest.id}`);
    const [again] = await addGuests(owner, day, 1);

    assert.equal((await sendAndSettle(owner, day, 'invite', 'not_sent')).counts.delivered, 1);
    await assertRefused(tryReminder(), 422, 'opted_out');
    await karibu.stranger.post(`${new URL(again.cardUrl).pathname}/resume`);
    await assertRefused(tryReminder(), 422, 'reminder_limit');
  });

  it('counts each day list by itself', async () => {
    const { owner, event, remind } = await invitedGuest(NOON);
    await remind(3);
    const party = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
    assert.equal((await addGuests(owner, party, 1))[0].remindersToday, 0);
  });

  it('keeps the time zone for 24 hours after a reminder', async () => {
    const { owner, event, remind } = await invitedGuest(NOON);
    const moveTo = (timeZone) => owner.patch(`/events/${event.id}`, { timeZone });
    await remind(1);
    await karibu.travelBy('23 hours');
    await assertRefused(moveTo('Pacific/Auckland'), 422, 'time_zone_locked');
    assert.equal((await moveTo(event.timeZone)).status, 200);
    await karibu.travelBy('61 minutes');
    assert.equal((await moveTo('Pacific/Auckland')).status, 200);
  });
});
