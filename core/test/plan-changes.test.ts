import { expect, test } from 'vitest';
import { continueSeries } from '../src/model/plan-changes';

const createPart = (date, lastDate) => ({
  date,
  repeat: { seriesId: 'first', weekdays: [1], lastDate, skippedDates: [] },
});

test.each([
  ['keeps the end of a series', '2027-02-28', '2027-02-28'],
  ['keeps a series endless', null, null],
  ['restarts a series that ended before it', '2027-01-31', null],
])('a change from 1 February on %s', (_, seriesEnd, expectedEnd) => {
  const plans = { first: createPart('2027-01-04', '2027-01-17'), second: createPart('2027-01-18', seriesEnd) };
  expect(continueSeries(plans, 'first', createPart('2027-02-01', null)).repeat.lastDate).toBe(expectedEnd);
});
