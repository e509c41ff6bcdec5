import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { endSession } from '@/lib/account/session';
import { keys, queryClient } from '@/lib/remote/query-client';
import { answerWith } from '@/testing/fake-network';
import { useCardImage, useCardImageFailure } from './useCardImage';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const EVENT = { id: 'e1', cardImageKey: 'old' };
const UPRIGHT = { width: 3_000, height: 4_000 };
const network = jest.fn();

/** The picker gives a file, which the manipulator finds to be of `size`. Its copy is named for what was asked of it. */
function picks(size, mimeType = 'image/heic') {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///picked', mimeType }] });
  let resized;
  const saveAsync = async ({ format }) => ({ uri: `file:///${Object.entries(resized)}.${format}` });
  const editing = {
    resize: (to) => (resized = to) && editing,
    renderAsync: async () => size && { ...size, saveAsync, release() {} },
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(editing);
}

function openForm({ isNew } = {}) {
  queryClient.setQueryData(keys.events, [EVENT]);
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  const useForm = () => ({ image: useCardImage(isNew ? undefined : EVENT), failure: useCardImageFailure(EVENT) });
  return renderHook(useForm, { wrapper }).result;
}

async function failToUpload(form) {
  picks(UPRIGHT);
  await act(() => form.current.image.pick());
  network.mockRejectedValueOnce(new Error('Network Error'));
  await act(() => form.current.image.save(EVENT));
  await waitFor(() => expect(form.current.failure).not.toBeNull());
}

beforeEach(() => {
  network.mockReset();
  answerWith(network);
});
afterEach(() => queryClient.clear());

test('the picker is asked for a photo that is not HEIC, and closing it changes nothing', async () => {
  const form = openForm();
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await act(() => form.current.image.pick());
  await act(() => form.current.image.save(EVENT));

  const [options] = launchImageLibraryAsync.mock.lastCall;
  expect(options).toMatchObject({ mediaTypes: ['images'], preferredAssetRepresentationMode: 'compatible' });
  expect(form.current.image.uri).toBe('https://karibu.test/media/old');
  expect(network).not.toHaveBeenCalled();
});

test.each([
  [UPRIGHT, 'image/heic', 'height,1400.jpeg'],
  [{ width: 8_160, height: 6_144 }, 'image/jpeg', 'width,1400.jpeg'],
  [{ width: 600, height: 400 }, 'image/png', 'width,600.png'],
])('a photo of %o in %s is shrunk to %s', async (size, mimeType, copy) => {
  const form = openForm();
  picks(size, mimeType);
  await act(() => form.current.image.pick());
  expect(form.current.image.uri).toBe(`file:///${copy}`);
});

test('a file that cannot be read is refused before any upload, and the earlier choice stays', async () => {
  const form = openForm();
  picks(UPRIGHT);
  await act(() => form.current.image.pick());
  const { uri } = form.current.image;
  picks(undefined);
  await act(() => form.current.image.pick());
  expect(form.current.image).toMatchObject({ uri, error: 'eventForm.image.notAPhoto' });
});

test("a new event's failed upload is kept, and the retry sends the phone's small copy", async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const form = openForm({ isNew: true });
  await failToUpload(form);
  expect(form.current.failure).toMatchObject({ isBadPhoto: false, message: 'common.unreachable' });

  network.mockResolvedValueOnce({ status: 200, data: { cardImageKey: 'new' } });
  await act(() => form.current.failure.retry());
  expect(network.mock.lastCall[0].url).toBe('/events/e1/card-image');
  expect(append).toHaveBeenLastCalledWith('file', {
    uri: 'file:///height,1400.jpeg',
    name: 'card.jpeg',
    type: 'image/jpeg',
  });
  await waitFor(() => expect(form.current.failure).toBeNull());
  expect(queryClient.getQueryData(keys.events)[0].cardImageKey).toBe('new');
});

test('a failed upload is not offered to the next user of the phone', async () => {
  await failToUpload(openForm({ isNew: true }));
  await act(() => endSession());
  expect(openForm().current.failure).toBeNull();
});
