import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { fullWedding } from './support/cast.js';
import { newPhone } from './support/client.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { requestFor, ROUTES } from './support/routes.js';

const ODD_VALUES = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, 1e21, 1e308, [], [null], ['\0'], [[]], {}, { toString: 1 }],
  ...['', ' ', '\0', 'a\0b', '\ud800', '🎉', "'; drop table guests; --", '$1', '\\', '{', '{name', 'x'.repeat(5000)],
  ...['constructor', '__proto__', '0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '2027-01-01T00:00:00+23:59'],
  ...['1e999', '9'.repeat(400), 'Etc/Unknown', 'US/Pacific-New', 'Africa/NAIROBI', '+03:00'],
];
const ODD_PARAMETERS = ['%00', '%', '%ff', '%F0%9F%8E%89', 'x'.repeat(300), "'", '..%2f..'];

function assertClean({ status, body }, what) {
  assert.ok(status < 500, `${what} answered ${status}`);
  if (status >= 400) assert.deepEqual([typeof body.code, typeof body.message], ['string', 'string'], what);
}

onBothEngines('bad input', (karibu) => {
  let cast;
  before(async () => {
    cast = { ...(await fullWedding(karibu)), phoneWithCode: newPhone() };
  });

  it('gives no 500 for any value in any field, or in place of the body', async () => {
    for (const route of Object.keys(ROUTES)) {
      const { method, path, body } = requestFor(route, cast);
      if (!body) continue;
      for (const value of ODD_VALUES) {
        for (const odd of [value, ...Object.keys(body).map((field) => ({ ...body, [field]: value }))]) {
          assertClean(await cast.owner.call(method, path, odd), `${route} ${JSON.stringify(odd).slice(0, 300)}`);
        }
      }
    }
    const rows = ODD_VALUES.flatMap((value) => [value, { name: value, phone: newPhone(), notes: value }]);
    assertClean(await cast.owner.post(`/days/${cast.day.id}/guests/import`, { guests: rows }), 'odd rows');
    assert.deepEqual(karibu.logged, []);
  });

  it('gives no 500 for any path parameter, query or key', async () => {
    for (const odd of ODD_PARAMETERS) {
      for (const route of Object.keys(ROUTES).filter((name) => name.includes('{'))) {
        const { method, path, body } = requestFor(route, cast, () => odd);
        assertClean(await cast.owner.call(method, path, body), `${method} ${path}`);
      }
      for (const path of [`/days/${cast.day.id}/scan-roster?since=${odd}.${odd}`, `/events?deleted=${odd}&deleted=`]) {
        assertClean(await cast.owner.get(path), path);
      }
      const { path, body } = requestFor('POST /days/{id}/messages', cast);
      assertClean(await cast.owner.post(path, body, { 'idempotency-key': odd }), `key ${odd}`);
    }
  });

  it('names what is wrong with a body that is no JSON object', async () => {
    const post = async (type, payload, url = '/events') => {
      const headers = { authorization: `Bearer ${cast.owner.token}`, 'content-type': type };
      const response = await karibu.app.inject({ method: 'POST', url, headers, payload });
      return { status: response.statusCode, body: response.json() };
    };
    await assertRefused(post('application/json', '{"title":'), 422, 'invalid', /not valid JSON/);
    await assertRefused(post('application/json', '[]'), 422, 'invalid', /JSON object/);
    await assertRefused(post('application/xml', '<a/>'), 422, 'invalid', /application\/json/);
    await assertRefused(post('application/json', `"${'x'.repeat(2 * 1024 * 1024)}"`), 413, 'too_large', /2 MB/);
    await assertRefused(post('application/json', `"${'x'.repeat(5000)}"`, '/auth/code'), 413, 'too_large', /4 KB/);
    const imageUrl = `/events/${cast.event.id}/card-image`;
    await assertRefused(
      post('multipart/form-data; boundary=x', '--x\r\nbroken', imageUrl),
      422,
      'invalid',
      /multipart/,
    );
    assert.equal((await post('application/json', '', `/guests/${cast.partyGuest.id}/checkin`)).status, 200);
  });

  it('answers other sites with no CORS permission', async () => {
    const allowed = async (origin) =>
      (await karibu.stranger.call('OPTIONS', '/me', undefined, { origin, 'access-control-request-method': 'PATCH' }))
        .headers['access-control-allow-origin'];
    assert.equal(await allowed('http://localhost:8081'), 'http://localhost:8081');
    assert.equal(await allowed('https://localhost.elsewhere.example'), undefined);
  });
});
