import initSqlJs from 'sql.js';

const MAX_PAGE_COUNT = 2 ** 30;

/** Opens an in-memory SQLite, compiled to WebAssembly, behind the interface of expo-sqlite. */
export async function openSqliteConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();
  // With small pages, little unused space remains in a full database.
  database.exec('pragma page_size = 512; create table filler (bytes blob)');
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, parameters) => void database.run(source, parameters),
    async getAllAsync(source, parameters) {
      const rows = [];
      database.each(source, parameters, (row) => rows.push(row));
      return rows;
    },
    closeSync: () => database.close(),

    /** Discards an open transaction, as the death of a process does. The savepoint opens one if there is none. */
    abortTransaction: () => void database.exec('savepoint killed; rollback'),

    /** Makes every write that needs more than `freePageCount` new pages fail with SQLITE_FULL. */
    fillDisk(freePageCount = 0) {
      const readPragma = (name) => database.exec(`pragma ${name}`)[0].values[0][0];
      database.exec(`pragma max_page_count = ${MAX_PAGE_COUNT}`);
      while (readPragma('freelist_count') > 0) database.exec('insert into filler values (zeroblob(400))');
      database.exec(`pragma max_page_count = ${readPragma('page_count') + freePageCount}`);
    },
    freeDisk: () => void database.exec(`pragma max_page_count = ${MAX_PAGE_COUNT}`),
  };
}
