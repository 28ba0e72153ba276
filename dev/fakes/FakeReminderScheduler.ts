import type { PermissionState } from '../../src/services/permission';

export class FakeReminderScheduler {
  constructor(public permission: PermissionState) {}
}
