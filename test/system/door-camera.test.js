// The door's camera and decoder in a browser.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metered } from '../../bench/support/metered.js';
import { needsBrowser, see, tap } from '../support/browser.js';
import { camerasRunning, filmCard, holdUp } from '../support/camera.js';
import { prepareFirstScan, scanFirstCard } from '../support/first-scan.js';
import {
  checkIn,
  openGate,
  prepareWedding,
  resultCard,
  scan,
  seeResult,
  setHidden,
  shareVenue,
} from '../support/gate.js';
import { openApp } from '../support/open-app.js';
import { eventually } from '../support/waiting.js';

const venue = shareVenue();

test('the card page scans under forced dark mode, 320 px wide', needsBrowser, async (t) => {
  const { guests, scanner } = await prepareWedding(venue.server);
  const camera = await filmCard(venue.browser, guests[0], { width: 320, darkened: true });
  await seeResult(await openApp(t, venue.server, { token: scanner.token, camera }), 'green', guests[0].name);
});

test('search and the background release the camera, and leave no old card', needsBrowser, async (t) => {
  const { guests, scanner } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner);
  const seeCameras = (count) => eventually(async () => assert.equal(await camerasRunning(page), count));
  const ways = [
    [() => tap(page, 'Name', 'tab'), () => tap(page, 'Scan', 'tab')],
    [() => setHidden(page, true), () => setHidden(page, false)],
    [() => tap(page, 'Menu'), () => tap(page, 'Back')],
  ];
  for (const [index, [leave, comeBack]] of ways.entries()) {
    await scan(page, guests[index]);
    await seeResult(page, 'green', guests[index].name);
    await leave();
    await seeCameras(0);
    await holdUp(page, null);
    await comeBack();
    await seeCameras(1);
    assert.equal(await resultCard(page).count(), 0);
  }
  await checkIn(page, guests[0]);
});

/** In the page: the faults of Android's Chrome and of Safari 15, and a camera that answers as `window.nextCamera` says. */
function awkwardBrowser() {
  if (location.href === 'about:blank') return;
  window.BarcodeDetector = class {
    detect = async () => [];
  };
  delete Navigator.prototype.permissions;
  const { getUserMedia } = navigator.mediaDevices;
  navigator.mediaDevices.getUserMedia = async () => {
    const answer = window.nextCamera;
    window.nextCamera = null;
    if (answer === 'blank') return new MediaStream([new MediaStreamTrackGenerator('video')]);
    if (answer) throw new DOMException('No camera', answer);
    return getUserMedia();
  };
}

test("codes are read whatever the browser's own decoder and permissions do", needsBrowser, async (t) => {
  const { guests, scanner } = await prepareWedding(venue.server);
  const page = await openGate(t, venue, scanner, { scripts: [awkwardBrowser] });
  const takeCamera = (answer) =>
    page.evaluate((next) => {
      window.nextCamera = next;
      window.camera.tracks.forEach((track) => track.stop());
    }, answer);
  await checkIn(page, guests[0]);

  // A grant that lapses ends the track, and the app asks again by itself.
  await takeCamera(null);
  await checkIn(page, guests[1]);
  await holdUp(page, null);
  await tap(page, 'Close result');

  await takeCamera('NotAllowedError');
  await see(page, 'The camera is not allowed');
  await page.evaluate(() => (window.nextCamera = 'NotReadableError'));
  await tap(page, 'Allow camera');
  await see(page, 'The camera did not start');

  await page.evaluate(() => (window.nextCamera = 'blank'));
  await tap(page, 'Try again');
  await page.waitForFunction(() => document.querySelector('video')?.srcObject);
  await page.clock.install();
  await page.clock.runFor(7_000);
  await see(page, 'The camera did not start');
  await tap(page, 'Try again');
  await checkIn(page, guests[2]);
});

/** In the page: a phone with a front camera and three rear ones, of which the second will not start. */
function manyCameras() {
  if (location.href === 'about:blank') return;
  const { getUserMedia } = navigator.mediaDevices;
  const labels = {
    selfie: 'camera2 1, facing front',
    wide: 'camera2 2, facing back',
    depth: '',
    main: 'camera2 0, facing back',
  };
  navigator.mediaDevices.enumerateDevices = async () =>
    Object.entries(labels).map(([deviceId, label]) => ({ kind: 'videoinput', deviceId, label }));
  navigator.mediaDevices.getUserMedia = async ({ video }) => {
    const deviceId = video.deviceId?.exact ?? 'wide';
    if (deviceId === 'depth') throw new DOMException('No picture', 'NotReadableError');
    const stream = await getUserMedia();
    stream.getVideoTracks()[0].getSettings = () => ({ deviceId });
    return stream;
  };
}

test(
  'a button steps through the rear cameras, past one that fails, and the choice is kept',
  needsBrowser,
  async (t) => {
    const { guests, scanner } = await prepareWedding(venue.server);
    const page = await openGate(t, venue, scanner, { scripts: [manyCameras] });
    const running = () =>
      page.evaluate(() =>
        window.camera.tracks
          .filter(({ readyState }) => readyState === 'live')
          .map((track) => track.getSettings().deviceId),
      );
    const seeCamera = (id) => eventually(async () => assert.deepEqual(await running(), [id]));
    for (const [number, id] of [
      [2, 'wide'],
      [3, 'main'],
    ]) {
      await tap(page, 'Change camera');
      await see(page, `Camera ${number} of 3`);
      await seeCamera(id);
    }
    await page.reload();
    await seeCamera('main');
    await checkIn(page, guests[0]);
  },
);

test('from an empty cache to a green result and "Ready offline" is at most 700 KB', needsBrowser, async (t) => {
  const { phone, camera } = await prepareFirstScan(venue);
  const link = await metered(venue.server);
  t.after(link.stop);
  const page = await openApp(t, link, { camera, serviceWorkers: 'allow' });
  await scanFirstCard(page, phone);
  await see(page, 'Ready offline, 600 guests');
  assert.ok(link.bytes() <= 700_000, `${link.bytes()} bytes`);
});
