import { truncateCodePoints } from '@workout/core/model/fields';
import { splitWords } from '@workout/core/model/words';
import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from './database';
import { limitIndexScan, PAGE_SIZE } from './paging';

// PostgreSQL refuses a lexeme of more than 2 kB, and a vector of more than 1 MB.
const MAX_WORD_LENGTH = 40;
const MAX_WORD_COUNT = 5000;

// With 100,000 rows, this scan costs about as much as fetching the matches of the commonest word that it misses.
const SCANNED_ROW_COUNT = 4000;

interface SearchedList {
  id: PgColumn;
  words: PgColumn;
  /** The form of the match that the index on `words` serves. */
  matchesIndex: typeof matchesWords;
  condition: SQL | undefined;
  order: SQL[];
}

function listSearchWords(text: string): string[] {
  return [...new Set(splitWords(text))]
    .slice(0, MAX_WORD_COUNT)
    .map((word) => truncateCodePoints(word, MAX_WORD_LENGTH));
}

/** A word contains no ASCII punctuation, so it needs no escaping inside its quotes. */
function quoteWords(text: string): string[] {
  return listSearchWords(text).map((word) => `'${word}'`);
}

export function toSearchWords(text: string): string {
  return quoteWords(text).join(' ');
}

/** True if each word of `query` starts a word in `column`. */
export function matchesWords(column: SQLWrapper, query: string): SQL {
  const prefixes = quoteWords(query).map((word) => `${word}:*`);
  return prefixes.length === 0 ? sql`false` : sql`${column} @@ ${prefixes.join(' & ')}::tsquery`;
}

/** Equals `matchesWords`. An index of all prefixes is larger, but intersects common words without reading them whole. */
export function containsPrefixes(column: SQLWrapper, query: string): SQL {
  const prefixes = listSearchWords(query);
  return prefixes.length === 0 ? sql`false` : sql`list_prefixes(${column}) @> ${sql.param(prefixes)}::text[]`;
}

/**
 * Returns the condition for the first page, plus one, of the rows in a list that match `query`. Common words fill it
 * from the start of the list. Only for rarer ones does the word index find all matches, which are then sorted. The
 * planner cannot make this choice, because it misjudges how common a prefix is.
 */
export async function createSearchCondition(
  queryable: Queryable,
  { id, words, matchesIndex, condition, order }: SearchedList,
  query: string,
): Promise<SQL> {
  const { table } = id;
  const listClauses = sql`where ${condition} order by ${sql.join(order, sql`, `)}`;

  async function selectIds(innerClauses: SQL, outerClauses: SQL): Promise<string[]> {
    const { rows } = await queryable.execute<{ id: string }>(
      sql`select id from (select * from ${table} ${innerClauses}) as ${table} ${outerClauses} limit ${PAGE_SIZE + 1}`,
    );
    return rows.map((row) => row.id);
  }

  const firstIds = await selectIds(
    sql`${listClauses} ${limitIndexScan(SCANNED_ROW_COUNT)}`,
    sql`where ${matchesWords(words, query)}`,
  );
  if (firstIds.length > PAGE_SIZE) return inArray(id, firstIds);
  return inArray(id, await selectIds(sql`where ${matchesIndex(words, query)} offset 0`, listClauses));
}
