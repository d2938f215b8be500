/** Returns the rows of every table by table name, in an order that is independent of insertion. */
export async function dumpTables(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    // The first column of each table is its primary key.
    rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY 1`);
  }
  return rowsByTable;
}
