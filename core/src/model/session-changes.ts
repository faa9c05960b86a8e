// Changes to the exercises and sets of a session in progress. None of them removes a logged set, and the targets
// always remain the items of a valid workout. A change that is not possible returns the session as it is.
import { createActiveItem, getLoggedSets, listTargets, type ActiveItem, type ActiveSession } from './active-session';
import { isInRange } from './fields';
import { isWorkSet } from './session';
import { filterLinkedItems, listSupersetIndexes } from './superset';
import { swapItemExercise, WORKOUT_LIMITS, type WorkoutItem } from './workout';

function replaceSets(item: ActiveItem, sets: ActiveItem['sets']): ActiveItem {
  return { ...item, target: { ...item.target, sets: sets.length }, sets };
}

function replaceLink(item: ActiveItem, isSupersetWithNext: boolean | undefined): ActiveItem {
  return { ...item, target: { ...item.target, isSupersetWithNext: isSupersetWithNext || undefined } };
}

function replaceItems(
  session: ActiveSession,
  items: ActiveItem[],
  currentItemIndex = session.currentItemIndex,
): ActiveSession {
  const isValid =
    isInRange(items.length, WORKOUT_LIMITS.items) &&
    items.every(({ sets }) => isInRange(sets.length, WORKOUT_LIMITS.sets));
  // A running timed set refers to its position by index.
  if (!isValid || session.timer?.kind === 'set') return session;
  return { ...session, items, currentItemIndex: Math.min(currentItemIndex, items.length - 1), hasChanges: true };
}

function spliceCurrentItem(session: ActiveSession, replacements: ActiveItem[]): ActiveItem[] {
  return session.items.flatMap((item, itemIndex) => (itemIndex === session.currentItemIndex ? replacements : item));
}

export function addSet(session: ActiveSession): ActiveSession {
  const item = session.items[session.currentItemIndex];
  if (!item) return session;
  return replaceItems(session, spliceCurrentItem(session, [replaceSets(item, [...item.sets, null])]));
}

/** Removes the last set of the current item that is not logged. */
export function removeSet(session: ActiveSession): ActiveSession {
  const item = session.items[session.currentItemIndex];
  if (!item?.sets.includes(null)) return session;
  const sets = item.sets.filter((_set, setIndex) => setIndex !== item.sets.lastIndexOf(null));
  return replaceItems(session, spliceCurrentItem(session, [replaceSets(item, sets)]));
}

export function addItems(session: ActiveSession, targets: readonly WorkoutItem[]): ActiveSession {
  return replaceItems(session, [...session.items, ...targets.map(createActiveItem)]);
}

export function removeItem(session: ActiveSession): ActiveSession {
  const item = session.items[session.currentItemIndex];
  if (!item || getLoggedSets(item).length > 0) return session;
  const targets = filterLinkedItems(listTargets(session), (index) => index !== session.currentItemIndex);
  return replaceItems(
    session,
    spliceCurrentItem(session, []).map((other, index) => replaceLink(other, targets[index]?.isSupersetWithNext)),
  );
}

/** Links the current item to the next one, or unlinks them. */
export function toggleSuperset(session: ActiveSession): ActiveSession {
  const item = session.items[session.currentItemIndex];
  if (!item || item === session.items.at(-1)) return session;
  return replaceItems(session, spliceCurrentItem(session, [replaceLink(item, !item.target.isSupersetWithNext)]));
}

/** Moves the sets of the current item that are not logged to the exercise of `defaultTarget`. */
export function swapItem(session: ActiveSession, defaultTarget: WorkoutItem): ActiveSession {
  const item = session.items[session.currentItemIndex];
  if (!item?.sets.includes(null)) return session;
  const loggedSets = getLoggedSets(item);
  const isInSuperset = listSupersetIndexes(listTargets(session), session.currentItemIndex).length > 1;
  const keptItems = loggedSets.length > 0 ? [replaceLink(replaceSets(item, loggedSets), isInSuperset)] : [];
  const openSetCount = item.sets.length - loggedSets.length;
  const newItem = createActiveItem({ ...swapItemExercise(item.target, defaultTarget), sets: openSetCount });
  return replaceItems(
    session,
    spliceCurrentItem(session, [...keptItems, newItem]),
    session.currentItemIndex + keptItems.length,
  );
}

export function changeTarget(
  session: ActiveSession,
  changes: Partial<Pick<WorkoutItem, 'restSec' | 'durationSec'>>,
): ActiveSession {
  const item = session.items[session.currentItemIndex];
  if (!item) return session;
  return replaceItems(session, spliceCurrentItem(session, [{ ...item, target: { ...item.target, ...changes } }]));
}

/** Returns the items of a workout that keeps the changes of `session`. */
export function listChangedItems({ items }: ActiveSession): WorkoutItem[] {
  return items.map((item) =>
    getLoggedSets(item).every(isWorkSet) ? item.target : { ...item.target, includesWarmUps: true },
  );
}
