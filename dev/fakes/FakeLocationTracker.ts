import { selectRecording } from '../../src/database/recordingRepository';
import type { LocationFix } from '../../src/domain/tracking/trackPoint';
import type { LocationAccess, LocationTracker } from '../../src/services/locationTracker';
import { recordLocationFixes } from '../../src/usecases/tracking/recordLocationFixes';
import { RouteSimulator } from '../tracking/RouteSimulator';
import type { HostServices } from './createFakeServices';

const FIX_INTERVAL_MS = 1000;
const ROUTE_SEED = 14;

export const SIMULATED_SIGNALS = ['good', 'weak', 'none'] as const;

/** Plays a generated route while updates are on, and feeds it to the real recording code. */
export class FakeLocationTracker implements LocationTracker {
  processStartedAt: number;
  isUpdating = false;
  /** What the user chooses in the system prompt. */
  promptAnswer: LocationAccess = 'granted';
  signal: (typeof SIMULATED_SIGNALS)[number] = 'good';
  /** Simulated seconds per real second. Above 1, playback also advances the clock. */
  playbackSpeed = 1;
  /** When false, fixes come only from `emitFixes` and `fastForward`. */
  isPlaybackAutomatic = true;
  private simulator: RouteSimulator | null = null;
  private intervalId: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly host: Pick<HostServices, 'database' | 'clock' | 'generateId'>,
    public permission: LocationAccess,
  ) {
    this.processStartedAt = host.clock.getTime();
  }

  async getAccess(): Promise<LocationAccess> {
    return this.permission;
  }

  async requestAccess(): Promise<LocationAccess> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  /** Simulates a user who turns location services on. */
  async openServicesSettings(): Promise<void> {
    this.permission = 'granted';
  }

  async startUpdates(): Promise<void> {
    if (this.isUpdating) return;
    this.isUpdating = true;
    const recording = await selectRecording(this.host.database);
    if (recording === null) return;
    this.simulator = new RouteSimulator(recording.type, ROUTE_SEED);
    this.simulator.distanceM = recording.distanceM;
    if (this.isPlaybackAutomatic) {
      this.intervalId = setInterval(() => void this.playSecond(), FIX_INTERVAL_MS);
    }
  }

  async stopUpdates(): Promise<void> {
    this.isUpdating = false;
    clearInterval(this.intervalId);
  }

  /** Simulates a kill of the app, and a new process `downtimeMs` later. */
  restartProcess(downtimeMs: number): void {
    this.host.clock.advanceTime(downtimeMs);
    this.processStartedAt = this.host.clock.getTime();
  }

  /** Delivers `fixes` as the location task does, and so only while updates are on. */
  async emitFixes(fixes: readonly LocationFix[]): Promise<void> {
    if (this.isUpdating) await recordLocationFixes({ ...this.host, locationTracker: this }, fixes);
  }

  /** Advances the clock by `durationSec`, and delivers that part of the generated route. */
  fastForward(durationSec: number): Promise<void> {
    this.host.clock.advanceTime(durationSec * FIX_INTERVAL_MS);
    return this.emitGeneratedFixes(durationSec);
  }

  private playSecond(): Promise<void> {
    this.host.clock.advanceTime((this.playbackSpeed - 1) * FIX_INTERVAL_MS);
    return this.emitGeneratedFixes(this.playbackSpeed);
  }

  /** The last fix has the clock's time. */
  private async emitGeneratedFixes(fixCount: number): Promise<void> {
    const { simulator, signal } = this;
    if (simulator === null || signal === 'none' || this.permission !== 'granted') return;
    const startTime = this.host.clock.getTime() - (fixCount - 1) * FIX_INTERVAL_MS;
    await this.emitFixes(
      Array.from({ length: fixCount }, (_, index) =>
        simulator.generateFix(startTime + index * FIX_INTERVAL_MS, signal),
      ),
    );
  }
}
