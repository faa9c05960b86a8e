import {
  createPose,
  createSequence,
  createStabilityBall,
  defineMotion,
  derivePose,
  placeLandmark,
  reachRange,
  restPart,
  straightenKnees,
} from '../../authoring';
import { createOffsetMeasure } from './shared/measures';
import { REACHES_STRAIGHT_BODY } from './shared/rules';

const ELBOW_Z = 0.29;

const plank = createPose({
  pelvis: { y: 0.62, z: -0.12, pitch: 58 },
  neck: { flexion: -2 },
  arms: { axes: 'world', abduction: -8, rotation: -16, elbow: 92, hand: 'fist', retraction: -5 },
  legs: { target: [0.14, 0, -0.86], heelRaise: 62 },
  goals: {
    'pelvis.z': straightenKnees(),
    'pelvis.pitch': placeLandmark('elbow', 'y', 0.58),
    'arms.flexion': placeLandmark('elbow', 'z', ELBOW_Z),
    'arms.abduction': placeLandmark('leftElbow', 'x', 0.135),
    'arms.elbow': placeLandmark('wrist', 'y', 0.59),
  },
});

const rightLegBack = derivePose(plank, {
  pelvis: { y: 0.47, z: -0.08 },
  leftLeg: { target: [0.14, 0, -0.64], heelRaise: 78 },
  goals: { 'pelvis.y': restPart('leftKnee') },
});

const kneeling = derivePose(rightLegBack, { rightLeg: { target: [-0.14, 0, -0.64], heelRaise: 78 } });

export default defineMotion({
  timeline: createSequence(kneeling, [
    { to: rightLegBack, seconds: 0.6 },
    { to: plank, seconds: 0.9, pauseSeconds: 3, breath: 'exhale', isPeak: true },
    { to: rightLegBack, seconds: 0.9, breath: 'inhale' },
    { to: kneeling, seconds: 0.6, pauseSeconds: 0.3 },
  ]),
  gear: [createStabilityBall({ z: ELBOW_Z + 0.09 })],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['frontDelts'],
  cameras: [
    { azimuth: 90, elevation: 5 },
    { azimuth: -58, elevation: 12 },
  ],
  contacts: ['forearm'],
  rules: [REACHES_STRAIGHT_BODY, reachRange(createOffsetMeasure('shoulder', 'z', 'elbow'), [-0.03, 0.03])],
});
