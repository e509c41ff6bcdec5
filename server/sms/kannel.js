import { buildConnector, Pool } from 'undici';
import { isPracticeNumber } from '../../rules/phone.js';
import { measureSms } from '../../rules/sms-text.js';
import { ANSWER_WITHIN_MS, RESULTS } from './results.js';

const CONNECT_WITHIN_MS = 5_000;
// Delivered, undelivered, taken by the network, refused by it.
const REPORTS_WANTED = 1 + 2 + 8 + 16;
const AHEAD_OF_THE_QUEUE = 3;
const UCS2 = 2;

class NeverConnected extends Error {}

// Only a failure to connect proves that Kannel did not get the request, so it is marked where it happens.
function markingConnector() {
  const connect = buildConnector({ timeout: CONNECT_WITHIN_MS });
  return (options, done) =>
    connect(options, (error, socket) => done(error && new NeverConnected(error.code ?? error.message), socket));
}

function readAnswer(status, text) {
  // A 200 without Kannel's words comes from something else at that address, such as its admin port.
  if (status === 202 || (status === 200 && /^[03]: /.test(text)))
    return text.startsWith('3:') ? RESULTS.held : RESULTS.sent;
  return (status >= 300 && status < 500) || status === 503 ? RESULTS.gatewayRefused : RESULTS.unknown;
}

/** The gateway for `settings.kannelUrl`, in the shape that the outbox opens. */
export const kannelGateway = (settings) => (_record, log) => {
  const { origin, pathname, searchParams } = new URL(settings.kannelUrl);
  // Typed as from=+255…, the plus reads as a space.
  const account = { ...Object.fromEntries(searchParams), from: searchParams.get('from').replace(/^ /, '+') };
  // Idle connections are dropped early: one that Kannel closes just as we use it would make a message unknown.
  const pool = new Pool(origin, { connect: markingConnector(), keepAliveTimeout: 1_000, keepAliveMaxTimeout: 1_000 });

  async function submit({ to, text, validityMinutes }, extra) {
    // Left on a list from practice mode.
    if (isPracticeNumber(to)) return RESULTS.networkRefused;
    const query = new URLSearchParams({
      ...account,
      to,
      text,
      charset: 'UTF-8',
      validity: validityMinutes,
      ...(measureSms(text).encoding === 'ucs2' && { coding: UCS2 }),
      ...extra,
    });
    try {
      const { statusCode, body } = await pool.request({
        method: 'GET',
        path: `${pathname}?${query}`,
        idempotent: false,
        signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
      });
      const result = readAnswer(statusCode, await body.text());
      if (result.error) log.warn({ status: statusCode }, 'Kannel did not accept a message');
      return { ...result, answered: true };
    } catch (err) {
      log.warn({ err }, 'Kannel did not answer');
      if (err instanceof NeverConnected) return RESULTS.unreachable;
      return { ...RESULTS.unknown, timedOut: err.name === 'TimeoutError' };
    }
  }

  return {
    send: (sms) =>
      submit(sms, {
        'dlr-mask': REPORTS_WANTED,
        'dlr-url': `${settings.publicUrl}/sms-reports/${sms.id}/${sms.secret}?type=%d&reason=%A`,
      }),
    sendSignInCode: (sms) => submit(sms, { priority: AHEAD_OF_THE_QUEUE }),
    close: () => pool.close(),
  };
};
