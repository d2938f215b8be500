import { buildProfile, TODAY } from '../../tests/support/builders';
import { openSeededConnection } from '../../tests/support/testDatabase';
import { getProfile, saveProfile } from './profileRepository';

test('a saved profile replaces the previous one, with its weight unrounded', async () => {
  const connection = await openSeededConnection();
  const profile = buildProfile({ weightKg: 105.6888, unit: 'lb', goalIsCustom: true });

  await saveProfile(connection, profile, TODAY);

  expect(await getProfile(connection)).toEqual(profile);
});
