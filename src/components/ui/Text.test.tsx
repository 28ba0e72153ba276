import { render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { Text } from './Text';

function renderFigureOnAndroid(fontScale: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  render(<Text variant="figure">68</Text>);
  return screen.getByText('68');
}

test('on Android, the line height stops at the maximum font scale of its variant', () => {
  const text = renderFigureOnAndroid(2);
  expect(text).toHaveStyle({ fontSize: 33, lineHeight: 42 });
  expect(text).toHaveProp('allowFontScaling', false);
});

test('on Android, the system scales text that is below the maximum font scale', () => {
  const text = renderFigureOnAndroid(1.3);
  expect(text).toHaveStyle({ fontSize: 22, lineHeight: 28 });
  expect(text).toHaveProp('allowFontScaling', true);
});

test('aria-live sets the native live region', () => {
  render(<Text aria-live="polite">January</Text>);
  expect(screen.getByText('January')).toHaveProp('accessibilityLiveRegion', 'polite');
});
