// Numbers, dates and times, in the language of `t`.
import { shortDate, spokenDate, spokenTime } from '@karibu/rules/spoken-time.js';
import { languageOf } from '@karibu/rules/translator.js';

export { languageOf, listInWords } from '@karibu/rules/translator.js';

const MS_IN = { days: 86_400_000, hours: 3_600_000, minutes: 60_000 };
const numbers = new Intl.NumberFormat('en-US');

/** "1,200", as both languages write it. */
export const formatCount = (count) => numbers.format(count);

/** "587 cards · 987 people". */
export function cardsAndPeople(guests, t) {
  const people = guests.reduce((sum, { partySize }) => sum + partySize, 0);
  return `${t('common.count.cards', { count: guests.length })} · ${t('common.count.people', { count: people })}`;
}

/** "Saturday 12 June 2027" or "Jumamosi 12 Juni 2027". */
export const dateInWords = (instant, timeZone, t) => spokenDate(instant, timeZone, languageOf(t));

/** "Sat 12 Jun" or "Jumamosi 12 Jun". */
export const shortDateInWords = (instant, timeZone, t) => shortDate(instant, timeZone, languageOf(t));

/** "16:30" or "saa 10:30 jioni". */
export const timeInWords = (instant, timeZone, t) => spokenTime(instant, timeZone, languageOf(t));

/** "Sat 12 Jun, 16:30" or "Jumamosi 12 Jun, saa 10:30 jioni". */
export const dateAndTimeInWords = (instant, timeZone, t) =>
  t('common.dateAndTime', { date: shortDateInWords(instant, timeZone, t), time: timeInWords(instant, timeZone, t) });

/** "5 minutes ago" or "dakika 5 zilizopita". */
export function ago(instant, now, t) {
  const ms = now - new Date(instant);
  const unit = Object.keys(MS_IN).find((name) => ms >= MS_IN[name]);
  return unit ? t(`common.ago.${unit}`, { count: Math.round(ms / MS_IN[unit]) }) : t('common.ago.moments');
}

/** Lines or cells side by side, for a row of a list. */
export const onOneLine = (text) => text.trim().replace(/\s*[\t\n]\s*/g, ' · ');
