import type { UnitSystem } from './units';

const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

interface ImperialHeight {
  feet: number;
  inches: number;
}

/** Rounds to whole inches before splitting, so that `inches` is never 12. */
export function convertToImperialHeight(heightCm: number): ImperialHeight {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertToHeightCm({ feet, inches }: ImperialHeight): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

export function formatHeight(heightCm: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return `${Math.round(heightCm)} cm`;
  const { feet, inches } = convertToImperialHeight(heightCm);
  return `${feet} ft ${inches} in`;
}
