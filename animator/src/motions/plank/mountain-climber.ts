import {
  bendKnees,
  createMat,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  mirrorPose,
  reachRange,
  straightenElbows,
} from '../../authoring';
import { createOffsetMeasure } from './shared/measures';
import { STACKED_HIGH_PLANK } from './shared/poses';
import { SHOULDERS_OVER_WRISTS } from './shared/rules';

// The hips are just high enough for a knee to pass under them.
const leftKneeForward = derivePose(STACKED_HIGH_PLANK, {
  pelvis: { y: 0.51, pitch: 78 },
  spine: { flexion: 8 },
  neck: { flexion: -12 },
  leftLeg: { target: [0.11, 0.07, -0.33], heelRaise: 105 },
  rightLeg: { target: [-0.1, 0, -0.9], heelRaise: 70 },
  goals: { 'pelvis.pitch': straightenElbows(), 'rightLeg.z': bendKnees(10, 'right') },
});

const rightKneeForward = mirrorPose(leftKneeForward);

const switching = derivePose(leftKneeForward, {
  pelvis: { y: 0.54 },
  legs: { target: [0.105, 0.035, -0.68], heelRaise: 82 },
});

const STRIDE = { via: [switching], seconds: 0.43, pauseSeconds: 0.07 };

export default defineMotion({
  timeline: createSequence(leftKneeForward, [
    { ...STRIDE, to: rightKneeForward, breath: 'exhale' },
    { ...STRIDE, to: leftKneeForward },
    { ...STRIDE, to: rightKneeForward, breath: 'inhale' },
    { ...STRIDE, to: leftKneeForward },
  ]),
  gear: [createMat()],
  primaryMuscles: ['obliques', 'abs', 'hipFlexors'],
  secondaryMuscles: ['frontDelts', 'quads'],
  cameras: [
    { azimuth: 88, elevation: 6 },
    { azimuth: -54, elevation: 12 },
  ],
  contacts: ['hand'],
  isBallistic: true,
  ruleExceptions: { hipFlexion: 'The hips stay slightly flexed, so that the knees can pass under them.' },
  rules: [
    SHOULDERS_OVER_WRISTS,
    reachRange('hipFlexion', [0, 28]),
    reachRange('hipFlexion', [105, 135]),
    keepWithin(createOffsetMeasure('shoulder', 'y', 'pelvis'), [0, 0.15]),
  ],
});
