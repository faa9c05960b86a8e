import type { Page } from '@workout/core/api/route';
import type { Photo } from '@workout/core/model/photo';
import type { Database } from '../../db/database';
import { createCursorError, PAGE_SIZE } from '../../db/paging';
import type { Caller } from '../../http/routes';
import { bindViewer, type Viewer } from '../members/visibility';
import { toPhoto, type PhotoRow } from './photo-query';
import { sharePageReads } from './shared-page';
import { selectLikedPhotos, selectScoreBound, selectUnlikedPhotos, type RankingValues } from './top-queries';

// At this depth the cursor is 6 kB, which still fits the request line of common proxies.
const MAX_DEPTH = 300;

// Scores fall with time, and another viewer may have blocked a few of the authors.
const SCORE_HINT_FACTOR = 0.8;

/** Likes change between pages, so neither an offset nor a score avoids repeats and gaps; the shown ids do. */
interface TopCursor {
  rankedAt: number;
  shownIds: string[];
}

function encodeTopCursor({ rankedAt, shownIds }: TopCursor): string {
  return `${rankedAt}.${Buffer.from(shownIds.join('').replaceAll('-', ''), 'hex').toString('base64url')}`;
}

function decodeTopCursor(cursor: string): TopCursor {
  const [, rankedAt, encodedIds] = /^(\d{1,13})\.([\w-]+)$/.exec(cursor) ?? [];
  if (!encodedIds) throw createCursorError();
  return {
    rankedAt: Number(rankedAt),
    shownIds: Buffer.from(encodedIds, 'base64url').toString('hex').match(/.{32}/g) ?? [],
  };
}

/** If the photos above any score fill the page, they are the best ones. So a wrong `scoreHint` costs only a query. */
async function selectBestPhotos(
  database: Database,
  viewer: Viewer,
  ranking: RankingValues,
  scoreHint: number,
): Promise<PhotoRow[]> {
  async function selectFullPage(minScore = 0): Promise<PhotoRow[] | undefined> {
    const rows = minScore > 0 ? await selectLikedPhotos(database, viewer, { ...ranking, minScore }) : [];
    return rows.length > PAGE_SIZE ? rows : undefined;
  }

  const hintedRows = await selectFullPage(scoreHint);
  if (hintedRows) return hintedRows;
  const [bound] = await selectScoreBound(database, { ...ranking, ...bindViewer(viewer) });
  const boundedRows = await selectFullPage(bound?.score);
  if (boundedRows) return boundedRows;

  const likedRows = await selectLikedPhotos(database, viewer, { ...ranking, minScore: 0 });
  const shownIds = [...ranking.shownIds, ...likedRows.map(({ id }) => id)];
  return [...likedRows, ...(await selectUnlikedPhotos(database, viewer, { ...ranking, shownIds }))];
}

export function createTopFeed(
  database: Database,
): (caller: Caller | undefined, cursor: string | undefined) => Promise<Page<Photo>> {
  let firstPageScoreHint = 0;
  async function readPage(viewer: Viewer, encodedCursor?: string): Promise<Page<Photo>> {
    const cursor = encodedCursor ? decodeTopCursor(encodedCursor) : { rankedAt: Date.now(), shownIds: [] };
    const ranking = { rankingTime: new Date(cursor.rankedAt).toISOString(), shownIds: cursor.shownIds };
    const rows = await selectBestPhotos(database, viewer, ranking, encodedCursor ? 0 : firstPageScoreHint);
    const items = rows.slice(0, PAGE_SIZE).map((row) => toPhoto(row, cursor.rankedAt));
    if (!encodedCursor) firstPageScoreHint = (items[PAGE_SIZE - 1]?.score ?? 0) * SCORE_HINT_FACTOR;

    const shownIds = [...cursor.shownIds, ...items.map((photo) => photo.id)];
    const hasMore = rows.length > PAGE_SIZE && shownIds.length < MAX_DEPTH;
    return { items, next: hasMore ? encodeTopCursor({ ...cursor, shownIds }) : null };
  }

  const readFirstPage = sharePageReads(database, readPage);
  return (caller, cursor) => (cursor ? readPage(caller, cursor) : readFirstPage(caller));
}
