import { Matrix4, type Vector3 } from 'three';
import {
  createBasisRotation,
  createRotation,
  offsetPoint,
  rotateLocally,
  rotateVector,
  toVector,
} from '../math/vector';
import type { CameraAngle } from '../motion/motion';

const CAMERA_DISTANCE = 6;
/** In view space, so that every camera angle is lit alike. */
export const LIGHT_DIRECTION = toVector([-0.45, 0.72, 0.55]).normalize();

export interface Viewpoint {
  viewToWorld: Matrix4;
  worldToView: Matrix4;
  /** Centred on the subject, with Z toward the light. */
  worldToLight: Matrix4;
}

export interface Camera extends Viewpoint {
  width: number;
  height: number;
  /** In pixels. */
  focalLength: number;
  /** The pixel on the optical axis. */
  centerX: number;
  centerY: number;
}

export function getCameraDirection({ azimuth, elevation }: CameraAngle): Vector3 {
  return rotateVector([0, 0, 1], rotateLocally(createRotation('y', azimuth), 'x', -elevation));
}

export function createViewpoint(angle: CameraAngle, subjectCenter: Vector3): Viewpoint {
  const rotation = rotateLocally(createRotation('y', angle.azimuth), 'x', -angle.elevation);
  const position = offsetPoint(subjectCenter, getCameraDirection(angle), CAMERA_DISTANCE);
  const viewToWorld = new Matrix4().makeRotationFromQuaternion(rotation).setPosition(position);
  const lightRotation = rotateLocally(createBasisRotation(rotateVector(LIGHT_DIRECTION, rotation)), 'x', -90);
  const worldToLight = new Matrix4().makeRotationFromQuaternion(lightRotation).setPosition(subjectCenter).invert();
  return { viewToWorld, worldToView: viewToWorld.clone().invert(), worldToLight };
}
