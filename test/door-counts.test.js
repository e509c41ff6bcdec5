// People who went in are counted, and a check-in is judged as things stood at its door time.
import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { addMember, createWedding } from './support/wedding.js';

const FAMILY = { name: 'The Kimaros', phone: '0712000005', partySize: 5 };

onBothEngines('counting at the door', (karibu) => {
  let owner, scanner, event, day, guest;
  beforeEach(async () => {
    owner = await karibu.signIn();
    ({
      event,
      day,
      guests: [guest],
    } = await createWedding(owner, { guests: [FAMILY] }));
    scanner = await addMember(karibu, owner, { event, role: 'scanner', dayIds: [day.id], name: 'Zawadi' });
  });
  const ago = (interval) => karibu.db.value('select iso(clock() - $1::interval)', [interval]);
  const first = (body) => scanner.post(`/guests/${guest.id}/checkin`, { admitted: true, ...body });
  const more = (body) => scanner.post(`/guests/${guest.id}/checkin/more`, { admitted: true, ...body });
  const roster = (query = '', client = scanner) => client.ok.get(`/days/${day.id}/scan-roster?${query}`);
  const log = () => owner.ok.get(`/days/${day.id}/door-log`);
  const lines = async () => (await log()).map(({ action, count, counted }) => `${action} ${counted}/${count}`);
  const summary = () => owner.ok.get(`/days/${day.id}/summary`);
  const counted = async (answer, code) => (await assertRefused(answer, 409, code)).counted;

  it('counts 5 of 5 when two gates admit 2 and 3, and keeps the stored time', async () => {
    const { checkedInAt } = (await first({ count: 2 })).body;
    const late = await assertRefused(first({ count: 3, scannedAt: await ago('1 hour') }), 409, 'already_checked_in');
    assert.deepEqual([late.counted, late.checkedInAt, late.guest.checkedInCount], [3, checkedInAt, 5]);
    assert.deepEqual(await lines(), ['more 3/3', 'checked_in 2/2']);
  });

  it('adds what fits, and gives a repeated opId the same count', async () => {
    await first({ count: 2 });
    for (let round = 0; round < 2; round += 1) {
      assert.equal(await counted(first({ opId: 'a', count: 1 }), 'already_checked_in'), 1);
      assert.equal(await counted(more({ opId: 'b', count: 4 }), 'party_complete'), 2);
      assert.equal(await counted(first({ opId: 'c' }), 'already_checked_in'), 0);
    }
    assert.deepEqual(await lines(), ['duplicate 0/5', 'duplicate 2/4', 'more 1/1', 'checked_in 2/2']);
    assert.equal((await summary()).peopleIn, 5);
  });

  it('never passes the party size when many gates sync at once', async () => {
    const answers = await Promise.all([1, 2, 3, 4, 5, 6].map(() => first({ count: 2 })));
    assert.deepEqual(answers.map(({ body }) => body.counted ?? 2).sort(), [0, 0, 0, 1, 2, 2]);
    assert.equal((await summary()).peopleIn, 5);
  });

  it('adds nothing without the flag, or with repeat', async () => {
    await first({ count: 2 });
    assert.equal(await counted(first({ count: 1, admitted: undefined }), 'already_checked_in'), 0);
    assert.equal(await counted(first({ count: 1, repeat: true }), 'already_checked_in'), 0);
    assert.equal(await counted(more({ count: 4, admitted: false }), 'party_complete'), 0);
    assert.equal((await summary()).peopleIn, 2);
  });

  it('checks in a guest who is not in when more of their party were admitted', async () => {
    const scannedAt = await ago('1 minute');
    const { body } = await more({ count: 2, scannedAt });
    assert.deepEqual([body.checkedInAt, body.checkedInCount], [scannedAt, 2]);
    await owner.ok.delete(`/guests/${guest.id}/checkin`);
    assert.equal(await counted(more({ count: 7 }), 'party_complete'), 5);
    assert.deepEqual(await lines(), ['checked_in 5/7', 'undone 0/2', 'checked_in 2/2']);
  });

  it('lets a check-in stand when its card was replaced afterwards, and no later one', async () => {
    const [card, before] = [{ qrToken: guest.qrToken, count: 1 }, await ago('1 minute')];
    await owner.ok.patch(`/guests/${guest.id}`, { phone: '0712000006' });
    assert.equal((await first({ ...card, scannedAt: before })).status, 200);
    assert.equal((await more({ ...card, scannedAt: before })).status, 200);
    await assertRefused(more(card), 422, 'card_replaced');
    await assertRefused(first({ ...card, qrToken: 'never-their-card', scannedAt: before }), 422, 'card_replaced');
    assert.equal((await summary()).peopleIn, 2);
  });

  it('tells the gates of replaced cards, whole or as changes, and logs one that is shown', async () => {
    const { cursor, language, type } = await roster();
    assert.deepEqual([language, type], [event.language, 'wedding']);
    const second = await owner.ok.post(`/guests/${guest.id}/card`);
    const changes = await roster(`since=${cursor}`);
    await owner.ok.post(`/guests/${guest.id}/card`);
    const [one, two] = [guest, second].map(({ qrToken }) => ({ qrToken, guestId: guest.id }));
    assert.deepEqual(changes.replacedCards, [one]);
    assert.deepEqual((await roster(`since=${changes.cursor}`)).replacedCards, [two]);
    assert.deepEqual((await roster()).replacedCards, [one, two]);

    await assertRefused(first({ repeat: true, qrToken: guest.qrToken }), 422, 'card_replaced');
    const [{ action, reason }] = await log();
    assert.deepEqual([action, reason, (await summary()).checkedIn], ['refused', 'card_replaced', 0]);
  });

  it('keeps any name whole in the roster', async () => {
    const name = 'Zoë "Z" O’Neil \\ 👰‍♀️ </script>';
    await owner.ok.patch(`/guests/${guest.id}`, { name });
    const { body } = await first();
    assert.deepEqual([body.name, (await roster()).guests], [name, [body]]);
  });

  it('takes a door time over 30 days old as now', async () => {
    const [old, tooOld, now] = [await ago('29 days'), await ago('31 days'), await ago('0')];
    await first({ count: 1, scannedAt: old });
    await more({ count: 1, scannedAt: tooOld });
    const [second, earliest] = await log();
    assert.deepEqual([earliest.at, second.at >= now], [old, true]);
  });

  it('lists the log as recorded, so that its newest line agrees with the guest', async () => {
    const scannedAt = await ago('10 minutes');
    await first();
    await owner.ok.delete(`/guests/${guest.id}/checkin`);
    await first({ scannedAt });
    const [newest, undone] = await log();
    assert.deepEqual(
      [newest.action, newest.at, newest.reason, undone.action],
      ['checked_in', scannedAt, null, 'undone'],
    );
    assert.ok(newest.recordedAt >= undone.recordedAt);
  });

  it('gives its own reason to a used card that was shown before its check-in was undone', async () => {
    await first();
    const scannedAt = await ago('0');
    await owner.ok.delete(`/guests/${guest.id}/checkin`);
    await first({ repeat: true, scannedAt });
    assert.equal((await log())[0].reason, 'not_checked_in');
  });

  it('undoes no more people than the host was asked about', async () => {
    await first({ count: 3 });
    const refusal = await assertRefused(owner.delete(`/guests/${guest.id}/checkin?count=1`), 409, 'count_changed');
    assert.deepEqual([refusal.checkedInCount, (await summary()).peopleIn], [3, 3]);
    await owner.ok.delete(`/guests/${guest.id}/checkin?count=3`);
    assert.equal((await summary()).peopleIn, 0);
  });

  it('tells a gate that a guest was deleted only while the day is its own', async () => {
    await owner.ok.delete(`/guests/${guest.id}`);
    assert.equal((await assertRefused(first(), 404, 'not_found')).deleted, true);
    await owner.ok.delete(`/events/${event.id}`);
    assert.equal((await assertRefused(first(), 404, 'not_found')).deleted, undefined);
  });

  it('counts walk-ins apart, once for an opId, until they are taken back', async () => {
    const band = { opId: 'band', name: 'The band', count: 4, scannedAt: await ago('5 minutes') };
    const record = (body) => owner.ok.post(`/days/${day.id}/walk-ins`, body);
    const heads = async () => (({ walkIns, peopleIn, checkedIn }) => [walkIns, peopleIn, checkedIn])(await summary());
    const [walkIn, again] = await Promise.all([record(band), record(band)]);
    await record({ opId: 'driver', name: 'Driver', count: 1 });
    assert.deepEqual([again, await heads()], [walkIn, [5, 0, 0]]);
    const { id, guestId, name, at } = (await log())[1];
    assert.deepEqual([id, guestId, name, at], [walkIn.id, null, 'The band', band.scannedAt]);

    for (let round = 0; round < 2; round += 1) await owner.ok.delete(`/walk-ins/${walkIn.id}`);
    await record(band);
    assert.deepEqual(await heads(), [1, 0, 0]);
    assert.deepEqual(await lines(), ['undone 0/4', 'walk_in 1/1', 'walk_in 4/4']);
    await assertRefused(owner.post(`/days/${day.id}/walk-ins`, { ...band, name: ' ' }), 422, 'invalid', /name/);
  });

  it('counts apart those who went in beyond their card, once, until a host takes them back', async () => {
    const extras = async () => [(await summary()).extraPeople, (await log()).map(({ extra }) => extra)];
    await first({ count: 4 });
    for (let round = 0; round < 2; round += 1) {
      const refusal = await assertRefused(first({ opId: 'twice', count: 3 }), 409, 'already_checked_in');
      assert.deepEqual([refusal.counted, refusal.extra], [1, 2]);
    }
    await more({ count: 1 });
    await first({ repeat: true });
    await first({ admitted: false });
    assert.deepEqual([await extras(), (await summary()).peopleIn], [[3, [0, 0, 1, 2, 0]], 5]);

    await owner.ok.delete(`/guests/${guest.id}/checkin?count=5`);
    await first({ opId: 'twice', count: 3 });
    await assertRefused(first({ count: 6 }), 422, 'count_above_party');
    assert.deepEqual([(await extras())[0], (await lines())[0]], [0, 'undone 0/8']);
  });

  it('counts those who went in on a replaced card, and takes them back from a guest who is not in', async () => {
    await owner.ok.post(`/guests/${guest.id}/card`);
    await assertRefused(first({ qrToken: guest.qrToken, count: 3 }), 422, 'card_replaced');
    const [{ action, reason, extra }] = await log();
    const { checkedIn, peopleIn, extraPeople } = await summary();
    assert.deepEqual(
      [action, reason, extra, checkedIn, peopleIn, extraPeople],
      ['refused', 'card_replaced', 3, 0, 0, 3],
    );
    await owner.ok.delete(`/guests/${guest.id}/checkin`);
    assert.equal((await summary()).extraPeople, 0);
  });

  it('counts people who were still at the gate as extra only once it hears that they went in', async () => {
    await first({ count: 4 });
    const extraAfter = async (body) => (await first({ opId: 'a', count: 3, ...body })).body.extra;
    assert.deepEqual([await extraAfter({ provisional: true }), (await summary()).extraPeople], [0, 0]);
    assert.deepEqual([await extraAfter(), await extraAfter(), (await summary()).extraPeople], [2, 2, 2]);
    assert.deepEqual(await lines(), ['duplicate 1/3', 'checked_in 4/4']);
  });

  it('does not bring back, as extra, people whose check-in was undone before the gate said that they went in', async () => {
    await first({ count: 4 });
    await first({ opId: 'a', count: 3, provisional: true });
    await owner.ok.delete(`/guests/${guest.id}/checkin`);
    await first({ opId: 'a', count: 3 });
    const { peopleIn, extraPeople } = await summary();
    assert.deepEqual([peopleIn, extraPeople], [0, 0]);
  });

  it("gives the gates the dashboard's heads whenever they change, and says which of its operations a roster holds", async () => {
    let cursor = '';
    async function news() {
      const answer = await roster(`since=${cursor}`);
      cursor = answer.cursor;
      return [answer.heads, answer.recordedOpIds];
    }
    const heads = (peopleExpected, walkIns, extraPeople) => ({ peopleExpected, walkIns, extraPeople });
    await first({ opId: 'mine' });
    assert.deepEqual(await news(), [heads(5, 0, 0), ['mine']]);
    assert.deepEqual(await news(), [null, []]);
    await first({ opId: 'again', count: 2 });
    assert.deepEqual(await news(), [heads(5, 0, 2), ['again']]);
    await owner.ok.post(`/days/${day.id}/walk-ins`, { opId: 'band', name: 'The band', count: 4 });
    assert.deepEqual(await news(), [heads(5, 4, 2), []]);
    await owner.ok.patch(`/guests/${guest.id}`, { notComing: true });
    assert.deepEqual([await news(), (await summary()).peopleExpected], [[heads(0, 4, 2), []], 0]);
    assert.deepEqual((await roster('', owner)).recordedOpIds, ['band']);
  });

  it('names who let a guest in, in the roster and in a refusal', async () => {
    assert.equal((await roster()).guests[0].checkedInByName, null);
    await first();
    const { guest: refused } = await assertRefused(
      owner.post(`/guests/${guest.id}/checkin`),
      409,
      'already_checked_in',
    );
    assert.deepEqual([refused.checkedInByName, (await roster()).guests], ['Zawadi', [refused]]);
  });
});
