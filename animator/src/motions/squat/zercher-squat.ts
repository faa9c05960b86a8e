import {
  buildBarbell,
  createMovingGear,
  defineMotion,
  derivePose,
  getDirection,
  getLandmark,
  keepWithin,
  moveParts,
  offsetPoint,
  type Point,
  type Skeleton,
} from '../../authoring';
import { createSquatRack } from '../../gear/squat-rack';
import { HANDS_CLASPED } from './shared/arm-poses';
import {
  BARBELL_CAMERAS,
  createFrontLoadedBottom,
  createSquatRep,
  HIPS_BELOW_KNEES,
  SQUAT_DEFAULTS,
  SQUAT_STANCE,
} from './shared/squats';

/** From the elbow joints to the axis of a bar that touches both the upper arms and the forearms. */
const ELBOW_TO_BAR_DISTANCE = 0.085;

const barbell = buildBarbell();

function getBarPosition(skeleton: Skeleton): Point {
  const elbow = getLandmark(skeleton, 'elbow');
  const bisector = getDirection(elbow, getLandmark(skeleton, 'shoulder'))
    .add(getDirection(elbow, getLandmark(skeleton, 'wrist')))
    .normalize();
  return offsetPoint(elbow, bisector, ELBOW_TO_BAR_DISTANCE);
}

const top = derivePose(SQUAT_STANCE, {
  spine: { flexion: -4 },
  arms: { ...HANDS_CLASPED, target: [0.008, 0.08, 0.19], elbowDirection: [0.2, -1, 0.1] },
  legs: { target: [0.29, 0, 0.075], toeOut: 26 },
});

const bottom = derivePose(createFrontLoadedBottom(top), { arms: { target: [0.008, 0.15, 0.19] } });

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, bottom),
  gear: [createMovingGear((skeleton) => moveParts(barbell, getBarPosition(skeleton))), createSquatRack('elbow')],
  secondaryMuscles: ['midBack', 'lowerBack', 'abs', 'biceps'],
  cameras: BARBELL_CAMERAS,
  rules: [HIPS_BELOW_KNEES, keepWithin('elbowFlexion', [100, 140]), keepWithin('trunkLean', [0, 30])],
});
