import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { BENCH_PRESS_ITEM, createWorkoutDocument, PLANK_ITEM } from '../../test/harness/documents';
import { findNextSet, getLoggedSets, listTargets, logSet, selectItem, startSession } from '../src/model/active-session';
import { addItems, addSet, removeItem, removeSet, swapItem, toggleSuperset } from '../src/model/session-changes';
import { startTimedSet } from '../src/model/session-timer';
import { WorkoutSchema } from '../src/model/workout';

const PUSH_UP_ITEM = { exerciseId: 'push-up', sets: 5, reps: 20, restSec: 30 };
const createSession = () =>
  startSession('id', { id: 'push', title: 'Push day', items: [BENCH_PRESS_ITEM, PLANK_ITEM] }, 0);
const listLoggedSets = (session) =>
  session.items.flatMap((item) => getLoggedSets(item).map((set) => [item.target.exerciseId, set]));

function logNextSet(session) {
  const position = findNextSet(session);
  return position ? logSet(session, position, { reps: 8 }, 1000) : session;
}

const changeArbitrary = fc.constantFrom(
  addSet,
  removeSet,
  removeItem,
  toggleSuperset,
  (session) => addItems(session, Array(15).fill(PUSH_UP_ITEM)),
  (session) => swapItem(session, PUSH_UP_ITEM),
  (session) => swapItem(session, PLANK_ITEM),
);
const sessionArbitrary = fc
  .array(fc.oneof(changeArbitrary, fc.constant(logNextSet)), { maxLength: 40, size: 'max' })
  .map((steps) => steps.reduce((session, applyStep) => applyStep(session), createSession()));

test('no change loses a logged set or moves it to another exercise', () => {
  fc.assert(
    fc.property(sessionArbitrary, changeArbitrary, (session, applyChange) => {
      expect(listLoggedSets(applyChange(session))).toEqual(listLoggedSets(session));
    }),
  );
});

test('a changed session can always be saved as a workout', () => {
  fc.assert(
    fc.property(sessionArbitrary, (session) => {
      expect(v.is(WorkoutSchema, createWorkoutDocument({ items: listTargets(session) }).body)).toBe(true);
    }),
  );
});

test('a swap keeps the reps and rest for the remaining sets', () => {
  expect(listTargets(swapItem(logNextSet(createSession()), PUSH_UP_ITEM))).toEqual([
    { ...BENCH_PRESS_ITEM, sets: 1 },
    { ...BENCH_PRESS_ITEM, exerciseId: 'push-up', sets: 2 },
    PLANK_ITEM,
  ]);
});

test('a swap to a timed exercise takes its default duration', () => {
  expect(listTargets(swapItem(createSession(), PLANK_ITEM))[0]).toEqual({ ...PLANK_ITEM, sets: 3 });
});

test('removing the last item selects the one before', () => {
  expect(removeItem(selectItem(createSession(), 1)).currentItemIndex).toBe(0);
});

test('nothing changes while a timed set runs', () => {
  const position = { itemIndex: 1, setIndex: 1 };
  const session = startTimedSet(selectItem(createSession(), 1), {
    position,
    values: { durationSec: 30 },
    sideCount: 1,
    startedAt: 0,
  });
  expect(removeSet(session)).toBe(session);
});
