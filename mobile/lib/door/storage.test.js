import { memoryStorage } from '@/testing/door/memory-storage';
import { DAY, guestNumber, rosterAnswer, scriptedPhone, SERVER_TIME } from '@/testing/door/scripted-door';
import RECORDS_1 from '@/testing/door/storage-0.1.0.json';
import RECORDS_2 from '@/testing/door/storage-records-2.json';

const { dayId } = DAY;
const guests = [guestNumber(1), guestNumber(2)];
const accepts = ({ path }) => ({ status: 200, body: { id: path.split('/')[2] } });

/** A phone with a roster, a last gate, a corrected clock and two check-ins that wait. */
async function usedPhone(storage) {
  const phone = scriptedPhone(storage);
  phone.time -= 60_000;
  const door = await phone.startWith(guests);
  await door.gates.save({ id: DAY.eventId, dayId, openedAt: door.now() });
  for (const guest of guests) await door.admit(dayId, { guest, count: 2 });
  await door.drain();
  return phone;
}

/** Makes `call` of the phone's storage fail `times` in a row. */
function failReads({ storage }, call, times) {
  const read = storage[call];
  let left = times;
  storage[call] = (...given) => ((left -= 1) >= 0 ? Promise.reject(new Error('I/O error')) : read(...given));
  return () => (left = 0);
}

const THE_BAND = [`/days/${dayId}/walk-ins`, { opId: 'op7', name: 'The band', count: 4, scannedAt: SERVER_TIME }];

test.each([
  [1, RECORDS_1, []],
  [2, RECORDS_2, [THE_BAND]],
])('records of version %i open whole, and their check-ins are sent', async (_, records, walkIns) => {
  const phone = scriptedPhone();
  phone.time -= 60_000;
  for (const [key, text] of Object.entries(records)) await phone.storage.setItem(key, text);
  const door = await phone.restart();
  expect([door.now(), door.view(dayId).counts.peopleIn]).toEqual([SERVER_TIME, 6]);
  expect(await door.gates.load()).toEqual([{ id: 'event1', dayId, openedAt: SERVER_TIME }]);
  expect(door.backlog()).toMatchObject({
    waiting: 3 + walkIns.length,
    notices: [{ name: 'Rehema', counted: 0, refusal: { code: 'already_checked_in' } }],
  });

  phone.answer = accepts;
  await door.drain();
  const sent = { scannedAt: SERVER_TIME, admitted: true };
  expect(phone.posts().map(({ path, body }) => [path, body])).toEqual([
    ['/guests/guest1/checkin', { ...sent, opId: 'op3', count: 2, qrToken: guests[0].qrToken }],
    ['/guests/guest2/checkin', { ...sent, opId: 'op4', count: 1 }],
    ['/guests/guest2/checkin/more', { ...sent, opId: 'op5', count: 2 }],
    ['/guests/guest3/checkin', { scannedAt: SERVER_TIME, opId: 'op6', repeat: true }],
    ...walkIns,
  ]);
  await door.refresh(dayId);
  expect(phone.requests.at(-1).path).toBe(`/days/${dayId}/scan-roster`);
});

test('a roster of version 2 keeps its replaced cards, and is saved anew from the next whole list', async () => {
  const phone = scriptedPhone();
  for (const [key, text] of Object.entries(RECORDS_2)) await phone.storage.setItem(key, text);
  const door = await phone.restart();
  const holders = [1, 2].map((number) => door.view(dayId).replacedByToken(`replaced${number}`.padEnd(22, '_')).guest);
  expect(holders.map(({ name }) => name)).toEqual(['Asha', 'Juma']);

  const inside = guestNumber(4, { checkedInAt: SERVER_TIME, checkedInCount: 1, checkedInByName: 'Pendo' });
  phone.answer = () => rosterAnswer([inside]);
  await door.refresh(dayId);
  expect((await phone.restart()).view(dayId).all()).toEqual([inside]);
});

test('every record carries a version, and a piece of a roster goes by its head', async () => {
  const { storage } = await usedPhone();
  const records = await Promise.all((await storage.getAllKeys()).map(storage.getItem));
  const versions = records.map((text) => JSON.parse(text)).flatMap((record) => (record.length ? [] : [record.version]));
  expect(versions.sort()).toEqual([2, 2, 2, 2, 3]);
});

test.each(['{"id":"op', 'null', '7e400', '[]', '[[1]]', '{"version":2,"id":"x"}', '{"version":4}'])(
  'any one record that reads %s is passed over',
  async (damage) => {
    const keys = [...(await (await usedPhone()).storage.getAllKeys()), 'door/juma/notices/x'];
    for (const key of keys) {
      const phone = await usedPhone();
      await phone.storage.setItem(key, damage);
      const door = await phone.restart();
      expect(door.backlog()).toMatchObject({ waiting: key.includes('/queue/') ? 1 : 2, notices: [] });
      expect(await door.gates.load()).toHaveLength(key.includes('/gates/') ? 0 : 1);

      phone.answer = ({ path }) =>
        rosterAnswer(path.includes('since') ? [] : guests, { full: !path.includes('since') });
      await door.refresh(dayId);
      expect([door.now(), door.view(dayId).saveFailed]).toEqual([SERVER_TIME, false]);
      expect([key, (await phone.restart()).view(dayId).counts.guests]).toEqual([key, 2]);
    }
  },
);

describe.each(['getItem', 'getAllKeys'])('when %s fails', (call) => {
  test('once, nothing is missed', async () => {
    const phone = await usedPhone();
    failReads(phone, call, 1);
    const door = await phone.restart();
    expect([door.view(dayId).counts.peopleIn, door.backlog().waiting, door.now()]).toEqual([4, 2, SERVER_TIME]);
  });

  test('for a while, the roster and the queue are read at the next try, with no network', async () => {
    const phone = await usedPhone();
    const mend = failReads(phone, call, Infinity);
    const door = await phone.restart();
    await Promise.all([door.refresh(dayId), door.catchUp()]);
    expect(door.view(dayId).phase).not.toBe('loading');

    mend();
    await Promise.all([door.refresh(dayId), door.drain()]);
    expect([door.view(dayId).counts.peopleIn, door.backlog().waiting]).toEqual([4, 2]);
  });
});

test('a check-in that a full disk refused is written once there is room', async () => {
  let isFull = true;
  const phone = await usedPhone(memoryStorage({ refuses: (key) => isFull && key.includes('/queue/') }));
  const door = await phone.restart();
  await door.admit(dayId, { guest: guests[0], count: 1 });
  expect(door.backlog().unsaved).toBe(1);
  isFull = false;
  await door.drain();
  expect([door.backlog().unsaved, (await phone.restart()).backlog().waiting]).toEqual([0, 1]);
});
