import type { Food, NutrientDensity } from './food';
import type { PortionDraft } from './portionForm';

/** The validated contents of the food form. */
export interface FoodDraft extends NutrientDensity, Pick<Food, 'name' | 'description' | 'emoji'> {
  /** `portionId` is null for a new portion. */
  portions: (PortionDraft & { portionId: string | null })[];
}

/**
 * Builds the own food that `draft` describes. An edited own food keeps its id. An edited catalog
 * food becomes a copy with a new id, whose `remoteId` identifies the original that it replaces.
 */
export function createOwnFood(
  draft: FoodDraft,
  originalFood: Food | undefined,
  generateId: () => string,
): Food {
  return {
    ...draft,
    id: originalFood?.source === 'user' ? originalFood.id : generateId(),
    source: 'user',
    remoteId: originalFood?.remoteId ?? null,
    lastUsedAt: originalFood?.lastUsedAt ?? null,
    portions: draft.portions.map(({ portionId, label, amount }) => ({
      id: portionId ?? generateId(),
      label,
      amount,
      isCustom: true,
    })),
  };
}
