import { Box2, Box3, Vector2, Vector3 } from 'three';
import { PART_NAMES } from '../body/volumes';
import type { Part } from '../gear/gear';
import { getHalfSize } from '../gear/part-distance';
import { clamp } from '../math/scalar';
import { transformPoint } from '../math/vector';
import type { Animation, Frame } from '../motion/animate';
import type { CameraAngle } from '../motion/motion';
import { getLandmark, getSpheres } from '../rig/skeleton';
import { createViewpoint, type Camera, type Viewpoint } from './camera';

/** As a share of the viewport's shorter side. */
const MARGIN = 0.05;
/** To show all equipment, the body may shrink to this share of its largest size; beyond that, equipment is cropped. */
const MIN_SUBJECT_SCALE = 0.8;
const CROPPED_SUBJECT_SCALE = 0.92;

interface Size {
  width: number;
  height: number;
}

interface BoundingSphere {
  center: Vector3;
  radius: number;
}

/** Bounds are on the image plane at a focal length of 1. */
interface Shot {
  viewpoint: Viewpoint;
  /** The body and what it carries. */
  subjectBounds: Box2;
  sceneBounds: Box2;
}

function listCorners(part: Part): BoundingSphere[] {
  if (part.shape.kind === 'sphere') return [{ center: part.position, radius: part.shape.radius }];
  const [halfX, halfY, halfZ] = getHalfSize(part.shape);
  return [halfX, -halfX].flatMap((x) =>
    [halfY, -halfY].flatMap((y) =>
      [halfZ, -halfZ].map((z) => ({ center: transformPoint([x, y, z], part), radius: 0 })),
    ),
  );
}

function isCarriedWeight({ mass, shape, isFixed }: Part): boolean {
  return !isFixed && (mass !== undefined || (shape.kind === 'cylinder' && shape.profile !== 'plain'));
}

function listSubjectSpheres({ skeleton, parts }: Frame): BoundingSphere[] {
  return [
    ...PART_NAMES.flatMap((part) => getSpheres(skeleton, part)),
    { center: getLandmark(skeleton, 'head'), radius: 0.125 },
    { center: getLandmark(skeleton, 'leftFingertips'), radius: 0 },
    { center: getLandmark(skeleton, 'rightFingertips'), radius: 0 },
    ...parts.filter(isCarriedWeight).flatMap(listCorners),
  ];
}

function projectBounds(spheres: BoundingSphere[], { worldToView }: Viewpoint): Box2 {
  const bounds = new Box2();
  for (const { center, radius } of spheres) {
    const { x, y, z } = center.clone().applyMatrix4(worldToView);
    bounds.expandByPoint(new Vector2(x - radius, y - radius).divideScalar(-z));
    bounds.expandByPoint(new Vector2(x + radius, y + radius).divideScalar(-z));
  }
  return bounds;
}

function composeShot(frames: Frame[], angle: CameraAngle): Shot {
  const distinctFrames = [...new Set(frames)];
  const subject = distinctFrames.flatMap(listSubjectSpheres);
  const gear = [...new Set(distinctFrames.flatMap((frame) => frame.parts))].flatMap(listCorners);
  const viewpoint = createViewpoint(
    angle,
    new Box3().setFromPoints(subject.map(({ center }) => center)).getCenter(new Vector3()),
  );
  const subjectBounds = projectBounds(subject, viewpoint);
  return { viewpoint, subjectBounds, sceneBounds: projectBounds(gear, viewpoint).union(subjectBounds) };
}

function getUsableSize({ width, height }: Size): Vector2 {
  return new Vector2(width, height).subScalar(2 * MARGIN * Math.min(width, height));
}

function fitFocalLength(bounds: Box2, size: Size): number {
  const ratios = getUsableSize(size).divide(bounds.getSize(new Vector2()));
  return Math.min(ratios.x, ratios.y);
}

function chooseFocalLength({ subjectBounds, sceneBounds }: Shot, size: Size): number {
  const subjectFit = fitFocalLength(subjectBounds, size);
  const sceneFit = fitFocalLength(sceneBounds, size);
  return sceneFit >= subjectFit * MIN_SUBJECT_SCALE ? sceneFit : subjectFit * CROPPED_SUBJECT_SCALE;
}

/** Centres the whole scene, as far as that keeps the subject in view. */
function createCamera({ viewpoint, subjectBounds, sceneBounds }: Shot, size: Size, focalLength: number): Camera {
  const halfView = getUsableSize(size).divideScalar(2 * focalLength);
  const sceneCenter = sceneBounds.getCenter(new Vector2());
  const x = clamp(sceneCenter.x, subjectBounds.max.x - halfView.x, subjectBounds.min.x + halfView.x);
  const y = clamp(sceneCenter.y, subjectBounds.max.y - halfView.y, subjectBounds.min.y + halfView.y);
  return {
    ...viewpoint,
    ...size,
    focalLength,
    centerX: size.width / 2 - x * focalLength,
    centerY: size.height / 2 + y * focalLength,
  };
}

export function frameSingleView(frames: Frame[], angle: CameraAngle, size: Size): Camera {
  const shot = composeShot(frames, angle);
  return createCamera(shot, size, chooseFocalLength(shot, size));
}

export interface Viewport {
  animation: Animation;
  camera: Camera;
  left: number;
  top: number;
}

/** Places the animations at one scale: side by side, or stacked where that makes them clearly bigger. */
export function layOutViewports(animations: Animation[], { width, height }: Size): Viewport[] {
  const views = animations.map((animation) => ({
    animation,
    shot: composeShot(animation.frames, animation.cameraAngle),
  }));
  const findCommonFocalLength = (size: Size): number =>
    Math.min(...views.map(({ animation, shot }) => chooseFocalLength(shot, size) / animation.body.displayScale));
  const column = { width: width / views.length, height };
  const row = { width, height: height / views.length };
  const isStacked = findCommonFocalLength(row) > 1.08 * findCommonFocalLength(column);
  const size = isStacked ? row : column;
  return views.map(({ animation, shot }, index) => ({
    animation,
    camera: createCamera(shot, size, findCommonFocalLength(size) * animation.body.displayScale),
    left: isStacked ? 0 : index * size.width,
    top: isStacked ? index * size.height : 0,
  }));
}
