import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  bendKnees,
  createPose,
  derivePose,
  getBone,
  getLandmark,
  measureClearance,
  mirrorPose,
  placeLandmark,
  STANDING,
} from '../src/authoring';
import { MAN, WOMAN } from '../src/body/bodies';
import { rotateLocally, rotateVector, toVector, transformPoint } from '../src/math/vector';
import { buildSkeleton } from '../src/rig/build-skeleton';
import { solvePose } from '../src/rig/solve-pose';
import { solveTwoBoneIk } from '../src/rig/two-bone-ik';

fc.configureGlobal({ seed: 300, numRuns: 200 });

/** Uniform, unlike `fc.double`, which favours values near zero. */
function generateNumber(min: number, max: number) {
  return fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
}

const bodies = fc.constantFrom(WOMAN, MAN);
const directions = fc
  .tuple(generateNumber(-1, 1), generateNumber(-1, 1), generateNumber(-1, 1))
  .map(toVector)
  .filter((vector) => vector.length() > 0.1)
  .map((vector) => vector.normalize());

describe('two-bone IK', () => {
  function generateChain(minDistance: number, maxDistance: number) {
    return fc
      .record({
        direction: directions,
        pole: directions,
        distance: generateNumber(minDistance, maxDistance),
        flexionSign: fc.constantFrom(1, -1),
      })
      .filter(({ direction, pole }) => Math.abs(direction.dot(pole)) < 0.99)
      .map(({ direction, pole, distance, flexionSign }) => {
        const reach = direction.clone().multiplyScalar(distance);
        const { upperRotation, flexion } = solveTwoBoneIk({
          reach,
          pole,
          upperLength: 0.4,
          lowerLength: 0.3,
          flexionSign,
        });
        const joint = rotateVector([0, -0.4, 0], upperRotation);
        const end = rotateVector([0, -0.3, 0], rotateLocally(upperRotation, 'x', flexionSign * flexion)).add(joint);
        return { reach, pole, joint, end };
      });
  }

  test('reaches any target in range', () => {
    fc.assert(
      fc.property(generateChain(0.11, 0.69), ({ end, reach }) => {
        expect(end.distanceTo(reach)).toBeLessThan(1e-6);
      }),
    );
  });

  test('bends toward the pole', () => {
    fc.assert(
      fc.property(generateChain(0.11, 0.69), ({ joint, pole, reach }) => {
        expect(joint.clone().projectOnPlane(reach).angleTo(pole.clone().projectOnPlane(reach))).toBeLessThan(1e-4);
      }),
    );
  });

  test('points straight at a target out of range', () => {
    fc.assert(
      fc.property(generateChain(0.71, 2), ({ end, reach }) => {
        expect(end.distanceTo(reach.clone().setLength(0.7))).toBeLessThan(1e-6);
      }),
    );
  });
});

describe('targets and goals', () => {
  test('a grip lands on any bar position in reach', () => {
    const targets = fc.tuple(generateNumber(0.1, 0.4), generateNumber(1.15, 1.75), generateNumber(0.25, 0.45));
    fc.assert(
      fc.property(bodies, targets, (body, target) => {
        const skeleton = buildSkeleton(createPose({ arms: { target, thumb: 'inward', hand: 'grip' } }), body);
        expect(getLandmark(skeleton, 'leftGrip').distanceTo(toVector(target))).toBeLessThan(0.002);
      }),
    );
  });

  test('a foot touches the floor at any heel raise', () => {
    fc.assert(
      fc.property(bodies, generateNumber(-60, 110), (body, heelRaise) => {
        const pose = derivePose(STANDING, { pelvis: { y: 0.7 }, legs: { heelRaise } });
        expect(measureClearance(buildSkeleton(pose, body), 'foot')).toBeCloseTo(0, 3);
      }),
    );
  });

  test('knee and balance goals are met together at any depth', () => {
    fc.assert(
      fc.property(bodies, generateNumber(10, 120), generateNumber(0, 60), (body, kneeFlexion, pitch) => {
        const { skeleton } = solvePose(
          derivePose(STANDING, { pelvis: { pitch }, goals: { 'pelvis.y': bendKnees(kneeFlexion) } }),
          body,
        );
        expect(skeleton.legs.left.flexion).toBeCloseTo(kneeFlexion, 0);
        expect(Math.abs(getLandmark(skeleton, 'centerOfMass').z)).toBeLessThan(0.02);
      }),
    );
  });

  test('setting a number removes the inherited goal that solved it', () => {
    expect(Object.keys(derivePose(STANDING, { pelvis: { y: 0.8 } }).goals)).toEqual(['pelvis.z']);
  });

  test('a hand direction without a target is an error', () => {
    expect(() => derivePose(STANDING, { arms: { thumb: 'up' } })).toThrow('requires "target"');
  });
});

describe('mirrorPose', () => {
  const angles = generateNumber(-30, 30);
  const offsets = generateNumber(-0.15, 0.15);
  const spines = fc.record({ flexion: angles, sideBend: angles, twist: angles });
  const poses = fc
    .record({
      pelvis: fc.record({ y: generateNumber(0.6, 0.8), yaw: angles, pitch: angles, roll: angles, twist: angles }),
      spine: spines,
      neck: spines,
      leftArm: fc.record({
        flexion: angles,
        abduction: angles,
        rotation: angles,
        supination: angles,
        wrist: angles,
        shrug: angles,
        retraction: angles,
      }),
      rightArm: fc.record({
        anchor: fc.constantFrom('sternum', 'leftKnee', 'leftWrist'),
        target: fc.tuple(offsets, offsets, offsets),
        palm: directions.map((vector) => vector.toArray()),
      }),
      leftLeg: fc.record({
        target: fc.tuple(offsets, offsets, offsets),
        toeOut: angles,
        heelRaise: angles,
        slope: angles,
      }),
      rightLeg: fc.record({ flexion: angles, abduction: angles, rotation: angles, ankle: angles }),
      goals: offsets.map((x) => ({ 'pelvis.x': placeLandmark('leftHip', 'x', x) })),
    })
    .map((changes) => createPose(changes));

  test('is its own inverse', () => {
    fc.assert(
      fc.property(poses, (pose) => {
        expect(mirrorPose(mirrorPose(pose))).toEqual(pose);
      }),
    );
  });

  test('reflects the solved skeleton', () => {
    fc.assert(
      fc.property(poses, bodies, (pose, body) => {
        const original = solvePose(pose, body).skeleton;
        const mirrored = solvePose(mirrorPose(pose), body).skeleton;
        for (const bone of ['head', 'deltoid', 'forearm', 'hand', 'shin', 'toes'] as const) {
          for (const [side, otherSide] of [
            ['left', 'right'],
            ['right', 'left'],
          ] as const) {
            const expected = transformPoint([0.1, 0.2, 0.3], getBone(original, bone, side));
            const actual = transformPoint([-0.1, 0.2, 0.3], getBone(mirrored, bone, otherSide));
            expect(actual.setX(-actual.x).distanceTo(expected)).toBeLessThan(1e-4);
          }
        }
      }),
    );
  });
});
