import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { maxBy } from 'es-toolkit/array';

import { createSearchText } from '@/lib/search-text';

// Each term adds a level to the SQL expression, whose depth SQLite limits.
const MAX_TERM_COUNT = 20;
const EXCERPT_LEADING_WORD_COUNT = 4;
// A single character occurs in almost any text, so it stays with the preceding word: "Bag B".
const TERM_PATTERN = /\S+(?: \S(?!\S))*/g;

/** Returns the words of `query`, normalised like the `searchText` columns. */
export function parseSearchTerms(query: string): string[] {
  const terms = createSearchText(query).replace(/\s+/g, ' ').match(TERM_PATTERN) ?? [];
  return terms.slice(0, MAX_TERM_COUNT);
}

/** Unlike LIKE, `instr` has no wildcard characters. */
export function containsTerm(searchText: SQLWrapper, term: string): SQL {
  return sql`instr(${searchText}, ${term}) > 0`;
}

function countMatchingTerms(text: string, terms: string[]): number {
  const searchText = createSearchText(text);
  return terms.filter(term => searchText.includes(term)).length;
}

/** Returns the line of `texts`, other than `title`, with the most terms, cut to start near one. */
export function findExcerpt(
  texts: (string | null)[],
  terms: string[],
  title: string
): string | undefined {
  const matchingLines = texts
    .flatMap(text => text?.split('\n') ?? [])
    .filter(line => line.trim() !== title && countMatchingTerms(line, terms) > 0);
  const bestLine = maxBy(matchingLines, line => countMatchingTerms(line, terms));
  if (bestLine === undefined) {
    return undefined;
  }

  const words = bestLine.split(' ');
  const matchIndex = words.findIndex(word => countMatchingTerms(word, terms) > 0);
  const startIndex = matchIndex - EXCERPT_LEADING_WORD_COUNT;
  return startIndex > 0 ? `…${words.slice(startIndex).join(' ')}` : bestLine;
}
