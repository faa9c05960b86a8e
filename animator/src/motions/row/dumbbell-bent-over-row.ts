import { createDumbbells, createHinge, createRep, defineMotion, derivePose, keepWithin } from '../../authoring';
import { BOTH_ARMS_HANGING, ELBOW_PASSES_BACK } from './shared/row-arms';

const bottom = derivePose(createHinge(70, 28), BOTH_ARMS_HANGING);

const halfway = derivePose(bottom, { arms: { target: [0.07, -0.54, -0.13], retraction: 0 } });

const top = derivePose(bottom, { arms: { target: [0.085, -0.26, -0.21], retraction: 15 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', via: [halfway] }),
  gear: [createDumbbells()],
  primaryMuscles: ['lats', 'midBack'],
  secondaryMuscles: ['biceps', 'rearDelts'],
  cameras: [
    { azimuth: 62, elevation: 14 },
    { azimuth: -122, elevation: 22 },
  ],
  contacts: ['foot'],
  rules: [keepWithin('trunkLean', [62, 80]), ELBOW_PASSES_BACK],
});
