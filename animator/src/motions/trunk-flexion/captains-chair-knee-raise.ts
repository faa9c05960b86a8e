import { createRep, defineMotion, derivePose, reachRange } from '../../authoring';
import { createCaptainsChair } from '../../gear/machines/captains-chair';
import { CAPTAINS_CHAIR_HANG, CAPTAINS_CHAIR_PELVIC_TILT } from './shared/captains-chair-poses';

const tucked = derivePose(CAPTAINS_CHAIR_PELVIC_TILT, { legs: { flexion: 114, knee: 108 } });

export default defineMotion({
  timeline: createRep(CAPTAINS_CHAIR_HANG, tucked, { firstPhase: 'concentric' }),
  gear: [createCaptainsChair()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['hipFlexors', 'quads'],
  cameras: [
    { azimuth: 62, elevation: 10 },
    { azimuth: -24, elevation: 28 },
  ],
  contacts: ['forearm', 'chest'],
  rules: [reachRange('hipAboveKnee', [-0.3, -0.1]), reachRange('spineFlexion', [15, 30])],
  thumbnail: { cameraIndex: 0 },
});
