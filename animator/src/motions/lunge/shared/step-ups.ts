import {
  createBox,
  createRep,
  derivePose,
  keepWithin,
  reachRange,
  STANDING,
  straightenKnees,
  type ArmChanges,
  type Gear,
  type MotionDefinition,
  type Pose,
  type Timeline,
} from '../../../authoring';
import { LEFT_LEG_DEFAULTS } from './lunges';

/** The near edge of the box or bench. */
export const STEP_EDGE_Z = 0.35;
const FOOT_TARGET_Z = STEP_EDGE_Z + 0.2;

interface StepUpPoses {
  /** The left foot is on the step and the right foot on the floor. */
  footOnStep: Pose;
  /** Between `footOnStep` and `top`; these lead the right foot around the edge. */
  ascent: Pose[];
  top: Pose;
}

export const STEP_UP_DEFAULTS = {
  ...LEFT_LEG_DEFAULTS,
  secondaryMuscles: ['leftHamstrings', 'leftCalves'],
  cameras: [
    { azimuth: 58, elevation: 12 },
    { azimuth: 108, elevation: 6 },
  ],
  contacts: ['leftFoot'],
  rules: [reachRange('kneeFlexion', [0, 10], 'left'), keepWithin('hipAboveKnee', [0, 0.5], 'left')],
  thumbnail: { pose: 'start', cameraIndex: 1 },
} satisfies Partial<MotionDefinition>;

export function createStepBox(height: number): Gear {
  const depth = 0.45;
  return createBox([0.6, height, depth], { z: STEP_EDGE_Z + depth / 2 });
}

export function createStepUpPoses(standing: Pose, height: number): StepUpPoses {
  const top = derivePose(standing, {
    pelvis: { y: height + 0.94 },
    legs: { target: [0.135, height, FOOT_TARGET_Z] },
    goals: { 'pelvis.y': straightenKnees() },
  });
  const footOnStep = derivePose(standing, {
    pelvis: { z: 0.09, pitch: 8 },
    leftLeg: { target: [0.135, height, FOOT_TARGET_Z] },
  });
  const leaning = derivePose(footOnStep, {
    pelvis: { z: 0.22, pitch: 24 },
    neck: { flexion: -8 },
    rightLeg: { heelRaise: 26 },
  });
  const rising = derivePose(leaning, {
    pelvis: { y: height + 0.82, z: 0.34, pitch: 18 },
    rightLeg: { target: [-0.135, height - 0.09, 0.16], heelRaise: 35 },
  });
  const overEdge = derivePose(rising, {
    pelvis: { y: height + 0.91, z: 0.41, pitch: 9 },
    neck: { flexion: -3 },
    rightLeg: { target: [-0.135, height + 0.05, 0.33], heelRaise: 25 },
  });
  return { footOnStep, ascent: [leaning, rising, overEdge], top };
}

export function createStepUp(arms: ArmChanges, height: number): Timeline {
  const { footOnStep, ascent, top } = createStepUpPoses(derivePose(STANDING, { arms }), height);
  return createRep(footOnStep, top, { firstPhase: 'concentric', via: ascent, concentricSeconds: 1.4 });
}
