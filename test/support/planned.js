import { atAWedding } from './sends.js';
import { order } from './wedding.js';

// The wedding starts at 16:00 on 12 June in Dar es Salaam, which is 13:00 UTC.
export const EVENING_BEFORE = { daysBefore: 1, time: '18:00' };
export const THAT_EVENING = '2027-06-11T15:00:00.000Z';

/** `atAWedding`, with everyone invited unless `isInvited` is false, and what tests of planned sends do there. */
export async function planningAWedding(karibu, { isInvited = true, ...options } = {}) {
  // The timer serves every wedding, and an earlier test's would add to `texts()`.
  await karibu.db.run("update sends set state = 'cancelled' where state = 'planned'");
  const wedding = await atAWedding(karibu, { guests: 3, ...options });
  const { host, day } = wedding;
  if (isInvited) await wedding.invite();
  wedding.mendNetwork();

  return {
    ...wedding,
    plan: (when = EVENING_BEFORE, extra = {}) => wedding.queue('reminder', 'all', { when, ...extra }),
    tryPlan: (when, extra) => wedding.trySend('reminder', 'all', { when, ...extra }),
    planBody: (...whens) => ({ sends: whens.map((when) => order('reminder', 'all', { when })) }),
    moveTo: (startsAt) => host.ok.patch(`/days/${day.id}`, { startsAt }),
    /** Moves the clock to `instant`, and has the timer look. */
    async reach(instant) {
      await karibu.travelTo(new Date(instant).getTime() + 500);
      await karibu.timer.look();
    },
    /** → `[state, missedReason]`, once nothing of the send is queued. */
    async stateOf(send) {
      const { state, missedReason } = await wedding.settled(send);
      return [state, missedReason];
    },
  };
}
