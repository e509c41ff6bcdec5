import { guestVerdict } from '@karibu/rules/scan-verdict.js';

const RED_KINDS = ['other_day', 'other_event', 'invalid', 'unknown', 'replaced'];

/** Whether the server may know better. */
export const isMiss = ({ kind }) => kind === 'unknown' || kind === 'no_roster';

/**
 * The result card for what the desk has `shown`, against the day as it is now. To the verdicts' kinds it adds
 * `checking`, `no_roster`, `admitted` (with its `stage`: `posting`, `queued`, `unsaved` or `synced`) and `refused`.
 */
export function cardFor({ judge, admission, lookUp }, day) {
  if (admission) return cardAfterAdmission(admission, judge, day);
  const verdict = day.phase === 'ready' ? judge(day) : { kind: 'no_roster' };
  if (lookUp === 'running' && isMiss(verdict)) return { kind: 'checking' };
  return verdict.kind === 'unknown'
    ? { ...verdict, isListFresh: lookUp === 'answered', syncedAt: day.syncedAt }
    : verdict;
}

function cardAfterAdmission({ guest, count, stage, outcome }, judge, day) {
  const current = day.byId?.(guest.id);
  const admitted = { kind: 'admitted', guest: current ?? guest, count, stage, isWalkIn: !guest.id };
  if (!outcome) return admitted;

  const { refusal, counted, checkIn } = outcome;
  if (current && checkIn?.checkedInAt && !current.checkedInAt) return { ...judge(day), wasUndone: true };
  // When another gate had the party first, there may still have been room for all of these.
  if (!refusal || counted === count) return { ...admitted, stage: 'synced' };
  if (current?.checkedInAt && checkIn) return { ...guestVerdict(current), count, counted };
  return { kind: 'refused', guest, refusal };
}

/** How many this user may let in from a card. A host may check in the guest of a replaced one. */
export function admissible({ kind, guest, outside = 0 }, { isHost = false } = {}) {
  return kind === 'replaced' && isHost ? guest.partySize - guest.checkedInCount : outside;
}

/** What else a card lets this user do: `switch`, `search`, `walkIn`, `extra`. `dayIds` are the days that they may open. */
export function offersOn(card, role = {}) {
  const { kind, dayId, code, guest, isWalkIn } = card;
  const { isHost = false, dayIds = [] } = role;
  const isAllIn = ['admitted', 'already_in'].includes(kind) && !isWalkIn && guest.checkedInCount >= guest.partySize;
  return [
    kind === 'other_day' && dayIds.includes(dayId) && 'switch',
    kind === 'unknown' && code && 'search',
    isHost && RED_KINDS.includes(kind) && admissible(card, role) === 0 && 'walkIn',
    isHost && isAllIn && 'extra',
  ].filter(Boolean);
}

/** Whether a card waits for the volunteer's answer, so that the next guest's must not replace it. */
export const awaitsAnswer = (card, role) =>
  admissible(card, role) > 0 || (RED_KINDS.includes(card.kind) && offersOn(card, role).length > 0);
