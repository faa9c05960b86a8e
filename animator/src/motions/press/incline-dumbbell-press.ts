import {
  createAdjustableBench,
  createDumbbells,
  createRep,
  createSeated,
  defineMotion,
  derivePose,
  keepWithin,
  straightenElbows,
} from '../../authoring';

const top = derivePose(createSeated({ recline: 52 }), {
  neck: { flexion: -4 },
  arms: {
    anchor: 'shoulder',
    target: [0.19, 0.62, 0.03],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [1, -0.5, -0.1],
  },
  goals: { 'arms.y': straightenElbows() },
});

const bottom = derivePose(top, {
  arms: { target: [0.41, 0.17, 0.12], thumb: [-1, 0, -0.35], elbowDirection: [0.6, -0.9, -0.6], retraction: 8 },
});

const halfway = derivePose(bottom, {
  arms: { target: [0.36, 0.43, 0.08], thumb: [-1, 0, -0.2], elbowDirection: [0.9, -0.7, -0.3], retraction: 5 },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric', via: [halfway] }),
  gear: [createAdjustableBench(), createDumbbells()],
  primaryMuscles: ['chest'],
  secondaryMuscles: ['frontDelts', 'triceps'],
  cameras: [
    { azimuth: 70, elevation: 12 },
    { azimuth: -25, elevation: 20 },
  ],
  contacts: ['foot', 'pelvis', 'chest'],
  rules: [keepWithin('forearmTilt', [0, 28])],
  thumbnail: { pose: 'middle' },
});
