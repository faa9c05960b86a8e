import {
  createBand,
  createBandAnchor,
  createMat,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  KNEELING,
  reachRange,
  straightenElbows,
  type Triple,
} from '../../authoring';

const ANCHOR: Triple = [0, 1.82, 0.72];

const top = derivePose(KNEELING, {
  pelvis: { pitch: 4 },
  arms: {
    anchor: 'shoulder',
    target: [0.2, 0.52, 0.36],
    hand: 'grip',
    supination: -20,
    elbowDirection: [1, -0.5, 0.3],
  },
  goals: { 'arms.reach': straightenElbows() },
});

const bottom = derivePose(top, {
  spine: { flexion: -7 },
  arms: { target: [0.36, 0.03, 0.13], elbowDirection: [0.5, -1, -0.3], retraction: 12, shrug: -4 },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'concentric' }),
  gear: [createMat(), createBand(['leftGrip', ANCHOR, 'rightGrip']), createBandAnchor(ANCHOR)],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'midBack'],
  cameras: [
    { azimuth: 100, elevation: 4 },
    { azimuth: -150, elevation: 3 },
  ],
  contacts: ['knee', 'foot'],
  rules: [keepWithin('trunkLean', [0, 10]), reachRange('armElevation', [0, 45])],
  thumbnail: { pose: 'middle' },
});
