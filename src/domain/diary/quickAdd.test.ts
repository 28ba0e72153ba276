import { TEST_LOCALE } from '../../../test/testLocale';
import { createNumberFormatter } from '../locale/numberFormatter';
import {
  createQuickAddFormSchema,
  createQuickAddFormValues,
  createQuickAddSnapshot,
  parsePreviewNutrients,
} from './quickAdd';

const EMPTY_FIELDS = { kcal: '', proteinG: '', carbG: '', fatG: '' };

function parseKcal(kcal: string) {
  return createQuickAddFormSchema().safeParse({ name: ' ', nutrients: { ...EMPTY_FIELDS, kcal } });
}

test('the quick-add form needs only kcal', () => {
  expect(parseKcal('350').data).toMatchObject({
    foodName: 'Quick add',
    kcal: 350,
    proteinG: 0,
    serving: null,
  });
});

test.each(['', '0', '10001', '3e2'])('the quick-add form refuses %j kcal', (kcal) => {
  expect(parseKcal(kcal).error?.issues).toMatchObject([
    { path: ['nutrients', 'kcal'], message: 'Enter between 1 and 10000 kcal' },
  ]);
});

test('an unchanged quick-add form yields the stored snapshot', () => {
  const snapshot = createQuickAddSnapshot({ kcal: 350.125, proteinG: 20, carbG: 0, fatG: 1.5 });
  const values = createQuickAddFormValues(snapshot, createNumberFormatter(TEST_LOCALE));

  expect(createQuickAddFormSchema(snapshot).parse(values)).toEqual(snapshot);
});

test('parsePreviewNutrients reads empty and invalid fields as 0', () => {
  expect(parsePreviewNutrients({ ...EMPTY_FIELDS, kcal: '350', fatG: 'lots' })).toEqual({
    kcal: 350,
    proteinG: 0,
    carbG: 0,
    fatG: 0,
  });
});
