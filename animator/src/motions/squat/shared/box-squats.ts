import { createBox, derivePose, restPart, type Pose } from '../../../authoring';

const BOX_HEIGHT = 0.42;

export const SQUAT_BOX = createBox([0.5, BOX_HEIGHT, 0.4], { z: -0.41 });

/** Seats `top` on `SQUAT_BOX`, with the trunk still leaning forward by `pitch`. */
export function createSeatedOnBox(top: Pose, pitch: number): Pose {
  return derivePose(top, {
    pelvis: { y: 0.52, z: -0.33, pitch },
    spine: { flexion: -4 },
    neck: { flexion: -16 },
    goals: { 'pelvis.y': restPart('pelvis', BOX_HEIGHT) },
  });
}
