// The dashboard's one line about guests who are not reached, put into words from the server's counts.
import { lackedWords } from '@/lib/guests/lacking';
import { dateAndTimeInWords } from '@/lib/words';

const DETAILS = ['date', 'time', 'venue', 'partySize'];

/** The line while nobody is outdated. */
export function notReachedWords({ notReached: count, missedReminder, noPhone }, t) {
  if (noPhone === count) return t('dashboard.lacks.cardByHand', { count });
  if (missedReminder === count) return t('dashboard.lacks.reminder', { count });
  return missedReminder === 0 ? t('dashboard.lacks.card', { count }) : t('dashboard.lacks.either', { count });
}

/**
 * The line while some are → `{title, notes, canTell}`. `planned` are the day's planned sends, soonest first, and
 * `audiences` is the server's count of whom a change of plan would reach, once that is known.
 */
export function outdatedNews({ event, day, summary, planned, audiences }, t) {
  const { outdated: count, lacking, notReached } = summary;
  const details = DETAILS.filter((detail) => lacking[detail] > 0);
  const lackTheSame = details.every((detail) => lacking[detail] === count);
  const title = t('dashboard.lacks.change', { count, what: lackedWords(lackTheSame ? details : DETAILS, t, day) });
  const parts = lackTheSame
    ? []
    : details.map((detail) => t(`dashboard.lacks.of.${detail}`, { count: lacking[detail] }));
  if (!audiences) return { title, notes: parts, canTell: true };

  const [free, atLimit] = [audiences.reminder.outdated, audiences.atLimit.outdated];
  const [textable, others] = [free + atLimit, notReached - count];
  const telling = textable > 0 && planned.find(({ filter }) => filter === 'outdated');
  const when = telling && dateAndTimeInWords(telling.dueAt, event.timeZone, t);
  const notes = [
    ...parts,
    telling && t('dashboard.lacks.planned', { count: textable, when }),
    count > textable && t('dashboard.lacks.byHand', { count: count - textable }),
    others > 0 && t('dashboard.lacks.others', { count: others }),
  ];
  return { title, notes: notes.filter(Boolean), canTell: free > 0 || (atLimit > 0 && !telling) };
}
