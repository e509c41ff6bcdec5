// Random histories through the API, against an account of what each guest was told that is kept apart from the server's.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { RESULTS } from '../../server/sms/results.js';
import { digestAll } from '../../server/standing/digesting.js';
import { newPostgresDatabase, startInProcess } from '../support/in-process.js';
import { needsPostgres } from '../support/postgres.js';
import { atAWedding, ownWords } from '../support/sends.js';

const { TEST_SEED = 551, TEST_RUNS = 12 } = process.env;
const GUESTS = 3;
const DAY = ['date', 'time', 'venue'];
const WORDINGS = {
  reminder: [{}, DAY],
  ask: [{ templateId: 'ask' }, DAY],
  update: [{ templateId: 'update' }, [...DAY, 'partySize']],
  bus: [ownWords('Bus at 12'), []],
  venue: [ownWords('Meet at {venue}'), ['venue']],
};

let karibu;
before(async () => {
  karibu = await startInProcess(needsPostgres.skip ? { DATA_DIR: ':memory:' } : await newPostgresDatabase());
  await karibu.stopDigesting();
});
after(() => karibu.stop());

async function startWorld() {
  const w = await atAWedding(karibu, { guests: GUESTS });
  const { host, day, guests } = w;
  const truth = { date: '2027-06-12', time: '16:00', venue: day.venue };
  // For each guest, all that they were told, oldest first: `{values, sms?, isMark?}`.
  const accounts = guests.map(() => []);
  const sends = [];
  const tell = (index, details, more) => {
    const present = { ...truth, partySize: guests[index].partySize };
    accounts[index].push({ values: Object.fromEntries(details.map((detail) => [detail, present[detail]])), ...more });
  };
  const tellAll = (index, more) => tell(index, [...DAY, 'partySize'], more);

  /** Enters what the gateway was given, by its text, as its guest would read it. */
  async function enterSent(send) {
    await w.settled(send);
    for (const sms of karibu.gateway.sent.splice(0)) {
      const index = guests.findIndex(({ phone }) => phone === sms.to);
      const wording = Object.values(WORDINGS).find(([{ text }]) => text && sms.text.startsWith(text.slice(0, 4)));
      const tellsAll = /^(Dear|Change of plan)/.test(sms.text);
      const result = karibu.gateway.answers.get(sms.to) ?? RESULTS.delivered;
      if (!result.error) tell(index, wording?.[1] ?? (tellsAll ? [...DAY, 'partySize'] : DAY), { sms });
    }
    karibu.gateway.answers.clear();
  }

  async function send(kind, to, wording) {
    const { status, body } = await w.trySend(kind, to, wording);
    assert.ok(status === 200 || status === 422);
    if (status === 200) await enterSent(sends[sends.push(body) - 1]);
    return status;
  }

  const remedies = {
    async resend({ sendId }, guest) {
      const { status } = await w.tryResend({ id: sendId }, [guest]);
      await enterSent({ id: sendId });
      return status;
    },
    invite: (_row, guest) => send('invite', [guest]),
    remind: (_row, guest) => send('reminder', [guest]),
    update: (_row, guest) => send('reminder', 'outdated', { templateId: 'update', guestIds: [guest.id] }),
    correct: ({ sendId, kind }, guest) => send(kind, 'left_out', { replaces: sendId, guestIds: [guest.id] }),
  };
  const script = (results) => results.forEach((result, index) => w.failFor([guests[index]], RESULTS[result]));
  const changeGuest = async (index, body) =>
    Object.assign(guests[index], await host.ok.patch(`/guests/${guests[index].id}`, body));

  const steps = {
    invite: (results) => (script(results), send('invite', 'not_sent')),
    remind: (wording, filter, results) => (script(results), send('reminder', filter, WORDINGS[wording][0])),
    async stopOne(wording) {
      await karibu.gateway.goDown();
      const { status, body } = await w.trySend('reminder', 'all', WORDINGS[wording][0]);
      if (status === 200) await host.ok.delete(`/sends/${body.id}`);
      await karibu.gateway.comeBack();
    },
    async reportLost(index, pick) {
      const texts = accounts[index].filter(({ sms }) => sms);
      const lost = texts[pick % texts.length];
      if (!lost) return;
      accounts[index].splice(accounts[index].indexOf(lost), 1);
      await karibu.outbox.record(lost.sms, RESULTS.undelivered);
    },
    async takeRemedy(pick, results) {
      const rows = (await w.get('failures')).flatMap((group) => group.guests).filter(({ remedy }) => remedy);
      const row = rows[pick % rows.length];
      if (!row) return;
      script(results);
      const guest = guests.find(({ id }) => id === row.guestId);
      assert.equal(await remedies[row.remedy](row, guest), 200, `${row.remedy} was offered, and refused`);
      world.seen.add(row.remedy);
    },
    changeDay: (change) => host.ok.patch(`/days/${day.id}`, Object.assign(truth, change)),
    changeGuest,
    async open(index) {
      await w.onCard(index, 'opened');
      tellAll(index);
    },
    async mark(index, isOn) {
      await host.ok[isOn ? 'post' : 'delete'](`/guests/${guests[index].id}/reached`);
      accounts[index] = accounts[index].filter(({ isMark }) => !isMark);
      if (isOn) tellAll(index, { isMark: true });
    },
    async told(index) {
      await host.ok.post(`/days/${day.id}/told`, { guestIds: [guests[index].id] });
      tellAll(index);
    },
    async newCard(index) {
      Object.assign(guests[index], await host.ok.post(`/guests/${guests[index].id}/card`));
    },
    wait: (interval) => karibu.travelBy(interval),
    digest: () => digestAll(karibu.db),
  };

  function lacking(guest, index) {
    if (!['sent', 'delivered'].includes(guest.inviteStatus) && !guest.reached) return [];
    const known = Object.assign({}, ...accounts[index].map(({ values }) => values));
    const present = { ...truth, partySize: guest.partySize };
    return (guest.notComingAt ? ['date'] : [...DAY, 'partySize']).filter((detail) => known[detail] !== present[detail]);
  }

  const world = { w, lacking, seen: new Set(), take: ([name, ...args]) => steps[name](...args) };
  return world;
}

