import {
  createSequence,
  createWall,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  STANDING,
} from '../../authoring';

const WALL_Z = 0.58;

const across = derivePose(STANDING, {
  pelvis: { x: -0.05, z: 0, pitch: 8, roll: 2 },
  spine: { sideBend: -2 },
  neck: { flexion: -5 },
  arms: { target: [0.18, 1.4, WALL_Z], palm: 'forward', fingers: 'up', hand: 'flat' },
  rightArm: { target: [-0.32, 1.4, WALL_Z] },
  leftLeg: { axes: 'world', flexion: 24, abduction: -28, knee: 8, ankle: -4 },
  rightLeg: { target: [-0.1, 0, 0.075], toeOut: 4 },
});

const outward = derivePose(across, {
  pelvis: { x: -0.07, roll: -11 },
  spine: { sideBend: 13 },
  leftLeg: { flexion: 14, abduction: 54 },
});

export default defineMotion({
  timeline: createSequence(across, [
    { to: outward, seconds: 0.8, breath: 'exhale' },
    { to: across, seconds: 0.8, breath: 'inhale' },
  ]),
  gear: [createWall({ z: WALL_Z, yaw: 180 })],
  primaryMuscles: ['leftAbductors', 'leftGlutes'],
  secondaryMuscles: ['leftAdductors', 'leftHamstrings'],
  cameras: [
    { azimuth: 176, elevation: 8 },
    { azimuth: 122, elevation: 8 },
  ],
  contacts: ['rightFoot', 'hand'],
  rules: [
    reachRange('hipAbduction', [35, 55], 'left'),
    reachRange('hipAbduction', [-35, -15], 'left'),
    keepWithin('spineTwist', [-5, 5]),
  ],
  thumbnail: { cameraIndex: 0 },
});
