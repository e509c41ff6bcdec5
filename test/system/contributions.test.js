import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, confirm, dayScreen, fill, needsBrowser, see, seeNo, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';
import { loseNextAnswer } from '../support/lost-answer.js';
import { sendAndSettle } from '../support/wedding.js';

const host = sharedServer();
const seeTotal = (page, total) => see(page.getByRole('group', { name: 'Total' }), new RegExp(`^TZS ${total}$`));

async function save(page) {
  await tap(page, 'Save');
  await page.waitForURL('**/contributions');
}

async function add(page, { from, kind, amount }) {
  await tap(page, 'Add contribution');
  await fill(page, 'From', from);
  await tap(page, kind, 'radio');
  if (amount) await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await save(page);
  await page.getByRole('button', { name: `${from} ${kind}` }).waitFor();
}

test('acceptance 12: Contribution total', needsBrowser, async (t) => {
  const { open, event } = await host(t);
  const page = await open(`/events/${event.id}`);
  await tap(page, /^Contributions total/);
  await see(page, 'No contributions yet');

  await add(page, { from: 'Mjomba Ali', kind: 'Cash', amount: '50,000' });
  await add(page, { from: 'Bibi Zuhura', kind: 'Item' });
  await seeTotal(page, '50,000');
  await assertAccessible(page);
});

test("a guest's pledge is recorded, paid, and deleted, and the totals follow", needsBrowser, async (t) => {
  const { open, owner, day } = await host(t);
  const guest = await owner.ok.post(`/days/${day.id}/guests`, { name: 'Asha Mushi', phone: '0712000001' });
  await owner.ok.post(`/days/${day.id}/contributions`, { kind: 'cash', contributorName: 'Juma', amount: 10000 });
  await owner.ok.post(`/days/${day.id}/contributions`, {
    kind: 'cash',
    contributorName: 'Tom',
    amount: 20,
    currency: 'USD',
  });
  const page = await open(dayScreen(day, 'contributions'));

  await tap(page, 'Add contribution');
  await fill(page, 'From', 'ash');
  await page.getByRole('button', { name: 'Asha Mushi' }).click();
  await tap(page, 'Pledge', 'radio');
  await fill(page, 'Amount (optional)', '50.000');
  await tap(page, 'Save');
  await see(page, '50.000 could mean 50000 or 50.');
  await see(page, 'On the guest list');
  await assertAccessible(page);

  await fill(page, 'Amount (optional)', '50 000');
  await save(page);
  await seeTotal(page, '60,000');
  await see(page, /^Received\s*TZS 10,000$/);
  await see(page, /^Still owed\s*TZS 50,000$/);
  await see(page, 'Not counted: 1 entry in another currency');
  const [pledge] = await owner.ok.get(`/days/${day.id}/contributions`);
  assert.equal(pledge.guestId, guest.id);

  await page.getByRole('button', { name: 'Asha Mushi Pledge' }).click();
  await tap(page, 'Mobile money', 'radio');
  await save(page);
  await see(page, /^Received\s*TZS 60,000$/);

  await page.getByRole('button', { name: 'Asha Mushi Mobile money' }).click();
  await fill(page, 'Note (optional)', 'Entered twice');
  await tap(page, 'Delete contribution');
  await see(page, 'Asha Mushi · Mobile money · TZS 50,000');
  await confirm(page, 'Delete contribution');
  await seeTotal(page, '10,000');
  await seeNo(page, 'Asha Mushi');
});

async function withPledge(t) {
  const wedding = await host(t);
  const { owner, day } = wedding;
  const list = `/days/${day.id}/contributions`;
  const guest = await owner.ok.post(`/days/${day.id}/guests`, { name: 'Asha Mushi', phone: '0712000001' });
  const pledge = await owner.ok.post(list, { kind: 'pledge', amount: 100_000, guestId: guest.id });
  return { ...wedding, list, guest, pledge };
}

test('a pledge takes its payments from its row, and keeps them when it is deleted', needsBrowser, async (t) => {
  const { open, owner, day } = await withPledge(t);
  await sendAndSettle(owner, day, 'invite', 'not_sent');
  const page = await open(dayScreen(day, 'contributions'));
  await tap(page, 'Add payment: Asha Mushi');
  await fill(page, 'Amount', '60,000');
  await save(page);
  await see(page, 'Still owed TZS 40,000');
  await see(page, /^Received\s*TZS 60,000$/);
  await seeTotal(page, '100,000');
  await assertAccessible(page);
  await tap(page, 'Remind those who owe');
  await see(page, /Asha Mushi.*TZS 40,000/);
  await tap(page, 'Back');

  await tap(page, 'Add payment: Asha Mushi');
  await save(page);
  await see(page, 'Paid in full');
  await seeNo(page, 'Remind those who owe');

  await page.getByRole('button', { name: 'Asha Mushi Pledge' }).click();
  await tap(page, 'Delete contribution');
  await see(page, 'The TZS 100,000 that was paid stays on the list.');
  await confirm(page, 'Delete contribution');
  await seeNo(page, 'Pays a pledge');
  await seeTotal(page, '100,000');
});

test(
  'money from a guest who has pledged starts as a payment, and can be made a gift apart',
  needsBrowser,
  async (t) => {
    const { open, owner, day, guest, pledge, list } = await withPledge(t);
    const page = await open(dayScreen(day, 'contributions'));
    await tap(page, 'Add contribution');
    await fill(page, 'From', 'ash');
    await tap(page, /^Asha Mushi \+255/);
    await see(page, 'Asha Mushi still owes TZS 100,000.');
    await tap(page, 'A separate gift', 'radio');
    await fill(page, 'Amount', '5,000');
    await save(page);
    await seeTotal(page, '105,000');

    // The first try pays the pledge off, and the second must still be the same payment.
    await page.goto(`/app${dayScreen(day, `guests/${guest.id}`)}`);
    await tap(page, 'Add contribution');
    await fill(page, 'Amount', '100,000');
    await loseNextAnswer(page, list);
    await tap(page, 'Save');
    await see(page, 'Asha Mushi still owes TZS 0.');
    await tap(page, 'Save');
    await see(page, 'Paid in full');
    assert.deepEqual(
      (await owner.ok.get(list)).map(({ pledgeId }) => pledgeId),
      [pledge.id, null, null],
    );
  },
);

test('contributions are found by name, kind or note', needsBrowser, async (t) => {
  const { open, owner, day, list } = await withPledge(t);
  await owner.ok.post(list, { kind: 'item', contributorName: 'Mjomba Ali', note: 'Two goats' });
  const page = await open(dayScreen(day, 'contributions'));
  for (const [query, found, other] of [
    ['mushi', 'Asha Mushi', 'Mjomba Ali'],
    ['goat', 'Mjomba Ali', 'Asha Mushi'],
    ['pledge', 'Asha Mushi', 'Mjomba Ali'],
    ['zzz', 'Nothing matches', 'Asha Mushi'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await seeNo(page, other);
    await see(page, found);
  }
});

test('a contribution that could not be saved stays in the form', needsBrowser, async (t) => {
  const { open, day } = await host(t);
  const page = await open(dayScreen(day, 'contributions/new'));
  await fill(page, 'From', 'Mjomba Ali');
  await fill(page, 'Amount', '25,000/=');

  await page.route('**/contributions', (route) => route.abort(), { times: 1 });
  await tap(page, 'Save');
  await see(page, 'Karibu could not be reached.');
  await save(page);
  await seeTotal(page, '25,000');
});
