import type { PermissionState } from '../../src/services/permission';
import type { HostServices } from './createFakeServices';

export class FakeLocationTracker {
  constructor(
    readonly host: HostServices,
    public permission: PermissionState,
  ) {}
}
