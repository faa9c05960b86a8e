import { createPullUpBar, createRep, defineMotion, derivePose, keepWithin, reachRange } from '../../authoring';
import { SHOULDER_WIDTH_HANG } from '../vertical-pull/shared/hang';

const bottom = derivePose(SHOULDER_WIDTH_HANG, { arms: { shrug: -5 }, legs: { flexion: 4, knee: 4 } });

const top = derivePose(bottom, { pelvis: { pitch: -24 }, spine: { flexion: 24 }, legs: { flexion: 76 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', concentricSeconds: 1.25 }),
  gear: [createPullUpBar()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['hipFlexors', 'obliques', 'quads', 'lats'],
  cameras: [
    { azimuth: -36, elevation: 10 },
    { azimuth: 60, elevation: 6 },
  ],
  contacts: ['hand'],
  rules: [
    keepWithin('kneeFlexion', [0, 10]),
    keepWithin('elbowFlexion', [0, 15]),
    reachRange('hipAboveKnee', [-0.2, 0]),
  ],
});
