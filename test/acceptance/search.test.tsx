import { screen } from '@testing-library/react-native';
import { upsertFood } from '../../src/database/foodRepository';
import { captureConsole } from '../captureConsole';
import { createFailingFoodSource } from '../fakes/FakeFoodSource';
import { BOILED_EGG } from '../sampleFoods';
import {
  createSearchServices,
  listResultLabels,
  renderFoodSearch,
  typeQuery,
} from '../searchSteps';

test('acceptance check 6: a failing food source shows only own foods, under a banner', async () => {
  captureConsole('warn');
  const services = await createSearchServices();
  await upsertFood(services.database, { ...BOILED_EGG, name: 'Homemade yoghurt', portions: [] });
  await renderFoodSearch({ ...services, foodSource: createFailingFoodSource() });

  await typeQuery('yog');

  expect(screen.getByText('Online search unavailable')).toBeOnTheScreen();
  expect(listResultLabels()).toEqual(['Homemade yoghurt, 100 g · 155 kcal · 13 g protein']);
});
