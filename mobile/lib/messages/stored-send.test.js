import AsyncStorage from '@react-native-async-storage/async-storage';
import { answerWith, cutNetwork } from '@/testing/fake-network';
import { countGuests, createSend, readUnfinishedSend, runSend } from './stored-send';

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

const OWNER = { userId: 'u1', dayId: 'd1' };

const sendTo = (count) =>
  createSend({
    ...OWNER,
    kind: 'reminder',
    wording: { templateId: 'reminder', language: 'sw' },
    guestIds: Array.from({ length: count }, (_, index) => `g${index}`),
  });

const sizeOf = ({ data }) => JSON.parse(data).guestIds.length;
const keyOf = ({ headers }) => headers['Idempotency-Key'];
const requestsTo = (network) => network.mock.calls.map(([request]) => request);
const accept = (request) => ({
  status: 200,
  data: { batchId: `b${sizeOf(request)}`, queued: sizeOf(request), skipped: [] },
});
const refuse = (status, code, rest) => ({ status, data: { code, message: `Refused: ${code}`, ...rest } });

beforeEach(() => AsyncStorage.clear());

test('700 guests are two batches, both stored with their keys before the first goes', async () => {
  let storedAtFirst;
  const network = answerWith(async (request) => {
    storedAtFirst ??= await readUnfinishedSend(OWNER);
    return accept(request);
  });
  expect(await runSend(sendTo(700))).toMatchObject({ batchIds: ['b500', 'b200'], queued: 700 });
  const keys = requestsTo(network).map(keyOf);
  expect(new Set(keys).size).toBe(2);
  expect(storedAtFirst.batches.map(({ key }) => key)).toEqual(keys);
  expect(await readUnfinishedSend(OWNER)).toBeNull();
});

test('after a restart, only the unanswered batch goes again, with the same key and body', async () => {
  const before = answerWith((request) => (sizeOf(request) === 500 ? accept(request) : Promise.reject(new Error())));
  await expect(runSend(sendTo(700))).rejects.toThrow('could not be reached');
  const unfinished = await readUnfinishedSend(OWNER);
  expect(countGuests(unfinished)).toEqual({ total: 700, unconfirmed: 200 });

  const after = answerWith(accept);
  expect((await runSend(unfinished)).batchIds).toEqual(['b500', 'b200']);
  const [, lost] = requestsTo(before);
  expect(requestsTo(after).map((request) => [keyOf(request), request.data])).toEqual([[keyOf(lost), lost.data]]);
});

test('an unfinished send holds back the next on its day, and is hidden from other users', async () => {
  const network = cutNetwork();
  await expect(runSend(sendTo(2))).rejects.toThrow();
  await expect(runSend(sendTo(2))).rejects.toThrow('An earlier send is not finished');
  expect(network).toHaveBeenCalledTimes(1);
  expect(await readUnfinishedSend({ ...OWNER, userId: 'u2' })).toBeNull();
  expect(await readUnfinishedSend({ ...OWNER, dayId: 'd2' })).toBeNull();
});

test('nothing goes when the phone cannot store the send', async () => {
  const network = answerWith(accept);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(runSend(sendTo(2))).rejects.toThrow('could not save the send');
  expect(network).not.toHaveBeenCalled();
});

test('a batch with nobody left does not hold back the next', async () => {
  const skipped = [{ guestId: 'g0', reason: 'reminder_limit' }];
  answerWith((request) => (sizeOf(request) === 500 ? refuse(422, 'reminder_limit', { skipped }) : accept(request)));
  expect(await runSend(sendTo(501))).toMatchObject({ batchIds: ['b1'], queued: 1, skipped });
});

test.each([
  ['ends', 403, 'sms_not_enabled', false],
  ['keeps', 503, 'unavailable', true],
  ['keeps', 429, 'too_often', true],
  ['keeps', 401, 'not_signed_in', true],
])('a refusal %s the send: %d %s', async (_, status, code, kept) => {
  answerWith(() => refuse(status, code));
  await expect(runSend(sendTo(2))).rejects.toThrow(code);
  expect(Boolean(await readUnfinishedSend(OWNER))).toBe(kept);
});

test('guests left over when the second batch is refused are not forgotten', async () => {
  answerWith((request) => (sizeOf(request) === 500 ? accept(request) : refuse(403, 'sms_not_enabled')));
  await expect(runSend(sendTo(700))).rejects.toThrow('sms_not_enabled');
  expect(countGuests(await readUnfinishedSend(OWNER)).unconfirmed).toBe(200);
});
