import { createRep, defineMotion, derivePose, placeLandmark, reachRange, straightenElbows } from '../../authoring';
import { createRollingBall, PLANK_WITH_LEGS_ON_BALL } from './shared/rolling-ball';
import { REACHES_STRAIGHT_BODY, SHOULDERS_OVER_WRISTS } from './shared/rules';

const tucked = derivePose(PLANK_WITH_LEGS_ON_BALL, {
  pelvis: { y: 0.78, pitch: 102 },
  spine: { flexion: 11 },
  neck: { flexion: -14 },
  legs: { flexion: 12, knee: 141, ankle: -45 },
  goals: { 'pelvis.y': straightenElbows(), 'legs.flexion': placeLandmark('ankle', 'y', 0.545) },
});

// The hips rise early, so that the knees clear the front of the ball.
const halfway = derivePose(tucked, {
  pelvis: { pitch: 103 },
  spine: { flexion: 6 },
  legs: { flexion: -40, knee: 76, ankle: -42 },
  goals: { 'legs.flexion': placeLandmark('ankle', 'y', 0.66) },
});

export default defineMotion({
  timeline: createRep(PLANK_WITH_LEGS_ON_BALL, tucked, {
    firstPhase: 'concentric',
    via: [halfway],
    concentricSeconds: 1.15,
  }),
  gear: [createRollingBall('ankle', 0.12)],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['frontDelts', 'hipFlexors', 'quads'],
  cameras: [
    { azimuth: 90, elevation: 5 },
    { azimuth: -56, elevation: 12 },
  ],
  contacts: ['hand', 'shin'],
  rules: [SHOULDERS_OVER_WRISTS, REACHES_STRAIGHT_BODY, reachRange('hipFlexion', [105, 135])],
});
