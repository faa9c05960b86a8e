import {
  createHold,
  createMat,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  PRONE,
  restPart,
} from '../../authoring';
import { createClearanceMeasure } from '../plank/shared/measures';

const lowered = derivePose(PRONE, {
  neck: { flexion: -4 },
  arms: { flexion: 82, abduction: 36, rotation: -20, supination: 20, hand: 'flat' },
  goals: { 'arms.flexion': restPart('hand', 0.02) },
});

const raised = derivePose(lowered, { arms: { flexion: 108, retraction: 14 } });

export default defineMotion({
  timeline: createHold(lowered, raised, { transitionSeconds: 1, holdSeconds: 1.6 }),
  gear: [createMat()],
  primaryMuscles: ['midBack', 'traps'],
  secondaryMuscles: ['rearDelts', 'rotatorCuff'],
  cameras: [
    { azimuth: 72, elevation: 16 },
    { azimuth: -22, elevation: 38 },
  ],
  contacts: ['pelvis', 'chest', 'foot'],
  rules: [keepWithin('armElevation', [125, 155]), limitTravel(createClearanceMeasure('hand'), [0.15, 0.35])],
});
