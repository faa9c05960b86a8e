// SQL conditions for an upsert, in which `stored` is the existing row and `excluded` is the pushed change.

/** A body never replaces one of a higher rank: a deletion is final, and a completed session is never abandoned. */
function rankBody(body: string): string {
  return `case when ${body} is null then 2 when ${body}->>'state' = 'abandoned' then 0 else 1 end`;
}

function countSets(body: string): string {
  return `jsonb_array_length(jsonb_path_query_array(${body}, '$.items[*].sets[*]'))`;
}

export const IS_REPLAY = 'excluded.edit_ids[1] = any(stored.edit_ids)';

// A new edit has the last revision of its push as its version. A document that is sent again has an older one.
const IS_NEW_EDIT = 'excluded.version >= excluded.revision';

// The sender imported a session, and perhaps undid that, before it had pulled the stored one. Only a longer
// version of an unedited import replaces it.
const REPEATS_IMPORT = `(
  ${IS_NEW_EDIT} and excluded.body ? 'importedAt' and not excluded.body ? 'isEdited'
  and stored.body->>'state' = 'completed' and stored.body->>'importedAt' is distinct from excluded.body->>'importedAt'
  and (
    stored.body ? 'isEdited' or not stored.body ? 'importedAt'
    or ${countSets('excluded.body')} <= ${countSets('stored.body')}
  )
) is true`;

// Only a later import brings back a removed session.
const REVIVES_IMPORT = `(
  stored.body->>'state' = 'removed' and stored.body->>'importedAt' = excluded.body->>'importedAt'
) is true`;

// The second case is an old edit whose response was lost, and whose retry after a restore got a new version.
const IS_NEWER = '(excluded.version > stored.version or stored.edit_ids[1] = any(excluded.edit_ids))';

const RANK_DIFFERENCE = `${rankBody('excluded.body')} - ${rankBody('stored.body')}`;

export const REPLACES_STORED_BODY = `
  (${RANK_DIFFERENCE} > 0 or (${RANK_DIFFERENCE} = 0 and ${IS_NEWER}))
  and not (${IS_REPLAY} or ${REPEATS_IMPORT} or ${REVIVES_IMPORT})`;
