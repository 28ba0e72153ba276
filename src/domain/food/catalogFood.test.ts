import { YOGHURT_RECORD } from '../../../test/sampleCatalogFood';
import { createCatalogFood } from './catalogFood';

test('createCatalogFood parses the portions in order', () => {
  const food = createCatalogFood({ ...YOGHURT_RECORD, portions: 'cup, whipped:120|spoon:15.3' });

  expect(food.portions).toMatchObject([
    { label: 'cup, whipped', amount: 120, isCustom: false },
    { label: 'spoon', amount: 15.3, isCustom: false },
  ]);
});

test('createCatalogFood reads an empty portions column as no portions', () => {
  expect(createCatalogFood({ ...YOGHURT_RECORD, portions: '' }).portions).toEqual([]);
});

test('a portion keeps its id when the catalog reorders or resizes it', () => {
  const [, bowl] = createCatalogFood(YOGHURT_RECORD).portions;
  const [updatedBowl] = createCatalogFood({ ...YOGHURT_RECORD, portions: 'bowl:250' }).portions;

  expect(updatedBowl.id).toBe(bowl.id);
});
