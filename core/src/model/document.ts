import * as v from 'valibot';
import { BodyWeightSchema } from './body-weight';
import { CustomExerciseSchema } from './custom-exercise';
import { UuidSchema } from './fields';
import { PlanSchema } from './plan';
import { SessionSchema } from './session';
import { SettingsSchema } from './settings';
import { ShareSchema } from './share';
import { WorkoutSchema } from './workout';

/** A unit of a member's data that syncs between devices. A null body is a tombstone. */
export const DocumentSchema = v.variant('kind', [
  v.object({ kind: v.literal('workout'), id: UuidSchema, body: v.nullable(WorkoutSchema) }),
  v.object({ kind: v.literal('session'), id: UuidSchema, body: v.nullable(SessionSchema) }),
  v.object({ kind: v.literal('plan'), id: UuidSchema, body: v.nullable(PlanSchema) }),
  v.object({ kind: v.literal('customExercise'), id: UuidSchema, body: CustomExerciseSchema }),
  v.object({ kind: v.literal('bodyWeight'), id: UuidSchema, body: v.nullable(BodyWeightSchema) }),
  v.object({ kind: v.literal('share'), id: UuidSchema, body: v.nullable(ShareSchema) }),
  v.object({ kind: v.literal('setting'), id: v.keyof(SettingsSchema), body: SettingsSchema }),
]);
export type MemberDocument = v.InferOutput<typeof DocumentSchema>;
export type DocumentKind = MemberDocument['kind'];

/** Maps each kind to the type of its body. */
export type DocumentBodies = { [Item in MemberDocument as Item['kind']]: NonNullable<Item['body']> };
