// Dates, times and days as a guest would say them, in English (`en`) or Swahili (`sw`).
import { DAY_LABELS } from './day-types.js';
import { formatLocal, wallClock } from './local-time.js';

const SWAHILI_WEEKDAYS = ['Jumapili', 'Jumatatu', 'Jumanne', 'Jumatano', 'Alhamisi', 'Ijumaa', 'Jumamosi'];
const SWAHILI_MONTHS = 'Januari Februari Machi Aprili Mei Juni Julai Agosti Septemba Oktoba Novemba Desemba'.split(' ');
const SWAHILI_PARTS_OF_DAY = [
  { before: 4, name: 'usiku' },
  { before: 12, name: 'asubuhi' },
  { before: 16, name: 'mchana' },
  { before: 19, name: 'jioni' },
  { before: 24, name: 'usiku' },
];

// "Other" sorts days for the host, but nobody is invited to one. Swahili uses the English names of the two parties.
const DAY_NAMES = {
  en: { ...DAY_LABELS, other: 'Celebration' },
  sw: { ...DAY_LABELS, wedding: 'Harusi', other: 'Sherehe' },
};

function swahiliDate(startsAt, timeZone) {
  const clock = wallClock(startsAt, timeZone);
  return {
    weekday: SWAHILI_WEEKDAYS[clock.getDay()],
    date: clock.getDate(),
    month: SWAHILI_MONTHS[clock.getMonth()],
    year: clock.getFullYear(),
  };
}

/** "Saturday 12 June 2027" or "Jumamosi 12 Juni 2027". */
export function spokenDate(startsAt, timeZone, language) {
  if (language !== 'sw') return formatLocal(startsAt, timeZone, 'EEEE d MMMM yyyy');
  const { weekday, date, month, year } = swahiliDate(startsAt, timeZone);
  return `${weekday} ${date} ${month} ${year}`;
}

/** "Sat 12 Jun" or "Jumamosi 12 Jun", for an SMS. Swahili's weekdays begin alike, so they stay whole. */
export function shortDate(startsAt, timeZone, language) {
  if (language !== 'sw') return formatLocal(startsAt, timeZone, 'EEE d MMM');
  const { weekday, date, month } = swahiliDate(startsAt, timeZone);
  return `${weekday} ${date} ${month.slice(0, 3)}`;
}

/** "16:30", or "saa 10:30 jioni", since Swahili counts the hours from dawn and from dusk. */
export function spokenTime(startsAt, timeZone, language) {
  if (language !== 'sw') return formatLocal(startsAt, timeZone, 'HH:mm');
  const clock = wallClock(startsAt, timeZone);
  const hour = (clock.getHours() + 6) % 12 || 12;
  const minutes = String(clock.getMinutes()).padStart(2, '0');
  return `saa ${hour}:${minutes} ${SWAHILI_PARTS_OF_DAY.find(({ before }) => clock.getHours() < before).name}`;
}

/** Whether the host named this day, rather than leaving the label of its type. */
export const hasOwnLabel = ({ type, label }) => Boolean(label) && label !== DAY_LABELS[type];

/** What guests call the day: a default label is translated, and the host's own is kept. */
export const dayName = (day, language) => (hasOwnLabel(day) ? day.label : DAY_NAMES[language][day.type]);
