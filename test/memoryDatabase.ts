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

/** Every row of every table. */
export async function dumpOf(database) {
  const tables = await database.getAllAsync(`SELECT name FROM sqlite_master WHERE type = 'table'`, []);
  const rowsOf = async ({ name }) => [name, await database.getAllAsync(`SELECT * FROM ${name} ORDER BY id`, [])];
  return Object.fromEntries(await Promise.all(tables.map(rowsOf)));
}

/** Wraps a database so that one statement can be made to fail: the next is number 0. */
export function failingAt(database) {
  let statementsLeft = Infinity;
  const guarded = ([name, call]) => [
    name,
    async (...parameters) => {
      if (statementsLeft-- === 0) throw new Error('database or disk is full');
      return call(...parameters);
    },
  ];
  return {
    database: Object.fromEntries(Object.entries(database).map(guarded)),
    failStatement: (number) => void (statementsLeft = number),
  };
}
