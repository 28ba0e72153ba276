import { SAVED_BRUNCH } from '../../../test/sampleEntries';
import { createMealNameFormSchema, savedMealSchema } from './savedMeal';

const nameFormSchema = createMealNameFormSchema([{ name: 'Crème brunch' }]);

test('savedMealSchema rejects a meal without items', () => {
  expect(savedMealSchema.safeParse({ ...SAVED_BRUNCH, items: [] }).success).toBe(false);
});

test('the name form trims the name', () => {
  expect(nameFormSchema.parse({ name: '  Office lunch ' })).toEqual({ name: 'Office lunch' });
});

test.each([
  ['a blank name', '   ', 'Give this meal a name'],
  ['61 characters', 'a'.repeat(61), 'Keep the name to 60 characters or fewer'],
  ['an existing name in another case', 'CRÈME BRUNCH ', 'You already have a meal with this name'],
])('the name form rejects %s', (_, name, expectedMessage) => {
  expect(nameFormSchema.safeParse({ name }).error?.issues[0]?.message).toBe(expectedMessage);
});
