import { defineMotion, derivePose } from '../../authoring';
import { HIP_THRUST, HIP_THRUST_BENCH, HIP_THRUST_TOP, lowerHips } from './shared/hip-thrust';
import { BAR_ON_HIPS, PADDED_BARBELL } from './shared/padded-barbell';
import { createPausedRep } from './shared/paused-rep';

const top = derivePose(HIP_THRUST_TOP, { arms: BAR_ON_HIPS });
// The rising thighs push the bar into the crease of the hips.
const bottom = derivePose(lowerHips(top), { arms: { target: [0.32, 0.095, 0.035] } });

export default defineMotion({
  ...HIP_THRUST,
  timeline: createPausedRep(bottom, top),
  gear: [HIP_THRUST_BENCH, ...PADDED_BARBELL],
  cameras: [
    { azimuth: 34, elevation: 20 },
    { azimuth: -40, elevation: 12 },
  ],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
