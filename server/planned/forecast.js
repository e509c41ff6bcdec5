// What planned sends would do with the list as it is now. Nothing here is a promise: each is judged again when it fires.
import { setImmediate } from 'node:timers/promises';
import { isInvited, SKIP_REASONS } from '../../rules/audiences.js';
import { dayProblem } from '../../rules/templates.js';
import { readCandidates } from '../messages/audiences.js';
import { chosenBy, planFor, planIn, readScene, requireSayable } from '../messages/plan.js';
import { costOf, previewOf, sampleOf } from '../messages/preview.js';
import { dueAtOrRefuse } from './planning.js';
import { crowdedOut, dateOf, readTurns, walkThrough } from './turns.js';

// Hosts plan weeks ahead, before they have invited anyone.
const asIfInvited = (guests) => guests.map((guest) => (isInvited(guest) ? guest : { ...guest, inviteStatus: 'sent' }));

const turnOf = (order, scene) => ({ order, dueAt: order.when ? new Date(dueAtOrRefuse(order, scene)) : scene.now });

const planOf = ({ turn: { order, dueAt }, guests }, scene, settings) =>
  planFor({ scene: { ...scene, now: dueAt }, order, guests, guestIds: order.guestIds, settings });

function figuresOf(plan, settings) {
  const { messages, segments } = plan;
  return { guests: messages.length, segments, cost: costOf(segments, settings), sample: sampleOf(plan) };
}

/** → a map from each of `wanted` to its figures and `problem`, where the `others` take their places too. */
async function forecastOn(guests, { wanted, others, scene }, settings) {
  const forecasts = new Map();
  for (const step of walkThrough([...others, ...wanted], guests, scene)) {
    if (!wanted.includes(step.turn)) continue;
    const problem = dayProblem(step.turn.order, scene.day, step.turn.dueAt);
    const plan = problem ? { messages: [], segments: 0 } : planOf(step, scene, settings);
    const tooLong = plan.tooLongBy > 0 ? { code: 'too_long', message: SKIP_REASONS.too_long } : null;
    forecasts.set(step.turn, { ...figuresOf(plan, settings), problem: problem ?? tooLong });
    // Twenty texts for each of 10,000 guests would hold up the door, if they were all written in one go.
    await setImmediate();
  }
  return forecasts;
}

/** A forecast for each of the `wanted` turns of an outlook. It asks nothing of the database. */
export async function forecast({ guests, ...outlook }, settings) {
  const asItIs = await forecastOn(guests, outlook, settings);
  const onceInvited = guests.every(isInvited) ? asItIs : await forecastOn(asIfInvited(guests), outlook, settings);
  return outlook.wanted.map((turn) => {
    const { problem, ...figures } = onceInvited.get(turn);
    return { sendId: turn.sendId, dueAt: turn.dueAt, ...asItIs.get(turn), onceInvited: figures, problem };
  });
}

/** The outlooks of a day's stored sends: one for all that are planned, and one for each missed one, as if sent now. */
export async function readStoredOutlooks(tx, day, settings) {
  const [planned, missed] = [await readTurns(tx, day.id, 'planned'), await readTurns(tx, day.id, 'missed')];
  if (planned.length + missed.length === 0) return [];
  const [scene, guests] = [await readScene(tx, day, settings), await readCandidates(tx, day)];
  const groups = [planned, ...missed.map((turn) => [{ ...turn, dueAt: scene.now }])];
  return groups.map((wanted) => ({ wanted, others: [], guests, scene }));
}

/** The outlook of `orders` that are not planned yet, among those that are. */
export async function readOutlook(tx, day, orders, settings) {
  const scene = await readScene(tx, day, settings);
  const wanted = orders.map((order) => turnOf(order, scene));
  return { wanted, others: await readTurns(tx, day.id, 'planned'), guests: await readCandidates(tx, day), scene };
}

/**
 * The preview of an order, for now or for its `when`, with the planned sends that it would crowd out.
 * `sendId` is the stored send that it stands for, if any.
 */
export async function previewAmongPlanned(tx, day, { sendId, ...order }, settings) {
  const scene = await readScene(tx, day, settings);
  const turn = turnOf(order, scene);
  requireSayable(order, { ...scene, now: turn.dueAt });
  const planned = order.kind === 'reminder' ? await readTurns(tx, day.id, 'planned') : [];
  const others = planned.filter((other) => other.sendId !== sendId && dateOf(other, scene) === dateOf(turn, scene));
  const guests = order.when || others.length > 0 ? await readCandidates(tx, day) : [];
  const crowdsOut = crowdedOut(others, turn, guests, scene);
  if (!order.when) {
    const plan =
      others.length > 0
        ? planOf({ turn, guests: chosenBy(order, guests) }, scene, settings)
        : await planIn(tx, scene, order, settings);
    return { ...(await previewOf(tx, plan, settings)), crowdsOut };
  }

  function planAmong(list) {
    const step = [...walkThrough([...others, turn], list, scene)].find((each) => each.turn === turn);
    return planOf(step, scene, settings);
  }
  const [plan, onceInvited] = [planAmong(guests), planAmong(asIfInvited(guests))];
  return {
    ...(await previewOf(tx, plan, settings)),
    tooLongBy: onceInvited.tooLongBy,
    // Who is left, and the budget, are judged when it fires.
    refusal: null,
    dueAt: turn.dueAt,
    onceInvited: figuresOf(onceInvited, settings),
    crowdsOut,
  };
}
