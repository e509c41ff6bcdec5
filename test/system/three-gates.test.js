// The app's own door engine on three phones, against the real server.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { memoryStorage } from '../../mobile/testing/door/memory-storage.js';
import { peopleInside } from '../../rules/head-count.js';
import { qrPayload } from '../../rules/qr-payload.js';
import { scanVerdict } from '../../rules/scan-verdict.js';
import { createGateDevice, NETWORKS } from '../support/gate-device.js';
import { startInProcess } from '../support/in-process.js';
import { addMember, createWedding } from '../support/wedding.js';

const PARTIES = [2, 4, 6].map((size) => ({ name: `Party of ${size}`, phone: `071200000${size}`, partySize: size }));
const HOUR_MS = 3_600_000;
const GATES = [
  { role: 'editor', skew: 0 },
  { role: 'scanner', skew: -5 * HOUR_MS },
  { role: 'scanner', skew: 26 * HOUR_MS },
];
// A corrected clock is as exact as the server's answer was quick.
const CLOCK_SLACK_MS = 60_000;

const [gate, guest, count] = [fc.nat(GATES.length - 1), fc.nat(PARTIES.length - 1), fc.integer({ min: 1, max: 3 })];
const step = (kind, weight, fields) => ({ weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) });
const steps = fc.array(
  fc.oneof(
    step('scan', 12, { gate, guest, count, cardsBack: fc.constantFrom(0, 0, 1) }),
    step('walkIn', 1, { count }),
    step('network', 7, { gate, network: fc.constantFrom(...Object.keys(NETWORKS)) }),
    step('sync', 4, { gate }),
    step('restart', 3, { gate }),
    step('pause', 4, {}),
    step('undo', 2, { guest }),
    step('replaceCard', 2, { guest }),
    step('move', 3, { gate, isAway: fc.boolean() }),
    step('deleteAndRestore', 1, {}),
  ),
  { minLength: 20, maxLength: 50, size: 'max' },
);

let karibu, owner;
before(async () => {
  karibu = await startInProcess({ DATA_DIR: ':memory:' });
  owner = await karibu.signIn();
});
after(() => karibu.stop());

async function openGates() {
  const { event, day, guests } = await createWedding(owner, { guests: PARTIES });
  const otherDay = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
  const gates = [];
  for (const { role, skew } of GATES) {
    const post = { role, dayIds: role === 'scanner' ? [day.id] : undefined };
    const client = await addMember(karibu, owner, { event, ...post });
    const move = (isAway) =>
      owner.ok.patch(
        `/events/${event.id}/members/${client.member.id}`,
        isAway ? { role: 'scanner', dayIds: [otherDay.id] } : post,
      );
    gates.push(Object.assign(createGateDevice(client, { skew }), { move }));
    await gates.at(-1).door.refresh(day.id);
  }
  return { eventId: event.id, dayId: day.id, guests, gates };
}

/** Plays the steps without waiting for what they set off → the admissions that a volunteer saw confirmed. */
async function play(steps, { eventId, dayId, guests, gates }) {
  const confirmed = [];
  const cards = guests.map((guest) => [guest]);
  const actions = {
    async scan({ gate, guest: index, count, cardsBack }) {
      const { door } = gates[gate];
      await door.open(dayId);
      if (door.view(dayId).phase !== 'ready') return;
      const card = cards[index][cardsBack] ?? cards[index][0];
      const { guest, outside } = scanVerdict(qrPayload(card), door.view(dayId));
      if (!outside) return;
      const admission = { guest, count: Math.min(count, outside), qrToken: card.qrToken };
      assert.equal((await door.admit(dayId, admission)).isSaved, true);
      confirmed.push(`${guest.name} ${admission.count}`);
      const seen = door.view(dayId).byId?.(guest.id);
      assert.ok(!seen || seen.checkedInAt, 'a rescan would be amber');
    },
    async walkIn({ count }) {
      await gates[0].door.admitWalkIn(dayId, { name: 'No card', count });
      confirmed.push(`No card ${count}`);
    },
    network: ({ gate, network }) => gates[gate].setNetwork(network),
    sync: ({ gate }) => void [gates[gate].door.drain(), gates[gate].door.refresh(dayId)],
    restart: ({ gate }) => gates[gate].restart(),
    pause: () => owner.ok.get('/me'),
    undo: ({ guest }) => owner.ok.delete(`/guests/${guests[guest].id}/checkin`),
    replaceCard: async ({ guest }) => cards[guest].unshift(await owner.ok.post(`/guests/${guests[guest].id}/card`)),
    move: ({ gate, isAway }) => gates[gate].move(isAway),
    async deleteAndRestore() {
      await owner.ok.delete(`/events/${eventId}`);
      gates.forEach(({ door }) => door.drain());
      await actions.pause();
      await owner.ok.post(`/events/${eventId}/restore`);
    },
  };
  for (const step of steps) await actions[step.kind](step);
  return confirmed;
}

