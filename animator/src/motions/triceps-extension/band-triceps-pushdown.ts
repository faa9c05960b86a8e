import { createBand, createBandAnchor, defineMotion, derivePose, type Triple } from '../../authoring';
import { createPushdown, PUSHDOWN_TOP } from './shared/pushdown';

const ANCHOR: Triple = [0, 2, 0.65];

const top = derivePose(PUSHDOWN_TOP, { arms: { rotation: -12, elbow: 112 } });

const bottom = derivePose(top, { arms: { flexion: 0, abduction: 9, elbow: 6 } });

export default defineMotion({
  ...createPushdown(top, bottom),
  gear: [createBand(['leftGrip', ANCHOR, 'rightGrip']), createBandAnchor(ANCHOR)],
  cameras: [
    { azimuth: 62, elevation: 6 },
    { azimuth: -120, elevation: 8 },
  ],
});
