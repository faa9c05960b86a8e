import * as v from 'valibot';
import { createNumberSchema } from './fields';
import { LocalDateSchema } from './local-date';
import { WeightUnitSchema } from './weight';

export const BODY_WEIGHT_RANGE = { min: 20, max: 1000 };

export const BodyWeightSchema = v.object({
  date: LocalDateSchema,
  weight: v.object({ value: createNumberSchema(BODY_WEIGHT_RANGE), unit: WeightUnitSchema }),
});
export type BodyWeight = v.InferOutput<typeof BodyWeightSchema>;
