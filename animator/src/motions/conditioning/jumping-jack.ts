import {
  bendKnees,
  createSequence,
  defineMotion,
  derivePose,
  reachRange,
  STANDING,
  type PoseChanges,
} from '../../authoring';

const closed = derivePose(STANDING, {
  arms: { abduction: 34, rotation: 25, elbow: 12 },
  legs: { target: [0.085, 0, 0.075], heelRaise: 22 },
  goals: { 'pelvis.y': bendKnees(12) },
});

const open = derivePose(closed, {
  arms: { abduction: 142, rotation: 75, elbow: 20 },
  legs: { target: [0.42, 0, 0.075], toeOut: 18 },
});

const landing: PoseChanges = { pelvis: { pitch: 6 }, legs: { heelRaise: 9 }, goals: { 'pelvis.y': bendKnees(34) } };

export default defineMotion({
  timeline: createSequence(closed, [
    { to: open, seconds: 0.33, jumpHeight: 0.08, easing: 'linear', breath: 'exhale' },
    {
      to: derivePose(open, landing, { arms: { abduction: 166, elbow: 30 } }),
      seconds: 0.13,
      easing: 'decelerate',
      isPeak: true,
    },
    { to: open, seconds: 0.13, easing: 'accelerate' },
    { to: closed, seconds: 0.33, jumpHeight: 0.08, easing: 'linear', breath: 'inhale' },
    { to: derivePose(closed, landing, { arms: { abduction: 10, rotation: 15 } }), seconds: 0.13, easing: 'decelerate' },
    { to: closed, seconds: 0.13, easing: 'accelerate' },
  ]),
  primaryMuscles: ['calves', 'sideDelts', 'abductors'],
  secondaryMuscles: ['quads', 'adductors'],
  cameras: [
    { azimuth: 12, elevation: 6 },
    { azimuth: 145, elevation: 6 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [reachRange('armElevation', [155, 180])],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
