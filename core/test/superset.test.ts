import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countRemainingSets, findNextSet, logSet, selectItem, startSession } from '../src/model/active-session';
import { removeItem, swapItem } from '../src/model/session-changes';
import { moveLinkedItem } from '../src/model/superset';

const createItem = (exerciseId, sets, isSupersetWithNext) => ({
  exerciseId,
  sets,
  reps: 10,
  restSec: 60,
  isSupersetWithNext,
});
const createSession = (...items) => startSession('id', { id: null, title: 'Arms', items }, 0);
const logNextSet = (session) => logSet(session, findNextSet(session), { reps: 10 }, 0);

/** Follows the main button to the end. Returns the exercise ids of the sets, with "rest" for each rest. */
function playSession(initialSession) {
  const steps = [];
  let session = initialSession;
  while (findNextSet(session)) {
    steps.push(session.items[findNextSet(session).itemIndex].target.exerciseId);
    session = logNextSet(session);
    if (session.timer) steps.push('rest');
  }
  return { session, steps: steps.join(' ') };
}

test('a superset alternates its exercises and rests after each round', () => {
  const session = createSession(createItem('a', 2, true), createItem('b', 2), createItem('c', 1));
  expect(playSession(session).steps).toBe('a b rest a b rest c');
});

test('the surplus sets of a superset have a rest each', () => {
  expect(playSession(createSession(createItem('a', 3, true), createItem('b', 1))).steps).toBe('a b rest a rest a');
});

test('removing the end of a superset does not link the exercise after it', () => {
  const session = createSession(createItem('a', 2, true), createItem('b', 2), createItem('c', 1));
  expect(playSession(selectItem(removeItem(selectItem(session, 1)), 0)).steps).toBe('a rest a rest c');
});

test('a swapped exercise stays in its superset', () => {
  const session = logNextSet(logNextSet(createSession(createItem('a', 2, true), createItem('b', 2))));
  expect(playSession(selectItem(swapItem(selectItem(session, 1), createItem('c', 3)), 0)).steps).toBe('a c');
});

test('the main button reaches every set of any workout', () => {
  const itemArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 4 }), fc.boolean())
    .map((values) => createItem('a', ...values));
  fc.assert(
    fc.property(fc.array(itemArbitrary, { minLength: 1 }), (items) => {
      expect(countRemainingSets(playSession(createSession(...items)).session)).toBe(0);
    }),
  );
});

test.each([
  ['A+ B C', 0, 1, 'B+ A C'],
  ['A+ B C D', 0, 2, 'B C A D'],
  ['A+ B C', 1, 2, 'A C B'],
  ['A+ B C', 2, 1, 'A+ C+ B'],
])('in %s, moving item %d to %d gives %s', (layout, fromIndex, toIndex, expectedLayout) => {
  const items = layout.split(' ').map(([name, link]) => createItem(name, 1, link === '+'));
  const names = moveLinkedItem(items, fromIndex, toIndex).map(
    (item) => item.exerciseId + (item.isSupersetWithNext ? '+' : ''),
  );
  expect(names.join(' ')).toBe(expectedLayout);
});
