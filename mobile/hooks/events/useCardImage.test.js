import { act, renderHook } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { keys, queryClient } from '@/lib/remote/query-client';
import { answerWith } from '@/testing/fake-network';
import { useCardImage, useCardImageFailure } from './useCardImage';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const PHOTO = { uri: 'file:///cache/a.jpg', fileName: null, mimeType: 'image/jpeg', fileSize: 2_000_000 };
const network = jest.fn();
const picks = (asset) => launchImageLibraryAsync.mockResolvedValue({ canceled: !asset, assets: asset && [asset] });

function openForm(event) {
  queryClient.setQueryData(keys.events, [event]);
  return renderHook(() => ({ image: useCardImage(event), failure: useCardImageFailure(event) })).result;
}

beforeEach(() => {
  network.mockReset();
  answerWith(network);
});
afterEach(() => queryClient.clear());

test('the picker is asked for a photo that is not HEIC, and closing it changes nothing', async () => {
  const event = { id: 'e1', cardImageKey: 'old' };
  const form = openForm(event);
  picks(null);
  await act(() => form.current.image.pick());
  await act(() => form.current.image.save(event));

  const [options] = launchImageLibraryAsync.mock.lastCall;
  expect(options).toMatchObject({ mediaTypes: ['images'], preferredAssetRepresentationMode: 'compatible' });
  expect(options.quality).toBeLessThan(1);
  expect(form.current.image.uri).toBe('https://karibu.test/media/old');
  expect(network).not.toHaveBeenCalled();
});

test('a photo over the limit is refused before any upload, and the earlier choice stays', async () => {
  const form = openForm({ id: 'e2' });
  picks(PHOTO);
  await act(() => form.current.image.pick());
  picks({ ...PHOTO, uri: 'file:///cache/b.jpg', fileSize: 16 * 1024 * 1024 });
  await act(() => form.current.image.pick());
  expect(form.current.image).toMatchObject({ uri: PHOTO.uri, error: expect.stringContaining('15 MB') });
});

test("a failed upload is kept, and the retry sends the phone's file", async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const event = { id: 'e3', cardImageKey: null };
  const form = openForm(event);
  picks(PHOTO);
  await act(() => form.current.image.pick());

  network.mockRejectedValueOnce(new Error('Network Error'));
  await act(() => form.current.image.save(event));
  expect(form.current.failure).toMatchObject({ isBadPhoto: false, message: expect.stringContaining('connection') });

  network.mockResolvedValueOnce({ status: 200, data: { cardImageKey: 'new' } });
  await act(() => form.current.failure.retry());
  expect(network.mock.lastCall[0].url).toBe('/events/e3/card-image');
  expect(append).toHaveBeenLastCalledWith('file', { uri: PHOTO.uri, name: 'card.jpg', type: 'image/jpeg' });
  expect(form.current.failure).toBeNull();
  expect(queryClient.getQueryData(keys.events)[0].cardImageKey).toBe('new');
});
