import {
  bendKnees,
  createSequence,
  createWall,
  defineMotion,
  derivePose,
  reachRange,
  STANDING,
  straightenKnees,
} from '../../authoring';

const WALL_Z = 0.41;

const standing = derivePose(STANDING, {
  legs: { target: [0.12, 0, 0.075], toeOut: 0 },
  arms: { target: [0.23, 1.36, WALL_Z], palm: 'forward', fingers: 'up', hand: 'flat', elbowDirection: [0.4, -1, -0.1] },
  goals: { 'pelvis.y': bendKnees(10, 'right') },
});

// The heel stays raised until the foot lands, which keeps the ankle within its range.
const stepping = derivePose(standing, {
  pelvis: { z: -0.11, pitch: 10 },
  leftLeg: { target: [0.12, 0.035, -0.22], heelRaise: 22 },
  goals: { 'pelvis.y': bendKnees(22, 'right') },
});

const steppedBack = derivePose(standing, {
  pelvis: { y: 0.86, z: -0.25, pitch: 21 },
  leftLeg: { target: [0.12, 0, -0.5] },
  goals: { 'pelvis.y': bendKnees(38, 'right'), 'pelvis.z': straightenKnees('left') },
});

const leaning = derivePose(steppedBack, {
  pelvis: { pitch: 23 },
  neck: { flexion: -8 },
  goals: { 'pelvis.y': bendKnees(58, 'right') },
});

export default defineMotion({
  timeline: createSequence(standing, [
    { to: steppedBack, via: [stepping], seconds: 1, breath: 'inhale' },
    { to: leaning, seconds: 0.9, pauseSeconds: 2.6, breath: 'exhale', isPeak: true },
    { to: steppedBack, seconds: 0.6, breath: 'inhale' },
    { to: standing, via: [stepping], seconds: 1, pauseSeconds: 0.3 },
  ]),
  gear: [createWall({ z: WALL_Z, yaw: 180 })],
  primaryMuscles: ['leftCalves'],
  cameras: [
    { azimuth: 96, elevation: 5 },
    { azimuth: 142, elevation: 12 },
  ],
  contacts: ['rightFoot', 'hand'],
  rules: [reachRange('ankleFlexion', [28, 40], 'left'), reachRange('kneeFlexion', [45, 80], 'right')],
});
