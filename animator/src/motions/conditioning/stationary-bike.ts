import {
  bendElbows,
  createPose,
  createRotation,
  defineMotion,
  derivePose,
  keepWithin,
  offsetPoint,
  reachRange,
  rotateVector,
  type Pose,
  type PoseChanges,
} from '../../authoring';
import { BIKE_CRANK_CENTER, BIKE_PEDAL_THICKNESS, createUprightBike } from '../../gear/machines/upright-bike';
import { createCrankCycle } from './shared/crank-cycle';

const CRANK_RADIUS = 0.165;
const PEDAL_X = 0.125;

const riding = createPose({
  pelvis: { y: 1.1, pitch: 18 },
  spine: { flexion: 8 },
  neck: { flexion: -14 },
  arms: { target: [0.21, 1.2, 0.62], thumb: 'inward', hand: 'grip', elbowDirection: [0.5, -1, -0.3] },
  goals: { 'arms.z': bendElbows(28) },
});

function placeFootOnPedal(crankAngle: number, x: number): PoseChanges['legs'] {
  const crankDirection = rotateVector([0, 1, 0], createRotation('x', crankAngle));
  // The foot is nearly level on the downstroke and points down on the upstroke.
  const slope = -16 + 11 * crankDirection.z;
  const axle = offsetPoint(BIKE_CRANK_CENTER, crankDirection, CRANK_RADIUS);
  const target = offsetPoint(axle, rotateVector([x, BIKE_PEDAL_THICKNESS / 2, 0], createRotation('x', -slope)));
  return { target: target.toArray(), slope, isSliding: true };
}

function createPedalingPose(crankAngle: number): Pose {
  return derivePose(riding, {
    leftLeg: placeFootOnPedal(crankAngle, PEDAL_X),
    rightLeg: placeFootOnPedal(crankAngle + 180, -PEDAL_X),
  });
}

export default defineMotion({
  timeline: createCrankCycle(createPedalingPose, 1),
  gear: [createUprightBike()],
  primaryMuscles: ['quads'],
  secondaryMuscles: ['hamstrings', 'calves'],
  cameras: [
    { azimuth: -42, elevation: 12 },
    { azimuth: 86, elevation: 6 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [reachRange('kneeFlexion', [20, 38]), keepWithin('kneeFlexion', [20, 118])],
  thumbnail: { cameraIndex: 1 },
});
