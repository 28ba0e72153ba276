import type { SqlDatabase } from '../src/database/sqlDatabase';
import type { FoodSource } from '../src/services/foodSource';

export function createPreviewFoodSource(database: SqlDatabase, hasFailure: boolean): FoodSource {
  return { searchFoods: () => Promise.reject(new Error('No catalog is connected')) };
}
