import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertAccessible, needsBrowser, see, seeButton, seeNo, tap } from '../support/browser.js';
import { startGatewayStandIn } from '../support/gateway-stand-in.js';
import { sendSizes, confirmation, openDayScreen, sendWith } from '../support/sending.js';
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
    await seeButton(page, 'To: Not yet sent, 3');
    await sendWith(page, 'Send to 3 guests', 'Send 3 invitations?');
    for (const { name } of guests) await seeButton(page, `${name} Sent, no report yet`);

    for (const [index, { name, phone }] of guests.entries()) {
      await gateway.calls.findLast(({ to }) => to === phone).report(DELIVERED);
      await seeButton(page, `${name} Delivered`);
      await see(page, `${index + 1} of 3 delivered`);
    }
    await tap(page, 'Back');
    await see(page, '3 of 3 guests reached');
    await seeNo(page, 'Practice mode');
  });

  test('"Resend failed" leaves out what may have arrived, and resending that says so', async (t) => {
    const { day, guests } = await createWedding(host, { guests: 3 });
    const [refused, inDoubt] = guests;
    const batch = await sendAnswered(day, 'invite', guests, [REFUSES, BREAKS]);
    const page = await open(t, day, 'send?kind=invite&audience=failed');
    await see(page, 'The last one may already have arrived. You can resend it from Not reached.');
    await seeButton(page, 'Send to 1 guest');

    await page.goto(`/app/events/${day.eventId}/days/${day.id}/progress?send=${batch.sendId}`);
    await see(page, 'May have arrived');
    await sendWith(page, 'Resend failed (1)', 'Resend 1 invitation?');
    await seeButton(page, `${refused.name} Sent, no report yet`);
    assert.deepEqual(
      gateway.calls.map(({ to }) => to),
      [refused.phone],
    );

    await page.goto(`/app/events/${day.eventId}`);
    await tap(page, /^1 guest not reached/);
    await seeButton(page, `Call: ${inDoubt.name}`);
    await assertAccessible(page);
    await tap(page, `Resend: ${inDoubt.name}`);
    const sheet = await confirmation(page, 'Resend the invitation?');
    await see(sheet, 'The last one may already have arrived for this guest.');
    await assertAccessible(page);
    await tap(sheet, 'Send now');
    await see(page, 'Nothing to put right');
    assert.deepEqual(await sendSizes(host, day), [3]);
  });
});
