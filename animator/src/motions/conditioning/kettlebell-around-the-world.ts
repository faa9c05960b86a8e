import {
  bendElbows,
  bendKnees,
  buildKettlebell,
  createCycle,
  createMovingGear,
  defineMotion,
  derivePose,
  getGripTransform,
  getLandmark,
  keepWithin,
  limitTravel,
  moveParts,
  reachRange,
  STANDING,
  transformParts,
  type ArmChanges,
  type Part,
  type Pose,
  type Skeleton,
} from '../../authoring';
import { smoothstep } from '../../math/scalar';

const POSE_COUNT = 16;
/** Half the distance between the grips when both hands share the handle. */
const HANDOVER_OFFSET = 0.045;

/** The bell is in front at `index` 0, passes the left side, and is behind at half of `POSE_COUNT`. */
function createCirclePose(index: number): Pose {
  const angle = (2 * Math.PI * index) / POSE_COUNT;
  // The exponent slows both hands as they meet.
  const spread = Math.abs(Math.sin(angle)) ** 1.7;
  const placeHand = (sideSign: number, isHolding: boolean): ArmChanges => ({
    anchor: 'shoulder',
    target: [sideSign * (HANDOVER_OFFSET + spread * (isHolding ? 0.38 : 0.28)), -0.56, 0.28 * Math.cos(angle) + 0.01],
    thumb: [sideSign * (0.8 * spread - 1), 0, spread],
    hand: isHolding ? 'grip' : 'relaxed',
    elbowDirection: [1, 0, -0.6],
    retraction: -10 * Math.cos(angle),
  });
  return derivePose(STANDING, {
    pelvis: { z: -0.03 },
    leftArm: placeHand(1, index <= POSE_COUNT / 2),
    rightArm: placeHand(-1, index === 0 || index >= POSE_COUNT / 2),
    goals: { 'pelvis.y': bendKnees(10), 'leftArm.y': bendElbows(14, 'left'), 'rightArm.y': bendElbows(14, 'right') },
  });
}

const kettlebell = buildKettlebell();

/** The bell follows the closed hand, and shifts along its handle to make room as the other hand arrives. */
function buildPassedKettlebell(skeleton: Skeleton): Part[] {
  const { from, to } = skeleton.arms.left.hand;
  const side = from === 'grip' && to === 'grip' ? 'left' : 'right';
  const gripDistance = getLandmark(skeleton, 'leftGrip').distanceTo(getLandmark(skeleton, 'rightGrip'));
  const shift = HANDOVER_OFFSET * smoothstep(0.4, 2 * HANDOVER_OFFSET, gripDistance);
  return transformParts(moveParts(kettlebell, [0, 0, shift], 90), getGripTransform(skeleton, side));
}

export default defineMotion({
  timeline: createCycle(
    Array.from({ length: POSE_COUNT }, (_, index) => createCirclePose(index)),
    3.2,
  ),
  gear: [createMovingGear(buildPassedKettlebell)],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['sideDelts', 'forearms', 'traps', 'lowerBack'],
  cameras: [
    { azimuth: 18, elevation: 12 },
    { azimuth: 125, elevation: 14 },
  ],
  contacts: ['foot'],
  rules: [
    keepWithin('elbowFlexion', [0, 30]),
    reachRange('shoulderExtension', [15, 45]),
    limitTravel('trunkLean', [0, 3]),
  ],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
