import {
  createLoopBand,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  STANDING,
  type Pose,
} from '../../authoring';

const NARROW_WIDTH = 0.27;
const STEP_LENGTH = 0.28;

/** Each foot has taken the given number of steps to the left. */
function createStance(leftStepCount: number, rightStepCount: number): Pose {
  const leftX = leftStepCount * STEP_LENGTH + NARROW_WIDTH / 2;
  const rightX = rightStepCount * STEP_LENGTH - NARROW_WIDTH / 2;
  return derivePose(STANDING, {
    pelvis: { x: (leftX + rightX) / 2, y: 0.8, pitch: 30 },
    neck: { flexion: -16 },
    arms: { anchor: 'sternum', target: [0.025, 0.02, 0.2], palm: 'inward', elbowDirection: [0.6, -1, 0] },
    leftLeg: { target: [leftX, 0, 0.075], toeOut: 4 },
    rightLeg: { target: [rightX, 0, 0.075], toeOut: 4 },
    // The wider the stance, the further the knees press out to stay over the feet.
    legs: { kneeDirection: [0.25 + 0.3 * (leftStepCount - rightStepCount), 0.5, 1] },
  });
}

const STEP_SECONDS = 0.53;

export default defineMotion({
  timeline: createSequence(createStance(0, 0), [
    { to: createStance(1, 0), seconds: STEP_SECONDS, breath: 'exhale' },
    { to: createStance(1, 1), seconds: STEP_SECONDS },
    { to: createStance(2, 1), seconds: STEP_SECONDS, breath: 'inhale' },
    { to: createStance(2, 2), seconds: STEP_SECONDS, pauseSeconds: 0.15 },
    { to: createStance(2, 1), seconds: STEP_SECONDS, breath: 'exhale' },
    { to: createStance(1, 1), seconds: STEP_SECONDS },
    { to: createStance(1, 0), seconds: STEP_SECONDS, breath: 'inhale' },
    { to: createStance(0, 0), seconds: STEP_SECONDS, pauseSeconds: 0.15 },
  ]),
  gear: [createLoopBand('thighs')],
  primaryMuscles: ['abductors', 'glutes'],
  secondaryMuscles: ['quads'],
  cameras: [
    { azimuth: 20, elevation: 8 },
    { azimuth: 140, elevation: 10 },
  ],
  contacts: [],
  rules: [keepWithin('kneeFlexion', [35, 85]), keepWithin('hipAbduction', [4, 30])],
  thumbnail: { cameraIndex: 0 },
});
