import { Ray } from 'three';
import { mirrorToSide } from '../body/bones';
import { MUSCLES, type MuscleSelection } from '../body/muscles';
import type { Part } from '../gear/gear';
import { getHalfSize, measurePartDistance } from '../gear/part-distance';
import { hypot } from '../math/scalar';
import { createRotation, rotateVector, transformPoint } from '../math/vector';
import type { CameraAngle, Motion } from '../motion/motion';
import { getCameraDirection } from '../render/camera';
import { getBone } from '../rig/skeleton';
import { summarizeReadings, type CheckResult } from './results';
import type { Snapshot } from './snapshots';

/** The share of the movement in which the better camera must see the muscle. */
const MIN_VISIBLE_PERCENT = 50;
/** The cosine beyond which skin is seen too obliquely to read. */
const MIN_FACING = 0.25;
const MAX_RAY_LENGTH = 3;

/** Sphere tracing against the part's distance field. */
function hitsPart(ray: Ray, part: Part): boolean {
  if (ray.distanceToPoint(part.position) > hypot(...getHalfSize(part.shape))) return false;
  const point = ray.origin.clone();
  for (let length = 0; length < MAX_RAY_LENGTH;) {
    const distance = measurePartDistance(part, ray.at(length, point));
    if (distance < 0) return true;
    length += Math.max(distance, 0.02);
  }
  return false;
}

function isMuscleVisible(muscle: MuscleSelection, cameraAngle: CameraAngle, { frame, spheres }: Snapshot): boolean {
  const towardCamera = getCameraDirection(cameraAngle);
  return MUSCLES[muscle].some(({ side, bone: boneName, height, radius, angles }) => {
    const bone = getBone(frame.skeleton, boneName, side);
    return angles.some((angle) => {
      const normal = rotateVector(
        mirrorToSide(rotateVector([0, 0, 1], createRotation('y', angle)).toArray(), side),
        bone.rotation,
      );
      if (normal.dot(towardCamera) < MIN_FACING) return false;
      const ray = new Ray(transformPoint([0, height, 0], bone).addScaledVector(normal, radius + 0.015), towardCamera);
      return (
        !spheres.some((sphere) => ray.distanceToPoint(sphere.center) < 0.9 * sphere.radius) &&
        !frame.parts.some((part) => hitsPart(ray, part))
      );
    });
  });
}

/** `snapshotsByCamera` is in the order of the motion's cameras. */
export function checkMuscleVisibility(
  { primaryMuscles: [muscle], cameras }: Motion,
  snapshotsByCamera: Snapshot[][],
): CheckResult[] {
  const readings = cameras.map((cameraAngle, cameraIndex) => {
    const snapshots = snapshotsByCamera[cameraIndex]!;
    const hidden = snapshots.filter((snapshot) => !isMuscleVisible(muscle, cameraAngle, snapshot));
    return {
      value: 100 * (1 - hidden.length / snapshots.length),
      frameIndex: hidden.at(0)?.frameIndex ?? 0,
      subject: muscle,
    };
  });
  return summarizeReadings('muscle visibility', '%', [MIN_VISIBLE_PERCENT, Infinity], readings, 'best');
}
