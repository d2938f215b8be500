// Each statement is a native call, so rows are inserted many at a time.
const ROWS_PER_INSERT = 200;

/**
 * Returns the statements that all tables share. Column names equal the record's field names;
 * `booleanColumns` and `jsonColumns` name those that SQLite stores in another type.
 */
export function defineTable({ name, columns, booleanColumns = [], jsonColumns = [] }) {
  const columnList = columns.join(', ');
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;

  function encodeRecord(record) {
    const row = { ...record };
    booleanColumns.forEach((column) => (row[column] = Number(row[column])));
    jsonColumns.forEach((column) => (row[column] = JSON.stringify(row[column])));
    return columns.map((column) => row[column]);
  }

  function decodeRow(row) {
    const record = { ...row };
    booleanColumns.forEach((column) => (record[column] = row[column] === 1));
    jsonColumns.forEach((column) => (record[column] = JSON.parse(row[column])));
    return record;
  }

  return {
    async selectRecords(connection, clauses = '', parameters = []) {
      const sql = `SELECT ${columnList} FROM ${name} ${clauses}`;
      return (await connection.getAllAsync(sql, parameters)).map(decodeRow);
    },

    /** Replaces any record with the same key. `onProgress` receives the fraction written. */
    async upsertRecords(connection, records, onProgress) {
      for (let offset = 0; offset < records.length; offset += ROWS_PER_INSERT) {
        const batch = records.slice(offset, offset + ROWS_PER_INSERT);
        const placeholders = batch.map(() => rowPlaceholders).join(', ');
        await connection.runAsync(
          `INSERT OR REPLACE INTO ${name} (${columnList}) VALUES ${placeholders}`,
          batch.flatMap(encodeRecord),
        );
        onProgress?.((offset + batch.length) / records.length);
      }
    },

    async deleteRecords(connection, clauses = '', parameters = []) {
      await connection.runAsync(`DELETE FROM ${name} ${clauses}`, parameters);
    },
  };
}
