import {
  alignLandmark,
  createBand,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  STANDING,
} from '../../authoring';

const together = derivePose(STANDING, {
  arms: { flexion: 84, abduction: 4, rotation: -25, elbow: 8, supination: -60, hand: 'grip', retraction: -6 },
});

const apart = derivePose(together, {
  arms: { abduction: 74, rotation: -60, supination: -25, retraction: 12 },
  goals: { 'arms.abduction': alignLandmark('grip', 'z', 'sternum', -0.025) },
});

export default defineMotion({
  timeline: createSequence(together, [
    { to: apart, seconds: 1, pauseSeconds: 0.9, breath: 'exhale' },
    { to: together, seconds: 1.5, pauseSeconds: 0.15, breath: 'inhale' },
  ]),
  gear: [createBand(['leftGrip', 'rightGrip'])],
  primaryMuscles: ['rearDelts'],
  secondaryMuscles: ['midBack', 'rotatorCuff', 'traps'],
  cameras: [
    { azimuth: 28, elevation: 10 },
    { azimuth: 130, elevation: 32 },
  ],
  contacts: ['foot'],
  rules: [
    keepWithin('armElevation', [78, 98]),
    keepWithin('elbowFlexion', [0, 15]),
    limitTravel('shoulderExtension', [65, 95]),
  ],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
