import { addLocalDays, toLocalDate } from '@workout/core/model/local-date';
import { mergeSettings } from '@workout/core/model/settings';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { saveDocument } from '../../app/src/data/documents';
import { saveSetting } from '../../app/src/data/settings';
import { deleteWorkout, saveWorkout } from '../../app/src/data/workouts';
import { createPlanDocument, createWorkoutDocument } from '../harness/documents';
import { openSignedInDevice, syncDevices } from '../harness/test-device';
import { startTestServer } from '../harness/test-server';

const server = await startTestServer();
afterAll(server.close);

let phone;
let tablet;
beforeEach(async () => {
  const member = await server.createMember();
  [phone, tablet] = await Promise.all([openSignedInDevice(server, member), openSignedInDevice(server, member)]);
});

const saveTitle = (device, title, id) => saveWorkout(device.account, createWorkoutDocument({ title }).body, id);

test('a session on each of two offline devices ends up on both', async () => {
  phone.goOffline();
  tablet.goOffline();
  const sessionIds = [await phone.completeSession(), await tablet.completeSession()];
  await syncDevices(phone, tablet);
  expect(Object.keys(phone.records.session).sort()).toEqual(sessionIds.sort());
  expect(tablet.records.session).toEqual(phone.records.session);
});

test('233 lb is still 233 lb after ten changes of unit and a sync', async () => {
  const sessionId = await phone.completeSession({ reps: 5, weight: { value: 233, unit: 'lb' } });
  for (let count = 0; count < 10; count += 1) await saveSetting(phone.data, 'units', count % 2 ? 'kg' : 'lb');
  await syncDevices(phone, tablet);
  expect(tablet.records.session[sessionId].items[0].sets[0].weight).toEqual({ value: 233, unit: 'lb' });
});

test('a session in progress stays on its device', async () => {
  await phone.startSession(2);
  await syncDevices(phone, tablet);
  expect([tablet.records.session, tablet.records.local.activeSession]).toEqual([{}, undefined]);
});

test('settings merge by field', async () => {
  phone.goOffline();
  tablet.goOffline();
  await saveSetting(phone.data, 'units', 'lb');
  await saveSetting(tablet.data, 'language', 'it');
  await syncDevices(phone, tablet);
  for (const device of [phone, tablet])
    expect(mergeSettings(device.records.setting)).toEqual({ units: 'lb', language: 'it' });
});

test('of two offline edits, the later arrival wins on both devices', async () => {
  const id = await saveTitle(phone, 'Original');
  await syncDevices(phone, tablet);
  tablet.goOffline();
  await saveTitle(tablet, 'From the tablet', id);
  await saveTitle(phone, 'From the phone', id);
  await syncDevices(phone, tablet);
  for (const device of [phone, tablet]) expect(device.records.workout[id].title).toBe('From the tablet');
});

test('an offline edit does not revive a deleted workout', async () => {
  const id = await saveTitle(phone, 'Original');
  await syncDevices(phone, tablet);
  tablet.goOffline();
  await saveTitle(tablet, 'Edited', id);
  await deleteWorkout(phone.account, id);
  await syncDevices(phone, tablet);
  for (const device of [phone, tablet]) expect(device.records.workout).toEqual({});
});

test('a pull does not overwrite an edit that was made during its request', async () => {
  const id = await saveTitle(phone, 'Original');
  await syncDevices(phone, tablet);
  await saveTitle(phone, 'From the phone', id);
  await phone.runSync();
  tablet.fetch = async (url, init) => {
    const response = await fetch(url, init);
    tablet.goOffline();
    await saveTitle(tablet, 'Unsent', id);
    return response;
  };
  await tablet.runSync();
  expect(tablet.records.workout[id].title).toBe('Unsent');
});

test('deleting a workout removes its future plans and keeps its past ones', async () => {
  const workoutId = await saveTitle(phone, 'Push day');
  const dates = [-1, 0, 1].map((offset) => addLocalDays(toLocalDate(Date.now()), offset));
  for (const date of dates) await saveDocument(phone.account, createPlanDocument({ workoutId, date }));
  await deleteWorkout(phone.account, workoutId);
  await syncDevices(phone, tablet);
  expect(Object.values(tablet.records.plan).map(({ date }) => date)).toEqual([dates[0]]);
});
