import assert from 'node:assert/strict';
import { it } from 'node:test';
import { practiceCodeIsPossible } from '../server/accounts/practice-code.js';
import { readSettings } from '../server/settings.js';
import { LIVE } from './support/in-process.js';
import { shippedValue } from './support/kannel.js';

it('defaults to practice on loopback, and takes an empty value as unset', () => {
  const { port, host, publicUrl, dataDir, practice, trustProxy } = readSettings({ PORT: '', KANNEL_URL: ' ' });
  assert.deepEqual(
    [port, host, publicUrl, dataDir, practice, trustProxy],
    [4000, '127.0.0.1', 'http://localhost:4000', './karibu-data', true, false],
  );
});

it('allows the fixed code only on loopback with no public address', () => {
  const settings = [{}, { HOST: '::1' }, { HOST: '0.0.0.0' }, { PUBLIC_URL: 'http://localhost:4000' }, LIVE];
  assert.deepEqual(settings.map(readSettings).map(practiceCodeIsPossible), [true, true, false, false, false]);
});

it('reads settings as people write them', () => {
  const settings = readSettings({
    ...LIVE,
    PUBLIC_URL: 'https://karibu.example/',
    SMS_OWNERS: '+255 754 000 001, 00255754000002,',
    SMS_PRICE: '0.02usd',
    TRUST_PROXY: '127.0.0.1, ::1/128',
  });
  assert.equal(settings.publicUrl, 'https://karibu.example');
  assert.deepEqual(settings.smsOwners, ['+255754000001', '+255754000002']);
  assert.deepEqual(settings.smsPrice, { amount: '0.02', currency: 'USD' });
});

it("paces a gateway at the shipped Kannel's throughput unless told otherwise, and never paces practice", () => {
  const paceOf = (env, SMS_PER_SECOND) => readSettings({ ...env, SMS_PER_SECOND }).smsPerSecond;
  assert.equal(paceOf(LIVE), Number(shippedValue('throughput')));
  assert.deepEqual([paceOf(LIVE, '0.5'), paceOf(LIVE, '.25'), paceOf({}, '10')], [0.5, 0.25, null]);
});

for (const [name, values] of Object.entries({
  PORT: ['http', '0', '70000', '40.5'],
  PUBLIC_URL: ['', 'karibu.example', 'http://karibu.example', 'https://karibu.example/?a'],
  DATABASE_URL: ['mysql://localhost/karibu'],
  KANNEL_URL: ['127.0.0.1:13013', 'http://127.0.0.1:13013/cgi-bin/sendsms?username=a&password=hunter2'],
  SMS_OWNERS: ['', '0754000001', ','],
  SMS_PRICE: ['22', '1,500 TZS'],
  SMS_DAILY_LIMIT: ['0', '-5', 'many', '2.5'],
  SMS_PER_SECOND: ['0', '0.0', '-1', 'fast', '0,5', '10/s', 'Infinity'],
  TRUST_PROXY: ['1', 'nginx', '127.0.0.1/40'],
})) {
  it(`names ${name} in one line when it is bad or missing`, () => {
    for (const value of values) {
      assert.throws(() => readSettings({ ...LIVE, [name]: value }), {
        message: new RegExp(`^${name} (?!.*hunter2).*$`),
      });
    }
  });
}
