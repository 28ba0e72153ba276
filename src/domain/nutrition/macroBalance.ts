import type { NumberFormatter } from '../locale/numberFormatter';
import { calculateRemainingGrams, type DaySummary } from './daySummary';
import type { Nutrients } from './nutrients';

interface MacroBalance {
  /** `38 g left`, `5 g over` or `Goal met`. */
  statusText: string;
  isGoalReached: boolean;
}

/** The protein target is a minimum. The other two are allowances. */
export function describeMacroBalance(
  summary: DaySummary,
  macroKey: Exclude<keyof Nutrients, 'kcal'>,
  { formatNumber }: NumberFormatter,
): MacroBalance {
  const remainingG = calculateRemainingGrams(summary, macroKey);
  const isGoalReached = macroKey === 'proteinG' && remainingG <= 0;
  const balanceText = `${formatNumber(Math.abs(remainingG))} g ${remainingG < 0 ? 'over' : 'left'}`;
  return { statusText: isGoalReached ? 'Goal met' : balanceText, isGoalReached };
}
