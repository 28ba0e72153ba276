import { fireEvent, screen } from '@testing-library/react-native';
import { selectWeightEntriesInRange } from '../src/database/weightRepository';
import type { OnboardingAnswers } from '../src/domain/profile/onboardingAnswers';
import type { WeightReading } from '../src/domain/weight/weightEntry';
import type { StorageServices } from '../src/services/services';
import { changeWeights } from '../src/usecases/weight/changeWeights';
import { seedProfile, TEST_DATE } from './createStorageServices';
import { createTestServices } from './createTestServices';
import { fillField, flushUpdates, pressButton, pressControl, renderApp } from './renderApp';

/** Opens Progress on `TEST_DATE`, for a user whose onboarding gave the first of `readings`. */
export async function renderProgress(
  readings: readonly WeightReading[] = [{ date: TEST_DATE, weightKg: 70 }],
  answers: Partial<OnboardingAnswers> = {},
) {
  const services = createTestServices();
  services.clock.setTime(`${readings[0]!.date}T08:00`);
  await seedProfile(services, { currentWeightKg: readings[0]!.weightKg, ...answers });
  services.clock.setTime(`${TEST_DATE}T08:30`);
  await changeWeights(services, { savedReadings: readings });
  await renderApp(services);
  await pressControl('tab', 'Progress');
  return services;
}

export async function submitWeight(text: string) {
  await pressButton('Add weight');
  await fillField('Weight', text);
  await pressButton('Save');
}

export async function deleteWeightRow(name: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
}

export function getWeightChart() {
  return screen.getByRole('img', { name: /^Weight chart/ });
}

export async function readWeightsByDate({ database }: StorageServices) {
  const range = { startDate: '2000-01-01', endDate: '2099-12-31' };
  const entries = await selectWeightEntriesInRange(database, range);
  return Object.fromEntries(entries.map(({ date, weightKg }) => [date, weightKg]));
}
