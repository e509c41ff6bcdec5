import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { freePort } from './machine.js';
import { eventually } from './waiting.js';

function readCall(request, response) {
  const { searchParams } = new URL(request.url, 'http://127.0.0.1');
  const query = Object.fromEntries(searchParams);
  const answer = (status, text = '') => void response.writeHead(status).end(text);
  return {
    ...query,
    searchParams,
    answer,
    accept: () => answer(202, '0: Accepted for delivery'),
    acceptForLater: () => answer(202, '3: Queued for later delivery'),
    breakConnection: () => request.socket.destroy(),
    /** Makes the delivery report of this `type`, as Kannel does. */
    async report(type, reason = '') {
      const answer = await fetch(query['dlr-url'].replace('%d', type).replace('%A', encodeURIComponent(reason)));
      assert.equal(answer.status, 200, await answer.text());
    },
  };
}

/**
 * Kannel's sendsms address, for what a real Kannel cannot be made to do. Sign-in codes are accepted. Each guest's
 * message joins `calls` and goes to `onCall`, which may leave it unanswered.
 */
export async function startGatewayStandIn() {
  const port = await freePort();
  const everyCall = [];
  const server = createServer((request, response) => {
    const call = readCall(request, response);
    everyCall.push(call);
    if (!call['dlr-url']) return standIn.onCode(call);
    standIn.calls.push(call);
    standIn.onCall(call);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const standIn = {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=karibu&password=secret&from=+255700000000`,
    calls: [],
    onCall: (call) => call.accept(),
    onCode: (call) => call.accept(),
    textsTo: (phone) => everyCall.filter((call) => call.to === phone).map((call) => call.text),
    /** Leaves calls unanswered from now on → the list that they join. */
    holdCalls() {
      const held = [];
      standIn.onCall = (call) => held.push(call);
      return held;
    },
    stop() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
  return standIn;
}

/** Waits until `list` has exactly `length` items. */
export const untilLength = (list, length, options) => eventually(() => assert.equal(list.length, length), options);
