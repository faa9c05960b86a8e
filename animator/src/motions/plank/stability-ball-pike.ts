import {
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  placeLandmark,
  reachRange,
  straightenElbows,
} from '../../authoring';
import { createRollingBall, PLANK_WITH_LEGS_ON_BALL } from './shared/rolling-ball';
import { SHOULDERS_OVER_WRISTS } from './shared/rules';

const piked = derivePose(PLANK_WITH_LEGS_ON_BALL, {
  pelvis: { y: 1, pitch: 150 },
  spine: { flexion: 10 },
  neck: { flexion: -4 },
  legs: { ankle: -8, toeBend: 20 },
  goals: {
    'pelvis.y': straightenElbows(),
    'pelvis.z': placeLandmark('shoulder', 'z', 0.35),
    'legs.flexion': placeLandmark('ankle', 'y', 0.755),
  },
});

// The feet roll onto their toes early, which lifts the ankles.
const halfway = derivePose(piked, {
  pelvis: { pitch: 124 },
  spine: { flexion: 5 },
  legs: { ankle: -29, toeBend: 10 },
  goals: { 'pelvis.z': placeLandmark('shoulder', 'z', 0.365), 'legs.flexion': placeLandmark('ankle', 'y', 0.72) },
});

export default defineMotion({
  timeline: createRep(PLANK_WITH_LEGS_ON_BALL, piked, {
    firstPhase: 'concentric',
    via: [halfway],
    concentricSeconds: 1.35,
  }),
  gear: [createRollingBall('ankle', 0)],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['frontDelts', 'hipFlexors', 'quads'],
  cameras: [
    { azimuth: 92, elevation: 5 },
    { azimuth: -122, elevation: 10 },
  ],
  contacts: ['hand', 'foot'],
  rules: [SHOULDERS_OVER_WRISTS, keepWithin('kneeFlexion', [0, 8]), reachRange('hipFlexion', [70, 110])],
  thumbnail: { cameraIndex: 0 },
});
