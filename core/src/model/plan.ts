import * as v from 'valibot';
import { SlugSchema } from './fields';
import { LocalDateSchema, type LocalDate } from './local-date';
import { isCompleted, type Session } from './session';
import { WorkoutTitleSchema } from './workout';

export const PlanSchema = v.object({
  workoutId: SlugSchema,
  /** Shown once the workout is deleted. */
  workoutTitle: WorkoutTitleSchema,
  date: LocalDateSchema,
  time: v.nullable(v.pipe(v.string(), v.isoTime('Expected a time as HH:mm'))),
});
export type Plan = v.InferOutput<typeof PlanSchema>;

export type PlanState = 'planned' | 'done' | 'missed';

function fulfillsPlan(session: Session, plan: Plan): boolean {
  return isCompleted(session) && session.workoutId === plan.workoutId && session.localDate === plan.date;
}

/** The state is computed, not stored, so that a session that syncs late turns missed into done. */
export function getPlanState(plan: Plan, sessions: readonly Session[], today: LocalDate): PlanState {
  if (sessions.some((session) => fulfillsPlan(session, plan))) return 'done';
  return plan.date < today ? 'missed' : 'planned';
}
