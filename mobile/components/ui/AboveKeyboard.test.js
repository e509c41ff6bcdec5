import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { AboveKeyboard } from './AboveKeyboard';

const [SCREEN, SYSTEM_BARS, KEYBOARD] = [800, 72, 300];

const report = (event, screenY) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height: SCREEN - screenY } }));

test('on Android the keyboard takes its room, and gives all of it back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<AboveKeyboard testID="frame" />);
  const frame = screen.getByTestId('frame');
  await fireEventAsync(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: SCREEN } } });

  await report('keyboardDidShow', SCREEN - KEYBOARD);
  expect(frame).toHaveStyle({ paddingBottom: KEYBOARD });
  await report('keyboardDidHide', SCREEN - SYSTEM_BARS);
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});
