import { currencyDecimals } from '../../rules/amount.js';
import { wallClock } from '../../rules/local-time.js';

// In a workbook `_x0041_` spells the letter A, and the library does not escape it.
const escaped = (value) => value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

// The library looks texts up in a plain object, so a note that says only "constructor" would break the file.
const storable = (value) => (value in {} ? `${value} ` : escaped(value));

/** Text that stays text, also when its cell is edited: a phone keeps its plus, and `=1+1` is no formula. */
export const text = (value) => (value ? { type: String, format: '@', value: storable(value) } : null);

/** A decimal string as a number, with decimals only where it has some. */
export function money(amount, currency) {
  if (amount === null) return null;
  const decimals = amount.includes('.') ? `.${'0'.repeat(currencyDecimals(currency))}` : '';
  return { type: Number, format: `#,##0${decimals}`, value: Number(amount) };
}

/** A workbook's times have no zone, so this is what the venue's clocks showed. */
export const time = (instant, timeZone) =>
  instant && { type: Date, format: 'yyyy-mm-dd hh:mm', value: wallClock(instant, timeZone) };
