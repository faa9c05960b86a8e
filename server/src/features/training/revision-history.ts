/**
 * An SQL condition: revision `$2` is part of the history of user `$1`. It is false for a revision that was issued
 * after the backup from which the database has been restored.
 */
export const IS_REVISION_IN_HISTORY = `(
  $2::bigint in (0, coalesce((select revision from revision_counters where user_id = $1::uuid), 0))
  or exists (select from revision_history where user_id = $1 and revision = $2)
)`;
