import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onBothEngines } from './support/in-process.js';
import { createWedding, order } from './support/wedding.js';

onBothEngines("the planner's statistics", (karibu) => {
  it('follow an import and a send at once, after a vacuum that found the tables empty', async () => {
    await karibu.db.script('vacuum analyze');
    await karibu.outbox.finishSending();
    const owner = await karibu.signIn();
    const { day } = await createWedding(owner, { guests: 500 });
    await owner.ok.post(`/days/${day.id}/sends`, order('invite', 'not_sent'));
    for (const table of ['guests', 'messages', 'daily_places']) {
      assert.equal(
        await karibu.db.value('select reltuples from pg_class where oid = $1::regclass', [table]),
        500,
        table,
      );
    }
    assert.equal(await karibu.db.value('show enable_seqscan'), 'on');
  });
});
