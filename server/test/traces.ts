/** Reads the tables from the schema, so that a new one cannot be forgotten. */
export async function partitionTables(server, identifiers) {
  const tables = { withTrace: [], withoutTrace: [] };
  for (const { tablename } of await server.runSql(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  )) {
    const rows = await server.runSql(`select from ${tablename} as record where record::text ~ $1`, [
      identifiers.join('|'),
    ]);
    tables[rows.length > 0 ? 'withTrace' : 'withoutTrace'].push(tablename);
  }
  return tables;
}
