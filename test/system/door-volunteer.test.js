// A volunteer's first evening: their language, the sounds, the notices, the printed list, and a start with no signal.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, dayScreen, fill, needsBrowser, see, seeNo, seeTitle, tap } from '../support/browser.js';
import { checkIn, openAs, prepareWedding, setHidden, shareVenue, typeCode } from '../support/gate.js';

const venue = shareVenue();

/** In the page: counts the sounds that are played. */
function listen() {
  const { start } = OscillatorNode.prototype;
  window.sounds = 0;
  OscillatorNode.prototype.start = function () {
    window.sounds += 1;
    start.call(this);
  };
}

test(
  'a Kiswahili phone has a Kiswahili door at an English event, and a choice outlasts that',
  needsBrowser,
  async (t) => {
    const { event, day, guests, owner } = await prepareWedding(venue.server);
    await owner.ok.post(`/events/${event.id}/members`, { phone: '+255712300001', role: 'scanner', dayIds: [day.id] });
    const page = await openAs(t, venue, {}, { locale: 'sw-TZ', scripts: [listen] });

    await fill(page, 'Namba ya simu', '0712 300');
    await tap(page, 'Tuma namba ya siri');
    await see(page, 'Namba hii ya simu ni fupi mno.');
    await fill(page, 'Namba ya simu', '0712 300 001');
    await tap(page, 'Tuma namba ya siri');
    await fill(page, 'Namba ya siri ya tarakimu 6', '000000');
    await see(page, 'Umebakiza majaribio 4.');
    await fill(page, 'Namba ya siri ya tarakimu 6', '123456');
    await fill(page, 'Jina lako', 'Pendo');
    await tap(page, 'Endelea');
    await seeTitle(page, 'Harusi');
    await see(page, 'Tayari bila mtandao, wageni 3');
    await tap(page, 'Namba', 'tab');
    await page.keyboard.type(guests[0].doorCode);
    await see(page, 'Yupo kwenye orodha');
    await tap(page, 'Ingiza');
    await see(page, /^Ameingia$/);
    await assertAccessible(page);
    assert.equal(await page.evaluate(() => window.sounds), 2);

    await tap(page, 'Menyu');
    await tap(page, 'Futa akaunti');
    await tap(page.getByRole('dialog'), 'Ghairi');
    await tap(page, /^Sauti/, 'checkbox');
    await tap(page, 'English', 'radio');
    await tap(page, 'Back');
    await page.reload();
    await checkIn(page, guests[1], typeCode);
    assert.equal(await page.evaluate(() => window.sounds), 0);
  },
);

test("on any other phone the door speaks the event's language", needsBrowser, async (t) => {
  const { event, owner, scanner } = await prepareWedding(venue.server);
  const page = await openAs(t, venue, scanner);
  await see(page, 'Ready offline, 3 guests');
  await owner.ok.patch(`/events/${event.id}`, { language: 'sw' });
  await see(page, 'Tayari bila mtandao, wageni 3');
});

/** In the page: Safari's audio session, its storage, and its wake lock, which it gives only after a tap. */
function likeSafari() {
  window.asked = { locks: [], persist: 0 };
  let isTapped = false;
  window.addEventListener('click', () => (isTapped = true), true);
  async function request() {
    if (!isTapped) throw new DOMException('No tap', 'NotAllowedError');
    isTapped = false;
    const lock = { released: false, release: async () => (lock.released = true) };
    window.asked.locks.push(lock);
    return lock;
  }
  Object.defineProperties(navigator, {
    audioSession: { value: { type: 'auto' } },
    wakeLock: { value: { request } },
    storage: { value: { persist: async () => (window.asked.persist += 1) } },
  });
}

