import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertAccessible, confirm, fill, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { startGatewayStandIn } from '../support/gateway-stand-in.js';
import { choose, sendSizes, confirmation, openDayScreen, sendWith } from '../support/sending.js';
import { eventually } from '../support/waiting.js';
import { freePort } from '../support/machine.js';
import { startServer } from '../support/server.js';
import { createWedding, order, settledBatch } from '../support/wedding.js';

const [REFUSES, BREAKS] = [403, 500];
const DELIVERED = 1;

describe('delivery over a gateway, as the host sees it', needsBrowser, () => {
  let gateway, server, host;
  before(async () => {
    gateway = await startGatewayStandIn();
    const PORT = await freePort();
    server = await startServer({
      env: { PORT, PUBLIC_URL: `http://localhost:${PORT}`, KANNEL_URL: gateway.url, SMS_OWNERS: '*' },
      codeFor: (phone) => /\d{6}/.exec(gateway.textsTo(phone).at(-1))[0],
    });
    host = await server.signIn();
  });
  after(async () => {
    await server.stop();
    await gateway.stop();
  });

  const open = (t, day, screen) => openDayScreen(t, { server, host, day, screen });

  /** Sends to `guests` while the gateway gives each the answer of the same place in `answers` → the batch. */
  async function sendAnswered(day, kind, guests, answers) {
    gateway.onCall = (call) => {
      const refusal = answers[guests.findIndex(({ phone }) => phone === call.to)];
      return refusal ? call.answer(refusal) : call.accept();
    };
    const { batchId } = await host.ok.post(`/days/${day.id}/messages`, order(kind, guests));
    const batch = await settledBatch(host, batchId, ['queued']);
    gateway.onCall = (call) => call.accept();
    gateway.calls.length = 0;
    return batch;
  }

  test('acceptance 4: invite delivery', async (t) => {
    const { day, guests } = await createWedding(host, { guests: 3 });
    const page = await open(t, day, 'invitations');
    await see(page, '3 not sent');
    await tap(page, 'Send invitations');
    await seeButton(page, 'To: Not yet sent, 3 guests');
    await sendWith(page, 'Send to 3 guests', 'Send 3 invitations?');
    for (const { name } of guests) await seeButton(page, `${name} Sent, no report yet`);

    for (const [index, { name, phone }] of guests.entries()) {
      await gateway.calls.findLast(({ to }) => to === phone).report(DELIVERED);
      await seeButton(page, `${name} Delivered`);
      await see(page, `${index + 1} of 3 delivered`);
    }
    await tap(page, 'Back');
    await see(page, '3 of 3 guests have their card');
    await seeNo(page, 'Practice mode');
  });

  test('"Resend failed" leaves out what may have arrived, and resending that says so', async (t) => {
    const { day, guests } = await createWedding(host, { guests: 3 });
    const [refused, inDoubt] = guests;
    const batch = await sendAnswered(day, 'invite', guests, [REFUSES, BREAKS]);
    const page = await open(t, day, 'send?kind=invite&audience=failed');
    await see(page, 'use Resend on Not reached');
    await seeButton(page, 'Send to 1 guest');

    await page.goto(`/app/events/${day.eventId}/days/${day.id}/progress?send=${batch.sendId}`);
    await see(page, 'May have arrived');
    await sendWith(page, 'Resend failed (1)', 'Resend 1 invitation?');
    await seeButton(page, `${refused.name} Sent, no report yet`);
    assert.deepEqual(
      gateway.calls.map(({ to }) => to),
      [refused.phone],
    );

    await tap(page, 'Not reached');
    await see(page, 'May have arrived (1)');
    await assertAccessible(page);
    await tap(page, `Resend: ${inDoubt.name}`);
    const sheet = await confirmation(page, 'Resend 1 invitation?');
    await see(sheet, '1 guest may have it already.');
    await assertAccessible(page);
    await tap(sheet, 'Send now');
    await see(page, 'Nothing to put right');
    assert.deepEqual(await sendSizes(host, day), [3]);
  });

  test('a long send says how long is left, and one that is stopped is corrected for all who got nothing', async (t) => {
    const { day, guests } = await createWedding(host, { guests: 150 });
    const refused = guests.slice(0, 2).map(({ phone }) => phone);
    gateway.calls.length = 0;
    gateway.onCall = (call) => (refused.includes(call.to) ? call.answer(REFUSES) : call.accept());
    const page = await open(t, day, 'send?kind=invite');
    await choose(page, 'Message', 'Own words');
    await fill(page, 'Your message', 'Welcome to our weeding');
    await sendWith(page, 'Send to 150 guests', 'Send 150 invitations?');
    await see(page, /^About \d+ seconds left/);
    await tap(page, 'Stop');
    await confirm(page, 'Stop');
    await see(page, /^Stopped before it went to \d+ guests/);
    await seeNo(page, /^Resend failed/);

    const gotTypo = gateway.calls.map(({ to }) => to).filter((phone) => !refused.includes(phone));
    const rest = guests.map(({ phone }) => phone).filter((phone) => !gotTypo.includes(phone));
    gateway.onCall = (call) => call.accept();
    gateway.calls.length = 0;
    await tap(page, `Correct and send to ${rest.length} guests`);
    assert.equal(await page.getByRole('textbox').inputValue(), 'Welcome to our weeding');
    await fill(page, 'Your message', 'Welcome to our wedding');
    await sendWith(page, `Send to ${rest.length} guests`, `Send ${rest.length} invitations?`);
    await eventually(() => assert.deepEqual(gateway.calls.map(({ to }) => to).sort(), rest.sort()), {
      withinMs: 60_000,
    });
    assert.ok(gateway.calls.every(({ text }) => text.startsWith('Welcome to our wedding')));
    assert.deepEqual(await host.ok.get(`/days/${day.id}/failures`), []);
  });
});
