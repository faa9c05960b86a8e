import {
  BENCH_HEIGHT,
  createFlatBench,
  createHold,
  defineMotion,
  derivePose,
  placeLandmark,
  reachRange,
  restPart,
} from '../../authoring';
import { createClearanceMeasure } from './shared/measures';
import { SIDE_PLANK } from './shared/poses';
import { REACHES_STRAIGHT_BODY } from './shared/rules';

const lifted = derivePose(SIDE_PLANK, {
  pelvis: { y: 0.45 },
  rightLeg: { abduction: 11, knee: 6 },
  goals: {
    'pelvis.x': placeLandmark('leftAnkle', 'x', 0.81),
    'leftLeg.abduction': placeLandmark('leftAnkle', 'y', BENCH_HEIGHT + 0.034),
    'rightLeg.abduction': restPart('rightFoot', 0.17),
  },
});

// The top calf pivots on the edge of the bench, so its ankle rises as the hips sink.
const hipDown = derivePose(lifted, {
  spine: { sideBend: 26 },
  goals: {
    'pelvis.y': restPart('pelvis'),
    'leftLeg.abduction': placeLandmark('leftAnkle', 'y', BENCH_HEIGHT + 0.075),
    'rightLeg.abduction': restPart('rightFoot'),
  },
});

export default defineMotion({
  timeline: createHold(hipDown, lifted),
  gear: [createFlatBench({ x: 0.79, z: -0.12 })],
  primaryMuscles: ['obliques', 'leftAdductors'],
  secondaryMuscles: ['abs', 'abductors', 'rightSideDelts'],
  cameras: [
    { azimuth: -8, elevation: 7 },
    { azimuth: -42, elevation: 18 },
  ],
  contacts: ['leftShin', 'rightElbow'],
  rules: [REACHES_STRAIGHT_BODY, reachRange(createClearanceMeasure('rightFoot'), [0.1, 0.25])],
});
