// Planned sends of one date share its three places, in the order in which they are due.
// A turn is `{order, dueAt}`, with `sendId` if it is stored.
import { reasonToSkip } from '../../rules/audiences.js';
import { localDate } from '../../rules/local-time.js';
import { dayProblem, newsIn } from '../../rules/templates.js';
import { withCorrected } from '../messages/corrections.js';
import { chosenBy } from '../messages/mailing.js';
import { storedOrder } from '../messages/order.js';
import { sceneAt } from '../messages/writer.js';

/** A day's sends in this `state`, as turns, soonest first. */
export async function readTurns(tx, dayId, state) {
  const sends = await tx.rows('select * from sends where day_id = $1 and state = $2 order by due_at, created_at', [
    dayId,
    state,
  ]);
  return sends.map((send) => ({ sendId: send.id, dueAt: send.dueAt, order: storedOrder(send) }));
}

/** Readies turns to be walked through with these `standings`. */
export async function completeTurns(tx, turns, standings) {
  for (const turn of turns) turn.order = await withCorrected(tx, turn.order, standings);
}

export const dateOf = ({ dueAt }, { event, now }) => localDate(Math.max(dueAt, now), event.timeZone);

/**
 * Walks through `turns` by time, with the list as it is now. Yields each with the `guests` whom it asks for, as they
 * will stand then.
 */
export function* walkThrough(turns, everyone, scene) {
  const today = dateOf({ dueAt: scene.now }, scene);
  const placesByDate = new Map([[today, new Map(everyone.map((guest) => [guest.id, guest.remindersToday]))]]);
  const told = new Set();
  for (const turn of turns.toSorted((a, b) => a.dueAt - b.dueAt)) {
    const date = dateOf(turn, scene);
    const places = placesByDate.get(date) ?? new Map();
    placesByDate.set(date, places);

    const asThen = (guest) =>
      Object.assign({}, guest, {
        remindersToday: places.get(guest.id) ?? 0,
        outdated: told.has(guest.id) ? [] : guest.outdated,
      });
    const guests = chosenBy(turn.order, everyone).map(asThen);
    const canGo = !dayProblem(turn.order, sceneAt(scene, turn.dueAt));
    const reached = canGo ? guests.filter((guest) => !reasonToSkip(guest, turn.order)) : [];
    for (const { id, remindersToday, outdated } of reached) {
      places.set(id, remindersToday + 1);
      if (newsIn(turn.order, outdated).length > 0) told.add(id);
    }
    yield { turn, guests };
  }
}

/** Those of the `planned` turns that would lose guests to the limit if `added` went too → `[{sendId, dueAt, guests}]`. */
export function crowdedOut(planned, added, everyone, scene) {
  const atLimitIn = ({ turn, guests }) =>
    guests.filter((guest) => reasonToSkip(guest, turn.order) === 'reminder_limit').length;
  const lossesOf = (turns) =>
    new Map(Array.from(walkThrough(turns, everyone, scene), (step) => [step.turn, atLimitIn(step)]));
  const [without, withIt] = [lossesOf(planned), lossesOf([...planned, added])];
  return planned
    .map((turn) => ({ sendId: turn.sendId, dueAt: turn.dueAt, guests: withIt.get(turn) - without.get(turn) }))
    .filter(({ guests }) => guests > 0);
}
