import { memoryStorage } from '@/testing/door/memory-storage';
import { cardOf, DAY, guestNumber, hanging, refusal, rosterAnswer, scriptedPhone } from '@/testing/door/scripted-door';
import { doorCode } from '@karibu/rules/door-code.js';
import { TRANSLATORS } from '@/lib/language/translators';
import { describeCard } from '@/lib/scanner/wording';
import { createDesk } from './desk';
import { cardFor } from './result-card';

const { dayId } = DAY;
const [asha, juma] = [guestNumber(1, { name: 'Asha' }), guestNumber(2, { name: 'Juma', partySize: 4 })];
const IN_AT = '2027-06-12T14:00:00.000Z';
const accepts = ({ body }) => ({ status: 200, body: { ...asha, checkedInAt: body.scannedAt, checkedInCount: 2 } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function atTheDoor({ guests = [asha, juma], storage } = {}) {
  const phone = scriptedPhone(storage);
  const door = guests ? await phone.startWith(guests) : await phone.restart();
  let shown = null;
  const desk = createDesk({ door, dayId, deviceNow: () => phone.time, onShow: (next) => (shown = next) });
  function card() {
    const day = door.view(dayId);
    const found = shown && cardFor(shown, day);
    return (
      found && {
        ...describeCard(found, { t: TRANSLATORS.en.t, now: door.now(), timeZone: day.timeZone }),
        name: found.guest?.name,
      }
    );
  }
  async function pass(milliseconds) {
    phone.time += milliseconds;
    await jest.advanceTimersByTimeAsync(milliseconds);
  }
  return { phone, door, desk, card, pass };
}

test('five reports of one code and two taps make one check-in, which stays green while the code is in view', async () => {
  const { phone, desk, card, pass } = await atTheDoor();
  phone.answer = accepts;
  for (let report = 0; report < 15; report += 1) {
    desk.scan(cardOf(asha));
    if (report === 4) [1, 1].forEach((count) => desk.admit(count));
    await pass(600);
    expect(card().tone).toBe(report < 4 ? 'go' : 'done');
  }
  expect(card().title).toBe('Checked in');
  expect(phone.posts()).toHaveLength(1);

  await pass(3_000);
  desk.scan(cardOf(asha));
  expect(card()).toMatchObject({ tone: 'caution', title: 'Already checked in at 17:42' });
});

test('the next code waits for a green card, and then replaces it without a tap', async () => {
  const { phone, desk, card, pass } = await atTheDoor();
  phone.answer = accepts;
  desk.scan(cardOf(asha));
  desk.scan(cardOf(juma));
  expect(card().name).toBe('Asha');

  await desk.admit(2);
  desk.scan(cardOf(juma));
  expect(card()).toMatchObject({ name: 'Asha', title: 'Checked in' });
  await pass(900);
  desk.scan(cardOf(asha));
  desk.scan(cardOf(juma));
  expect(card()).toMatchObject({ name: 'Juma', title: 'On the list' });
});

test('with every request hanging, the verdict is at once and the check-in is queued after a second', async () => {
  const { phone, door, desk, card, pass } = await atTheDoor();
  phone.answer = hanging;
  desk.scan(cardOf(asha));
  expect(card().title).toBe('On the list');
  desk.admit(2);
  await pass(1_000);
  expect(card().title).toBe('Checked in, will sync');
  expect(door.backlog().waiting).toBe(1);
});

test('a 409 turns the card amber, with the date when it was not today', async () => {
  const { phone, desk, card } = await atTheDoor();
  const guest = { ...asha, checkedInAt: '2027-06-11T20:50:00.000Z', checkedInCount: 2 };
  phone.answer = () => refusal(409, 'already_checked_in', { guest });
  desk.scan(cardOf(asha));
  await desk.admit(2);
  expect(card()).toMatchObject({ tone: 'caution', title: 'Already checked in at 23:50 on Fri 11 Jun' });
});

test('only a check-in made with a card tells the server which card it was', async () => {
  const { phone, desk } = await atTheDoor();
  phone.answer = () => refusal(422, 'card_replaced');
  desk.scan(cardOf(asha));
  await desk.admit(2);
  desk.pick(juma.id);
  await desk.admit(2);
  expect(phone.posts().map(({ body }) => body.qrToken)).toEqual([asha.qrToken, undefined]);
});

describe('a token that the roster lacks', () => {
  test.each([
    ['is green when the guest was just added', () => rosterAnswer([asha, juma]), { tone: 'go', name: 'Juma' }],
    ['is red when the server does not know it either', () => rosterAnswer([asha]), { title: 'Invalid code' }],
    ['names the saved list after a second', hanging, { detail: 'Not on the list saved at 17:42. Ask the host.' }],
  ])('%s', async (_, answer, expected) => {
    const { phone, desk, card, pass } = await atTheDoor({ guests: [asha] });
    phone.answer = answer;
    desk.scan(cardOf(juma));
    expect(card().tone).toBe('neutral');
    await pass(1_000);
    expect(card()).toMatchObject(expected);
  });
});

test('with no roster saved, nothing is red', async () => {
  const { desk, card, pass } = await atTheDoor({ guests: null });
  for (const text of [cardOf(asha), 'hello']) {
    desk.scan(text);
    await pass(1_000);
    expect(card()).toMatchObject({ tone: 'neutral', title: 'Cannot check this card yet' });
  }
});

test('a check-in that cannot be written says so, and is confirmed only by the server', async () => {
  const storage = memoryStorage({ refuses: (key) => key.includes('/queue/') });
  const { phone, door, desk, card, pass } = await atTheDoor({ storage });
  desk.scan(cardOf(asha));
  desk.admit(2);
  await pass(1_000);
  expect(card()).toMatchObject({ tone: 'caution', title: 'Not saved on this phone' });
  expect(door.backlog()).toMatchObject({ waiting: 1, unsaved: 1 });

  phone.answer = accepts;
  await door.drain();
  expect(card().title).toBe('Checked in');
  expect(door.backlog()).toMatchObject({ waiting: 0, unsaved: 0 });
});

test('a used card reaches the door log once a signal is back, as no waiting check-in and no notice', async () => {
  const inside = { ...asha, checkedInAt: '2027-06-12T14:00:00.000Z', checkedInCount: 2 };
  const partlyIn = { ...juma, checkedInAt: inside.checkedInAt, checkedInCount: 1 };
  const { phone, desk, pass } = await atTheDoor({ guests: [inside, partlyIn] });
  for (const guest of [partlyIn, inside, inside]) {
    desk.reset();
    desk.scan(cardOf(guest));
    await pass(5_000);
  }

  const door = await phone.restart();
  expect(door.backlog().waiting).toBe(0);
  phone.requests.length = 0;
  phone.answer = () => refusal(409, 'already_checked_in', { guest: inside });
  await door.drain();
  expect(phone.posts()).toMatchObject([{ path: `/guests/${asha.id}/checkin`, body: { repeat: true } }]);
  expect(door.backlog().notices).toEqual([]);
});

describe('a card with a button stays when the next code comes into view', () => {
  const partlyIn = { ...juma, partySize: 5, checkedInAt: IN_AT, checkedInCount: 2 };
  const kitchenCard = cardOf(juma, { ...DAY, dayId: 'kitchen1' });
  test.each([
    ['"Admit 3 more"', cardOf(partlyIn), {}, 'Already checked in at 17:00'],
    ['a switch to another of their days', kitchenCard, { dayIds: [dayId, 'kitchen1'] }, 'Invited to Kitchen party'],
    ['a host\'s "Admit without a card"', 'hello', { isHost: true }, 'Invalid code'],
    ['but one with no button does not', kitchenCard, { dayIds: [dayId] }, 'On the list'],
  ])('%s', async (_, text, role, title) => {
    const { desk, card, pass } = await atTheDoor({ guests: [asha, partlyIn] });
    desk.scan(text, role);
    await pass(5_000);
    desk.scan(cardOf(asha), role);
    expect(card().title).toBe(title);
    desk.close();
    await pass(1_000);
    desk.scan(cardOf(asha), role);
    expect(card().name).toBe('Asha');
  });
});

test('a green card closed by mistake is back within 2 s, and a finished one is not', async () => {
  const { phone, desk, card, pass } = await atTheDoor();
  async function keepPointing(milliseconds) {
    for (let waited = 0; waited < milliseconds; waited += 500) {
      await pass(500);
      desk.scan(cardOf(asha));
    }
  }
  await keepPointing(1_000);
  desk.close();
  await keepPointing(500);
  expect(card()).toBeNull();
  await keepPointing(1_000);
  expect(card().title).toBe('On the list');

  phone.answer = accepts;
  await desk.admit(2);
  desk.close();
  await keepPointing(5_000);
  expect(card()).toBeNull();
});

test('a replaced card and its door code are red, and reach the door log once for each showing', async () => {
  const { phone, door, desk, card, pass } = await atTheDoor();
  const old = guestNumber(9);
  phone.answer = ({ method }) =>
    method === 'post'
      ? refusal(422, 'card_replaced')
      : rosterAnswer([asha], { replacedCards: [{ qrToken: old.qrToken, guestId: asha.id }] });
  // The gate learns of the new card only when it asks about the old one.
  desk.scan(cardOf(old));
  await pass(1_000);
  expect(card()).toMatchObject({
    tone: 'stop',
    title: 'This card was replaced',
    detail: 'Ask the host.',
    name: 'Asha',
  });
  desk.enterCode(doorCode(old.qrToken));
  expect(card().title).toBe('This card was replaced');
  await pass(1_000);
  expect(phone.posts()).toMatchObject([{ body: { repeat: true, qrToken: old.qrToken } }]);
  expect(door.backlog().notices).toEqual([]);
});

test('a check-in that a host undoes leaves its card, and can be made again unless that card is replaced', async () => {
  const { phone, door, desk, card } = await atTheDoor();
  phone.answer = accepts;
  desk.scan(cardOf(asha));
  await desk.admit(2);
  phone.answer = () => rosterAnswer([asha, juma]);
  await door.refresh(dayId);
  expect(card()).toMatchObject({ title: 'On the list', detail: 'A host took their check-in back.' });
  phone.answer = accepts;
  await desk.admit(2);
  expect(card().title).toBe('Checked in');

  const replacedCards = [{ qrToken: asha.qrToken, guestId: asha.id }];
  phone.answer = () => rosterAnswer([{ ...asha, qrToken: guestNumber(9).qrToken }], { replacedCards });
  await door.refresh(dayId);
  expect(card().title).toBe('This card was replaced');
});

test.each([
  [2, { tone: 'done', title: 'Checked in' }],
  [1, { tone: 'caution', detail: 'The card had room for only 1 of your 2. Ask the host about the rest.' }],
  [0, { tone: 'caution', detail: 'Do not let them in yet. Ask the host.' }],
])('when another gate had the party first, and %i of 2 fitted', async (counted, expected) => {
  const { phone, door, desk, card } = await atTheDoor();
  const guest = { ...juma, checkedInAt: IN_AT, checkedInCount: 4 };
  phone.answer = () => refusal(409, 'already_checked_in', { guest, counted });
  desk.scan(cardOf(juma));
  await desk.admit(2);
  expect(card()).toMatchObject(expected);
  expect(door.backlog().notices).toHaveLength(counted === 2 ? 0 : 1);
});

test.each([
  ['in time, they are turned away', 500, [true]],
  ['after the volunteer let them in, the server is told so', 1_500, [true, undefined]],
])('when people are refused %s', async (_, delay, sent) => {
  const { phone, desk, pass } = await atTheDoor();
  const answer = refusal(409, 'already_checked_in', { guest: { ...asha, checkedInAt: IN_AT, checkedInCount: 2 } });
  phone.answer = () => new Promise((resolve) => setTimeout(resolve, delay, answer));
  desk.scan(cardOf(asha));
  desk.admit(2);
  await pass(5_000);
  expect(phone.posts().map(({ body }) => body.provisional)).toEqual(sent);
});

test('an amber card names who let the guest in, this phone too while it has no signal', async () => {
  const inside = { ...juma, checkedInAt: IN_AT, checkedInCount: 4, checkedInByName: 'Pendo' };
  const { desk, card, pass } = await atTheDoor({ guests: [asha, inside] });
  desk.pick(juma.id);
  expect(card().by).toBe('Let in by Pendo');
  desk.pick(asha.id);
  desk.admit(2);
  await pass(1_000);
  desk.pick(asha.id);
  expect(card().by).toBe('Let in by Zawadi');
});

describe('a second door code, typed while a green card is up', () => {
  async function typeBoth(answer) {
    const at = await atTheDoor();
    at.phone.answer = answer;
    for (const guest of [asha, juma, asha]) at.desk.enterCode(doorCode(guest.qrToken));
    expect(at.card().name).toBe('Asha');
    return at;
  }

  test('comes up after the confirmation, and only once', async () => {
    const { desk, card, pass } = await typeBoth(accepts);
    await desk.admit(2);
    expect(card()).toMatchObject({ name: 'Asha', title: 'Checked in' });
    await pass(800);
    expect(card()).toMatchObject({ name: 'Juma', title: 'On the list' });
    desk.close();
    expect(card()).toBeNull();
  });

  test('waits behind a refusal until that is closed', async () => {
    const { desk, card, pass } = await typeBoth(() => refusal(422, 'card_replaced'));
    await desk.admit(2);
    await pass(5_000);
    expect(card().title).toBe('Not checked in');
    desk.close();
    expect(card().name).toBe('Juma');
  });
});

test.each([
  ['checks in is not turned away', (desk, role) => desk.admit(2, role), { admitted: true }],
  ['sends off is', (desk) => desk.close(), { repeat: true, qrToken: guestNumber(9).qrToken }],
])('the holder of a replaced card whom a host %s', async (_, answer, body) => {
  const { phone, door, desk, pass } = await atTheDoor();
  const [old, role] = [guestNumber(9), { isHost: true }];
  const roster = rosterAnswer([asha], { replacedCards: [{ qrToken: old.qrToken, guestId: asha.id }] });
  phone.answer = (request) => (request.body ? accepts(request) : roster);
  await door.refresh(dayId);
  desk.scan(cardOf(old), role);
  await pass(1_000);
  answer(desk, role);
  await pass(1_000);
  expect(phone.posts()).toMatchObject([{ body }]);
});
