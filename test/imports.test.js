import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { createWedding } from './support/wedding.js';

onBothEngines('imports', (karibu) => {
  let owner, day, guests, list;
  beforeEach(async () => {
    owner = await karibu.signIn();
    ({ day, guests } = await createWedding(owner, { guests: 2 }));
    list = `/days/${day.id}/guests`;
  });
  const importing = (body) => owner.ok.post(`${list}/import`, body);
  const listed = () => owner.ok.get(list);
  const sizes = async () => (await listed()).map(({ partySize }) => partySize);
  const sheet = (...cells) =>
    ['Jina\tSimu\tKadi', ...cells.map((cell, at) => `${guests[at].name}\t${guests[at].phone}\t${cell}`)].join('\n');

  it('imports the good rows and names the bad ones', async () => {
    const rows = [
      { name: 'Juma', phone: '0713000001', partySize: '2' },
      { name: '', phone: '0713000002' },
      { name: 'Juma again', phone: '+255713000001' },
      { name: 'Asha again', phone: '0712000001' },
      null,
    ];
    const answer = await importing({ guests: rows });
    assert.deepEqual(answer, {
      added: 1,
      updated: 0,
      rejected: [
        { line: 2, message: 'The name is needed.' },
        { line: 3, message: 'Already on this list', holder: { id: (await listed()).at(-1).id, name: 'Juma' } },
        { line: 4, message: 'Already on this list', holder: { id: guests[0].id, name: guests[0].name } },
        { line: 5, message: 'This is not a guest.' },
      ],
    });
  });

  it('imports pasted text, and names the title and the header as left out', async () => {
    const text =
      'Wageni\r\nName\tPhone\r\n\r\n1. Asha Mushi - 0713 000 001 - 2\r\nJuma;713000002\r\n0713000003\tRehema\t3\r\n';
    const { added, rejected } = await owner.ok.post(`${list}/import`, { text });
    assert.deepEqual([added, rejected.map(({ line }) => line)], [3, [1, 2]]);
    assert.deepEqual(
      (await owner.ok.get(list)).slice(2).map(({ name, phone, partySize }) => `${name} ${phone} ${partySize}`),
      ['Asha Mushi +255713000001 2', 'Juma +255713000002 1', 'Rehema +255713000003 3'],
    );
  });

  it('imports a sheet by its headings, asks about a column that it does not know, and takes the answer', async () => {
    const text = 'Harusi\nJina\tSimu\tHeads\tUpande\nRehema\t0713000001\t3\tBride\nJUMLA\t\t3\t';
    const asked = await owner.ok.post(`${list}/import`, { text });
    assert.deepEqual(
      [asked.added, asked.rejected.map(({ notAGuest }) => notAGuest)],
      [0, [true, true, undefined, true]],
    );
    assert.match(asked.rejected[2].message, /"Heads"/);

    await assertRefused(owner.post(`${list}/import`, { text, columns: ['name', 'notes'] }), 422, 'invalid', /phone/);
    await assertRefused(owner.post(`${list}/import`, { text, columns: ['name', 'phone', 'size'] }), 422, 'invalid');
    await owner.ok.post(`${list}/import`, { text, columns: ['name', 'phone', 'partySize', 'notes'] });
    const { name, partySize, notes } = (await owner.ok.get(list)).at(-1);
    assert.deepEqual([name, partySize, notes], ['Rehema', 3, 'Upande: Bride']);
  });

  it('rejects a pasted guest with no phone, and those whose size is in question, in the language asked for', async () => {
    const text = 'Mzee Kimaro\nWaliopewa kadi za double:\nRehema 0713000001\nJuma 0713000002 Single';
    const { added, rejected } = await importing({ text });
    assert.deepEqual([added, rejected.map(({ notAGuest }) => notAGuest)], [1, [undefined, true, undefined]]);
    assert.match(rejected[2].message, /"Waliopewa kadi za double" on line 2/);
    const inKiswahili = await owner.ok.post(`${list}/import`, { text }, { 'Accept-Language': 'sw' });
    assert.equal(inKiswahili.rejected[0].message, 'Mstari huu hauna namba ya simu.');
  });

  it('refuses a table of more than 100 columns whole', async () => {
    const row = (...cells) => [...cells, ...Array(99).fill('1')].join('\t');
    const text = [row('Jina', 'Simu'), row('Rehema', '0713000001')].join('\n');
    await assertRefused(owner.post(`${list}/import`, { text }), 422, 'limit_reached', /at most 100 columns/);
  });

  it('takes guests with no phone, each name once', async () => {
    const rows = [
      { name: 'Mzee Kimaro', phone: null, partySize: 2 },
      { name: 'Bibi Zuhura', phone: null },
      { name: guests[0].name, phone: null },
      { name: 'Mzee Juma' },
      { name: 'Mzee Juma', phone: '' },
      { name: 'MZEE  KIMARO', phone: null },
    ];
    const first = await importing({ guests: rows });
    assert.deepEqual([first.added, first.rejected.map(({ line }) => line)], [3, [4, 5, 6]]);
    const { id, phone } = (await listed())[2];
    assert.equal(phone, null);
    assert.deepEqual((await importing({ guests: rows.slice(0, 1) })).rejected, [
      { line: 1, message: 'Already on this list', holder: { id, name: 'Mzee Kimaro' } },
    ]);
  });

  it('does not add a listed guest with no phone again when a later sheet gives them one', async () => {
    const { name } = await owner.ok.post(list, { name: 'Mzee Kimaro', phone: null });
    const { added, rejected } = await importing({ text: 'MZEE KIMARO 0713000001\nRehema 0713000002' });
    assert.deepEqual([added, rejected.map(({ line }) => line)], [1, [1]]);
    assert.match(rejected[0].message, /on the list already, with no phone/);
    const rows = [{ name, phone: '0713000001' }];
    assert.deepEqual(await importing({ guests: rows, rejectNamesakes: true }), { added: 0, updated: 0, rejected });
    assert.equal((await importing({ guests: rows })).added, 1);
  });

  it('names a party size that differs, and with update sets it and keeps the card', async () => {
    const text = sheet('Double', 'Double');
    const asked = await importing({ text });
    assert.deepEqual(
      asked.rejected.slice(1).map(({ message, differs }) => [message, differs]),
      [
        ['Already on this list', true],
        ['Already on this list', undefined],
      ],
    );
    assert.deepEqual(await sizes(), [1, 2]);

    const { added, updated, rejected } = await importing({ text, update: true });
    assert.deepEqual([added, updated, rejected.map(({ line }) => line)], [0, 1, [1, 3]]);
    const [{ partySize, qrToken, cardUrl }] = await listed();
    assert.deepEqual([partySize, qrToken, cardUrl], [2, guests[0].qrToken, guests[0].cardUrl]);
  });

  it('changes no size from a row that gives none, is someone else, or repeats an earlier row', async () => {
    const { name, phone } = guests[1];
    for (const body of [
      { text: sheet('Single', '') },
      { text: `${name} ${phone}` },
      { guests: [{ name, phone }] },
      { guests: [{ name: 'Someone Else', phone, partySize: 1 }] },
      { guests: [2, 1].map((partySize) => ({ name, phone, partySize })) },
    ]) {
      const { updated, rejected } = await importing({ ...body, update: true });
      assert.deepEqual([updated, rejected.some(({ differs }) => differs), await sizes()], [0, false, [1, 2]]);
    }
  });

  it('rejects a size below those inside, and updates the others', async () => {
    await owner.ok.post(`/guests/${guests[1].id}/checkin`, {});
    const { updated, rejected } = await importing({ text: sheet('Double', 'Single'), update: true });
    assert.deepEqual([updated, await sizes()], [1, [2, 2]]);
    assert.match(rejected[1].message, /below the people already checked in/);
  });
});
