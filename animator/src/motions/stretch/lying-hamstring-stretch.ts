import {
  createMat,
  createSequence,
  defineMotion,
  derivePose,
  getLandmark,
  keepWithin,
  reachRange,
  SUPINE,
} from '../../authoring';
import { SUPINE_KNEE_RAISED } from './shared/supine-leg';

const thighHeld = derivePose(SUPINE_KNEE_RAISED, {
  leftLeg: { flexion: 188 },
  leftArm: { target: [0.075, 0.265, -0.005], palm: [-1, 0, -0.4], wrist: 25, retraction: -12 },
  rightArm: { target: [-0.075, 0.245, -0.01], palm: [1, 0, -0.4], wrist: 15, retraction: -16 },
});

const extended = derivePose(thighHeld, { leftLeg: { knee: 8, ankle: 10 } });

export default defineMotion({
  timeline: createSequence(SUPINE, [
    { to: thighHeld, seconds: 1, breath: 'inhale' },
    { to: extended, seconds: 1, pauseSeconds: 2.4, breath: 'exhale', isPeak: true },
    { to: thighHeld, seconds: 1, breath: 'inhale' },
    { to: SUPINE, seconds: 1, pauseSeconds: 0.3 },
  ]),
  gear: [createMat()],
  primaryMuscles: ['leftHamstrings'],
  secondaryMuscles: ['leftCalves'],
  cameras: [
    { azimuth: 86, elevation: 8 },
    { azimuth: 38, elevation: 18 },
  ],
  contacts: ['pelvis', 'chest', 'head', 'rightFoot'],
  rules: [
    reachRange(
      { name: 'heelHeight', unit: 'm', evaluate: (skeleton) => getLandmark(skeleton, 'leftHeel').y },
      [0.95, 1.1],
    ),
    keepWithin('kneeFlexion', [0, 10], 'right'),
  ],
});
