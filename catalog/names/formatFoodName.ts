import { FOOD_NAME_MAX_LENGTH } from '../../src/domain/food/food';

export interface FoodName {
  name: string;
  description: string;
}

export function formatFoodName(longName: string): FoodName {
  const text = longName.replace(/(?<=[A-Z])[A-Z']{2,}/g, (letters) => letters.toLowerCase());
  const name = text.split(/, */).slice(0, 2).join(', ').slice(0, FOOD_NAME_MAX_LENGTH);
  return { name, description: text.slice(name.length).replace(/^[, ]+/, '') };
}
