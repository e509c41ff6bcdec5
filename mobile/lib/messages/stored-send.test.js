import AsyncStorage from '@react-native-async-storage/async-storage';
import { answerWith, cutNetwork } from '@/testing/fake-network';
import { readUnfinishedSend, runSend } from './stored-send';

const OWNER = { userId: 'u1', dayId: 'd1' };
const WORDING = { templateId: 'reminder', language: 'sw' };

const sendWithKey = (key) => ({ ...OWNER, key, order: { kind: 'reminder', guestIds: ['g1'], ...WORDING } });

const askedOf = (network) => network.mock.calls.map(([{ headers, data }]) => [headers['Idempotency-Key'], data]);
const accept = () => ({ status: 200, data: { id: 's1' } });
const refuse = (status, code) => ({ status, data: { code, message: `Refused: ${code}` } });

beforeEach(() => AsyncStorage.clear());

test('a send is stored with its key before it goes, and forgotten once it is answered', async () => {
  let storedAtFirst;
  answerWith(async () => {
    storedAtFirst = await readUnfinishedSend(OWNER);
    return accept();
  });
  expect(await runSend(sendWithKey('k1'))).toMatchObject({ id: 's1' });
  expect(storedAtFirst).toEqual(sendWithKey('k1'));
  expect(await readUnfinishedSend(OWNER)).toBeNull();
});

test('after a restart it goes again with the same key and body', async () => {
  const before = cutNetwork();
  await expect(runSend(sendWithKey('k1'))).rejects.toMatchObject({ code: 'unreachable' });
  const after = answerWith(accept);
  await runSend(await readUnfinishedSend(OWNER));
  expect(askedOf(after)).toEqual(askedOf(before));
});

test('an unfinished send holds back the next on its day, and is hidden from other users', async () => {
  const network = cutNetwork();
  await expect(runSend(sendWithKey('k1'))).rejects.toThrow();
  await expect(runSend(sendWithKey('k2'))).rejects.toThrow('messages.unfinished.blocks');
  expect(network).toHaveBeenCalledTimes(1);
  expect(await readUnfinishedSend({ ...OWNER, userId: 'u2' })).toBeNull();
  expect(await readUnfinishedSend({ ...OWNER, dayId: 'd2' })).toBeNull();
});

test('nothing goes when the phone cannot store the send', async () => {
  const network = answerWith(accept);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(runSend(sendWithKey('k1'))).rejects.toThrow('messages.unfinished.notStored');
  expect(network).not.toHaveBeenCalled();
});

test.each([
  ['ends', 403, 'sms_not_enabled', false],
  ['keeps', 503, 'unavailable', true],
  ['keeps', 429, 'too_often', true],
  ['keeps', 401, 'not_signed_in', true],
])('a refusal %s the send: %d %s', async (_, status, code, kept) => {
  answerWith(() => refuse(status, code));
  await expect(runSend(sendWithKey('k1'))).rejects.toThrow(code);
  expect(Boolean(await readUnfinishedSend(OWNER))).toBe(kept);
});

test('a record that holds no order does not hold back a send', async () => {
  await AsyncStorage.setItem('karibu.send.u1.d1', JSON.stringify({ id: 'old', ...OWNER, batches: [] }));
  answerWith(accept);
  expect(await readUnfinishedSend(OWNER)).toBeNull();
  expect(await runSend(sendWithKey('k1'))).toEqual({ id: 's1' });
});
