/** Keeps the system regular when a parameter has no effect. */
const DAMPING = 1e-6;

function computeDotProduct(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * second[index]!, 0);
}

/** The weights for which the weighted sum of `columns` is nearest to `target`. */
export function solveLeastSquares(columns: number[][], target: number[]): number[] {
  const size = columns.length;
  const rows = columns.map((column, rowIndex) => [
    ...columns.map((other, columnIndex) => computeDotProduct(column, other) + (rowIndex === columnIndex ? DAMPING : 0)),
    computeDotProduct(column, target),
  ]);
  // The normal equations are positive definite, so Gauss-Jordan elimination needs no pivoting.
  rows.forEach((pivotRow, pivotIndex) => {
    for (const row of rows) {
      if (row === pivotRow) continue;
      const factor = row[pivotIndex]! / pivotRow[pivotIndex]!;
      for (let index = pivotIndex; index <= size; index++) row[index]! -= factor * pivotRow[index]!;
    }
  });
  return rows.map((row, index) => row[size]! / row[index]!);
}
