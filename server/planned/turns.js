// Planned sends of one date share its three places, in the order in which they are due.
// A turn is `{order, dueAt}`, with `sendId` if it is stored.
import { reasonToSkip } from '../../rules/audiences.js';
import { localDate } from '../../rules/local-time.js';
import { dayProblem } from '../../rules/templates.js';
import { chosenBy } from '../messages/plan.js';
import { orderOf } from '../messages/send.js';

/** A day's sends in this `state`, as turns, soonest first. */
export async function readTurns(tx, dayId, state) {
  const sends = await tx.rows('select * from sends where day_id = $1 and state = $2 order by due_at, created_at', [
    dayId,
    state,
  ]);
  return sends.map((send) => ({ sendId: send.id, dueAt: send.dueAt, order: orderOf(send) }));
}

export const dateOf = ({ dueAt }, { event, now }) => localDate(Math.max(dueAt, now), event.timeZone);

/**
 * Walks through `turns` by time, with the list as it is now. Yields each with the `guests` whom it asks for, as the
 * planner will find them then, and how many it would `reach`.
 */
export function* walkThrough(turns, everyone, scene) {
  const today = dateOf({ dueAt: scene.now }, scene);
  const placesByDate = new Map([[today, new Map(everyone.map((guest) => [guest.id, guest.remindersToday]))]]);
  for (const turn of turns.toSorted((a, b) => a.dueAt - b.dueAt)) {
    const date = dateOf(turn, scene);
    const places = placesByDate.get(date) ?? new Map();
    placesByDate.set(date, places);

    const guests = chosenBy(turn.order, everyone).map((one) => ({ ...one, remindersToday: places.get(one.id) ?? 0 }));
    const canGo = !dayProblem(turn.order, scene.day, turn.dueAt);
    const reached = canGo ? guests.filter((guest) => !reasonToSkip(guest, turn.order)) : [];
    for (const { id, remindersToday } of reached) places.set(id, remindersToday + 1);
    yield { turn, guests, reach: reached.length };
  }
}

/** Those of the `planned` turns that would lose guests to the limit if `added` went too → `[{sendId, dueAt, guests}]`. */
export function crowdedOut(planned, added, everyone, scene) {
  const reachOf = (turns) =>
    new Map(Array.from(walkThrough(turns, everyone, scene), (step) => [step.turn, step.reach]));
  const [without, withIt] = [reachOf(planned), reachOf([...planned, added])];
  return planned
    .map((turn) => ({ sendId: turn.sendId, dueAt: turn.dueAt, guests: without.get(turn) - withIt.get(turn) }))
    .filter(({ guests }) => guests > 0);
}
