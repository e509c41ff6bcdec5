// What planned sends would do with the list as it is now. Nothing here is a promise: each is judged again when it fires.
import { setImmediate } from 'node:timers/promises';
import { isInvited, skipPhrase } from '../../rules/audiences.js';
import { isAtNight } from '../../rules/day-hours.js';
import { inWords } from '../../rules/phrase.js';
import { dayProblem } from '../../rules/templates.js';
import { chosenBy, mailingFor } from '../messages/mailing.js';
import { costOf, previewOf, sampleOf } from '../messages/preview.js';
import { requireMaySend, requireSayable, sceneAt } from '../messages/writer.js';
import { readStandings } from '../standing/standings.js';
import { dueAtOrRefuse } from './planning.js';
import { completeTurns, crowdedOut, dateOf, readTurns, walkThrough } from './turns.js';

const TOO_LONG = { code: 'too_long', message: skipPhrase('too_long') };

// Hosts plan weeks ahead, before they have invited anyone.
const asIfInvited = (guests) =>
  guests.map((guest) => (isInvited(guest) ? guest : Object.assign({}, guest, { inviteStatus: 'sent' })));

const turnOf = (order, scene) => ({ order, dueAt: order.when ? new Date(dueAtOrRefuse(order, scene)) : scene.now });

const mailingOf = ({ turn: { order, dueAt }, guests }, scene, settings) =>
  mailingFor({ scene: sceneAt(scene, dueAt), order, guests, guestIds: order.guestIds, settings });

function figuresOf(mailing, settings) {
  const { messages, segments } = mailing;
  return { guests: messages.length, segments, cost: costOf(segments, settings), sample: sampleOf(mailing) };
}

/** → a map from each of `wanted` to its figures and `problem`, where the `others` take their places too. */
async function forecastOn(guests, { wanted, others, scene }, settings) {
  const forecasts = new Map();
  for (const step of walkThrough([...others, ...wanted], guests, scene)) {
    if (!wanted.includes(step.turn)) continue;
    const problem = dayProblem(step.turn.order, sceneAt(scene, step.turn.dueAt));
    const mailing = problem ? { messages: [], segments: 0 } : mailingOf(step, scene, settings);
    forecasts.set(step.turn, {
      ...figuresOf(mailing, settings),
      problem: problem ?? (mailing.tooLongBy > 0 && TOO_LONG),
    });
    // Twenty texts for each of 10,000 guests would hold up the door, if they were all written in one go.
    await setImmediate();
  }
  return forecasts;
}

/** A forecast for each of the `wanted` turns of an outlook. It asks nothing of the database. */
export async function forecast({ guests, ...outlook }, settings, t) {
  const { day, event } = outlook.scene;
  const asItIs = await forecastOn(guests, outlook, settings);
  const onceInvited = guests.every(isInvited) ? asItIs : await forecastOn(asIfInvited(guests), outlook, settings);
  return outlook.wanted.map((turn) => {
    const { problem, ...figures } = onceInvited.get(turn);
    return {
      sendId: turn.sendId,
      dueAt: turn.dueAt,
      atNight: isAtNight(day, event.timeZone, turn.dueAt),
      ...asItIs.get(turn),
      onceInvited: figures,
      problem: problem ? { ...problem, message: inWords(problem.message, t) } : null,
    };
  });
}

async function readSendable(tx, dayId, settings, guestIds) {
  const standings = await readStandings(tx, dayId, settings, { guestIds });
  requireMaySend(standings.scene);
  return standings;
}

/** The outlooks of a day's stored sends: one for all that are planned, and one for each missed one, as if sent now. */
export async function readStoredOutlooks(tx, day, settings) {
  const [planned, missed] = [await readTurns(tx, day.id, 'planned'), await readTurns(tx, day.id, 'missed')];
  if (planned.length + missed.length === 0) return [];
  const standings = await readSendable(tx, day.id, settings);
  await completeTurns(tx, [...planned, ...missed], standings);
  const groups = [planned, ...missed.map((turn) => [{ ...turn, dueAt: standings.scene.now }])];
  return groups.map((wanted) => ({ wanted, others: [], ...standings }));
}

/** The outlook of `orders` that are not planned yet, among those that are. */
export async function readOutlook(tx, day, orders, settings) {
  const others = await readTurns(tx, day.id, 'planned');
  const standings = await readSendable(tx, day.id, settings);
  const wanted = orders.map((order) => turnOf(order, standings.scene));
  await completeTurns(tx, [...wanted, ...others], standings);
  return { wanted, others, ...standings };
}

/**
 * The preview of an order, for now or for its `when`, with the planned sends that it would crowd out.
 * `sendId` is the stored send that it stands for, if any.
 */
export async function previewAmongPlanned(tx, day, { sendId, ...order }, settings, t) {
  const planned = order.kind === 'reminder' ? await readTurns(tx, day.id, 'planned') : [];
  const standings = await readSendable(tx, day.id, settings, order.guestIds);
  const { scene, guests } = standings;
  const turn = turnOf(order, scene);
  requireSayable(order, sceneAt(scene, turn.dueAt));
  const others = planned.filter((other) => other.sendId !== sendId && dateOf(other, scene) === dateOf(turn, scene));
  await completeTurns(tx, [turn, ...others], standings);
  const crowdsOut = others.length > 0 ? crowdedOut(others, turn, guests, scene) : [];
  if (!order.when) {
    const mailing = mailingOf({ turn, guests: chosenBy(turn.order, guests) }, scene, settings);
    return { ...(await previewOf(tx, mailing, settings, t)), crowdsOut };
  }

  function mailingAmong(list) {
    const step = [...walkThrough([...others, turn], list, scene)].find((each) => each.turn === turn);
    return mailingOf(step, scene, settings);
  }
  const [mailing, onceInvited] = [mailingAmong(guests), mailingAmong(asIfInvited(guests))];
  return {
    ...(await previewOf(tx, mailing, settings, t)),
    tooLongBy: onceInvited.tooLongBy,
    // Who is left, and the budget, are judged when it fires.
    refusal: null,
    morningAt: null,
    dueAt: turn.dueAt,
    onceInvited: figuresOf(onceInvited, settings),
    crowdsOut,
  };
}
