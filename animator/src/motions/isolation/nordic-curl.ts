import {
  bendElbows,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  KNEELING,
  limitTravel,
  PALMS_DOWN,
  placeLandmark,
  restPart,
  type PoseChanges,
} from '../../authoring';
import { createNordicBench, KNEE_CUSHION_HEIGHT } from '../../gear/nordic-bench';

const upright = derivePose(KNEELING, {
  arms: {
    ...PALMS_DOWN,
    target: [0.23, 0.89, 0.3],
    palm: 'forward',
    fingers: [0, 1, 0.6],
    elbowDirection: [0.5, -1, -0.3],
  },
  legs: { ankle: -50 },
  goals: { 'pelvis.y': restPart('knee', KNEE_CUSHION_HEIGHT), 'legs.knee': placeLandmark('ankle', 'y', 0.14) },
});

/** Tips the body forward from the knees, with the hips almost straight. */
function leanFromKnees(angle: number): PoseChanges {
  return { pelvis: { pitch: 1.2 * angle }, legs: { flexion: -angle } };
}

const leaning = derivePose(upright, leanFromKnees(21), {
  arms: { target: [0.23, 0.67, 0.64], palm: [0, -0.6, 0.8], fingers: [0.05, 0.8, 0.8] },
});

const braking = derivePose(upright, leanFromKnees(40), {
  arms: { target: [0.24, 0.3, 0.8], palm: [0, -1, 0.4], fingers: [0.1, 0.4, 1] },
});

const caught = derivePose(upright, leanFromKnees(55), {
  neck: { flexion: -8 },
  arms: { ...PALMS_DOWN, target: [0.25, 0, 0.82], retraction: -18, shrug: -6 },
  goals: { 'pelvis.pitch': bendElbows(45) },
});

const absorbed = derivePose(caught, leanFromKnees(68), { arms: { retraction: 6 } });

const descent = [leaning, braking, caught];

export default defineMotion({
  timeline: createSequence(upright, [
    { to: absorbed, via: descent, seconds: 3, pauseSeconds: 0.1, breath: 'inhale' },
    { to: upright, via: descent.toReversed(), seconds: 2, pauseSeconds: 0.4, breath: 'exhale' },
  ]),
  gear: [createNordicBench()],
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['calves'],
  cameras: [
    { azimuth: 88, elevation: 8 },
    { azimuth: -135, elevation: 20 },
  ],
  contacts: ['knee', 'shin'],
  rules: [keepWithin('hipFlexion', [-3, 15]), limitTravel('trunkLean', [70, 90])],
  ruleExceptions: { trunkLean: 'The shins are fixed, so the trunk moves with the thighs as the knees open.' },
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
