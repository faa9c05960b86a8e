import { createRep, defineMotion, derivePose, keepWithin, reachRange } from '../../authoring';
import { createCaptainsChair } from '../../gear/machines/captains-chair';
import { CAPTAINS_CHAIR_HANG, CAPTAINS_CHAIR_PELVIC_TILT } from './shared/captains-chair-poses';

const raised = derivePose(CAPTAINS_CHAIR_PELVIC_TILT, { legs: { flexion: 96, knee: 4 } });

export default defineMotion({
  timeline: createRep(CAPTAINS_CHAIR_HANG, raised, { firstPhase: 'concentric', concentricSeconds: 1.25 }),
  gear: [createCaptainsChair()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['hipFlexors', 'obliques', 'quads'],
  cameras: [
    { azimuth: 66, elevation: 10 },
    { azimuth: -36, elevation: 24 },
  ],
  contacts: ['forearm', 'chest'],
  rules: [
    keepWithin('kneeFlexion', [0, 10]),
    reachRange('hipAboveKnee', [-0.2, 0]),
    reachRange('spineFlexion', [15, 30]),
  ],
  thumbnail: { cameraIndex: 0 },
});
