import {
  bendKnees,
  createSequence,
  defineMotion,
  derivePose,
  HIGH_PLANK,
  keepWithin,
  PALMS_DOWN,
  placeLandmark,
  reachRange,
  restPart,
  STANDING,
  straightenElbows,
} from '../../authoring';
import { QUARTER_SQUAT, TAKEOFF } from './shared/jumping';

const standing = derivePose(STANDING, { legs: { target: [0.2, 0, 0.075], toeOut: 14 } });

const reaching = derivePose(standing, {
  pelvis: { y: 0.7, z: -0.2, pitch: 56 },
  spine: { flexion: 4 },
  neck: { flexion: -14 },
  arms: { flexion: 84, abduction: 8, rotation: -20, elbow: 16, supination: -60, wrist: -25, hand: 'flat' },
});

const crouched = derivePose(standing, {
  pelvis: { y: 0.62, z: -0.143, pitch: 70 },
  spine: { flexion: 24 },
  neck: { flexion: -25 },
  arms: { ...PALMS_DOWN, target: [0.25, 0, 0.42], retraction: -20, elbowDirection: [0.6, -0.8, -0.6] },
  goals: { 'pelvis.pitch': straightenElbows() },
});

const feetInAir = derivePose(crouched, {
  pelvis: { y: 0.74, z: -0.08, pitch: 100 },
  spine: { flexion: 8 },
  legs: { target: [0.16, 0.2, -0.42], toeOut: 5, heelRaise: 70 },
  goals: { 'pelvis.pitch': straightenElbows() },
});

const plank = derivePose(HIGH_PLANK, {
  pelvis: { z: -0.05 },
  arms: { target: [0.25, 0, 0.42], elbowDirection: [0.6, -0.8, -0.6] },
  legs: { abduction: 2 },
  goals: { 'pelvis.z': placeLandmark('toes', 'z', -0.87) },
});

const chestDown = derivePose(plank, {
  pelvis: { pitch: 88 },
  arms: { retraction: 12 },
  goals: { 'pelvis.pitch': restPart('chest', 0.04) },
});

const takeoff = derivePose(standing, TAKEOFF, { arms: { flexion: 145, abduction: 14, elbow: 16, hand: 'flat' } });
const apex = derivePose(takeoff, { arms: { flexion: 170 }, goals: { 'pelvis.y': bendKnees(10) } });
const touchdown = derivePose(takeoff, { arms: { flexion: 110, elbow: 30 } });
const landing = derivePose(standing, QUARTER_SQUAT, { arms: { flexion: 45, elbow: 35 } });

export default defineMotion({
  timeline: createSequence(standing, [
    { to: crouched, via: [reaching], seconds: 0.8, breath: 'inhale' },
    { to: plank, via: [feetInAir], seconds: 0.63, pauseSeconds: 0.2, breath: 'exhale' },
    // The jump back is halfway to this peak, which makes it the thumbnail.
    { to: chestDown, seconds: 0.6, breath: 'inhale', isPeak: true },
    { to: plank, seconds: 0.53, breath: 'exhale' },
    { to: crouched, via: [feetInAir], seconds: 0.63, breath: 'inhale' },
    { to: takeoff, via: [reaching], seconds: 0.6, easing: 'accelerate', breath: 'exhale' },
    { to: touchdown, via: [apex], seconds: 0.4, easing: 'linear', jumpHeight: 0.19 },
    { to: landing, seconds: 0.3, easing: 'decelerate' },
    { to: standing, seconds: 0.5, pauseSeconds: 0.15 },
  ]),
  primaryMuscles: ['quads', 'chest', 'glutes'],
  secondaryMuscles: ['frontDelts', 'triceps', 'abs', 'calves'],
  cameras: [
    { azimuth: 40, elevation: 10 },
    { azimuth: 92, elevation: 6 },
  ],
  contacts: [],
  isBallistic: true,
  rules: [
    keepWithin('spineFlexion', [-16, 25]),
    reachRange('elbowFlexion', [100, 150]),
    reachRange('trunkLean', [85, 95]),
    reachRange('armElevation', [155, 180]),
  ],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
