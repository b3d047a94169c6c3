/** A section of a flat list: its title and its rows, or nothing if it has none. */
export const titled = <Row>(title: string, rows: Row[]): (string | Row)[] =>
  rows.length > 0 ? [title, ...rows] : [];
