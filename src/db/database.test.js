import {
  buildEntry,
  buildFood,
  buildPreset,
  buildProfile,
  buildUserData,
  TODAY,
  YESTERDAY,
} from '../../tests/support/builders';
import { openSqliteConnection } from '../../tests/support/sqliteConnection';
import { dumpTables } from '../../tests/support/tables';
import { failStatements, openSeededConnection } from '../../tests/support/testDatabase';
import { createDatabase } from './database';
import { addEntries, deleteEntries, saveEntries } from './entryRepository';
import { getProfile, saveProfile } from './profileRepository';
import { getScanCount, incrementScanCount } from './scanCounterRepository';
import { updateSettings } from './settingsRepository';
import { deleteUserData, replaceUserData } from './userData';

describe('the serial queue', () => {
  const countScan = (connection) => incrementScanCount(connection, TODAY);
  const readScanCount = (connection) => getScanCount(connection, TODAY);

  test('transactions that are started together lose no update', async () => {
    const database = createDatabase(async () => openSqliteConnection());

    await Promise.all([database.runTransaction(countScan), database.runTransaction(countScan)]);

    expect(await database.runQuery(readScanCount)).toBe(2);
  });

  test('a query that is started during a transaction sees no uncommitted write', async () => {
    const database = createDatabase(async () => openSqliteConnection());
    let query;

    const transaction = database.runTransaction(async (connection) => {
      await countScan(connection);
      query = database.runQuery(readScanCount);
      await countScan(connection);
      throw new Error('Write failed');
    });

    await expect(transaction).rejects.toThrow('Write failed');
    expect(await query).toBe(0);
  });
});

describe('opening', () => {
  test('queries that are started together open one connection', async () => {
    const openDatabase = jest.fn(async () => openSqliteConnection());
    const database = createDatabase(openDatabase);

    await Promise.all([database.runQuery(getProfile), database.runQuery(getProfile)]);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  test('the query after a failed open tries again', async () => {
    const openDatabase = jest.fn(() => openSeededConnection());
    openDatabase.mockRejectedValueOnce(new Error('Open failed'));
    const database = createDatabase(openDatabase);

    await expect(database.runQuery(getProfile)).rejects.toThrow('Open failed');

    expect(await database.runQuery(getProfile)).toMatchObject({ dailyGoalG: 144 });
  });

  test('a connection whose migration fails is closed', async () => {
    const connection = openSqliteConnection();
    jest.spyOn(connection, 'closeAsync');
    failStatements(connection, /CREATE TABLE/);

    await expect(createDatabase(async () => connection).runQuery(getProfile)).rejects.toThrow(
      'Injected fault',
    );

    expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('a fault at any statement', () => {
  async function readState(connection) {
    return {
      version: await connection.getFirstAsync('PRAGMA user_version'),
      tables: await dumpTables(connection),
    };
  }

  async function recordStatements(connection, runWrite) {
    const statements = [];
    connection.beforeStatement = (sql) => statements.push(sql);
    await runWrite(createDatabase(async () => connection));
    connection.beforeStatement = null;
    return statements;
  }

  function failStatementOnce(connection, faultIndex) {
    let statementIndex = -1;
    connection.beforeStatement = () => {
      statementIndex += 1;
      if (statementIndex === faultIndex) {
        throw new Error(`Injected fault at statement ${faultIndex}`);
      }
    };
  }

  /** Fails each statement of `runWrite` in turn: nothing may change, and a retry must succeed. */
  async function expectAtomicWrite(openConnection, runWrite) {
    const referenceConnection = await openConnection();
    const previousState = await readState(referenceConnection);
    const statements = await recordStatements(referenceConnection, runWrite);
    const nextState = await readState(referenceConnection);
    expect(statements.at(-1)).toBe('COMMIT');
    expect(nextState).not.toEqual(previousState);

    for (const faultIndex of statements.keys()) {
      const connection = await openConnection();
      const database = createDatabase(async () => connection);
      failStatementOnce(connection, faultIndex);

      await expect(runWrite(database)).rejects.toThrow(`Injected fault at statement ${faultIndex}`);
      expect(await readState(connection)).toEqual(previousState);

      await runWrite(database);
      expect(await readState(connection)).toEqual(nextState);
    }
  }

  const storedData = {
    entries: [buildEntry(), buildEntry()],
    foods: [buildFood({ id: 'quark' })],
    presets: [buildPreset({ id: 'shake' })],
  };
  const foodEntry = buildEntry({ foodId: 'quark', createdAt: '2027-01-21T11:30:00.000Z' });
  const comboEntries = [
    foodEntry,
    buildEntry({ presetId: 'shake' }),
    buildEntry({ presetId: 'shake' }),
  ];
  const editedEntry = { ...storedData.entries[0], date: YESTERDAY };
  const profile = buildProfile({ dailyGoalG: 160, goalIsCustom: true });
  const restoredData = buildUserData({
    profile,
    preferences: { language: 'de' },
    presets: [buildPreset()],
    foods: [buildFood()],
    // More entries than one INSERT holds.
    entries: Array.from({ length: 250 }, () => buildEntry()),
  });

  test.each([
    ['adding an entry', (connection) => addEntries(connection, [foodEntry])],
    ['editing an entry', (connection) => saveEntries(connection, [editedEntry])],
    ['logging a combo', (connection) => addEntries(connection, comboEntries)],
    ['undoing a combo', (connection) => deleteEntries(connection, storedData.entries)],
    ['a goal change', (connection) => saveProfile(connection, profile, TODAY)],
    ['a settings change', (connection) => updateSettings(connection, { reminderOn: true })],
    ['a restore', (connection) => replaceUserData(connection, restoredData)],
    ['deleting all data', deleteUserData],
  ])('of %s leaves the previous state', async (_, write) => {
    await expectAtomicWrite(
      () => openSeededConnection(storedData),
      (database) => database.runTransaction(write),
    );
  });

  test('of the first migration leaves an empty database', async () => {
    await expectAtomicWrite(openSqliteConnection, (database) => database.runQuery(() => {}));
  });
});
