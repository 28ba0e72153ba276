import type { Clock } from '../../src/services/clock';

/** Reads `offsetMs + getBaseTime()`. With the default `getBaseTime`, time changes only when set. */
export class FakeClock implements Clock {
  constructor(
    private offsetMs: number,
    private readonly getBaseTime: () => number = () => 0,
  ) {}

  getTime(): number {
    return this.offsetMs + this.getBaseTime();
  }

  /** `isoTime` without an offset is local time. */
  setTime(isoTime: string): void {
    this.offsetMs = Date.parse(isoTime) - this.getBaseTime();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
