import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { fullWedding } from './support/cast.js';
import { newPhone } from './support/client.js';
import { onBothEngines } from './support/in-process.js';
import { markForRewind } from './support/rewind.js';
import { requestFor, ROUTES } from './support/routes.js';

const OK = 'allowed';
const ROLES = ['signedOut', 'outsider', 'removed', 'invited', 'scanner', 'editor', 'owner'];
// prettier-ignore
const EXPECTED = {
  anyone:        [OK,  OK,  OK,  OK,  OK,  OK,  OK],
  users:         [401, OK,  OK,  OK,  OK,  OK,  OK],
  usersButOwner: [401, OK,  OK,  OK,  OK,  OK,  422],
  invited:       [401, 404, 404, OK,  404, 404, 404],
  team:          [401, 404, 404, 404, OK,  OK,  OK],
  hosts:         [401, 404, 404, 404, 403, OK,  OK],
  // A scanner cannot see that these exist.
  hostsUnseen:   [401, 404, 404, 404, 404, OK,  OK],
  owner:         [401, 404, 404, 404, 403, 403, OK],
};

onBothEngines('every route against every role', (karibu) => {
  it('lists every route that the server has', async () => {
    const { paths } = await karibu.stranger.ok.get('/openapi.json');
    const served = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    assert.deepEqual(Object.keys(ROUTES).sort(), served.sort());
  });

  let cast, rewind;
  before(async () => {
    const { phone } = await karibu.stranger.ok.post('/auth/code', { phone: newPhone() });
    cast = { ...(await fullWedding(karibu)), signedOut: karibu.stranger, phoneWithCode: phone };
    await karibu.stopDigesting();
    rewind = await markForRewind(karibu.db);
  });

  for (const [route, [who]] of Object.entries(ROUTES)) {
    it(route, async () => {
      const answers = [];
      for (const role of ROLES) {
        const { method, path, body } = requestFor(route, cast);
        const { status } = await cast[role].call(method, path, body);
        answers.push(status < 400 ? OK : status);
        if (status < 400 && method !== 'GET') await rewind();
      }
      assert.deepEqual(answers, EXPECTED[who], ROLES.join(', '));
    });
  }
});
