import {
  bendKnees,
  createRep,
  derivePose,
  keepOverMidFoot,
  reachRange,
  STANDING,
  type MotionDefinition,
  type Pose,
  type Timeline,
} from '../../../authoring';
import { BARBELL_ON_BACK } from './arm-poses';

interface SquatDepth {
  pitch: number;
  kneeFlexion: number;
  /** Of the body's own centre of mass from the mid-foot; a load in front requires a more negative value. */
  balanceOffset?: number;
}

/** Feet shoulder-width apart. */
export const SQUAT_STANCE = derivePose(STANDING, { legs: { target: [0.235, 0, 0.075], toeOut: 22 } });

export const BACK_SQUAT_STANCE = derivePose(SQUAT_STANCE, {
  pelvis: { pitch: 8 },
  spine: { flexion: -4 },
  arms: BARBELL_ON_BACK,
  goals: { 'pelvis.z': keepOverMidFoot('backRack', -0.03) },
});

export const THIGHS_LEVEL = reachRange('hipAboveKnee', [-0.05, 0.05]);
export const HIPS_BELOW_KNEES = reachRange('hipAboveKnee', [-0.15, 0]);

export const SQUAT_DEFAULTS = {
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings', 'adductors'],
  cameras: [
    { azimuth: 28, elevation: 8 },
    { azimuth: 100, elevation: 6 },
  ],
  contacts: ['foot'],
  thumbnail: { cameraIndex: 0 },
} satisfies Partial<MotionDefinition>;

/** Neither the plates nor the uprights of a squat rack hide the body from these angles. */
export const BARBELL_CAMERAS: MotionDefinition['cameras'] = [
  { azimuth: 20, elevation: 8 },
  { azimuth: 128, elevation: 8 },
];

/** Lowers `top` into a balanced squat, with the eyes ahead. */
export function createSquatBottom(top: Pose, { pitch, kneeFlexion, balanceOffset = -0.035 }: SquatDepth): Pose {
  return derivePose(top, {
    pelvis: { pitch },
    spine: { flexion: -4 },
    neck: { flexion: -0.4 * pitch },
    goals: { 'pelvis.y': bendKnees(kneeFlexion), 'pelvis.z': keepOverMidFoot('centerOfMass', balanceOffset) },
  });
}

/** A load in front of the chest counterbalances the hips, so the squat is deep and the trunk upright. */
export function createFrontLoadedBottom(top: Pose): Pose {
  return createSquatBottom(top, { pitch: 28, kneeFlexion: 128, balanceOffset: -0.05 });
}

export function createSquatRep(top: Pose, bottom: Pose): Timeline {
  return createRep(top, bottom, { firstPhase: 'eccentric', concentricSeconds: 1.2 });
}
