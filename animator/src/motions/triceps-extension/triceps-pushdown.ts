import { createCableStation, defineMotion, derivePose, placeLandmark } from '../../authoring';
import { createPushdown, PUSHDOWN_TOP } from './shared/pushdown';

// The hands swing about the elbows, but keep their spacing on the bar.
const top = derivePose(PUSHDOWN_TOP, {
  arms: { rotation: -8, supination: -85 },
  goals: { 'arms.abduction': placeLandmark('leftGrip', 'x', 0.17) },
});

const bottom = derivePose(top, { arms: { flexion: 6, elbow: 6 } });

export default defineMotion({
  ...createPushdown(top, bottom),
  gear: [createCableStation({ pulley: [0, 2, 0.55], attachment: 'bar' })],
  cameras: [
    { azimuth: 70, elevation: 5 },
    { azimuth: -128, elevation: 8 },
  ],
});
