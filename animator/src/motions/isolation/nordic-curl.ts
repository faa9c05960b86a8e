import {
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  KNEELING,
  limitTravel,
  PALMS_DOWN,
  placeLandmark,
  restPart,
  straightenElbows,
  type PoseChanges,
} from '../../authoring';
import { createNordicBench, KNEE_CUSHION_HEIGHT } from '../../gear/nordic-bench';

const upright = derivePose(KNEELING, {
  arms: {
    anchor: 'shoulder',
    target: [0.23, -0.12, 0.3],
    palm: 'forward',
    fingers: [0, 1, 0.6],
    hand: 'flat',
    elbowDirection: [0.5, -1, -0.3],
  },
  legs: { ankle: -50 },
  goals: { 'pelvis.y': restPart('knee', KNEE_CUSHION_HEIGHT), 'legs.knee': placeLandmark('ankle', 'y', 0.14) },
});

/** Tips the body forward from the knees, with the hips almost straight. */
function leanFromKnees(angle: number): PoseChanges {
  return { pelvis: { pitch: 1.2 * angle }, legs: { flexion: -angle } };
}

const braking = derivePose(upright, leanFromKnees(42), {
  arms: { target: [0.24, -0.4, 0.26], palm: [0, -1, 0.4], fingers: [0.1, 0.4, 1] },
});

const caught = derivePose(upright, leanFromKnees(50), {
  neck: { flexion: -8 },
  arms: { ...PALMS_DOWN, target: [0.25, 0, 0.82], retraction: -18, shrug: -6 },
  goals: { 'pelvis.pitch': straightenElbows() },
});

const absorbed = derivePose(caught, leanFromKnees(68), { arms: { retraction: 6 } });

export default defineMotion({
  timeline: createSequence(upright, [
    { to: braking, seconds: 2.2, easing: 'accelerate', breath: 'inhale' },
    { to: caught, seconds: 0.27, easing: 'linear' },
    { to: absorbed, seconds: 0.45, pauseSeconds: 0.1, easing: 'decelerate' },
    { to: caught, seconds: 0.45, easing: 'accelerate', breath: 'exhale' },
    { to: braking, seconds: 0.27, easing: 'linear' },
    { to: upright, seconds: 1.1, pauseSeconds: 0.4, easing: 'decelerate' },
  ]),
  gear: [createNordicBench()],
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['glutes', 'calves'],
  cameras: [
    { azimuth: 88, elevation: 8 },
    { azimuth: -135, elevation: 20 },
  ],
  contacts: ['knee', 'shin'],
  // The body falls onto the hands, and their push throws it back up.
  isBallistic: true,
  rules: [keepWithin('hipFlexion', [-3, 15]), limitTravel('trunkLean', [70, 90])],
  ruleExceptions: { trunkLean: 'The shins are fixed, so the trunk moves with the thighs as the knees open.' },
  thumbnail: { cameraIndex: 0 },
});
