import { isDayOver } from '@karibu/rules/day-hours.js';
import { skipWords } from '@/lib/messages/send-words';

const nobodyNeeded = ({ missedReason, missedFor }) => missedReason === 'no_recipients' && !missedFor;

/** The missed ones of a day's `sends` that a host should still do something about. */
export function missedWarnings(sends, day, timeZone, now) {
  const isOver = isDayOver(day, timeZone, now);
  return sends.filter(
    (send) => send.state === 'missed' && !nobodyNeeded(send) && (!isOver || send.templateId === 'thanks'),
  );
}

/** Why a planned reminder did not go. */
export function whyMissed(send, t) {
  if (!send.dueAt) return t('reminders.missed.noDate');
  if (nobodyNeeded(send)) return t('reminders.missed.nobodyNeeded');
  return send.missedFor
    ? skipWords(send.missedFor, t)
    : t([`reminders.missed.reasons.${send.missedReason}`, 'reminders.missed.refused']);
}
