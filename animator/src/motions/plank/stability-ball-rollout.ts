import {
  createMat,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  KNEELING,
  placeLandmark,
  reachRange,
  restPart,
} from '../../authoring';
import { createBodyBendMeasure } from './shared/measures';
import { createRollingBall } from './shared/rolling-ball';

const upright = derivePose(KNEELING, {
  pelvis: { pitch: 8 },
  spine: { flexion: 4 },
  arms: { axes: 'world', flexion: 48, abduction: -12, rotation: -15, elbow: 14, hand: 'fist' },
  legs: { flexion: -2 },
  goals: {
    'arms.abduction': placeLandmark('leftGrip', 'x', 0.016),
    'arms.flexion': placeLandmark('wrist', 'y', 0.655),
  },
});

const extended = derivePose(upright, {
  pelvis: { pitch: 50 },
  neck: { flexion: -4 },
  arms: { elbow: 28 },
  legs: { flexion: -47, knee: 47 },
  goals: { 'arms.flexion': placeLandmark('wrist', 'y', 0.61), 'legs.knee': restPart('foot') },
});

// The forearms still slope down here, so the wrists dip beyond the top of the ball.
const halfway = derivePose(extended, {
  pelvis: { pitch: 29 },
  neck: { flexion: -2 },
  arms: { elbow: 30 },
  legs: { flexion: -24.5 },
  goals: { 'arms.flexion': placeLandmark('wrist', 'y', 0.6) },
});

export default defineMotion({
  timeline: createRep(upright, extended, { firstPhase: 'eccentric', via: [halfway], concentricSeconds: 1.3 }),
  gear: [createMat(), createRollingBall('grip', 0.03)],
  primaryMuscles: ['abs', 'obliques'],
  secondaryMuscles: ['lats', 'frontDelts'],
  cameras: [
    { azimuth: 88, elevation: 5 },
    { azimuth: -56, elevation: 12 },
  ],
  contacts: ['knee', 'foot'],
  rules: [keepWithin(createBodyBendMeasure('knee'), [0, 12]), reachRange('trunkLean', [45, 65])],
});
