import { derivePose, keepWithin, placeLandmark, type Pose, restPart, SUPINE_KNEES_BENT } from '../../../authoring';

// The shoulders stay in place, so the pelvis travels toward them as it rises.
export const BRIDGE_BOTTOM = derivePose(SUPINE_KNEES_BENT, {
  legs: { target: [0.13, 0, 0.5] },
  goals: {
    'pelvis.y': restPart('chest'),
    'pelvis.pitch': restPart('pelvis'),
    'pelvis.z': placeLandmark('shoulder', 'z', -0.49),
  },
});

/** Height comes from the hips, not from an arch of the lower back. */
export const RIBS_DOWN_RULE = keepWithin('spineFlexion', [-2, 14]);

/** Raises the hips of `bottom` until the pelvis slopes by `incline`; the upper back and the head stay down. */
export function raiseHips(bottom: Pose, incline = 29, spineFlexion = 5): Pose {
  return derivePose(bottom, {
    pelvis: { pitch: -90 - incline },
    spine: { flexion: spineFlexion },
    neck: { flexion: incline },
    goals: { 'neck.flexion': restPart('head') },
  });
}
