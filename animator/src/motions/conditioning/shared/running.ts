import {
  alternateSides,
  bendKnees,
  createPose,
  createSequence,
  derivePose,
  mirrorPose,
  type LegAngles,
  type PoseChanges,
  type Timeline,
} from '../../../authoring';
import { repeatInOneBreath } from './timing';

/** Bent arms, with the left one `swingAngle` ahead of its rest position and the right one as far behind. */
export function swingArms(swingAngle: number): PoseChanges {
  return {
    spine: { twist: -swingAngle / 7 },
    neck: { twist: swingAngle / 7 },
    arms: { abduction: 12, rotation: -14, hand: 'fist' },
    leftArm: { flexion: swingAngle - 5, elbow: 90 + swingAngle / 4 },
    rightArm: { flexion: -swingAngle - 5, elbow: 90 - swingAngle / 4 },
  };
}

type FreeLegAngles = Pick<LegAngles, 'flexion' | 'knee' | 'ankle'>;

interface RunInPlaceOptions {
  /** The right leg as the left foot lands and takes off. */
  partlyLiftedLeg: FreeLegAngles;
  /** The right leg at its highest. */
  liftedLeg: FreeLegAngles;
  armSwingAngle: number;
  pitch: number;
}

/** Two strides on the balls of the feet. */
export function createRunInPlace({ partlyLiftedLeg, liftedLeg, armSwingAngle, pitch }: RunInPlaceOptions): Timeline {
  const touchdown = createPose(swingArms(0.65 * armSwingAngle), {
    pelvis: { x: 0.01, pitch },
    leftLeg: { target: [0.09, 0, 0.075], toeOut: 4, heelRaise: 28 },
    rightLeg: partlyLiftedLeg,
    goals: { 'pelvis.y': bendKnees(16, 'left') },
  });
  const midStance = derivePose(touchdown, swingArms(armSwingAngle), {
    pelvis: { x: 0.02 },
    leftLeg: { heelRaise: 12 },
    rightLeg: liftedLeg,
    goals: { 'pelvis.y': bendKnees(26, 'left') },
  });
  const midFlight = derivePose(touchdown, swingArms(0), {
    pelvis: { x: 0, y: 0.98 },
    legs: { flexion: partlyLiftedLeg.flexion / 3 + 14, knee: 44, ankle: -18 },
  });
  const step = createSequence(touchdown, [
    { to: midStance, seconds: 0.1, easing: 'decelerate' },
    { to: touchdown, seconds: 0.1, easing: 'accelerate' },
    { to: mirrorPose(touchdown), via: [midFlight], seconds: 0.2, easing: 'linear', jumpHeight: 0.045 },
  ]);
  return repeatInOneBreath(alternateSides(step), 2);
}
