import { createArraySchema, createDecimalTextSchema, createIntegerTextSchema } from '@workout/core/model/fields';
import {
  LOG_LIMITS,
  NotesTextSchema,
  type LoggedSet,
  type Session,
  type SessionItem,
} from '@workout/core/model/session';
import { getSchedule, SESSION_MINUTES_RANGE } from '@workout/core/model/session-schedule';
import { WEIGHT_RANGE, WeightUnitSchema, type WeightUnit } from '@workout/core/model/weight';
import { WorkoutTitleSchema } from '@workout/core/model/workout';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';

export const COUNT_FIELDS = ['reps', 'distanceMeters', 'durationSec'] as const;
export const ITEM_COUNT_RANGE = { min: 1, max: LOG_LIMITS.items.max };

function allowBlank(schema: v.GenericSchema<string, number>): v.GenericSchema<string, number | undefined> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim() || undefined),
    v.optional(schema),
  );
}

// `stored` carries the fields that have no text input through the form.
const SetFormSchema = v.pipe(
  v.object({
    stored: v.custom<LoggedSet>(() => true),
    unit: WeightUnitSchema,
    weight: allowBlank(createDecimalTextSchema(WEIGHT_RANGE)),
    reps: allowBlank(createIntegerTextSchema(LOG_LIMITS.reps)),
    distanceMeters: allowBlank(createDecimalTextSchema(LOG_LIMITS.distanceMeters)),
    durationSec: allowBlank(createIntegerTextSchema(LOG_LIMITS.durationSec)),
  }),
  v.check((set) => COUNT_FIELDS.some((field) => set[field] !== undefined)),
  v.transform(({ stored, unit, weight, ...counts }): LoggedSet => ({
    ...stored,
    ...counts,
    weight: weight === undefined ? undefined : { value: weight, unit },
  })),
);

const ItemFormSchema = v.pipe(
  v.object({ stored: v.custom<SessionItem>(() => true), notes: NotesTextSchema, sets: v.array(SetFormSchema) }),
  // An empty note is stored only in place of an erased one, because it ends the note of earlier sessions.
  v.transform(({ stored, notes, sets }): SessionItem => ({ ...stored, sets, notes: notes || (stored.notes && '') })),
);

export const SessionFormSchema = v.object({
  workoutTitle: WorkoutTitleSchema,
  schedule: v.object({
    date: v.string(),
    startTime: v.string(),
    minutes: allowBlank(createIntegerTextSchema(SESSION_MINUTES_RANGE)),
  }),
  notes: NotesTextSchema,
  items: createArraySchema(ItemFormSchema, ITEM_COUNT_RANGE),
});
type SessionFormValues = v.InferInput<typeof SessionFormSchema>;
export type SessionFormOutput = v.InferOutput<typeof SessionFormSchema>;
export type SessionControl = Control<SessionFormValues, unknown, SessionFormOutput>;

export interface NumberStyle {
  /** For a set without a weight. */
  unit: WeightUnit;
  formatNumber: (value: number) => string;
}

export function toSetFormValues(
  set: LoggedSet,
  { unit, formatNumber }: NumberStyle,
): v.InferInput<typeof SetFormSchema> {
  const toText = (value: number | undefined): string => (value === undefined ? '' : formatNumber(value));
  return {
    stored: set,
    unit: set.weight?.unit ?? unit,
    weight: toText(set.weight?.value),
    reps: toText(set.reps),
    distanceMeters: toText(set.distanceMeters),
    durationSec: toText(set.durationSec),
  };
}

export function toItemFormValues(item: SessionItem, style: NumberStyle): v.InferInput<typeof ItemFormSchema> {
  return { stored: item, notes: item.notes ?? '', sets: item.sets.map((set) => toSetFormValues(set, style)) };
}

export function toSessionFormValues(session: Session, style: NumberStyle): SessionFormValues {
  const schedule = getSchedule(session);
  return {
    workoutTitle: session.workoutTitle,
    schedule: { ...schedule, minutes: String(schedule.minutes ?? '') },
    notes: session.notes ?? '',
    items: session.items.map((item) => toItemFormValues(item, style)),
  };
}
