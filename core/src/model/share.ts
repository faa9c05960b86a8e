import * as v from 'valibot';
import { createIntegerSchema, UuidSchema } from './fields';
import { LanguageSchema } from './language';
import { WorkoutTitleSchema } from './workout';

/** All that the public page of a session knows. Its id is in the link, and deleting it revokes the link. */
export const ShareSchema = v.object({
  sessionId: UuidSchema,
  workoutTitle: WorkoutTitleSchema,
  minutes: createIntegerSchema({ min: 1, max: 9_999_999 }),
  streakDays: createIntegerSchema({ min: 1, max: 99_999 }),
  language: LanguageSchema,
});
export type Share = v.InferOutput<typeof ShareSchema>;
