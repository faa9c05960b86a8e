import { truncateCodePoints } from '@workout/core/model/fields';
import { splitWords } from '@workout/core/model/words';
import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from './database';

// PostgreSQL refuses a lexeme of more than 2 kB, and a vector of more than 1 MB.
const MAX_WORD_LENGTH = 40;
const MAX_WORD_COUNT = 5000;

const MAX_RARE_MATCH_COUNT = 500;

/** A word contains no ASCII punctuation, so it needs no escaping inside its quotes. */
function quoteWords(text: string): string[] {
  return [...new Set(splitWords(text))]
    .slice(0, MAX_WORD_COUNT)
    .map((word) => `'${truncateCodePoints(word, MAX_WORD_LENGTH)}'`);
}

export function toSearchWords(text: string): string {
  return quoteWords(text).join(' ');
}

/** True if each word of `query` starts a word in `column`. */
function matchesWords(column: SQLWrapper, query: string): SQL {
  const prefixes = quoteWords(query).map((word) => `${word}:*`);
  return prefixes.length === 0 ? sql`false` : sql`${column} @@ ${prefixes.join(' & ')}::tsquery`;
}

/**
 * The condition of a search whose results are sorted and limited. Rare matches are resolved to ids first, because the
 * planner overestimates a prefix and would look for them by scanning the whole table in sort order.
 */
export async function createSearchCondition(
  queryable: Queryable,
  columns: { id: PgColumn; words: PgColumn },
  query: string,
): Promise<SQL> {
  const isMatch = matchesWords(columns.words, query);
  const matches = await queryable
    .select({ id: columns.id })
    .from(columns.id.table)
    .where(isMatch)
    .limit(MAX_RARE_MATCH_COUNT + 1);
  const ids = matches.map(({ id }) => id);
  return ids.length > MAX_RARE_MATCH_COUNT ? isMatch : inArray(columns.id, ids);
}
