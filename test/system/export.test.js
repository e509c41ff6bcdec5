import assert from 'node:assert/strict';
import { test } from 'node:test';
import readExcelFile from 'read-excel-file/node';
import { assertAccessible, confirm, needsBrowser, see, tap } from '../support/browser.js';
import { sharedServer } from '../support/host.js';

const host = sharedServer();

test("the dashboard downloads the day's workbook, and never a page in its place", needsBrowser, async (t) => {
  const { open, event, guests } = await host(t, { guests: 3 });
  const page = await open(`/events/${event.id}`);
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  for (const [answer, told] of [
    [{ status: 403, json: { code: 'forbidden', message: 'Not for you.' } }, 'Not for you.'],
    [{ contentType: 'text/html', body: '<p>Accept the terms of this Wi-Fi</p>' }, 'Karibu could not be reached.'],
  ]) {
    await page.route('**/export.xlsx', (route) => route.fulfill(answer), { times: 1 });
    await tap(page, /^Export to Excel/);
    await see(page, told);
  }

  await Promise.all([page.waitForEvent('download'), tap(page, /^Export to Excel/)]);
  assert.deepEqual(
    downloads.map((download) => download.suggestedFilename()),
    ['Neema-Baraka-Wedding.xlsx'],
  );
  const [{ data }] = await readExcelFile(await downloads[0].path());
  assert.deepEqual(
    data.slice(1).map(([name]) => name),
    guests.map(({ name }) => name),
  );
});

test("a summary is shown, and copied, in the event's language", needsBrowser, async (t) => {
  const { open, owner, event, day } = await host(t, { guests: 3 });
  await owner.ok.patch(`/events/${event.id}`, { language: 'sw' });
  await owner.ok.post(`/days/${day.id}/contributions`, { kind: 'cash', amount: 60_000, contributorName: 'Juma' });
  const page = await open(`/events/${event.id}`);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(page, 'Share a summary');
  await see(page.getByRole('dialog'), 'Pesa zilizopokelewa: TZS 60,000');
  await assertAccessible(page);
  await confirm(page, 'Share');
  await see(page, 'Summary copied');
  const text = await page.evaluate(() => navigator.clipboard.readText());
  assert.match(text, /^Neema & Baraka\nHarusi, Jumamosi 12 Juni .*kadi 3.*SMS zilizotumika: 0$/is);
  assert.doesNotMatch(text, /undefined|NaN|common\.|\{\{/);
});
