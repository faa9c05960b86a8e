import {
  type ArmChanges,
  bendElbows,
  bendKnees,
  createSequence,
  defineMotion,
  derivePose,
  getDirection,
  keepWithin,
  mirrorPose,
  offsetPoint,
  type Phase,
  type Pose,
  STANDING,
  type Triple,
} from '../../authoring';
import { type Side, SIDE_SIGNS, SIDES } from '../../body/sides';
import { createLandmine, LANDMINE_GRIP_DISTANCE, LANDMINE_PIVOT_HEIGHT } from '../../gear/landmine';
import { lerp, RADIANS_PER_DEGREE } from '../../math/scalar';

const PIVOT: Triple = [0, LANDMINE_PIVOT_HEIGHT, 1.86];
/** The hands are stacked along the bar, each this far from their midpoint. */
const HAND_OFFSET = 0.045;
const SHOULDER_CENTER: Triple = [0, 1.4, -0.1];
/** The path of the hands, seen from the front. */
const ARC = { centerHeight: 1.12, halfWidth: 0.565, halfHeight: 0.5, halfAngle: 104 };

/** `progress` runs from 0, facing the anchor, to 1, with the hips turned left and the right heel up. */
function createLeftTurn(progress: number): Pose {
  return derivePose(STANDING, {
    pelvis: { x: 0.03 * progress, yaw: 46 * progress, pitch: lerp(3, 12, progress) },
    spine: { twist: 22 * progress },
    legs: { target: [0.3, 0, 0.075], toeOut: 12 },
    rightLeg: { toeOut: lerp(12, -45, progress), heelRaise: 36 * progress },
    goals: { 'pelvis.y': bendKnees(lerp(16, 30, progress)) },
  });
}

/** `progress` runs from -1, with the bar at the right hip, through 0 at the top to 1 at the left hip. */
function createArcPose(progress: number): Pose {
  const arcAngle = progress * ARC.halfAngle * RADIANS_PER_DEGREE;
  const x = ARC.halfWidth * Math.sin(arcAngle);
  const y = ARC.centerHeight + ARC.halfHeight * Math.cos(arcAngle);
  const grip: Triple = [x, y, PIVOT[2] - Math.sqrt(LANDMINE_GRIP_DISTANCE ** 2 - x ** 2 - (y - PIVOT[1]) ** 2)];
  const barDirection = getDirection(PIVOT, grip);
  // The bar lies diagonally in the palms, which keeps the wrists straighter.
  const thumb = offsetPoint(barDirection, getDirection(SHOULDER_CENTER, grip), 0.35).toArray();
  const createArm = (offset: number, retraction: number): ArmChanges => ({
    target: offsetPoint(grip, barDirection, offset).toArray(),
    thumb,
    hand: 'grip',
    elbowDirection: [0.6, -1, -0.5],
    retraction,
  });
  const leftTurn = createLeftTurn(Math.abs(progress));
  // The hands keep their order on the bar, so only the trunk and the legs are mirrored.
  return derivePose(progress < 0 ? mirrorPose(leftTurn) : leftTurn, {
    leftArm: createArm(HAND_OFFSET, -2),
    rightArm: createArm(-HAND_OFFSET, -16),
    goals: { 'pelvis.pitch': bendElbows(18) },
  });
}

function createSweep(side: Side): Phase[] {
  const via = [0.25, 0.5, 0.75].map((progress) => createArcPose(SIDE_SIGNS[side] * progress));
  return [
    { to: createArcPose(SIDE_SIGNS[side]), via, seconds: 1.3, pauseSeconds: 0.1, breath: 'inhale' },
    { to: createArcPose(0), via: via.toReversed(), seconds: 1.3, breath: 'exhale' },
  ];
}

export default defineMotion({
  timeline: createSequence(createArcPose(0), SIDES.flatMap(createSweep)),
  gear: [createLandmine(PIVOT, 'grip')],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'frontDelts'],
  cameras: [
    { azimuth: -18, elevation: 8 },
    { azimuth: 58, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('elbowFlexion', [0, 55]), keepWithin('spineTwist', [-25, 25])],
});
