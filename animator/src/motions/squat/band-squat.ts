import {
  createBand,
  defineMotion,
  derivePose,
  getBoneDirection,
  getLandmark,
  keepWithin,
  offsetPoint,
  toVector,
  type Point,
  type Skeleton,
} from '../../authoring';
import { addSide, type Side } from '../../body/sides';
import { createSquatBottom, createSquatRep, SQUAT_DEFAULTS, SQUAT_STANCE, THIGHS_LEVEL } from './shared/squats';

/** From the knee joint to the band where it passes outside the leg. */
const KNEE_CLEARANCE = 0.055;

function getSoleEdge(skeleton: Skeleton, side: Side): Point {
  return offsetPoint(
    getLandmark(skeleton, addSide(side, 'midFoot')),
    getBoneDirection(skeleton, 'foot', [0.06, 0.006, 0], side),
  );
}

/** On the line from the hand to the foot, unless the bent leg deflects the band outward. */
function getPointBesideKnee(skeleton: Skeleton, side: Side): Point {
  const grip = getLandmark(skeleton, addSide(side, 'grip'));
  const knee = getLandmark(skeleton, addSide(side, 'knee'));
  const point = toVector(getSoleEdge(skeleton, side)).lerp(grip, knee.y / grip.y);
  return point.setX(Math.sign(point.x) * Math.max(Math.abs(point.x), Math.abs(knee.x) + KNEE_CLEARANCE));
}

const band = createBand([
  'leftGrip',
  (skeleton) => getPointBesideKnee(skeleton, 'left'),
  (skeleton) => getSoleEdge(skeleton, 'left'),
  (skeleton) => getSoleEdge(skeleton, 'right'),
  (skeleton) => getPointBesideKnee(skeleton, 'right'),
  'rightGrip',
]);

const top = derivePose(SQUAT_STANCE, {
  arms: {
    anchor: 'shoulder',
    axes: 'chest',
    target: [0.25, 0.09, 0.15],
    hand: 'grip',
    supination: -40,
    elbowDirection: [-0.1, -1, 0.6],
  },
  legs: { toeOut: 16 },
});

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, createSquatBottom(top, { pitch: 32, kneeFlexion: 122 })),
  gear: [band],
  rules: [THIGHS_LEVEL, keepWithin('trunkLean', [0, 35])],
});
