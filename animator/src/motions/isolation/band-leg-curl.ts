import {
  createBand,
  createBandAnchor,
  createLoopBand,
  createMat,
  createRep,
  defineMotion,
  derivePose,
  getBone,
  limitTravel,
  PALMS_DOWN,
  PRONE,
  restPart,
  transformPoint,
  type Point,
  type Skeleton,
  type Triple,
} from '../../authoring';

const ANCHOR: Triple = [0, 0.12, -1.45];

const straight = derivePose(PRONE, {
  spine: { flexion: -6 },
  neck: { flexion: 0 },
  arms: { ...PALMS_DOWN, target: [0.035, 0, 0.78], fingers: [-1, 0, 0.45], elbowDirection: [1, 0.2, 0.12], shrug: 6 },
  leftArm: { target: [0.035, 0.026, 0.78] },
  goals: { 'neck.flexion': restPart('head', 0.052) },
});

const curled = derivePose(straight, { legs: { knee: 112, ankle: -10 } });

/** Midway between the shins, where the loop goes around them. */
function getLoopCenter(skeleton: Skeleton): Point {
  return transformPoint([0, -0.33, 0.035], getBone(skeleton, 'shin')).setX(0);
}

export default defineMotion({
  timeline: createRep(straight, curled, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createMat(), createLoopBand('ankles'), createBand([ANCHOR, getLoopCenter]), createBandAnchor(ANCHOR)],
  primaryMuscles: ['hamstrings'],
  secondaryMuscles: ['calves'],
  cameras: [
    { azimuth: 90, elevation: 14 },
    { azimuth: -52, elevation: 26 },
  ],
  contacts: ['pelvis', 'chest', 'knee'],
  rules: [limitTravel('kneeFlexion', [90, 125]), limitTravel('hipFlexion', [0, 3])],
});
