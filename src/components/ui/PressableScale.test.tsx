import { fireEvent, render, screen } from '@testing-library/react-native';
import { PressableScale } from './PressableScale';

function pressTwice(onPress: () => unknown) {
  render(<PressableScale onPress={onPress}>{null}</PressableScale>);
  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
}

test('a press is ignored while the promise of the previous press is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  pressTwice(onPress);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a synchronous handler receives every press', () => {
  const onPress = jest.fn();
  pressTwice(onPress);
  expect(onPress).toHaveBeenCalledTimes(2);
});
