import { addSide, type Side } from '../body/sides';
import { createBasisRotation, getDirection, toVector, type Point, type Transform } from '../math/vector';
import { getBone, getLandmark, type Skeleton } from '../rig/skeleton';

/** At the centre of one hand's grip. Z runs along the handle to the thumb, and Y to the wrist. */
export function getGripTransform(skeleton: Skeleton, side: Side): Transform {
  return { position: getLandmark(skeleton, addSide(side, 'grip')), rotation: getBone(skeleton, 'hand', side).rotation };
}

/** Midway between the grips. X runs from the right hand to the left, and Y is as close as possible to `up`. */
export function getTwoHandTransform(skeleton: Skeleton, up: Point = [0, 1, 0]): Transform {
  const xAxis = getDirection(getLandmark(skeleton, 'rightGrip'), getLandmark(skeleton, 'leftGrip'));
  const yAxis = toVector(up).projectOnPlane(xAxis);
  return { position: getLandmark(skeleton, 'grip'), rotation: createBasisRotation(yAxis, xAxis.cross(yAxis)) };
}
