import * as v from 'valibot';
import { LanguageSchema } from './language';
import { WeightUnitSchema } from './weight';

/** Each field syncs as its own document, whose id is the field name, so that settings merge by field. */
export const SettingsSchema = v.object({
  /** Null follows the device. */
  language: v.optional(v.nullable(LanguageSchema)),
  units: v.optional(WeightUnitSchema),
  autoShareFacebook: v.optional(v.boolean()),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

/** Takes each field from the document that has its name as id. */
export function mergeSettings(documents: Record<string, Settings>): Settings {
  return {
    language: documents.language?.language,
    units: documents.units?.units,
    autoShareFacebook: documents.autoShareFacebook?.autoShareFacebook,
  };
}
