import type { PermissionState } from '../../src/services/permission';
import type { StorageServices } from '../../src/services/services';
import { completeOnboarding } from '../../src/usecases/profile/completeOnboarding';
import { SAMPLE_ANSWERS } from './sampleAnswers';
import { seedHistory } from './seedHistory';

export const SCENARIO_NAMES = [
  'fresh_install',
  'empty_day',
  'one_month',
  'three_months',
  'ten_years',
  'imperial',
  'permissions_denied',
  'food_source_failure',
  'database_failure',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface Scenario {
  permission: PermissionState;
  seedDatabase?: (services: StorageServices) => Promise<void>;
  hasFoodSourceFailure?: boolean;
  hasDatabaseFailure?: boolean;
}

function seedProfile(services: StorageServices): Promise<void> {
  return completeOnboarding(services, SAMPLE_ANSWERS);
}

function createHistoryScenario(dayCount: number, answers = SAMPLE_ANSWERS): Scenario {
  return {
    permission: 'granted',
    seedDatabase: (services) => seedHistory(services, dayCount, answers),
  };
}

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  fresh_install: { permission: 'undetermined' },
  empty_day: { permission: 'undetermined', seedDatabase: seedProfile },
  one_month: createHistoryScenario(30),
  three_months: createHistoryScenario(92),
  ten_years: createHistoryScenario(3650),
  imperial: createHistoryScenario(92, { ...SAMPLE_ANSWERS, unit: 'imperial' }),
  permissions_denied: { permission: 'denied', seedDatabase: seedProfile },
  food_source_failure: { ...createHistoryScenario(30), hasFoodSourceFailure: true },
  database_failure: { permission: 'undetermined', hasDatabaseFailure: true },
};
