import Database from 'better-sqlite3';

/** Returns real SQLite behind the methods of expo-sqlite that the app uses. */
export function openSqliteConnection(path = ':memory:') {
  const database = new Database(path);

  const connection = {
    /** Called with the SQL of each statement before it runs; throw from it to inject a fault. */
    beforeStatement: null,
    execAsync: async (sql) => database.exec(interceptStatement(sql)),
    runAsync: async (sql, parameters = []) =>
      database.prepare(interceptStatement(sql)).run(parameters),
    getAllAsync: async (sql, parameters = []) =>
      database.prepare(interceptStatement(sql)).all(parameters),
    getFirstAsync: async (sql, parameters = []) =>
      database.prepare(interceptStatement(sql)).get(parameters) ?? null,
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        await connection.execAsync('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    // An in-memory database stands in for a file, whose content outlives a connection.
    closeAsync: async () => {},
  };

  function interceptStatement(sql) {
    connection.beforeStatement?.(sql);
    return sql;
  }

  return connection;
}
