import type { Viewport } from '../render/framing';
import { VIDEO_SIZE } from './encode-video';

const LUMA_SIZE = VIDEO_SIZE.width * VIDEO_SIZE.height;

/** Planar yuv420p in BT.709's limited range. */
export function createWhiteImage(): Uint8Array {
  return new Uint8Array(LUMA_SIZE * 1.5).fill(235, 0, LUMA_SIZE).fill(128, LUMA_SIZE);
}

/** Converts a viewport's RGB `pixels` into a white `image`. Skipping white blocks makes this cheaper than ffmpeg's. */
export function drawViewport(image: Uint8Array, { camera, left, top }: Viewport, pixels: Uint8Array): void {
  const { width, height } = camera;
  const imageWidth = VIDEO_SIZE.width;
  for (let row = 0; row < height; row += 2) {
    for (let column = 0; column < width; column += 2) {
      const upperGreen = (row * width + column) * 3 + 1;
      const lowerGreen = upperGreen + width * 3;
      if ((pixels[upperGreen]! & pixels[upperGreen + 3]! & pixels[lowerGreen]! & pixels[lowerGreen + 3]!) === 255)
        continue;
      let blueDifference = 0;
      let redDifference = 0;
      for (let y = row; y < row + 2; y++) {
        for (let x = column; x < column + 2; x++) {
          const offset = (y * width + x) * 3;
          const luma = 0.2126 * pixels[offset]! + 0.7152 * pixels[offset + 1]! + 0.0722 * pixels[offset + 2]!;
          image[(top + y) * imageWidth + left + x] = 16.5 + luma * (219 / 255);
          redDifference += pixels[offset]! - luma;
          blueDifference += pixels[offset + 2]! - luma;
        }
      }
      const chromaOffset = LUMA_SIZE + ((top + row) >> 1) * (imageWidth >> 1) + ((left + column) >> 1);
      image[chromaOffset] = 128.5 + blueDifference * (224 / 255 / 1.8556 / 4);
      image[chromaOffset + (LUMA_SIZE >> 2)] = 128.5 + redDifference * (224 / 255 / 1.5748 / 4);
    }
  }
}
