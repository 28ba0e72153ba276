import { createFakeServices } from '../dev/fakes/createFakeServices';
import type { PermissionState } from '../src/services/permission';
import { createStorageServices } from './createStorageServices';
import { createTestFoodSource } from './fakes/FakeFoodSource';
import { FakeFileTransfer } from './fakes/FakeFileTransfer';
import { FakeOnboardingFlag } from './fakes/FakeOnboardingFlag';
import { TEST_LOCALE } from './testLocale';

/** The services of a fresh install: real SQLite in memory, and fakes for the device. */
export function createTestServices(permission: PermissionState = 'undetermined') {
  const storageServices = createStorageServices();
  return createFakeServices(
    {
      ...storageServices,
      foodSource: createTestFoodSource(storageServices.database),
      fileTransfer: new FakeFileTransfer(),
      onboardingFlag: new FakeOnboardingFlag(),
      locale: TEST_LOCALE,
    },
    permission,
  );
}

export type TestServices = ReturnType<typeof createTestServices>;
