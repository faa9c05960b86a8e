import * as v from 'valibot';
import { GEAR } from './exercise';
import { createArraySchema, createIntegerSchema } from './fields';
import { LanguageSchema } from './language';
import { WeightUnitSchema } from './weight';

export const WEEKLY_GOAL_RANGE = { min: 1, max: 7 };

/** Each field syncs as its own document, whose id is the field name, so that settings merge by field. */
export const SettingsSchema = v.object({
  /** Null follows the device. */
  language: v.optional(v.nullable(LanguageSchema)),
  units: v.optional(WeightUnitSchema),
  autoShareFacebook: v.optional(v.boolean()),
  /** The gear that the member has. */
  gear: v.optional(createArraySchema(v.picklist(GEAR), { min: 0, max: GEAR.length })),
  isGearFilterOn: v.optional(v.boolean()),
  /** Sessions per week; null for no goal. */
  weeklyGoal: v.optional(v.nullable(createIntegerSchema(WEEKLY_GOAL_RANGE))),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

/** Takes each field from the document that has its name as id. */
export function mergeSettings(documents: Record<string, Settings>): Settings {
  const names = Object.keys(SettingsSchema.entries) as (keyof Settings)[];
  return Object.fromEntries(names.map((name) => [name, documents[name]?.[name]]));
}
