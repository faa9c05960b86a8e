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

// The sender imported a session before it had pulled an earlier import of the same one.
const REPEATS_IMPORT = `(
  ${IS_NEW_EDIT} and stored.body->>'importedAt' <> excluded.body->>'importedAt'
  and stored.body->>'state' = 'completed' and excluded.body->>'state' = 'completed'
  and ${countSets('excluded.body')} < ${countSets('stored.body')}
) is true`;

// The second case is an old edit whose response was lost, and whose retry after a restore got a new version.
const IS_NEWER = '(excluded.version > stored.version or stored.edit_ids[1] = any(excluded.edit_ids))';

const RANK_DIFFERENCE = `${rankBody('excluded.body')} - ${rankBody('stored.body')}`;

export const REPLACES_STORED_BODY = `
  (${RANK_DIFFERENCE} > 0 or (${RANK_DIFFERENCE} = 0 and ${IS_NEWER})) and not (${IS_REPLAY} or ${REPEATS_IMPORT})`;
