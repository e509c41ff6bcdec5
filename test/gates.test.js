// What hosts are told about each phone at a door.
import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { addMember, createWedding } from './support/wedding.js';

onBothEngines('gates', (karibu) => {
  let owner, scanner, event, day, party;
  const fromNow = (interval) => karibu.db.value('select iso(clock() + $1::interval)', [interval]);
  const startIn = async (interval) => owner.ok.patch(`/days/${day.id}`, { startsAt: await fromNow(interval) });
  beforeEach(async () => {
    owner = await karibu.signIn();
    ({ event, day } = await createWedding(owner));
    await startIn('0');
    party = await owner.ok.post(`/events/${event.id}/days`, { type: 'kitchen_party' });
    scanner = await addMember(karibu, owner, { event, role: 'scanner', dayIds: [day.id, party.id], name: 'Zawadi' });
  });
  const roster = (phone, query = '', { id } = day) => phone.ok.get(`/days/${id}/scan-roster?${query}`);
  const gates = () => owner.ok.get(`/days/${day.id}/gates`);
  const states = async () => (await gates()).map(({ state }) => state).sort();
  const memberPath = () => `/events/${event.id}/members/${scanner.member.id}`;

  it("lists the day's scanners and the hosts who opened its door, with when each was last heard", async () => {
    await addMember(karibu, owner, { event, role: 'scanner', dayIds: [party.id] });
    await roster(owner, 'standby=true');
    await owner.ok.post(`/days/${day.id}/gates/leave`);
    assert.deepEqual(await gates(), [
      { id: null, userId: scanner.user.id, name: 'Zawadi', lastSeenAt: null, isSilent: false, state: 'never_opened' },
    ]);

    const [{ cursor }] = [await roster(scanner, 'standby=true'), await roster(owner)];
    await karibu.travelBy('15 seconds');
    const now = await fromNow('0');
    await roster(scanner, `since=${cursor}`);
    await karibu.travelBy('50 seconds');
    assert.deepEqual(
      (await gates()).map(({ userId, lastSeenAt, isSilent, state }) => [userId, lastSeenAt >= now, isSilent, state]),
      [
        [owner.user.id, false, true, 'silent'],
        [scanner.user.id, true, false, 'at_door'],
      ],
    );

    await roster(owner, 'standby=true');
    await owner.ok.patch(memberPath(), { dayIds: [party.id] });
    assert.deepEqual(
      (await gates()).map(({ userId, isSilent, state }) => [userId, isSilent, state]),
      [[owner.user.id, false, 'away']],
    );
  });

  it('raises no alarm for a phone that left the door, though its last request was still waiting', async () => {
    const { cursor } = await roster(scanner, 'standby=true');
    const waiting = roster(scanner, `since=${cursor}&wait=0.3`);
    while ((await states())[0] !== 'at_door');
    await scanner.ok.post(`/days/${day.id}/gates/leave`);
    await waiting;
    await karibu.travelBy('2 minutes');
    assert.deepEqual(await states(), ['away']);
  });

  it('raises none for a phone that was made ready early, and stops calling it ready after 7 days', async () => {
    await startIn('5 hours');
    await roster(scanner);
    await karibu.travelBy('1 hour');
    assert.deepEqual(await states(), ['ready']);
    await startIn('30 days');
    await karibu.travelBy('7 days');
    assert.deepEqual(await states(), ['lapsed']);
  });

  it('lets a host dismiss an alarm, until that phone works the door and goes unheard again', async () => {
    for (let round = 0; round < 2; round += 1) {
      await roster(scanner);
      await karibu.travelBy('2 minutes');
      const [{ id, state }] = await gates();
      await assertRefused(scanner.post(`/gates/${id}/dismiss`), 404, 'not_found');
      await owner.ok.post(`/gates/${id}/dismiss`);
      assert.deepEqual([state, await states()], ['silent', ['away']]);
    }
  });

  it("tells a scanner's two phones apart, and forgets one that signs out", async () => {
    await roster(scanner);
    await karibu.travelBy('2 minutes');
    const second = await karibu.signIn(scanner.user.phone);
    await roster(second);
    assert.deepEqual(await states(), ['at_door', 'silent']);
    await second.ok.delete('/auth/token');
    assert.deepEqual(await states(), ['silent']);
  });

  it("takes a phone at another day's door as not at this one", async () => {
    await roster(scanner);
    await roster(scanner, 'standby=true', party);
    assert.deepEqual(await states(), ['at_door']);
    await roster(scanner, '', party);
    assert.deepEqual(await states(), ['away']);
  });

  it('starts afresh with a phone whose list was wiped, or whose scanner is invited again', async () => {
    await roster(scanner);
    await owner.ok.patch(memberPath(), { dayIds: [party.id] });
    await assertRefused(scanner.get(`/days/${day.id}/scan-roster`), 404, 'not_found');
    await owner.ok.patch(memberPath(), { dayIds: [day.id] });
    assert.deepEqual(await states(), ['never_opened']);

    await roster(scanner);
    await owner.ok.delete(memberPath());
    const invitation = { phone: scanner.user.phone, role: 'scanner', dayIds: [day.id] };
    await scanner.ok.post(`/members/${(await owner.ok.post(`/events/${event.id}/members`, invitation)).id}/accept`);
    assert.deepEqual(await states(), ['never_opened']);
    await roster(scanner);
    assert.deepEqual(await states(), ['at_door']);
  });
});
