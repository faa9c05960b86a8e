import { expect, test } from 'vitest';
import { createSignature, findDuplicates, type MotionSignature } from '../src/checks/duplicates';
import { evaluateChecks } from '../src/checks/evaluate-checks';
import { formatResult, isViolation } from '../src/checks/results';
import { listSoundCues } from '../src/media/sound-cues';
import { animateMotion } from '../src/motion/animate';
import { listMotionIds, loadMotion } from '../src/motion/load-motions';

const motionIds = listMotionIds();
const reports = new Map<string, { violations: string[]; signature: MotionSignature; hasSound: boolean }>();

/** Solves each motion once for all the tests that need it. */
async function getReport(id: string) {
  if (!reports.has(id)) {
    const motion = await loadMotion(id);
    const animations = animateMotion(motion);
    reports.set(id, {
      violations: evaluateChecks(motion, animations).filter(isViolation).map(formatResult),
      signature: createSignature(id, animations[1]),
      hasSound: listSoundCues(motion.timeline).length > 0,
    });
  }
  return reports.get(id)!;
}

test.each(motionIds)('%s passes the form checks with both bodies', async (id) => {
  expect((await getReport(id)).violations).toEqual([]);
});

test('no two motions share both motion and gear', async () => {
  const signatures = (await Promise.all(motionIds.map(getReport))).map(({ signature }) => signature);
  expect(findDuplicates(signatures)).toEqual([]);
});

test('no motion is silent', async () => {
  const silentReports = (await Promise.all(motionIds.map(getReport))).filter(({ hasSound }) => !hasSound);
  expect(silentReports.map(({ signature }) => signature.id)).toEqual([]);
});

test('an unknown id is rejected', async () => {
  await expect(loadMotion('no-such-exercise')).rejects.toThrow('No motion file');
});
