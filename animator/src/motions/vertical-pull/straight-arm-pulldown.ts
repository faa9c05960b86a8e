import {
  bendElbows,
  createCableStation,
  createHinge,
  createRep,
  createRotation,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  limitTravel,
  type Pose,
  rotateVector,
} from '../../authoring';

/** `armAngle` is measured forward from hanging straight down. */
function createSweepPose(armAngle: number): Pose {
  return derivePose(createHinge(30, 22), {
    arms: {
      anchor: 'shoulder',
      target: rotateVector([0.22, -0.62, 0], createRotation('x', -armAngle)).toArray(),
      thumb: 'inward',
      hand: 'grip',
      elbowDirection: [1, -0.4, -0.3],
    },
    goals: { 'arms.reach': bendElbows(14), 'pelvis.z': keepOverMidFoot('pelvis', -0.14) },
  });
}

export default defineMotion({
  timeline: createRep(createSweepPose(116), createSweepPose(-2), {
    firstPhase: 'concentric',
    via: [77, 38].map(createSweepPose),
    concentricSeconds: 1.15,
  }),
  gear: [createCableStation({ pulley: [0, 2.05, 1.1], attachment: 'bar' })],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['triceps', 'abs'],
  cameras: [
    { azimuth: 86, elevation: 5 },
    { azimuth: -130, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('elbowFlexion', [5, 20]), limitTravel('trunkLean', [0, 3])],
  thumbnail: { pose: 'middle' },
});
