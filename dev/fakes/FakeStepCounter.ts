import type { Clock } from '../../src/services/clock';
import type { PermissionState } from '../../src/services/permission';
import type { StepAccess, StepCounter } from '../../src/services/stepCounter';
import { countSampleSteps } from './sampleSteps';

export class FakeStepCounter implements StepCounter {
  access: StepAccess;
  hasReadFailure = false;
  private readonly stepListeners = new Set<(stepCount: number) => void>();

  constructor(
    private readonly clock: Clock,
    permission: PermissionState,
  ) {
    this.access = permission === 'granted' ? 'history' : permission;
  }

  readonly setUpHealthConnect = async (): Promise<void> => this.setAccess('history');

  async getAccess(): Promise<StepAccess> {
    return this.access;
  }

  setAccess(access: StepAccess): void {
    this.access = access;
  }

  async requestPermission(): Promise<void> {
    if (this.access === 'undetermined') this.access = 'history';
  }

  async countSteps(startTime: number, endTime: number): Promise<number | null> {
    if (this.hasReadFailure || this.access !== 'history') return null;
    return countSampleSteps(startTime, Math.min(endTime, this.clock.getTime()));
  }

  subscribeToSteps(listener: (stepCount: number) => void): () => void {
    this.stepListeners.add(listener);
    return () => this.stepListeners.delete(listener);
  }

  emitSteps(stepCount: number): void {
    this.stepListeners.forEach((listener) => listener(stepCount));
  }
}
