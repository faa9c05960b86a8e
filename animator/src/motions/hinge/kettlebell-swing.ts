import {
  bendKnees,
  createSequence,
  createTwoHandKettlebell,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  STANDING,
  straightenElbows,
} from '../../authoring';

const top = derivePose(STANDING, {
  pelvis: { pitch: -2 },
  arms: {
    anchor: 'shoulder',
    target: [0.045, -0.11, 0.62],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [1, -0.5, -0.4],
    retraction: -6,
  },
  legs: { target: [0.28, 0, 0.075], toeOut: 16 },
  goals: { 'arms.reach': straightenElbows(), 'pelvis.z': keepOverMidFoot('centerOfMass', -0.03) },
});

const hipsExtending = derivePose(top, {
  pelvis: { pitch: 18 },
  arms: { target: [0.045, -0.55, 0.28], retraction: -10 },
  goals: { 'arms.reach': straightenElbows(), 'pelvis.y': bendKnees(20) },
});

const backswing = derivePose(top, {
  pelvis: { pitch: 68 },
  neck: { flexion: -18 },
  arms: { target: [0.045, -0.52, -0.37], retraction: -14 },
  goals: {
    'arms.reach': straightenElbows(),
    'pelvis.y': bendKnees(44),
    'pelvis.z': keepOverMidFoot('centerOfMass', 0.02),
  },
});

export default defineMotion({
  timeline: createSequence(backswing, [
    { to: top, via: [hipsExtending], seconds: 0.85, breath: 'exhale' },
    { to: backswing, via: [hipsExtending], seconds: 0.85, breath: 'inhale' },
  ]),
  gear: [createTwoHandKettlebell('handle')],
  primaryMuscles: ['glutes', 'hamstrings'],
  secondaryMuscles: ['lowerBack', 'abs'],
  cameras: [
    { azimuth: 52, elevation: 8 },
    { azimuth: 108, elevation: 6 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [keepWithin('elbowFlexion', [0, 15]), keepWithin('kneeFlexion', [0, 55])],
});
