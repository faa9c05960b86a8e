import fc from 'fast-check';
import * as v from 'valibot';
import { afterEach, expect, test, vi } from 'vitest';
import { createSessionDocument, createWorkoutDocument } from '../../test/harness/documents';
import { toLocalDate } from '../src/model/local-date';
import { getSchedule, rescheduleSession } from '../src/model/session-schedule';
import { toWorkoutItems } from '../src/model/session-to-workout';
import { WorkoutSchema } from '../src/model/workout';

const SESSION = createSessionDocument({ startedAt: '2027-01-04T17:00:12.345Z' }).body;

afterEach(() => vi.unstubAllEnvs());

test('an unchanged schedule keeps its timestamps in another time zone', () => {
  vi.stubEnv('TZ', 'Pacific/Kiritimati');
  expect(rescheduleSession(SESSION, getSchedule(SESSION))).toEqual(SESSION);
});

test.each(['UTC', 'Asia/Shanghai'])(
  'in %s, an entered session ends on its date and reads back as entered',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const scheduleArbitrary = fc.record({
      date: fc.constant('2027-02-01'),
      startTime: fc.constantFrom('00:00', '07:15', '23:40'),
      minutes: fc.integer({ min: 1, max: 1440 }),
    });
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        const session = rescheduleSession(SESSION, schedule);
        expect(toLocalDate(new Date(session.endedAt))).toBe(schedule.date);
        expect(getSchedule(session)).toEqual(schedule);
      }),
    );
  },
);

test('any session with a set becomes a valid workout', () => {
  const setArbitrary = fc.constantFrom(
    { reps: 150 },
    { durationSec: 2 },
    { distanceMeters: 5000 },
    { kind: 'warm_up', reps: 5 },
  );
  const itemArbitrary = fc.record({
    exerciseId: fc.constant('plank'),
    sets: fc.array(setArbitrary, { maxLength: 14, size: 'max' }),
  });
  fc.assert(
    fc.property(fc.array(itemArbitrary, { maxLength: 60, size: 'max' }), (otherItems) => {
      const items = toWorkoutItems({ items: [...SESSION.items, ...otherItems] });
      expect(v.is(WorkoutSchema, createWorkoutDocument({ items }).body)).toBe(true);
    }),
  );
});
