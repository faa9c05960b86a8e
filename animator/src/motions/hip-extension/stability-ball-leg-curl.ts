import {
  createMovingGear,
  createRep,
  defineMotion,
  derivePose,
  getLandmark,
  keepWithin,
  limitTravel,
  type Pose,
} from '../../authoring';
import { RADIANS_PER_DEGREE } from '../../math/scalar';
import { BALL_RADIUS, buildBall, placeHeelsOnBall } from './shared/ball-bridge';
import { BRIDGE_BOTTOM, raiseHips, RIBS_DOWN_RULE } from './shared/bridge';

/** The ball's position when the heels are on its top. */
const BALL_Z = 0.74;

function computeBallZ(rollAngle: number): number {
  return BALL_Z + BALL_RADIUS * rollAngle * RADIANS_PER_DEGREE;
}

const lying = derivePose(BRIDGE_BOTTOM, { arms: { abduction: 28 } });

function createRolledPose(rollAngle: number, incline: number, heelRaise: number): Pose {
  return derivePose(
    raiseHips(lying, incline, incline * 0.29),
    placeHeelsOnBall(computeBallZ(rollAngle), rollAngle, heelRaise),
  );
}

const extended = createRolledPose(8.2, 22, -90);
const midway = createRolledPose(-15, 37, -60);
const curled = createRolledPose(-40, 44, -36);

export default defineMotion({
  timeline: createRep(extended, curled, { firstPhase: 'concentric', via: [midway], concentricSeconds: 1.2 }),
  // The top of a rolling ball travels twice as far as its centre.
  gear: [createMovingGear((skeleton) => [buildBall((BALL_Z + getLandmark(skeleton, 'heel').z) / 2)])],
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['calves', 'abs'],
  cameras: [
    { azimuth: 92, elevation: 5 },
    { azimuth: -64, elevation: 10 },
  ],
  contacts: ['foot', 'chest', 'head', 'hand'],
  rules: [RIBS_DOWN_RULE, keepWithin('hipFlexion', [-8, 25]), limitTravel('kneeFlexion', [75, 120])],
});
