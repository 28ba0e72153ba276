import type { OnboardingAnswers } from '../src/domain/profile/onboardingAnswers';
import type { PermissionState } from '../src/services/permission';
import { seedProfile } from './createStorageServices';
import { createTestServices } from './createTestServices';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';

export const NOTIFICATIONS_OFF_TEXT = 'Notifications are off — open system settings';

export async function openWaterTab(
  permission: PermissionState = 'undetermined',
  answers: Partial<OnboardingAnswers> = {},
) {
  const services = await renderApp(await seedProfile(createTestServices(permission), answers));
  await pressControl('tab', 'Water');
  return services;
}

export async function addCustomAmount(amountText: string) {
  await pressButton('Custom amount');
  await fillField('Amount', amountText);
  await pressButton('Add water');
}

/** Starts on the Water tab and ends on Reminder Settings. */
export async function enableReminders() {
  await pressButton('Reminders');
  await pressControl('switch', 'Water reminders');
}
