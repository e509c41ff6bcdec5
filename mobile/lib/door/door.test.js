import { doorCode } from '@karibu/rules/door-code.js';
import { doorCodeVerdict, scanVerdict } from '@karibu/rules/scan-verdict.js';
import { memoryStorage } from '@/testing/door/memory-storage';
import {
  cardOf,
  DAY,
  guestNumber,
  noSignal,
  refusal,
  rosterAnswer,
  scriptedPhone,
  SERVER_TIME,
} from '@/testing/door/scripted-door';

const { dayId } = DAY;
const [asha, juma] = [guestNumber(1, { name: 'Asha' }), guestNumber(2, { name: 'Juma', partySize: 4 })];
const crowd = (size, fields) => Array.from({ length: size }, (_, index) => guestNumber(index, fields));
const changes = (guests, fields) => rosterAnswer(guests, { full: false, ...fields });
const checkedIn = (guest, checkedInCount) => ({ ...guest, checkedInAt: '2027-06-12T14:00:00.000Z', checkedInCount });

async function admitAndDrain(door, guest, count = guest.partySize) {
  const admission = await door.admit(dayId, { guest, count });
  await door.drain();
  return admission;
}

describe('the queue', () => {
  test.each([
    ["a portal's page", { status: 200, body: '<html>Wi-Fi</html>' }],
    ["a proxy's 403", { status: 403, body: '<html>Blocked</html>' }],
    ["a proxy's JSON 404", { status: 404, body: { code: 404, message: 'No route' } }],
    ['an expired token', refusal(401, 'not_signed_in')],
    ['a 429', refusal(429, 'too_often')],
    ['a 503', refusal(503, 'unavailable')],
  ])('%s ends no check-in and wipes no roster', async (_, answer) => {
    const phone = scriptedPhone();
    const door = await phone.startWith([asha]);
    phone.answer = () => answer;
    await admitAndDrain(door, asha);
    await door.refresh(dayId);

    expect(door.backlog()).toMatchObject({ waiting: 1, notices: [] });
    expect(door.view(dayId)).toMatchObject({ phase: 'ready', isInTouch: false, counts: { guestsIn: 1 } });
  });

  test('keeps its order when the clock jumps back, and across a restart', async () => {
    const phone = scriptedPhone();
    const door = await phone.startWith([juma]);
    await admitAndDrain(door, juma, 1);
    phone.time -= 3_600_000;
    await admitAndDrain(door, door.view(dayId).byId(juma.id), 2);

    phone.requests.length = 0;
    phone.answer = () => ({ status: 200, body: checkedIn(juma, 3) });
    await (await phone.restart()).drain();
    expect(phone.posts().map(({ path }) => path)).toEqual(['/guests/guest2/checkin', '/guests/guest2/checkin/more']);
  });

  test('of a party that shrank meanwhile, those who fit are counted and the rest are in a notice', async () => {
    const phone = scriptedPhone();
    const door = await phone.startWith([juma]);
    phone.answer = ({ path }) =>
      path.endsWith('/more')
        ? refusal(409, 'party_complete', { counted: 2, guest: checkedIn(juma, 2) })
        : refusal(422, 'count_above_party');
    await admitAndDrain(door, juma);

    const [first, second] = phone.posts();
    expect([first.body.admitted, second.body]).toEqual([true, first.body]);
    expect(door.backlog()).toMatchObject({ waiting: 0, notices: [{ name: 'Juma', count: 4, counted: 2 }] });
  });

  test('counts a person once when the answer to admitting them is lost', async () => {
    const phone = scriptedPhone();
    const door = await phone.startWith([checkedIn(juma, 1)]);
    await admitAndDrain(door, checkedIn(juma, 1), 1);
    expect(door.view(dayId).counts.peopleIn).toBe(2);
    const recordedOpIds = [phone.posts()[0].body.opId];

    phone.answer = ({ body }) => (body ? noSignal() : changes([checkedIn(juma, 2)], { recordedOpIds }));
    await door.refresh(dayId);
    phone.answer = () => changes([]);
    await door.refresh(dayId);
    for (const after of [door, await phone.restart()]) {
      expect([after.view(dayId).counts, after.backlog().waiting]).toMatchObject([{ peopleIn: 2, inside: 2 }, 1]);
    }
  });

  test('adds its own people to those of another gate while they wait', async () => {
    const phone = scriptedPhone();
    const door = await phone.startWith([juma]);
    await admitAndDrain(door, juma, 2);
    phone.answer = ({ body }) => (body ? noSignal() : changes([checkedIn(juma, 2)]));
    await door.refresh(dayId);
    expect(door.view(dayId).byId(juma.id).checkedInCount).toBe(4);
  });

  test('counts everyone let in against those expected, with its own that wait', async () => {
    const phone = scriptedPhone();
    const door = await phone.startWith([asha, juma]);
    await admitAndDrain(door, asha);
    await door.admitWalkIn(dayId, { name: 'The band', count: 4 });
    const heads = { peopleExpected: 5, walkIns: 1, extraPeople: 3 };
    for (const answer of [changes([checkedIn(asha, 2)], { heads }), changes([], { heads: null })]) {
      phone.answer = ({ body }) => (body ? noSignal() : answer);
      await door.refresh(dayId);
      expect(door.view(dayId).counts).toMatchObject({ inside: 2 + 1 + 3 + 2 + 4, expected: 5 });
    }
  });

  test('says that it has left the door, unless check-ins are still to come from it', async () => {
    const phone = scriptedPhone();
    const door = await phone.startWith([asha]);
    const pathsAfterLeaving = async () => {
      phone.requests.length = 0;
      door.leave(dayId);
      await door.prepare(dayId);
      return phone.requests.map(({ path }) => path.split('/').pop());
    };
    const standby = 'scan-roster?since=cursor1&standby=true';
    expect(await pathsAfterLeaving()).toEqual(['leave', standby]);
    await admitAndDrain(door, asha);
    expect(await pathsAfterLeaving()).toEqual([standby]);
  });

  test('keeps a walk-in through a restart, and sends it with its door time', async () => {
    const phone = scriptedPhone();
    await (await phone.startWith([asha])).admitWalkIn(dayId, { name: 'The band', count: 4 });
    const door = await phone.restart();
    expect([door.backlog().waiting, door.view(dayId).counts.peopleIn]).toEqual([1, 0]);

    phone.answer = () => ({ status: 200, body: { dayId } });
    await door.drain();
    expect(phone.posts().at(-1)).toMatchObject({
      path: `/days/${dayId}/walk-ins`,
      body: { name: 'The band', count: 4, scannedAt: SERVER_TIME },
    });
    expect(door.backlog().waiting).toBe(0);
  });

  test('fifteen notices are dismissed at once, and stay so', async () => {
    const phone = scriptedPhone();
    const door = await phone.startWith(crowd(15));
    phone.answer = () => refusal(422, 'card_replaced');
    for (const guest of crowd(15)) await admitAndDrain(door, guest);
    expect(door.backlog().notices).toHaveLength(15);
    await door.dismissAll();
    expect([door.backlog().notices, (await phone.restart()).backlog().notices]).toEqual([[], []]);
  });

  test('two tabs keep both their check-ins, and each can take in the other’s', async () => {
    const phone = scriptedPhone();
    const [first, second] = [await phone.startWith([asha, juma]), await phone.restart()];
    await Promise.all([admitAndDrain(first, asha), admitAndDrain(second, juma)]);
    await first.reload();
    expect(first.view(dayId).counts).toMatchObject({ guestsIn: 2, peopleIn: 6 });
  });

  test('a roster that was asked for before a check-in does not take it back', async () => {
    const phone = scriptedPhone();
    const door = await phone.startWith([asha]);
    const slowRoster = new Promise((asked) => (phone.answer = () => new Promise(asked)));
    const refreshed = door.refresh(dayId);
    const answerRoster = await slowRoster;

    phone.answer = () => ({ status: 200, body: checkedIn(asha, 2) });
    await admitAndDrain(door, asha);
    answerRoster(rosterAnswer([asha]));
    await refreshed;

    expect(door.view(dayId).byId(asha.id).checkedInCount).toBe(2);
    expect((await phone.restart()).view(dayId).byId(asha.id).checkedInCount).toBe(2);
  });
});

