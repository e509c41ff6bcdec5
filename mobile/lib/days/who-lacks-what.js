// What the dashboard says of guests who are not reached, put into words from the server's counts.
import { lackedWords } from '@/lib/guests/lacking';
import { dueWords } from '@/lib/reminders/when';

/** The line for those who are not reached, but for the outdated, who have `outdatedNews`. */
export function notReachedWords({ notReached, outdated, missedReminder, noPhone }, t) {
  const count = notReached - outdated;
  if (outdated > 0) return t('dashboard.lacks.others', { count });
  if (noPhone === count) return t('dashboard.lacks.cardByHand', { count });
  if (missedReminder === count) return t('dashboard.lacks.reminder', { count });
  return missedReminder === 0 ? t('dashboard.lacks.card', { count }) : t('dashboard.lacks.either', { count });
}

/**
 * → `{title, notes, canTell}`. `planned` are the day's planned sends, soonest first, and `audiences` is the server's
 * count of whom a change of plan would reach, once that is known.
 */
export function outdatedNews({ event, day, summary: { outdated: count, lacking }, planned, audiences }, t) {
  const details = Object.keys(lacking).filter((detail) => lacking[detail] > 0);
  const title = t('dashboard.lacks.change', { count, what: lackedWords(details, t, day) });
  if (!audiences) return { title, notes: [], canTell: true };

  const [free, atLimit] = [audiences.reminder.outdated, audiences.atLimit.outdated];
  const textable = free + atLimit;
  const telling = textable > 0 && planned.find(({ filter }) => filter === 'outdated');
  const canTell = free > 0 || (atLimit > 0 && !telling);
  const notes = [
    telling && t('dashboard.lacks.planned', { count: textable, when: dueWords(telling.dueAt, event, t) }),
    // Until then, the confirmation names them.
    !canTell && count > textable && t('dashboard.lacks.byHand', { count: count - textable }),
  ];
  return { title, notes: notes.filter(Boolean), canTell };
}
