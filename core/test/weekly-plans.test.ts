import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { createPlanDocument, createSessionDocument } from '../../test/harness/documents';
import { addLocalDays } from '../src/model/local-date';
import { listOccurrences, removeOccurrence, truncatePlan } from '../src/model/plan';
import { listReminders } from '../src/model/reminders';

const MONDAY = '2027-01-04';
const createSeries = (weekdays, overrides) =>
  createPlanDocument({ date: MONDAY, repeat: { weekdays, lastDate: null, skippedDates: [] }, ...overrides }).body;
const listPlannedDates = (plan, lastDate = '2027-06-01') =>
  listOccurrences(plan ? [plan] : [], { firstDate: '2026-12-01', lastDate }).map(({ date }) => date);

const dateArbitrary = fc.integer({ min: -10, max: 60 }).map((dayCount) => addLocalDays(MONDAY, dayCount));
const planArbitrary = fc
  .option(
    fc.record({
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      lastDate: fc.option(dateArbitrary),
      skippedDates: fc.array(dateArbitrary),
    }),
    { nil: undefined },
  )
  .map((repeat) => createSeries([], { repeat }));

afterEach(() => vi.unstubAllEnvs());

test('a series occurs on its weekdays from its start', () => {
  expect(listPlannedDates(createSeries([1, 4]), '2027-01-12')).toEqual(['2027-01-04', '2027-01-07', '2027-01-11']);
});

test('ending a plan keeps exactly its earlier days', () => {
  fc.assert(
    fc.property(planArbitrary, dateArbitrary, (plan, endDate) => {
      expect(listPlannedDates(truncatePlan(plan, endDate))).toEqual(
        listPlannedDates(plan).filter((date) => date < endDate),
      );
    }),
  );
});

test('removing one day keeps all others', () => {
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const [firstDate, ...otherDates] = listPlannedDates(plan);
      expect(listPlannedDates(removeOccurrence(plan, firstDate))).toEqual(otherDates);
    }),
  );
});

test('only the nearest 50 reminders are scheduled', () => {
  const reminders = listReminders([createSeries([0, 1, 2, 3, 4, 5, 6])], [], Date.parse(`${MONDAY}T10:00`));
  expect(reminders.map(({ plan }) => plan.date)).toEqual(
    Array.from({ length: 50 }, (_, index) => addLocalDays(MONDAY, index + 1)),
  );
});

test('a plan that is done has no reminder', () => {
  const sessions = [createSessionDocument({ localDate: MONDAY }).body];
  const [reminder] = listReminders([createSeries([1], { time: '18:00' })], sessions, Date.parse(`${MONDAY}T10:00`));
  expect(reminder.plan.date).toBe('2027-01-11');
});

test('a reminder keeps its wall-clock time when daylight saving time starts', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const reminders = listReminders([createSeries([1], { time: '07:00' })], [], Date.parse('2027-03-07T12:00Z'));
  expect(reminders.slice(0, 2).map(({ at }) => new Date(at).toISOString())).toEqual([
    '2027-03-08T15:00:00.000Z',
    '2027-03-15T14:00:00.000Z',
  ]);
});
