import { createStorageServices, seedProfile, TEST_DATE } from '../../../test/createStorageServices';
import { selectProfile } from '../../database/profileRepository';
import { selectTargets } from '../../database/targetsRepository';
import { updateProfile } from './updateProfile';

const LATER_DATE = '2027-02-01';

async function createServicesOnLaterDate() {
  const services = await seedProfile(createStorageServices());
  services.clock.setTime(`${LATER_DATE}T12:00`);
  return services;
}

test('automatic targets follow a profile change', async () => {
  const services = await createServicesOnLaterDate();
  await updateProfile(services, { activityLevel: 'very' });
  expect(await selectTargets(services.database, LATER_DATE)).toMatchObject({ kcal: 2132 });
});

test('a past day keeps its targets after a profile change', async () => {
  const services = await createServicesOnLaterDate();
  await updateProfile(services, { activityLevel: 'very' });
  expect(await selectTargets(services.database, '2027-01-31')).toMatchObject({ kcal: 1647 });
});

test('manual targets ignore a profile change', async () => {
  const services = await createServicesOnLaterDate();
  await updateProfile(services, { targetsManual: true, activityLevel: 'very' });
  expect(await selectTargets(services.database, LATER_DATE)).toMatchObject({ kcal: 1647 });
});

test('a different goal weight starts a new goal', async () => {
  const services = await createServicesOnLaterDate();
  await updateProfile(services, { goalWeightKg: 75 });
  expect(await selectProfile(services.database)).toMatchObject({
    goalDirection: 'gain',
    goalSetDate: LATER_DATE,
  });
});

test('an unchanged goal weight keeps goalSetDate', async () => {
  const services = await createServicesOnLaterDate();
  await updateProfile(services, { goalWeightKg: 62 });
  expect(await selectProfile(services.database)).toMatchObject({ goalSetDate: TEST_DATE });
});
