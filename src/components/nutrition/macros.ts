import type { Nutrients } from '../../domain/nutrition/nutrients';
import type { ColorName } from '../../theme/colors';

export interface Macro {
  key: Exclude<keyof Nutrients, 'kcal'>;
  label: string;
  color: ColorName;
}

export const MACROS: readonly Macro[] = [
  { key: 'proteinG', label: 'Protein', color: 'protein' },
  { key: 'carbG', label: 'Carbs', color: 'carbs' },
  { key: 'fatG', label: 'Fat', color: 'fat' },
];
