import { setI18n } from 'react-i18next';
import { TRANSLATORS } from '@/lib/language/translators';
import { answerWith, cutNetwork } from '@/testing/fake-network';
import { api } from './api';
import { isOnline, noteAnswer } from './online';
import { endSession, startSession, useSession } from '@/lib/account/session';

const NOT_SIGNED_IN = { status: 401, data: { code: 'not_signed_in', message: 'Sign in again.' } };

beforeEach(async () => {
  jest.useFakeTimers();
  await startSession({ token: 'first', user: { id: 'u1' } });
  noteAnswer();
  jest.advanceTimersByTime(1);
});
afterEach(() => endSession());

test('a phone asks the configured server, with its token and a time limit', async () => {
  const network = answerWith(() => ({ status: 200, data: [{ id: 'e1' }] }));
  expect(await api.get('/events', { timeout: undefined })).toEqual([{ id: 'e1' }]);
  const [{ baseURL, headers, timeout }] = network.mock.lastCall;
  expect([baseURL, headers.Authorization]).toEqual(['https://karibu.test', 'Bearer first']);
  expect(timeout).toBeGreaterThan(0);
});

test('a request names the language that the app speaks', async () => {
  const network = answerWith(() => ({ status: 200, data: {} }));
  setI18n(TRANSLATORS.sw);
  await api.get('/me');
  setI18n(TRANSLATORS.en);
  expect(network.mock.lastCall[0].headers['Accept-Language']).toBe('sw');
});

test('a refusal carries its code, field and body, and shows that the server is there', async () => {
  const data = { code: 'duplicate_phone', message: 'Already on this list', field: 'phone' };
  answerWith(() => ({ status: 409, data }));
  await expect(api.post('/days/d1/guests')).rejects.toMatchObject({ refused: true, status: 409, body: data, ...data });
  expect(isOnline()).toBe(true);
});

test.each([
  ['a Wi-Fi portal’s page', { status: 200, data: '<html>Accept the terms</html>' }],
  ['a proxy’s error page', { status: 502, data: '<html>Bad Gateway</html>' }],
  ['a proxy’s own 401', { status: 401, data: { error: 'Unauthorized' } }],
])('%s is no answer, and signs nobody out', async (_, response) => {
  answerWith(() => response);
  await expect(api.get('/events')).rejects.toMatchObject({ refused: false, code: 'unreachable', status: undefined });
  expect(isOnline()).toBe(false);
  expect(useSession.getState().token).toBe('first');
});

test('the next answer ends being offline', async () => {
  cutNetwork();
  await expect(api.get('/events')).rejects.toMatchObject({ code: 'unreachable' });
  expect(isOnline()).toBe(false);
  answerWith(() => ({ status: 204, data: '' }));
  await api.delete('/guests/g1');
  expect(isOnline()).toBe(true);
});

test('an old request that fails after a newer one was answered leaves the app online', async () => {
  let fail;
  answerWith(({ url }) => (url === '/slow' ? new Promise((_, reject) => (fail = reject)) : { status: 200, data: {} }));
  const slow = api.get('/slow');
  jest.advanceTimersByTime(1_000);
  await api.get('/health');
  fail(new Error('timeout'));
  await expect(slow).rejects.toMatchObject({ refused: false });
  expect(isOnline()).toBe(true);
});

test('Karibu’s own 401 ends the session', async () => {
  answerWith(() => NOT_SIGNED_IN);
  await expect(api.get('/events')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toMatchObject({ token: null, user: null, expired: true });
});

test('a late 401 for the last user leaves the next one signed in', async () => {
  answerWith(async () => {
    await endSession();
    await startSession({ token: 'second', user: { id: 'u2' } });
    return NOT_SIGNED_IN;
  });
  await expect(api.get('/events')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().token).toBe('second');
});
