import { doorCodeVerdict, guestVerdict, scanVerdict } from '@karibu/rules/scan-verdict.js';
import { cardFor, hasButton, isMiss } from './result-card.js';

const SERVER_WAIT_MS = 1_000;
// A camera reports a code about twice a second, and loses it for a moment when a hand shakes.
const OUT_OF_VIEW_MS = 3_000;
// Long enough to read, and for a double tap not to land on the next guest's button.
const CONFIRMATION_MS = 800;
// Long enough to turn the camera to the next guest, when the card was closed on purpose.
const RESCAN_MS = 1_000;
// A card that comes back this soon, with no other in between, is still in the same hand.
const SAME_HAND_MS = 60_000;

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

/** What is in front of the volunteer at one day's door. `onShow` gets it at each change, or null for nothing. */
export function createDesk({ door, dayId, deviceNow, onShow }) {
  const lastSeenAt = new Map();
  let shown = null;
  let turn = 0;
  let confirmedAt = -Infinity;
  let closed = null;
  let lastCard = null;

  const card = () => shown && cardFor(shown, door.view(dayId));
  const isRecent = (time, span) => Math.abs(deviceNow() - time) < span;
  const isConfirming = () => shown?.admission && (card().stage === 'posting' || isRecent(confirmedAt, CONFIRMATION_MS));

  function show(next) {
    shown = next;
    onShow(shown);
  }

  /** Changes what is shown, unless the volunteer has moved on since `ownTurn`. */
  function amend(ownTurn, changes) {
    if (shown?.turn === ownTurn) show({ ...shown, ...changes });
  }

  /** A used or replaced card may have been forwarded, which the hosts can learn only from the door log. */
  function reportIfTurnedAway({ kind, guest, outside, qrToken }, hasCard) {
    // A card that was good a moment ago is news again once it has been replaced.
    const token = kind === 'replaced' ? `replaced ${qrToken}` : guest?.qrToken;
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
    reportIfTurnedAway(cardFor(subject, door.view(dayId)), subject.hasCard);
  }

  /** Takes a text that the camera read. `role` is that of `offersOn`. */
  function scan(text, role) {
    if (text === closed?.text && isRecent(closed.at, RESCAN_MS)) return;
    const isHeld = shown && hasButton(card(), role);
    if (isRecent(lastSeenAt.get(text), OUT_OF_VIEW_MS) || (text === shown?.text && (isHeld || !shown.admission))) {
      lastSeenAt.set(text, deviceNow());
    } else if (isHeld) {
      // Swapping the card now could put the volunteer's tap on someone else.
      holdBack();
    } else if (!isConfirming()) {
      lastSeenAt.set(text, deviceNow());
      present({ judge: (day) => scanVerdict(text, day), hasCard: true, text });
    }
  }

  function holdBack() {
    if (!shown.isNextWaiting) amend(turn, { isNextWaiting: true });
  }

  /** Follows a check-in that `record` makes, on the card that is up, until the server's last word. */
  async function follow(admission, record) {
    const ownTurn = turn;
    const report = (changes) => {
      if (shown?.turn === ownTurn) confirmedAt = deviceNow();
      amend(ownTurn, { admission: { ...Object.assign(admission, changes) }, isNextWaiting: false });
    };
    report({ stage: 'posting' });

    const { isSaved, outcome } = await record();
    const answered = outcome.then((outcome) => report({ outcome }));
    if (door.view(dayId).isInTouch && (await comesInTime(answered))) return;
    report({ stage: isSaved ? 'queued' : 'unsaved' });
  }

  async function admit(wanted) {
    const { guest, outside } = card() ?? {};
    if (!(outside > 0)) return;
    const count = Math.min(wanted, outside);
    const qrToken = shown.hasCard ? guest.qrToken : undefined;
    await follow({ guest, count }, () => door.admit(dayId, { guest, count, qrToken }));
  }

  function admitWalkIn({ name, count }) {
    show({ turn: (turn += 1), judge: () => ({ kind: 'checking' }) });
    return follow({ guest: { name, partySize: count }, count }, () => door.admitWalkIn(dayId, { name, count }));
  }

  /** People whose card is closed unanswered are still at the gate, so their code scans again while it is in view. */
  function close() {
    if (card()?.outside > 0) {
      lastSeenAt.delete(shown.text);
      closed = { text: shown.text, at: deviceNow() };
    }
    show(null);
  }

  return {
    scan,
    admit,
    admitWalkIn,
    close,
    enterCode: (code) => present({ judge: (day) => ({ ...doorCodeVerdict(code, day), code }), hasCard: true }),
    pick: (guestId) => present({ judge: (day) => guestVerdict(day.byId(guestId)), hasCard: false }),
    /** Makes way for the next door code → false if people on the card that is up have yet to be let in. */
    makeWay() {
      const isHeld = card()?.outside > 0;
      if (isHeld) holdBack();
      else show(null);
      return !isHeld;
    },
    /** For when the camera stops: whatever it sees next is a new scan. */
    reset() {
      lastSeenAt.clear();
      closed = null;
      show(null);
    },
  };
}
