import assert from 'node:assert/strict';
import { it } from 'node:test';
import { digestAll } from '../server/standing/digesting.js';
import { fullWedding } from './support/cast.js';
import { LIVE, newPostgresDatabase, startInProcess } from './support/in-process.js';
import { sendToTheEnd } from './support/live.js';
import { scratchFolder } from './support/machine.js';
import { needsPostgres } from './support/postgres.js';
import { assertRefused } from './support/refusals.js';

for (const [engine, options, newDatabase] of [
  ['embedded', {}, () => ({ DATA_DIR: scratchFolder() })],
  ['PostgreSQL', needsPostgres, newPostgresDatabase],
]) {
  it(`going live clears practice once, keeps the rest, and has no way back (${engine})`, options, async () => {
    const database = await newDatabase();
    async function during(env, work) {
      const karibu = await startInProcess({ ...database, ...env });
      return work(karibu).finally(karibu.stop);
    }

    const { owner, day, guests, partyGuest, contribution } = await during({}, async (karibu) => {
      const cast = await fullWedding(karibu);
      await karibu.stranger.ok.post(`${new URL(cast.guests[0].cardUrl).pathname}/opened`);
      await cast.owner.ok.post(`/guests/${cast.guests[0].id}/reached`);
      await cast.owner.ok.patch(`/guests/${cast.partyGuest.id}`, { optedOut: true });
      await digestAll(karibu.db);
      return cast;
    });

    const session = await during(LIVE, async (karibu) => {
      await assertRefused(karibu.clientFor(owner).get('/me'), 401, 'not_signed_in');
      const host = await karibu.signIn(owner.user.phone);
      assert.deepEqual(
        (await host.ok.get(`/days/${day.id}/guests`)).map((guest) => [
          [guest.qrToken, guest.checkedInCount],
          [guest.inviteStatus, guest.remindersToday, guest.lastMessageAt, guest.cardOpenedAt, guest.optedOutAt],
        ]),
        [0, 1, 0].map((inside, index) => [
          [guests[index].qrToken, inside],
          ['not_sent', 0, null, null, null],
        ]),
      );
      assert.deepEqual(await host.ok.get(`/days/${day.id}/contributions`), [contribution]);
      assert.ok((await host.ok.get(`/guests/${partyGuest.id}`)).optedOutAt, "a host's stop was cleared");
      assert.deepEqual(await karibu.stranger.ok.get('/health'), { status: 'ok', sms: 'kannel' });
      await sendToTheEnd(host, day, 'invite', 'not_sent');
      return host;
    });

    await assert.rejects(startInProcess(database), { message: /^KANNEL_URL is needed/ });
    await during(LIVE, async (karibu) => {
      assert.equal((await karibu.clientFor(session).ok.get(`/days/${day.id}/summary`)).delivered, 3);
    });
  });
}
