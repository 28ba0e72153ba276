import type { SqlExecutor } from '../../src/database/sqlConnection';
import type { LocalDate } from '../../src/domain/dates/localDate';
import type { RandomGenerator } from '../random';

export interface SeedContext {
  transaction: SqlExecutor;
  /** Consecutive dates, from the onboarding date to `today`. */
  dates: readonly LocalDate[];
  today: LocalDate;
  /** Epoch milliseconds. No record is later. */
  currentTime: number;
  generateId: () => string;
  generateRandom: RandomGenerator;
}
