const TABLE_NAMES = ['sign_ins', 'revision_counters', 'revision_history', 'workouts', 'sessions', 'settings'];

/** Copies one member's rows of `TABLE_NAMES`. Returns a function that restores exactly those rows. */
export async function backUpMember(server, member) {
  const columns = TABLE_NAMES.map(
    (name) => `(select json_agg(${name})::text from ${name} where user_id = $1) as ${name}`,
  );
  const [backup] = await server.runSql(`select ${columns.join(', ')}`, [member.id]);

  return async function restoreBackup() {
    for (const name of TABLE_NAMES) {
      await server.runSql(`delete from ${name} where user_id = $1`, [member.id]);
      if (!backup[name]) continue;
      await server.runSql(`insert into ${name} select * from json_populate_recordset(null::${name}, $1)`, [
        backup[name],
      ]);
    }
  };
}
