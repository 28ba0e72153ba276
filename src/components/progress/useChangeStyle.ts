import type { GoalDirection } from '../../domain/profile/profile';
import { convertFromMetric } from '../../domain/units/units';
import { getProgressDirection } from '../../domain/weight/goalProgress';
import { classifyChange, type ChangeEffect } from '../../domain/weight/weightChange';
import { useDisplayUnits, useProfile } from '../../hooks/profile';
import { TONES, type ColorName, type Tone } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

const EFFECT_TONES: Record<ChangeEffect, Tone> = {
  towardsGoal: 'success',
  awayFromGoal: 'warning',
  neutral: 'neutral',
};

interface ChangeStyle {
  tone: Tone;
  color: ColorName;
  icon: IconName;
}

function selectChangeIcon(change: number): IconName {
  if (change === 0) return 'arrow-forward';
  return change < 0 ? 'trending-down' : 'trending-up';
}

/** Returns the function that styles a weight change by whether it follows the goal's direction. */
export function useChangeStyle(): (changeKg: number, direction?: GoalDirection) => ChangeStyle {
  const progressDirection = getProgressDirection(useProfile());
  const unit = useDisplayUnits().weight;
  return (changeKg, direction) => {
    const displayedChange = convertFromMetric(changeKg, unit);
    const tone = EFFECT_TONES[classifyChange(displayedChange, direction ?? progressDirection)];
    return { tone, color: TONES[tone].foreground, icon: selectChangeIcon(displayedChange) };
  };
}
