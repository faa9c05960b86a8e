import {
  bendElbows,
  bendKnees,
  createMedicineBall,
  createRep,
  defineMotion,
  derivePose,
  MEDICINE_BALL_RADIUS,
  type Pose,
  reachRange,
  type Triple,
} from '../../authoring';
import { createOffsetMeasure } from '../plank/shared/measures';
import { holdBetweenPalms } from './shared/two-hand-holds';
import { CHOP_BOTTOM, CHOP_MIDDLE, CHOP_RULES, CHOP_TOP } from './shared/woodchop';

function holdBall(stance: Pose, center: Triple): Pose {
  return derivePose(stance, holdBetweenPalms(center, MEDICINE_BALL_RADIUS), {
    goals: { 'arms.reach': bendElbows(22) },
  });
}

// Without a cable to lean on, the knees and hips bend further to bring the ball down to the knee.
const deepStance = derivePose(CHOP_BOTTOM, {
  pelvis: { x: 0.02, pitch: 38 },
  spine: { twist: 36 },
  neck: { flexion: 2 },
  rightLeg: { heelRaise: 48 },
  goals: { 'pelvis.y': bendKnees(64) },
});

const top = holdBall(CHOP_TOP, [-0.08, 0.46, 0.32]);
const middle = holdBall(CHOP_MIDDLE, [0, 0.04, 0.56]);
const bottom = holdBall(deepStance, [0.02, -0.42, 0.38]);

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'concentric', via: [middle], concentricSeconds: 1.1 }),
  gear: [createMedicineBall()],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'frontDelts', 'quads'],
  cameras: [
    { azimuth: -4, elevation: 6 },
    { azimuth: 52, elevation: 12 },
  ],
  contacts: ['foot'],
  rules: [...CHOP_RULES, reachRange(createOffsetMeasure('palm', 'x', 'leftKnee'), [0.12, 0.4])],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
