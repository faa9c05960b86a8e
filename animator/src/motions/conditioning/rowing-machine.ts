import {
  bendElbows,
  bendKnees,
  createSeated,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  straightenElbows,
} from '../../authoring';
import { createRowingErgometer, ROWER_FOOT_PLACEMENT, ROWER_SEAT_HEIGHT } from '../../gear/machines/rowing-ergometer';

const catchPose = derivePose(createSeated({ seatHeight: ROWER_SEAT_HEIGHT, recline: -14 }), {
  pelvis: { z: 0.18 },
  spine: { flexion: 10 },
  neck: { flexion: -16 },
  arms: {
    anchor: 'shoulder',
    target: [0.21, -0.12, 0.64],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [0.7, -0.7, -0.3],
    retraction: -8,
  },
  legs: { ...ROWER_FOOT_PLACEMENT, toeOut: 0, heelRaise: 14 },
  goals: { 'pelvis.z': bendKnees(122), 'arms.z': straightenElbows() },
});

const legDrive = derivePose(catchPose, {
  pelvis: { z: -0.15 },
  arms: { target: [0.21, -0.16, 0.64] },
  legs: { heelRaise: 0 },
  goals: { 'pelvis.z': bendKnees(50), 'arms.z': straightenElbows() },
});

const bodySwing = derivePose(legDrive, {
  pelvis: { pitch: -12 },
  spine: { flexion: 6 },
  neck: { flexion: 2 },
  arms: { target: [0.21, -0.19, 0.6], retraction: 0 },
  goals: { 'pelvis.z': bendKnees(10), 'arms.z': bendElbows(16) },
});

const finish = derivePose(bodySwing, {
  pelvis: { pitch: -22 },
  spine: { flexion: 3 },
  neck: { flexion: 12 },
  arms: { target: [0.21, -0.17, 0.22], elbowDirection: [0.45, -0.3, -1], retraction: 14 },
  goals: { 'pelvis.z': bendKnees(8), 'arms.z': bendElbows(124) },
});

/** The arms stay straight until the legs have done most of the drive. */
const LEGS_BEFORE_ARMS = keepWithin(
  {
    name: 'elbowFlexionWithBentKnees',
    unit: '°',
    evaluate: ({ arms, legs }, side) => (legs[side].flexion > 45 ? arms[side].flexion : 0),
  },
  [0, 15],
);

export default defineMotion({
  timeline: createSequence(catchPose, [
    { to: finish, via: [legDrive, bodySwing], seconds: 1.1, breath: 'exhale' },
    { to: catchPose, via: [bodySwing, legDrive], seconds: 2.2, breath: 'inhale' },
  ]),
  gear: [createRowingErgometer()],
  primaryMuscles: ['quads', 'lats', 'midBack', 'glutes'],
  secondaryMuscles: ['hamstrings', 'biceps'],
  cameras: [
    { azimuth: 138, elevation: 18 },
    { azimuth: 84, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [LEGS_BEFORE_ARMS, limitTravel('kneeFlexion', [100, 130]), keepWithin('trunkLean', [0, 30])],
  thumbnail: { pose: 'start', cameraIndex: 1 },
});
