import {
  createSequence,
  createWall,
  defineMotion,
  derivePose,
  HANDS_ON_HIPS,
  keepWithin,
  limitTravel,
  STANDING,
  type Phase,
} from '../../authoring';

const WALL_X = -0.62;

const passing = derivePose(STANDING, {
  pelvis: { x: -0.06, z: -0.03, roll: -4 },
  spine: { sideBend: 4 },
  leftArm: HANDS_ON_HIPS,
  rightArm: { target: [WALL_X, 1.36, 0.08], palm: 'outward', fingers: [0, 1, 0.2], hand: 'flat' },
  leftLeg: { flexion: 10, abduction: 2, knee: 24, ankle: 14 },
  rightLeg: { target: [-0.1, 0, 0.075] },
});

const backward = derivePose(passing, {
  pelvis: { pitch: 9 },
  spine: { flexion: -4 },
  leftLeg: { flexion: -18, knee: 24, ankle: 0 },
});

function createSwingPhases(forwardFlexion: number, isPeak: boolean): Phase[] {
  const forward = derivePose(passing, {
    pelvis: { z: -0.05, pitch: -4 },
    spine: { flexion: 4 },
    leftLeg: { flexion: forwardFlexion, knee: 8, ankle: 4 },
  });
  return [
    { to: forward, via: [passing], seconds: 0.8, breath: 'exhale', isPeak },
    { to: backward, via: [passing], seconds: 0.8, breath: 'inhale' },
  ];
}

export default defineMotion({
  timeline: createSequence(backward, [...createSwingPhases(55, false), ...createSwingPhases(72, true)]),
  gear: [createWall({ x: WALL_X, yaw: 90 })],
  primaryMuscles: ['leftHamstrings'],
  secondaryMuscles: ['leftQuads', 'leftHipFlexors'],
  cameras: [
    { azimuth: 42, elevation: 6 },
    { azimuth: 112, elevation: 4 },
  ],
  contacts: ['rightFoot', 'rightHand'],
  rules: [
    limitTravel('hipFlexion', [80, 120], 'left'),
    keepWithin('kneeFlexion', [0, 30]),
    keepWithin('trunkLean', [0, 10]),
  ],
  thumbnail: { cameraIndex: 1 },
});
