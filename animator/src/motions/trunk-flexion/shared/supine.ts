import {
  type ArmChanges,
  buildBox,
  type CameraAngle,
  createFixedGear,
  derivePose,
  type Gear,
  keepWithin,
  type Pose,
  type PoseChanges,
  restPart,
  type Rule,
  SUPINE,
} from '../../../authoring';
import { createClearanceMeasure, createOffsetMeasure } from '../../plank/shared/measures';

/** From the side, and from above the other shoulder, where raised legs do not hide the abdomen. */
export const SUPINE_CAMERAS: [CameraAngle, CameraAngle] = [
  { azimuth: 88, elevation: 14 },
  { azimuth: -66, elevation: 38 },
];

export const HEELS_OFF_FLOOR: Rule = keepWithin(createClearanceMeasure('foot'), [0.03, 1.1]);
export const STRAIGHT_KNEES: Rule = keepWithin('kneeFlexion', [0, 10]);
export const LOWER_BACK_DOWN: Rule = keepWithin(createOffsetMeasure('lowerBack', 'y', 'origin'), [0, 0.045]);

export const FINGERTIPS_BEHIND_EARS: ArmChanges = {
  anchor: 'head',
  axes: 'head',
  target: [0.125, -0.04, 0.03],
  palm: [-1, 0, 0.3],
  fingers: [-0.45, 0.45, -0.75],
  elbowDirection: [1, 0, 0.25],
  hand: 'relaxed',
};

/** On the back, with the knees bent at right angles above the hips. Leg angles are from the vertical. */
export const SUPINE_KNEES_OVER_HIPS: Pose = derivePose(SUPINE, {
  legs: { flexion: 180, abduction: 1, knee: 90, ankle: -10 },
});

/** Lifts the shoulder blades of a supine pose. The pelvis tilts back, which keeps the lower back on the floor. */
export function curlTrunk(spineFlexion: number): PoseChanges {
  return {
    spine: { flexion: spineFlexion },
    neck: { flexion: 14 },
    goals: { 'pelvis.pitch': restPart('abdomen', 0.008) },
  };
}

/** Lies under a supine figure from head to heels. `createMat` would follow spread arms and omit raised limbs. */
export function createSupineMat(): Gear {
  return createFixedGear([
    buildBox([0, -0.004, 0], [0.7, 0.008, 1.9], { name: 'mat', material: 'mat', cornerRadius: 0.003 }),
  ]);
}
