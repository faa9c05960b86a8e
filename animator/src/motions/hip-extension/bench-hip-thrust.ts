import { defineMotion, derivePose } from '../../authoring';
import { ARMS_ALONG_BENCH, HIP_THRUST, HIP_THRUST_BENCH, HIP_THRUST_TOP, lowerHips } from './shared/hip-thrust';
import { createPausedRep } from './shared/paused-rep';

const top = derivePose(HIP_THRUST_TOP, ARMS_ALONG_BENCH);

export default defineMotion({
  ...HIP_THRUST,
  timeline: createPausedRep(lowerHips(top), top),
  gear: [HIP_THRUST_BENCH],
  cameras: [
    { azimuth: 80, elevation: 6 },
    { azimuth: -48, elevation: 14 },
  ],
});
