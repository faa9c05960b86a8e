import * as v from 'valibot';
import { createDecimalTextSchema, createNumberSchema } from './fields';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const WeightUnitSchema = v.picklist(WEIGHT_UNITS);
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const WEIGHT_RANGE = { min: 0, max: 3000 };
const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** A weight is stored as typed, with its unit, and never converted in storage. */
export const WeightSchema = v.object({
  value: createNumberSchema(WEIGHT_RANGE),
  unit: WeightUnitSchema,
});
export type Weight = v.InferOutput<typeof WeightSchema>;

const WeightTextSchema = createDecimalTextSchema(WEIGHT_RANGE);

/** Returns undefined if `text` is invalid. */
export function parseWeightValue(text: string): number | undefined {
  const result = v.safeParse(WeightTextSchema, text);
  return result.success ? result.output : undefined;
}

/** Returns `weight` in `unit`. By default, a converted value is rounded to halves, so that it can be loaded on a bar. */
export function convertWeight(weight: Weight, unit: WeightUnit, stepsPerUnit = 2): Weight {
  if (weight.unit === unit) return weight;
  const exactValue = (weight.value * KILOGRAMS_PER_UNIT[weight.unit]) / KILOGRAMS_PER_UNIT[unit];
  return { value: Math.round(exactValue * stepsPerUnit) / stepsPerUnit, unit };
}

export function haveEqualWeight(left: { weight?: Weight }, right: { weight?: Weight }): boolean {
  if (!left.weight || !right.weight) return left.weight === right.weight;
  return left.weight.value === convertWeight(right.weight, left.weight.unit).value;
}
