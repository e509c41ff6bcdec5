import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { addressOf } from './support/card-page.js';
import { onBothEngines } from './support/in-process.js';
import { createWedding } from './support/wedding.js';

onBothEngines('answers on the card', (karibu) => {
  let owner, day, guest, path;
  beforeEach(async () => {
    owner = await karibu.signIn();
    const wedding = await createWedding(owner, { guests: [{ name: 'Asha Mushi', phone: '0712000001', partySize: 3 }] });
    [day, [guest]] = [wedding.day, wedding.guests];
    path = new URL(guest.cardUrl).pathname;
  });
  const stored = () => owner.ok.get(`/guests/${guest.id}`);
  const page = () => karibu.stranger.ok.get(path);
  const press = (action) => karibu.stranger.post(`${path}/${action}`);
  const sayComing = (payload, headers) =>
    karibu.app.inject({
      method: 'POST',
      url: `${path}/coming`,
      headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
      payload,
    });

  it('takes the whole party as coming, unless it is told how many', async () => {
    assert.equal((await sayComing('')).statusCode, 303);
    assert.equal((await stored()).comingCount, 3);
    await sayComing('count=2');
    assert.equal((await stored()).comingCount, 2);
    assert.match(await page(), /expecting 2 people[^]*<option selected>2/);
    assert.equal((await stored()).partySize, 3);
  });

  it('refuses any other count, and changes nothing', async () => {
    for (const count of ['0', '4', '-1', '1.5', 'two', '', '1e0', '1&count=2']) {
      const refusal = await sayComing(`count=${count}`);
      assert.deepEqual([refusal.statusCode, refusal.json().field], [422, 'count'], count);
    }
    const { statusCode, body } = await sayComing('count=4', { accept: 'text/html' });
    assert.equal(statusCode, 422);
    assert.match(body, new RegExp(`from 1 to 3[^]*href="${path}\\?lang=en">Back to your card[^]*1 hadi 3`));
    const { comingAt, cardOpenedAt } = await stored();
    assert.deepEqual([comingAt, cardOpenedAt], [null, null]);
  });

  it('keeps the time of an answer that is repeated, and lets each answer clear the other', async () => {
    await press('not-coming');
    const { notComingAt } = await stored();
    await karibu.travelBy('1 minute');
    await press('not-coming');
    assert.ok(notComingAt && notComingAt === (await stored()).notComingAt);
    assert.match(await page(), /Your QR code[^]*I can come after all/);

    await press('coming');
    assert.equal((await stored()).notComingAt, null);
    await press('not-coming');
    const { comingAt, comingCount } = await stored();
    assert.deepEqual([comingAt, comingCount], [null, null]);
  });

  it('does not let a guest who is inside say that they cannot come', async () => {
    await owner.ok.post(`/guests/${guest.id}/checkin`);
    assert.doesNotMatch(await page(), /I cannot come|I am coming/);
    await press('not-coming');
    assert.equal((await stored()).notComingAt, null);
  });

  it('asks nothing once the day is over, but still offers to stop reminders', async () => {
    await owner.ok.patch(`/days/${day.id}`, { startsAt: new Date(Date.now() - 25 * 3_600_000).toISOString() });
    assert.doesNotMatch(await page(), /Will you come|Add to calendar/);
    assert.match(await page(), /Stop reminders[^]*also stops texts about a new date/);
  });

  it("lifts a host's stop, and makes it the guest's own when they stop too", async () => {
    const stopAsHost = (optedOut) => owner.patch(`/guests/${guest.id}`, { optedOut });
    await stopAsHost(true);
    assert.match(await page(), /The hosts have stopped your reminders[^]*Get reminders again/);
    await press('resume');
    assert.equal((await stored()).optedOutAt, null);

    await stopAsHost(true);
    await press('stop');
    assert.match(await page(), /Reminders are stopped/);
    assert.equal((await stopAsHost(false)).status, 403);
  });

  it('has no reminders to stop for a guest with no phone', async () => {
    guest = await owner.ok.post(`/days/${day.id}/guests`, { name: 'Mzee Kimaro', phone: null });
    path = new URL(guest.cardUrl).pathname;
    assert.match(await page(), /I am coming/);
    assert.doesNotMatch(await page(), /Stop reminders/);
    assert.equal((await press('stop')).status, 303);
    assert.equal((await stored()).optedOutAt, null);
  });

  for (const [detail, edit] of [
    ['venue', () => owner.ok.patch(`/days/${day.id}`, { venue: 'Mlimani City' })],
    ['partySize', () => owner.ok.patch(`/guests/${guest.id}`, { partySize: 4 })],
  ]) {
    it(`tells a new ${detail} only through a page that shows it`, async () => {
      const oldPage = await page();
      assert.equal((await karibu.stranger.post(addressOf('opened', oldPage))).status, 204);
      await edit();

      assert.equal((await karibu.stranger.post(addressOf('opened', oldPage))).status, 205);
      assert.equal((await karibu.stranger.post(addressOf('coming', oldPage))).headers.location, path);
      const { outdated, comingAt } = await stored();
      assert.deepEqual([outdated, Boolean(comingAt)], [[detail], true]);

      await karibu.stranger.post(addressOf('opened', await page()));
      assert.deepEqual((await stored()).outdated, []);
    });
  }
});
