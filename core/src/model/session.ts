import * as v from 'valibot';
import {
  createArraySchema,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  SlugSchema,
  TimestampSchema,
} from './fields';
import { LocalDateSchema } from './local-date';
import { WeightSchema } from './weight';
import { WorkoutTitleSchema } from './workout';

/** Wider than the limits of a workout: a log records what happened. */
export const LOG_LIMITS = {
  reps: { min: 1, max: 9999 },
  durationSec: { min: 1, max: 86_400 },
  distanceMeters: { min: 0, max: 1_000_000 },
  rpe: { min: 1, max: 10 },
  notes: { min: 0, max: 2000 },
  items: { min: 0, max: 100 },
  sets: { min: 0, max: 100 },
};

export const SET_KINDS = ['normal', 'warm_up', 'drop', 'failure'] as const;
export type SetKind = (typeof SET_KINDS)[number];

export const NotesTextSchema = createTextSchema(LOG_LIMITS.notes);
const NotesSchema = v.optional(NotesTextSchema);

const LoggedSetSchema = v.pipe(
  v.object({
    kind: v.picklist(SET_KINDS),
    reps: v.optional(createIntegerSchema(LOG_LIMITS.reps)),
    durationSec: v.optional(createIntegerSchema(LOG_LIMITS.durationSec)),
    weight: v.optional(WeightSchema),
    distanceMeters: v.optional(createNumberSchema(LOG_LIMITS.distanceMeters)),
    rpe: v.optional(createNumberSchema(LOG_LIMITS.rpe)),
    notes: NotesSchema,
    loggedAt: v.optional(TimestampSchema),
  }),
  v.forward(
    v.check(
      (set) => (set.reps ?? set.durationSec ?? set.distanceMeters) !== undefined,
      'Expected at least one of reps, durationSec and distanceMeters',
    ),
    ['reps'],
  ),
);
export type LoggedSet = v.InferOutput<typeof LoggedSetSchema>;

/** The values that a member enters for a set. */
export type SetValues = Partial<Pick<LoggedSet, 'kind' | 'reps' | 'durationSec' | 'weight' | 'rpe'>>;

export function isWorkSet({ kind }: SetValues): boolean {
  return kind !== 'warm_up';
}

const SessionItemSchema = v.object({
  exerciseId: SlugSchema,
  /** The name in an imported file, if the member chose its match. Later imports reuse that choice. */
  sourceName: NotesSchema,
  /** Empty if the exercise was skipped. */
  sets: createArraySchema(LoggedSetSchema, LOG_LIMITS.sets),
  /** An empty text ends the note that earlier sessions carried over. */
  notes: NotesSchema,
  isSupersetWithNext: v.optional(v.boolean()),
});
export type SessionItem = v.InferOutput<typeof SessionItemSchema>;

/** An ended session. One that is in progress is an `ActiveSession`, and stays on its device. */
export const SessionSchema = v.pipe(
  v.object({
    workoutId: v.nullable(SlugSchema),
    workoutTitle: WorkoutTitleSchema,
    /** A deleted import is emptied and `removed`, because a tombstone would prevent importing it again. */
    state: v.picklist(['completed', 'abandoned', 'removed']),
    /** True if the member abandoned the session; false if it completed or timed out. */
    isDiscarded: v.boolean(),
    startedAt: TimestampSchema,
    endedAt: TimestampSchema,
    /** The date of `endedAt` where the session took place. */
    localDate: LocalDateSchema,
    items: createArraySchema(SessionItemSchema, LOG_LIMITS.items),
    notes: NotesSchema,
    /** Identifies the import that added the session. */
    importedAt: v.optional(TimestampSchema),
    /** An import never replaces a session that the member has edited. */
    isEdited: v.optional(v.boolean()),
  }),
  v.forward(
    v.check((session) => session.endedAt >= session.startedAt, 'Expected endedAt to be at or after startedAt'),
    ['endedAt'],
  ),
);
export type Session = v.InferOutput<typeof SessionSchema>;

export function isCompleted(session: Session): boolean {
  return session.state === 'completed';
}

export function countCompletedItems(session: Session): number {
  return session.items.filter((item) => item.sets.length > 0).length;
}

export function countSets(session: Session): number {
  return session.items.reduce((setCount, item) => setCount + item.sets.length, 0);
}

/** An imported or manually entered session can lack a duration. */
export function hasDuration(session: Session): boolean {
  return session.endedAt > session.startedAt || (session.importedAt === undefined && !session.isEdited);
}

export function getDurationMinutes(session: Session): number {
  return Math.max(1, Math.round((Date.parse(session.endedAt) - Date.parse(session.startedAt)) / 60_000));
}

/** Returns true if `session` timed out with logged sets, so that the app offers to save it. */
export function isRecoverable(session: Session): boolean {
  return session.state === 'abandoned' && !session.isDiscarded && countSets(session) > 0;
}
