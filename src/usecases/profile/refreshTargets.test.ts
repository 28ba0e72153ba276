import { createStorageServices, seedProfile } from '../../../test/createStorageServices';
import { selectTargets } from '../../database/targetsRepository';
import { refreshTargets } from './refreshTargets';
import { updateProfile } from './updateProfile';

test('refreshTargets applies the higher age in a new year', async () => {
  const services = await seedProfile(createStorageServices());
  services.clock.setTime('2028-01-01T09:00');

  await refreshTargets(services);

  expect(await selectTargets(services.database, '2028-01-01')).toMatchObject({ kcal: 1639 });
});

test('refreshTargets reports no change within the same year', async () => {
  expect(await refreshTargets(await seedProfile(createStorageServices()))).toBe(false);
});

test('refreshTargets leaves manual targets unchanged', async () => {
  const services = await seedProfile(createStorageServices());
  await updateProfile(services, { targetsManual: true });
  services.clock.setTime('2028-01-01T09:00');

  await refreshTargets(services);

  expect(await selectTargets(services.database, '2028-01-01')).toMatchObject({ kcal: 1647 });
});
