import { createCableStation, defineMotion, derivePose, placeLandmark } from '../../authoring';
import { createPushdown, PUSHDOWN_TOP } from './shared/pushdown';

const top = derivePose(PUSHDOWN_TOP, {
  arms: { flexion: 5, rotation: -24, supination: 8 },
  goals: { 'arms.rotation': placeLandmark('leftGrip', 'x', 0.05) },
});

const bottom = derivePose(top, { arms: { flexion: 6, abduction: 7, rotation: -20, elbow: 6, supination: -15 } });

export default defineMotion({
  ...createPushdown(top, bottom),
  gear: [createCableStation({ pulley: [0, 2, 0.58], attachment: 'rope' })],
  cameras: [
    { azimuth: 52, elevation: 8 },
    { azimuth: -112, elevation: 8 },
  ],
});
