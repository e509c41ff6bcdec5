import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onBothEngines } from './support/in-process.js';

onBothEngines('the language of a refusal', (karibu) => {
  it('is Kiswahili when that is asked for first, and otherwise English, under the same code', async () => {
    const owner = await karibu.signIn();
    const refusalIn = async (language) =>
      (await owner.post('/events', { title: '', hostNames: 'Neema' }, language && { 'accept-language': language }))
        .body;
    const refusal = { code: 'invalid', field: 'title' };
    for (const language of ['sw', 'SW-tz,en;q=0.8']) {
      assert.deepEqual(await refusalIn(language), { ...refusal, message: 'Andika jina la sherehe.' });
    }
    for (const language of [undefined, '*', 'fr', 'en-GB,sw;q=0.8', 'swg']) {
      assert.deepEqual(await refusalIn(language), { ...refusal, message: 'The title is needed.' });
    }
  });

  it("is Kiswahili even where the English is a library's", async () => {
    const owner = await karibu.signIn();
    const event = { title: 'Harusi', hostNames: 'Neema', timeZone: 7 };
    assert.match((await owner.post('/events', event)).body.message, /^timeZone: Invalid input/);
    assert.match((await owner.post('/events', event, { 'accept-language': 'sw' })).body.message, /^Ombi hili/);
  });
});
