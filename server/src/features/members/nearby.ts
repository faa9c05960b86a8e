import type { ParsedRouteInput, RouteOutput } from '@workout/core/api/contract';
import type { Page } from '@workout/core/api/route';
import { listNeighbourCells } from '@workout/core/model/geohash';
import { DISTANCE_BANDS, type DistanceBand, type Member } from '@workout/core/model/member';
import { and, desc, eq, inArray, isNotNull, ne, notInArray, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import type { Database } from '../../db/database';
import { createCursorError, createPage, isPastCursor, PAGE_SIZE, type Position } from '../../db/paging';
import type { Caller } from '../../http/routes';
import { MEMBER_COLUMNS, toMember, type MemberRow } from './members';
import { canSeeMember } from './visibility';

function selectSharingMembers(
  database: Database,
  caller: Caller,
  cursor: string | undefined,
  isInCells?: SQL,
): Promise<(MemberRow & Position)[]> {
  return database
    .select({ ...MEMBER_COLUMNS, time: users.lastActiveAt })
    .from(users)
    .where(
      and(
        isNotNull(users.geohash5),
        isInCells,
        ne(users.id, caller.userId),
        canSeeMember(caller),
        isPastCursor(users.lastActiveAt, users.id, 'desc', cursor),
      ),
    )
    .orderBy(desc(users.lastActiveAt), desc(users.id))
    .limit(PAGE_SIZE + 1);
}

export async function listWorldMembers(
  database: Database,
  caller: Caller,
  cursor: string | undefined,
): Promise<Page<Member>> {
  return createPage(await selectSharingMembers(database, caller, cursor), toMember);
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
  const conditions = {
    same_cell: eq(users.geohash5, geohash),
    neighbouring: inArray(users.geohash5, neighbours),
    farther: notInArray(users.geohash5, [geohash, ...neighbours]),
  };
  const [firstBand, position] = cursor?.split('.') ?? [DISTANCE_BANDS[0]];
  const firstBandIndex = DISTANCE_BANDS.findIndex((band) => band === firstBand);
  if (firstBandIndex === -1) throw createCursorError();

  const rows: (MemberRow & Position & { band: DistanceBand })[] = [];
  for (const band of DISTANCE_BANDS.slice(firstBandIndex)) {
    const bandRows = await selectSharingMembers(
      database,
      caller,
      band === firstBand ? position : undefined,
      conditions[band],
    );
    rows.push(...bandRows.map((row) => ({ ...row, band })));
    if (rows.length > PAGE_SIZE) break;
  }
  const { items, next } = createPage(rows, (row) => ({ ...toMember(row), band: row.band }));
  return { items, next: next && `${items.at(-1)?.band}.${next}` };
}
