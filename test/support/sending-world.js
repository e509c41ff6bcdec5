// A wedding in which anything may happen to its messages, with an account, kept apart from the server's, of what did.
import assert from 'node:assert/strict';
import { startTimer } from '../../server/planned/timer.js';
import { RESULTS } from '../../server/sms/results.js';
import { startMortalOutbox } from './mortal-outbox.js';
import { addMember, createWedding, order } from './wedding.js';

export const GUESTS = 4;
export const WORDINGS = {
  invite: { templateId: 'invite' },
  welcome: { templateId: 'custom', text: 'Karibu {date}' },
  reminder: { templateId: 'reminder' },
  update: { templateId: 'update' },
  bus: { templateId: 'custom', text: 'Bus {date}' },
  pledge: { templateId: 'custom', text: 'Pledge {date}' },
};

/** Hosts' requests, each by one of the two. What a request queues is entered in `world.queued`. */
function hostSteps(world, hosts) {
  const { day, guests } = world;
  const chosen = (to) => to?.map?.((index) => guests[index]) ?? to;
  const picked = (pick) => [...world.sends.values()].at(-1 - (pick % world.sends.size));
  const now = () => world.db.value('select clock()');

  async function ask(host, method, path, body) {
    const answer = await hosts[host].call(method, path, body);
    assert.ok(answer.status < 500, `${method} ${path} answered ${answer.status}`);
    for (const { reason } of answer.body.skipped ?? []) world.seen.add(reason);
    return answer.status === 200 && answer.body;
  }

  async function send(host, route, wording, to, when) {
    const kind = ['invite', 'welcome'].includes(wording) ? 'invite' : 'reminder';
    const asked = order(kind, chosen(to), { ...WORDINGS[wording], when });
    const answer = await ask(host, 'POST', `/days/${day.id}/${route}`, asked);
    const id = answer.id ?? answer.batchId;
    if (id) world.sends.set(id, { ...asked, id, wording });
    await world.enterQueued({ isNamed: route === 'messages' && kind === 'invite' && Boolean(asked.guestIds) });
  }

  return {
    send,
    plan: (host, wording, to, when) => send(host, 'sends', wording, to, when),
    async resend(byWhom, pick, to) {
      const guestIds = chosen(to)?.map(({ id }) => id);
      await Promise.all(byWhom.map((host) => ask(host, 'POST', `/sends/${picked(pick).id}/resend`, { guestIds })));
      await world.enterQueued({ isNamed: Boolean(to) });
    },
    async stop(host, pick) {
      picked(pick).isStopped = true;
      await ask(host, 'DELETE', `/sends/${picked(pick).id}`);
    },
    async fire(host, pick) {
      picked(pick).isFiredByHand ||= Boolean(await ask(host, 'POST', `/sends/${picked(pick).id}/fire`));
      await world.enterQueued();
    },
    async mark(host, index, isOn) {
      await ask(host, isOn ? 'POST' : 'DELETE', `/guests/${guests[index].id}/reached`);
      guests[index].markedAt = isOn ? await now() : undefined;
    },
    async checkIn(host, index) {
      if (await ask(host, 'POST', `/guests/${guests[index].id}/checkin`)) guests[index].arrivedAt = await now();
    },
    async newCard(host, index) {
      Object.assign(guests[index], await ask(host, 'POST', `/guests/${guests[index].id}/card`));
      world.cards.set(guests[index].cardUrl, guests[index].id);
    },
    async deleteAndAdd(host, index) {
      const { id, name, phone } = guests[index];
      await hosts[host].ok.delete(`/guests/${id}`);
      guests[index] = await hosts[host].ok.post(`/days/${day.id}/guests`, { name, phone });
      world.cards.set(guests[index].cardUrl, guests[index].id);
    },
    async moveDay(host, dateInJune) {
      if (dateInJune !== world.dates.at(-1)) world.movedTo.push(dateInJune);
      world.dates.push(dateInJune);
      await hosts[host].ok.patch(`/days/${day.id}`, { startsAt: `2027-06-0${dateInJune}T13:00:00Z` });
    },
  };
}

