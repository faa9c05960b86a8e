import { bendKnees, createSequence, defineMotion, derivePose, keepOverMidFoot, reachRange } from '../../authoring';
import { ARMS_BACK } from './shared/arm-poses';
import { createSquatBottom, SQUAT_DEFAULTS, SQUAT_STANCE } from './shared/squats';

const bottom = derivePose(createSquatBottom(SQUAT_STANCE, { pitch: 42, kneeFlexion: 112 }), { arms: ARMS_BACK });

const takeoff = derivePose(SQUAT_STANCE, {
  pelvis: { pitch: 4 },
  arms: { axes: 'world', flexion: 75, abduction: 12, elbow: 40 },
  legs: { heelRaise: 38 },
  goals: { 'pelvis.z': keepOverMidFoot('centerOfMass', 0.02) },
});

const touchdown = derivePose(takeoff, {
  arms: { flexion: 60 },
  legs: { heelRaise: 28 },
  goals: { 'pelvis.y': bendKnees(18) },
});

const heelsDown = derivePose(SQUAT_STANCE, {
  pelvis: { y: 0.78, pitch: 22 },
  neck: { flexion: -8 },
  arms: { axes: 'world', flexion: 25, abduction: 14, elbow: 34 },
});

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSequence(bottom, [
    { to: takeoff, seconds: 0.37, easing: 'accelerate', breath: 'exhale' },
    {
      to: touchdown,
      via: [derivePose(takeoff, { arms: { flexion: 125 } })],
      seconds: 0.5,
      jumpHeight: 0.28,
      easing: 'linear',
    },
    { to: heelsDown, seconds: 0.13, easing: 'linear', breath: 'inhale', isPeak: true },
    { to: bottom, seconds: 0.5, pauseSeconds: 0.3, easing: 'decelerate' },
  ]),
  secondaryMuscles: ['calves', 'hamstrings'],
  isBallistic: true,
  rules: [reachRange('hipAboveKnee', [0.02, 0.12]), reachRange('kneeHeight', [0.75, 1])],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
