import type { OnboardingAnswers } from '../src/domain/profile/onboardingAnswers';
import type { TestServices } from './createTestServices';
import { pressButton, renderOnboardedApp } from './renderApp';

export async function renderSettings(answers: Partial<OnboardingAnswers> = {}) {
  const services = await renderOnboardedApp(answers);
  await pressButton('Settings');
  return services;
}

/** Starts in Settings or on the welcome screen. */
export async function chooseRestoreFile(services: TestServices, text: string) {
  services.fileTransfer.setPickedFile('oatmile.json', text);
  await pressButton('Restore from an export');
  await pressButton('Choose a file');
}

/** Starts in Settings, and gives both confirmations. */
export async function confirmDeleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Yes, delete all data');
  await pressButton('Delete everything');
}
