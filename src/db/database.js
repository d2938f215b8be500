import { createSerialQueue } from '../utils/serialQueue';
import { migrateDatabase } from './migrations';

const PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON';

/**
 * Returns the only access to SQLite. Callbacks run one at a time, because transactions that overlap
 * on one connection break each other. The first callback opens and migrates the database; if that
 * fails, the next one tries again.
 */
export function createDatabase(openDatabase) {
  const enqueue = createSerialQueue();
  let connection = null;

  function runQuery(callback) {
    return enqueue(async () => {
      connection ??= await openConnection(openDatabase);
      return callback(connection);
    });
  }

  function runTransaction(callback) {
    return runQuery(() => connection.withTransactionAsync(() => callback(connection)));
  }

  return { runQuery, runTransaction };
}

async function openConnection(openDatabase) {
  const connection = await openDatabase();
  try {
    await connection.execAsync(PRAGMAS);
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
