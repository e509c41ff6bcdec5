import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import readExcelFile from 'read-excel-file/node';
import { DIFF_ENCODING } from '../rules/text-diff.js';
import { WORKBOOK_TYPE } from '../rules/workbook.js';
import { onBothEngines } from './support/in-process.js';
import { createWedding, sendAndSettle, WEDDING_YEAR } from './support/wedding.js';

const TYPED = ['=1+1', '+255 & <b>"x"</b>', '@SUM(A1)', '007', 'constructor', '__proto__', 'a_x0041_b', 'Ng’ang’a 🎉'];

const asObjects = ([headings, ...rows]) =>
  rows.map((row) => Object.fromEntries(headings.map((heading, column) => [heading, row[column]])));

onBothEngines('the workbook', (karibu) => {
  let owner, day, guests, answer, sheets;
  async function download({ id }, headers) {
    const response = await owner.get(`/days/${id}/export.xlsx`, undefined, headers);
    const read = await readExcelFile(response.bytes);
    return [response, Object.fromEntries(read.map(({ sheet, data }) => [sheet, asObjects(data)]))];
  }

  before(async () => {
    owner = await karibu.signIn();
    const list = TYPED.map((name, index) => ({ name, notes: name, phone: `+25571200000${index}`, partySize: 2 }));
    ({ day, guests } = await createWedding(owner, { guests: list, event: { title: 'Neema/"Baraka" ☺ é' } }));
    await sendAndSettle(owner, day, 'invite', [guests[0]]);
    await owner.ok.patch(`/guests/${guests[1].id}`, { notComing: true });
    await karibu.db.run("update guests set door_code = '000123', coming_at = clock(), coming_count = 1 where id = $1", [
      guests[0].id,
    ]);

    const give = (entry) => owner.ok.post(`/days/${day.id}/contributions`, entry);
    const pledge = await give({ kind: 'pledge', amount: 100_000, guestId: guests[0].id });
    await give({ kind: 'cash', amount: 60_000, pledgeId: pledge.id });
    await give({ kind: 'mobile_money', amount: '20.50', currency: 'USD', contributorName: '-2+3', note: '=A1' });

    await karibu.travelTo(`${WEDDING_YEAR}-06-12T21:30:10Z`);
    await karibu.db.run('update sessions set last_used_at = clock()');
    await owner.ok.post(`/guests/${guests[0].id}/checkin`, { count: 1 });
    await owner.ok.post(`/days/${day.id}/walk-ins`, { opId: 'band', name: '=The band', count: 4 });
    [answer, sheets] = await download(day);
  });

  it('is a file of three sheets, named for its event and day', () => {
    assert.deepEqual(Object.keys(sheets), ['Guests', 'Contributions', 'Door log']);
    assert.equal(answer.headers['content-type'], WORKBOOK_TYPE);
    assert.equal(
      answer.headers['content-disposition'],
      "attachment; filename*=UTF-8''Neema-Baraka-%C3%A9-Wedding.xlsx",
    );
  });

  it('keeps what users typed, phones and door codes as text', () => {
    assert.deepEqual(
      sheets.Guests.map((row) => [row.Name, row.Notes, row.Phone]),
      guests.map(({ name, phone }) => [name, name, phone]),
    );
    const first = Object.values(sheets.Guests[0]).filter((cell) => !(cell instanceof Date));
    assert.deepEqual(first, ['=1+1', '+255712000000', 2, '000123', 'Delivered', 'Yes', 'Coming', 1, 1, '=1+1']);
    assert.deepEqual([sheets.Guests[1].Answer, sheets.Guests[2].Answer], ['Cannot come', null]);
  });

  it('has amounts as numbers, in columns that count each shilling once', () => {
    assert.deepEqual(
      sheets.Contributions.map((row) => Object.values(row).slice(1)),
      [
        ['=1+1', 'Pledge', 'TZS', null, null, 100_000, 60_000, 40_000, null],
        ['=1+1', 'Cash', 'TZS', 60_000, 'Yes', null, null, null, null],
        ['-2+3', 'Mobile money', 'USD', 20.5, null, null, null, null, '=A1'],
      ],
    );
  });

  it("tells the door's times by the venue's clock", () => {
    const toTheMinute = (date) => date.toISOString().slice(0, 16);
    const afterMidnight = `${WEDDING_YEAR}-06-13T00:30`;
    assert.equal(toTheMinute(sheets.Guests[0]['Checked in']), afterMidnight);
    assert.deepEqual(
      sheets['Door log'].map((row) => [toTheMinute(row.Time), row.Name, row['What happened'], row.People, row.By]),
      [
        [afterMidnight, '=1+1', 'Checked in', 1, 'Neema Host'],
        [afterMidnight, '=The band', 'Let in with no card', 4, 'Neema Host'],
      ],
    );
  });

  it('holds no card link or QR token', () => {
    const all = JSON.stringify(sheets);
    for (const { qrToken, cardUrl } of guests)
      assert.ok(![qrToken, cardUrl.slice(-12)].some((key) => all.includes(key)));
  });

  it('has every guest of a long list once, in order', async () => {
    const long = await createWedding(owner, { guests: 1_001 });
    const [, { Guests }] = await download(long.day);
    assert.deepEqual(
      Guests.map((row) => row.Phone),
      long.guests.map(({ phone }) => phone),
    );
  });

  it('speaks the language asked for, of an empty day too', async () => {
    const party = await owner.ok.post(`/events/${day.eventId}/days`, { type: 'kitchen_party' });
    const [, empty] = await download(party, { 'accept-language': 'sw', 'a-im': DIFF_ENCODING });
    assert.deepEqual(empty, { Wageni: [], Michango: [], Mlangoni: [] });
  });
});
