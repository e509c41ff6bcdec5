import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, confirm, dayScreen, fill, needsBrowser, see, seeNo, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';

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
  await see(page, /^Pledged\s*TZS 50,000$/);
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
  await see(page, 'Mobile money of TZS 50,000 from Asha Mushi is deleted for good.');
  await confirm(page, 'Delete contribution');
  await seeTotal(page, '10,000');
  await seeNo(page, 'Asha Mushi');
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
