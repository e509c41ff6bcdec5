import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { it } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { freePort, scratchFolder } from '../support/machine.js';
import { runKaribu, startServer } from '../support/server.js';
import { eventually } from '../support/waiting.js';

async function openSocket(server) {
  const socket = connect(server.port, '127.0.0.1');
  await once(socket, 'connect');
  return socket;
}

const post = (path, body, { version = '1.1', headers = '' } = {}) =>
  `POST ${path} HTTP/${version}\r\nhost: localhost\r\ncontent-type: application/json\r\n${headers}` +
  `content-length: ${JSON.stringify(body).length}\r\n\r\n${JSON.stringify(body)}`;

it('stops with one line for a wrong command, a bad setting in .env, or a database that is not there', async () => {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, '.env'), '\ufeffSMS_PRICE=cheap\r\n');
  const nowhere = `postgres://karibu:hunter2@127.0.0.1:${await freePort()}/karibu`;
  for (const [expected, ...run] of [
    [/^bakup is not a command/, ['bakup'], {}],
    [/^Usage: karibu backup FILE/, ['backup'], {}],
    [/^SMS_PRICE must be/, [], {}, { cwd }],
    [/^DATABASE_URL cannot be opened(?!.*hunter2)/, [], { DATABASE_URL: nowhere }],
  ]) {
    const { code, output } = await runKaribu(...run);
    assert.deepEqual([code, output.trim().split('\n').length], [1, 1], output);
    assert.match(output, expected);
  }
});

it('names a port in use, prints a random code for HTTP/1.0, and finishes a request on SIGTERM', async (t) => {
  const server = await startServer();
  t.after(() => server.stop('SIGKILL'));
  const clash = await runKaribu([], { DATA_DIR: ':memory:', PORT: server.port });
  assert.deepEqual(clash, { code: 1, output: `PORT ${server.port} cannot be listened on (EADDRINUSE).\n` });

  const proxied = await openSocket(server);
  proxied.write(post('/auth/code', { phone: '+255712000001' }, { version: '1.0' }));
  assert.match(await text(proxied), /^HTTP\/1.1 200/);
  const code = await eventually(() => /ending 001: (\d{6})/.exec(server.output())[1]);
  assert.ok(!server.output().includes('712000001'));

  await openSocket(server);
  const slow = await openSocket(server);
  const request = post('/auth/verify', { phone: '+255712000001', code }, { headers: 'expect: 100-continue\r\n' });
  slow.write(request.slice(0, -5));
  await once(slow, 'readable');
  const exited = server.stop();
  await eventually(() => assert.match(server.output(), /Finishing/));
  slow.write(request.slice(-5));
  assert.match(await text(slow), /HTTP\/1.1 200.*"token"/s);
  assert.equal(await Promise.race([exited, pause(25_000, 'an idle connection held it open', { ref: false })]), 0);
});

it('serves the demo from memory, whatever database the environment names', async (t) => {
  const env = { DATABASE_URL: `postgres://karibu@127.0.0.1:${await freePort()}/real` };
  const server = await startServer({ args: ['demo'], env });
  t.after(() => server.stop());

  const clients = {};
  for (const [, role, phone] of server.output().matchAll(/(owner|editor|scanner) +(\+\d+)/g)) {
    clients[role] = await server.signIn(phone);
    assert.equal((await clients[role].ok.get('/events'))[0].role, role);
  }
  assert.deepEqual(Object.keys(clients), ['owner', 'editor', 'scanner']);

  const days = await clients.owner.ok.get(`/events/${clients.owner.user.lastEventId}/days`);
  const guests = (await Promise.all(days.map(({ id }) => clients.owner.ok.get(`/days/${id}/guests`)))).flat();
  const valuesOf = (field) => [...new Set(guests.map((guest) => guest[field]))].sort();
  assert.deepEqual([days.length, guests.length], [2, 150]);
  assert.deepEqual(valuesOf('inviteStatus'), ['delivered', 'failed', 'not_sent', 'queued', 'sent']);
  assert.deepEqual(valuesOf('remindersToday'), [0, 1, 2, 3]);
  for (const field of ['checkedInAt', 'cardOpenedAt', 'optedOutAt']) assert.ok(valuesOf(field).length > 1, field);
  assert.ok(valuesOf('phone').includes(null));

  const wedding = days.find(({ type }) => type === 'wedding');
  const summary = await clients.owner.ok.get(`/days/${wedding.id}/summary`);
  for (const count of ['coming', 'notComing', 'noAnswer', 'noPhone']) assert.ok(summary[count] > 0, count);
  const contributions = await clients.owner.ok.get(`/days/${wedding.id}/contributions`);
  assert.ok(contributions.some(({ pledgeId }) => pledgeId));
});
