import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { TEMPLATE_IDS } from '../../rules/templates.js';
import { newPhone } from '../support/client.js';
import { needsKannel, shippedValue, startKannel } from '../support/kannel.js';
import { outcomeOf, queueSend, sendToTheEnd, startLiveServer, untilOutcomes } from '../support/live.js';
import { phoneThatIs } from '../support/smsc.js';
import { eventually } from '../support/waiting.js';
import { createWedding, order } from '../support/wedding.js';

const GSM_ALPHABET = [
  '@£$¥èéùìòÇ\nØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?',
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
].join('');

describe('through a real Kannel', needsKannel, () => {
  let kannel, server, host;
  before(async () => {
    kannel = await startKannel();
    server = await startLiveServer(kannel);
    host = await server.signIn();
  });
  after(() => Promise.all([server.stop(), kannel.stop()]));

  async function weddingOfOne(fate, name = 'Asha Mushi') {
    const { day, guests } = await createWedding(host, { guests: [{ name, phone: phoneThatIs(fate) }] });
    return { day, guest: guests[0] };
  }

  async function invite(fate, outcome, text) {
    const { day, guest } = await weddingOfOne(fate);
    const sendId = await queueSend(host, day, 'invite', 'not_sent', text && { templateId: 'custom', text });
    const [message] = await untilOutcomes(host, sendId, [outcome]);
    return { day, guest, message, sendId };
  }

  async function assertArrivesAsPreviewed({ day, guest }, kind, extra) {
    const { sample } = await host.ok.post(`/days/${day.id}/sends/preview`, order(kind, [guest], extra));
    const earlier = kannel.network.segmentsTo(guest.phone).length;
    const { guests: messages } = await sendToTheEnd(host, day, kind, [guest], extra);
    assert.deepEqual(messages.map(outcomeOf), ['delivered']);
    await eventually(() => assert.equal(kannel.textsTo(guest.phone).at(-1), sample.body));
    const segments = kannel.network.segmentsTo(guest.phone).slice(earlier);
    assert.equal(segments.length, sample.segments);
    return { body: sample.body, segments };
  }

  const assertOwnWordsArrive = async (text, name) =>
    assertArrivesAsPreviewed(await weddingOfOne('delivered', name), 'invite', { templateId: 'custom', text });

  describe('outcomes', () => {
    test('an invitation turns sent, then delivered when the report comes', async () => {
      const releaseReceipts = kannel.network.holdReceipts();
      const { day, sendId } = await invite('delivered', 'sent');
      releaseReceipts();
      await untilOutcomes(host, sendId, ['delivered']);
      const [guest] = await host.ok.get(`/days/${day.id}/guests`);
      assert.equal(guest.inviteStatus, 'delivered');
      assert.equal(kannel.network.segmentsTo(guest.phone)[0].from, 'Karibu');
    });

    test('one that does not arrive says so', async () => {
      const { message } = await invite('undelivered', 'undelivered');
      assert.match(message.error, /did not arrive/);
    });

    test('a refused number is named as the cause, in one part or two', async () => {
      for (const text of ['Karibu', 'Karibu '.repeat(30)]) {
        const { message } = await invite('refused', 'rejected', text);
        assert.equal(message.error, 'The network refused this number.');
      }
    });

    test('a refusal for another reason does not blame the number', async () => {
      const { message } = await invite('outOfCredit', 'rejected', 'Karibu');
      assert.match(message.error, /^The network refused this message\./);
    });

    test('a throttled message goes out later, once', async () => {
      const { guest } = await invite('throttledOnce', 'delivered', 'Karibu');
      assert.equal(kannel.textsTo(guest.phone).length, 1);
    });

    test('a message with no report stays sent', async () => {
      const { guest, sendId } = await invite('unreported', 'sent');
      await invite('delivered', 'delivered');
      assert.equal(kannel.textsTo(guest.phone).length, 1);
      await untilOutcomes(host, sendId, ['sent'], { withinMs: 0 });
    });

    test('a receipt of UNKNOWN leaves the message sent, with nothing to resend', async () => {
      const { day, sendId } = await invite('unknownToCarrier', 'sent');
      await invite('delivered', 'delivered');
      await untilOutcomes(host, sendId, ['sent'], { withinMs: 0 });
      assert.equal((await host.ok.get(`/days/${day.id}/summary`)).failed, 0);
    });

    test('receipts of ACCEPTD and ENROUTE lose nothing, and are logged as the guide says', async () => {
      const { guest } = await invite('deliveredInSteps', 'delivered');
      const lines = kannel.logs().split('\n');
      const logged = lines.filter((line) => line.includes(guest.phone.slice(1)));
      assert.equal(logged.length, 2);
      for (const line of logged) assert.match(line, /could not find message or was not interested.*type<4>/);
    });

    test('a refused second part fails the message, though the first is delivered, and it can be resent', async () => {
      const { day, guest, sendId } = await invite('secondPartRefused', 'rejected', 'Karibu '.repeat(30));
      await invite('delivered', 'delivered');
      await untilOutcomes(host, sendId, ['rejected'], { withinMs: 0 });
      assert.equal(kannel.network.segmentsTo(guest.phone).length, 1);

      const resent = await sendToTheEnd(host, day, 'invite', 'failed', { templateId: 'custom', text: 'Karibu' });
      assert.equal(resent.counts.delivered, 1);
    });

    test('the network is told how long each kind of message is worth delivering', async () => {
      const start = Date.now();
      const { day, guest } = await invite('delivered', 'delivered', 'Karibu');
      await sendToTheEnd(host, day, 'reminder', 'all');
      const { user } = await server.signIn();
      const segments = [guest, user].flatMap(({ phone }) => kannel.network.segmentsTo(phone));
      const minutes = segments.map(({ validUntil }) => Math.round((validUntil - start) / 600_000) * 10);
      assert.deepEqual(minutes, [48 * 60, 6 * 60, 10]);
    });

    test("a sign-in code and a reminder carry the priorities that take them past Kannel's queue", async () => {
      const { day, guest } = await invite('delivered', 'delivered', 'Karibu');
      await sendToTheEnd(host, day, 'reminder', 'all');
      const segments = [guest, host.user].flatMap(({ phone }) => kannel.network.segmentsTo(phone));
      assert.deepEqual([...new Set(segments.map(({ priority }) => priority))], [0, 1, 3]);
    });

    test("a guest's reply is not answered", async () => {
      const phone = newPhone();
      await kannel.network.reply(phone, 'Asante');
      await invite('delivered', 'delivered');
      assert.deepEqual(kannel.textsTo(phone), []);
    });
  });

  describe('the text that reaches the network', () => {
    for (const language of ['en', 'sw']) {
      test(`is the previewed one for every template in ${language}`, async () => {
        for (const [kind, templateIds] of Object.entries(TEMPLATE_IDS)) {
          for (const templateId of templateIds) {
            const wedding = await weddingOfOne('delivered');
            // Every template can go on a day that has just started, thanks too.
            await host.ok.patch(`/days/${wedding.day.id}`, { startsAt: new Date(Date.now() - 60_000).toISOString() });
            if (kind === 'reminder') await sendToTheEnd(host, wedding.day, 'invite', 'not_sent');
            const text = templateId === 'custom' ? '{name}, {day} {date} {time} @ {venue}' : undefined;
            await assertArrivesAsPreviewed(wedding, kind, { templateId, language, text });
          }
        }
      });
    }

    test('keeps every character of the GSM alphabet and its extension', async () => {
      const text = `${GSM_ALPHABET} ^ } { \\ [ ~ ] | €`;
      // A host's own words may hold no stray brace, but a name may.
      const { body, segments } = await assertOwnWordsArrive(text.replace('} {', '{name}'), '} {');
      assert.ok(body.startsWith(text));
      assert.equal(segments[0].encoding, 'gsm');
    });

    test('keeps a € that falls on the border of two parts', async () => {
      const { segments } = await assertOwnWordsArrive(`${'a'.repeat(152)}€`);
      assert.equal(segments[1].text[0], '€');
    });

    test('is whole at the longest length allowed', async () => {
      const { body: shortest } = await assertOwnWordsArrive('a');
      const { body } = await assertOwnWordsArrive('a'.repeat(306 - shortest.length + 1));
      assert.equal(body.length, 306);
    });

    test('goes as Unicode where it must, with an emoji on the border of two parts', async () => {
      const { body, segments } = await assertOwnWordsArrive(`مرحبا ${'a'.repeat(60)}🎉`);
      assert.ok(body.includes('🎉'));
      assert.equal(segments[0].encoding, 'ucs2');
    });

    test('has plain forms of names that would have cost a third part', async () => {
      const text = `{name} ${'a'.repeat(193)}`;
      for (const [name, plain] of [
        ['Wanjirũ', 'Wanjiru'],
        ['Ng’ang’a', "Ng'ang'a"],
        ['Ash\u200Ca', 'Asha'],
      ]) {
        const { body, segments } = await assertOwnWordsArrive(text, name);
        assert.ok(body.startsWith(`${plain} a`));
        assert.equal(segments.length, 2);
      }
    });

    test('has a name that looks like a placeholder or a query as it was written', async () => {
      const name = '{venue} $& %d +1&to=2';
      const { body } = await assertOwnWordsArrive('Dear {name}', name);
      assert.ok(body.startsWith(`Dear ${name}`));
    });
  });

  test("Kannel's logs keep no code, card link or password", async () => {
    const { guest } = await invite('delivered', 'delivered');
    const [code] = kannel.textsTo(host.user.phone);
    for (const secret of [code, guest.cardUrl.slice(-12), shippedValue('password')]) {
      assert.ok(!kannel.logs().includes(secret), secret);
    }
  });
});
