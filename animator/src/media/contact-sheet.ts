import sharp, { type OverlayOptions } from 'sharp';
import { animateMotion, type Animation, type Frame } from '../motion/animate';
import type { Motion } from '../motion/motion';
import { frameSingleView } from '../render/framing';
import { createViewRenderer } from '../render/view-renderer';

const LABEL_HEIGHT = 22;
/** With more frames than this, each camera gets a line of its own. */
const MAX_FRAMES_PER_SHARED_LINE = 4;

interface SheetOptions {
  cellSize: number;
  /** Spreads this many frames over the whole loop. Default: the start, the middle and the peak. */
  frameCount?: number;
  /** Labels rows with their number only. */
  isBlind: boolean;
}

function selectFrames({ frames, peakIndex }: Animation, frameCount?: number): Frame[] {
  const indices = frameCount
    ? Array.from({ length: frameCount }, (_, index) => Math.floor((index * frames.length) / frameCount))
    : [0, Math.round(peakIndex / 2), peakIndex];
  return indices.map((index) => frames[index]!);
}

function createLabel(text: string, width: number): Buffer {
  const background = '<rect width="100%" height="100%" fill="#eee"/>';
  const caption = `<text x="6" y="16" font-family="sans-serif" font-size="15">${text}</text>`;
  return Buffer.from(`<svg width="${width}" height="${LABEL_HEIGHT}">${background}${caption}</svg>`);
}

/** Returns the bytes of a PNG image with one row per motion. */
export async function renderContactSheet(
  motions: Motion[],
  { cellSize, frameCount, isBlind }: SheetOptions,
): Promise<Buffer> {
  const framesPerCamera = frameCount ?? 3;
  const lineCount = framesPerCamera > MAX_FRAMES_PER_SHARED_LINE ? 2 : 1;
  const columnCount = (2 * framesPerCamera) / lineCount;
  const width = columnCount * cellSize;
  const rowHeight = LABEL_HEIGHT + lineCount * cellSize;
  const cell = { width: cellSize, height: cellSize };
  const overlays: OverlayOptions[] = [];
  for (const [rowIndex, motion] of motions.entries()) {
    const top = rowIndex * rowHeight;
    overlays.push({ input: createLabel(isBlind ? `${rowIndex + 1}` : motion.id, width), left: 0, top });
    for (const [cameraIndex, animation] of animateMotion(motion).entries()) {
      const frames = selectFrames(animation, frameCount);
      const renderView = await createViewRenderer(frames, frameSingleView(frames, animation.cameraAngle, cell), motion);
      frames.forEach((frame, frameIndex) => {
        const cellIndex = cameraIndex * framesPerCamera + frameIndex;
        overlays.push({
          input: Buffer.from(renderView(frame)),
          raw: { ...cell, channels: 3 },
          left: (cellIndex % columnCount) * cellSize,
          top: top + LABEL_HEIGHT + Math.floor(cellIndex / columnCount) * cellSize,
        });
      });
    }
  }
  return sharp({ create: { width, height: motions.length * rowHeight, channels: 3, background: 'white' } })
    .composite(overlays)
    .png({ compressionLevel: 3 })
    .toBuffer();
}
