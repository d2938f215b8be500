import { defineTable } from './table';

export const presetTable = defineTable({
  name: 'presets',
  columns: ['id', 'name', 'proteinG', 'defaultMeal', 'sortIndex'],
});

export function listPresets(connection) {
  return presetTable.selectRecords(connection, 'ORDER BY sortIndex, id');
}

/** Inserts or replaces `preset`. One without a `sortIndex` goes last. */
export async function savePreset(connection, preset) {
  const { sortIndex } = await connection.getFirstAsync(
    'SELECT COALESCE(MAX(sortIndex) + 1, 0) AS sortIndex FROM presets',
  );
  await presetTable.upsertRecords(connection, [{ sortIndex, ...preset }]);
}

export async function movePreset(connection, id, targetIndex) {
  const presets = await listPresets(connection);
  const orderedPresets = presets.filter((preset) => preset.id !== id);
  orderedPresets.splice(targetIndex, 0, ...presets.filter((preset) => preset.id === id));
  await presetTable.upsertRecords(
    connection,
    orderedPresets.map((preset, sortIndex) => ({ ...preset, sortIndex })),
  );
}

export function deletePreset(connection, id) {
  return presetTable.deleteRecords(connection, 'WHERE id = ?', [id]);
}
