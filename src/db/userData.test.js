import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as fc from 'fast-check';
import VERSION_1_BACKUP from '../../tests/fixtures/backupVersion1.json';
import { buildEntry, buildFood, buildPreset, TODAY } from '../../tests/support/builders';
import { dumpTables } from '../../tests/support/tables';
import { openSeededConnection } from '../../tests/support/testDatabase';
import { userDataArbitrary } from '../../tests/support/userDataArbitrary';
import { parseBackup, serializeBackup } from '../domain/backup';
import { getScanCount, incrementScanCount } from './scanCounterRepository';
import { getSettings, updateSettings } from './settingsRepository';
import {
  countUserData,
  deleteUserData,
  purgeDeletedContent,
  readUserData,
  replaceUserData,
} from './userData';

const LIFETIME_PURCHASE = { premium: true, premiumSource: 'lifetime' };
const NO_PURCHASE = { premium: false, premiumSource: 'none' };
const STORED_DATA = {
  preferences: { reminderOn: true, reminderTime: '21:15', language: 'fr', colorScheme: 'light' },
  entries: [buildEntry({ name: 'Midnight omelet' }), buildEntry(), buildEntry()],
  foods: [buildFood({ name: 'Smoked tofu' }), buildFood()],
  presets: [buildPreset({ name: 'Vanilla shake' })],
};

async function createBackup(connection) {
  return serializeBackup(await readUserData(connection));
}

function restoreBackup(connection, text) {
  return replaceUserData(connection, parseBackup(text));
}

test('countUserData counts each kind of record', async () => {
  const connection = await openSeededConnection(STORED_DATA);

  expect(await countUserData(connection)).toEqual({ entries: 3, foods: 2, presets: 1 });
});

describe('backup and restore', () => {
  test('backup, delete all and restore gives identical tables, the scan counter aside', async () => {
    const property = fc.asyncProperty(userDataArbitrary, async (userData) => {
      const connection = await openSeededConnection(userData);
      await incrementScanCount(connection, TODAY);
      const previousTables = await dumpTables(connection);

      const text = await createBackup(connection);
      await deleteUserData(connection);
      await restoreBackup(connection, text);

      expect(await dumpTables(connection)).toEqual({ ...previousTables, scanCounters: [] });
    });

    await fc.assert(property, { seed: 20270121, numRuns: 50 });
  });

  test('a version 1 backup replaces the stored data', async () => {
    const connection = await openSeededConnection(STORED_DATA);
    const { format, version, ...expectedData } = VERSION_1_BACKUP;

    await restoreBackup(connection, JSON.stringify(VERSION_1_BACKUP));

    expect(await readUserData(connection)).toMatchObject(expectedData);
  });

  test.each([
    ['a purchase', (connection) => updateSettings(connection, LIFETIME_PURCHASE)],
    ['a scan', (connection) => incrementScanCount(connection, TODAY)],
  ])('%s does not change the backup', async (_, write) => {
    const connection = await openSeededConnection(STORED_DATA);
    const previousText = await createBackup(connection);

    await write(connection);

    expect(await createBackup(connection)).toBe(previousText);
  });

  test.each([
    ['grant', NO_PURCHASE, LIFETIME_PURCHASE],
    ['revoke', LIFETIME_PURCHASE, NO_PURCHASE],
  ])('an edited backup cannot %s Premium', async (_, storedPurchase, editedPurchase) => {
    const connection = await openSeededConnection();
    await updateSettings(connection, storedPurchase);
    const preferences = { ...VERSION_1_BACKUP.preferences, ...editedPurchase };

    await restoreBackup(connection, JSON.stringify({ ...VERSION_1_BACKUP, preferences }));

    expect(await getSettings(connection)).toMatchObject(storedPurchase);
  });

  test('a restore keeps the scan counter', async () => {
    const connection = await openSeededConnection();
    await incrementScanCount(connection, TODAY);

    await restoreBackup(connection, JSON.stringify(VERSION_1_BACKUP));

    expect(await getScanCount(connection, TODAY)).toBe(1);
  });
});

test('only the purchase state survives deleting all data', async () => {
  const connection = await openSeededConnection(STORED_DATA);
  await updateSettings(connection, LIFETIME_PURCHASE);
  await incrementScanCount(connection, TODAY);

  await deleteUserData(connection);

  expect(await dumpTables(connection)).toEqual({
    profile: [],
    dayGoals: [],
    entries: [],
    foods: [],
    presets: [],
    scanCounters: [],
    settings: [
      {
        id: 1,
        reminderOn: 0,
        reminderTime: '20:00',
        language: null,
        colorScheme: 'system',
        premium: 1,
        premiumSource: 'lifetime',
      },
    ],
  });
});

describe('purgeDeletedContent', () => {
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'aminote-'));
  });

  afterEach(() => {
    rmSync(directory, { recursive: true });
  });

  function listFilesWithNames() {
    return readdirSync(directory).filter((fileName) =>
      /Midnight omelet|Smoked tofu|Vanilla shake/.test(
        readFileSync(path.join(directory, fileName), 'latin1'),
      ),
    );
  }

  test('removes deleted names from the database file and its WAL', async () => {
    const connection = await openSeededConnection(STORED_DATA, path.join(directory, 'log.db'));
    // A passive checkpoint copies the pages into the database file and leaves the WAL as it is.
    await connection.execAsync('PRAGMA wal_checkpoint(PASSIVE)');
    expect(listFilesWithNames()).toEqual(['log.db', 'log.db-wal']);

    await deleteUserData(connection);
    await purgeDeletedContent(connection);

    expect(listFilesWithNames()).toEqual([]);
  });
});
