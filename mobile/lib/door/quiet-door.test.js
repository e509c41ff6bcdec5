import { DAY, guestNumber, noSignal, rosterAnswer, scriptedPhone } from '@/testing/door/scripted-door';

const { dayId } = DAY;
const [asha, juma] = [guestNumber(1), guestNumber(2)];
const changes = (guests, cursor) => rosterAnswer(guests, { full: false, cursor });
const queriesOf = (phone) => phone.requests.splice(0).map(({ path }) => path.split('?')[1]);

/** A door with no news for a minute, whose poll the server is keeping back until `release(answer)`. */
async function waitingDoor() {
  const phone = scriptedPhone();
  const door = await phone.startWith([asha]);
  phone.requests.length = 0;
  phone.time += 60_000;
  let [answer, following] = [];
  await new Promise((asked) => {
    phone.answer = () => new Promise((resolve) => asked((answer = resolve) && null));
    following = door.follow(dayId);
  });
  return { phone, door, release: (given) => Promise.all([answer(given), following]) };
}

test('a quiet door has one request wait for news, and polls again once there is some', async () => {
  const { phone, door, release } = await waitingDoor();
  await door.follow(dayId);
  await release(changes([juma], 'cursor2'));
  expect(door.view(dayId).counts.guests).toBe(2);

  phone.answer = () => changes([], 'cursor2');
  await door.follow(dayId);
  expect(queriesOf(phone)).toEqual(['since=cursor1&wait=6', 'since=cursor2']);
});

test('a look-up does not wait behind it, and is not undone by its older answer', async () => {
  const { phone, door, release } = await waitingDoor();
  phone.answer = () => rosterAnswer([], { full: false, cursor: 'cursor3', removedIds: [asha.id] });
  await door.refresh(dayId);
  expect(door.view(dayId).counts.guests).toBe(0);

  phone.answer = () => changes([], 'cursor3');
  await release(changes([{ ...asha, name: 'Asha Mushi' }], 'cursor2'));
  expect(door.view(dayId).counts.guests).toBe(0);
});

test('a wait that fails puts the door out of touch, and it then asks without one', async () => {
  const { phone, door, release } = await waitingDoor();
  await release(noSignal());
  expect(door.view(dayId).isInTouch).toBe(false);

  phone.answer = () => changes([], 'cursor1');
  await door.follow(dayId);
  expect(queriesOf(phone).pop()).toBe('since=cursor1');
  expect(door.view(dayId).isInTouch).toBe(true);
});
