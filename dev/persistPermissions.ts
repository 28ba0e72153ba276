import type { PermissionState } from '../src/services/permission';
import type { StepAccess } from '../src/services/stepCounter';
import type { FakeServices } from './fakes/createFakeServices';

const STORAGE_KEY = 'previewPermissions';

interface StoredPermissions {
  notifications: PermissionState;
  steps: StepAccess;
}

/** Keeps the fakes' permissions across a reload, as a phone keeps them across a relaunch. */
export function persistPermissions({ reminderScheduler, stepCounter }: FakeServices): void {
  const storedText = localStorage.getItem(STORAGE_KEY);
  if (storedText !== null) {
    const { notifications, steps }: StoredPermissions = JSON.parse(storedText);
    reminderScheduler.setPermission(notifications);
    stepCounter.setAccess(steps);
  }
  window.addEventListener('pagehide', () => {
    const permissions: StoredPermissions = {
      notifications: reminderScheduler.permission,
      steps: stepCounter.access,
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(permissions));
  });
}
