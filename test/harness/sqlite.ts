import initSqlJs from 'sql.js';

/** Opens an in-memory SQLite, compiled to WebAssembly, behind the interface of expo-sqlite. */
export async function openSqliteConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => void database.run(source, parameters),
    async getAllAsync(source, parameters) {
      const rows = [];
      database.each(source, parameters, (row) => rows.push(row));
      return rows;
    },
  };
}
