import {
  bendElbows,
  createPose,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  PALMS_DOWN,
  placeLandmark,
  reachRange,
  restPart,
  straightenElbows,
  type Phase,
  type PoseChanges,
} from '../../authoring';

/** Legs by angles stay solvable from upright to a plank. `lean` tips the line from ankle to hip forward. */
function leanLegs(lean: number, knee: number, heelRaise: number): PoseChanges {
  return {
    legs: {
      axes: 'world',
      flexion: knee / 2 - lean,
      abduction: 1,
      knee,
      ankle: lean + knee / 2 - heelRaise,
      toeBend: Math.min(heelRaise, 55),
    },
  };
}

function placeHands(leftZ: number, rightZ: number): PoseChanges {
  return { leftArm: { target: [0.21, 0, leftZ] }, rightArm: { target: [-0.21, 0, rightZ] } };
}

const standing = createPose(leanLegs(2, 5, 0), {
  arms: { axes: 'world' },
  goals: { 'pelvis.y': restPart('foot'), 'pelvis.z': placeLandmark('toes', 'z', 0) },
});

const halfFolded = derivePose(standing, leanLegs(-7, 24, 0), {
  pelvis: { pitch: 62 },
  spine: { flexion: 12 },
  neck: { flexion: 18 },
  arms: { flexion: 14, abduction: 5, supination: -60, wrist: -20 },
});

const folded = derivePose(standing, leanLegs(-3, 44, 0), {
  pelvis: { pitch: 108 },
  spine: { flexion: 24 },
  neck: { flexion: -8 },
  arms: { ...PALMS_DOWN, target: [0.21, 0, 0.22], retraction: -14, elbowDirection: [0.6, -1, 0.2] },
  goals: { 'pelvis.pitch': bendElbows(21) },
});

// A straight elbow would jerk as its hand lifts and lands.
const walking = derivePose(folded, { goals: { 'pelvis.pitch': bendElbows(27) } });

const handSteps = [
  derivePose(walking, placeHands(0.42, 0.22), leanLegs(8, 30, 0), { spine: { flexion: 19 } }),
  derivePose(walking, placeHands(0.42, 0.62), leanLegs(22, 14, 6), { spine: { flexion: 12 } }),
  derivePose(walking, placeHands(0.81, 0.62), leanLegs(32, 8, 13), { spine: { flexion: 7 } }),
  derivePose(walking, placeHands(0.81, 0.98), leanLegs(41, 5, 22), { spine: { flexion: 4 } }),
  derivePose(walking, placeHands(1.16, 0.98), leanLegs(50, 4, 35), { spine: { flexion: 2 } }),
  derivePose(walking, placeHands(1.16, 1.33), leanLegs(62, 3, 52), { spine: { flexion: 1 } }),
];

const lastStep = derivePose(folded, placeHands(1.33, 1.33), leanLegs(72, 2, 68), { spine: { flexion: 0 } });
const plank = derivePose(lastStep, { goals: { 'pelvis.pitch': straightenElbows() } });

const STEP_SECONDS = 0.43;
const stepPhases = handSteps.map((to): Phase => ({ to, seconds: STEP_SECONDS }));

export default defineMotion({
  timeline: createSequence(standing, [
    { to: folded, via: [halfFolded], seconds: 1.5, breath: 'exhale' },
    ...stepPhases,
    { to: lastStep, seconds: STEP_SECONDS, breath: 'inhale' },
    { to: plank, seconds: 0.2, pauseSeconds: 0.4, isPeak: true },
    { to: lastStep, seconds: 0.2 },
    ...stepPhases.toReversed(),
    { to: folded, seconds: STEP_SECONDS },
    { to: standing, via: [halfFolded], seconds: 1.5, pauseSeconds: 0.3 },
  ]),
  primaryMuscles: ['abs', 'frontDelts', 'hamstrings'],
  secondaryMuscles: ['obliques', 'chest', 'triceps'],
  cameras: [
    { azimuth: 48, elevation: 8 },
    { azimuth: 95, elevation: 4 },
  ],
  contacts: ['foot'],
  rules: [
    reachRange('hipFlexion', [110, 140]),
    keepWithin('kneeFlexion', [0, 50]),
    keepWithin('spineFlexion', [-16, 25]),
  ],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
