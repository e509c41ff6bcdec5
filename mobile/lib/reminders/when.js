// Moments at the venue, and how a planned one stands to its day.
import { spokenTime } from '@karibu/rules/spoken-time.js';
import { dateAndTimeInWords, languageOf, timeInWords } from '@/lib/words';

const EVENING = '17:00';
const NOON = '12:00';

/** "03:00" → "saa 9:00 usiku". */
export const swahiliTime = (time) => spokenTime(`1970-01-01T${time}:00Z`, 'UTC', 'sw');

// Kiswahili counts the hours from dawn, so a host who thinks in it can read "03:00" as nine in the morning.
const besideSwahiliHour = (words, instant, { language, timeZone }, t) =>
  language === 'sw' && languageOf(t) !== 'sw' ? `${words} (${spokenTime(instant, timeZone, 'sw')})` : words;

/** "Fri 11 Jun, 18:00", by the clocks at the venue. */
export const dueWords = (instant, event, t) =>
  besideSwahiliHour(dateAndTimeInWords(instant, event.timeZone, t), instant, event, t);

/** "18:00", likewise. */
export const clockWords = (instant, event, t) =>
  besideSwahiliHour(timeInWords(instant, event.timeZone, t), instant, event, t);

function beforeTheDay({ daysBefore, time }, t) {
  if (daysBefore === 0) return t(time < NOON ? 'reminders.when.thatMorning' : 'reminders.when.onTheDay');
  if (daysBefore === 1 && time >= EVENING) return t('reminders.when.eveningBefore');
  if (daysBefore % 7 > 0) return t('reminders.when.daysBefore', { count: daysBefore });
  return t('reminders.when.weeksBefore', { count: daysBefore / 7 });
}

function afterTheStart(minutes, t) {
  if (minutes === 0) return t('reminders.when.atTheStart');
  if (minutes % 60 === 0) return t('reminders.when.hoursAfter', { count: minutes / 60 });
  return t('reminders.when.minutesAfter', { count: minutes });
}

/** How a planned send's `when` stands to its day: "The evening before". */
export function relationWords(when, t) {
  if (when.at) return t('reminders.when.kinds.at');
  if (when.daysAfter) return t('reminders.when.daysAfter', { count: when.daysAfter });
  return when.time ? beforeTheDay(when, t) : afterTheStart(when.minutesAfterStart, t);
}
