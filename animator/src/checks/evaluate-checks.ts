import type { Animation } from '../motion/animate';
import type { Motion } from '../motion/motion';
import { checkBodyInBody, checkGearInBody, checkSinking, checkWeightCollisions } from './collision-checks';
import { checkBalance, checkHovering, checkSliding } from './contact-checks';
import { checkFrameJumps, checkLoop, checkReach } from './continuity-checks';
import { checkGrips, checkLoadContact } from './grip-checks';
import type { CheckResult } from './results';
import { checkRules } from './rule-checks';
import { takeSnapshots } from './snapshots';
import { checkMuscleVisibility } from './visibility-check';

/** The result of every form check, passed or not, for both bodies. */
export function evaluateChecks(motion: Motion, animations: Animation[]): CheckResult[] {
  const views = animations.map((animation) => {
    const sequence = takeSnapshots(animation);
    return { animation, sequence, snapshots: [...new Set(sequence)] };
  });
  const bodyResults = views.flatMap(({ animation, sequence, snapshots }) =>
    [
      ...checkReach(animation),
      ...checkSinking(snapshots),
      ...checkHovering(motion, snapshots),
      ...checkSliding(motion, sequence),
      ...checkBalance(motion, animation, snapshots),
      ...checkGrips(snapshots),
      ...checkLoadContact(snapshots),
      ...checkGearInBody(snapshots),
      ...checkBodyInBody(snapshots),
      ...checkWeightCollisions(snapshots),
      ...checkFrameJumps(motion, animation),
      ...checkLoop(animation),
      ...checkRules(motion, snapshots),
    ].map((result) => ({ ...result, bodyName: animation.body.name })),
  );
  const visibilityResults = checkMuscleVisibility(
    motion,
    views.map(({ snapshots }) => snapshots),
  );
  return [...bodyResults, ...visibilityResults.map((result) => ({ ...result, bodyName: 'both' }))];
}
