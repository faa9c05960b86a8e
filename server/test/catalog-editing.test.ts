import { randomBytes } from 'node:crypto';
import { readSnapshot } from '@workout/catalog/snapshot';
import { CatalogSchema } from '@workout/core/model/catalog';
import pg from 'pg';
import * as v from 'valibot';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { runAdminStatement } from '../../dev/databases';
import { loadEnvironment } from '../../dev/environment';
import { startTestServer } from '../../test/harness/test-server';
import { loadCatalog } from '../src/features/catalog/load-catalog';

const snapshot = readSnapshot();
const editorRole = `workout_exercise_test_editor_${randomBytes(6).toString('hex')}`;
const { databaseUrl } = loadEnvironment();
await runAdminStatement(databaseUrl, `create role ${editorRole}; grant ${editorRole} to current_user`);
afterAll(() => runAdminStatement(databaseUrl, `drop role ${editorRole}`));

let server;
let editor;
beforeEach(async () => {
  server = await startTestServer();
  editor = new pg.Client(server.databaseUrl);
  await editor.connect();
  await editor.query(`call grant_catalog_editing('${editorRole}'); set role ${editorRole}`);
});
afterEach(async () => {
  await editor.end();
  await server.close();
});

const fetchCatalog = async () => (await server.sendRequest('GET', '/catalog')).body;
const fetchPlank = async () => (await fetchCatalog()).exercises.find(({ id }) => id === 'plank');
const sortById = (rows) => rows.toSorted((left, right) => left.id.localeCompare(right.id));
const renamePlank = () =>
  editor.query(`update exercises set names = names || '{"en": "Front Hold"}' where id = 'plank'`);

function loadChangedSnapshot(versionOffset) {
  const exercises = snapshot.exercises.map((exercise) => ({ ...exercise, difficulty: 3 }));
  return loadCatalog(server.database, { ...snapshot, version: snapshot.version + versionOffset, exercises });
}

test('an unedited catalog equals the snapshot, with its version', async () => {
  const { version, exercises, workouts } = v.parse(CatalogSchema, await fetchCatalog());
  expect([version, sortById(exercises), sortById(workouts)]).toEqual([
    snapshot.version,
    sortById(snapshot.exercises),
    sortById(snapshot.workouts),
  ]);
});

test.each([
  ['br, gzip;q=0.5', 'gzip'],
  ['gzip;q=0, identity', null],
  ['identity', null],
])('with Accept-Encoding "%s", the encoding of the catalog is %s', async (acceptEncoding, expectedEncoding) => {
  const response = await fetch(`${server.url}/catalog`, { headers: { 'Accept-Encoding': acceptEncoding } });
  expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
  expect((await response.json()).version).toBe(snapshot.version);
});

test('an edit increases the version and is served at once', async () => {
  const { version } = await fetchCatalog();
  await renamePlank();
  expect((await server.sendRequest('GET', '/catalog/version')).body.version).toBeGreaterThan(version);
  expect((await fetchPlank()).names.en).toBe('Front Hold');
});

test('an editor reaches only exercises and ready-made workouts', async () => {
  const { rows } = await editor.query(`
    select relname from pg_class
    where relkind = 'r' and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')
      and has_table_privilege(oid, 'select, insert, update, delete')
    order by relname`);
  expect(rows.map(({ relname }) => relname)).toEqual(['exercises', 'ready_made_workouts']);
});

test('constraints refuse a bad edit of an exercise', async () => {
  const errorsByAssignment = {
    "names = names - 'ru'": 'names_in_every_language',
    [`names = names || '{"de": " "}'`]: 'names_in_every_language',
    [`instructions = instructions || '{"en": ["One", "Two"]}'`]: 'three_to_six_steps',
    "aliases = array['Hold', null]": 'aliases_not_blank',
    "primary_muscle = 'neck'": 'primary_muscle_known',
    "needs = array['sofa']": 'needs_known',
    'difficulty = 4': 'difficulty_1_to_3',
    "video_url = 'javascript:alert(1)'": 'video_url_is_media_path_or_https',
    "id = 'front-hold'": 'cannot change',
    'is_retired = true': 'would use exercise plank',
  };
  for (const [assignment, error] of Object.entries(errorsByAssignment)) {
    await expect(editor.query(`update exercises set ${assignment} where id = 'plank'`), assignment).rejects.toThrow(
      error,
    );
  }
});

test('constraints refuse a bad edit of a ready-made workout', async () => {
  const errorsByAssignment = {
    "goal = 'core'": 'ready_made_workouts_goal_unique',
    "items = '[]'": 'items_within_limits',
    "items = jsonb_set(items, '{0,sets}', '11')": 'items_within_limits',
    "items = jsonb_set(items, '{0,reps}', '10')": 'items_within_limits',
    [`items = jsonb_set(items, '{0,exerciseId}', '"unknown"')`]: 'would use exercise unknown',
  };
  for (const [assignment, error] of Object.entries(errorsByAssignment)) {
    await expect(
      editor.query(`update ready_made_workouts set ${assignment} where id = 'first-steps'`),
      assignment,
    ).rejects.toThrow(error);
  }
});

test('not even the owner can delete an exercise or a ready-made workout', async () => {
  await expect(server.runSql(`delete from exercises where id = 'v-up'`)).rejects.toThrow('set is_retired instead');
  await expect(server.runSql('delete from ready_made_workouts')).rejects.toThrow('exactly one workout');
});

test('a retired exercise stays in the catalog', async () => {
  await editor.query(`update exercises set is_retired = true where id = 'v-up'`);
  expect((await fetchCatalog()).exercises.filter(({ isRetired }) => isRetired)).toMatchObject([{ id: 'v-up' }]);
});

describe('loading a snapshot', () => {
  test('keeps the edited column and updates the others, release after release', async () => {
    await renamePlank();
    await loadChangedSnapshot(1);
    await loadChangedSnapshot(2);
    expect(await fetchPlank()).toMatchObject({ names: { en: 'Front Hold' }, difficulty: 3 });
  });

  test('increases the version of an edited catalog', async () => {
    await renamePlank();
    const { version } = await fetchCatalog();
    await loadChangedSnapshot(1);
    expect((await fetchCatalog()).version).toBeGreaterThan(version);
  });

  test('restores a row whose editor_changes were cleared', async () => {
    await renamePlank();
    await editor.query(`update exercises set editor_changes = '{}' where id = 'plank'`);
    await loadChangedSnapshot(1);
    expect((await fetchPlank()).names.en).toBe('Plank');
  });

  test('does nothing if the snapshot is older', async () => {
    await loadChangedSnapshot(-1);
    expect((await fetchPlank()).difficulty).toBe(1);
  });
});
