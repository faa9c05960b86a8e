import {
  bendElbows,
  createFlatBench,
  createRep,
  createRotation,
  createTwoHandDumbbell,
  defineMotion,
  derivePose,
  limitTravel,
  reachRange,
  rotateVector,
  SUPINE_ON_BENCH,
  type Pose,
} from '../../authoring';

/** The arms are `angle` degrees past the vertical, toward the head. The dumbbell hangs from both palms. */
function createPulloverPose(angle: number): Pose {
  const rotation = createRotation('x', -angle);
  return derivePose(SUPINE_ON_BENCH, {
    arms: {
      anchor: 'shoulder',
      target: rotateVector([0.052, 0.55, 0], rotation).toArray(),
      palm: 'up',
      fingers: [-0.55, 0, -1],
      hand: 'relaxed',
      elbowDirection: rotateVector([0.8, -1, 0], rotation).toArray(),
    },
    goals: { 'arms.reach': bendElbows(24) },
  });
}

export default defineMotion({
  timeline: createRep(createPulloverPose(-4), createPulloverPose(82), {
    firstPhase: 'eccentric',
    via: [25, 54].map(createPulloverPose),
    concentricSeconds: 1.3,
  }),
  gear: [createFlatBench({ z: -0.28 }), createTwoHandDumbbell()],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['lats', 'triceps', 'serratus'],
  cameras: [
    { azimuth: 88, elevation: 12 },
    { azimuth: -48, elevation: 34 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [reachRange('armElevation', [150, 180]), limitTravel('spineFlexion', [0, 3])],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