test(
  'the door asks for what Safari withholds: sound when muted, storage, and a screen that stays on',
  needsBrowser,
  async (t) => {
    const { scanner } = await prepareWedding(venue.server);
    const page = await openAs(t, venue, scanner, { scripts: [likeSafari] });
    const seeLocks = (count) =>
      page.waitForFunction((held) => window.asked.locks.filter(({ released }) => !released).length === held, count);
    await see(page, /^Ready offline/);
    assert.deepEqual(await page.evaluate(() => [navigator.audioSession.type, window.asked.persist]), ['playback', 1]);
    for (const way of ['Name', 'Door code']) {
      await seeLocks(0);
      await tap(page, way, 'tab');
      await seeLocks(1);
      await setHidden(page, true);
      await setHidden(page, false);
    }
  },
);

test(
  '"Ready offline" waits for the decoder and the saved app, whose bare address then starts',
  needsBrowser,
  async (t) => {
    const { guests, scanner } = await prepareWedding(venue.server);
    function onPoorSignal() {
      if (location.href === 'about:blank' || sessionStorage.hasStarted) return;
      sessionStorage.hasStarted = true;
      const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
      const isLetThrough = new Promise((resolve) => (window.letThrough = resolve));
      navigator.serviceWorker.register = (...given) => isLetThrough.then(() => register(...given));
      window.Worker = class extends Worker {
        constructor(url) {
          super(window.hasDecoder ? url : '/app/cut-off.js');
        }
      };
    }
    const page = await openAs(t, venue, scanner, { serviceWorkers: 'allow', scripts: [onPoorSignal] });
    await see(page, '0 of 3 guests in');
    await see(page, 'Getting the scanner ready');
    await page.evaluate(() => (window.hasDecoder = true));
    await see(page, 'App not saved yet: keep this page open');
    await page.evaluate(() => window.letThrough());
    await see(page, 'Ready offline, 3 guests');

    const browser = await page.context().newCDPSession(page);
    const { errors, data } = await browser.send('Page.getAppManifest');
    assert.deepEqual([errors, JSON.parse(data).start_url], [[], '/app/']);
    const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
    assert.deepEqual(
      installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
      [],
    );

    await page.waitForFunction(() => JSON.stringify(localStorage).includes('startsAt'));
    await page.context().setOffline(true);
    await page.goto('/');
    await see(page, 'Ready offline, 3 guests');
    await checkIn(page, guests[0], typeCode);
  },
);

test('one tap dismisses every notice', needsBrowser, async (t) => {
  const { guests, owner, scanner } = await prepareWedding(venue.server);
  const page = await openAs(t, venue, scanner);
  await see(page, /^Ready offline/);
  await page.context().setOffline(true);
  for (const guest of guests) {
    await checkIn(page, guest, typeCode);
    await owner.ok.post(`/guests/${guest.id}/checkin`);
  }
  await page.context().setOffline(false);
  await tap(page, /3 check-ins to look at/);
  await tap(page, 'Dismiss all');
  await seeNo(page, /to look at|another device/);
});

test(
  "while the server hangs, the saved list prints at once, with its age, in the event's language",
  needsBrowser,
  async (t) => {
    const { event, day, owner } = await prepareWedding(venue.server);
    await owner.ok.patch(`/events/${event.id}`, { language: 'sw' });
    const scripts = [() => (window.print = () => (window.top.printed = document.body.innerText))];
    const page = await openAs(t, venue, owner, { path: dayScreen(day, 'door-log'), scripts });
    await see(page, /^As saved on this device at \d\d:\d\d/);
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('startsAt'));

    await page.route(
      (url) => !url.pathname.startsWith('/app/'),
      () => {},
    );
    await page.reload();
    await page.getByRole('button', { name: 'Print list' }).click({ timeout: 9_000 });
    const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();
    assert.match(printed, /: Harusi\s+Kadi: 3. Watu: 7. Orodha ilivyokuwa \w+ \d+ \w+ \d{4}, saa \d/);
    assert.match(printed, /Jina\sWatu\sNamba ya mlangoni\sAmefika\sAsha Binti Said Mushi\s1\s\d{6}/);
  },
);
