import type { ParsedRouteInput, RouteOutput } from '@workout/core/api/contract';
import { createNotFoundError } from '@workout/core/api/errors';
import { getDocumentKey, SYNC_LIMITS, type Change } from '@workout/core/api/sync';
import type { DocumentKind, MemberDocument } from '@workout/core/model/document';
import { getTableName } from 'drizzle-orm';
import type { QueryConfig } from 'pg';
import type { Database } from '../../db/database';
import { TABLE_BY_KIND } from '../../db/document-tables';
import { IS_REPLAY, REPLACES_STORED_BODY } from './conflict-rules';
import { IS_REVISION_IN_HISTORY } from './revision-history';

/** `body` is selected only if `isIgnored`. */
type PushRow = MemberDocument & { version: string; editIds: string[]; latestRevision: string; isIgnored: boolean };

const STORED_EDIT_ID_COUNT = 64;

// The counter jumps to the clock, so that a restored database never issues a revision for the second time.
const EPOCH_MICROSECONDS = `(date_part('epoch', clock_timestamp()) * 1e6)::bigint`;

const IS_IGNORED = 'written.edit_ids[1] <> changes.edit_ids[1]';

/** An ignored change also gets a new revision, because its sender's pulls have skipped the document. */
function buildUpsert(kind: DocumentKind): string {
  return `written_${kind} as (
    insert into ${getTableName(TABLE_BY_KIND[kind])} as stored (user_id, id, revision, version, body, edit_ids)
    select $1, id, revision, version, body, edit_ids from changes where kind = '${kind}'
    on conflict (user_id, id) do update set
      revision = excluded.revision,
      version = case when ${REPLACES_STORED_BODY} then excluded.version else stored.version end,
      body = case when ${REPLACES_STORED_BODY} then excluded.body else stored.body end,
      edit_ids = (case
        when ${IS_REPLAY} then stored.edit_ids
        when ${REPLACES_STORED_BODY} then excluded.edit_ids || stored.edit_ids
        else stored.edit_ids || excluded.edit_ids
      end)[1:${STORED_EDIT_ID_COUNT}]
    returning revision, version, body, edit_ids
  )`;
}

/** Parameters: user id, known revision, changes as JSON, change count. Every write waits for the counter's row lock. */
function buildStatement(name: string, kinds: readonly DocumentKind[]): QueryConfig {
  const text = `
    with counter as (
      insert into revision_counters as stored (user_id, revision)
      select $1::uuid, ${EPOCH_MICROSECONDS} where ${IS_REVISION_IN_HISTORY}
      on conflict (user_id) do update set revision = greatest(stored.revision + $4::integer, excluded.revision)
      returning revision
    ), history as (
      insert into revision_history (user_id, revision) select $1, revision from counter
    ), changes as (
      select kind, id, body, "editIds" as edit_ids, counter.revision - $4 + ordinality as revision,
        least(version, counter.revision) as version, counter.revision as latest_revision
      from counter, rows from (
        jsonb_to_recordset($3) as (kind text, id text, body jsonb, "editIds" uuid[], version bigint)
      ) with ordinality
    ), ${kinds.map(buildUpsert).join(', ')}
    select kind, id, written.version, latest_revision as "latestRevision",
      written.edit_ids[1:${SYNC_LIMITS.maxEditIdCount}] as "editIds",
      ${IS_IGNORED} as "isIgnored", case when ${IS_IGNORED} then written.body end as body
    from changes join (${kinds.map((kind) => `table written_${kind}`).join(' union all ')}) written using (revision)`;
  return { name, text };
}

const KINDS = Object.keys(TABLE_BY_KIND) as DocumentKind[];
const MIXED_STATEMENT = buildStatement('push_mixed', KINDS);
const STATEMENT_BY_KIND = new Map(KINDS.map((kind) => [kind, buildStatement(`push_${kind}`, [kind])]));

/** PostgreSQL locks and opens every table that a statement names, and most pushes need only one. */
function selectStatement(changes: readonly Change[]): QueryConfig {
  for (const [kind, statement] of STATEMENT_BY_KIND) {
    if (changes.every(({ document }) => document.kind === kind)) return statement;
  }
  return MIXED_STATEMENT;
}

export async function pushChanges(
  database: Database,
  userId: string,
  { changes, knownRevision }: ParsedRouteInput<'pushChanges'>,
): Promise<RouteOutput<'pushChanges'>> {
  const records = changes.map(({ document, editIds, version }) => ({ ...document, editIds, version }));
  const values = [userId, knownRevision, JSON.stringify(records), changes.length];
  const { rows } = await database.$client.query<PushRow>({ ...selectStatement(changes), values });
  if (!rows[0]) throw createNotFoundError('knownRevision');
  return {
    documents: rows.filter((row) => row.isIgnored).map(({ kind, id, body }) => ({ kind, id, body }) as MemberDocument),
    versions: Object.fromEntries(
      rows.map((row) => [getDocumentKey(row), { version: Number(row.version), editIds: row.editIds }]),
    ),
    latestRevision: Number(rows[0].latestRevision),
  };
}
