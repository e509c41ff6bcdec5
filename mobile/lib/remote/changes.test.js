import { focusManager, QueryObserver } from '@tanstack/react-query';
import { answerWith } from '@/testing/fake-network';
import { catchUp, followChanges } from './changes';
import { noteAnswer } from './online';
import { keys, queryClient } from './query-client';

const POLL_MS = 5_000;
const GUESTS = keys.day('d1', 'guests');
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));

let next, network, stops;

/** Has a screen show `queryKey` → the mock that reads it. */
function show(queryKey, read, options) {
  const queryFn = jest.fn(read);
  stops.push(new QueryObserver(queryClient, { queryKey, queryFn, ...options }).subscribe(() => {}));
  return queryFn;
}

beforeEach(async () => {
  jest.useFakeTimers();
  noteAnswer();
  next = {};
  network = answerWith(async () => {
    const { takesMs = 0, ...changes } = next;
    next = {};
    return after(takesMs, {
      status: 200,
      data: { cursor: 'c', eventIds: [], dayIds: [], doorOnlyDayIds: [], access: null, ...changes },
    });
  });
  stops = [followChanges()];
  await pass(100);
});
afterEach(() => {
  for (const stop of stops) stop();
  focusManager.setFocused(undefined);
  queryClient.clear();
});

test('a slow read is not cut short by changes, and one more read follows it', async () => {
  let venue = 'old';
  const read = show(GUESTS, () => after(12_000, venue));
  venue = 'new';
  for (let polls = 0; polls < 2; polls += 1) {
    next = { dayIds: ['d1'] };
    await pass(POLL_MS);
  }
  await pass(3_000);
  expect(queryClient.getQueryData(GUESTS)).toBe('old');
  await pass(12_000);
  expect([queryClient.getQueryData(GUESTS), read.mock.calls.length]).toEqual(['new', 2]);
});

test("only the changed day is read again, and never the phone's own contacts", async () => {
  const reads = [GUESTS, keys.day('d2', 'guests'), keys.events].map((key) => show(key, () => []));
  reads.push(show(['contacts'], () => [], { networkMode: 'always' }));
  const counts = () => reads.map((read) => read.mock.calls.length);
  next = { dayIds: ['d1'] };
  await pass(POLL_MS);
  expect(counts()).toEqual([2, 1, 1, 1]);
  next = { access: [{ eventId: 'e1', role: 'owner', dayIds: ['d1', 'd2'] }] };
  await pass(POLL_MS);
  expect(counts()).toEqual([3, 2, 2, 1]);
});

test('a check-in alone has guests and counts read again, and not sends, plans or contributions', async () => {
  const parts = ['guests', 'summary', 'door-log', 'sends', 'planned', 'forecasts', 'contributions'];
  const reads = parts.map((part) => show(keys.day('d1', part), () => []));
  next = { dayIds: ['d1'], doorOnlyDayIds: ['d1'] };
  await pass(POLL_MS);
  expect(reads.map((read) => read.mock.calls.length)).toEqual([2, 2, 2, 1, 1, 1, 1]);
});

test('catching up waits for what has changed to be read, but not for long', async () => {
  let takesMs = 0;
  show(GUESTS, () => after(takesMs, takesMs));
  const caughtUpWith = async (readMs) => {
    [takesMs, next] = [readMs, { dayIds: ['d1'] }];
    const shown = catchUp().then(() => queryClient.getQueryData(GUESTS));
    await pass(3_500);
    return shown;
  };
  expect(await caughtUpWith(1_000)).toBe(1_000);
  expect(await caughtUpWith(9_000)).toBe(1_000);
});

test('a read that the server failed is tried again at the next poll', async () => {
  const read = show(GUESTS, () => 'read');
  await pass(0);
  read.mockRejectedValueOnce({ refused: true, status: 503 });
  next = { dayIds: ['d1'] };
  await pass(POLL_MS);
  expect(queryClient.getQueryState(GUESTS).status).toBe('error');
  await pass(POLL_MS);
  expect(queryClient.getQueryState(GUESTS).status).toBe('success');
});

test('a lost day is erased, but not one that was added while the answer was on its way', async () => {
  queryClient.setQueryData(GUESTS, ['Asha']);
  next = { access: [], takesMs: 1_000 };
  await pass(POLL_MS);
  queryClient.setQueryData(keys.day('new', 'guests'), ['Juma']);
  await pass(1_000);
  expect(queryClient.getQueriesData({}).map(([, data]) => data)).toEqual([['Juma']]);
});

test('nothing is asked in the background, and the way back asks at once, from where it left off', async () => {
  focusManager.setFocused(false);
  await pass(60_000);
  focusManager.setFocused(true);
  await pass(0);
  expect(network.mock.calls.map(([{ params }]) => params.since)).toEqual([undefined, 'c']);
});
