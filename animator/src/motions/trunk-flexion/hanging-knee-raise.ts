import { createPullUpBar, createRep, defineMotion, derivePose, keepWithin, reachRange } from '../../authoring';
import { SHOULDER_WIDTH_HANG } from '../vertical-pull/shared/hang';

const kneesAtHips = derivePose(SHOULDER_WIDTH_HANG, {
  pelvis: { pitch: -10 },
  spine: { flexion: 8 },
  legs: { flexion: 62, knee: 78 },
});

const top = derivePose(SHOULDER_WIDTH_HANG, {
  pelvis: { pitch: -32 },
  spine: { flexion: 30 },
  legs: { flexion: 88, knee: 108 },
});

export default defineMotion({
  timeline: createRep(SHOULDER_WIDTH_HANG, top, {
    firstPhase: 'concentric',
    via: [kneesAtHips],
    concentricSeconds: 1.15,
  }),
  gear: [createPullUpBar()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['hipFlexors', 'obliques', 'quads', 'lats'],
  cameras: [
    { azimuth: -30, elevation: 8 },
    { azimuth: 58, elevation: 6 },
  ],
  contacts: ['hand'],
  rules: [
    keepWithin('elbowFlexion', [0, 15]),
    reachRange('hipAboveKnee', [-0.4, -0.1]),
    reachRange('kneeFlexion', [90, 130]),
  ],
});
