import type { ActivityType } from '../../src/domain/tracking/activity';
import { unprojectPoint } from '../../src/domain/tracking/coordinate';
import type { LocationFix } from '../../src/domain/tracking/trackPoint';
import { createRandomGenerator, sampleNormal, type RandomGenerator } from '../random';
import { GRID_ORIGIN } from './streetGrid';
import { generateStreetLoop, getLoopPosition, type StreetLoop } from './streetLoop';

export const TYPICAL_SPEED_MPS: Record<ActivityType, number> = { run: 2.75, walk: 1.4 };

const LOOP_LENGTH_M: Record<ActivityType, number> = { run: 4400, walk: 2600 };
const ACCURACY_RANGES_M = { good: { min: 4, max: 7 }, weak: { min: 29, max: 65 } };
/** GPS error drifts: each second keeps most of the previous second's error. */
const ERROR_CORRELATION = 0.92;
const ERROR_STEP_PER_ACCURACY = 0.09;

/** Moves around a generated loop, one second per fix, and adds the error of a phone's GPS. */
export class RouteSimulator {
  /** The true distance covered. */
  distanceM = 0;
  private readonly generateRandom: RandomGenerator;
  private readonly loop: StreetLoop;
  private error = { x: 0, y: 0 };

  constructor(
    private readonly type: ActivityType,
    seed: number,
  ) {
    this.generateRandom = createRandomGenerator(seed);
    this.loop = generateStreetLoop(LOOP_LENGTH_M[type], this.generateRandom);
  }

  generateFix(time: number, signal: keyof typeof ACCURACY_RANGES_M = 'good'): LocationFix {
    const { min, max } = ACCURACY_RANGES_M[signal];
    const accuracyM = min + (max - min) * this.generateRandom();
    const advanceError = (error: number): number =>
      error * ERROR_CORRELATION +
      sampleNormal(this.generateRandom, accuracyM * ERROR_STEP_PER_ACCURACY);
    this.error = { x: advanceError(this.error.x), y: advanceError(this.error.y) };
    this.distanceM += TYPICAL_SPEED_MPS[this.type] * (1 + 0.08 * Math.sin(this.distanceM / 430));

    const { x, y } = getLoopPosition(this.loop, this.distanceM);
    const position = { x: x + this.error.x, y: y + this.error.y };
    return { ...unprojectPoint(position, GRID_ORIGIN), t: time, accuracyM };
  }
}
