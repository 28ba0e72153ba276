import { BOILED_EGG, EGG_PORTION } from '../../../test/sampleFoods';
import { calculateNutrients } from '../food/serving';
import { createFoodSnapshot, foodSnapshotSchema } from './foodSnapshot';

const snapshot = createFoodSnapshot(BOILED_EGG, { portion: EGG_PORTION, quantity: 2 });

test('createFoodSnapshot holds the name and nutrients of the serving', () => {
  expect(snapshot).toMatchObject({ foodName: 'Boiled egg', kcal: 155, proteinG: 12.6 });
});

test('a snapshot can be recalculated without its food', () => {
  const serving = snapshot.serving!;

  expect(calculateNutrients(serving, { ...serving, quantity: 3 }).kcal).toBe(232.5);
});

test('createFoodSnapshot copies only the fields of foodSnapshotSchema', () => {
  expect(foodSnapshotSchema.parse(snapshot)).toEqual(snapshot);
});
