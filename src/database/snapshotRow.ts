import type { FoodSnapshot } from '../domain/diary/foodSnapshot';
import type { NutrientDensity } from '../domain/food/food';
import type { SqlValue } from './sqlConnection';

export const SNAPSHOT_COLUMNS = [
  'foodName',
  'emoji',
  'kcal',
  'proteinG',
  'carbG',
  'fatG',
  'foodId',
  'portionId',
  'portionLabel',
  'portionAmount',
  'quantity',
  'baseUnit',
  'kcalPer100',
  'proteinPer100',
  'carbPer100',
  'fatPer100',
] as const;

interface ServingColumns extends NutrientDensity {
  foodId: string;
  portionId: string;
  portionLabel: string;
  portionAmount: number;
  quantity: number;
}

/** The stored form of a `FoodSnapshot`, in the tables `diaryEntry` and `savedMealItem`. */
export type SnapshotRow = Omit<FoodSnapshot, 'serving'> & (ServingColumns | { foodId: null });

export function encodeSnapshot(
  snapshot: FoodSnapshot,
): Record<(typeof SNAPSHOT_COLUMNS)[number], SqlValue> {
  const { foodName, emoji, kcal, proteinG, carbG, fatG, serving } = snapshot;
  return {
    foodName,
    emoji,
    kcal,
    proteinG,
    carbG,
    fatG,
    foodId: serving?.foodId ?? null,
    portionId: serving?.portion.id ?? null,
    portionLabel: serving?.portion.label ?? null,
    portionAmount: serving?.portion.amount ?? null,
    quantity: serving?.quantity ?? null,
    baseUnit: serving?.baseUnit ?? null,
    kcalPer100: serving?.kcalPer100 ?? null,
    proteinPer100: serving?.proteinPer100 ?? null,
    carbPer100: serving?.carbPer100 ?? null,
    fatPer100: serving?.fatPer100 ?? null,
  };
}

export function decodeSnapshot(row: SnapshotRow): FoodSnapshot {
  const { foodName, emoji, kcal, proteinG, carbG, fatG } = row;
  const serving =
    row.foodId === null
      ? null
      : {
          foodId: row.foodId,
          portion: { id: row.portionId, label: row.portionLabel, amount: row.portionAmount },
          quantity: row.quantity,
          baseUnit: row.baseUnit,
          kcalPer100: row.kcalPer100,
          proteinPer100: row.proteinPer100,
          carbPer100: row.carbPer100,
          fatPer100: row.fatPer100,
        };
  return { foodName, emoji, kcal, proteinG, carbG, fatG, serving };
}
