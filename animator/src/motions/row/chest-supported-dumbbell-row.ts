import { createDumbbells, createRep, defineMotion, derivePose, limitTravel } from '../../authoring';
import { createChestSupportBench } from '../../gear/chest-support-bench';
import { CHEST_SUPPORTED_POSTURE } from './shared/chest-supported-posture';
import { BOTH_ARMS_HANGING, ELBOW_PASSES_BACK } from './shared/row-arms';

const bottom = derivePose(CHEST_SUPPORTED_POSTURE, BOTH_ARMS_HANGING);

const halfway = derivePose(bottom, { arms: { target: [0.07, -0.55, -0.11], retraction: 0 } });

const top = derivePose(bottom, { arms: { target: [0.09, -0.29, -0.15], retraction: 15 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', via: [halfway] }),
  gear: [createChestSupportBench(0.48), createDumbbells()],
  primaryMuscles: ['lats', 'midBack'],
  secondaryMuscles: ['biceps', 'rearDelts'],
  cameras: [
    { azimuth: 78, elevation: 10 },
    { azimuth: -138, elevation: 22 },
  ],
  contacts: ['foot', 'chest'],
  rules: [limitTravel('trunkLean', [0, 2]), ELBOW_PASSES_BACK],
});
