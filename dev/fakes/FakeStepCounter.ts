import type { StepSource } from '../../src/domain/steps/dailySteps';
import type { Clock } from '../../src/services/clock';
import type { PermissionState } from '../../src/services/permission';
import type { StepAccess, StepCounter } from '../../src/services/stepCounter';
import { countSampleSteps } from './sampleSteps';

export class FakeStepCounter implements StepCounter {
  source: StepSource | 'unavailable' = 'history';
  hasReadFailure = false;
  private readonly stepListeners = new Set<(stepCount: number) => void>();

  constructor(
    private readonly clock: Clock,
    public permission: PermissionState,
  ) {}

  async getAccess(): Promise<StepAccess> {
    if (this.source === 'unavailable') return 'unavailable';
    return this.permission === 'granted' ? this.source : this.permission;
  }

  setAccess(access: StepAccess): void {
    const isPermissionMissing = access === 'undetermined' || access === 'denied';
    this.permission = isPermissionMissing ? access : 'granted';
    this.source = isPermissionMissing ? 'history' : access;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.permission = 'granted';
  }

  async countSteps(startTime: number, endTime: number): Promise<number | null> {
    if (this.hasReadFailure || (await this.getAccess()) !== 'history') return null;
    return countSampleSteps(startTime, Math.min(endTime, this.clock.getTime()));
  }

  subscribeToSteps(listener: (stepCount: number) => void): () => void {
    this.stepListeners.add(listener);
    return () => this.stepListeners.delete(listener);
  }

  async setUpHealthConnect(): Promise<void> {
    this.setAccess('history');
  }

  emitSteps(stepCount: number): void {
    this.stepListeners.forEach((listener) => listener(stepCount));
  }
}
