import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from './Button';

let now = 0;
let pressed;
beforeEach(() => {
  now += 10_000;
  pressed = [];
});

const buttons = (...labels) => (
  <View>
    {labels.map((label) => (
      <Button key={label} label={label} onPress={() => pressed.push(label)} />
    ))}
  </View>
);

function tap(name, { after = 200, y = 400 } = {}) {
  now += after;
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 100, pageY: y, timestamp: now } });
}

test('a button that has just appeared ignores further taps until the finger has paused', () => {
  render(buttons('Delete'));
  tap('Delete');
  screen.rerender(buttons('Delete', 'Yes'));
  tap('Yes', { after: 300, y: 430 });
  tap('Yes', { after: 300 });
  expect(pressed).toEqual(['Delete']);
  tap('Yes', { after: 500 });
  expect(pressed).toEqual(['Delete', 'Yes']);
});

test('so does one that a closing sheet uncovers, and one that slides into the spot', () => {
  render(buttons('Send', 'Cancel', 'Next'));
  tap('Cancel');
  screen.rerender(buttons('Send', 'Next'));
  tap('Send', { y: 430 });
  tap('Send', { after: 500 });
  tap('Next', { y: 405 });
  expect(pressed).toEqual(['Cancel', 'Send']);
});

test('so does one that has changed its label', () => {
  const button = (label) => <Button label={label} onPress={() => pressed.push(label)} />;
  render(button('Admit'));
  tap('Admit');
  screen.rerender(button('Next'));
  tap('Next');
  expect(pressed).toEqual(['Admit']);
});

test('a button that cannot be undone ignores a second tap from anywhere, even its neighbour', () => {
  render(
    <View>
      <Button label="Tell" onPress={() => pressed.push('Tell')} />
      <Button irreversible label="No need" onPress={() => pressed.push('No need')} />
    </View>,
  );
  tap('Tell');
  tap('No need', { y: 425 });
  tap('No need', { y: 600 });
  expect(pressed).toEqual(['Tell']);
  tap('No need', { after: 500 });
  expect(pressed).toEqual(['Tell', 'No need']);
});

test('quick taps on one key, on its neighbour, far away or with no finger all count', () => {
  render(buttons('1', '4'));
  tap('1');
  tap('1', { after: 100 });
  tap('4', { after: 100, y: 425 });
  screen.rerender(buttons('Admit'));
  tap('Admit', { y: 600 });
  screen.rerender(buttons('Next'));
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  expect(pressed).toEqual(['1', '1', '4', 'Admit', 'Next']);
});
