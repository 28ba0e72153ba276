import { selectActiveActivity } from '../../src/database/activityRepository';
import type { Activity } from '../../src/domain/tracking/activity';
import type { PermissionState } from '../../src/services/permission';
import type { Services } from '../../src/services/services';
import type { StepAccess, StepCounter } from '../../src/services/stepCounter';
import { countPlaybackSteps, countSampleSteps } from './sampleSteps';

/** Counts the sample user's daily steps, plus the steps of GPS playback. */
export class FakeStepCounter implements StepCounter {
  access: StepAccess;
  hasReadFailure = false;
  private readonly stepListeners = new Set<(stepCount: number) => void>();
  /** Keyed by id. An activity stays here after it is saved or discarded. */
  private readonly playedActivities = new Map<string, Activity>();

  constructor(
    private readonly host: Pick<Services, 'database' | 'clock'>,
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
    const activeActivity = await selectActiveActivity(this.host.database);
    if (activeActivity !== null) this.playedActivities.set(activeActivity.id, activeActivity);

    const elapsedEndTime = Math.min(endTime, this.host.clock.getTime());
    return [...this.playedActivities.values()].reduce(
      (stepCount, activity) => stepCount + countPlaybackSteps(activity, startTime, elapsedEndTime),
      countSampleSteps(startTime, elapsedEndTime),
    );
  }

  subscribeToSteps(listener: (stepCount: number) => void): () => void {
    this.stepListeners.add(listener);
    return () => this.stepListeners.delete(listener);
  }

  emitSteps(stepCount: number): void {
    this.stepListeners.forEach((listener) => listener(stepCount));
  }
}
