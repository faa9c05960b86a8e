import { Matrix4, Quaternion, Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from './scalar';

export type Triple = readonly [x: number, y: number, z: number];
export type Point = Triple | Vector3;
export type Axis = 'x' | 'y' | 'z';

export interface Transform {
  position: Vector3;
  rotation: Quaternion;
}

/** Always returns a new vector, so the caller may mutate it. */
export function toVector(point: Point): Vector3 {
  return 'x' in point ? point.clone() : new Vector3(point[0], point[1], point[2]);
}

export function offsetPoint(point: Point, offset: Point, scale = 1): Vector3 {
  return toVector(offset)
    .multiplyScalar(scale)
    .add('x' in point ? point : toVector(point));
}

export function getMidpoint(first: Point, second: Point): Vector3 {
  return offsetPoint(first, second).multiplyScalar(0.5);
}

export function getDirection(from: Point, to: Point): Vector3 {
  return offsetPoint(to, from, -1).normalize();
}

export function rotateVector(vector: Point, rotation: Quaternion): Vector3 {
  return toVector(vector).applyQuaternion(rotation);
}

export function transformPoint(point: Point, transform: Transform): Vector3 {
  return rotateVector(point, transform.rotation).add(transform.position);
}

export function measureAngle(first: Point, second: Point): number {
  return toVector(first).angleTo(toVector(second)) / RADIANS_PER_DEGREE;
}

export function createRotation(axis: Axis, degrees: number): Quaternion {
  const halfAngle = (degrees * RADIANS_PER_DEGREE) / 2;
  const sine = Math.sin(halfAngle);
  return new Quaternion(axis === 'x' ? sine : 0, axis === 'y' ? sine : 0, axis === 'z' ? sine : 0, Math.cos(halfAngle));
}

/** Returns `rotation` turned about its own `axis`. */
export function rotateLocally(rotation: Quaternion, axis: Axis, degrees: number): Quaternion {
  return createRotation(axis, degrees).premultiply(rotation);
}

/** Returns `rotation` turned about its own X, then Z, then Y axis: flexion, abduction, twist. */
export function rotateJoint(rotation: Quaternion, xDegrees: number, zDegrees: number, yDegrees: number): Quaternion {
  const result = rotateLocally(rotation, 'x', xDegrees);
  if (zDegrees !== 0) result.multiply(createRotation('z', zDegrees));
  if (yDegrees !== 0) result.multiply(createRotation('y', yDegrees));
  return result;
}

export function getRelativeRotation(parent: Quaternion, child: Quaternion): Quaternion {
  return parent.clone().invert().multiply(child);
}

/** The part of `rotation` about the Y axis, in degrees within 180 of `center`. */
export function measureTwist(rotation: Quaternion, center = 0): number {
  const degrees = (2 * Math.atan2(rotation.y, rotation.w)) / RADIANS_PER_DEGREE;
  return degrees - 360 * Math.round((degrees - center) / 360);
}

const basis = new Matrix4();

/** The rotation whose Y axis is `yAxis` and whose Z axis is as close as possible to `zHint`. */
export function createBasisRotation(yAxis: Point, zHint: Point = [0, 0, 1]): Quaternion {
  const y = toVector(yAxis).normalize();
  const x = y.clone().cross(toVector(zHint));
  if (x.lengthSq() < 1e-10) x.copy(y).cross(toVector(Math.abs(y.y) < 0.9 ? [0, 1, 0] : [0, 0, 1]));
  x.normalize();
  return new Quaternion().setFromRotationMatrix(basis.makeBasis(x, y, x.clone().cross(y)));
}