async function assertRoutesAgree({ w, lacking, seen }) {
  const [guests, summary, groups, sends] = await Promise.all(['guests', 'summary', 'failures', 'sends'].map(w.get));
  const rows = groups.flatMap((group) => group.guests);
  for (const [index, guest] of guests.entries()) {
    assert.deepEqual(guest.outdated, lacking(guest, index));
    // One guest is judged by their whole history, and the list by digests.
    assert.deepEqual(await w.guest(index), guest);
    assert.equal(
      rows.some(({ guestId }) => guestId === guest.id),
      Boolean(guest.notReached),
    );
    if (guest.outdated.length > 0) assert.ok(guest.notReached);
    seen.add(guest.notReached);
  }
  const notReached = guests.filter((guest) => guest.notReached).length;
  assert.deepEqual(
    [summary.notReached, (await w.get('not-reached')).length, summary.outdated],
    [notReached, notReached, guests.filter(({ outdated }) => outdated.length > 0).length],
  );
  for (const { id, open, counts } of sends) {
    const alone = await w.read({ id });
    const listed = rows.filter(({ sendId, status }) => sendId === id && status === 'failed').length;
    const delivered = alone.guests.filter(({ status }) => status === 'delivered').length;
    assert.deepEqual(
      [open.failed + open.unknown, alone.guests.filter((guest) => guest.open).length, alone.open, counts.delivered],
      [listed, listed, open, delivered],
    );
  }
}

const oneOf = fc.constantFrom;
const step = (weight, name, ...args) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...args) });
const [guest, pick, wording] = [fc.nat(GUESTS - 1), fc.nat(9), oneOf(...Object.keys(WORDINGS))];
const results = fc.array(oneOf('delivered', 'delivered', 'delivered', 'sent', 'networkRefused', 'unknown'), {
  minLength: GUESTS,
  maxLength: GUESTS,
});
const anyStep = fc.oneof(
  step(6, 'remind', wording, oneOf('all', 'all', 'expected', 'no_answer', 'failed'), results),
  step(1, 'stopOne', wording),
  step(2, 'reportLost', guest, pick),
  step(6, 'takeRemedy', pick, results),
  step(
    4,
    'changeDay',
    oneOf({ date: '2027-06-12' }, { date: '2027-06-19' }, { time: '11:00' }, { venue: 'Hall' }, { venue: 'Beach' }),
  ),
  step(
    3,
    'changeGuest',
    guest,
    oneOf(
      { partySize: 5 },
      { partySize: 6 },
      { notComing: true },
      { coming: true },
      { optedOut: true },
      { optedOut: false },
    ),
  ),
  step(1, 'open', guest),
  step(1, 'mark', guest, fc.boolean()),
  step(1, 'told', guest),
  step(1, 'newCard', guest),
  step(3, 'wait', oneOf('61 minutes', '1 day')),
  step(5, 'digest'),
);

test('whoever lacks a detail is listed, every remedy that is offered goes, and every route counts the same', async () => {
  const seen = new Set();
  const property = fc.asyncProperty(
    results,
    fc.array(anyStep, { minLength: 25, maxLength: 40 }),
    async (first, steps) => {
      const world = await startWorld();
      for (const [index, next] of [['invite', first], ...steps].entries()) {
        await world.take(next);
        karibu.gateway.answers.clear();
        if (index % 4 === 0 || index === steps.length) await assertRoutesAgree(world);
      }
      for (const word of world.seen) seen.add(word);
    },
  );
  await fc.assert(property, { seed: Number(TEST_SEED), numRuns: Number(TEST_RUNS), endOnFailure: true });
  const worthSeeing = ['failed', 'unknown', 'outdated', 'no_report', 'resend', 'update', 'invite'];
  assert.deepEqual(
    worthSeeing.filter((word) => !seen.has(word)),
    [],
  );
});
