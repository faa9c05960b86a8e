import { createPullUpBar, createRep, defineMotion, derivePose, PULL_UP_BAR_HEIGHT } from '../../authoring';
import { CHIN_CLEARS_BAR, CHIN_OVER_BAR, SHOULDER_WIDTH_HANG } from './shared/hang';

const bottom = derivePose(SHOULDER_WIDTH_HANG, { arms: { target: [0.31, PULL_UP_BAR_HEIGHT, 0], shrug: 6 } });

const shouldersDown = derivePose(bottom, { pelvis: { pitch: -3 }, spine: { flexion: -3 }, arms: { shrug: -8 } });

const top = derivePose(bottom, CHIN_OVER_BAR, { arms: { elbowDirection: [0.7, -1, 0.2] } });

const halfway = derivePose(top, {
  pelvis: { y: 1.42, pitch: -11 },
  spine: { flexion: -8 },
  neck: { flexion: 0 },
  arms: { elbowDirection: [0.9, -0.6, 0.5], retraction: 4 },
});

export default defineMotion({
  timeline: createRep(bottom, top, {
    firstPhase: 'concentric',
    via: [shouldersDown, halfway],
    concentricSeconds: 1.35,
  }),
  gear: [createPullUpBar()],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'midBack', 'rearDelts', 'abs'],
  cameras: [
    { azimuth: 40, elevation: 4 },
    { azimuth: 165, elevation: 4 },
  ],
  contacts: ['hand'],
  rules: [CHIN_CLEARS_BAR],
});
