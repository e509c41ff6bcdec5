// A volunteer in the dark, with a queue: every tap here has its true time, and some come more than once.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { dayScreen, needsBrowser, see } from '../support/browser.js';
import { openAs, prepareWedding, resultCard, seeResult, shareVenue } from '../support/gate.js';
import { eventually } from '../support/waiting.js';

const venue = shareVenue();
const SMALL_PHONE = { width: 320, height: 568 };
const READING_MS = 500;

const GUESTS = ['Asha', 'Baraka', 'Chausiku', 'Daudi', 'Eliya', 'Furaha', 'Gema', 'Hamisi'].map((name, index) => ({
  name: `${name} Christopher Mwakalinga`,
  phone: `071200000${index}`,
  partySize: 1 + (index % 2),
}));

/** In the page: notes, for each check-in that is posted, how long its guest's name had been on the result card. */
function watchCheckIns(names) {
  const upSince = new Map();
  window.readFor = [];
  new MutationObserver(() => {
    const text = document.querySelector('[aria-label="Result"]')?.textContent ?? '';
    for (const [id, name] of names) {
      if (!text.includes(name)) upSince.delete(id);
      else if (!upSince.has(id)) upSince.set(id, performance.now());
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (method, url, ...rest) {
    const id = /guests\/(\w+)\/checkin/.exec(url)?.[1];
    if (id) window.readFor.push(performance.now() - (upSince.get(id) ?? Infinity));
    open.call(this, method, url, ...rest);
  };
}

/**
 * In the page: taps `element`, and again for each of `slips`, `{afterMs, dx, dy}`, on whatever is under the finger by
 * then. The page's own timers space them, so a busy machine cannot make a slip later than the verdict's half second.
 */
async function tapWithSlips(element, slips) {
  const { x, y, width, height } = element.getBoundingClientRect();
  const startedAt = performance.now();
  function tapAt({ afterMs, dx, dy }) {
    const spot = { clientX: x + width / 2 + dx, clientY: y + height / 2 + dy };
    const event = new MouseEvent('click', { ...spot, bubbles: true });
    Object.defineProperty(event, 'timeStamp', { value: startedAt + afterMs });
    document.elementFromPoint(spot.clientX, spot.clientY)?.dispatchEvent(event);
  }
  const later = slips.map((slip) => new Promise((done) => setTimeout(() => done(tapAt(slip)), slip.afterMs)));
  tapAt({ afterMs: 0, dx: 0, dy: 0 });
  await Promise.all(later);
}

const drift = fc.integer({ min: -25, max: 25 });
const slip = fc.record({ afterMs: fc.integer({ min: 40, max: 450 }), dx: drift, dy: drift });

/** A door, and a volunteer whose taps slip as `seed` says. */
async function shakyVolunteer(t, { seed, isHost }) {
  const wedding = await prepareWedding(venue.server, GUESTS);
  const { day, guests, owner, scanner } = wedding;
  const options = { path: dayScreen(day, 'door'), viewport: SMALL_PHONE, realTaps: true };
  const page = await openAs(t, venue, isHost ? owner : scanner, options);
  await see(page, /^Ready offline/);
  await page.evaluate(
    watchCheckIns,
    guests.map(({ id, name }) => [id, name]),
  );
  const slips = fc.sample(fc.array(slip, { minLength: 1, maxLength: 2 }), { seed, numRuns: 60 });
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });

  async function tap(locator, extraTaps = slips.pop()) {
    await locator.click({ trial: true });
    await locator.evaluate(tapWithSlips, extraTaps);
    if (extraTaps.length > 0) await sleep(READING_MS);
  }

  // A digit doubled within a code cannot be told from a mistyped code, so only the last one slips.
  async function type({ doorCode }, lastSlips) {
    for (const digit of doorCode.slice(0, -1)) await tap(control(digit), []);
    await tap(control(doorCode.at(-1)), lastSlips);
  }

  async function admit(guest) {
    await seeResult(page, 'solid green', guest.name);
    await tap(control('Check in'));
  }

  async function assertInside(expected, walkIns = 0) {
    const counts = guests.map((guest) => (expected.includes(guest) ? guest.partySize : 0));
    await eventually(async () => {
      const summary = await owner.ok.get(`/days/${day.id}/summary`);
      const stored = (await wedding.stored()).map(({ checkedInCount }) => checkedInCount);
      assert.deepEqual([stored, summary.walkIns, summary.extraPeople], [counts, walkIns, 0]);
    });
    const readFor = await page.evaluate(() => window.readFor);
    assert.ok(readFor.length >= expected.length && readFor.every((ms) => ms >= READING_MS), `read for ${readFor} ms`);
  }

  return { page, guests, control, tap, type, admit, assertInside };
}

test('extra taps on the keypad and a result change nothing', needsBrowser, async (t) => {
  const { page, guests, control, tap, type, admit, assertInside } = await shakyVolunteer(t, { seed: 18 });
  await tap(control('Door code', 'tab'));
  for (const guest of guests.slice(0, 2)) {
    await type(guest);
    await seeResult(page, 'solid green', guest.name);
    const [card, party] = [resultCard(page), resultCard(page).getByText(/^Party of/)];
    const [box, line, button] = await Promise.all([card, party, control('Check in')].map((each) => each.boundingBox()));
    assert.ok(box.y > 0 && line.y + line.height <= button.y, 'the name and the party are in view');
    await admit(guest);
    await seeResult(page, 'pale green', guest.name);
  }

  // A digit that comes too late to be a double tap leaves the verdict up, and joins no code.
  await type(guests[2]);
  await tap(control('7'), []);
  await admit(guests[2]);
  await type(guests[3]);
  await seeResult(page, 'solid green', guests[3].name);
  await tap(control('Close result'));

  // Codes that are typed behind a green card come up in turn, after a check-in and after a close.
  for (const guest of guests.slice(4, 7)) await type(guest, guest === guests[4] ? undefined : []);
  await see(page, 'Another code is waiting');
  await admit(guests[4]);
  await seeResult(page, 'solid green', guests[5].name);
  await tap(control('Close result'));
  await admit(guests[6]);
  await assertInside([0, 1, 2, 4, 6].map((index) => guests[index]));
});

test("extra taps under Name, and on a host's buttons, change nothing", needsBrowser, async (t) => {
  const { page, guests, control, tap, admit, assertInside } = await shakyVolunteer(t, { seed: 19, isHost: true });
  const search = page.getByRole('searchbox');
  async function find({ name }) {
    await search.fill('mwakalinga');
    await tap(control(new RegExp(`^${name}`)));
    await see(resultCard(page), name);
  }
  await tap(control('Name', 'tab'));
  // The lower rows lie where Check in is about to be.
  for (const guest of guests.slice(1, 4)) {
    await find(guest);
    await admit(guest);
    await seeResult(page, 'pale green', guest.name);
    assert.equal(await search.inputValue(), '');
  }
  await tap(control('Admit 1 extra'));
  await seeResult(page, 'pale green', `With ${guests[3].name}`);

  await find(guests[7]);
  await tap(control('Close result'));
  await find(guests[2]);
  await seeResult(page, 'amber', 'Already checked in');

  await search.fill('The band');
  await tap(control('Admit without a card'));
  await tap(control('One more'), []);
  await tap(control('Admit 2 people'));
  await seeResult(page, 'pale green', 'The band');
  await assertInside(guests.slice(1, 4), 3);
});
