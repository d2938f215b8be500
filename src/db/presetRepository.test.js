import { buildEntry, buildPreset } from '../../tests/support/builders';
import { openSeededConnection } from '../../tests/support/testDatabase';
import { listAllEntries } from './entryRepository';
import { deletePreset, listPresets, movePreset, savePreset } from './presetRepository';

const presets = ['shake', 'yogurt', 'bar'].map((id, sortIndex) => buildPreset({ id, sortIndex }));
const EDITED_SHAKE = { ...presets[0], name: 'Large shake', proteinG: 45 };

async function listPresetIds(connection) {
  return (await listPresets(connection)).map(({ id }) => id);
}

test('a new preset goes last, also after deletions', async () => {
  const connection = await openSeededConnection({ presets });
  await deletePreset(connection, 'shake');
  await deletePreset(connection, 'yogurt');

  await savePreset(connection, {
    id: 'almonds',
    name: 'Almonds',
    proteinG: 6,
    defaultMeal: 'snack',
  });

  expect(await listPresetIds(connection)).toEqual(['bar', 'almonds']);
});

test('an edited preset keeps its index', async () => {
  const connection = await openSeededConnection({ presets });

  await savePreset(connection, EDITED_SHAKE);

  expect(await listPresets(connection)).toEqual([EDITED_SHAKE, presets[1], presets[2]]);
});

test.each([
  ['shake', 1, ['yogurt', 'shake', 'bar']],
  ['shake', 2, ['yogurt', 'bar', 'shake']],
  ['bar', 0, ['bar', 'shake', 'yogurt']],
])('moving %s to index %d gives %j', async (id, targetIndex, expected) => {
  const connection = await openSeededConnection({ presets });

  await movePreset(connection, id, targetIndex);

  expect(await listPresetIds(connection)).toEqual(expected);
});

test.each([
  ['editing', (connection) => savePreset(connection, EDITED_SHAKE)],
  ['deleting', (connection) => deletePreset(connection, 'shake')],
])('%s a preset changes no entry', async (_, changePreset) => {
  const entries = [buildEntry({ name: 'Shake', proteinG: 30, presetId: 'shake' })];
  const connection = await openSeededConnection({ presets, entries });

  await changePreset(connection);

  expect(await listAllEntries(connection)).toEqual(entries);
});
