import {
  createHold,
  createMat,
  defineMotion,
  derivePose,
  keepWithin,
  PRONE,
  reachRange,
  restPart,
} from '../../authoring';
import { createClearanceMeasure } from '../plank/shared/measures';

const lying = derivePose(PRONE, {
  neck: { flexion: -4 },
  arms: { flexion: 82, abduction: 10, supination: -80, hand: 'flat' },
  legs: { abduction: 4 },
  goals: { 'arms.flexion': restPart('hand') },
});

const lifted = derivePose(lying, {
  pelvis: { pitch: 85 },
  spine: { flexion: -15 },
  neck: { flexion: 4 },
  arms: { flexion: 106 },
  legs: { flexion: -103, knee: 4 },
});

export default defineMotion({
  timeline: createHold(lying, lifted, { transitionSeconds: 1, holdSeconds: 2 }),
  gear: [createMat()],
  primaryMuscles: ['lowerBack', 'glutes'],
  secondaryMuscles: ['hamstrings', 'rearDelts', 'midBack'],
  cameras: [
    { azimuth: 88, elevation: 12 },
    { azimuth: -66, elevation: 42 },
  ],
  contacts: ['pelvis'],
  rules: [
    reachRange(createClearanceMeasure('hand'), [0.2, 0.5]),
    reachRange(createClearanceMeasure('knee'), [0.1, 0.25]),
    keepWithin('neckFlexion', [-10, 10]),
  ],
});
