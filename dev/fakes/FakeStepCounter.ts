import type { Clock } from '../../src/services/clock';
import type { PermissionState } from '../../src/services/permission';

export class FakeStepCounter {
  constructor(
    readonly clock: Clock,
    public permission: PermissionState,
  ) {}
}
