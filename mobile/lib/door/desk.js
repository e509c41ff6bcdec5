import { doorCodeVerdict, guestVerdict, scanVerdict } from '@karibu/rules/scan-verdict.js';

const SERVER_WAIT_MS = 1_000;
// A camera reports a code about twice a second, and loses it for a moment when a hand shakes.
const OUT_OF_VIEW_MS = 3_000;
// Long enough to read, and for a double tap not to land on the next guest's button.
const CONFIRMATION_MS = 800;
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

/**
 * The result card for what is `shown`, against the day as it is now. To the verdicts' kinds it adds `checking`,
 * `no_roster`, `admitted` (with its `stage`: `posting`, `queued`, `unsaved` or `synced`) and `refused`.
 */
export function cardFor(shown, day) {
  const { judge, admission, lookUp } = shown;
  if (admission) return cardAfterAdmission(admission, day);
  const verdict = day.phase === 'ready' ? judge(day) : { kind: 'no_roster' };
  if (lookUp === 'running' && isMiss(verdict)) return { kind: 'checking' };
  return verdict.kind === 'unknown' ? { ...verdict, isListFresh: lookUp === 'answered' } : verdict;
}

const isMiss = ({ kind }) => kind === 'unknown' || kind === 'no_roster';

function cardAfterAdmission({ guest, count, stage, outcome }, day) {
  const current = day.byId?.(guest.id);
  if (!outcome?.refusal) return { kind: 'admitted', guest: current ?? guest, count, stage: outcome ? 'synced' : stage };
  if (current?.checkedInAt && outcome.checkIn) return guestVerdict(current);
  return { kind: 'refused', guest, refusal: outcome.refusal };
}

/** What is in front of the volunteer at one day's door. `onShow` gets it at each change, or null for nothing. */
export function createDesk({ door, dayId, deviceNow, onShow }) {
  const lastSeenAt = new Map();
  let shown = null;
  let turn = 0;
  let confirmedAt = -Infinity;
  let lastGuest = null;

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

  /** A used card may have been forwarded, which the hosts can learn only from the door log. */
  function reportIfUsed({ kind, guest, outside }, hasCard) {
    const isSameHand = guest && lastGuest?.id === guest.id && isRecent(lastGuest.at, SAME_HAND_MS);
    if (hasCard && kind === 'already_in' && outside === 0 && !isSameHand) door.reportRepeat(dayId, guest);
    lastGuest = guest && { id: guest.id, at: deviceNow() };
  }

  async function present(subject) {
    const ownTurn = (turn += 1);
    const verdict = cardFor(subject, door.view(dayId));
    const needsLookUp = isMiss(verdict);
    show({ ...subject, turn, lookUp: needsLookUp ? 'running' : null });
    reportIfUsed(verdict, subject.hasCard);
    if (!needsLookUp) return;
    // The guest may have been added a moment ago.
    const isAnswered = (await comesInTime(door.refresh(dayId))) && door.view(dayId).isInTouch;
    amend(ownTurn, { lookUp: isAnswered ? 'answered' : 'unanswered' });
  }

  function scan(text) {
    if (isRecent(lastSeenAt.get(text), OUT_OF_VIEW_MS) || (text === shown?.text && !shown.admission)) {
      lastSeenAt.set(text, deviceNow());
    } else if (card()?.kind === 'admit') {
      // Swapping the card now could put the volunteer's tap on someone else.
      if (!shown.isNextWaiting) amend(turn, { isNextWaiting: true });
    } else if (!isConfirming()) {
      lastSeenAt.set(text, deviceNow());
      present({ judge: (day) => scanVerdict(text, day), hasCard: true, text });
    }
  }

  async function admit(count) {
    const { guest, outside } = card() ?? {};
    if (!(outside > 0)) return;
    const ownTurn = turn;
    const admission = { guest, count: Math.min(count, outside), stage: 'posting' };
    const report = (changes) => {
      if (shown?.turn === ownTurn) confirmedAt = deviceNow();
      amend(ownTurn, { admission: { ...Object.assign(admission, changes) } });
    };
    report();

    const qrToken = shown.hasCard ? guest.qrToken : undefined;
    const { isSaved, outcome } = await door.admit(dayId, { guest, count: admission.count, qrToken });
    const answered = outcome.then((outcome) => report({ outcome }));
    if (door.view(dayId).isInTouch && (await comesInTime(answered))) return;
    report({ stage: isSaved ? 'queued' : 'unsaved' });
  }

  return {
    scan,
    admit,
    enterCode: (code) => present({ judge: (day) => doorCodeVerdict(code, day), hasCard: true }),
    pick: (guestId) => present({ judge: (day) => guestVerdict(day.byId(guestId)), hasCard: false }),
    close: () => show(null),
    /** For when the camera stops: whatever it sees next is a new scan. */
    reset() {
      lastSeenAt.clear();
      show(null);
    },
  };
}
