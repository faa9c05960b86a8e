import {
  createPose,
  defineMotion,
  keepWithin,
  limitTravel,
  reachRange,
  type ArmChanges,
  type Pose,
  type PoseChanges,
} from '../../authoring';
import type { Side } from '../../body/sides';
import { createEllipticalMachine, solveEllipticalLinkage } from '../../gear/machines/elliptical-machine';
import { RADIANS_PER_DEGREE } from '../../math/scalar';
import { createCrankCycle } from './shared/crank-cycle';

function placeLimbs(crankAngle: number, side: Side): { arm: ArmChanges; leg: PoseChanges['legs'] } {
  const { pedal, pedalSlope, grip, handleAxis } = solveEllipticalLinkage(crankAngle, side);
  return {
    arm: { target: grip, thumb: handleAxis, hand: 'grip', elbowDirection: [0.3, -1, -0.4] },
    leg: { target: pedal, slope: pedalSlope, isSliding: true },
  };
}

function createStridePose(crankAngle: number): Pose {
  const left = placeLimbs(crankAngle, 'left');
  const right = placeLimbs(crankAngle + 180, 'right');
  // The hips are lowest whenever a pedal is, which is twice per revolution.
  const hipDrop = 0.018 * Math.cos(2 * crankAngle * RADIANS_PER_DEGREE);
  return createPose({
    pelvis: { y: 1.145 - hipDrop, z: 0.04, pitch: 3 },
    leftArm: left.arm,
    rightArm: right.arm,
    leftLeg: left.leg,
    rightLeg: right.leg,
  });
}

export default defineMotion({
  timeline: createCrankCycle(createStridePose, 1.2),
  gear: [createEllipticalMachine()],
  primaryMuscles: ['quads', 'glutes'],
  secondaryMuscles: ['hamstrings', 'calves'],
  cameras: [
    { azimuth: -38, elevation: 6 },
    { azimuth: 100, elevation: 5 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('trunkLean', [0, 8]), reachRange('kneeFlexion', [8, 28]), limitTravel('elbowFlexion', [30, 80])],
  thumbnail: { cameraIndex: 1 },
});
