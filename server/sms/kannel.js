import { buildConnector, Pool } from 'undici';
import { isPracticeNumber } from '../../rules/phone.js';
import { measureSms } from '../../rules/sms-text.js';
import { RESULTS } from './results.js';

// Delivered, undelivered, taken by the network, refused by it.
const REPORTS_WANTED = 1 + 2 + 8 + 16;
// Kannel's own queue sends the highest first, and an invitation has none.
const PRIORITY = { reminder: 1, signInCode: 3 };
const UCS2 = 2;

class NeverConnected extends Error {}

// Only a failure to connect proves that Kannel did not get the request, so it is marked where it happens.
function markingConnector(timeout) {
  const connect = buildConnector({ timeout });
  return (options, done) =>
    connect(options, (error, socket) => done(error && new NeverConnected(error.code ?? error.message), socket));
}

function readAnswer(status, text) {
  // A 200 without Kannel's words comes from something else at that address, such as its admin port.
  if (status === 202 || (status === 200 && /^[03]: /.test(text)))
    return text.startsWith('3:') ? RESULTS.held : RESULTS.sent;
  // Kannel says this to every message, at once, while it shuts down or its queue is full.
  if (status === 503 && text.startsWith('Temporal failure')) return { ...RESULTS.gatewayRefused, isBusy: true };
  return (status >= 300 && status < 500) || status === 503 ? RESULTS.gatewayRefused : RESULTS.unknown;
}

/** The gateway for `settings.kannelUrl`, in the shape that the outbox opens. */
export const kannelGateway = (settings) => (_record, log, waits) => {
  const { origin, protocol, host, hostname, port, pathname, searchParams } = new URL(settings.kannelUrl);
  // Typed as from=+255…, the plus reads as a space.
  const account = { ...Object.fromEntries(searchParams), from: searchParams.get('from').replace(/^ /, '+') };
  const connect = markingConnector(waits.connect);
  // Idle connections are dropped early: one that Kannel closes just as we use it would make a message unknown.
  const pool = new Pool(origin, { connect, keepAliveTimeout: 1_000, keepAliveMaxTimeout: 1_000 });

  async function submit({ to, text, validityMinutes }, extra) {
    // Left on a list from practice mode.
    if (isPracticeNumber(to)) return { ...RESULTS.networkRefused, isOurOwn: true };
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
        signal: AbortSignal.timeout(waits.answer),
      });
      const result = readAnswer(statusCode, await body.text());
      if (result.error) log.warn({ status: statusCode }, 'Kannel did not accept a message');
      return result;
    } catch (err) {
      log.warn({ err }, 'Kannel did not answer');
      return err instanceof NeverConnected ? RESULTS.unreachable : RESULTS.unknown;
    }
  }

  return {
    send: (sms) =>
      submit(sms, {
        ...(PRIORITY[sms.kind] && { priority: PRIORITY[sms.kind] }),
        'dlr-mask': REPORTS_WANTED,
        'dlr-url': `${settings.publicUrl}/sms-reports/${sms.id}/${sms.secret}?type=%d&reason=%A`,
      }),
    sendSignInCode: (sms) => submit(sms, { priority: PRIORITY.signInCode }),
    canConnect: () =>
      new Promise((resolve) =>
        // A URL writes an IPv6 address in brackets, and a socket takes it without.
        connect({ protocol, host, hostname: hostname.replace(/[[\]]/g, ''), port }, (error, socket) => {
          socket?.destroy();
          resolve(!error);
        }),
      ),
    close: () => pool.close(),
  };
};
