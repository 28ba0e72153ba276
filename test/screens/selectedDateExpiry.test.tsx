import { screen } from '@testing-library/react-native';
import { emitForeground } from '../emitForeground';
import { pressControl, renderOnboardedApp } from '../renderApp';

test.each([
  [30, /^Friday/],
  [31, /^Saturday/],
])(
  'a foreground event %d minutes after selecting yesterday shows %s',
  async (minuteCount, expectedDay) => {
    const services = await renderOnboardedApp();
    await pressControl('radio', /^Friday/);

    services.clock.advanceTime(minuteCount * 60_000);
    await emitForeground(services);

    expect(screen.getByRole('radio', { name: expectedDay })).toBeChecked();
  },
);
