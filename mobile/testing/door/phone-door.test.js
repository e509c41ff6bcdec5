// Scanner home on a phone: what a browser cannot show. The camera, haptics and wake lock are stand-ins.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { printAsync } from 'expo-print';
import { act, fireEvent, fireEventAsync, renderRouter, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { printPage } from '@/lib/scanner/print';
import { endSession, startSession } from '@/lib/account/session';
import { prefer } from '@/lib/shell/preferences';
import { answerWith, cutNetwork } from '../fake-network';
import { played } from '../fake-speaker';
import { cardOf, DAY, guestNumber, rosterAnswer } from './scripted-door';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('@/assets/sounds/go.wav', () => 'go');
jest.mock('@/assets/sounds/caution.wav', () => 'caution');
jest.mock('@/assets/sounds/stop.wav', () => 'stop');
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-camera', () => {
  const { createPermissionHook } = jest.requireActual('expo-modules-core');
  const system = { getMethod: jest.fn(), requestMethod: jest.fn() };
  return { system, CameraView: 'CameraView', useCameraPermissions: createPermissionHook(system) };
});

const { system } = jest.requireMock('expo-camera');
const { eventId, dayId } = DAY;
const USER = { id: 'u1', phone: '+255712000001', displayName: 'Amina', lastEventId: eventId };
const asha = guestNumber(1, { name: 'Asha Mushi' });
const juma = guestNumber(2, { name: 'Juma Said', checkedInAt: '2027-06-12T14:00:00.000Z', checkedInCount: 2 });
const ANSWERS = {
  '/health': { status: 'ok', sms: 'kannel' },
  '/me': USER,
  '/events': [{ id: eventId, title: 'Our wedding', role: 'scanner' }],
  [`/events/${eventId}/days`]: [{ id: dayId, eventId, label: 'Wedding' }],
  [`/days/${dayId}/scan-roster`]: rosterAnswer([asha, juma]).body,
  [`/days/${dayId}/gates/leave`]: {},
  [`/guests/${asha.id}/checkin`]: { ...asha, checkedInAt: '2027-06-12T14:42:00.000Z', checkedInCount: 2 },
  [`/guests/${juma.id}/checkin`]: juma,
};

const connect = (changes) =>
  answerWith(({ url }) => ({ status: 200, data: { ...ANSWERS, ...changes }[url.split('?')[0]] }));
const camera = () => screen.UNSAFE_getByType('CameraView');
const scan = (data) => act(async () => camera().props.onBarcodeScanned({ data }));
const readCard = () => act(() => jest.advanceTimersByTimeAsync(500));
const press = async (name, role = 'button') => fireEventAsync.press(await screen.findByRole(role, { name }));

let sessions = 0;
async function openDoor(permission = { status: 'granted', granted: true }) {
  system.getMethod.mockResolvedValue({ status: 'undetermined', granted: false, canAskAgain: true });
  system.requestMethod.mockResolvedValue(permission);
  connect();
  await startSession({ token: `token${(sessions += 1)}`, user: USER });
  renderRouter('./app');
  await screen.findByText('Ready offline, 2 guests');
  await act(() => jest.advanceTimersByTimeAsync(100));
}

afterEach(async () => {
  await act(() => endSession());
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test('green, amber and red each vibrate and sound in their own way, and the screen stays awake', async () => {
  await openDoor();
  await scan(cardOf(asha));
  expect(Haptics.impactAsync.mock.calls).toEqual([['heavy']]);
  await readCard();
  await press('Close result');
  await scan(cardOf(juma));
  await scan('hello');
  expect(Haptics.notificationAsync.mock.calls).toEqual([['warning'], ['error']]);
  expect(useKeepAwake).toHaveBeenCalled();
  await scan('hello again');
  expect(played).toEqual(['go', 'caution', 'stop', 'stop']);

  await act(async () => prefer('isSoundOn', false));
  await scan('and again');
  expect(played).toHaveLength(4);
});

test('the camera is asked for once, and a refusal for good leads to Settings', async () => {
  await openDoor({ status: 'denied', granted: false, canAskAgain: false });
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(system.requestMethod).toHaveBeenCalledTimes(1);
});

test('the torch lights, and a camera that does not start says so and can be tried again', async () => {
  await openDoor();
  expect(camera().props.enableTorch).toBe(false);
  await press('Torch', 'switch');
  expect(camera().props.enableTorch).toBe(true);

  await act(async () => camera().props.onMountError({ message: 'In use' }));
  await press('Try again');
  // Android says nothing at all while another app holds the camera.
  await act(() => jest.advanceTimersByTimeAsync(6_000));
  expect(screen.getByText('The camera did not start')).toBeTruthy();
  await press('Try again');
  await act(async () => camera().props.onCameraReady());
  await act(() => jest.advanceTimersByTimeAsync(6_000));
  await scan(cardOf(asha));
  await screen.findByText('On the list');
});

test('an iPhone steps through its lenses, and goes back to its own choice when one does not start', async () => {
  await openDoor();
  expect(screen.queryByRole('button', { name: 'Change camera' })).toBeNull();
  await act(async () => camera().props.onAvailableLensesChanged({ lenses: ['Back Camera', 'Back Ultra Wide Camera'] }));
  await press('Change camera');
  await press('Change camera');
  expect(camera().props.selectedLens).toBe('Back Ultra Wide Camera');
  await act(async () => camera().props.onMountError({ message: 'In use' }));
  await press('Try again');
  expect(camera().props.selectedLens).toBeUndefined();
});

test('the queue drains when the server answers, though netinfo says nothing of it', async () => {
  await openDoor();
  await act(async () => {
    cutNetwork();
    NetInfo.addEventListener.mock.calls.forEach(([listener]) => listener({ type: 'none', isConnected: false }));
  });
  await scan(cardOf(asha));
  await readCard();
  fireEvent.press(screen.getByRole('button', { name: 'Check in' }));
  await screen.findByText('Checked in, will sync', {}, { timeout: 2_000 });
  expect(screen.getByText('1 check-in waiting')).toBeTruthy();

  connect({ [`/days/${dayId}/scan-roster`]: rosterAnswer([ANSWERS[`/guests/${asha.id}/checkin`], juma]).body });
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  expect(screen.queryByText('1 check-in waiting')).toBeNull();
  expect(screen.getByText('Checked in')).toBeTruthy();
});

test("the list prints on A4 with margins, and closing the system's dialog is no failure", async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' }).mockRejectedValueOnce(new Error('No printer'));
  await expect(printPage('<p>List</p>')).resolves.toBeUndefined();
  await expect(printPage('<p>List</p>')).rejects.toThrow('No printer');
  expect(printAsync.mock.calls[0][0]).toMatchObject({ width: 595, height: 842, margins: { left: 40, top: 40 } });
});
