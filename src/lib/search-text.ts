const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/**
 * Joins `values` with newlines and folds case and accents, which SQLite does for ASCII only.
 * Apply it to the stored text and to the query, then compare them with `instr`.
 */
export function createSearchText(...values: (string | null | undefined)[]): string {
  return (
    values
      .filter(Boolean)
      .join('\n')
      .normalize('NFKD')
      .replace(COMBINING_ACCENTS, '')
      // Upper case also equates ß with ss and ς with σ.
      .toUpperCase()
      // Letters with a stroke have no Unicode decomposition.
      .replaceAll('Ø', 'O')
      .replaceAll('Ł', 'L')
      .replaceAll('Đ', 'D')
      // The iOS keyboard substitutes typographic quotation marks.
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
  );
}
