import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:https';
import { it } from 'node:test';
import { connect } from 'node:tls';
import { newPhone } from '../support/client.js';
import { startInProcess } from '../support/in-process.js';
import { freePort } from '../support/machine.js';
import { picture, upload } from '../support/photos.js';
import { PROXIES } from '../support/proxies.js';
import { eventually } from '../support/waiting.js';
import { createWedding } from '../support/wedding.js';

const SETTINGS = { DATA_DIR: ':memory:', PUBLIC_URL: 'https://karibu.example', TRUST_PROXY: '127.0.0.1' };

for (const [name, needsProxy, startProxy] of PROXIES) {
  it(`serves through the documented ${name}, which logs no secret while Karibu is down`, needsProxy, async (t) => {
    const [karibu, port] = [await startInProcess(SETTINGS), await freePort()];
    t.after(karibu.stop);
    const callers = [];
    karibu.app.addHook('onRequest', async ({ ip }) => void callers.push(ip));
    await karibu.app.listen({ host: '127.0.0.1', port });
    const proxy = await startProxy(port);
    t.after(proxy.stop);
    const owner = await karibu.signIn(newPhone());
    const { event, guests } = await createWedding(owner, { guests: 1 });
    const card = new URL(guests[0].cardUrl).pathname;

    // Like Kannel, it names no host in the handshake.
    const connection = { host: '127.0.0.1', localAddress: '127.0.0.2', servername: '', rejectUnauthorized: false };
    async function statusOf(path, { method, headers, body } = {}) {
      const call = { ...connection, port: proxy.port, agent: false, path, method };
      const sent = request({ ...call, headers: { host: 'karibu.example', ...headers } }).end(body);
      const [response] = await once(sent, 'response');
      return response.resume().statusCode;
    }

    await eventually(async () => assert.equal(await statusOf(card), 200));
    // OkHttp would take HTTP/2, and then keep a connection that has died.
    const android = connect({ ...connection, port: proxy.port, ALPNProtocols: ['h2', 'http/1.1'] });
    await once(android, 'secureConnect');
    assert.equal(android.alpnProtocol, 'http/1.1');
    android.destroy();
    assert.equal(await statusOf('/health', { headers: { 'x-forwarded-for': '127.0.0.9' } }), 200);
    assert.equal(callers.at(-1), '127.0.0.2');
    const photo = new Response(upload(Buffer.concat([await picture().jpeg().toBuffer(), randomBytes(14e6)])));
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': photo.headers.get('content-type') };
    const body = Buffer.from(await photo.arrayBuffer());
    assert.equal(await statusOf(`/events/${event.id}/card-image`, { method: 'POST', headers, body }), 200);

    karibu.app.server.closeAllConnections();
    await once(karibu.app.server.close(), 'close');
    for (const path of [card, card.toUpperCase(), '/sms-reports/message/hidden'])
      assert.equal(await statusOf(path), 502);
    assert.equal(await statusOf('/events', { headers }), 502);
    const logged = await proxy.stop();
    assert.match(logged, /connection refused/i);
    for (const secret of [card.slice(3), 'hidden', owner.token]) assert.doesNotMatch(logged, new RegExp(secret, 'i'));
  });
}
