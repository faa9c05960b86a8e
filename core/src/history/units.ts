import type { WeightUnit } from '../model/weight';

const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;

const DISTANCE_UNITS = [
  { pattern: /^(m|meters?|metres?)$/i, meters: 1 },
  { pattern: /^(kms?|kilometers?|kilometres?)$/i, meters: METERS_PER_KILOMETER },
  { pattern: /^(mi\.?|miles?)$/i, meters: METERS_PER_MILE },
  { pattern: /^(ft\.?|feet)$/i, meters: 0.3048 },
  { pattern: /^(yds?\.?|yards?)$/i, meters: 0.9144 },
];

/** A distance that has no unit uses the measurement system of the weights. */
export const DEFAULT_METERS_PER_UNIT: Record<WeightUnit, number> = { kg: METERS_PER_KILOMETER, lb: METERS_PER_MILE };

export function parseWeightUnit(text: string): WeightUnit | undefined {
  if (/^(kgs?\.?|kilo(gram)?s?)$/i.test(text)) return 'kg';
  return /^(lbs?\.?|pounds?)$/i.test(text) ? 'lb' : undefined;
}

export function parseMetersPerUnit(text: string): number | undefined {
  return DISTANCE_UNITS.find(({ pattern }) => pattern.test(text))?.meters;
}
