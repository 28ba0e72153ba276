import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderOnboardedApp,
} from '../renderApp';

let services: Awaited<ReturnType<typeof renderOnboardedApp>>;

beforeEach(async () => {
  services = await renderOnboardedApp();
});

async function tapReminder() {
  act(() => services.reminderScheduler.emitTap());
  await flushUpdates();
}

async function openCalendarSheet() {
  await pressControl('tab', 'Diary');
  await pressButton('Calendar');
}

test('a sheet announces its title to screen readers', async () => {
  await openCalendarSheet();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Go to a day');
});

test('a reminder tap closes an open sheet', async () => {
  await openCalendarSheet();

  await tapReminder();

  expect(screen.queryByText('Go to a day')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Water' })).toBeSelected();
});

test('a reminder tap cancels an open confirmation', async () => {
  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Yes, delete all data');

  await tapReminder();

  expect(screen.queryByText('Delete everything for good?')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Water' })).toBeSelected();
});

test('a reminder tap keeps the text typed in a sheet of a tab', async () => {
  await pressControl('tab', 'Water');
  await pressButton('Custom amount');
  await fillField('Amount', '420');

  await tapReminder();

  expect(screen.getByDisplayValue('420', { includeHiddenElements: true })).toBeOnTheScreen();
});
