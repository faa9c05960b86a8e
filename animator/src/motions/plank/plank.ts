import { createHold, createMat, defineMotion, derivePose, FOREARM_PLANK, keepWithin, restPart } from '../../authoring';
import { createOffsetMeasure } from './shared/measures';
import { REACHES_STRAIGHT_BODY } from './shared/rules';

const lifted = derivePose(FOREARM_PLANK, { arms: { rotation: -2 } });

const kneesDown = derivePose(lifted, {
  legs: { flexion: 20, knee: 40, ankle: 15 },
  goals: { 'legs.knee': restPart('knee') },
});

export default defineMotion({
  timeline: createHold(kneesDown, lifted),
  gear: [createMat()],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['frontDelts'],
  cameras: [
    { azimuth: 88, elevation: 4 },
    { azimuth: -58, elevation: 8 },
  ],
  contacts: ['foot', 'elbow'],
  rules: [REACHES_STRAIGHT_BODY, keepWithin(createOffsetMeasure('shoulder', 'z', 'elbow'), [-0.05, 0.05])],
});
