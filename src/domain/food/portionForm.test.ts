import { GRAMS_PER_OUNCE } from '../units/units';
import { createPortionFormSchema } from './portionForm';
import { UNIT_PORTIONS } from './serving';

const ounceSchema = createPortionFormSchema(UNIT_PORTIONS.imperial.g);

test('the portion form converts an amount in ounces to grams', () => {
  expect(ounceSchema.parse({ label: 'my bowl', amount: '8' }).amount).toBe(8 * GRAMS_PER_OUNCE);
});

test.each([
  ['  ', 'Name this portion'],
  ['x'.repeat(41), 'Use up to 40 characters'],
])('the portion form refuses the label %j', (label, message) => {
  expect(ounceSchema.safeParse({ label, amount: '8' }).error?.issues).toMatchObject([{ message }]);
});
