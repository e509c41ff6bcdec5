import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createGateDevice, NETWORKS } from '../support/gate-device.js';
import { startServer } from '../support/server.js';
import { createWedding } from '../support/wedding.js';

const PARTY_SIZES = [1, 2, 4, 6];
const HOUR_MS = 3_600_000;
const CLOCK_SKEWS = [0, -5 * HOUR_MS, 26 * HOUR_MS];
// A corrected clock is as exact as the server's answer was quick.
const CLOCK_SLACK_MS = 60_000;

const gate = fc.nat(CLOCK_SKEWS.length - 1);
const guest = fc.nat(PARTY_SIZES.length - 1);
const step = (kind, weight, fields) => ({ weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) });
const steps = fc.array(
  fc.oneof(
    step('scan', 6, { gate, guest, count: fc.integer({ min: 1, max: 4 }) }),
    step('network', 4, { gate, network: fc.constantFrom(...Object.keys(NETWORKS)) }),
    step('sync', 3, { gate }),
    step('restart', 2, { gate }),
    step('undo', 1, { guest }),
    step('pause', 3, {}),
  ),
  { minLength: 10, maxLength: 45, size: 'max' },
);

let server, owner;
before(async () => {
  server = await startServer();
  owner = await server.signIn('+255712000100', 'Neema');
});
after(() => server.stop());

async function openGates() {
  const { day } = await createWedding(owner, { guests: 0 });
  const guests = [];
  for (const [index, partySize] of PARTY_SIZES.entries()) {
    const fields = { name: `Party of ${partySize}`, phone: `+25571200000${index}`, partySize };
    guests.push(await owner.ok.post(`/days/${day.id}/guests`, fields));
  }
  const gates = CLOCK_SKEWS.map((skew) => createGateDevice(owner, { skew }));
  await Promise.all(gates.map(({ door }) => door.refresh(day.id)));
  return { dayId: day.id, guests, gates };
}

/** Plays the steps without waiting for what they set off, and answers the check-ins that a volunteer saw confirmed. */
async function play(steps, { dayId, guests, gates }) {
  const confirmed = [];
  const actions = {
    async scan({ gate, guest: index, count }) {
      const { door } = gates[gate];
      await door.open(dayId);
      const guest = door.view(dayId).byId(guests[index].id);
      const admission = { guest, count: Math.min(count, guest.partySize - guest.checkedInCount) };
      if (admission.count === 0) return;
      assert.equal((await door.admit(dayId, admission)).isSaved, true);
      confirmed.push(`${guest.id} ${admission.count}`);
      assert.ok(door.view(dayId).byId(guest.id).checkedInAt, 'a rescan would be amber');
    },
    network: ({ gate, network }) => gates[gate].setNetwork(network),
    sync: ({ gate }) => void [gates[gate].door.drain(), gates[gate].door.refresh(dayId)],
    restart: ({ gate }) => gates[gate].restart(),
    undo: ({ guest }) => owner.delete(`/guests/${guests[guest].id}/checkin`),
    pause: () => owner.ok.get('/me'),
  };
  for (const step of steps) await actions[step.kind](step);
  return confirmed;
}

const headsAfter = (log) =>
  log.reduce((heads, { action, count }) => ({ checked_in: count, more: heads + count, undone: 0 })[action] ?? heads, 0);

test('three gates that scan, lose answers, go offline and restart in any order end up agreeing with the server', () =>
  fc.assert(
    fc.asyncProperty(steps, async (steps) => {
      const startedAt = Date.now();
      const { dayId, gates, guests } = await openGates();
      const confirmed = await play(steps, { dayId, gates, guests });

      gates.forEach((gate) => gate.setNetwork('up'));
      await Promise.all(gates.map(({ door }) => door.drain()));
      await Promise.all(gates.map(({ door }) => door.refresh(dayId)));

      const log = (await owner.ok.get(`/days/${dayId}/door-log`)).sort((a, b) => a.id - b.id);
      const attempts = log.filter(({ action }) => action !== 'undone');
      const logged = attempts.map(({ guestId, count }) => `${guestId} ${count}`);
      assert.deepEqual(logged.sort(), confirmed.sort(), 'each confirmed check-in arrived exactly once');
      for (const { at } of attempts) assert.ok(Date.parse(at) > startedAt - CLOCK_SLACK_MS, `${at} is a true time`);

      const notices = gates.flatMap(({ door }) => door.backlog().notices);
      const turnedDown = attempts.filter(({ action }) => action === 'duplicate' || action === 'refused');
      assert.deepEqual(notices.map(({ name }) => name).sort(), turnedDown.map(({ name }) => name).sort());

      const stored = await owner.ok.get(`/days/${dayId}/guests`);
      const { checkedIn, peopleIn } = await owner.ok.get(`/days/${dayId}/summary`);
      for (const { id, partySize, checkedInCount } of stored) {
        assert.ok(checkedInCount <= partySize);
        assert.equal(checkedInCount, headsAfter(log.filter(({ guestId }) => guestId === id)));
      }

      async function assertAgrees({ door }) {
        await door.open(dayId);
        const day = door.view(dayId);
        const checkIn = ({ checkedInAt, checkedInCount }) => [checkedInAt, checkedInCount];
        for (const guest of stored) assert.deepEqual(checkIn(day.byId(guest.id)), checkIn(guest));
        assert.deepEqual([day.counts.guestsIn, day.counts.peopleIn, door.backlog().waiting], [checkedIn, peopleIn, 0]);
      }
      for (const gate of gates) {
        await assertAgrees(gate);
        gate.setNetwork('down');
        gate.restart();
        await assertAgrees(gate);
      }
    }),
    { seed: 4, numRuns: 40 },
  ));
