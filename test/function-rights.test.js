import assert from 'node:assert/strict';
import { it } from 'node:test';
import { startInProcess } from './support/in-process.js';
import { needsPostgres, queryOnce, startPostgres } from './support/postgres.js';
import { createWedding } from './support/wedding.js';

it('lets no other role of the cluster call a function of ours', needsPostgres, async (t) => {
  const postgres = await startPostgres();
  const DATABASE_URL = await postgres.createDatabase();
  const karibu = await startInProcess({ DATABASE_URL });
  t.after(karibu.stop);
  const owner = await karibu.signIn();
  const { event } = await createWedding(owner);
  await queryOnce(postgres.adminUrl, 'create role neighbour login');
  const asNeighbour = (text) => queryOnce(DATABASE_URL.replace('karibu@', 'neighbour@'), text);

  await assert.rejects(
    asNeighbour(`set karibu.user_id = '${owner.user.id}'; select delete_event('${event.id}')`),
    /permission denied for function delete_event/,
  );
  await karibu.db.script('create function from_a_later_migration() returns int return 1');
  const CALLABLE = `select proname from pg_proc
    where pronamespace = 'public'::regnamespace and has_function_privilege(oid, 'execute')`;
  assert.deepEqual(await asNeighbour(CALLABLE), []);
});
