// Usage: npm run motions:check -- [--ranges] [--landmarks] [id ...]
import { parseArgs } from 'node:util';
import { evaluateChecks } from '../checks/evaluate-checks';
import { formatResult, isViolation } from '../checks/results';
import { animateMotion, type Animation } from '../motion/animate';
import { listMotionIds, loadMotion } from '../motion/load-motions';
import { getLandmark } from '../rig/skeleton';

// prettier-ignore
const PRINTED_LANDMARKS = [
  'pelvis', 'head', 'sternum', 'leftShoulder', 'leftElbow', 'leftGrip', 'rightGrip', 'leftKnee', 'rightKnee',
  'leftAnkle', 'rightAnkle',
] as const;

function printLandmarks({ body, frames, peakIndex }: Animation): void {
  for (const landmark of PRINTED_LANDMARKS) {
    const [start, peak] = [0, peakIndex].map((index) =>
      getLandmark(frames[index]!.skeleton, landmark)
        .toArray()
        .map((value) => value.toFixed(2))
        .join(', '),
    );
    console.log(`  ${body.name} ${landmark}: start [${start}], peak [${peak}]`);
  }
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { ranges: { type: 'boolean' }, landmarks: { type: 'boolean' } },
});

for (const id of positionals.length > 0 ? positionals : listMotionIds()) {
  try {
    const motion = await loadMotion(id);
    const animations = animateMotion(motion);
    const results = evaluateChecks(motion, animations);
    const violations = results.filter(isViolation);
    console.log(`${violations.length > 0 ? 'FAIL' : 'pass'} ${id}`);
    for (const result of values.ranges ? results : violations) console.log(`  ${formatResult(result)}`);
    if (values.landmarks) animations.forEach(printLandmarks);
    if (violations.length > 0) process.exitCode = 1;
  } catch (error) {
    console.log(`FAIL ${id}\n  ${String(error)}`);
    process.exitCode = 1;
  }
}
