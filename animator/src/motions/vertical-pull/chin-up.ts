import { createPullUpBar, createRep, defineMotion, derivePose, PULL_UP_BAR_HEIGHT } from '../../authoring';
import { UNDERHAND_GRIP } from '../curl/shared/grip-rules';
import { CHIN_CLEARS_BAR, CHIN_OVER_BAR, SHOULDER_WIDTH_HANG } from './shared/hang';

const bottom = derivePose(SHOULDER_WIDTH_HANG, {
  arms: { target: [0.21, PULL_UP_BAR_HEIGHT, 0], thumb: 'outward', elbowDirection: [0.15, -0.3, 1] },
});

const top = derivePose(bottom, CHIN_OVER_BAR, { arms: { elbowDirection: [0.2, -1, 0.1] }, legs: { flexion: 14 } });

const halfway = derivePose(top, {
  pelvis: { y: 1.42, pitch: -13 },
  spine: { flexion: -8 },
  neck: { flexion: 0 },
  arms: { elbowDirection: [0.15, -0.7, 0.7], retraction: 4 },
});

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', via: [halfway], concentricSeconds: 1.35 }),
  gear: [createPullUpBar()],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'midBack', 'abs'],
  cameras: [
    { azimuth: -42, elevation: 4 },
    { azimuth: 140, elevation: 4 },
  ],
  contacts: ['hand'],
  rules: [CHIN_CLEARS_BAR, UNDERHAND_GRIP],
});
