import { randomUUID } from 'node:crypto';
import type { MemberDocument } from '@workout/core/model/document';
import { addLocalDays, toLocalDate } from '@workout/core/model/local-date';
import type { Session } from '@workout/core/model/session';

interface SampleWorkout {
  title: string;
  /** Maps each exercise id to its latest weight in kg. */
  weights: Record<string, number>;
}

const SAMPLE_WORKOUTS: SampleWorkout[] = [
  {
    title: 'Upper body',
    weights: {
      'barbell-bench-press': 70,
      'lat-pulldown': 55,
      'overhead-press': 40,
      'dumbbell-curl': 12,
      'triceps-pushdown': 25,
    },
  },
  {
    title: 'Lower body',
    weights: { 'barbell-back-squat': 90, 'barbell-deadlift': 110, 'leg-extension': 45, 'kettlebell-swing': 20 },
  },
];
const REPS_BY_SET = [10, 10, 8];
const DAYS_BETWEEN_SESSIONS = 2;
const PLAN_COUNT = 8;

function createSession(
  workoutId: string,
  { title, weights }: SampleWorkout,
  localDate: string,
  loadFactor: number,
): Session {
  return {
    workoutId,
    workoutTitle: title,
    state: 'completed',
    isDiscarded: false,
    startedAt: new Date(`${localDate}T18:00`).toISOString(),
    endedAt: new Date(`${localDate}T18:45`).toISOString(),
    localDate,
    items: Object.entries(weights).map(([exerciseId, weight]) => ({
      exerciseId,
      sets: REPS_BY_SET.map((reps) => ({
        kind: 'normal',
        reps,
        weight: { value: Math.round(weight * loadFactor), unit: 'kg' },
      })),
    })),
  };
}

/** Returns two alternating workouts, with `sessionCount` sessions up to yesterday and plans from today on. */
export function createSampleTraining(sessionCount: number): MemberDocument[] {
  const today = toLocalDate(Date.now());
  const documents: MemberDocument[] = [{ kind: 'setting', id: 'units', body: { units: 'kg' } }];

  for (const [workoutIndex, workout] of SAMPLE_WORKOUTS.entries()) {
    const workoutId = randomUUID();
    const items = Object.keys(workout.weights).map((exerciseId) => ({
      exerciseId,
      sets: REPS_BY_SET.length,
      reps: 10,
      restSec: 90,
    }));
    documents.push({
      kind: 'workout',
      id: workoutId,
      body: { title: workout.title, items, updatedAt: new Date().toISOString() },
    });

    for (let index = workoutIndex; index < sessionCount; index += SAMPLE_WORKOUTS.length) {
      const localDate = addLocalDays(today, -1 - index * DAYS_BETWEEN_SESSIONS);
      documents.push({
        kind: 'session',
        id: randomUUID(),
        body: createSession(workoutId, workout, localDate, 1 - (0.2 * index) / sessionCount),
      });
    }
    for (let index = 1 - workoutIndex; index < PLAN_COUNT; index += SAMPLE_WORKOUTS.length) {
      const date = addLocalDays(today, index * DAYS_BETWEEN_SESSIONS);
      documents.push({
        kind: 'plan',
        id: randomUUID(),
        body: { workoutId, workoutTitle: workout.title, date, time: '18:00' },
      });
    }
  }
  return documents;
}
