import { buildDumbbell, defineMotion, derivePose, holdInBothHands, moveParts } from '../../authoring';
import { HIP_THRUST, HIP_THRUST_BENCH, HIP_THRUST_TOP, lowerHips } from './shared/hip-thrust';
import { createPausedRep } from './shared/paused-rep';

const top = derivePose(HIP_THRUST_TOP, {
  arms: {
    anchor: 'lap',
    axes: 'pelvis',
    target: [0.11, 0.02, 0.105],
    palm: 'backward',
    fingers: [-0.3, -1, 0],
    elbowDirection: [1, 0, -0.3],
  },
});
// The rising thighs push the dumbbell into the crease of the hips.
const bottom = derivePose(lowerHips(top), {
  arms: { target: [0.11, 0.135, 0.125], palm: 'backward', fingers: [-0.45, -1, 0.45] },
});

export default defineMotion({
  ...HIP_THRUST,
  timeline: createPausedRep(bottom, top),
  gear: [HIP_THRUST_BENCH, holdInBothHands(moveParts(buildDumbbell(), [0, -0.01, -0.058], 90), 'palm', 'chest')],
  cameras: [
    { azimuth: 78, elevation: 10 },
    { azimuth: -42, elevation: 30 },
  ],
});
