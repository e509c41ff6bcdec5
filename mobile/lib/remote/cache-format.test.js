import { CACHE_BYTES, deserializeCache, serializeCache } from './cache-format';

const guests = (count, name = 'Asha Mushi') =>
  Array.from({ length: count }, (_, index) => ({
    id: `guest${index}`.padEnd(16, 'x'),
    dayId: 'd'.repeat(16),
    eventId: 'e'.repeat(16),
    name,
    phone: '+255712000001',
    partySize: 2,
    notes: '',
    qrToken: 'q'.repeat(22),
    doorCode: '123456',
    cardUrl: 'https://karibu.example.org/c/abcdefghijkl',
    inviteStatus: 'delivered',
    lastMessageAt: '2027-06-01T09:00:00.000Z',
    lastReminder: index % 2 ? { status: 'sent', error: null, at: '2027-06-01T09:00:00.000Z' } : null,
    checkedInAt: null,
  }));

const query = (name, data, dataUpdatedAt) => ({ queryKey: [name], queryHash: name, state: { data, dataUpdatedAt } });
const save = (...queries) => serializeCache({ clientState: { queries } });
const load = (text) =>
  Object.fromEntries(deserializeCache(text).clientState.queries.map(({ queryHash, state }) => [queryHash, state.data]));

test('every shape of answer comes back as it was', () => {
  const answers = { guests: guests(3, 'Ng’ang’a "Jr"'), none: [], summary: { invited: 0 }, ids: ['a', 'b'] };
  expect(load(save(...Object.entries(answers).map(([name, data]) => query(name, data, 1))))).toEqual(answers);
});

test('a list of 5,000 guests fits', () => {
  expect(load(save(query('wedding', guests(5_000), 1))).wedding).toHaveLength(5_000);
});

test('when lists do not all fit, the newest stay, and so do the small answers that the app starts on', () => {
  const days = [1, 2, 3, 4].map((day) => query(`day${day}`, guests(2_000), day));
  const text = save(...days, query('events', [{ id: 'e1' }], 0));
  expect(Object.keys(load(text))).toEqual(['events', 'day4', 'day3', 'day2']);
});

test('the bound is in bytes, as Android counts them', () => {
  const days = [1, 2, 3, 4].map((day) => query(`day${day}`, guests(1_000, '字'.repeat(100)), day));
  const bytes = new TextEncoder().encode(save(...days)).length;
  expect(bytes).toBeLessThanOrEqual(CACHE_BYTES);
  expect(bytes).toBeGreaterThan(CACHE_BYTES / 2);
});

test.each([undefined, 2])(
  "version %s's answers about a day are dropped, and those that lead to the door are kept",
  (version) => {
    const released = [['events'], ['event', 'e1', 'days'], ['day', 'd1', 'summary']].map((queryKey) => [
      { version, queryKey, queryHash: queryKey[0], updatedAt: 1 },
      { value: { id: 'saved' } },
    ]);
    expect(Object.keys(load(JSON.stringify(released)))).toEqual(['events', 'event']);
    expect(load(save(query('day', { invited: 1 }, 1)))).toEqual({ day: { invited: 1 } });
  },
);
