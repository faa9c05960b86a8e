import { createPose, createRep, defineMotion, derivePose, placeLandmark, reachRange } from '../../authoring';
import { createCaptainsChair } from '../../gear/machines/captains-chair';

const hanging = createPose({
  pelvis: { y: 1.16 },
  arms: { axes: 'world', abduction: 14, elbow: 90, hand: 'grip' },
  legs: { axes: 'world', flexion: 4, knee: 8, ankle: -20 },
  goals: { 'pelvis.y': placeLandmark('shoulder', 'y', 1.65), 'pelvis.z': placeLandmark('shoulder', 'z', 0) },
});

// The spine flexes as far as the pelvis tilts, so the chest stays upright against the pad.
const tucked = derivePose(hanging, {
  pelvis: { pitch: -20 },
  spine: { flexion: 20 },
  legs: { flexion: 114, knee: 108 },
});

export default defineMotion({
  timeline: createRep(hanging, tucked, { firstPhase: 'concentric' }),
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
