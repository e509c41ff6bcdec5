import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { fullWedding } from './support/cast.js';
import { newPhone } from './support/client.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { createWedding } from './support/wedding.js';

onBothEngines('teams and accounts', (karibu) => {
  let cast, owner, team;
  beforeEach(async () => {
    cast = await fullWedding(karibu);
    owner = cast.owner;
    team = `/events/${cast.event.id}/members`;
  });
  const roleOf = async (client) => (await client.ok.get('/events')).find(({ id }) => id === cast.event.id)?.role;

  const noticesOf = async (client) =>
    (await client.ok.get('/me/notices')).map(({ kind, eventTitle, phone }) => [kind, eventTitle, phone]);

  it('tells a removed member, by the title that they knew, until they dismiss it or are invited again', async () => {
    const { removed, editor, scanner, event } = cast;
    await owner.ok.patch(`/events/${event.id}`, { title: 'A secret' });
    assert.deepEqual(await noticesOf(removed), [['removed', event.title, null]]);
    const [{ id }] = await removed.ok.get('/me/notices');
    await editor.ok.delete(`/me/notices/${id}`);
    assert.equal((await noticesOf(removed)).length, 1);
    await removed.ok.delete(`/me/notices/${id}`);

    await editor.ok.delete(`${team}/me`);
    await owner.ok.delete(`${team}/${scanner.member.id}`);
    await owner.ok.post(team, { phone: scanner.user.phone, role: 'editor' });
    for (const client of [removed, editor, scanner, owner]) assert.deepEqual(await noticesOf(client), []);
  });

  it('tells the team of a deleted event, until it is restored', async () => {
    const { editor, scanner, invited, event } = cast;
    const told = () => Promise.all([editor, scanner, owner, invited].map(noticesOf));
    const deleted = [['deleted', event.title, null]];
    await owner.ok.delete(`/events/${event.id}`);
    assert.deepEqual(await told(), [deleted, deleted, [], []]);
    await owner.ok.post(`/events/${event.id}/restore`);
    assert.deepEqual(await told(), [[], [], [], []]);
  });

  it('tells the owner and whoever invited of a declined invitation, while they host the event', async () => {
    const { editor, outsider, invitation, event } = cast;
    await owner.ok.delete(`${team}/${invitation.id}`);
    const { id } = await editor.ok.post(team, { phone: outsider.user.phone, role: 'editor' });
    const { cursor } = await owner.ok.get('/changes');
    await outsider.ok.post(`/members/${id}/decline`);
    const declined = [['declined', event.title, outsider.user.phone]];
    assert.deepEqual([await noticesOf(owner), await noticesOf(editor)], [declined, declined]);
    assert.ok((await owner.ok.get(`/changes?since=${cursor}`)).access);

    await editor.ok.delete(`${team}/me`);
    assert.deepEqual(await noticesOf(editor), []);
    await outsider.ok.delete('/me');
    assert.deepEqual(await noticesOf(owner), []);
  });

  it('makes an invitation active at sign-in, however the number was typed', async () => {
    await cast.editor.ok.post(team, { phone: '0719 000 001', role: 'editor' });
    await assertRefused(owner.post(team, { phone: '+255719000001', role: 'editor' }), 409, 'duplicate_phone');
    await karibu.stranger.ok.post('/auth/code', { phone: '+2550719000001' });
    const session = await karibu.stranger.ok.post('/auth/verify', { phone: '+2550719000001', code: '123456' });
    assert.equal(await roleOf(karibu.clientFor(session)), 'editor');
  });

  it('has a later invitation wait for Accept or Decline, and can invite again', async () => {
    const { invited, invitation, event } = cast;
    const expected = { id: invitation.id, eventId: event.id, eventTitle: event.title, role: 'editor' };
    assert.deepEqual(await invited.ok.get('/me/invitations'), [expected]);
    await invited.ok.post(`/members/${invitation.id}/decline`);
    await assertRefused(invited.post(`/members/${invitation.id}/accept`), 404, 'not_found');
    assert.equal(await roleOf(invited), undefined);

    const again = await owner.ok.post(team, { phone: invited.user.phone, role: 'scanner', dayIds: [cast.day.id] });
    await invited.ok.post(`/members/${again.id}/accept`);
    assert.deepEqual([await roleOf(invited), await invited.ok.get('/me/invitations')], ['scanner', []]);
  });

  it("needs a scanner's days to be this event's", async () => {
    const foreign = (await createWedding(owner)).day.id;
    await assertRefused(owner.post(team, { phone: newPhone(), role: 'scanner' }), 422, 'invalid', /at least one day/);
    await assertRefused(owner.post(team, { phone: newPhone(), role: 'scanner', dayIds: [foreign] }), 422, 'invalid');
    await assertRefused(owner.patch(`${team}/${cast.editor.member.id}`, { role: 'scanner' }), 422, 'invalid');
  });

  it('keeps exactly one owner, who can hand over to an active member', async () => {
    const [self] = await owner.ok.get(team);
    await assertRefused(owner.delete(`${team}/${self.id}`), 422, 'last_owner');
    await assertRefused(owner.patch(`${team}/${self.id}`, { role: 'editor' }), 422, 'last_owner');
    await assertRefused(owner.patch(`${team}/${cast.invitation.id}`, { role: 'owner' }), 422, 'invalid');

    const heirs = [cast.editor, cast.scanner];
    const answers = await Promise.all(
      heirs.map(({ member }) => owner.patch(`${team}/${member.id}`, { role: 'owner' })),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 403]);
    const heir = heirs[answers.findIndex(({ status }) => status === 200)];
    assert.deepEqual([await roleOf(owner), await roleOf(heir)], ['editor', 'owner']);
    assert.equal((await heir.ok.get('/events'))[0].ownerId, heir.user.id);
  });

  it('lets anyone but the owner leave, by their id or as `me`', async () => {
    const { editor, scanner } = cast;
    await assertRefused(scanner.delete(`${team}/${editor.member.id}`), 403, 'forbidden');
    await assertRefused(editor.delete(`${team}/${scanner.member.id}`), 403, 'forbidden');
    await assertRefused(owner.delete(`${team}/me`), 422, 'last_owner');
    for (const client of [cast.outsider, cast.invited])
      await assertRefused(client.delete(`${team}/me`), 404, 'not_found');

    await editor.ok.delete(`${team}/${editor.member.id}`);
    await scanner.ok.delete(`${team}/me`);
    assert.deepEqual([await roleOf(editor), await roleOf(scanner)], [undefined, undefined]);
    assert.deepEqual(
      (await owner.ok.get(team)).map(({ phone }) => phone),
      [owner.user.phone, cast.invited.user.phone],
    );
  });

  it('lets an editor withdraw an invitation of their own, until it is taken up', async () => {
    const invite = () => cast.editor.ok.post(team, { phone: cast.outsider.user.phone, role: 'editor' });
    await assertRefused(cast.editor.delete(`${team}/${cast.invitation.id}`), 403, 'forbidden');
    await cast.editor.ok.delete(`${team}/${(await invite()).id}`);
    assert.deepEqual(await cast.outsider.ok.get('/me/invitations'), []);

    const { id } = await invite();
    await cast.outsider.ok.post(`/members/${id}/accept`);
    await assertRefused(cast.editor.delete(`${team}/${id}`), 403, 'forbidden');
    assert.equal(await roleOf(cast.outsider), 'editor');
  });

  it('stops at 100 members', async () => {
    const invite = () => owner.post(team, { phone: newPhone(), role: 'editor' });
    await Promise.all(Array.from({ length: 100 }, invite));
    assert.equal((await owner.ok.get(team)).length, 100);
    await assertRefused(invite(), 422, 'limit_reached', /100 members/);
  });

  it("takes only one's own event as the default", async () => {
    const lastEventId = cast.event.id;
    assert.equal((await cast.scanner.ok.patch('/me', { lastEventId })).lastEventId, lastEventId);
    assert.equal((await cast.scanner.ok.patch('/me', { displayName: 'Zawadi' })).lastEventId, lastEventId);
    await assertRefused(cast.outsider.patch('/me', { lastEventId }), 404, 'not_found');
  });

  it('erases a deleted account, and keeps what it recorded', async () => {
    await assertRefused(owner.delete('/me'), 422, 'sole_owner');
    await owner.ok.patch(`${team}/${cast.editor.member.id}`, { role: 'owner' });
    for (const client of [owner, cast.scanner, cast.removed]) {
      await client.ok.delete('/me');
      await assertRefused(client.get('/me'), 401, 'not_signed_in');
      for (const { tablename } of await karibu.db.rows("select tablename from pg_tables where schemaname = 'public'")) {
        const left = await karibu.db.rows(`select from ${tablename} t where strpos(t::text, $1) > 0`, [
          client.user.phone,
        ]);
        assert.deepEqual(left, [], tablename);
      }
    }
    assert.deepEqual(await cast.editor.ok.get(`/days/${cast.day.id}/contributions`), [cast.contribution]);
    const log = await cast.editor.ok.get(`/days/${cast.day.id}/door-log`);
    assert.equal(log.find(({ action }) => action === 'checked_in').byName, null);
  });
});
