import {
  buildKettlebell,
  createCycle,
  createMovingGear,
  createRotation,
  defineMotion,
  derivePose,
  getBoneDirection,
  getTwoHandTransform,
  KETTLEBELL_HORN_OFFSET,
  limitTravel,
  mirrorPose,
  moveParts,
  offsetPoint,
  reachRange,
  rotateLocally,
  rotateVector,
  STANDING,
  toVector,
  transformParts,
  type ArmChanges,
  type Part,
  type PoseChanges,
  type Skeleton,
  type Triple,
} from '../../authoring';

/** The horns lie diagonally in the palms by this angle, which keeps the wrists straighter. */
const GRIP_ANGLE = 18;

const standing = derivePose(STANDING, { pelvis: { z: -0.03 }, legs: { target: [0.18, 0, 0.075] } });

/** `center` is between the grips, from the neck. `tilt` tips the thumbs back, and `roll` lowers the left hand. */
function holdBell(center: Triple, tilt: number, roll: number): PoseChanges {
  const rotation = rotateLocally(createRotation('z', -roll), 'x', -tilt);
  const holdHorn = (x: number): ArmChanges => ({
    anchor: 'neck',
    target: offsetPoint(center, rotateVector([x, 0, 0], rotation)).toArray(),
    thumb: rotateVector([0, 1, 0], rotation).toArray(),
    hand: 'grip',
  });
  return { leftArm: holdHorn(KETTLEBELL_HORN_OFFSET), rightArm: holdHorn(-KETTLEBELL_HORN_OFFSET) };
}

function pointElbows(left: Triple, right: Triple = left): PoseChanges {
  return { leftArm: { elbowDirection: left }, rightArm: { elbowDirection: right } };
}

const inFront = derivePose(standing, holdBell([0, -0.11, 0.31], 26, 0), pointElbows([0.35, -1, 0.1]));
const behindNeck = derivePose(standing, holdBell([0, 0.08, -0.17], 170, 0), pointElbows([0.5, 1, 0.7]));

const leftArc = [
  derivePose(standing, holdBell([0.15, 0.07, 0.24], 58, 25), pointElbows([0.4, -0.8, 0.5], [0.6, -0.1, 0.7])),
  derivePose(standing, holdBell([0.18, 0.22, 0.03], 108, 50), pointElbows([0.5, -0.2, 1], [0.6, 0.7, 0.6])),
  derivePose(standing, holdBell([0.11, 0.17, -0.14], 145, 28), pointElbows([0.6, 0.4, 0.9], [0.7, 1, 0.3])),
];

const circle = [...leftArc, behindNeck, ...leftArc.map(mirrorPose).toReversed()];

const invertedKettlebell = transformParts(moveParts(buildKettlebell(), [0, 0.055, 0]), {
  position: toVector([0, 0, 0]),
  rotation: createRotation('x', 180 + GRIP_ANGLE),
});

function buildHeldKettlebell(skeleton: Skeleton): Part[] {
  const thumbDirection = getBoneDirection(skeleton, 'hand', [0, 0, 1]);
  return transformParts(invertedKettlebell, getTwoHandTransform(skeleton, thumbDirection));
}

export default defineMotion({
  timeline: createCycle([inFront, ...circle, inFront, ...circle.toReversed()], 5.6),
  gear: [createMovingGear(buildHeldKettlebell)],
  primaryMuscles: ['sideDelts', 'frontDelts', 'rearDelts'],
  secondaryMuscles: ['triceps', 'traps', 'abs'],
  cameras: [
    { azimuth: 22, elevation: 8 },
    { azimuth: 140, elevation: 12 },
  ],
  contacts: ['foot'],
  rules: [reachRange('armElevation', [130, 180]), limitTravel('trunkLean', [0, 3]), limitTravel('neckFlexion', [0, 3])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
