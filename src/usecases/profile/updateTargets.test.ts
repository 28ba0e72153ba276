import { createStorageServices, seedProfile, TEST_DATE } from '../../../test/createStorageServices';
import { selectTargets } from '../../database/targetsRepository';
import { updateProfile } from './updateProfile';
import { updateTargets } from './updateTargets';

const AUTOMATIC_TARGETS = { kcal: 1647, proteinG: 112, carbG: 176, fatG: 55 };
const MANUAL_TARGETS = { kcal: 1800, proteinG: 120, carbG: 195, fatG: 60 };

test('manual targets do not follow a profile change', async () => {
  const services = await seedProfile(createStorageServices());
  await updateTargets(services, MANUAL_TARGETS);

  await updateProfile(services, { activityLevel: 'very' });

  expect(await selectTargets(services.database, TEST_DATE)).toEqual(MANUAL_TARGETS);
});

test('an earlier day keeps its targets', async () => {
  const services = await seedProfile(createStorageServices());
  services.clock.setTime('2027-01-10T08:00');

  await updateTargets(services, MANUAL_TARGETS);

  expect(await selectTargets(services.database, TEST_DATE)).toEqual(AUTOMATIC_TARGETS);
});

test('null returns to automatic targets', async () => {
  const services = await seedProfile(createStorageServices());
  await updateTargets(services, MANUAL_TARGETS);

  await updateTargets(services, null);

  expect(await selectTargets(services.database, TEST_DATE)).toEqual(AUTOMATIC_TARGETS);
});

test('a target under 1200 kcal is rejected', async () => {
  const services = await seedProfile(createStorageServices());

  await expect(updateTargets(services, { ...MANUAL_TARGETS, kcal: 1199 })).rejects.toThrow('1200');
});
