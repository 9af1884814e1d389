import type { ForestTree } from '@/packages/api/types';

const MAX_ROW_LENGTH = 8;
/** Rows are about this many times as long as they are numerous, to suit the card's wide meadow. */
const ASPECT_RATIO = 2.5;

/** Splits trees into near-equal rows from back to front, the tallest at the back. */
export function arrangeTreeRows(trees: ForestTree[]): ForestTree[][] {
  const rowLength = Math.min(MAX_ROW_LENGTH, Math.ceil(Math.sqrt(trees.length * ASPECT_RATIO)));
  const remainingTrees = [...trees].sort((a, b) => b.minutes - a.minutes);
  const rows = [];
  while (remainingTrees.length > 0) {
    const remainingRowCount = Math.ceil(remainingTrees.length / rowLength);
    const row = remainingTrees.splice(0, Math.floor(remainingTrees.length / remainingRowCount));
    rows.push(row.sort((a, b) => a.date.localeCompare(b.date)));
  }
  return rows;
}
