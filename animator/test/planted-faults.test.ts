import { describe, expect, test } from 'vitest';
import {
  bendKnees,
  createBarbell,
  createHinge,
  createMedicineBall,
  createSequence,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  placeLandmark,
  STANDING,
  type Gear,
  type Motion,
  type Pose,
  type PoseChanges,
} from '../src/authoring';
import { createSignature, findDuplicates } from '../src/checks/duplicates';
import { FAMILY_RULES, type Family } from '../src/checks/family-rules';
import { createNordicBench } from '../src/gear/nordic-bench';
import { animateMotion } from '../src/motion/animate';
import { loadMotion } from '../src/motion/load-motions';
import { createStillMotion, findViolations } from './fixtures/violations';

function listFailedChecks(motion: Motion) {
  return findViolations(motion).map(({ check }) => check);
}

/** Applies `changes` to the pose that ends the first phase. */
async function plantFault(id: string, changes: PoseChanges): Promise<Motion> {
  const motion = await loadMotion(id);
  const phases = motion.timeline.phases.map((phase, index) =>
    index === 0 ? { ...phase, to: derivePose(phase.to, changes) } : phase,
  );
  return { ...motion, timeline: { ...motion.timeline, phases } };
}

function moveFromStanding(...poses: Pose[]) {
  return createStillMotion(STANDING, {
    timeline: createSequence(
      STANDING,
      poses.map((to) => ({ to, seconds: 0.1 })),
    ),
  });
}

const FAULTS: [fault: string, check: string, id: string, changes: PoseChanges][] = [
  ['a grip out of reach', 'unreachable target', 'barbell-back-squat', { arms: { target: [0.9, 0, 0] } }],
  [
    'a goal that its parameter cannot meet',
    'unmet goal',
    'dumbbell-curl',
    { goals: { 'neck.flexion': placeLandmark('head', 'y', 2) } },
  ],
  ['feet that drift', 'sliding', 'barbell-back-squat', { legs: { target: [0.28, 0, 0.075], isSliding: true } }],
  ['hands that drift', 'sliding', 'push-up', { arms: { target: [0.34, 0, 0.38], isSliding: true } }],
  ['hands in the floor', 'sinking', 'push-up', { arms: { target: [0.29, -0.03, 0.38] } }],
  ['hips off the bench', 'hovering', 'barbell-bench-press', { pelvis: { y: 0.6 } }],
  [
    'a bar behind the heels',
    'balance at rest',
    'barbell-back-squat',
    { goals: { 'pelvis.z': keepOverMidFoot('backRack', -0.17) } },
  ],
  ['a swing that falls over', 'balance in motion', 'kettlebell-swing', { pelvis: { z: 0.6 } }],
  ['a bar through the chest', 'gear in body', 'barbell-bench-press', { arms: { target: [0.37, -0.04, 0] } }],
  ['hips through the pad', 'soft gear in body', 'barbell-bench-press', { pelvis: { y: 0.48 } }],
  ['hips through the ball', 'ball in body', 'stability-ball-crunch', { pelvis: { y: 0.5 } }],
  ['a forearm through the trunk', 'body in body', 'dumbbell-curl', { arms: { flexion: 0, rotation: -85, elbow: 90 } }],
  [
    'dumbbells through each other',
    'weight in obstacle',
    'incline-dumbbell-press',
    { arms: { target: [0.11, 0.4, 0] } },
  ],
  ['hands beside the bar', 'grip gap', 'pull-up', { arms: { target: [0.33, 2.3, 0.05] } }],
  ['hands across the bar', 'grip angle', 'pull-up', { arms: { thumb: 'backward' } }],
  ['an over-bent elbow', 'joint range elbowFlexion', 'dumbbell-curl', { arms: { elbow: 165 } }],
  ['a half squat', 'technique kneeFlexion reached', 'barbell-back-squat', { goals: { 'pelvis.y': bendKnees(70) } }],
  ['knees that cave in', 'technique kneeTracking', 'barbell-back-squat', { legs: { kneeDirection: [-0.2, 0.6, 1] } }],
  ['a rounded back', 'technique spineFlexion', 'barbell-deadlift', { spine: { flexion: 30 } }],
  ['a swinging curl', 'technique trunkLean travel', 'dumbbell-curl', { pelvis: { pitch: -18 } }],
  ['a press without lockout', 'technique elbowFlexion reached', 'overhead-press', { arms: { target: [0.3, 0.55, 0] } }],
  ['a half bridge', 'technique hipFlexion reached', 'glute-bridge', { pelvis: { pitch: -100 } }],
];

