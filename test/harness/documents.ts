import { randomUUID } from 'node:crypto';

export const BENCH_PRESS_ITEM = { exerciseId: 'barbell-bench-press', sets: 3, reps: 10, restSec: 90 };
export const PLANK_ITEM = { exerciseId: 'plank', sets: 2, durationSec: 30, restSec: 20 };

export function createWorkoutDocument(overrides = {}) {
  const body = { title: 'Push day', items: [BENCH_PRESS_ITEM], updatedAt: '2027-01-04T10:00:00.000Z', ...overrides };
  return { kind: 'workout', id: randomUUID(), body };
}

export function createSessionDocument(overrides = {}) {
  const body = {
    workoutId: 'first-steps',
    workoutTitle: 'First Steps',
    state: 'completed',
    isDiscarded: false,
    startedAt: '2027-01-04T17:00:00.000Z',
    endedAt: '2027-01-04T17:45:00.000Z',
    localDate: '2027-01-04',
    items: [
      { exerciseId: 'barbell-bench-press', sets: [{ kind: 'normal', reps: 8, weight: { value: 135, unit: 'lb' } }] },
    ],
    ...overrides,
  };
  return { kind: 'session', id: randomUUID(), body };
}

export function createPlanDocument(overrides = {}) {
  const body = { workoutId: 'first-steps', workoutTitle: 'First Steps', date: '2027-01-04', time: null, ...overrides };
  return { kind: 'plan', id: randomUUID(), body };
}

export function editDocument(document, changes) {
  return { ...document, body: { ...document.body, ...changes } };
}

export function createShareDocument(overrides = {}) {
  const body = {
    sessionId: randomUUID(),
    workoutTitle: 'Push day',
    minutes: 45,
    streakDays: 3,
    language: 'en',
    ...overrides,
  };
  return { kind: 'share', id: randomUUID(), body };
}