describe('the clock', () => {
  test('a phone that is three hours slow records the true door time, after an offline restart too', async () => {
    const phone = scriptedPhone();
    phone.time -= 3 * 3_600_000;
    await phone.startWith([asha]);
    phone.time += 600_000;
    await admitAndDrain(await phone.restart(), asha);
    expect(phone.posts()[0].body.scannedAt).toBe('2027-06-12T14:52:00.000Z');
  });

  test('a slow answer does not move a clock that is right', async () => {
    const phone = scriptedPhone();
    const door = phone.start();
    phone.answer = () => {
      phone.time += 40_000;
      return rosterAnswer([asha]);
    };
    await door.refresh(dayId);
    expect(door.now()).toBe('2027-06-12T14:42:40.000Z');
  });
});

describe('the saved roster', () => {
  const overTwoMegabytes = (_, value) => new Blob([value]).size > 2_000_000;

  test.each([
    [4, 2_000],
    [1, 10_000],
  ])('%i days of %i long names load from storage that refuses values over 2 MB', async (days, size) => {
    const phone = scriptedPhone(memoryStorage({ refuses: overTwoMegabytes }));
    const dayIds = [dayId, 'day2', 'day3', 'day4'].slice(0, days);
    const guests = crowd(size, { name: '𝒜'.repeat(100) });
    const door = phone.start();
    for (const id of dayIds) {
      phone.answer = () => rosterAnswer(guests, { dayId: id });
      await door.refresh(id);
    }
    phone.answer = noSignal;
    await admitAndDrain(door, guests.at(-1));

    const restarted = await phone.restart();
    await Promise.all(dayIds.map(restarted.open));
    expect(dayIds.map((id) => restarted.view(id).counts.guests)).toEqual(dayIds.map(() => size));
    expect(restarted.backlog().waiting).toBe(1);
  });

  test('a check-in and its sync write as much for 10,000 guests as for 100', async () => {
    async function bytesWritten(size) {
      let bytes = 0;
      const phone = scriptedPhone(memoryStorage({ refuses: (_, value) => void (bytes += value.length) }));
      const door = await phone.startWith(crowd(size));
      const guest = guestNumber(7);
      bytes = 0;
      phone.answer = ({ body }) => (body ? { status: 200, body: checkedIn(guest, 2) } : changes([checkedIn(guest, 2)]));
      await admitAndDrain(door, guest);
      await door.refresh(dayId);
      expect((await phone.storage.getAllKeys()).filter((key) => key.includes('/queue/'))).toEqual([]);
      return bytes;
    }
    expect(await bytesWritten(10_000)).toBeLessThan((await bytesWritten(100)) + 200);
  });

  test('changes, removals and replaced cards survive restarts, before and after they are folded in', async () => {
    const phone = scriptedPhone();
    const guests = crowd(400);
    let door = await phone.startWith(guests);
    const replaced = { ...guests[1], name: 'Zawadi', qrToken: 'replaced'.padEnd(22, '_') };
    const arrivals = guests.slice(2).map((guest) => checkedIn(guest, 1));

    for (const answer of [
      changes([replaced], {
        removedIds: ['guest0'],
        replacedCards: [{ qrToken: guests[1].qrToken, guestId: 'guest1' }],
      }),
      changes([]),
      changes(arrivals),
    ]) {
      phone.answer = () => answer;
      await door.refresh(dayId);
      door = await phone.restart();
      const day = door.view(dayId);
      expect([day.byId('guest0'), day.byToken(guests[1].qrToken)]).toEqual([undefined, undefined]);
      expect(day.byCode(doorCode(replaced.qrToken)).name).toBe('Zawadi');
      expect(day.search('zawadi')).toEqual({ ids: ['guest1'], isNear: false });
      expect(scanVerdict(cardOf(guests[1]), day)).toEqual({
        kind: 'replaced',
        guest: replaced,
        qrToken: guests[1].qrToken,
      });
      expect(doorCodeVerdict(doorCode(guests[1].qrToken), day).kind).toBe('replaced');
    }
    expect(door.view(dayId).counts).toMatchObject({ guests: 399, people: 798, guestsIn: 398, peopleIn: 398 });
    expect((await phone.storage.getAllKeys()).filter((key) => key.includes('/rosters/'))).toHaveLength(2);
  });

  test('a save that fails is reported, and the roster before it is still whole', async () => {
    let isFull = false;
    const phone = scriptedPhone(memoryStorage({ refuses: (key) => isFull && key.endsWith('/head') }));
    const door = await phone.startWith([asha]);
    isFull = true;
    phone.answer = () => rosterAnswer([asha, juma]);
    await door.refresh(dayId);

    expect(door.view(dayId)).toMatchObject({ saveFailed: true, counts: { guests: 2 } });
    expect((await phone.restart()).view(dayId).counts.guests).toBe(1);
  });

  test('a tab whose snapshot another tab replaced still leaves a whole roster', async () => {
    const phone = scriptedPhone();
    const first = await phone.startWith([asha]);
    await phone.startWith([asha]);
    phone.answer = () => changes([juma]);
    await first.refresh(dayId);
    expect((await phone.restart()).view(dayId).counts.guests).toBe(2);
  });
});
