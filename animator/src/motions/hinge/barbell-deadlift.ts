import {
  BARBELL_FLOOR_HEIGHT,
  bendKnees,
  createBarbell,
  createRep,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  placeLandmark,
  STANDING,
  straightenElbows,
} from '../../authoring';

const lockout = derivePose(STANDING, {
  arms: { target: [0.27, 0.8, 0.085], thumb: 'inward', hand: 'grip', elbowDirection: [1, 0, -0.6] },
  goals: { 'arms.y': straightenElbows(), 'pelvis.z': keepOverMidFoot('pelvis', -0.025) },
});

const barAtKnees = derivePose(lockout, {
  pelvis: { z: -0.27, pitch: 55 },
  spine: { flexion: -3 },
  neck: { flexion: -10 },
  arms: { target: [0.27, 0.52, 0.035] },
  goals: { 'pelvis.y': bendKnees(34), 'arms.y': straightenElbows() },
});

const barOnFloor = derivePose(barAtKnees, {
  pelvis: { y: 0.7, z: -0.33, pitch: 68 },
  neck: { flexion: -16 },
  arms: { target: [0.27, BARBELL_FLOOR_HEIGHT, 0.035], retraction: -8 },
  goals: {
    'pelvis.y': bendKnees(76),
    'arms.y': straightenElbows(),
    'pelvis.pitch': placeLandmark('grip', 'y', BARBELL_FLOOR_HEIGHT),
  },
});

export default defineMotion({
  timeline: createRep(barOnFloor, lockout, { firstPhase: 'concentric', via: [barAtKnees], concentricSeconds: 1.3 }),
  gear: [createBarbell('heavy')],
  primaryMuscles: ['glutes', 'hamstrings', 'lowerBack'],
  secondaryMuscles: ['quads', 'traps', 'lats', 'forearms'],
  cameras: [
    { azimuth: 38, elevation: 10 },
    { azimuth: 128, elevation: 12 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('elbowFlexion', [0, 15]), keepWithin('gripAheadOfMidFoot', [-0.02, 0.1])],
  thumbnail: { pose: 'start' },
});
