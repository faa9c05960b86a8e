import { Matrix4 } from 'three';
import type { Part } from '../gear/gear';
import { smoothstep } from '../math/scalar';
import type { Frame } from '../motion/animate';
import type { Camera } from './camera';
import { loadFigure } from './figure';
import { createFigureAttributes, type Highlights } from './figure-shader';
import { FloorShadow } from './floor-shadow';
import { FIGURE_MATERIAL_INDEX, getMaterialIndex } from './materials';
import { SAMPLE_OFFSETS, shadeVisiblePixels } from './pixel-shader';
import { clearRasterTarget, createRasterTarget, rasterizeTriangles } from './rasterizer';
import { SceneBuffer, SCREEN_FIELD, SHADOW_FIELD } from './scene-buffer';
import { SHADOW_MAP_SIZE } from './shadow-map';
import { tessellateShape } from './tessellate';

/** Returns RGB pixels, which the next call overwrites. */
type ViewRenderer = (frame: Frame) => Uint8Array;

/** As a share of the viewport's shorter side. */
const EDGE_FADE = 0.035;

// Shared by all views, since frames are rendered one at a time.
const scene = new SceneBuffer();
const shadowMap = createRasterTarget(SHADOW_MAP_SIZE, SHADOW_MAP_SIZE, [0.5]);

/** Fades to white, so that cropped equipment and shadows have no hard edge. */
function fadeEdges({ width, height }: Camera, pixels: Uint8Array): void {
  const fadeWidth = Math.round(EDGE_FADE * Math.min(width, height));
  for (let inset = 0; inset < fadeWidth; inset++) {
    const opacity = smoothstep(1, fadeWidth, inset);
    const fadePixel = (column: number, row: number): void => {
      const offset = (row * width + column) * 3;
      if (pixels[offset] === 255) return;
      for (let index = offset; index < offset + 3; index++) pixels[index] = 255.4 - (255 - pixels[index]!) * opacity;
    };
    for (let column = 0; column < width; column++) {
      fadePixel(column, inset);
      fadePixel(column, height - 1 - inset);
    }
    for (let row = 0; row < height; row++) {
      fadePixel(inset, row);
      fadePixel(width - 1 - inset, row);
    }
  }
}

function addParts(camera: Camera, parts: Part[]): void {
  for (const { shape, position, rotation, material } of parts) {
    scene.addMesh(
      camera,
      tessellateShape(shape),
      new Matrix4().makeRotationFromQuaternion(rotation).setPosition(position),
      getMaterialIndex(material),
    );
  }
}

/** `frames` are all the frames that the view may be asked to render. */
export async function createViewRenderer(
  frames: Frame[],
  camera: Camera,
  highlights: Highlights,
): Promise<ViewRenderer> {
  const figure = await loadFigure(frames[0]!.skeleton.body);
  const figureMesh = { ...figure.posed, indices: figure.mesh.indices };
  const figureAttributes = createFigureAttributes(figure, highlights);
  const floorShadow = new FloorShadow(frames);
  const visibility = createRasterTarget(camera.width, camera.height, SAMPLE_OFFSETS);
  const pixels = new Uint8Array(camera.width * camera.height * 3);

  return (frame) => {
    figure.applyFrame(frame);
    scene.clear();
    // The figure comes first, so that its vertex indices also index `figureAttributes`.
    scene.addMesh(camera, figureMesh, new Matrix4(), FIGURE_MATERIAL_INDEX, figure.ambientLight);
    addParts(
      camera,
      frame.parts.filter((part) => !part.isFixed),
    );

    // Fixed gear is added after the shadow pass, so that a frame or a wall never darkens the body.
    clearRasterTarget(shadowMap);
    rasterizeTriangles(shadowMap, scene.vertices, SHADOW_FIELD, figure.mesh.shadowIndices);
    rasterizeTriangles(
      shadowMap,
      scene.vertices,
      SHADOW_FIELD,
      scene.indices.subarray(figureMesh.indices.length, scene.indexCount),
    );
    addParts(
      camera,
      frame.parts.filter((part) => part.isFixed),
    );

    clearRasterTarget(visibility);
    rasterizeTriangles(visibility, scene.vertices, SCREEN_FIELD, scene.indices.subarray(0, scene.indexCount));
    floorShadow.update(figure, frame);
    floorShadow.draw(camera, pixels.fill(255));
    shadeVisiblePixels({
      scene,
      visibility,
      shadowDepths: shadowMap.depths,
      figureAttributes,
      focalLength: camera.focalLength,
      pixels,
    });
    fadeEdges(camera, pixels);
    return pixels;
  };
}
