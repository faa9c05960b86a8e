import { createRep, defineMotion, derivePose } from '../../authoring';
import { ARMS_ALONG_BENCH, HIP_THRUST, HIP_THRUST_BENCH, HIP_THRUST_TOP, lowerHips } from './shared/hip-thrust';

const top = derivePose(HIP_THRUST_TOP, ARMS_ALONG_BENCH, {
  leftLeg: { target: [0.1, 0, 0.56], toeOut: 4 },
  rightLeg: { flexion: 75, abduction: 2, knee: 90 },
});
const bottom = derivePose(lowerHips(top), { rightLeg: { flexion: 112 } });

export default defineMotion({
  ...HIP_THRUST,
  timeline: createRep(bottom, top, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [HIP_THRUST_BENCH],
  primaryMuscles: ['leftGlutes'],
  secondaryMuscles: ['leftHamstrings', 'abs'],
  cameras: [
    { azimuth: 86, elevation: 6 },
    { azimuth: 44, elevation: 14 },
  ],
  contacts: ['leftFoot', 'chest'],
});
