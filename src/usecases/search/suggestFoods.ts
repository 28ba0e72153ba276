import {
  selectCorrectedFoods,
  selectFoodsById,
  selectLastServings,
  selectRecentFoods,
  selectUsualServings,
} from '../../database/foodHistoryRepository';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Meal } from '../../domain/diary/meal';
import type { Food } from '../../domain/food/food';
import { mergeStoredFood } from '../../domain/food/mergeStoredFood';
import {
  createSuggestion,
  omitRepeatedFoods,
  type FoodResult,
} from '../../domain/search/foodResult';
import type { LoggedServing } from '../../domain/search/loggedServing';
import type { SearchOutcome } from '../../domain/search/searchOutcome';
import { listStarterFoodIds } from '../../domain/search/starterFoods';
import { readFoodSource, type SearchServices, type SourceStatus } from './readFoodSource';

const USUAL_FOOD_COUNT = 8;
const SUGGESTED_RECENT_COUNT = 15;
const RECENT_FOOD_COUNT = 100;

/** Gives each catalog food its current values, or replaces it with the user's corrected copy. */
async function refreshFoods(
  { database, foodSource }: SearchServices,
  foods: readonly Food[],
): Promise<Food[]> {
  const catalogIds = foods.flatMap((food) => food.remoteId ?? []);
  const catalogFoods = await foodSource.listCatalogFoods(catalogIds);
  const correctedFoods = await selectCorrectedFoods(database, catalogIds);
  return foods.map((food) => {
    if (food.source === 'user') return food;
    const correctedFood = correctedFoods.find(({ remoteId }) => remoteId === food.remoteId);
    const catalogFood = catalogFoods.find(({ id }) => id === food.id);
    return correctedFood ?? mergeStoredFood(catalogFood ?? food, food);
  });
}

/** Offers each of `foods` at its amount in `preferredServings`, or else at its last amount. */
async function createSuggestions(
  services: SearchServices,
  foods: readonly Food[],
  preferredServings: readonly LoggedServing[] = [],
): Promise<FoodResult[]> {
  const currentFoods = await refreshFoods(services, foods);
  const servings = await selectLastServings(
    services.database,
    currentFoods.map(({ id }) => id),
  );
  for (const serving of preferredServings) servings.set(serving.foodId, serving);
  return currentFoods.map((food) => createSuggestion(food, servings.get(food.id)));
}

async function listUsualResults(
  services: SearchServices,
  meal: Meal,
  today: LocalDate,
): Promise<FoodResult[]> {
  const servings = await selectUsualServings(services.database, meal, today, USUAL_FOOD_COUNT);
  const foodIds = servings.map((serving) => serving.foodId);
  const foodsById = await selectFoodsById(services.database, foodIds);
  const foods = foodIds.flatMap((foodId) => foodsById.get(foodId) ?? []);
  return createSuggestions(services, foods, servings);
}

async function listRecentResults(services: SearchServices, limit: number): Promise<FoodResult[]> {
  return createSuggestions(services, await selectRecentFoods(services.database, limit));
}

async function listStarterResults(services: SearchServices, meal: Meal): Promise<FoodResult[]> {
  const foods = await services.foodSource.listCatalogFoods(listStarterFoodIds(meal));
  return createSuggestions(services, foods);
}

/** Suggests foods for an empty query: the usual ones at `meal`, recent ones, then popular ones. */
export function suggestFoods(
  services: SearchServices,
  meal: Meal,
  today: LocalDate,
): Promise<SearchOutcome & SourceStatus> {
  return readFoodSource(services, async (availableServices) => {
    const usualResults = await listUsualResults(availableServices, meal, today);
    const recentResults = await listRecentResults(availableServices, SUGGESTED_RECENT_COUNT);
    const needsStarters = usualResults.length < USUAL_FOOD_COUNT;
    const starterResults = needsStarters ? await listStarterResults(availableServices, meal) : [];
    const sections = omitRepeatedFoods([
      { kind: 'usual', results: usualResults },
      { kind: 'recent', results: recentResults },
      { kind: 'popular', results: starterResults },
    ]);
    return { sections };
  });
}

export function listRecentFoods(services: SearchServices): Promise<SearchOutcome & SourceStatus> {
  return readFoodSource(services, async (availableServices) => {
    const results = await listRecentResults(availableServices, RECENT_FOOD_COUNT);
    return { sections: omitRepeatedFoods([{ kind: 'recent', results }]) };
  });
}
