import {
  bendKnees,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  STANDING,
} from '../../authoring';
import { repeatInOneBreath } from './shared/timing';

const takeoff = derivePose(STANDING, {
  pelvis: { z: 0.01 },
  arms: { flexion: 4, abduction: 12, elbow: 92, hand: 'fist' },
  legs: { target: [0.115, 0, 0.075], toeOut: 5, heelRaise: 36 },
  goals: { 'pelvis.y': bendKnees(10) },
});

const toesUp = derivePose(takeoff, {
  arms: { flexion: 18, elbow: 98 },
  legs: { target: [0.115, 0.06, 0.12], heelRaise: -8 },
});

const landing = derivePose(takeoff, {
  pelvis: { pitch: 4 },
  arms: { flexion: -10, elbow: 86 },
  legs: { heelRaise: 8 },
  goals: { 'pelvis.y': bendKnees(24) },
});

const hop = createSequence(takeoff, [
  { to: takeoff, via: [toesUp], seconds: 0.33, easing: 'linear', jumpHeight: 0.13 },
  { to: landing, seconds: 0.1, easing: 'decelerate' },
  { to: takeoff, seconds: 0.1, easing: 'accelerate' },
]);

export default defineMotion({
  timeline: repeatInOneBreath(hop, 3),
  primaryMuscles: ['calves'],
  secondaryMuscles: ['quads'],
  cameras: [
    { azimuth: 62, elevation: 6 },
    { azimuth: 128, elevation: 6 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [keepWithin('kneeFlexion', [5, 30]), limitTravel('ankleFlexion', [25, 60])],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
