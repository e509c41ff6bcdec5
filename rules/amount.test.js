import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { currencyDecimals, formatAmount, formatMoney, readAmount } from './amount.js';

const SEEDED = { seed: 50_000, numRuns: 500 };

describe('reads', () => {
  const fiftyThousand = [50000, '50000', '50,000', '50 000', '50\u202f000', '50’000', '５０,０００', ' 50,000.00 '];
  const withSigns = ['50,000/=', '50,000/-', 'TSh 50,000', 'Tshs. 50,000/=', 'Sh.50000', '50,000 tzs'];
  for (const [input, amount, currency = 'TZS'] of [
    ...[...fiftyThousand, ...withSigns].map((input) => [input, '50000']),
    ['1.000.000', '1000000'],
    ['1,00,000', '100000'],
    ['1,250.50', '1250.5'],
    ['1.250,50', '1250.5'],
    [0.1, '0.1'],
    ['$.50', '0.5', 'USD'],
    ['12,50 €', '12.5', 'EUR'],
    ['1.250', '1.25', 'KWD'],
    ['99999999999999.99', '99999999999999.99'],
  ]) {
    test(`${JSON.stringify(input)} in ${currency}`, () => assert.deepEqual(readAmount(input, currency), { amount }));
  }
});

describe('refuses', () => {
  const twoWays = (thousands, decimal) => new RegExp(`twoWays .*"thousands":"${thousands}","decimal":"${decimal}"`);
  for (const [input, reason, currency = 'TZS'] of [
    ['50.000', twoWays('50000', '50')],
    ['50,00', twoWays('50000', '50')],
    ['1,000.000', twoWays('1000000', '1000')],
    ['1000,000', twoWays('1000000', '1000')],
    ['1,250', twoWays('1250', '1.25'), 'KWD'],
    ['5,00,0', /marks/],
    ['50 00', /marks/],
    ['KSh 500', /otherSign/],
    ['$50', /otherSign/],
    ['50k', /otherSign/],
    ['elfu hamsini', /notDigits/],
    ['1e5', /notDigits/],
    ['-500', /negative/],
    [-500, /negative/],
    [1.234, /tooManyDecimals .*"decimals":2/],
    ['500.5', /noDecimals/, 'UGX'],
    ['100000000000000', /tooLarge/],
    [1e21, /tooLarge/],
    [0.1 + 0.2, /inexact/],
  ]) {
    test(`${input} in ${currency}`, () => assert.match(readAmount(input, currency).error, reason));
  }
});

test('shows thousands, and decimals only where there are some', () => {
  assert.equal(formatMoney('50000.00', 'TZS'), 'TZS 50,000');
  assert.equal(formatMoney('1250.5', 'USD'), 'USD 1,250.50');
  assert.equal(formatAmount('0', 'TZS'), '0');
  assert.equal(formatAmount('12345678901234567.25', 'TZS'), '12,345,678,901,234,567.25');
});

test('an amount reads back the same as it is stored and as it is shown', () => {
  const whole = fc.oneof(fc.bigInt({ min: 0n, max: 10n ** 14n - 1n }), fc.nat(2_000));
  fc.assert(
    fc.property(whole, fc.nat(999), fc.constantFrom('TZS', 'UGX', 'KWD', 'EUR'), (units, thousandths, currency) => {
      const fraction = String(thousandths).padStart(3, '0').slice(0, currencyDecimals(currency));
      const padded = fraction ? `${units}.${fraction}` : `${units}`;
      const amount = fraction ? padded.replace(/\.?0*$/, '') : padded;
      for (const written of [amount, padded, formatAmount(amount, currency), formatMoney(amount, currency)]) {
        assert.deepEqual(readAmount(written, currency), { amount }, written);
      }
    }),
    SEEDED,
  );
});

test('any text gives a plain decimal or a reason', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0159,. '/=-$k") }), (text) => {
      const { amount, error } = readAmount(text, 'TZS');
      if (!error) assert.match(amount, /^(0|[1-9]\d{0,13})(\.\d?[1-9])?$/);
    }),
    SEEDED,
  );
});
