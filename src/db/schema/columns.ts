import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export const TIMESTAMP_MODE = { mode: 'timestamp_ms' } as const;

// A CHECK constraint cannot have bound parameters, so these builders inline their constants.

export function isInRange(value: SQLWrapper, minimum: number, maximum: number): SQL {
  return sql`${value} between ${minimum} and ${maximum}`.inlineParams();
}

export function hasLengthUpTo(column: SQLWrapper, maxLength: number): SQL {
  return isInRange(sql`length(${column})`, 1, maxLength);
}

export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}