describe('a fault in a pose', () => {
  test.each(FAULTS)('%s fails "%s"', async (_, check, id, changes) => {
    expect(listFailedChecks(await plantFault(id, changes))).toContain(check);
  });
});

describe('a fault in a timeline', () => {
  const armsRaised = derivePose(STANDING, { arms: { flexion: 120 } });

  test('an abrupt movement fails both jump checks', () => {
    expect(listFailedChecks(moveFromStanding(armsRaised, STANDING))).toEqual(
      expect.arrayContaining(['position jump', 'rotation jump']),
    );
  });

  test('a sequence that does not return to its start fails "loop seam"', () => {
    expect(listFailedChecks(moveFromStanding(armsRaised))).toContain('loop seam');
  });
});

describe('a fault in a scene', () => {
  test('a grip without gear fails "grip gap"', async () => {
    expect(listFailedChecks({ ...(await loadMotion('dumbbell-curl')), gear: [] })).toContain('grip gap');
  });

  test('a ball between distant hands fails "floating load"', () => {
    const pose = derivePose(STANDING, { arms: { flexion: 90, abduction: 20 } });
    expect(listFailedChecks(createStillMotion(pose, { gear: [createMedicineBall()] }))).toContain('floating load');
  });

  test('a Nordic curl under a roller that is not an anchor fails "balance in motion"', async () => {
    const benchWithoutAnchor: Gear = (setup) => ({
      fixedParts: createNordicBench()(setup).fixedParts?.map((part) => ({ ...part, isAnchor: false })),
    });
    const motion = { ...(await loadMotion('nordic-curl')), gear: [benchWithoutAnchor] };
    expect(listFailedChecks(motion)).toContain('balance in motion');
  });

  test('a sideways lean with anchored ankles fails "balance at rest"', async () => {
    const { timeline, gear } = await loadMotion('nordic-curl');
    const pose = derivePose(timeline.start, {
      pelvis: { roll: 45 },
      spine: { sideBend: 40 },
      leftLeg: { abduction: -25 },
    });
    expect(listFailedChecks(createStillMotion(pose, { gear }))).toContain('balance at rest');
  });

  test('a muscle that faces away from both cameras fails "muscle visibility"', () => {
    const camera = { azimuth: 0, elevation: 5 };
    expect(
      listFailedChecks(createStillMotion(STANDING, { primaryMuscles: ['midBack'], cameras: [camera, camera] })),
    ).toEqual(['muscle visibility']);
  });
});

describe('family rules', () => {
  const overArched = derivePose(createHinge(30), { spine: { flexion: -48 } });

  test.each(Object.keys(FAMILY_RULES) as Family[])('%s rejects an over-arched back', (family) => {
    expect(listFailedChecks(createStillMotion(overArched, { family }))).toContain('technique spineFlexion');
  });

  test('an exception replaces the rule for its measure', () => {
    const motion = createStillMotion(overArched, {
      rules: [keepWithin('spineFlexion', [-50, 0])],
      ruleExceptions: { spineFlexion: 'A backbend.' },
    });
    expect(listFailedChecks(motion)).not.toContain('technique spineFlexion');
  });

  test('an exception without a replacement rule is an error', () => {
    expect(() =>
      findViolations(createStillMotion(overArched, { ruleExceptions: { spineFlexion: 'A backbend.' } })),
    ).toThrow('requires a rule');
  });
});

describe('duplicates', () => {
  function compareMotions(...motions: Motion[]) {
    return findDuplicates(motions.map((motion) => createSignature(motion.id, animateMotion(motion)[1])));
  }

  test('a copy with a slightly different angle is a duplicate', async () => {
    const copy = { ...(await plantFault('dumbbell-curl', { arms: { elbow: 130 } })), id: 'copy' };
    expect(compareMotions(await loadMotion('dumbbell-curl'), copy)).toEqual([['dumbbell-curl', 'copy']]);
  });

  test('the same motion with other gear is not a duplicate', async () => {
    const curl = await loadMotion('dumbbell-curl');
    expect(compareMotions(curl, { ...curl, id: 'copy', gear: [createBarbell()] })).toEqual([]);
  });
});
