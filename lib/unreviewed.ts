import type { Line, ReviewedLine } from '@domain/lines';

/** A line as it stands until there is a menu or a quote to hold it against. */
export const unreviewed = (line: Line): Line & ReviewedLine => ({
  ...line,
  seenUnitPrice: line.unitPrice,
  problem: null,
});
