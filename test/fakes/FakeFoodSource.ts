import type { SqlDatabase } from '../../src/database/sqlDatabase';
import type { FoodSource } from '../../src/services/foodSource';

export function createTestFoodSource(database: SqlDatabase): FoodSource {
  return { searchFoods: async () => [] };
}
