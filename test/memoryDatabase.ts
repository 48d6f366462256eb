import initSqlJs from 'sql.js';

/** Real SQLite in memory, behind the interface that expo-sqlite fills on a device. */
export async function openMemoryDatabase() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => void sqlite.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { columns: [], values: [] }] = sqlite.exec(sql, parameters);
      return values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
    },
  };
}
