import { dayName } from './spoken-time.js';

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// File systems allow 255 bytes, and a letter takes up to 4.
const MOST_LETTERS = 30;

const safe = (text) => [...(text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join('-')].slice(0, MOST_LETTERS).join('');

/** The name of a day's file, of letters, digits and hyphens alone: `Neema-Baraka-Wedding.xlsx`. */
export const workbookName = (event, day, language) =>
  `${[event.title, dayName(day, language)].map(safe).filter(Boolean).join('-') || 'Karibu'}.xlsx`;
