import { TRANSLATORS } from '@/lib/language/translators';
import { describeNotice } from '@/lib/scanner/wording';
import { DAY, guestNumber, refusal, rosterAnswer, scriptedPhone } from '@/testing/door/scripted-door';

const { dayId } = DAY;
const guests = [guestNumber(1, { name: 'Asha' }), guestNumber(2, { name: 'Juma' })];
const DAY_MS = 86_400_000;
const shutOut = () => refusal(404, 'not_found');
const codes = (door) => door.backlog().notices.map(({ refusal }) => refusal.code);

function welcomes({ path, body }) {
  if (!body) return rosterAnswer(guests);
  return { status: 200, body: { id: path.split('/')[2], checkedInAt: body.scannedAt, checkedInCount: body.count } };
}

/** What the app's timer does, `ms` later. */
async function tick(phone, door, ms) {
  phone.time += ms;
  await door.catchUp();
  await door.drain();
}

async function admitTwoAndLoseTheDay() {
  const phone = scriptedPhone();
  const door = await phone.startWith(guests);
  for (const guest of guests) await door.admit(dayId, { guest, count: 2 });
  phone.answer = shutOut;
  await door.drain();
  await tick(phone, door, 10_000);
  return { phone, door };
}

test('check-ins outlive the roster and a restart, and go when the day is given back', async () => {
  const { phone, door: before } = await admitTwoAndLoseTheDay();
  expect([before.view(dayId).phase, codes(before)]).toEqual(['gone', ['no_access', 'no_access']]);
  expect((await phone.storage.getAllKeys()).filter((key) => key.includes('/rosters/'))).toEqual([]);

  const door = await phone.restart();
  await door.dismiss(door.backlog().notices[0].id);
  phone.requests.length = 0;
  await tick(phone, door, 10_000);
  expect([phone.posts(), codes(door)]).toEqual([[], ['no_access']]);
  expect(door.backlog()).toMatchObject({ waiting: 2, held: 2 });

  phone.answer = welcomes;
  await tick(phone, door, 10_000);
  expect(door.backlog()).toMatchObject({ waiting: 0, held: 0, notices: [] });
  expect(door.view(dayId).counts.peopleIn).toBe(4);
});

test('someone admitted without a card by a host who is now a scanner is left to a host, by name and number', async () => {
  const phone = scriptedPhone();
  const door = await phone.startWith(guests);
  await door.admitWalkIn(dayId, { name: 'The band', count: 4 });
  await door.admit(dayId, { guest: guests[0], count: 2 });
  phone.answer = (request) => (request.path.endsWith('/walk-ins') ? refusal(403, 'forbidden') : welcomes(request));
  await door.drain();
  const { waiting, notices } = door.backlog();
  expect([waiting, door.view(dayId).counts.inside]).toEqual([0, 2]);
  expect(notices.map((notice) => describeNotice(notice, { t: TRANSLATORS.en.t, now: door.now() }))).toEqual([
    expect.stringContaining('A host must add The band: 4 people'),
  ]);
});

test('they are given up after 30 days, with a notice', async () => {
  const { phone, door } = await admitTwoAndLoseTheDay();
  await tick(phone, door, 29 * DAY_MS);
  expect(door.backlog().held).toBe(2);
  await tick(phone, door, 2 * DAY_MS);
  expect([door.backlog().waiting, codes(door)]).toEqual([0, ['expired', 'expired']]);
});

test("a deleted guest's check-in is not kept", async () => {
  const phone = scriptedPhone();
  const door = await phone.startWith(guests);
  phone.answer = () => refusal(404, 'not_found', { deleted: true });
  await door.admit(dayId, { guest: guests[0], count: 2 });
  await door.drain();
  expect([door.backlog().waiting, codes(door)]).toEqual([0, ['not_found']]);
});

test('word of changed access wipes a roster at once, without opening its door', async () => {
  const phone = scriptedPhone();
  const door = await phone.startWith(guests);
  door.leave(dayId);
  phone.answer = shutOut;
  await door.recheck();
  expect(phone.requests.at(-1).path).toMatch(/standby=true$/);
  expect((await phone.restart()).view(dayId).phase).toBe('loading');
});
