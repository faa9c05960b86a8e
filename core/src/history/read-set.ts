import { isInRange, type Range } from '../model/fields';
import { LOG_LIMITS, type LoggedSet } from '../model/session';
import { WEIGHT_RANGE, type WeightUnit } from '../model/weight';
import { readSeconds } from './durations';
import { HistoryFileError, RowError } from './errors';
import type { NumberReader } from './numbers';
import type { Row } from './table';
import { DEFAULT_METERS_PER_UNIT, parseMetersPerUnit, parseWeightUnit } from './units';

const KIND_PATTERNS: { pattern: RegExp; kind: LoggedSet['kind'] }[] = [
  { pattern: /^(\d+([.,]0+)?|normal)$/i, kind: 'normal' },
  { pattern: /^(w|warm[ _-]?up)$/i, kind: 'warm_up' },
  { pattern: /^(d|drop([ _-]?set)?)$/i, kind: 'drop' },
  { pattern: /^(f|failure)$/i, kind: 'failure' },
];

/** The units apply to rows that name none. */
export interface SetFormat {
  readNumber: NumberReader;
  weightUnit?: WeightUnit;
  metersPerUnit?: number;
  /** The other apps write 0 for a weight that was not logged. */
  keepsZeroWeight: boolean;
}

/** Returns undefined for 0, which the apps write for a value that was not logged. */
function validateValue(value: number, range: Range): number | undefined {
  if (value === 0) return undefined;
  if (Number.isNaN(value)) throw new RowError('invalid_number');
  if (!isInRange(value, range)) throw new RowError('out_of_range');
  return value;
}

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function readKind({ setType = 'normal' }: Row): LoggedSet['kind'] {
  const kind = KIND_PATTERNS.find(({ pattern }) => pattern.test(setType))?.kind;
  if (!kind) throw new RowError('invalid_set_type');
  return kind;
}

/** `column` is the cell that needs the unit, and is named in a refusal. */
function readWeightUnit(row: Row, column: 'weight' | 'distance', format: SetFormat): WeightUnit {
  const unit = row.weightUnit ? parseWeightUnit(row.weightUnit) : format.weightUnit;
  if (unit) return unit;
  if (row.weightUnit) throw new RowError('invalid_unit');
  throw new HistoryFileError('unknown_unit', { row: row.rowNumber, value: row[column] ?? '' });
}

function readDistanceMeters(row: Row, format: SetFormat): number | undefined {
  const distance = validateValue(format.readNumber(row, 'distance'), { min: 0, max: Infinity });
  if (distance === undefined) return undefined;
  const metersPerUnit = row.distanceUnit
    ? parseMetersPerUnit(row.distanceUnit)
    : (format.metersPerUnit ?? DEFAULT_METERS_PER_UNIT[readWeightUnit(row, 'distance', format)]);
  if (!metersPerUnit) throw new RowError('invalid_unit');
  return validateValue(roundToHundredths(distance * metersPerUnit), LOG_LIMITS.distanceMeters);
}

/** Returns the set in `row` without its notes. Throws a `RowError` if a session cannot store it. */
export function readSet(row: Row, format: SetFormat): LoggedSet {
  const { readNumber } = format;
  const set: LoggedSet = { kind: readKind(row) };
  const reps = validateValue(readNumber(row, 'reps'), LOG_LIMITS.reps);
  const durationSec = validateValue(readSeconds(row, 'setDuration', readNumber), LOG_LIMITS.durationSec);
  const weightValue = validateValue(roundToHundredths(readNumber(row, 'weight')), WEIGHT_RANGE);
  const rpe = validateValue(readNumber(row, 'rpe'), LOG_LIMITS.rpe);
  const distanceMeters = readDistanceMeters(row, format);
  if (reps && !Number.isInteger(reps)) throw new RowError('invalid_number');
  if (!reps && !durationSec && !distanceMeters) throw new RowError('empty_set');

  if (reps) set.reps = reps;
  if (durationSec) set.durationSec = durationSec;
  if (weightValue || (format.keepsZeroWeight && row.weight))
    set.weight = { value: weightValue ?? 0, unit: readWeightUnit(row, 'weight', format) };
  if (distanceMeters) set.distanceMeters = distanceMeters;
  if (rpe) set.rpe = rpe;
  return set;
}
