import { truncateCodePoints } from '@workout/core/model/fields';
import { splitWords } from '@workout/core/model/words';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// PostgreSQL refuses a lexeme of more than 2 kB, and a vector of more than 1 MB.
const MAX_WORD_LENGTH = 40;
const MAX_WORD_COUNT = 5000;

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
export function matchesWords(column: SQLWrapper, query: string): SQL {
  const prefixes = quoteWords(query).map((word) => `${word}:*`);
  return prefixes.length === 0 ? sql`false` : sql`${column} @@ ${prefixes.join(' & ')}::tsquery`;
}
