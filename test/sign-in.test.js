import assert from 'node:assert/strict';
import { it } from 'node:test';
import { RESULTS } from '../server/sms/results.js';
import { newPhone } from './support/client.js';
import { LIVE, onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { addMember, createWedding } from './support/wedding.js';

const OPERATOR = '+255754000001';
const lastCode = (karibu, phone) => /\d{6}/.exec(karibu.gateway.sent.findLast((sms) => sms.to === phone).text)[0];
const askCode = (client, phone, headers) => client.post('/auth/code', { phone }, headers);
const verify = (client, phone, code, headers) => client.post('/auth/verify', { phone, code }, headers);
const verifyRequest = (client, { phone, requestId }, code) => client.post('/auth/verify', { phone, requestId, code });
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

/** Asks for a code → `{phone, requestId, code}`. */
const requestCode = async (karibu, client, phone) => ({
  ...(await client.ok.post('/auth/code', { phone })),
  code: lastCode(karibu, phone),
});

async function memberOfAnEvent(karibu) {
  const member = await karibu.signIn();
  await createWedding(member);
  return member.user.phone;
}

onBothEngines('signing in', (karibu) => {
  it('makes one account for a phone, however it is typed, and a code works once', async () => {
    await askCode(karibu.stranger, '+255 0712 000 001');
    const { body: first } = await verify(karibu.stranger, '+255712000001', '123 456');
    assert.deepEqual([first.isNew, first.user.phone], [true, '+255712000001']);
    await assertRefused(verify(karibu.stranger, '+255712000001', '123456'), 410, 'code_expired');

    await askCode(karibu.stranger, '00255712000001');
    const { body: second } = await verify(karibu.stranger, '+255712000001', '123456');
    assert.deepEqual([second.isNew, second.user.id], [false, first.user.id]);
    await assertRefused(askCode(karibu.stranger, '0712000001'), 422, 'invalid', /country code/);
  });

  it('gives five tries, even to racing guesses, and a new code has new ones', async () => {
    const phone = newPhone();
    await askCode(karibu.stranger, phone);
    const answers = await Promise.all(Array.from({ length: 9 }, () => verify(karibu.stranger, phone, '000000')));
    const wrong = answers.filter(({ status }) => status === 401);
    assert.deepEqual(wrong.map(({ body }) => body.triesLeft).sort(), [0, 1, 2, 3, 4]);
    await assertRefused(verify(karibu.stranger, phone, '123456'), 429, 'too_many_tries');
    await askCode(karibu.stranger, phone);
    assert.equal((await verify(karibu.stranger, phone, '123456')).status, 200);
  });

  it('lets a code expire after 10 minutes', async () => {
    const phone = newPhone();
    await askCode(karibu.stranger, phone);
    await karibu.travelBy('9 minutes');
    await assertRefused(verify(karibu.stranger, phone, '000000'), 401, 'wrong_code');
    await karibu.travelBy('61 seconds');
    await assertRefused(verify(karibu.stranger, phone, '123456'), 410, 'code_expired');
  });

  it('takes 123456 from nobody behind a proxy or on another site', async () => {
    for (const headers of [
      { 'x-forwarded-for': '127.0.0.1' },
      { forwarded: 'for=127.0.0.1' },
      { 'x-real-ip': '127.0.0.1' },
      { via: '1.1 proxy' },
      { host: 'karibu.example' },
      { host: 'localhost.karibu.example' },
      { origin: 'https://elsewhere.example' },
      { origin: 'null' },
    ]) {
      const phone = newPhone();
      await askCode(karibu.stranger, phone);
      await assertRefused(verify(karibu.stranger, phone, '123456', headers), 401, 'wrong_code');
      await askCode(karibu.stranger, phone, headers);
      assert.equal((await verify(karibu.stranger, phone, lastCode(karibu, phone), headers)).status, 200);
    }
  });

  it('stores no token and no code', async () => {
    const [client, phone] = [await karibu.signIn(), newPhone()];
    await askCode(karibu.stranger, phone, { via: 'proxy' });
    const hashes = await karibu.db.rows(
      'select token_hash as hash from sessions union select code_hash from sign_in_codes',
    );
    assert.ok(hashes.length > 1);
    for (const { hash } of hashes) {
      assert.equal(hash.length, 32);
      assert.ok(!hash.includes(client.token.slice(0, 12)) && !hash.includes(lastCode(karibu, phone)));
    }
  });

  it('keeps a token for 90 days from its last use, or until sign-out', async () => {
    const [busy, idle] = [await karibu.signIn(), await karibu.signIn()];
    await karibu.travelBy('89 days');
    await busy.ok.get('/me');
    await karibu.travelBy('2 days');
    await busy.ok.get('/me');
    await assertRefused(idle.get('/me'), 401, 'not_signed_in');
    await busy.ok.delete('/auth/token');
    await assertRefused(busy.get('/me'), 401, 'not_signed_in');
  });
});

onBothEngines(
  'sign-in codes that cost money',
  (karibu) => {
    it('go only to SMS_OWNERS, users, and phones invited to an event that may send', async () => {
      const [invited, invitedElsewhere] = [newPhone(), newPhone()];
      const [operator, user] = [await karibu.signIn(OPERATOR), await karibu.signIn()];
      for (const [owner, phone] of [
        [operator, invited],
        [user, invitedElsewhere],
      ]) {
        await owner.ok.post(`/events/${(await createWedding(owner)).event.id}/members`, { phone, role: 'editor' });
      }
      for (const phone of ['+255754000002', user.user.phone, invited]) {
        assert.equal((await askCode(karibu.stranger, phone)).status, 200);
      }
      for (const phone of [newPhone(), invitedElsewhere]) {
        await assertRefused(askCode(karibu.stranger, phone), 403, 'not_on_a_team');
      }
      assert.equal(karibu.gateway.sent.length, 3);
      await assertRefused(askCode(karibu.stranger, '+000123456'), 422, 'invalid');
    });

    it('stop for a phone at 5 an hour and 10 a day from one address, and at 20 a day in all', async () => {
      const phone = await memberOfAnEvent(karibu);
      for (const [address, reason] of [
        ['127.0.0.7', /10 codes/],
        ['127.0.0.8', /20 codes/],
      ]) {
        const asker = karibu.strangerAt(address);
        for (let hour = 0; hour < 2; hour += 1) {
          const answers = await Promise.all(Array.from({ length: 7 }, () => askCode(asker, phone)));
          assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 429, 429]);
          await karibu.travelBy('61 minutes');
        }
        await assertRefused(askCode(asker, phone), 429, 'too_often', reason);
      }
      await assertRefused(askCode(karibu.stranger, phone), 429, 'too_often', /20 codes/);
    });

    it("let a volunteer in after a stranger's five codes and wrong guesses, before their request or after", async () => {
      const { phone } = (await karibu.signIn()).user;
      const [volunteer, stranger] = [karibu.stranger, karibu.strangerAt('127.0.0.9')];
      const guessWrong = async (request, code) => {
        for (let count = 0; count < 5; count += 1) await verifyRequest(stranger, request, otherThan(code));
        await assertRefused(verifyRequest(stranger, request, code), 429, 'too_many_tries');
      };

      const earlier = await requestCode(karibu, volunteer, phone);
      let theirs;
      for (let count = 0; count < 5; count += 1) theirs = await requestCode(karibu, stranger, phone);
      await guessWrong(theirs, theirs.code);
      await assertRefused(verify(stranger, phone, theirs.code), 429, 'too_many_tries');
      assert.equal((await verifyRequest(volunteer, earlier, earlier.code)).status, 200);

      const later = await requestCode(karibu, volunteer, phone);
      await guessWrong({ phone }, later.code);
      assert.equal((await verifyRequest(volunteer, later, otherThan(later.code))).body.triesLeft, 4);
      assert.equal((await verifyRequest(volunteer, later, later.code)).status, 200);
    });

    it('work once, for their own request and phone, and only the newest without a request', async () => {
      const [{ phone }, other] = [(await karibu.signIn()).user, (await karibu.signIn()).user];
      const [here, there] = [karibu.stranger, karibu.strangerAt('127.0.0.9')];
      const replaced = await requestCode(karibu, here, phone);
      const older = await requestCode(karibu, here, phone);
      const newest = await requestCode(karibu, there, phone);
      await assertRefused(verifyRequest(here, replaced, replaced.code), 410, 'code_expired');
      await assertRefused(verifyRequest(here, { ...older, phone: other.phone }, older.code), 410, 'code_expired');

      assert.equal((await verify(here, phone, newest.code)).status, 200);
      await assertRefused(verifyRequest(there, newest, newest.code), 410, 'code_expired');
      await assertRefused(verify(here, phone, older.code), 410, 'code_expired');
      assert.equal((await verifyRequest(there, older, older.code)).status, 200);
    });

    it('stop at 60 an hour from an address or an IPv6 /64, refused ones counted, but not for owners and members', async () => {
      const [{ phone }, member] = [(await karibu.signIn()).user, await memberOfAnEvent(karibu)];
      const prober = (host) => karibu.strangerAt(`2001:db8:0:1::${host}`);
      for (let count = 0; count < 60; count += 1) assert.equal((await askCode(prober(count), newPhone())).status, 403);
      await assertRefused(askCode(prober('ffff:1'), phone), 429, 'too_often', /60 codes/);
      assert.equal((await askCode(karibu.strangerAt('2001:db8:0:2::1'), phone)).status, 200);
      for (const needed of [OPERATOR, member]) assert.equal((await askCode(prober(1), needed)).status, 200);
    });

    it('answer 503 while the gateway is down, which locks nobody out and ends no code', async () => {
      const { phone } = (await karibu.signIn()).user;
      await askCode(karibu.stranger, phone);
      const arrived = lastCode(karibu, phone);
      karibu.gateway.answers.set(phone, RESULTS.unreachable);
      for (let count = 0; count < 6; count += 1)
        await assertRefused(askCode(karibu.stranger, phone), 503, 'sms_failed');
      assert.equal((await verify(karibu.stranger, phone, arrived)).status, 200);
      karibu.gateway.answers.clear();
      await askCode(karibu.stranger, phone);
      assert.equal((await verify(karibu.stranger, phone, lastCode(karibu, phone))).status, 200);
    });

    it('leave sending with the events that SMS_OWNERS created, whoever owns them later', async () => {
      const send = (client, { day }) =>
        client.post(`/days/${day.id}/messages`, { kind: 'invite', filter: 'not_sent', templateId: 'invite' });
      const operator = await karibu.signIn('+255754000002');
      const paidFor = await createWedding(operator, { guests: 1 });
      const heir = await addMember(karibu, operator, { event: paidFor.event, role: 'editor' });
      await operator.ok.patch(`/events/${paidFor.event.id}/members/${heir.member.id}`, { role: 'owner' });
      await operator.ok.delete('/me');

      assert.equal((await send(heir, paidFor)).status, 200);
      await assertRefused(send(heir, await createWedding(heir, { guests: 1 })), 403, 'sms_not_enabled');
    });
  },
  { ...LIVE, SMS_OWNERS: `${OPERATOR}, +255 754 000 002` },
);

onBothEngines(
  'sign-in codes under SMS_OWNERS=*',
  (karibu) => {
    it('go to anyone, up to 1,000 a day in all, and after that to members', async () => {
      const member = await memberOfAnEvent(karibu);
      await karibu.db.run(
        "insert into code_requests (phone_hash, address) select 'x', 'a' from generate_series(1, 999)",
      );
      assert.equal((await askCode(karibu.stranger, newPhone())).status, 200);
      await assertRefused(askCode(karibu.stranger, newPhone()), 429, 'too_often', /1,000/);
      assert.equal((await askCode(karibu.stranger, member)).status, 200);
    });
  },
  LIVE,
);
