import { FRAMES_PER_SECOND } from '../motion/timelines';

export type Range = readonly [minimum: number, maximum: number];
export type Unit = 'm' | '°' | '%';

export interface Reading {
  value: number;
  frameIndex: number;
  /** What was measured, such as `leftFoot`. */
  subject?: string;
}

/** The reading that is worst with respect to `limit`. */
export interface CheckResult extends Reading {
  check: string;
  unit: Unit;
  limit: Range;
  measuredRange: Range;
  bodyName?: string;
}

/** Negative within the range. */
function measureExcess(value: number, [minimum, maximum]: Range): number {
  return Number.isNaN(value) ? Infinity : Math.max(minimum - value, value - maximum);
}

/** Returns one result, or none if there are no readings. With `best`, one reading within `limit` suffices. */
export function summarizeReadings(
  check: string,
  unit: Unit,
  limit: Range,
  readings: Reading[],
  selection: 'worst' | 'best' = 'worst',
): CheckResult[] {
  if (readings.length === 0) return [];
  const sign = selection === 'worst' ? 1 : -1;
  const selected = readings.reduce((first, second) =>
    sign * measureExcess(second.value, limit) > sign * measureExcess(first.value, limit) ? second : first,
  );
  const values = readings.map(({ value }) => value);
  return [{ ...selected, check, unit, limit, measuredRange: [Math.min(...values), Math.max(...values)] }];
}

export function isViolation({ value, limit }: CheckResult): boolean {
  return measureExcess(value, limit) > 0;
}

export function formatResult(result: CheckResult): string {
  const { check, subject, value, unit, limit, measuredRange, frameIndex, bodyName } = result;
  const formatNumber = (number: number): string =>
    Math.abs(number) === Infinity ? '' : number.toFixed(unit === 'm' ? 3 : 0);
  const formatRange = (range: Range): string => range.map(formatNumber).join('..');
  const seconds = (frameIndex / FRAMES_PER_SECOND).toFixed(2);
  const title = `${isViolation(result) ? '✗' : ' '} ${bodyName}: ${check}${subject ? ` (${subject})` : ''}`;
  const comparison = `${formatNumber(value)} ${unit}, limit ${formatRange(limit)}, at ${seconds} s, `;
  return `${title}: ${limit.some(Number.isFinite) ? comparison : ''}measured ${formatRange(measuredRange)}`;
}
