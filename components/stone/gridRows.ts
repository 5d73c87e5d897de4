export interface GridRow<Cell> {
  key: string;
  /** On the first row of each group. */
  heading?: string;
  cells: Cell[];
}

/** Deals cells into rows. A new group starts a new row. */
export function gridRows<Cell extends { id: string }>(
  cells: Cell[],
  columns: number,
  groupOf?: (cell: Cell) => string,
): GridRow<Cell>[] {
  const rows: GridRow<Cell>[] = [];
  let group: string | undefined;
  // A stone that is repriced between two pages can come in both.
  const dealt = new Set<string>();
  for (const cell of cells) {
    if (dealt.has(cell.id)) continue;
    dealt.add(cell.id);
    const own = groupOf?.(cell);
    const row = rows.at(-1);
    if (row && own === group && row.cells.length < columns) row.cells.push(cell);
    else rows.push({ key: cell.id, heading: own === group ? undefined : own, cells: [cell] });
    group = own;
  }
  return rows;
}
