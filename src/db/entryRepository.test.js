import { buildEntry, buildFood, TODAY, YESTERDAY } from '../../tests/support/builders';
import { openSeededConnection } from '../../tests/support/testDatabase';
import {
  addEntries,
  deleteEntries,
  listAllEntries,
  listDayEntries,
  saveEntries,
} from './entryRepository';
import { listFoods } from './foodRepository';

const BREAKFAST = buildEntry({ date: TODAY, time: '08:00' });
const LUNCH = buildEntry({ date: TODAY, time: '12:30' });
const PREVIOUS_DINNER = buildEntry({ date: YESTERDAY, time: '19:00' });
const entries = [BREAKFAST, PREVIOUS_DINNER, LUNCH];

test('a day lists its own entries, latest first', async () => {
  const connection = await openSeededConnection({ entries });

  expect(await listDayEntries(connection, TODAY)).toEqual([LUNCH, BREAKFAST]);
});

test('the whole log is listed oldest first', async () => {
  const connection = await openSeededConnection({ entries });

  expect(await listAllEntries(connection)).toEqual([PREVIOUS_DINNER, BREAKFAST, LUNCH]);
});

test('saving an edited entry replaces it', async () => {
  const connection = await openSeededConnection({ entries: [LUNCH] });

  await saveEntries(connection, [{ ...LUNCH, proteinG: 40 }]);

  expect(await listAllEntries(connection)).toEqual([{ ...LUNCH, proteinG: 40 }]);
});

test('deleting entries leaves the others', async () => {
  const connection = await openSeededConnection({ entries });

  await deleteEntries(connection, [BREAKFAST, PREVIOUS_DINNER]);

  expect(await listAllEntries(connection)).toEqual([LUNCH]);
});

test('adding an entry marks only its food as used', async () => {
  const lastUsedAt = '2027-01-01T08:00:00.000Z';
  const foods = [buildFood({ id: 'quark', lastUsedAt }), buildFood({ id: 'tuna', lastUsedAt })];
  const connection = await openSeededConnection({ foods });

  await addEntries(connection, [
    buildEntry({ foodId: 'tuna', createdAt: '2027-01-21T11:30:00.000Z' }),
  ]);

  expect(await listFoods(connection)).toMatchObject([
    { id: 'tuna', lastUsedAt: '2027-01-21T11:30:00.000Z' },
    { id: 'quark', lastUsedAt: '2027-01-01T08:00:00.000Z' },
  ]);
});
