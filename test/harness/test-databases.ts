import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, prepareDatabase, replaceDatabaseName, runAdminStatement } from '../../dev/databases';
import { loadEnvironment } from '../../dev/environment';

function createDatabaseName() {
  return `workout_exercise_test_${randomBytes(6).toString('hex')}`;
}

function dropDatabase(name) {
  return runAdminStatement(loadEnvironment().databaseUrl, `drop database ${name}`);
}

export async function createEmptyDatabase() {
  const name = createDatabaseName();
  const url = replaceDatabaseName(loadEnvironment().databaseUrl, name);
  await createDatabaseIfMissing(url);
  return { name, url, drop: () => dropDatabase(name) };
}

/** The global setup of every test runner: migrates one template database. Returns the teardown. */
export default async function createTemplateDatabase() {
  const { name, url, drop } = await createEmptyDatabase();
  await prepareDatabase(url);
  process.env.TEST_TEMPLATE_DATABASE = name;
  return drop;
}

export async function cloneTemplateDatabase() {
  const { databaseUrl } = loadEnvironment();
  const name = createDatabaseName();
  await runAdminStatement(databaseUrl, `create database ${name} template ${process.env.TEST_TEMPLATE_DATABASE}`);
  return { url: replaceDatabaseName(databaseUrl, name), drop: () => dropDatabase(name) };
}
