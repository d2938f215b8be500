import { createDatabase } from '../../src/db/database';
import { replaceUserData } from '../../src/db/userData';
import { buildUserData } from './builders';
import { openSqliteConnection } from './sqliteConnection';

/** Returns a migrated connection that holds `buildUserData(userDataFields)`. */
export async function openSeededConnection(userDataFields, path) {
  const connection = openSqliteConnection(path);
  const database = createDatabase(async () => connection);
  await database.runTransaction(() => replaceUserData(connection, buildUserData(userDataFields)));
  return connection;
}

/** Makes every statement that matches `pattern` fail, until `beforeStatement` is reset. */
export function failStatements(connection, pattern) {
  connection.beforeStatement = (sql) => {
    if (pattern.test(sql)) {
      throw new Error(`Injected fault for ${pattern}`);
    }
  };
}
