/**
 * Matches text that a spreadsheet would evaluate, which export prefixes with an apostrophe.
 * It also matches after leading apostrophes, so that "-2" and "'-2" stay distinct.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
