import { expect, test } from 'vitest';
import { formatResult } from '../src/checks/results';
import { STILL_SCENES } from './fixtures/still-scenes';
import { createStillMotion, findViolations } from './fixtures/violations';

test.each(Object.entries(STILL_SCENES))('%s passes the form checks', (_, { pose, ...overrides }) => {
  expect(findViolations(createStillMotion(pose, overrides)).map(formatResult)).toEqual([]);
});
