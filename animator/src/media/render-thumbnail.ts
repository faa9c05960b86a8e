import sharp from 'sharp';
import type { Animation } from '../motion/animate';
import type { MotionDefinition } from '../motion/motion';
import { frameSingleView } from '../render/framing';
import { createViewRenderer } from '../render/view-renderer';

const THUMBNAIL_SIZE = { width: 384, height: 384 };
/** The second view is chosen only if it shows this many times as much red, since the man's muscles are larger. */
const RED_AREA_RATIO = 1.6;

async function renderPose(
  motion: MotionDefinition,
  { frames, peakIndex, cameraAngle }: Animation,
): Promise<Uint8Array> {
  const frameIndices = { start: 0, middle: Math.round(peakIndex / 2), peak: peakIndex };
  const frame = frames[frameIndices[motion.thumbnail?.pose ?? 'peak']]!;
  const renderView = await createViewRenderer([frame], frameSingleView([frame], cameraAngle, THUMBNAIL_SIZE), motion);
  return renderView(frame);
}

function countRedPixels(pixels: Uint8Array): number {
  let count = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) if (pixels[offset]! > 2.2 * pixels[offset + 1]!) count++;
  return count;
}

/** Returns the bytes of a square WebP image. */
export async function renderThumbnail(motion: MotionDefinition, animations: [Animation, Animation]): Promise<Buffer> {
  const views = [await renderPose(motion, animations[0]), await renderPose(motion, animations[1])] as const;
  const cameraIndex =
    motion.thumbnail?.cameraIndex ?? (countRedPixels(views[1]) > RED_AREA_RATIO * countRedPixels(views[0]) ? 1 : 0);
  return sharp(views[cameraIndex], { raw: { ...THUMBNAIL_SIZE, channels: 3 } })
    .webp({ quality: 85, smartSubsample: true })
    .toBuffer();
}
