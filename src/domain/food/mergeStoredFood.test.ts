import { CATALOG_YOGHURT, YOGHURT_RECORD } from '../../../test/sampleCatalogFood';
import { BOILED_EGG } from '../../../test/sampleFoods';
import { createCatalogFood } from './catalogFood';
import { mergeStoredFood } from './mergeStoredFood';

const customPortion = { id: 'my-bowl', label: 'my bowl', amount: 320, isCustom: true };
const storedYoghurt = {
  ...CATALOG_YOGHURT,
  portions: [...CATALOG_YOGHURT.portions, customPortion],
};

test('mergeStoredFood returns a food that is not stored unchanged', () => {
  expect(mergeStoredFood(CATALOG_YOGHURT, null)).toBe(CATALOG_YOGHURT);
});

test('mergeStoredFood prefers the stored row of an own food', () => {
  const storedEgg = { ...BOILED_EGG, kcalPer100: 140 };

  expect(mergeStoredFood(BOILED_EGG, storedEgg)).toBe(storedEgg);
});

test('mergeStoredFood combines updated catalog values with the stored custom portions', () => {
  const updatedFood = createCatalogFood({ ...YOGHURT_RECORD, kcalPer100: 65, portions: 'pot:150' });

  expect(mergeStoredFood(updatedFood, storedYoghurt)).toMatchObject({
    kcalPer100: 65,
    portions: [{ label: 'pot', amount: 150 }, customPortion],
  });
});

test('mergeStoredFood drops a custom portion that is no longer stored', () => {
  expect(mergeStoredFood(storedYoghurt, CATALOG_YOGHURT)).toEqual(CATALOG_YOGHURT);
});
