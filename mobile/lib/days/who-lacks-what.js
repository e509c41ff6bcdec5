// What the dashboard says of guests who are not reached, put into words from the server's counts.
import { lackedIn, lackedWords } from '@/lib/guests/lacking';
import { dueWords } from '@/lib/reminders/when';

/** The line for those who are not reached, but for the outdated, who have `outdatedNews`. */
export function notReachedWords({ notReached, outdated, missedReminder, noPhone }, t) {
  const count = notReached - outdated;
  if (outdated > 0) return t('dashboard.lacks.others', { count });
  if (noPhone === count) return t('dashboard.lacks.cardByHand', { count });
  if (missedReminder === count) return t('dashboard.lacks.reminder', { count });
  return missedReminder === 0 ? t('dashboard.lacks.card', { count }) : t('dashboard.lacks.either', { count });
}

export const isForOutdated = ({ filter }) => filter === 'outdated';

/**
 * → `{title, notes, canTell}`. `planned` are the day's planned sends, soonest first. The server's `forecasts` of them,
 * and its `audiences` for a change of plan, may still be on their way.
 */
export function outdatedNews({ event, day, summary, planned, forecasts, audiences }, t) {
  const count = summary.outdated;
  const title = t('dashboard.lacks.change', { count, what: lackedWords(lackedIn(summary), t, day) });
  if (!audiences) return { title, notes: [], canTell: true };

  const free = audiences.reminder.outdated;
  const textable = free + audiences.atLimit.outdated;
  // A planned change may name only some of them, so its forecast says how many.
  const reachOf = ({ id }) => forecasts?.find(({ sendId }) => sendId === id)?.guests ?? 0;
  const tellings = planned.filter((send) => isForOutdated(send) && reachOf(send) > 0);
  const promised = Math.min(
    textable,
    tellings.reduce((sum, send) => sum + reachOf(send), 0),
  );
  const canTell = free > 0 || promised < textable;
  const notes = [
    promised > 0 && t('dashboard.lacks.planned', { count: promised, when: dueWords(tellings.at(-1).dueAt, event, t) }),
    // While there is something to send, its confirmation names these guests.
    !canTell && count > textable && t('dashboard.lacks.byHand', { count: count - textable }),
  ];
  return { title, notes: notes.filter(Boolean), canTell };
}
