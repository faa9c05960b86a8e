import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

const UNITLESS_FILE = 'core/test/history-files/strong-comma.csv';

const runCommand = (...args) => spawnSync('npm', ['run', '-s', 'read-history', '--', ...args], { encoding: 'utf8' });

test('prints the counts as one JSON object', () => {
  const { status, stdout } = runCommand(UNITLESS_FILE, '--unit', 'kg');
  expect([status, JSON.parse(stdout)]).toEqual([0, { sessions: 2, sets: 5, reps: 143, matchedSets: 4, problems: [] }]);
});

test.each([
  ['a file without a unit', UNITLESS_FILE, '--unit kg'],
  ['another kind of file', 'package.json', 'No header row'],
])('exits with 1 and the cause for %s', (_, file, cause) => {
  expect(runCommand(file)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(cause) });
});
