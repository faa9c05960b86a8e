import type { ParsedRouteInput, RouteOutput } from '@workout/core/api/contract';
import type { Page } from '@workout/core/api/route';
import { listNeighbourCells } from '@workout/core/model/geohash';
import { DISTANCE_BANDS, type DistanceBand, type Member } from '@workout/core/model/member';
import { and, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import type { Database } from '../../db/database';
import { createCursorError, createPage, isPastCursor, limitToPage, PAGE_SIZE, type Position } from '../../db/paging';
import type { Caller } from '../../http/routes';
import { MEMBER_JSON, toMember, type MemberRow } from './members';
import { canSeeMember, dropAgentRole } from './visibility';

const FIRST_PAGE = sql`order by last_active_at desc, id desc ${limitToPage()}`;

function selectSharingUsers(caller: Caller, cursor: string | undefined, isInArea: SQL): SQL {
  return sql`
    select * from users
    where ${isInArea} and id <> ${caller.userId} and ${canSeeMember(dropAgentRole(caller))}
      and ${isPastCursor(users.lastActiveAt, users.id, 'desc', cursor)}
    ${FIRST_PAGE}`;
}

/** Reads one page from each cell, because no index is sorted across cells. */
function selectUsersInCells(caller: Caller, cursor: string | undefined, cells: string[]): SQL {
  return sql`
    select users.* from unnest(${sql.param(cells)}::text[]) as cell,
      lateral (${selectSharingUsers(caller, cursor, sql`geohash5 = cell`)}) as users
    ${FIRST_PAGE}`;
}

async function readMembers(database: Database, selectUsers: SQL): Promise<(MemberRow & Position)[]> {
  const { rows } = await database.execute<{ member: MemberRow; time: string }>(
    sql`select ${MEMBER_JSON} as member, last_active_at as time from (${selectUsers}) as users ${FIRST_PAGE}`,
  );
  return rows.map(({ member, time }) => ({ ...member, time: new Date(time) }));
}

export async function listWorldMembers(
  database: Database,
  caller: Caller,
  cursor: string | undefined,
): Promise<Page<Member>> {
  return createPage(
    await readMembers(database, selectSharingUsers(caller, cursor, isNotNull(users.geohash5))),
    toMember,
  );
}

/** Follows a member who has moved. It never turns sharing on. */
export async function updateSharedCell(database: Database, userId: string, geohash5: string): Promise<void> {
  await database
    .update(users)
    .set({ geohash5 })
    .where(and(eq(users.id, userId), isNotNull(users.geohash5), ne(users.geohash5, geohash5)));
}

/** Reads one band after another, each from an index. The cursor is `<band>.<position in that band>`. */
export async function listNearbyMembers(
  database: Database,
  caller: Caller,
  { geohash, cursor }: ParsedRouteInput<'listNearbyMembers'>,
): Promise<RouteOutput<'listNearbyMembers'>> {
  const neighbours = listNeighbourCells(geohash);
  // With a list in place of the subquery, the planner can expect no match and sort all members.
  const isFarther = sql`geohash5 is not null and geohash5 not in (select unnest(${sql.param([geohash, ...neighbours])}::text[]))`;
  const selectByBand: Record<DistanceBand, (position: string | undefined) => SQL> = {
    same_cell: (position) => selectUsersInCells(caller, position, [geohash]),
    neighbouring: (position) => selectUsersInCells(caller, position, neighbours),
    farther: (position) => selectSharingUsers(caller, position, isFarther),
  };
  const [firstBand, position] = cursor?.split('.') ?? [DISTANCE_BANDS[0]];
  const firstBandIndex = DISTANCE_BANDS.findIndex((band) => band === firstBand);
  if (firstBandIndex === -1) throw createCursorError();

  const rows: (MemberRow & Position & { band: DistanceBand })[] = [];
  for (const band of DISTANCE_BANDS.slice(firstBandIndex)) {
    const bandRows = await readMembers(database, selectByBand[band](band === firstBand ? position : undefined));
    rows.push(...bandRows.map((row) => ({ ...row, band })));
    if (rows.length > PAGE_SIZE) break;
  }
  const { items, next } = createPage(rows, (row) => ({ ...toMember(row), band: row.band }));
  return { items, next: next && `${items.at(-1)?.band}.${next}` };
}
