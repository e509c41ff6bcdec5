// Amounts are decimal strings from the keyboard to the database, so that no sum is ever rounded.
import { phrase } from './phrase.js';

const MOST_WHOLE_DIGITS = 14;
const LONGEST_INPUT = 60;
const DIGITS_A_NUMBER_KEEPS = 15;

// ISO 4217, written out because Intl answers differently on phones and on the server.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');
// Elsewhere, 50,00 is more likely 50,000 with a zero missing.
const WRITTEN_WITH_DECIMAL_COMMA = 'AOA ARS BRL CDF CZK DKK DZD EUR MAD MZN NOK PLN RON SEK TND TRY ZAR'.split(' ');

const CURRENCY_SIGNS = [
  [/^tshs?$/, /^TZS$/],
  [/^kshs?$/, /^KES$/],
  [/^ug?shs?$/, /^UGX$/],
  [/^(shs?|shilingi|shillings?)$/, /^(TZS|KES|UGX|SOS)$/],
  [/^\$$/, /^(USD|CAD|AUD|NZD|SGD|HKD|MXN)$/],
  [/^us\$$/, /^USD$/],
  [/^€$/, /^EUR$/],
  [/^£$/, /^GBP$/],
  [/^₦$/, /^NGN$/],
  [/^(₹|rs)$/, /^INR$/],
  [/^r$/, /^ZAR$/],
  [/^frw$/, /^RWF$/],
];

const SIGNED_FIGURE = /^([\p{L}\p{Sc}]+)?\.? ?(\d(?:[\d,.' ]*\d)?)\.? ?(?:\/?=|\/-)? ?([\p{L}\p{Sc}]+)?\.?$/u;
const PLAIN = /^(?<whole>\d+)(?:(?<mark>[.,])(?<fraction>\d+))?$/;
const IN_THOUSANDS = /^(?<whole>[1-9]\d{0,2}(?<gap>[,.' ])\d{3}(?:\k<gap>\d{3})*)(?:(?!\k<gap>)[.,](?<fraction>\d+))?$/;
const IN_LAKHS = /^(?<whole>[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(?<fraction>\d+))?$/;

const NOT_AN_AMOUNT = 'rules.money.notDigits';
const TOO_LARGE = phrase('rules.money.tooLarge', { most: MOST_WHOLE_DIGITS });
const NEGATIVE = 'rules.money.negative';

/** How many decimals `currency` has. */
export function currencyDecimals(currency) {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** Reads a number, or an amount as people type it → `{amount}`, a plain decimal with no spare zeros, or `{error}`. */
export function readAmount(input, currency) {
  const digits = typeof input === 'number' ? digitsOfNumber(input) : digitsOfText(input, currency);
  if (digits.error) return digits;

  const amount = joinDigits(digits);
  const [whole, fraction = ''] = amount.split('.');
  const decimals = currencyDecimals(currency);
  if (whole.length > MOST_WHOLE_DIGITS) return { error: TOO_LARGE };
  if (fraction.length <= decimals) return { amount };
  return { error: phrase(decimals ? 'rules.money.tooManyDecimals' : 'rules.money.noDecimals', { currency, decimals }) };
}

function joinDigits({ whole, fraction = '' }) {
  const units = whole.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
  const decimals = fraction.replace(/0+$/, '');
  return decimals ? `${units}.${decimals}` : units;
}

function digitsOfNumber(number) {
  if (number < 0) return { error: NEGATIVE };
  if (number >= 10 ** MOST_WHOLE_DIGITS) return { error: TOO_LARGE };
  if (Number(number.toPrecision(DIGITS_A_NUMBER_KEEPS)) !== number) {
    return { error: 'rules.money.inexact' };
  }
  return PLAIN.exec(String(number))?.groups ?? { error: NOT_AN_AMOUNT };
}

function digitsOfText(input, currency) {
  if (input.length > LONGEST_INPUT) return { error: TOO_LARGE };
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(^|[\p{Sc} ])\.(?=\d)/u, (_, before) => `${before}0.`);
  if (/^\D*[-−–] ?\d/.test(text)) return { error: NEGATIVE };

  const [, before, figure, after] = SIGNED_FIGURE.exec(text) ?? [];
  if (!figure) return { error: NOT_AN_AMOUNT };
  const foreign = [before, after].find((sign) => sign && !isSignOf(currency, sign));
  if (foreign) return { error: phrase('rules.money.otherSign', { sign: foreign, currency }) };
  return splitFigure(figure, currency);
}

const isSignOf = (currency, sign) =>
  sign.toUpperCase() === currency ||
  CURRENCY_SIGNS.some(([written, codes]) => written.test(sign.toLowerCase()) && codes.test(currency));

/** Tells the marks between thousands from the decimal mark → `{whole, fraction}` or `{error}`. */
function splitFigure(figure, currency) {
  const hasThreeDecimals = currencyDecimals(currency) === 3;
  const plain = PLAIN.exec(figure)?.groups;
  const grouped = (IN_THOUSANDS.exec(figure) ?? IN_LAKHS.exec(figure))?.groups;
  const twoWays = (thousands, decimal) => ({
    error: phrase('rules.money.twoWays', { figure, thousands, decimal: joinDigits(decimal) }),
  });

  if (plain && grouped) {
    if (plain.mark === '.' && hasThreeDecimals) return plain;
    if (plain.mark === ',' && !hasThreeDecimals) return grouped;
    return twoWays(joinDigits(grouped), plain);
  }
  if (grouped?.fraction?.length === 3 && !hasThreeDecimals) return twoWays(figure.replace(/\D/g, ''), grouped);
  if (plain?.mark === ',') {
    const { whole, fraction } = plain;
    const mayLackZero = /^[1-9]\d{0,2}$/.test(whole) && !WRITTEN_WITH_DECIMAL_COMMA.includes(currency);
    if (mayLackZero || fraction.length > 2) return twoWays(whole + fraction.padEnd(3, '0'), plain);
  }
  return plain ?? grouped ?? { error: phrase('rules.money.marks', { figure }) };
}

/** A decimal string for reading: `50,000`, `1,250.50`. It reads back as the same amount. */
export function formatAmount(amount, currency) {
  const [whole, fraction = ''] = joinDigits(PLAIN.exec(amount).groups).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  const decimals = currencyDecimals(currency);
  // Without its decimals, 1,250 dinars could be read as one and a quarter.
  return fraction || decimals === 3 ? `${grouped}.${fraction.padEnd(decimals, '0')}` : grouped;
}

/** An amount with its currency: `TZS 50,000`. */
export const formatMoney = (amount, currency) => `${currency} ${formatAmount(amount, currency)}`;
