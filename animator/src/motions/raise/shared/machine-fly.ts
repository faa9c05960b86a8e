import {
  createRep,
  createRotation,
  derivePose,
  rotateVector,
  type Pose,
  type Timeline,
  type Triple,
} from '../../../authoring';
import { lerp } from '../../../math/scalar';

interface MachineFlyOptions {
  /** The left arm when it points straight ahead. `target` is relative to its shoulder. */
  forwardArm: { target: Triple; thumb: Triple; elbowDirection: Triple };
  /** Degrees outward from straight ahead. */
  startAngle: number;
  endAngle: number;
}

const VIA_WEIGHTS = [1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6];

/** Each arm turns as one piece about the vertical axis through its shoulder, as the machine's lever does. */
export function createMachineFlyRep(posture: Pose, { forwardArm, startAngle, endAngle }: MachineFlyOptions): Timeline {
  const createFlyPose = (weight: number): Pose => {
    const rotation = createRotation('y', lerp(startAngle, endAngle, weight));
    return derivePose(posture, {
      arms: {
        anchor: 'leftShoulder',
        target: rotateVector(forwardArm.target, rotation).toArray(),
        thumb: rotateVector(forwardArm.thumb, rotation).toArray(),
        elbowDirection: rotateVector(forwardArm.elbowDirection, rotation).toArray(),
        hand: 'grip',
      },
    });
  };
  return createRep(createFlyPose(0), createFlyPose(1), {
    firstPhase: 'concentric',
    via: VIA_WEIGHTS.map(createFlyPose),
    concentricSeconds: 1.2,
  });
}
