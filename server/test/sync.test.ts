import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import {
  createPlanDocument,
  createSessionDocument,
  createWorkoutDocument,
  editDocument,
} from '../../test/harness/documents';
import { startTestServer } from '../../test/harness/test-server';

const server = await startTestServer();
afterAll(server.close);

let member;
beforeEach(async () => void (member = await server.createMember()));
const pullDocuments = async (since) => (await member.pullPage(since)).documents;

test('documents of every kind come back unchanged, in the order of their writes', async () => {
  const documents = [
    createPlanDocument(),
    createWorkoutDocument({ title: `'); drop table "users" <b>💪` }),
    createSessionDocument(),
    { kind: 'setting', id: 'language', body: { language: 'ru' } },
  ];
  await member.pushDocuments(...documents);
  expect(await pullDocuments()).toEqual(documents);
});

test('a pull returns only what changed after its revision', async () => {
  await member.pushDocuments(createWorkoutDocument());
  const { revision } = await member.pullPage();
  const plan = createPlanDocument();
  await member.pushDocuments(plan);
  expect(await pullDocuments(revision)).toEqual([plan]);
});

test('a session sent twice at once, and then again, exists once', async () => {
  const change = { document: createSessionDocument(), editIds: [randomUUID()] };
  await Promise.all([member.pushChanges(change), member.pushChanges(change)]);
  await member.pushChanges(change);
  expect(await pullDocuments()).toEqual([change.document]);
});

test('the later of two edits wins', async () => {
  const workout = createWorkoutDocument();
  const renamed = editDocument(workout, { title: 'Renamed' });
  await member.pushDocuments(workout);
  await member.pushDocuments(renamed);
  expect(await pullDocuments()).toEqual([renamed]);
});

test("a repeated request does not undo another device's edit", async () => {
  const change = { document: createWorkoutDocument(), editIds: [randomUUID()] };
  const renamed = editDocument(change.document, { title: 'Renamed' });
  await member.pushChanges(change);
  await member.pushDocuments(renamed);
  await member.pushChanges(change);
  expect(await pullDocuments()).toEqual([renamed]);
});

test('a delayed request does not undo the edit that superseded it', async () => {
  const first = { document: createWorkoutDocument(), editIds: [randomUUID()] };
  const second = {
    document: editDocument(first.document, { title: 'Renamed' }),
    editIds: [randomUUID(), ...first.editIds],
  };
  await member.pushChanges(second);
  await member.pushChanges(first);
  expect(await pullDocuments()).toEqual([second.document]);
});

test('a stale write does not revive a deletion, and its sender pulls the tombstone', async () => {
  const workout = createWorkoutDocument();
  await member.pushDocuments({ ...workout, body: null });
  const { revision } = await member.pullPage();
  await member.pushDocuments(workout);
  expect(await pullDocuments(revision)).toEqual([{ ...workout, body: null }]);
});

test('a stale write does not turn a completed session into an abandoned one', async () => {
  const session = createSessionDocument();
  await member.pushDocuments(session);
  await member.pushDocuments(editDocument(session, { state: 'abandoned', isDiscarded: true }));
  expect(await pullDocuments()).toEqual([session]);
});

test.each([
  ['a session that was logged in the app', {}, { workoutTitle: 'Imported' }],
  ['an edited import', { importedAt: '2027-01-05T10:00:00.000Z', isEdited: true, items: [] }, {}],
  ['a logged session, when it is undone,', {}, { state: 'removed', items: [] }],
])('a late import does not replace %s', async (_, storedFields, importedFields) => {
  const session = createSessionDocument(storedFields);
  await member.pushDocuments(session);
  await member.pushDocuments({
    ...createSessionDocument({ importedAt: '2027-01-06T10:00:00.000Z', ...importedFields }),
    id: session.id,
  });
  expect((await member.pullPage()).documents).toEqual([session]);
});

test('an import with fewer sets does not replace an earlier import of the session', async () => {
  const session = createSessionDocument({ importedAt: '2027-01-05T10:00:00.000Z' });
  await member.pushDocuments(session);
  await member.pushDocuments(editDocument(session, { importedAt: '2027-01-06T10:00:00.000Z', items: [] }));
  expect(await pullDocuments()).toEqual([session]);
});

