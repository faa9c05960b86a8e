import fc from 'fast-check';
import * as environment from './environment-actions';
import * as member from './member-actions';

const STEP_COUNT = 150;

const WEIGHTED_ACTIONS = [
  [12, member.logNextSet],
  [4, member.finishSession],
  [4, member.recoverSession],
  [4, member.addSetToSession],
  [2, member.removeSetFromSession],
  [1, member.removeSession],
  [5, member.editWorkout],
  [1, member.removeWorkout],
  [2, member.changeSetting],
  [16, environment.advanceRequest],
  [10, environment.completeSync],
  [2, environment.resumeApp],
  [3, environment.loseRequest],
  [4, environment.loseResponse],
  [4, environment.deliverPastPush],
  [2, environment.killApp],
  [4, environment.killAppDuringTransaction],
  [1, environment.expireTokens],
  [8, environment.signInIfExpired],
  [4, environment.moveClock],
  [1, environment.changeTimeZone],
  [2, environment.fillDisk],
  [6, environment.freeDisk],
  [2, environment.backUpServer],
  [2, environment.restoreServer],
];

const stepArbitrary = fc.record({
  action: fc.oneof(...WEIGHTED_ACTIONS.map(([weight, action]) => ({ weight, arbitrary: fc.constant(action) }))),
  deviceIndex: fc.nat(1),
  choice: fc.nat(9999),
});

export function generateSchedule(seed) {
  const options = { seed, numRuns: STEP_COUNT, unbiased: true };
  return fc.sample(stepArbitrary, options);
}
