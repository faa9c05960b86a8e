import fc from 'fast-check';
import * as v from 'valibot';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createPlanDocument, createSessionDocument } from '../../test/harness/documents';
import { addLocalDays, getWeek, LocalDateSchema } from '../src/model/local-date';
import { getPlanState } from '../src/model/plan';
import { countGoalWeeks, countStreakDays } from '../src/model/streak';

const TIME_ZONES = ['UTC', 'America/Los_Angeles', 'America/Santiago', 'Asia/Shanghai', 'Pacific/Kiritimati'];
const DAY_MS = 86_400_000;
const dayNumbers = fc.integer({ min: 17_000, max: 24_000 });
const toDate = (dayNumber) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
const createSessions = (dates, overrides) =>
  dates.map((localDate) => createSessionDocument({ localDate, ...overrides }).body);

afterEach(() => vi.unstubAllEnvs());

describe('local dates', () => {
  test.each(TIME_ZONES)('adding days ignores daylight saving time in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    fc.assert(
      fc.property(dayNumbers, fc.integer({ min: -400, max: 400 }), (dayNumber, offset) => {
        expect(addLocalDays(toDate(dayNumber), offset)).toBe(toDate(dayNumber + offset));
      }),
    );
  });

  test('a date must exist', () => {
    expect(
      ['2027-02-28', '2027-02-29', '2027-02-30', '2028-02-29'].filter((date) => v.is(LocalDateSchema, date)),
    ).toEqual(['2027-02-28', '2028-02-29']);
  });

  test('a week starts on the given weekday', () => {
    expect(getWeek('2027-01-10', 1)).toEqual({ firstDate: '2027-01-04', lastDate: '2027-01-10' });
    expect(getWeek('2027-01-10', 0)).toEqual({ firstDate: '2027-01-10', lastDate: '2027-01-16' });
  });
});

describe('the streak', () => {
  test.each([
    ['includes today', ['2027-01-01', '2026-12-31'], 2],
    ['counts from yesterday if today has no session', ['2026-12-31', '2026-12-30'], 2],
    ['is 0 after a day without a session', ['2026-12-30'], 0],
    ['counts two sessions on one day once', ['2027-01-01', '2027-01-01'], 1],
    ['ignores a date after today', ['2027-01-02'], 0],
  ])('%s', (_, dates, expected) => {
    expect(countStreakDays(createSessions(dates), '2027-01-01')).toBe(expected);
  });

  test('ignores abandoned sessions', () => {
    expect(countStreakDays(createSessions(['2027-01-01'], { state: 'abandoned' }), '2027-01-01')).toBe(0);
  });

  test('ends at the first gap, whatever precedes it', () => {
    fc.assert(
      fc.property(
        dayNumbers,
        fc.integer({ min: 1, max: 40 }),
        fc.array(fc.integer({ min: 1, max: 30 })),
        (today, length, earlierOffsets) => {
          const offsets = [...Array(length).keys(), ...earlierOffsets.map((offset) => length + offset)];
          expect(countStreakDays(createSessions(offsets.map((offset) => toDate(today - offset))), toDate(today))).toBe(
            length,
          );
        },
      ),
    );
  });
});

describe('a plan for 2027-01-04', () => {
  const plan = createPlanDocument({ date: '2027-01-04' }).body;
  test.each([
    ['is planned until its day ends', [], '2027-01-04', 'planned'],
    ['is missed afterwards', [], '2027-01-05', 'missed'],
    ['is done by a session of its workout and date', createSessions(['2027-01-04']), '2027-01-09', 'done'],
    ['is not done by a session on another date', createSessions(['2027-01-05']), '2027-01-09', 'missed'],
    [
      'is not done by another workout',
      createSessions(['2027-01-04'], { workoutId: 'solid-core' }),
      '2027-01-09',
      'missed',
    ],
    [
      'is not done by an abandoned session',
      createSessions(['2027-01-04'], { state: 'abandoned' }),
      '2027-01-09',
      'missed',
    ],
  ])('%s', (_, sessions, today, expected) => {
    expect(getPlanState(plan, sessions, today)).toBe(expected);
  });
});

test.each([
  ['includes this week once its goal is met', ['2027-01-11', '2027-01-17', '2027-01-04', '2027-01-10'], 2],
  ['survives the start of a week', ['2027-01-11', '2027-01-04', '2027-01-10'], 1],
  ['ends at a week below the goal', ['2027-01-10', '2027-01-02', '2027-01-03'], 0],
])('the streak of a weekly goal %s', (_, dates, expectedCount) => {
  expect(countGoalWeeks(createSessions(dates), 2, '2027-01-11')).toBe(expectedCount);
});
