// What a member does. Each action takes the context of its step, whose `choice` is a random integer.
import { findNextSet, logSet } from '@workout/core/model/active-session';
import { isCompleted, isRecoverable } from '@workout/core/model/session';
import {
  endActiveSession,
  getActiveSession,
  startActiveSession,
  updateActiveSession,
} from '../../../app/src/data/active-session';
import { deleteSessions, resolveRecoverableSession, saveSession } from '../../../app/src/data/sessions';
import { saveSetting } from '../../../app/src/data/settings';
import { deleteWorkout, saveWorkout } from '../../../app/src/data/workouts';
import { BENCH_PRESS_ITEM } from '../../harness/documents';

const WORKOUT = { id: 'first-steps', title: 'First Steps', items: [BENCH_PRESS_ITEM, BENCH_PRESS_ITEM] };

export function pickItem(items, choice) {
  return items[choice % items.length];
}

function pickId(records, choice, predicate = () => true) {
  return pickItem(
    Object.keys(records)
      .filter((id) => predicate(records[id]))
      .sort(),
    choice,
  );
}

/** Runs `write` in the app, and records how it changed the documents. */
async function runWrite({ device, model }, write) {
  const recordsBefore = device.records;
  await device.runInApp(() => write(device.account));
  model.recordWrites(recordsBefore, device.records);
}

export async function logNextSet({ device, model }) {
  await device.runInApp(() => startActiveSession(device.account, WORKOUT));
  const session = getActiveSession(device.account);
  const position = session && findNextSet(session);
  if (!position) return;
  const reps = model.createMarker();
  const isConfirmed = await device.runInApp(() =>
    updateActiveSession(device.account, session.id, (stored, now) => logSet(stored, position, { reps }, now)),
  );
  if (isConfirmed) model.recordLoggedSet(session.id, reps);
}

export async function finishSession(context) {
  const session = getActiveSession(context.device.account);
  if (session) await runWrite(context, (account) => endActiveSession(account, session.id, 'finished'));
}

export async function recoverSession(context) {
  const id = pickId(context.device.records.session, context.choice, isRecoverable);
  const answer = pickItem(['save', 'save', 'discard'], context.choice);
  if (id) await runWrite(context, (account) => resolveRecoverableSession(account, id, answer));
}

async function editSets(context, changeSets) {
  const id = pickId(context.device.records.session, context.choice, isCompleted);
  if (!id) return;
  const session = context.device.records.session[id];
  const items = session.items.with(0, { ...session.items[0], sets: changeSets(session.items[0].sets) });
  const body = { ...session, items, notes: `Edit ${context.model.createMarker()}` };
  await runWrite(context, (account) => saveSession(account, body, id));
}

export function addSetToSession(context) {
  return editSets(context, (sets) => [...sets, { kind: 'normal', reps: context.model.createMarker() }]);
}

export function removeSetFromSession(context) {
  return editSets(context, (sets) => sets.slice(1));
}

export async function removeSession(context) {
  const id = pickId(context.device.records.session, context.choice, isCompleted);
  if (id) await runWrite(context, (account) => deleteSessions(account, [id]));
}

export function editWorkout(context) {
  const id = pickId(context.device.records.workout, context.choice);
  const content = { title: `Workout ${context.model.createMarker()}`, items: WORKOUT.items };
  return runWrite(context, (account) => saveWorkout(account, content, id));
}

export async function removeWorkout(context) {
  const id = pickId(context.device.records.workout, context.choice);
  if (id) await runWrite(context, (account) => deleteWorkout(account, id));
}

export function changeSetting(context) {
  const { data, records } = context.device;
  const weeklyGoal = records.setting.weeklyGoal?.weeklyGoal ?? 0;
  return runWrite(context, () => saveSetting(data, 'weeklyGoal', (weeklyGoal % 7) + 1));
}
