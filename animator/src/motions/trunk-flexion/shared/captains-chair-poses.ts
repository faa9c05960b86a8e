import { createPose, derivePose, placeLandmark, type Pose } from '../../../authoring';

/** On the forearms in `createCaptainsChair()`, with the legs hanging. Leg angles are from the vertical. */
export const CAPTAINS_CHAIR_HANG: Pose = createPose({
  pelvis: { y: 1.16 },
  arms: { axes: 'world', abduction: 14, elbow: 90, hand: 'grip' },
  legs: { axes: 'world', flexion: 4, knee: 8, ankle: -20 },
  goals: { 'pelvis.y': placeLandmark('shoulder', 'y', 1.65), 'pelvis.z': placeLandmark('shoulder', 'z', 0) },
});

/** The spine flexes as far as the pelvis tilts, so the chest stays upright against the pad. */
export const CAPTAINS_CHAIR_PELVIC_TILT: Pose = derivePose(CAPTAINS_CHAIR_HANG, {
  pelvis: { pitch: -20 },
  spine: { flexion: 20 },
});