/** What the gateway, the clock and the processes do. */
function machineSteps(world, karibu) {
  const { given, said } = world;
  const say = ({ id }, result) => said.set(id, [...(said.get(id) ?? []), result]);

  /** A timer that looks once. One that `dies` does so just before each commit. */
  async function runTimer(dies) {
    const transaction = (work) => karibu.db.transaction((tx) => work(tx).then(() => assert.ok(!dies)));
    const parts = { settings: karibu.app.settings, log: { error() {} }, outbox: { wake() {} } };
    const timer = startTimer({ ...parts, db: { ...karibu.db, transaction } });
    await timer.look();
    await timer.stop();
  }

  const steps = {
    answer(pick, count, result) {
      const { unanswered } = world.outbox;
      for (const { sms, answer } of unanswered.splice(pick % unanswered.length, count)) {
        // With no connection the gateway was never given it, unless a report has shown otherwise.
        const fate = result === 'unreachable' && said.has(sms.id) ? 'unknown' : result;
        if (fate === 'unreachable') given.splice(given.indexOf(sms), 1);
        else say(sms, fate);
        answer(RESULTS[fate]);
      }
    },
    async report(pick, result) {
      const sms = given.at(-1 - (pick % given.length));
      if (!sms) return;
      say(sms, result);
      await karibu.outbox.record(sms, RESULTS[result]);
    },
    async restart() {
      await world.outbox?.kill();
      const take = (sms) =>
        given.push(Object.assign(sms, { trueDates: [...world.dates], hasMoved: world.movedTo.length > 1 }));
      world.outbox = startMortalOutbox(karibu.db, take, karibu.app.settings);
    },
    databaseFault: (when) => world.outbox.failNext(when),
    async wait(interval) {
      await karibu.travelBy(interval);
      await world.outbox.sweep();
    },
    async outage() {
      steps.answer(0, 8, 'unreachable');
      await world.outbox.rest();
      world.outbox.line.isDown = true;
      await steps.wait('61 seconds');
      world.outbox.line.isDown = false;
    },
    /** Goes on to `lateBy` after the next planned send is due, where a timer runs for each of `deaths`. */
    async comeDue(lateBy, deaths) {
      const next = await karibu.db.value(
        "select greatest(min(due_at) + $2::interval, clock()) from sends where day_id = $1 and state = 'planned'",
        [world.day.id, lateBy],
      );
      await karibu.travelTo(next);
      await Promise.all(deaths.map(runTimer));
      await world.enterQueued();
    },
  };
  return steps;
}

/** Needs a Karibu whose own outbox and timer have stopped. `world.take([name, ...args])` takes a step. */
export async function startWorld(karibu) {
  await karibu.travelTo('2027-06-01T06:00:00Z');
  await karibu.db.script('delete from gateway_health; insert into gateway_health default values');
  const host = await karibu.signIn();
  const { event, day, guests } = await createWedding(host, {
    guests: GUESTS,
    day: { startsAt: '2027-06-04T13:00:00Z' },
  });

  const world = {
    db: karibu.db,
    host,
    day,
    guests,
    // What the hosts asked for, the messages made of that, what the gateway was given, and what it said of each.
    sends: new Map(),
    queued: new Map(),
    given: [],
    said: new Map(),
    cards: new Map(guests.map(({ cardUrl, id }) => [cardUrl, id])),
    // The day's date in June; while a move is under way, the old one too.
    dates: [4],
    // Its date at each revision since the first.
    movedTo: [4],
    firstRevision: await karibu.db.value('select revision from days where id = $1', [day.id]),
    seen: new Set(),
    messages: () => karibu.db.rows('select * from messages where day_id = $1 order by position', [day.id]),
    async enterQueued({ isNamed = false } = {}) {
      for (const message of await world.messages()) {
        if (!world.queued.has(message.id)) world.queued.set(message.id, { ...message, isNamed });
      }
      world.outbox.wake();
    },
    async take([name, ...args]) {
      await steps[name](...args);
      await world.outbox.rest();
      world.dates = world.dates.slice(-1);
      world.now = await karibu.db.value('select clock()');
      for (const sms of world.given) sms.leftAt ??= world.now;
      assert.ok(world.outbox.unanswered.length <= 8, 'more than 8 at the gateway');
    },
    /** Lets everything that is planned or queued come to its end. */
    async finish() {
      await world.take(['restart']);
      while (await karibu.db.row("select from sends where day_id = $1 and state = 'planned'", [day.id])) {
        await world.take(['comeDue', '1 second', [false]]);
      }
      do {
        await world.take(['wait', '40 seconds']);
        while (world.outbox.unanswered.length > 0) await world.take(['answer', 0, 8, 'sent']);
      } while ((await world.messages()).some(({ outcome }) => outcome === 'waiting'));
      await world.take(['wait', '49 hours']);
    },
  };
  const editor = await addMember(karibu, host, { event, role: 'editor' });
  const steps = { ...hostSteps(world, [host, editor]), ...machineSteps(world, karibu) };
  await steps.restart();
  return world;
}
