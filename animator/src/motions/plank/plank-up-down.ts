import {
  alternateSides,
  createMat,
  createSequence,
  defineMotion,
  derivePose,
  HIGH_PLANK,
  mirrorPose,
  reachRange,
  restPart,
  straightenElbows,
} from '../../authoring';
import { createClearanceMeasure } from './shared/measures';
import { LEVEL_HIPS } from './shared/rules';

const HAND_X = 0.19;
/** Where the palm lies under a straight arm, and where it lies with the forearm down. */
const PALM_Z = { high: 0.44, low: 0.72 };

const low = derivePose(HIGH_PLANK, {
  pelvis: { pitch: 84 },
  arms: { target: [HAND_X, 0, PALM_Z.low], elbowDirection: [0.05, -1, 0.3] },
  legs: { abduction: 7 },
  goals: { 'pelvis.pitch': restPart('elbow') },
});

// The chest turns to make room for the bent arm, while the pelvis stays almost level.
const leftPalmPlanted = derivePose(low, {
  pelvis: { twist: 5 },
  spine: { twist: 16 },
  neck: { twist: -12 },
  leftArm: { target: [HAND_X, 0, PALM_Z.high], elbowDirection: [0.35, -1, 0] },
  rightArm: { elbowDirection: [0.25, -1, 0.3] },
  leftLeg: { flexion: 4.2, rotation: -5 },
  rightLeg: { flexion: 1.8, rotation: 5 },
});

const high = derivePose(low, {
  pelvis: { pitch: 74 },
  arms: { target: [HAND_X, 0, PALM_Z.high], elbowDirection: [0.35, -1, 0] },
  goals: { 'pelvis.pitch': straightenElbows() },
});

export default defineMotion({
  timeline: alternateSides(
    createSequence(low, [
      { to: leftPalmPlanted, seconds: 0.65 },
      { to: high, seconds: 0.75, pauseSeconds: 0.2, breath: 'exhale', isPeak: true },
      { to: mirrorPose(leftPalmPlanted), seconds: 0.75, breath: 'inhale' },
      { to: low, seconds: 0.65, pauseSeconds: 0.2 },
    ]),
  ),
  gear: [createMat()],
  primaryMuscles: ['triceps'],
  secondaryMuscles: ['abs', 'obliques', 'frontDelts', 'chest'],
  cameras: [
    { azimuth: 102, elevation: 10 },
    { azimuth: -52, elevation: 16 },
  ],
  contacts: ['foot'],
  rules: [LEVEL_HIPS, reachRange('elbowFlexion', [0, 15]), reachRange(createClearanceMeasure('elbow'), [-0.01, 0.01])],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
