import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIVE, startInProcess } from './support/in-process.js';
import { needsPostgres } from './support/postgres.js';
import { releasedDatabase } from './support/released-database.js';
import { assertRefused } from './support/refusals.js';
import { settledSend } from './support/sends.js';

const PHONE = '+255712000100';

// Every failure as release 0.1.0 stored it.
const FAILURES = [
  ['undelivered', 'It did not arrive. The phone may be off, or the number out of use.'],
  ['rejected', 'The network refused this number.'],
  ['rejected', 'The network refused this message. Tell whoever runs this server.'],
  ['rejected', 'The SMS gateway could not pass this on to the network in time. Nothing was sent.'],
  ['rejected', 'The SMS gateway refused this message. Tell whoever runs this server.'],
  ['unreachable', 'The SMS gateway could not be reached. Nothing was sent.'],
  ['cancelled', 'The event was deleted before this was sent.'],
  ['cancelled', 'The number or the card changed before this was sent.'],
  ['cancelled', 'The guest stopped reminders before this was sent.'],
  ['cancelled', 'This reminder waited over 6 hours, so it was not sent.'],
  ['unknown', 'We could not tell whether this was sent. It may have arrived.'],
];
const BUS = { kind: 'reminder', guestIds: ['g1', 'gone'], templateId: 'custom', text: 'Basi saa 8', language: 'sw' };
const BUS_ANSWER = { batchId: 'bus', queued: 12, skipped: [{ guestId: 'gone', reason: 'not_found' }] };

// Eleven guests were invited. Own words then failed for each in another way, and the first got them in a later batch.
const WEDDING = `
  update sms_mode set has_had_gateway = true;
  insert into users (id, phone, display_name) values ('neema', '${PHONE}', 'Neema');
  set local karibu.user_id = 'neema';
  select create_event('event', 'member', '{"title": "A", "hostNames": "B", "timeZone": "UTC", "country": "TZ",
    "currency": "TZS", "language": "en"}');
  insert into days (id, event_id, type, label, position) values ('day', 'event', 'wedding', 'Wedding', 0);
  insert into guests (id, event_id, day_id, name, phone, party_size, notes, qr_token, door_code, card_key)
  select 'g' || n, 'event', 'day', 'Guest ' || n, '+2557130000' || n + 10, 1, '', n, n, n from generate_series(1, 11) n;
  insert into batches (id, event_id, day_id, kind, template_id, text, language) values
    ('invited', 'event', 'day', 'invite', 'invite', null, 'en');
  insert into messages (id, event_id, day_id, guest_id, batch_id, kind, phone, card_version, body, segments, outcome)
  select 'i' || id, event_id, day_id, id, 'invited', 'invite', phone, 1, 'Dear guest', 2, 'delivered' from guests;
  insert into batches (id, event_id, day_id, kind, template_id, text, language, created_at) values
    ('bus', 'event', 'day', 'reminder', 'custom', 'Basi saa 8', 'sw', clock() + '1 ms'),
    ('again', 'event', 'day', 'reminder', 'custom', 'Basi saa 8', 'sw', clock() + '2 ms');
  insert into messages (id, event_id, day_id, guest_id, batch_id, kind, phone, card_version, body, segments)
  select batch || id, event_id, day_id, id, batch, 'reminder', phone, 1, 'Basi saa 8', 1
  from (select *, 'bus' as batch from guests order by position) g;
  update messages set outcome = (failure ->> 0)::outcome, error = failure ->> 1
  from json_array_elements('${JSON.stringify(FAILURES)}') with ordinality as f (failure, n) where id = 'busg' || n;
  insert into messages (id, event_id, day_id, guest_id, batch_id, kind, phone, card_version, body, segments)
  select 'again', event_id, day_id, id, 'again', 'reminder', phone, 1, 'Basi saa 8', 1 from guests where id = 'g1';
  insert into send_requests values
    ('neema', 'tap', 'event', sha256('${JSON.stringify(['day', BUS])}'), 200, '${JSON.stringify(BUS_ANSWER)}');`;

test('the batches of release 0.1.0 become sends, whole', needsPostgres, async (t) => {
  const { db, env } = await releasedDatabase(WEDDING);
  await db.close();
  const karibu = await startInProcess({ ...LIVE, ...env, SMS_DAILY_LIMIT: '33' });
  t.after(karibu.stop);
  const host = await karibu.signIn(PHONE, 'Neema');

  await t.test('what was waiting still goes', async () => {
    assert.equal((await settledSend(host, 'again')).counts.delivered, 1);
  });

  await t.test('with their words, sender, skipped guests and the same sentences', async () => {
    assert.deepEqual(
      (await host.ok.get('/days/day/sends')).map((sent) => [sent.id, sent.text, sent.byName, sent.total, sent.skipped]),
      [
        ['again', BUS.text, null, 1, []],
        ['bus', BUS.text, 'Neema', 12, BUS_ANSWER.skipped],
        ['invited', null, null, 11, []],
      ],
    );
    const [{ guests }, { messages }] = [await host.ok.get('/sends/bus'), await host.ok.get('/batches/bus')];
    for (const rows of [guests, messages]) {
      assert.deepEqual(
        rows.map(({ errorCode, error }) => [errorCode, error]),
        FAILURES,
      );
    }
    assert.deepEqual(
      guests.map(({ closedBy }) => closedBy),
      ['replaced', ...Array(10).fill(null)],
    );
  });

  await t.test('a stored key still gets its first answer', async () => {
    assert.deepEqual(await host.ok.post('/days/day/messages', BUS, { 'idempotency-key': 'tap' }), BUS_ANSWER);
  });

  await t.test('their failures can be resent, within ceilings that count what went before', async () => {
    assert.equal((await host.ok.get('/guests/g1')).invitesToday, 1);
    assert.equal((await host.ok.post('/sends/bus/resend')).queued, 9);
    await settledSend(host, 'bus');
    assert.match(karibu.gateway.sent.at(-1).text, /^Basi saa 8\nNamba /);
    const { used } = await assertRefused(host.post('/sends/bus/resend', { guestIds: ['g11'] }), 422, 'sms_budget');
    assert.equal(used, 11 * 2 + 2 + 9);
  });
});
