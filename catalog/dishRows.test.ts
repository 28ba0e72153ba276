import { createDishRow } from './dishRows';
import type { Dish } from './sources/curatedTables';
import { readUsdaFoods } from './sources/usdaFoods';

const foods = readUsdaFoods();
const SUGAR = '19335';
const WATER = '14411';
const WHOLE_MILK = '01077';

const syrup: Dish = {
  slug: 'syrup',
  name: 'Syrup',
  description: 'sugar and water',
  aliases: '',
  emoji: '🍯',
  tier: 5,
  baseUnit: 'g',
  portions: [
    ['jar', 1],
    ['spoon', 0.1],
  ],
  ingredients: [
    [SUGAR, 100],
    [WATER, 100],
  ],
  cookedGrams: '',
};

describe('createDishRow', () => {
  test('divides the energy of the ingredients by their total weight', () => {
    expect(createDishRow(syrup, foods).kcalPer100).toBe(387 / 2);
  });

  test('scales each portion from the whole recipe', () => {
    expect(createDishRow(syrup, foods).portions).toBe('jar:200|spoon:20');
  });

  test('cookedGrams concentrates the nutrients', () => {
    expect(createDishRow({ ...syrup, cookedGrams: 150 }, foods).kcalPer100).toBe(258);
  });

  test('a drink sums the volumes of its liquids', () => {
    const drink: Dish = {
      ...syrup,
      baseUnit: 'ml',
      ingredients: [[WHOLE_MILK, 244]],
      portions: [['cup', 1]],
    };
    expect(createDishRow(drink, foods).portions).toBe('cup:237');
  });

  test('the density of a drink is its weight divided by its volume', () => {
    const drink: Dish = { ...syrup, baseUnit: 'ml', ingredients: [[WHOLE_MILK, 244]] };

    expect(createDishRow(drink, foods).gramsPerMl).toBe(1.031);
  });

  test('rejects an unknown ingredient', () => {
    expect(() => createDishRow({ ...syrup, ingredients: [['99999', 1]] }, foods)).toThrow(
      'ndbNumber 99999',
    );
  });
});
