import type { Food } from '../domain/food/food';

export interface FoodSource {
  searchFoods: (query: string) => Promise<Food[]>;
}
