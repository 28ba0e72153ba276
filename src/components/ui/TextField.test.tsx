import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './TextField';

test('on iOS, selectTextOnFocus selects the whole value', () => {
  const setSelection = jest.fn();
  render(<TextField label="Daily goal" value="2450" autoFocus selectTextOnFocus />);

  fireEvent(screen.getByLabelText('Daily goal'), 'focus', { currentTarget: { setSelection } });

  expect(setSelection).toHaveBeenCalledWith(0, 4);
});

test('an error message is announced to screen readers', () => {
  render(<TextField label="Name" errorMessage="Enter a name" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});