async function syncAll({ dayId, gates }) {
  for (const gate of gates) {
    await gate.move(false);
    gate.setNetwork('up');
    await gate.door.drain();
    await gate.door.refresh(dayId);
    gate.wait(CLOCK_SLACK_MS);
    await gate.door.drain();
  }
  await Promise.all(gates.map(({ door }) => door.refresh(dayId)));
}

const headsAfter = (log) =>
  log.reduceRight((heads, { action, counted }) => (action === 'undone' ? 0 : heads + counted), 0);
const shortfalls = (lines) =>
  lines.flatMap(({ name, count, counted }) => (counted < count ? [`${name} ${counted} of ${count}`] : [])).sort();

async function assertAgrees({ door }, dayId, stored, summary) {
  await door.open(dayId);
  const day = door.view(dayId);
  const atDoor = ({ qrToken, checkedInAt, checkedInCount }) => [qrToken, checkedInAt, checkedInCount];
  for (const guest of stored) assert.deepEqual(atDoor(day.byId(guest.id)), atDoor(guest));
  const { guestsIn, peopleIn, inside, expected } = day.counts;
  assert.deepEqual(
    [guestsIn, peopleIn, inside, expected, door.backlog().waiting],
    [summary.checkedIn, summary.peopleIn, peopleInside(summary), summary.peopleExpected, 0],
  );
}

test('three gates on and off line, under hosts who undo, replace cards and move them, end up agreeing', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(steps, async (steps) => {
    const startedAt = Date.now();
    const wedding = await openGates();
    const { dayId, gates } = wedding;
    const confirmed = await play(steps, wedding);
    if (gates.some(({ door }) => door.backlog().held > 0)) seen.add('held');
    await syncAll(wedding);

    const log = await owner.ok.get(`/days/${dayId}/door-log`);
    const arrivals = log.filter(({ action }) => action !== 'undone');
    const logged = arrivals.map(({ name, count }) => `${name} ${count}`);
    assert.deepEqual(logged.sort(), confirmed.sort(), 'each admission arrived exactly once');
    for (const { at, action, reason } of arrivals) {
      assert.ok(Date.parse(at) > startedAt - CLOCK_SLACK_MS, `${at} is a true time`);
      seen.add(reason ?? action);
    }
    const notices = gates.flatMap(({ door }) => door.backlog().notices);
    assert.deepEqual(shortfalls(notices), shortfalls(arrivals), 'whoever was not counted is named in a notice');

    const stored = await owner.ok.get(`/days/${dayId}/guests`);
    const summary = await owner.ok.get(`/days/${dayId}/summary`);
    for (const { id, partySize, checkedInCount } of stored) {
      assert.ok(checkedInCount <= partySize);
      assert.equal(checkedInCount, headsAfter(log.filter(({ guestId }) => guestId === id)));
    }
    const cameIn = (id) =>
      log.filter(({ guestId }) => guestId === id).map((line) => ({ ...line, counted: line.count }));
    const everyone = stored.reduce((sum, { id }) => sum + headsAfter(cameIn(id)), summary.walkIns);
    assert.equal(peopleInside(summary), everyone, 'everyone who went in is counted once');
    assert.equal(summary.walkIns, headsAfter(log.filter(({ walkInId }) => walkInId)));

    for (const gate of gates) {
      await assertAgrees(gate, dayId, stored, summary);
      gate.setNetwork('down');
      gate.restart();
      await assertAgrees(gate, dayId, stored, summary);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 20 });
  assert.deepEqual([...seen].sort(), ['card_replaced', 'checked_in', 'duplicate', 'held', 'more', 'walk_in']);
});

for (const [version, file, walkIns] of [
  [1, 'storage-0.1.0.json', 0],
  [2, 'storage-records-2.json', 4],
]) {
  test(`check-ins left unsent on a phone, in records of version ${version}, arrive`, async () => {
    const { day, guests } = await createWedding(owner, { guests: PARTIES });
    const stored = readFileSync(new URL(`../../mobile/testing/door/${file}`, import.meta.url), 'utf8')
      .replaceAll('wedding1', day.id)
      .replace(/guest(\d)/g, (_, number) => guests[number - 1].id)
      .replace(/token(\d)_+/g, (_, number) => guests[number - 1].qrToken);
    const disk = memoryStorage();
    for (const [key, text] of Object.entries(JSON.parse(stored))) await disk.setItem(key, text);

    const gate = createGateDevice(owner, { disk });
    await gate.door.drain();
    await gate.door.refresh(day.id);
    const arrived = await owner.ok.get(`/days/${day.id}/guests`);
    const summary = await owner.ok.get(`/days/${day.id}/summary`);
    assert.deepEqual([arrived.map(({ checkedInCount }) => checkedInCount), summary.walkIns], [[2, 3, 0], walkIns]);
    await assertAgrees(gate, day.id, arrived, summary);
  });
}
