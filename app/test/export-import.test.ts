import { readSnapshot } from '@workout/catalog/snapshot';
import { readHistory } from '@workout/core/history/read-history';
import { writeHistory } from '@workout/core/history/write-history';
import { SessionSchema, SET_KINDS } from '@workout/core/model/session';
import { filterLinkedItems } from '@workout/core/model/superset';
import * as fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createSessionDocument } from '../../test/harness/documents';
import { planImport } from '../src/data/import/import-plan';
import { EMPTY_ACCOUNT_RECORDS } from '../src/data/records';

const CUSTOM_ID = '0b0e6c7a-52d1-4c0f-8a57-0f4f0a1e9b11';
const exercises = readSnapshot().exercises.filter(({ id }) => ['plank', 'barbell-bench-press'].includes(id));

const createOptional = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const createHundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'=+-@＝\'",;|\\\n\r\t nr?\uFFFDA1é卧💪'), maxLength: 12 })
  .map((text) => text.trim() || 'A');
const setArbitrary = fc
  .record({
    kind: fc.constantFrom(...SET_KINDS),
    reps: createOptional(fc.integer({ min: 1, max: 9999 })),
    durationSec: createOptional(fc.integer({ min: 1, max: 86_400 })),
    distanceMeters: createOptional(createHundredths(1, 100_000_000)),
    weight: createOptional(fc.record({ value: createHundredths(0, 300_000), unit: fc.constantFrom('kg', 'lb') })),
    rpe: createOptional(createHundredths(100, 1000)),
    notes: createOptional(textArbitrary),
  })
  .filter((set) => set.reps ?? set.durationSec ?? set.distanceMeters);
const itemArbitrary = fc.record({
  exerciseId: fc.constantFrom('plank', 'barbell-bench-press', CUSTOM_ID),
  sets: fc.array(setArbitrary, { maxLength: 3 }),
  notes: createOptional(textArbitrary),
  isSupersetWithNext: fc.boolean(),
});
const sessionArbitrary = fc.record({
  id: fc.uuid({ version: 4 }),
  workoutId: fc.constantFrom(null, 'first-steps'),
  workoutTitle: textArbitrary,
  state: fc.constant('completed'),
  isDiscarded: fc.constant(false),
  startedAt: fc.constantFrom('2027-01-03T23:30:05.123Z', '2027-01-04T08:00:00.000Z'),
  endedAt: fc.constantFrom('2027-01-04T08:00:00.000Z', '2027-01-04T09:10:11.999Z'),
  localDate: fc.constantFrom('2027-01-03', '2027-01-04'),
  items: fc.array(itemArbitrary, { maxLength: 4 }).map((items) => filterLinkedItems(items, () => true)),
  notes: createOptional(textArbitrary),
});
const logArbitrary = fc.uniqueArray(sessionArbitrary, { selector: ({ id }) => id, maxLength: 4 });

/** By default, the custom exercise has the name of a catalog exercise. */
function exportLog(sessions, customName = 'Plank') {
  return writeHistory(sessions, (id) => ({
    name: exercises.find((exercise) => exercise.id === id)?.names.en ?? customName,
  }));
}

function importLog(text, storedSessions = [], version = {}) {
  const { sessions, problems } = readHistory(text, { exercises });
  expect(problems).toEqual([]);
  const records = {
    ...EMPTY_ACCOUNT_RECORDS,
    version,
    session: Object.fromEntries(storedSessions.map((session) => [session.id, session])),
    customExercise: {},
  };
  return planImport(sessions, { records, corrections: new Map(), defaultTitle: 'Free session' });
}

function serializeSessions(sessions) {
  return Array.from(sessions, (session) => JSON.stringify(v.parse(SessionSchema, session))).sort();
}

test('an export imports into an empty log unchanged', () => {
  fc.assert(
    fc.property(logArbitrary, (sessions) => {
      expect(serializeSessions(importLog(exportLog(sessions)).sessions.values())).toEqual(serializeSessions(sessions));
    }),
  );
});

test('a custom exercise keeps its id and name', () => {
  const { id, body } = createSessionDocument({ items: [{ exerciseId: CUSTOM_ID, sets: [] }] });
  fc.assert(
    fc.property(textArbitrary, (name) => {
      expect(importLog(exportLog([{ id, ...body }], name)).customExercises.get(CUSTOM_ID).name).toBe(name);
    }),
  );
});

test('an export adds nothing to the log that it came from', () => {
  fc.assert(
    fc.property(logArbitrary, (sessions) => {
      expect(importLog(exportLog(sessions), sessions).sessions.size).toBe(0);
    }),
  );
});

test('a session keeps its id on a device that has not pulled it yet', () => {
  const { id, body } = createSessionDocument();
  expect([...importLog(exportLog([{ id, ...body }])).sessions.keys()]).toEqual([id]);
});

test('a deleted session is restored under an id that has no tombstone', () => {
  const { id, body } = createSessionDocument();
  const { sessions } = importLog(exportLog([{ id, ...body }]), [], { [`session/${id}`]: {} });
  expect(sessions.size).toBe(1);
  expect(sessions.has(id)).toBe(false);
});

test('no cell starts a formula, at whichever separator a spreadsheet splits the file', () => {
  fc.assert(
    fc.property(logArbitrary, textArbitrary, (sessions, customName) => {
      const cells = exportLog(sessions, customName).split(/[,;\t|\r\n]/);
      expect(cells.filter((cell) => /^[\s"]*[=+@-]/.test(cell.normalize('NFKC')))).toEqual([]);
    }),
  );
});
