import {
  bendKnees,
  buildStabilityBall,
  createWall,
  defineMotion,
  derivePose,
  getLandmark,
  getMidpoint,
  keepWithin,
  moveParts,
  STABILITY_BALL_RADIUS,
  type Gear,
} from '../../authoring';
import { HANDS_CLASPED } from './shared/arm-poses';
import { createSquatRep, SQUAT_DEFAULTS, SQUAT_STANCE, THIGHS_LEVEL } from './shared/squats';

const PELVIS_Z = -0.4;
const BALL_Z = PELVIS_Z - 0.07 - STABILITY_BALL_RADIUS;

/** A ball that rolls between the back and the wall travels half as far as the back. */
const rollingBall: Gear = ({ start }) => ({
  getMovingParts: (skeleton) => {
    const { y } = getMidpoint(getLandmark(start, 'lowerBack'), getLandmark(skeleton, 'lowerBack'));
    return moveParts([buildStabilityBall(0, BALL_Z)], [0, y - STABILITY_BALL_RADIUS, 0]);
  },
});

const top = derivePose(SQUAT_STANCE, {
  pelvis: { z: PELVIS_Z, pitch: -2 },
  arms: HANDS_CLASPED,
  legs: { target: [0.21, 0, 0.075], toeOut: 14 },
  goals: { 'pelvis.y': bendKnees(10) },
});

const bottom = derivePose(top, { pelvis: { pitch: 3 }, goals: { 'pelvis.y': bendKnees(98) } });

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSquatRep(top, bottom),
  gear: [rollingBall, createWall({ z: BALL_Z - STABILITY_BALL_RADIUS + 0.01 })],
  cameras: [
    { azimuth: 45, elevation: 10 },
    { azimuth: 88, elevation: 6 },
  ],
  rules: [THIGHS_LEVEL, keepWithin('trunkLean', [0, 8]), keepWithin('ankleFlexion', [-30, 15])],
});
