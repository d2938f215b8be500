import BACKUP from '../../tests/fixtures/backupVersion1.json';
import { assertBackupSize, parseBackup } from './backup';

const { format, version, ...USER_DATA } = BACKUP;
const BACKUP_TEXT = JSON.stringify(BACKUP, null, 2);

/** Returns the backup's text with `value` at the dotted `path`; undefined removes the key. */
function editBackup(path, value) {
  const backup = JSON.parse(BACKUP_TEXT);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], backup);
  parent[keys.at(-1)] = value;
  return JSON.stringify(backup);
}

function matchBackupError(reason, path = null) {
  return expect.objectContaining({ name: 'BackupError', reason, path });
}

test.each([
  ['a byte order mark', `\ufeff${BACKUP_TEXT}`],
  ['CRLF line endings', `${BACKUP_TEXT}\n`.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
  ['no indentation', JSON.stringify(BACKUP)],
])('a backup saved with %s holds the same data', (_, text) => {
  expect(parseBackup(text)).toEqual(USER_DATA);
});

test.each([
  ['preferences.premium', true],
  ['preferences.premiumSource', 'lifetime'],
  ['scanCounters', [{ date: '2027-01-21', count: 0 }]],
])('an added %s is dropped', (path, value) => {
  expect(parseBackup(editBackup(path, value))).toEqual(USER_DATA);
});

test('a file of 25 MB is accepted', () => {
  expect(() => assertBackupSize(25_000_000)).not.toThrow();
});

test('a file over 25 MB is rejected as tooLarge', () => {
  expect(() => assertBackupSize(25_000_001)).toThrow(matchBackupError('tooLarge'));
});

test.each([
  ['an empty file', 'incomplete', ''],
  ['a truncated backup', 'incomplete', BACKUP_TEXT.slice(0, -1)],
  ['a spreadsheet', 'unknownFormat', 'Date,Protein\r\n2027-01-21,25'],
  ['the JSON of another app', 'unknownFormat', '{"version":1,"entries":[]}'],
  ['JSON null', 'unknownFormat', 'null'],
  ['a version 2 backup', 'newerVersion', '{"format":"aminote-backup","version":2}'],
])('%s is rejected as %s', (_, reason, text) => {
  expect(() => parseBackup(text)).toThrow(matchBackupError(reason));
});

test.each([
  ['profile.weightKg', 30],
  ['profile.weightKg', 300],
  ['profile.dailyGoalG', 20],
  ['profile.dailyGoalG', 600],
  ['entries.2.proteinG', 0.1],
  ['entries.2.proteinG', 300],
  ['entries.2.date', '2028-02-29'],
  ['entries.2.time', '23:59'],
  ['foods.0.proteinPer100g', 0],
  ['foods.0.proteinPer100g', 100],
])('%s of %j is accepted', (path, value) => {
  expect(parseBackup(editBackup(path, value))).toHaveProperty(path, value);
});

test.each([
  ['version', 0],
  ['profile', null],
  ['profile.weightKg', 29.9],
  ['profile.weightKg', 300.1],
  ['profile.dailyGoalG', 19],
  ['profile.dailyGoalG', 601],
  ['profile.dailyGoalG', 144.5],
  ['profile.mealSplit', { breakfast: 25, lunch: 30, snack: 15, dinner: 31 }],
  ['preferences.language', 'xx'],
  ['dayGoals', []],
  ['presets.0.name', ' '],
  ['foods.0.proteinPer100g', -0.1],
  ['foods.0.proteinPer100g', 100.1],
  ['entries', undefined],
  ['entries.2.proteinG', 0],
  ['entries.2.proteinG', 300.1],
  ['entries.2.proteinG', '25'],
  ['entries.2.date', '2027-02-29'],
  ['entries.2.time', '24:00'],
  ['entries.2.meal', 'brunch'],
  ['entries.2.name', 'a'.repeat(101)],
  ['entries.2.createdAt', 'yesterday'],
])('%s of %p is rejected as invalidValue', (path, value) => {
  expect(() => parseBackup(editBackup(path, value))).toThrow(
    matchBackupError('invalidValue', path),
  );
});

test.each([
  ['dayGoals', 'date', BACKUP.dayGoals[0]],
  ['presets', 'id', BACKUP.presets[0]],
  ['foods', 'id', BACKUP.foods[0]],
  ['foods', 'barcode', BACKUP.foods[0]],
  ['foods', 'stapleKey', BACKUP.foods[1]],
  ['entries', 'id', BACKUP.entries[0]],
])('two %s with the same %s are rejected as duplicate', (section, field, record) => {
  const text = editBackup(section, [record, { ...record, id: 'other', [field]: record[field] }]);

  expect(() => parseBackup(text)).toThrow(matchBackupError('duplicate', `${section}.1.${field}`));
});
