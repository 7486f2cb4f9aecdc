/** `rows` were queried with `limit + 1`, so an extra row shows that another page follows. */
export function getNextCursor<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => string,
): string | null {
  return rows.length > limit ? getCursor(rows[limit - 1]) : null;
}
