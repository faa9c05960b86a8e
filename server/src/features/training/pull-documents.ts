import type { ParsedRouteInput, RouteOutput } from '@workout/core/api/contract';
import { createNotFoundError } from '@workout/core/api/errors';
import { getDocumentKey, SYNC_LIMITS, type DocumentVersion } from '@workout/core/api/sync';
import type { MemberDocument } from '@workout/core/model/document';
import { getTableName } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { TABLE_BY_KIND } from '../../db/document-tables';
import { IS_REVISION_IN_HISTORY } from './revision-history';

interface PullRow {
  latestRevision: string;
  page: (MemberDocument & DocumentVersion & { revision: number })[] | null;
}

const FIRST_PAGE = `order by revision limit ${SYNC_LIMITS.pullPageSize}`;
const TABLE_QUERIES = Object.entries(TABLE_BY_KIND).map(
  ([kind, table]) => `(
    select '${kind}' as kind, id, body, revision, version, edit_ids[1:${SYNC_LIMITS.maxEditIdCount}] as "editIds"
    from ${getTableName(table)} where user_id = request.user_id and revision > request.since ${FIRST_PAGE}
  )`,
);

// One statement reads all tables from one snapshot, so no revision is skipped. An idle poll reads only the counter.
// `materialized` hides the parameter values from the planner, which would otherwise plan every execution anew.
const PULL_STATEMENT = {
  name: 'pull_documents',
  text: `
    with request as materialized (
      select $1::uuid as user_id, $3::bigint as since, coalesce(max(revision), 0) as latest_revision
      from revision_counters where user_id = $1
    )
    select latest_revision as "latestRevision", case when latest_revision > since then (
      select json_agg(page order by revision) from (${TABLE_QUERIES.join(' union all ')} ${FIRST_PAGE}) page
    ) end as page
    from request where ${IS_REVISION_IN_HISTORY}`,
};

export async function pullDocuments(
  database: Database,
  userId: string,
  { since, knownRevision }: ParsedRouteInput<'pullDocuments'>,
): Promise<RouteOutput<'pullDocuments'>> {
  const values = [userId, knownRevision, since];
  const [row] = (await database.$client.query<PullRow>({ ...PULL_STATEMENT, values })).rows;
  if (!row) throw createNotFoundError('knownRevision');
  const page = row.page ?? [];
  return {
    documents: page.map(({ revision, version, editIds, ...document }) => document),
    versions: Object.fromEntries(
      page.map(({ kind, id, version, editIds }) => [getDocumentKey({ kind, id }), { version, editIds }]),
    ),
    latestRevision: Number(row.latestRevision),
    revision: page.at(-1)?.revision ?? since,
    hasMore: page.length === SYNC_LIMITS.pullPageSize,
  };
}
