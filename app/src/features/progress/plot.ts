import type { LocalDate } from '@workout/core/model/local-date';

export interface ChartPoint {
  date: LocalDate;
  value: number;
}

export const PLOT_SIZE = { width: 320, height: 120 };
// Keeps the dots inside the plot.
const INSET = 5;
const MAX_DOT_COUNT = 30;

export const GRID_PATH = [INSET, PLOT_SIZE.height / 2, PLOT_SIZE.height - INSET]
  .map((y) => `M0 ${y}H${PLOT_SIZE.width}`)
  .join('');

/** Maps `values` to whole positions along `length`. Equal values are centered. */
function scaleValues(values: readonly number[], length: number): number[] {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return values.map((value) => Math.round(INSET + (span > 0 ? (value - min) / span : 0.5) * (length - 2 * INSET)));
}

/** Returns SVG paths. Points that share a column are drawn as their highest, so a path has a bounded length. */
export function plotPoints(points: readonly ChartPoint[]): {
  linePath: string;
  dotPath: string;
  minValue: number;
  maxValue: number;
} {
  const valuesByColumn = new Map<number, number>();
  scaleValues(
    points.map(({ date }) => Date.parse(date)),
    PLOT_SIZE.width,
  ).forEach((column, index) =>
    valuesByColumn.set(column, Math.max(valuesByColumn.get(column) ?? 0, points[index]?.value ?? 0)),
  );
  const columns = [...valuesByColumn.keys()];
  const values = [...valuesByColumn.values()];
  const positions = scaleValues(values, PLOT_SIZE.height).map(
    (height, index) => `${columns[index]} ${PLOT_SIZE.height - height}`,
  );
  const dotPositions = positions.length > MAX_DOT_COUNT ? positions.slice(-1) : positions;
  return {
    linePath: `M${positions.join('L')}`,
    // A very short stroke with round caps is a dot.
    dotPath: dotPositions.map((position) => `M${position}h0.01`).join(''),
    minValue: Math.min(...values),
    maxValue: Math.max(...values),
  };
}
