import {
  createBarbell,
  createFlatBench,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  straightenElbows,
  SUPINE_ON_BENCH,
} from '../../authoring';

const top = derivePose(SUPINE_ON_BENCH, {
  spine: { flexion: -8 },
  arms: {
    anchor: 'shoulder',
    target: [0.37, 0.58, 0.02],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [1, -0.7, -0.6],
    retraction: 6,
  },
  goals: { 'arms.y': straightenElbows() },
});

const bottom = derivePose(top, {
  arms: { anchor: 'sternum', target: [0.37, 0.02, 0.01], elbowDirection: [0.6, -0.5, -1], retraction: 10 },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric' }),
  gear: [createFlatBench({ z: -0.35 }), createBarbell()],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDelts'],
  cameras: [
    { azimuth: 52, elevation: 20 },
    { azimuth: -30, elevation: 34 },
  ],
  contacts: ['foot', 'pelvis', 'chest', 'head'],
  rules: [keepWithin('forearmTilt', [0, 25])],
  thumbnail: { pose: 'middle' },
});
