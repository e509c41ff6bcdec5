import { doorCodeVerdict, guestVerdict, scanVerdict } from '@karibu/rules/scan-verdict.js';
import { admissible, awaitsAnswer, cardFor, isMiss } from './result-card.js';

const SERVER_WAIT_MS = 1_000;
// A camera reports a code about twice a second, and loses it for a moment when a hand shakes.
const OUT_OF_VIEW_MS = 3_000;
// How long a confirmation stays before the next guest's card may replace it.
const CONFIRMATION_MS = 800;
// Long enough to turn the camera to the next guest, when the card was closed on purpose.
const RESCAN_MS = 1_000;
// A card shown again this soon, with no other in between, is the same person's, and is logged only once.
const SAME_HAND_MS = 60_000;

const isUpToHost = (card, role) => card.kind === 'replaced' && admissible(card, role) > 0;

/** Whether `promise` settles within the time that a guest can be kept waiting. */
function comesInTime(promise) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SERVER_WAIT_MS, false);
    promise.then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}

/**
 * What is in front of the volunteer at one day's door. `onShow` gets it at each change, or null for nothing.
 * A `role` is that of `offersOn`.
 */
export function createDesk({ door, dayId, deviceNow, onShow }) {
  const lastSeenAt = new Map();
  let shown = null;
  let turn = 0;
  let confirmedAt = -Infinity;
  let closed = null;
  let lastCard = null;
  let waitingCodes = [];

  const card = () => shown && cardFor(shown, door.view(dayId));
  const isRecent = (time, span) => Math.abs(deviceNow() - time) < span;
  const isConfirming = () => shown?.admission && (card().stage === 'posting' || isRecent(confirmedAt, CONFIRMATION_MS));

  function show(next) {
    shown = next;
    onShow(shown && { ...shown, isNextWaiting: shown.isNextWaiting || waitingCodes.length > 0 });
  }

  /** Changes what is shown, unless the volunteer has moved on since `ownTurn`. */
  function amend(ownTurn, changes) {
    if (shown?.turn === ownTurn) show({ ...shown, ...changes });
  }

  /** A used or replaced card may have been forwarded, which the hosts can learn only from the door log. */
  function reportIfTurnedAway({ kind, guest, outside, qrToken }, hasCard) {
    // A card that is replaced just after it was shown counts as another card, so that its refusal is logged.
    const token = kind === 'replaced' ? `${kind}:${qrToken}` : guest?.qrToken;
    const isSameHand = token && lastCard?.token === token && isRecent(lastCard.at, SAME_HAND_MS);
    const isTurnedAway = kind === 'replaced' || (kind === 'already_in' && outside === 0);
    if (hasCard && isTurnedAway && !isSameHand) door.reportRepeat(dayId, guest, qrToken);
    lastCard = { token, at: deviceNow() };
  }

  async function present(subject) {
    const ownTurn = (turn += 1);
    const needsLookUp = isMiss(cardFor(subject, door.view(dayId)));
    show({ ...subject, turn, lookUp: needsLookUp ? 'running' : null });
    if (needsLookUp) {
      // The guest may have been added a moment ago.
      const isAnswered = (await comesInTime(door.refresh(dayId))) && door.view(dayId).isInTouch;
      amend(ownTurn, { lookUp: isAnswered ? 'answered' : 'unanswered' });
    }
    const verdict = cardFor(subject, door.view(dayId));
    if (!isUpToHost(verdict, subject.role)) reportIfTurnedAway(verdict, subject.hasCard);
  }

  /** The holder of a replaced card whom a host may check in is turned away only when the host puts the card away. */
  function putAway() {
    if (shown && isUpToHost(card(), shown.role)) reportIfTurnedAway(card(), shown.hasCard);
  }

  /** Takes a text that the camera read. */
  function scan(text, role) {
    if (text === closed?.text && isRecent(closed.at, RESCAN_MS)) return;
    const isHeld = shown && awaitsAnswer(card(), role);
    if (isRecent(lastSeenAt.get(text), OUT_OF_VIEW_MS) || (text === shown?.text && (isHeld || !shown.admission))) {
      lastSeenAt.set(text, deviceNow());
    } else if (isHeld) {
      // Swapping the card now could put the volunteer's tap on someone else.
      if (!shown.isNextWaiting) amend(turn, { isNextWaiting: true });
    } else if (!isConfirming()) {
      lastSeenAt.set(text, deviceNow());
      present({ judge: (day) => scanVerdict(text, day), hasCard: true, text, role });
    }
  }

  const presentCode = ({ code, role }) =>
    present({ judge: (day) => ({ ...doorCodeVerdict(code, day), code }), hasCard: true, code, role });

  /** Whether people on the card that is up have yet to be let in, or the server has yet to answer for them. */
  const isBusy = (role) => Boolean(shown) && (admissible(card(), role) > 0 || card().stage === 'posting');

  /** A typed code cannot be read again as a QR code can, so one that must wait is kept. */
  function enterCode(code, role) {
    if (!isBusy(role) && waitingCodes.length === 0) return presentCode({ code, role });
    if (![shown, ...waitingCodes].some((other) => other.code === code)) waitingCodes.push({ code, role });
    return show(shown);
  }

  /** After a confirmation that has had its time, brings up the code that waits. A refusal stays until it is closed. */
  function moveOn(ownTurn) {
    const isConfirmed = shown?.turn === ownTurn && ['synced', 'queued'].includes(card().stage);
    if (isConfirmed && waitingCodes.length > 0) presentCode(waitingCodes.shift());
  }

  /** Follows a check-in that `record` makes, on the card that is up, until the server's last word. */
  async function follow(admission, record) {
    const ownTurn = turn;
    const report = (changes) => {
      if (shown?.turn === ownTurn) confirmedAt = deviceNow();
      amend(ownTurn, { admission: { ...Object.assign(admission, changes) }, isNextWaiting: false });
    };
    report({ stage: 'posting' });

    const { isSaved, outcome } = await record(() => shown?.turn === ownTurn && admission.stage === 'posting');
    const answered = outcome.then((outcome) => report({ outcome }));
    const isAnswered = door.view(dayId).isInTouch && (await comesInTime(answered));
    if (!isAnswered) report({ stage: isSaved ? 'queued' : 'unsaved' });
    if (waitingCodes.length > 0) setTimeout(moveOn, CONFIRMATION_MS, ownTurn);
  }

  async function admit(wanted, role) {
    const count = shown ? Math.min(wanted, admissible(card(), role)) : 0;
    if (count === 0) return;
    const { kind, guest } = card();
    // A host who lets in the holder of a replaced card vouches for the guest, not for that card.
    const qrToken = shown.hasCard && kind !== 'replaced' ? guest.qrToken : undefined;
    await follow({ guest, count }, (isAtGate) => door.admit(dayId, { guest, count, qrToken, isAtGate }));
  }

  function admitWalkIn({ name, count }) {
    show({ turn: (turn += 1), judge: () => ({ kind: 'checking' }) });
    return follow({ guest: { name, partySize: count }, count }, () => door.admitWalkIn(dayId, { name, count }));
  }

  /** People whose card is closed unanswered are still at the gate, so their code scans again while it is in view. */
  function close() {
    putAway();
    if (card()?.outside > 0) {
      lastSeenAt.delete(shown.text);
      closed = { text: shown.text, at: deviceNow() };
    }
    if (waitingCodes.length > 0) presentCode(waitingCodes.shift());
    else show(null);
  }

  return {
    scan,
    admit,
    admitWalkIn,
    close,
    enterCode,
    pick: (guestId) => present({ judge: (day) => guestVerdict(day.byId(guestId)), hasCard: false }),
    /** Takes away a card that needs nothing more, when the next door code is being typed. */
    makeWay: (role) => void (isBusy(role) || waitingCodes.length > 0 || show(null)),
    /** For when the camera stops: whatever it sees next is a new scan. */
    reset() {
      putAway();
      lastSeenAt.clear();
      closed = null;
      waitingCodes = [];
      show(null);
    },
  };
}
