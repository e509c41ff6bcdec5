import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { backlogAfter, messagesAllowed, msUntilAllowed } from '../server/sms/pace.js';
import { RESULTS } from '../server/sms/results.js';
import { LIVE, onBothEngines } from './support/in-process.js';
import { queueSend, stopClock } from './support/live.js';
import { eventually } from './support/waiting.js';
import { createWedding } from './support/wedding.js';

/** Hands messages of these `sizes` over as early as the pace allows, or `lateMs` later → `[{at, segments}]`. */
function handOver(sizes, perSecond, lateMs) {
  const [waiting, handed] = [[...sizes], []];
  let [at, backlog] = [0, 0];
  for (let turn = 0; waiting.length > 0; turn += 1) {
    for (const segments of waiting.splice(0, messagesAllowed(backlog, perSecond))) {
      handed.push({ at, segments });
      backlog += segments;
    }
    const rest = msUntilAllowed(backlog, perSecond) + lateMs[turn % lateMs.length];
    [at, backlog] = [at + rest, backlogAfter(backlog, rest, perSecond)];
  }
  return handed;
}

const speeds = fc.constantFrom(0.1, 0.5, 1, 1.5, 2, 3, 10, 25.5);
const sizes = (minLength) => fc.array(fc.integer({ min: 1, max: 2 }), { minLength, maxLength: 2 * minLength });
const segmentsOf = (handed) => handed.reduce((sum, { segments }) => sum + segments, 0);

test('at any speed, no stretch of a send runs more than 2 seconds, or one message, ahead of the link', () => {
  const delays = fc.array(fc.constantFrom(0, 0, 5, 400, 9_000), { minLength: 1 });
  const holds = (perSecond, messages, lateMs) => {
    let [queued, before] = [0, 0];
    for (const { at, segments } of handOver(messages, perSecond, lateMs)) {
      [queued, before] = [Math.max(0, queued - ((at - before) / 1000) * perSecond) + segments, at];
      assert.ok(queued <= Math.max(2 * perSecond, segments) + 1e-6, `${queued} segments were at the gateway`);
    }
  };
  fc.assert(fc.property(speeds, sizes(60), delays, holds), { seed: 20270612 });
});

test('at any speed, a long send keeps to 95% of the link', () => {
  const holds = (perSecond, messages) => {
    const handed = handOver(messages, perSecond, [0]).slice(100);
    const share = segmentsOf(handed.slice(0, -1)) / ((handed.at(-1).at - handed[0].at) / 1000) / perSecond;
    assert.ok(Math.abs(share - 0.95) < 0.005, `it kept to ${share}`);
  };
  fc.assert(fc.property(speeds, sizes(1_000), holds), { seed: 20270612, numRuns: 20 });
});

onBothEngines(
  'the pace',
  (karibu) => {
    /** Invites 40 guests, at two segments each, whose messages meet `result`. */
    async function startSend(t, result = RESULTS.delivered) {
      const host = await karibu.signIn();
      const { day, guests } = await createWedding(host, { guests: 40 });
      for (const { phone } of guests) karibu.gateway.answers.set(phone, result);
      karibu.gateway.sent.length = 0;
      const sendId = await queueSend(host, day, 'invite', 'not_sent');
      t.after(() => host.delete(`/sends/${sendId}`));
    }
    const untilMoreThan = (count) => eventually(() => assert.ok(karibu.gateway.sent.length > count));

    it("goes on when the machine's clock steps back an hour, and whatever clock() says", async (t) => {
      await karibu.db.script(stopClock());
      await startSend(t);
      await untilMoreThan(2);
      await karibu.db.run("update gateway_health set backlog_at = backlog_at + interval '1 hour'");
      await untilMoreThan(karibu.gateway.sent.length + 2);
    });

    it('lets what the gateway held go first, when its link is back', async (t) => {
      await startSend(t, RESULTS.held);
      await eventually(async () => {
        assert.ok(
          await karibu.db.value("select gateway_is_down() and count(*) = 0 from messages where outcome = 'claimed'"),
        );
      });
      // As after hours of tries.
      await karibu.db.run(
        `update messages set outcome = 'held', claimed_at = clock()
         where id in (select id from messages where outcome = 'waiting' limit 25)`,
      );
      await karibu.outbox.record(karibu.gateway.sent[0], RESULTS.sent);
      const given = karibu.gateway.sent.length;
      await karibu.outbox.sweep();
      await pause(200);
      assert.deepEqual([karibu.gateway.sent.length, await karibu.db.value('select gateway_is_down()')], [given, false]);
    });
  },
  { ...LIVE, SMS_PER_SECOND: '10' },
);
