import { isIP } from 'node:net';
import { z } from 'zod';
import { readPhone } from '../rules/phone.js';
import { isLoopbackUrl } from './loopback.js';
import { OperatorError } from './operator-error.js';

const commaList = (text) => text.split(',').map((item) => item.trim());

/** A setting read by `read`, which answers undefined for a value that it cannot use. */
const setting = (expected, read) =>
  z.string().transform((text, context) => {
    const value = read(text);
    if (value === undefined) context.addIssue({ code: 'custom', message: `must be ${expected}` });
    return value;
  });

function readUrl(text, protocols) {
  const url = URL.parse(text);
  return url && protocols.test(url.protocol) ? url : undefined;
}

function readPublicUrl(text) {
  const url = readUrl(text, /^https?:$/);
  if (url && !url.search && !url.hash && !url.username) return url.href.replace(/\/+$/, '');
}

function readKannelUrl(text) {
  const url = readUrl(text, /^https?:$/);
  if (url && ['username', 'password', 'from'].every((name) => url.searchParams.get(name))) return url.href;
}

function readOwners(text) {
  if (text === '*') return null;
  const phones = commaList(text)
    .filter(Boolean)
    .map((typed) => readPhone(typed).phone);
  if (phones.length && phones.every(Boolean)) return phones;
}

function readPrice(text) {
  const [, amount, currency] = /^(\d{1,9}(?:\.\d{1,6})?)\s*([a-z]{3})$/i.exec(text) ?? [];
  return amount && { amount, currency: currency.toUpperCase() };
}

function isProxyAddress(text) {
  const [, address, bits] = /^([^/]*)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const mostBits = { 4: 32, 6: 128 }[isIP(address ?? '')];
  return ['loopback', 'linklocal', 'uniquelocal'].includes(text) || Number(bits ?? 1) <= mostBits;
}

function readTrustProxy(text) {
  if (/^(true|on)$/i.test(text)) return true;
  if (/^(false|off)$/i.test(text)) return false;
  if (commaList(text).every(isProxyAddress)) return text;
}

const environment = z.object({
  PORT: setting('a number from 1 to 65535', (text) =>
    /^[1-9]\d*$/.test(text) && text <= 65535 ? Number(text) : undefined,
  ).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: setting('an address such as https://karibu.example', readPublicUrl).optional(),
  DATA_DIR: z.string().default('./karibu-data'),
  DATABASE_URL: setting('a postgres:// address', (text) =>
    /^postgres(ql)?:\/\//.test(text) ? text : undefined,
  ).optional(),
  KANNEL_URL: setting("Kannel's sendsms address, with username, password and from", readKannelUrl).optional(),
  SMS_OWNERS: setting('phones such as +255712000001, comma-separated, or *', readOwners).optional(),
  SMS_PRICE: setting('an amount and a currency, such as 22 TZS', readPrice).optional(),
  SMS_DAILY_LIMIT: setting('a whole number of segments, such as 30000', (text) =>
    /^[1-9]\d{0,8}$/.test(text) ? Number(text) : undefined,
  ).default(30_000),
  SMS_PER_SECOND: setting("Kannel's throughput in segments a second, such as 10 or 0.5", (text) =>
    /^\d{0,6}\.?\d{1,3}$/.test(text) && text > 0 ? Number(text) : undefined,
  ).default(10),
  TRUST_PROXY: setting("true, false, or the proxy's addresses, such as 127.0.0.1", readTrustProxy).default(false),
});

function checkGatewayNeeds({ PUBLIC_URL, SMS_OWNERS }) {
  if (!PUBLIC_URL) throw new OperatorError('PUBLIC_URL is needed with a gateway: card links and reports go there.');
  if (!PUBLIC_URL.startsWith('https:') && !isLoopbackUrl(PUBLIC_URL)) {
    throw new OperatorError('PUBLIC_URL must be https with a gateway, since a card link admits its holder.');
  }
  if (SMS_OWNERS === undefined) {
    throw new OperatorError('SMS_OWNERS is needed with a gateway: the phones whose events you pay for, or *.');
  }
}

/** The environment, checked. An empty value counts as unset. */
export function readSettings(env) {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  const practice = !data.KANNEL_URL;
  if (!practice) checkGatewayNeeds(data);

  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL ?? `http://localhost:${data.PORT}`,
    hasPublicUrl: Boolean(data.PUBLIC_URL),
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    kannelUrl: data.KANNEL_URL,
    practice,
    // Null lets every event send.
    smsOwners: practice ? null : data.SMS_OWNERS,
    smsPrice: data.SMS_PRICE,
    smsDailyLimit: data.SMS_DAILY_LIMIT,
    // Null in practice mode, which is not paced.
    smsPerSecond: practice ? null : data.SMS_PER_SECOND,
    trustProxy: data.TRUST_PROXY,
  };
}