test.each([
  ['a stale edit leaves', { isEdited: true }, 'removed'],
  ['a new import makes', { importedAt: '2027-01-06T10:00:00.000Z' }, 'completed'],
])('%s a deleted import (%j) %s', async (_, changes, state) => {
  const session = createSessionDocument({ importedAt: '2027-01-05T10:00:00.000Z' });
  await member.pushDocuments(editDocument(session, { state: 'removed', items: [] }));
  await member.pushDocuments(editDocument(session, changes));
  expect(await pullDocuments()).toMatchObject([{ body: { state } }]);
});

test('a document of more than 250,000 characters is refused', async () => {
  const item = { exerciseId: 'plank', sets: Array(70).fill({ kind: 'normal', reps: 1, notes: 'x'.repeat(2000) }) };
  const { body } = await member.pushDocuments(createSessionDocument({ items: [item, item] }));
  expect(body.fields).toEqual({ 'changes.0.document': expect.stringContaining('250000') });
});

test('a completed session can be deleted', async () => {
  const session = createSessionDocument();
  await member.pushDocuments(session);
  await member.pushDocuments({ ...session, body: null });
  expect(await pullDocuments()).toEqual([{ ...session, body: null }]);
});

test('the response to a push has the stored document of each ignored change', async () => {
  const workout = createWorkoutDocument();
  await member.pushDocuments({ ...workout, body: null });
  const { body } = await member.pushDocuments(workout, createPlanDocument());
  expect(body.documents).toEqual([{ ...workout, body: null }]);
});

test('a push with a revision that the server never issued stores nothing', async () => {
  const changes = [{ document: createWorkoutDocument(), editIds: [randomUUID()] }];
  await expect(member.callApi('pushChanges', { changes, knownRevision: 1 })).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await pullDocuments()).toEqual([]);
});

test('a version from the future does not block later edits', async () => {
  const workout = createWorkoutDocument();
  const renamed = editDocument(workout, { title: 'Renamed' });
  await member.pushChanges({ document: workout, editIds: [randomUUID()], version: Number.MAX_SAFE_INTEGER });
  await member.pushDocuments(renamed);
  expect(await pullDocuments()).toEqual([renamed]);
});

test("revisions increase even if the database's clock has been set back", async () => {
  const futureRevision = Date.parse('2100-01-01') * 1000;
  await server.runSql('insert into revision_counters values ($1, $2)', [member.id, futureRevision]);
  const documents = [createPlanDocument(), createPlanDocument()];
  await member.pushDocuments(...documents);
  expect(await pullDocuments(futureRevision)).toEqual(documents);
});

test('pages that are pulled during concurrent pushes miss no document', async () => {
  const batches = Array.from({ length: 12 }, () =>
    Array.from({ length: 20 }, () => [createPlanDocument(), createSessionDocument()]).flat(),
  );
  let isPushing = true;
  const pushing = Promise.all(batches.map((batch) => member.pushDocuments(...batch))).finally(
    () => (isPushing = false),
  );

  const pulledIds = [];
  let page = { revision: 0 };
  let wasPushing;
  do {
    wasPushing = isPushing;
    page = await member.pullPage(page.revision);
    pulledIds.push(...page.documents.map(({ id }) => id));
  } while (wasPushing || page.hasMore);

  await pushing;
  expect(pulledIds.sort()).toEqual(
    batches
      .flat()
      .map(({ id }) => id)
      .sort(),
  );
});

test("a member cannot read another's documents", async () => {
  await (
    await server.createMember()
  ).pushDocuments(createWorkoutDocument(), createSessionDocument(), createPlanDocument());
  expect(await pullDocuments()).toEqual([]);
});

test("a member cannot overwrite or delete another's documents with their ids", async () => {
  const [workout, session] = [createWorkoutDocument(), createSessionDocument()];
  await member.pushDocuments(workout, session);
  const stranger = await server.createMember();
  await stranger.pushDocuments(
    { ...editDocument(workout, { title: 'Overwritten' }), userId: member.id },
    { ...session, body: null },
  );
  expect(await pullDocuments()).toEqual([workout, session]);
});
