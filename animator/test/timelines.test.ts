import { expect, test } from 'vitest';
import {
  alternateSides,
  createRep,
  createSequence,
  derivePose,
  getLandmark,
  measureClearance,
  STANDING,
} from '../src/authoring';
import { MAN } from '../src/body/bodies';
import { sampleTimeline } from '../src/motion/sample-timeline';

const leftCurl = createRep(STANDING, derivePose(STANDING, { leftArm: { elbow: 120 } }), { firstPhase: 'concentric' });

test('alternating reps share more than a third of their frames', () => {
  const { samples } = sampleTimeline(alternateSides(leftCurl), MAN);
  expect(new Set(samples).size / samples.length).toBeLessThan(2 / 3);
});

test('the second of two alternating reps moves the other arm', () => {
  const { samples, peakIndex } = sampleTimeline(alternateSides(leftCurl), MAN);
  const { arms } = samples[samples.length / 2 + peakIndex]!.skeleton;
  expect([arms.left.flexion, arms.right.flexion]).toEqual([10, 120]);
});

test('a foot lifts while it steps', () => {
  const stepped = derivePose(STANDING, { leftLeg: { target: [0.135, 0, 0.5] } });
  const { samples } = sampleTimeline(createSequence(STANDING, [{ to: stepped, seconds: 1 }]), MAN);
  expect(measureClearance(samples[15]!.skeleton, 'leftFoot')).toBeGreaterThan(0.05);
});

test('a jump reaches its height halfway through the flight', () => {
  const { samples } = sampleTimeline(createSequence(STANDING, [{ to: STANDING, seconds: 0.4, jumpHeight: 0.2 }]), MAN);
  expect(getLandmark(samples[6]!.skeleton, 'midFoot').y).toBeCloseTo(0.2);
});
