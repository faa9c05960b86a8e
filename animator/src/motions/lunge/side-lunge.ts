import {
  alternateSides,
  bendKnees,
  createSequence,
  defineMotion,
  derivePose,
  reachRange,
  restPart,
  STANDING,
  straightenKnees,
} from '../../authoring';
import { HANDS_CLASPED } from '../squat/shared/arm-poses';
import { LUNGE_DEFAULTS, ONE_LEG_STRAIGHT } from './shared/lunges';

const standing = derivePose(STANDING, { arms: HANDS_CLASPED, legs: { target: [0.09, 0, 0.075], toeOut: 5 } });

const straddle = derivePose(standing, {
  pelvis: { x: 0.33, z: -0.11, pitch: 18 },
  leftLeg: { target: [0.75, 0, 0.075], toeOut: 10 },
});

const lifted = derivePose(standing, {
  pelvis: { x: -0.01, z: -0.05, pitch: 5 },
  leftLeg: { target: [0.3, 0.03, 0.075], toeOut: 7 },
  goals: { 'pelvis.y': straightenKnees('right'), 'leftLeg.y': straightenKnees('left') },
});

// The support knee bends as the straight leg reaches out, so the weight shifts only once the foot is down.
const touchdown = derivePose(straddle, {
  pelvis: { x: 0.18, z: -0.12, pitch: 18 },
  goals: { 'pelvis.y': bendKnees(64, 'right'), 'leftLeg.y': straightenKnees('left'), 'pelvis.x': restPart('leftFoot') },
});

const shifting = derivePose(straddle, { pelvis: { x: 0.195, z: -0.12, pitch: 18 } });

const bottom = derivePose(straddle, {
  pelvis: { x: 0.61, z: -0.27, pitch: 42 },
  spine: { flexion: -4 },
  neck: { flexion: -16 },
  arms: { target: [0.008, 0.12, 0.17] },
});

const step = [lifted, touchdown, shifting];

export default defineMotion({
  ...LUNGE_DEFAULTS,
  timeline: alternateSides(
    createSequence(standing, [
      { to: straddle, via: step, seconds: 1.4 },
      { to: bottom, seconds: 0.93, pauseSeconds: 0.1, breath: 'inhale', isPeak: true },
      { to: straddle, seconds: 0.93, breath: 'exhale' },
      { to: standing, via: step.toReversed(), seconds: 1.4, pauseSeconds: 0.13 },
    ]),
  ),
  secondaryMuscles: ['hamstrings', 'adductors'],
  cameras: [
    { azimuth: 8, elevation: 8 },
    { azimuth: 58, elevation: 10 },
  ],
  rules: [ONE_LEG_STRAIGHT, reachRange('hipAbduction', [40, 60])],
  thumbnail: { cameraIndex: 0 },
});
